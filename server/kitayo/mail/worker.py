"""The threads that send queued deliveries, each on an SMTP connection of its own."""

import logging
import threading
import time
from contextlib import closing
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy.exc import OperationalError

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.smtp import MailConnection, MailTransport, SendError, SendFailure
from kitayo.mail.claims import (
    Claim,
    claim_next_delivery,
    extend_claims,
    queue_due_retries,
    release_expired_claims,
)
from kitayo.mail.outcomes import record_failure, record_success
from kitayo.mail.wake_signal import WakeSignal

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 1
DATABASE_RETRY_DELAY_SECONDS = 0.5
SHUTDOWN_TIMEOUT_SECONDS = 10


class Attempt(NamedTuple):
    claim: Claim
    # None if the relay accepted the mail.
    error: SendError | None


class MailWorker:
    """As a context manager, runs `connection_count` sender threads."""

    def __init__(
        self, session_factory: SessionFactory, transport: MailTransport, clock: Clock, connection_count: int
    ) -> None:
        self._session_factory = session_factory
        self._transport = transport
        self._clock = clock
        self._stop_requested = threading.Event()
        # The delivery that each thread is sending, by thread id.
        self._claimed_ids: dict[int, UUID] = {}
        self._signal = WakeSignal()
        self._threads = [
            threading.Thread(target=self._run_sender, name="mail-sender", daemon=True)
            for _ in range(connection_count)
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
        self._signal.set()

    def run_maintenance(self) -> None:
        """Queue the retries that are due and recover the claims of dead workers."""
        now = self._clock.now()
        try:
            with self._session_factory.begin() as session:
                if claimed_ids := self._claimed_ids.copy():
                    extend_claims(session, claimed_ids.values(), now)
                release_expired_claims(session, now)
                queue_due_retries(session, now)
        except OperationalError:
            logger.warning("Mail queue maintenance skipped: the database is unavailable")
            return
        self.wake()

    def drain_queue(self, connection: MailConnection) -> None:
        """Send deliveries until none is left, or the worker stops."""
        attempt = None
        while claim := self._record_and_claim(attempt):
            # There may be more, so an idle thread looks too.
            self.wake()
            self._claimed_ids[threading.get_ident()] = claim.mail.id
            attempt = Attempt(claim, _attempt_send(connection, claim))

    def _run_sender(self) -> None:
        with closing(self._transport.create_connection()) as connection:
            while not self._stop_requested.is_set():
                try:
                    self.drain_queue(connection)
                except Exception:
                    # The thread must survive. Maintenance wakes it again and releases its claim.
                    logger.exception("Mail sender failed")
                self._claimed_ids.pop(threading.get_ident(), None)
                self._signal.wait()
        # Passes the stop request on to the next waiting thread.
        self.wake()

    def _record_and_claim(self, attempt: Attempt | None) -> Claim | None:
        """Record `attempt` and claim the next delivery, at the cost of one commit per mail.

        Retries while the database is down, because an unrecorded success would be sent again.
        """
        while True:
            try:
                with self._session_factory.begin() as session:
                    now = self._clock.now()
                    if attempt and attempt.error:
                        record_failure(session, attempt.claim, attempt.error, now)
                    elif attempt:
                        record_success(session, attempt.claim, now)
                    if self._stop_requested.is_set():
                        return None
                    return claim_next_delivery(session, now)
            except OperationalError:
                if self._stop_requested.wait(DATABASE_RETRY_DELAY_SECONDS):
                    raise


def _attempt_send(connection: MailConnection, claim: Claim) -> SendError | None:
    try:
        connection.send(claim.mail)
    except SendError as error:
        logger.warning("Mail not accepted", extra={"deliveryId": claim.mail.id, "cause": error.failure})
        return error
    except Exception as error:
        # If it stayed queued, the delivery would raise no alert and would block its address's later mail.
        logger.exception("Mail could not be sent", extra={"deliveryId": claim.mail.id})
        connection.close()
        return SendError(SendFailure.CONNECTION_FAILED, type(error).__name__)
    return None
