"""Probes for the parts of a server process that must reconnect after a database restart."""

import json
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from uuid import UUID, uuid4

import httpx2
from websockets import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from faults.checks import WAIT_TIMEOUT_SECONDS, poll_until
from kitayo.core.dependencies import MAX_CONCURRENT_SESSIONS

FRAME_TIMEOUT_SECONDS = 2


@contextmanager
def open_socket(client: httpx2.Client, server_url: str) -> Iterator[ClientConnection]:
    """Open /realtime with the token of `client`."""
    url = f"{server_url.replace('http', 'ws', 1)}/realtime"
    with connect(url, proxy=None, max_queue=None, open_timeout=WAIT_TIMEOUT_SECONDS) as socket:
        token = client.headers["Authorization"].removeprefix("Bearer ")
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        socket.recv(WAIT_TIMEOUT_SECONDS)
        yield socket


def has_pool_recovered(client: httpx2.Client, server_url: str) -> bool:
    """Concurrent requests check out every pooled connection. None may fail."""
    with ThreadPoolExecutor(MAX_CONCURRENT_SESSIONS) as executor:
        responses = executor.map(client.get, [f"{server_url}/health"] * MAX_CONCURRENT_SESSIONS)
        return all(response.is_success for response in responses)


def has_listener_recovered(
    socket: ClientConnection, client: httpx2.Client, other_server_url: str, student_id: UUID
) -> bool:
    """A write through the other server can reach `socket` only through LISTEN."""

    def receive_change() -> bool:
        client.patch(f"{other_server_url}/students/{student_id}", json={"notes": str(uuid4())})
        socket.send(json.dumps({"type": "ping"}))
        with suppress(TimeoutError):
            while str(student_id) not in (json.loads(socket.recv(FRAME_TIMEOUT_SECONDS)).get("ids") or []):
                pass
            return True
        return False

    try:
        return poll_until(receive_change)
    except ConnectionClosed:
        return False
