"""Connects the mail worker and the bounce reader to the process's listener and scheduler."""

from apscheduler.schedulers.base import BaseScheduler

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.notify import NotificationListener
from kitayo.core.settings import Settings
from kitayo.core.smtp import MailTransport
from kitayo.mail.bounce_mailbox import POLL_INTERVAL_SECONDS, poll_bounce_mailbox
from kitayo.mail.enqueue import QUEUE_CHANNEL
from kitayo.mail.worker import MAINTENANCE_INTERVAL_SECONDS, MailWorker


def register_mail_jobs(
    settings: Settings,
    session_factory: SessionFactory,
    transport: MailTransport,
    clock: Clock,
    listener: NotificationListener,
    scheduler: BaseScheduler,
) -> MailWorker:
    """Return the worker, which the caller enters as a context manager."""
    worker = MailWorker(session_factory, transport, clock, settings.smtp_connection_count)
    listener.subscribe(QUEUE_CHANNEL, lambda _: worker.wake(), on_connect=worker.wake)
    scheduler.add_job(worker.run_maintenance, "interval", seconds=MAINTENANCE_INTERVAL_SECONDS)
    if settings.bounce_imap_host:
        arguments = [session_factory, settings, clock]
        scheduler.add_job(poll_bounce_mailbox, "interval", arguments, seconds=POLL_INTERVAL_SECONDS)
    return worker
