"""Connects the mail worker and the bounce reader to the process's listener and scheduler."""

from collections.abc import Iterator
from contextlib import contextmanager

from apscheduler.schedulers.base import BaseScheduler

from kitayo.core.clock import Clock
from kitayo.core.database import create_database_engine, create_session_factory
from kitayo.core.notify import NotificationListener
from kitayo.core.settings import Settings
from kitayo.core.smtp import MailTransport
from kitayo.mail.bounce_mailbox import POLL_INTERVAL_SECONDS, poll_bounce_mailbox
from kitayo.mail.claims import PLANNER_OPTIONS
from kitayo.mail.enqueue import QUEUE_CHANNEL
from kitayo.mail.worker import MAINTENANCE_INTERVAL_SECONDS, MailWorker


@contextmanager
def run_mail_jobs(
    settings: Settings,
    transport: MailTransport,
    clock: Clock,
    listener: NotificationListener,
    scheduler: BaseScheduler,
) -> Iterator[None]:
    """Enter before the listener and the scheduler start."""
    # A pool of its own, which requests cannot exhaust. The worker retries on a lost connection.
    engine = create_database_engine(settings.database_url, pre_ping=False, server_options=PLANNER_OPTIONS)
    session_factory = create_session_factory(engine)
    worker = MailWorker(session_factory, transport, clock, settings.smtp_connection_count)
    listener.subscribe(QUEUE_CHANNEL, lambda _: worker.wake(), on_connect=worker.wake)
    scheduler.add_job(worker.run_maintenance, "interval", seconds=MAINTENANCE_INTERVAL_SECONDS)
    if settings.bounce_imap_host:
        arguments = [session_factory, settings, clock]
        scheduler.add_job(poll_bounce_mailbox, "interval", arguments, seconds=POLL_INTERVAL_SECONDS)
    try:
        with worker:
            yield
    finally:
        engine.dispose()
