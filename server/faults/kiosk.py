"""A client that sends taps as the app's queue does, over a network that drops responses."""

import random
import threading
from collections import Counter
from collections.abc import Sequence
from enum import StrEnum

import httpx2

from faults.servers import SERVER_INDEXES, ServerPair
from faults.taps import Tap

REQUEST_TIMEOUT = httpx2.Timeout(15)
BACKOFF_SECONDS = (1, 2, 4, 8, 16, 30, 30, 30)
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
    """FIFO with one request in flight. Each attempt goes to either server, as through a load balancer."""

    def __init__(self, client: httpx2.Client, servers: ServerPair, seed: int) -> None:
        self._client = client
        self._servers = servers
        self._seed = seed
        self.stop_requested = threading.Event()
        self.outcomes: Counter[Outcome] = Counter()
        self.finished_count = 0

    def send_taps(self, taps: Sequence[Tap]) -> None:
        for tap in taps:
            if self.stop_requested.is_set():
                return
            # A generator for each tap keeps the choices independent of how often earlier taps were retried.
            self._send_tap(tap, random.Random(f"{self._seed}/{self.finished_count}"))
            self.finished_count += 1

    def _send_tap(self, tap: Tap, generator: random.Random) -> None:
        """Give up after the last backoff, which the audit reports as a lost event."""
        if generator.random() < DROP_PROBABILITY:
            # The resend follows at once, as after a reconnect, and can race with the first request.
            self._post_tap(tap, generator, generator.choice([DISCONNECT_TIMEOUT, REQUEST_TIMEOUT]))
            self.outcomes[Outcome.RESPONSE_DROPPED] += 1
        for delay_seconds in BACKOFF_SECONDS:
            outcome = self._post_tap(tap, generator, REQUEST_TIMEOUT)
            self.outcomes[outcome] += 1
            if outcome in (Outcome.ACCEPTED, Outcome.REFUSED) or self.stop_requested.wait(delay_seconds):
                return

    def _post_tap(self, tap: Tap, generator: random.Random, timeout: httpx2.Timeout) -> Outcome:
        server = self._servers.processes[generator.choice(SERVER_INDEXES)]
        try:
            response = self._client.post(f"{server.url}/events", json=tap.request_body, timeout=timeout)
        except httpx2.TransportError:
            return Outcome.NETWORK_ERROR
        if response.is_success:
            return Outcome.ACCEPTED
        if response.status_code in (429, 503):
            return Outcome.UNAVAILABLE
        return Outcome.INTERNAL_ERROR if response.is_server_error else Outcome.REFUSED
