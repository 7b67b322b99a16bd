"""Manual retry and cancellation of deliveries."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.core.errors import NotFoundError
from kitayo.core.notify import publish_change
from kitayo.mail.enqueue import publish_queued_mail
from kitayo.mail.models import Delivery, DeliveryCause, DeliveryStatus, Message

IS_RETRYABLE = Delivery.status.in_([DeliveryStatus.FAILED, DeliveryStatus.BOUNCED])
REQUEUED_VALUES = {"status": DeliveryStatus.QUEUED, "cause": None, "error": None, "retry_at": None}


def retry_delivery(session: Session, school_id: UUID, delivery_id: UUID, now: datetime) -> int:
    if not session.scalar(
        select(exists().where(Delivery.school_id == school_id, Delivery.id == delivery_id))
    ):
        raise NotFoundError(f"Delivery {delivery_id} does not exist.")
    return _requeue(session, school_id, (Delivery.id == delivery_id) & IS_RETRYABLE, now)


def retry_message(session: Session, message: Message, now: datetime) -> int:
    return _requeue(session, message.school_id, (Delivery.message_id == message.id) & IS_RETRYABLE, now)


def retry_failed_deliveries(session: Session, school_id: UUID, now: datetime) -> int:
    return _requeue(session, school_id, Delivery.status == DeliveryStatus.FAILED, now)


def cancel_messages(
    session: Session, school_id: UUID, message_ids: Collection[UUID], cause: DeliveryCause, now: datetime
) -> None:
    """Cancel the unsent deliveries. One that the relay is receiving now still becomes sent."""
    session.execute(
        update(Message)
        .where(is_any_of(Message.id, message_ids), Message.cancelled_at.is_(None))
        .values(cancelled_at=now)
    )
    session.execute(
        update(Delivery)
        .where(
            is_any_of(Delivery.message_id, message_ids),
            Delivery.status.in_([DeliveryStatus.QUEUED, DeliveryStatus.FAILED]),
        )
        .values(status=DeliveryStatus.CANCELLED, cause=cause, error=None, retry_at=None, updated_at=now)
    )
    publish_change(session, school_id, "messages")


def _requeue(session: Session, school_id: UUID, condition: ColumnElement[bool], now: datetime) -> int:
    """Queue the matching deliveries with a new round of automatic retries, and return their count."""
    requeued_ids = session.scalars(
        update(Delivery)
        .where(Delivery.school_id == school_id, condition)
        .where(Message.id == Delivery.message_id, Message.cancelled_at.is_(None))
        .values(**REQUEUED_VALUES, failure_count=0, sent_at=None, updated_at=now)
        .returning(Delivery.id),
        execution_options={"synchronize_session": False},
    ).all()
    if requeued_ids:
        publish_queued_mail(session, school_id)
    return len(requeued_ids)
