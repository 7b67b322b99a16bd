"""The threads that send queued deliveries, each on an SMTP connection of its own."""

import logging
import queue
import threading
import time
from contextlib import closing, suppress
from typing import Self
from uuid import UUID

from sqlalchemy.exc import OperationalError

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.smtp import MailConnection, MailTransport, SendError
from kitayo.mail.claims import (
    Claim,
    claim_next_delivery,
    extend_claims,
    queue_due_retries,
    release_expired_claims,
)
from kitayo.mail.models import Priority
from kitayo.mail.outcomes import record_failure, record_success

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 1
DATABASE_RETRY_DELAY_SECONDS = 0.5
SHUTDOWN_TIMEOUT_SECONDS = 10


class WakeSignal:
    """An auto-reset event: setting it releases one waiting thread, or else the next one that waits."""

    def __init__(self) -> None:
        self._tokens: queue.Queue[None] = queue.Queue(maxsize=1)

    def set(self) -> None:
        with suppress(queue.Full):
            self._tokens.put_nowait(None)

    def wait(self) -> None:
        self._tokens.get()


class MailWorker:
    """As a context manager, runs `connection_count` sender threads.

    When there are several, one takes no bulk mail, so a check-in never waits for a broadcast's connection.
    """

    def __init__(
        self, session_factory: SessionFactory, transport: MailTransport, clock: Clock, connection_count: int
    ) -> None:
        self._session_factory = session_factory
        self._transport = transport
        self._clock = clock
        self._stop_requested = threading.Event()
        self._sending_ids: set[UUID] = set()
        lowest_priorities = [Priority.BULK] * connection_count
        if connection_count > 1:
            lowest_priorities[0] = Priority.INDIVIDUAL
        self._signals = {priority: WakeSignal() for priority in lowest_priorities}
        self._threads = [
            threading.Thread(target=self._run_sender, args=[priority], name="mail-sender", daemon=True)
            for priority in lowest_priorities
        ]

    def __enter__(self) -> Self:
        for thread in self._threads:
            thread.start()
        return self

    def __exit__(self, *_: object) -> None:
        """Let the mails in flight finish, so that a restart does not repeat them."""
        self._stop_requested.set()
        self.wake()
        deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
        for thread in self._threads:
            thread.join(deadline - time.monotonic())

    def wake(self) -> None:
        for signal in self._signals.values():
            signal.set()

    def run_maintenance(self) -> None:
        """Queue the retries that are due and recover the claims of dead workers."""
        now = self._clock.now()
        try:
            with self._session_factory.begin() as session:
                if sending_ids := self._sending_ids.copy():
                    extend_claims(session, sending_ids, now)
                release_expired_claims(session, now)
                queue_due_retries(session, now)
        except OperationalError:
            logger.warning("Mail queue maintenance skipped: the database is unavailable")
            return
        self.wake()

    def _run_sender(self, lowest_priority: Priority) -> None:
        signal = self._signals[lowest_priority]
        with closing(self._transport.create_connection()) as connection:
            while not self._stop_requested.is_set():
                try:
                    has_sent = self.send_next(connection, lowest_priority)
                except Exception:
                    # The thread must survive. Maintenance wakes it again and releases its claim.
                    logger.exception("Mail sender failed")
                    has_sent = False
                if not has_sent:
                    signal.wait()
        # Passes the stop request on to the next waiting thread.
        signal.set()

    def send_next(self, connection: MailConnection, lowest_priority: Priority) -> bool:
        """Return False if the queue has nothing for this thread."""
        with self._session_factory.begin() as session:
            claim = claim_next_delivery(session, lowest_priority, self._clock.now())
        if claim is None:
            return False
        # There may be more, so an idle thread looks too.
        self._signals[Priority.BULK].set()
        self._sending_ids.add(claim.mail.id)
        try:
            self._record_outcome(claim, _attempt_send(connection, claim))
        finally:
            self._sending_ids.discard(claim.mail.id)
        return True

    def _record_outcome(self, claim: Claim, error: SendError | None) -> None:
        """Retry while the database is down, because an unrecorded success would be sent again."""
        while True:
            try:
                with self._session_factory.begin() as session:
                    if error is None:
                        record_success(session, claim, self._clock.now())
                    else:
                        record_failure(session, claim, error, self._clock.now())
                return
            except OperationalError:
                if self._stop_requested.wait(DATABASE_RETRY_DELAY_SECONDS):
                    raise


def _attempt_send(connection: MailConnection, claim: Claim) -> SendError | None:
    try:
        connection.send(claim.mail)
    except SendError as error:
        logger.warning("Mail not accepted", extra={"deliveryId": claim.mail.id, "cause": error.failure})
        return error
    return None
