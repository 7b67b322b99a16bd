"""Records the result of a delivery attempt."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from kitayo.core.notify import publish_change
from kitayo.core.smtp import SendError, SendFailure
from kitayo.mail.alerts import record_alert
from kitayo.mail.bounce_markers import clear_bounce_marker, set_bounce_marker
from kitayo.mail.claims import Claim
from kitayo.mail.models import AlertCode, Delivery, DeliveryCause, DeliveryStatus

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15))
MAX_ERROR_LENGTH = 500

# Unconditional: a mail that the relay accepted is sent, even if it was cancelled or reclaimed meanwhile.
MARK_SENT_STATEMENT = (
    update(Delivery)
    .where(Delivery.id == bindparam("delivery_id"))
    .values(status=DeliveryStatus.SENT, cause=None, error=None, retry_at=None, claimed_until=None)
)


def record_success(session: Session, claim: Claim, now: datetime) -> None:
    values = {"email": claim.mail.to, "sent_at": now, "sent_late": claim.is_late, "updated_at": now}
    session.connection().execute(MARK_SENT_STATEMENT, {"delivery_id": claim.mail.id, **values})
    if claim.has_bounce_marker:
        clear_bounce_marker(session, claim.school_id, claim.mail.to)
    publish_change(session, claim.school_id, "messages")


def record_failure(session: Session, claim: Claim, error: SendError, now: datetime) -> None:
    delivery = session.get(Delivery, claim.mail.id, with_for_update=True)
    if delivery is None or delivery.attempts != claim.attempts:
        # The claim expired, and another worker has the delivery.
        return
    delivery.claimed_until = None
    if delivery.status != DeliveryStatus.QUEUED:
        return
    delivery.email = claim.mail.to
    delivery.cause = DeliveryCause(error.failure.value)
    delivery.error = str(error).replace("\x00", "")[:MAX_ERROR_LENGTH]
    delivery.updated_at = now
    if error.failure is SendFailure.UNKNOWN_RECIPIENT:
        delivery.status = DeliveryStatus.BOUNCED
        set_bounce_marker(session, delivery, now)
    else:
        delivery.status = DeliveryStatus.FAILED
        _schedule_retry(session, delivery, now)
    publish_change(session, delivery.school_id, "messages")


def _schedule_retry(session: Session, delivery: Delivery, now: datetime) -> None:
    if delivery.failure_count < len(RETRY_DELAYS):
        delivery.retry_at = now + RETRY_DELAYS[delivery.failure_count]
    else:
        record_alert(session, delivery.school_id, AlertCode.MAIL_FAILED, delivery.student_names, now)
    delivery.failure_count += 1
