import os
import subprocess
import sys

import pytest
from websockets import CloseCode, ConnectionClosed
from websockets.sync.client import connect

from benchmarks.server_process import run_server
from kitayo.__main__ import MAX_WEBSOCKET_FRAME_BYTES
from tests.support import PASSWORD, SERVER_DIRECTORY, WAIT_TIMEOUT_SECONDS


@pytest.fixture
def run_command(database_url, session_factory, tmp_path):
    def run(*arguments, stdin="", **variables):
        environment = {**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY), "DATABASE_URL": database_url}
        return subprocess.run(
            [sys.executable, "-m", "kitayo", *arguments],
            input=stdin,
            env=environment | variables,
            cwd=tmp_path,
            capture_output=True,
            text=True,
        )

    return run


def test_migrate_can_be_repeated(run_command):
    assert run_command("migrate").returncode == 0


def test_created_operator_can_sign_in(run_command, anonymous_client):
    run_command("create-operator", "New@example.com", stdin=f"{PASSWORD}\n")

    response = anonymous_client.post("/auth/signin", json={"email": "new@example.com", "password": PASSWORD})

    assert response.status_code == 200


def test_short_password_is_refused_in_one_line(run_command):
    result = run_command("create-operator", "new@example.com", stdin="short\n")

    assert (result.returncode, result.stderr) == (1, "Password must have at least 8 characters.\n")


def test_serve_refuses_short_secret_without_printing_it(run_command):
    result = run_command("serve", JWT_SECRET="too-short-secret")

    assert result.returncode == 1
    assert "JWT_SECRET" in result.stderr
    assert "too-short-secret" not in result.stderr


def test_serve_refuses_oversized_websocket_frame(database_url):
    with run_server(database_url) as server:
        url = f"{server.url.replace('http', 'ws')}/realtime"
        with connect(url, proxy=None, open_timeout=WAIT_TIMEOUT_SECONDS) as socket:
            socket.send("x" * (MAX_WEBSOCKET_FRAME_BYTES + 1))
            with pytest.raises(ConnectionClosed) as closure:
                socket.recv(WAIT_TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG
