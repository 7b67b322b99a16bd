"""A client that sends taps as the app's queue does, over a network that drops responses."""

import random
import threading
from collections import Counter
from collections.abc import Sequence
from enum import StrEnum
from itertools import chain, cycle, repeat

import httpx2

from faults.servers import SERVER_INDEXES, ServerPair
from faults.taps import Tap

REQUEST_TIMEOUT = httpx2.Timeout(15)
BACKOFF_SECONDS = (1, 2, 4, 8, 16)
MAX_BACKOFF_SECONDS = 30
DROP_PROBABILITY = 0.1
# Too short for any response, so the connection closes while the server is still working.
DISCONNECT_TIMEOUT = httpx2.Timeout(15, read=0.001)


class Outcome(StrEnum):
    ACCEPTED = "accepted"
    REFUSED = "refused"
    RESPONSE_DROPPED = "response_dropped"
    NETWORK_ERROR = "network_error"
    UNAVAILABLE = "unavailable"
    INTERNAL_ERROR = "internal_error"


class Kiosk:
    """FIFO with one request in flight. Attempts alternate between the servers, as through a load balancer."""

    def __init__(self, client: httpx2.Client, servers: ServerPair, seed: int) -> None:
        self._client = client
        self._servers = servers
        self._generator = random.Random(seed)
        self.stop_requested = threading.Event()
        self.outcomes: Counter[Outcome] = Counter()
        self.finished_count = 0

    def send_taps(self, taps: Sequence[Tap]) -> None:
        for tap in taps:
            if self.stop_requested.is_set():
                return
            self._send_tap(tap)
            self.finished_count += 1

    def _send_tap(self, tap: Tap) -> None:
        server_indexes = cycle(self._generator.sample(SERVER_INDEXES, len(SERVER_INDEXES)))
        if self._generator.random() < DROP_PROBABILITY:
            # The resend follows at once, as after a reconnect, and can race with the first request.
            self._post_tap(
                tap, next(server_indexes), self._generator.choice([DISCONNECT_TIMEOUT, REQUEST_TIMEOUT])
            )
            self.outcomes[Outcome.RESPONSE_DROPPED] += 1
        for delay_seconds in chain(BACKOFF_SECONDS, repeat(MAX_BACKOFF_SECONDS)):
            outcome = self._post_tap(tap, next(server_indexes), REQUEST_TIMEOUT)
            self.outcomes[outcome] += 1
            if outcome in (Outcome.ACCEPTED, Outcome.REFUSED) or self.stop_requested.wait(delay_seconds):
                return

    def _post_tap(self, tap: Tap, server_index: int, timeout: httpx2.Timeout) -> Outcome:
        server = self._servers.processes[server_index]
        try:
            response = self._client.post(f"{server.url}/events", json=tap.request_body, timeout=timeout)
        except httpx2.TransportError:
            return Outcome.NETWORK_ERROR
        if response.is_success:
            return Outcome.ACCEPTED
        if response.status_code in (429, 503):
            return Outcome.UNAVAILABLE
        return Outcome.INTERNAL_ERROR if response.is_server_error else Outcome.REFUSED
