import os
import re
import signal
import socket
import subprocess
import sys

import httpx2
import pytest
from fastapi.testclient import TestClient

from dev.demo import DEMO_EMAIL, DEMO_PASSWORD, seed_logins
from tests.support import SERVER_DIRECTORY, parse_jst, read_json

DEMO_LOGIN = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}


def start_dev_server(database_url, port=0):
    return subprocess.Popen(
        [sys.executable, "-m", "dev", "--port", str(port), "--temporary-database"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
        text=True,
    )


def test_server_accepts_demo_login_and_exits_cleanly(database_url):
    with start_dev_server(database_url) as server:
        try:
            base_url = re.search(r"http://[\d.]+:\d+", server.stdout.readline())[0]
            response = httpx2.post(f"{base_url}/auth/signin", json=DEMO_LOGIN, timeout=60, trust_env=False)
        finally:
            server.send_signal(signal.SIGINT)
        _, errors = server.communicate()

    assert (response.status_code, server.returncode, errors) == (200, 0, "")


def test_port_in_use_gives_one_line(database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        _, errors = start_dev_server(database_url, listener.getsockname()[1]).communicate()

    [line] = errors.splitlines()
    assert "Stop the program that uses this port" in line


def test_unreachable_database_gives_one_line():
    with socket.socket() as unused:
        unused.bind(("127.0.0.1", 0))
        _, errors = start_dev_server(f"postgresql://127.0.0.1:{unused.getsockname()[1]}/kitayo").communicate()

    [line] = errors.splitlines()
    assert line.startswith("PostgreSQL is not reachable. Start it")


@pytest.mark.parametrize("time", ["2027-01-18 04:01", "2027-01-18 19:00", "2027-01-24 00:30"])
def test_demo_school_has_students_present_at_any_time(app, session_factory, settings, clock, time):
    clock.set_time(parse_jst(time))
    with session_factory.begin() as session:
        seed_logins(session, settings, clock.now())
    token = read_json(TestClient(app).post("/auth/signin", json=DEMO_LOGIN))["accessToken"]

    today = read_json(TestClient(app).get("/today", headers={"Authorization": f"Bearer {token}"}))

    assert len(today["present"]) >= 15
    assert today["left"]
    assert today["missedCheckOuts"]
