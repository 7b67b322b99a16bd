"""Probes for the parts of a server process that must reconnect after a database restart."""

import json
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Self
from uuid import UUID, uuid4

import httpx2
from websockets import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from faults.checks import poll_until
from kitayo.core.dependencies import MAX_CONCURRENT_SESSIONS

FRAME_TIMEOUT_SECONDS = 0.5
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 25


class RealtimeClient:
    """Keeps /realtime open as the app does: it pings, and reconnects when the server closes the socket."""

    def __init__(self, client: httpx2.Client, server_url: str) -> None:
        self._url = f"{server_url.replace('http', 'ws', 1)}/realtime"
        self._token = client.headers["Authorization"].removeprefix("Bearer ")
        self._stop_requested = threading.Event()
        self._thread = threading.Thread(target=self._run, name="realtime-client", daemon=True)
        self.changed_ids: set[str] = set()

    def __enter__(self) -> Self:
        self._thread.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._stop_requested.set()
        self._thread.join()

    def _run(self) -> None:
        while not self._stop_requested.wait(RECONNECT_DELAY_SECONDS):
            with suppress(ConnectionClosed, OSError), connect(self._url, proxy=None) as socket:
                socket.send(json.dumps({"type": "authenticate", "token": self._token}))
                self._read_frames(socket)

    def _read_frames(self, socket: ClientConnection) -> None:
        last_ping_time = time.monotonic()
        while not self._stop_requested.is_set():
            with suppress(TimeoutError):
                self.changed_ids.update(json.loads(socket.recv(FRAME_TIMEOUT_SECONDS)).get("ids") or [])
            if time.monotonic() - last_ping_time > PING_INTERVAL_SECONDS:
                socket.send(json.dumps({"type": "ping"}))
                last_ping_time = time.monotonic()


def has_pool_recovered(client: httpx2.Client, server_url: str) -> bool:
    """Concurrent requests check out every pooled connection. None may fail."""
    with ThreadPoolExecutor(MAX_CONCURRENT_SESSIONS) as executor:
        responses = executor.map(client.get, [f"{server_url}/health"] * MAX_CONCURRENT_SESSIONS)
        return all(response.is_success for response in responses)


def has_listener_recovered(
    realtime_client: RealtimeClient, client: httpx2.Client, other_server_url: str, student_id: UUID
) -> bool:
    """A write through the other server can reach `realtime_client` only through LISTEN."""
    realtime_client.changed_ids.clear()

    def has_received_change() -> bool:
        client.patch(f"{other_server_url}/students/{student_id}", json={"notes": str(uuid4())})
        return str(student_id) in realtime_client.changed_ids

    return poll_until(has_received_change)
