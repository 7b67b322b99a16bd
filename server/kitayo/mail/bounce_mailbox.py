"""Reads bounce reports from an IMAP mailbox, which it opens read-only."""

import logging
import ssl
from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from imapclient import IMAPClient
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.settings import Settings
from kitayo.mail.bounce_parser import parse_bounce_report
from kitayo.mail.bounces import apply_bounce_report
from kitayo.mail.models import BounceCursor

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 60
TIMEOUT_SECONDS = 30
# Limits the first poll of a mailbox that already holds years of mail.
MAX_REPORT_AGE = timedelta(days=14)
# A report's status part and the original's headers come first, so a large attachment need not be read.
MAX_READ_BYTES = 256 * 1024


def connect_to_mailbox(settings: Settings) -> IMAPClient:
    """Return an authenticated client. The server's certificate is verified."""
    context = ssl.create_default_context()
    client = IMAPClient(
        settings.bounce_imap_host,
        settings.bounce_imap_port,
        ssl=settings.bounce_imap_security == "tls",
        ssl_context=context,
        timeout=TIMEOUT_SECONDS,
    )
    try:
        if settings.bounce_imap_security == "starttls":
            client.starttls(context)
        password = settings.bounce_imap_password.get_secret_value() if settings.bounce_imap_password else ""
        client.login(settings.bounce_imap_username or "", password)
    except Exception:
        client.shutdown()
        raise
    return client


def poll_bounce_mailbox(
    session_factory: SessionFactory,
    settings: Settings,
    clock: Clock,
    connect: Callable[[Settings], IMAPClient] = connect_to_mailbox,
) -> None:
    """Apply the reports that arrived since the last poll by any process."""
    mailbox_key = (
        f"{settings.bounce_imap_username}@{settings.bounce_imap_host}/{settings.bounce_imap_mailbox}"
    )
    with connect(settings) as client:
        uid_validity = client.select_folder(settings.bounce_imap_mailbox, readonly=True)[b"UIDVALIDITY"]
        with session_factory.begin() as session:
            first_uid = _lock_cursor(session, mailbox_key, uid_validity).last_uid + 1
        uids = client.search(["UID", f"{first_uid}:*", "SINCE", (clock.now() - MAX_REPORT_AGE).date()])
        # The range "n:*" always includes the mailbox's last mail, even when its UID is below n.
        for uid in sorted(uid for uid in uids if uid >= first_uid):
            # The mail is absent if someone deleted it after the search.
            fields = client.fetch([uid], ["INTERNALDATE", f"BODY.PEEK[]<0.{MAX_READ_BYTES}>"]).get(uid)
            with session_factory.begin() as session:
                cursor = _lock_cursor(session, mailbox_key, uid_validity)
                if fields and uid > cursor.last_uid:
                    cursor.last_uid = uid
                    _apply_mail(session, fields[b"BODY[]<0>"], fields[b"INTERNALDATE"], clock.now())


def _apply_mail(session: Session, content: bytes, received_at: datetime, now: datetime) -> None:
    try:
        report = parse_bounce_report(content)
    except Exception:
        # Anyone can write to this mailbox, and one unparsable mail must not block the reports after it.
        logger.exception("Skipped an unparsable mail in the bounce mailbox")
        return
    if report is not None:
        # IMAPClient returns naive local time.
        apply_bounce_report(session, report, received_at.astimezone(UTC), now)


def _lock_cursor(session: Session, mailbox_key: str, uid_validity: int) -> BounceCursor:
    """Return the mailbox's cursor, reset if the server has renumbered the mailbox."""
    session.execute(insert(BounceCursor).values(mailbox=mailbox_key).on_conflict_do_nothing())
    cursor = session.get_one(BounceCursor, mailbox_key, with_for_update=True)
    if cursor.uid_validity != uid_validity:
        cursor.uid_validity = uid_validity
        cursor.last_uid = 0
    return cursor
