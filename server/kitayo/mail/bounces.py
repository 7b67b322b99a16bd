"""Matches a bounce report to the delivery that it is about."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kitayo.core.notify import publish_change
from kitayo.core.smtp import is_unknown_recipient
from kitayo.mail.bounce_markers import set_bounce_marker
from kitayo.mail.bounce_parser import BounceReport, FailedRecipient
from kitayo.mail.models import Delivery, DeliveryCause, DeliveryStatus

ADDRESS_MATCH_PERIOD = timedelta(days=3)
# The mailbox has its own clock, with a resolution of one second.
CLOCK_TOLERANCE = timedelta(minutes=1)


def apply_bounce_report(session: Session, report: BounceReport, received_at: datetime, now: datetime) -> None:
    """Mark the matching deliveries as bounced. A report about any other mail changes nothing."""
    for recipient in report.recipients:
        if report.original_message_id is None:
            delivery_id = _match_by_address(session, recipient.address, received_at)
        else:
            delivery_id = _parse_delivery_id(report.original_message_id)
        delivery = session.get(Delivery, delivery_id, with_for_update=True) if delivery_id else None
        if delivery is None or delivery.status != DeliveryStatus.SENT:
            continue
        delivery.status = DeliveryStatus.BOUNCED
        delivery.cause = _classify_bounce(recipient)
        delivery.error = recipient.diagnostic or recipient.status
        delivery.updated_at = now
        set_bounce_marker(session, delivery, now)
        publish_change(session, delivery.school_id, "messages")


def _parse_delivery_id(message_id: str) -> UUID | None:
    try:
        return UUID(message_id.partition("@")[0])
    except ValueError:
        return None


def _match_by_address(session: Session, address: str, received_at: datetime) -> UUID | None:
    """Return the latest recent sent delivery to `address`, unless several schools mailed it."""
    rows = session.execute(
        select(Delivery.id, Delivery.school_id, Delivery.status)
        .where(
            Delivery.sent_at.between(received_at - ADDRESS_MATCH_PERIOD, received_at + CLOCK_TOLERANCE),
            func.lower(Delivery.email) == address.lower(),
        )
        .order_by(Delivery.sent_at.desc())
    ).all()
    if len({row.school_id for row in rows}) != 1:
        return None
    return next((row.id for row in rows if row.status == DeliveryStatus.SENT), None)


def _classify_bounce(recipient: FailedRecipient) -> DeliveryCause:
    status = recipient.status or ""
    if is_unknown_recipient(recipient.status, recipient.diagnostic):
        return DeliveryCause.UNKNOWN_RECIPIENT
    if status.endswith(".2.2"):
        return DeliveryCause.MAILBOX_FULL
    return DeliveryCause.BLOCKED if status.startswith(("4.7.", "5.7.")) else DeliveryCause.UNDELIVERABLE
