"""Manual retry and cancellation of deliveries."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, exists, select, update
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.core.errors import NotFoundError
from kitayo.core.notify import publish_change
from kitayo.mail.enqueue import publish_queued_mail
from kitayo.mail.models import ATTENDANCE_KINDS, Delivery, DeliveryCause, DeliveryStatus, Message
from kitayo.students.models import Guardian

IS_RETRYABLE = Delivery.status.in_([DeliveryStatus.FAILED, DeliveryStatus.BOUNCED])
IS_CANCELLABLE = Delivery.status.in_([DeliveryStatus.QUEUED, DeliveryStatus.FAILED])
CANCELLED_VALUES = {"status": DeliveryStatus.CANCELLED, "error": None, "retry_at": None}
REQUEUED_VALUES = {"status": DeliveryStatus.QUEUED, "cause": None, "error": None, "retry_at": None}


def retry_delivery(session: Session, school_id: UUID, delivery_id: UUID, now: datetime) -> int:
    if not session.scalar(
        select(exists().where(Delivery.school_id == school_id, Delivery.id == delivery_id))
    ):
        raise NotFoundError(f"Delivery {delivery_id} does not exist.")
    return _requeue_deliveries(session, school_id, (Delivery.id == delivery_id) & IS_RETRYABLE, now)


def retry_message(session: Session, message: Message, now: datetime) -> int:
    return _requeue_deliveries(
        session, message.school_id, (Delivery.message_id == message.id) & IS_RETRYABLE, now
    )


def retry_failed_deliveries(session: Session, school_id: UUID, now: datetime) -> int:
    return _requeue_deliveries(session, school_id, Delivery.status == DeliveryStatus.FAILED, now)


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
        .where(is_any_of(Delivery.message_id, message_ids), IS_CANCELLABLE)
        .values(**CANCELLED_VALUES, cause=cause, updated_at=now)
    )
    publish_change(session, school_id, "messages")


def cancel_ineligible_deliveries(session: Session, school_id: UUID, now: datetime) -> None:
    """Cancel the unsent deliveries whose guardians were all deleted or have opted out.

    Call this after changing guardians. It skips a delivery that a worker holds; the next claim cancels that.
    """
    has_guardian = exists().where(Guardian.id == any_(Delivery.guardian_ids))
    conditions = {
        DeliveryCause.GUARDIAN_REMOVED: (Delivery.guardian_ids != []) & ~has_guardian,
        DeliveryCause.OPTED_OUT: Message.kind.in_(ATTENDANCE_KINDS) & ~has_guardian.where(Guardian.notify),
    }
    for cause, condition in conditions.items():
        delivery_ids = session.scalars(
            select(Delivery.id)
            .join(Message)
            .where(
                Delivery.school_id == school_id, IS_CANCELLABLE, Delivery.claimed_until.is_(None), condition
            )
            .with_for_update(of=Delivery, skip_locked=True)
        ).all()
        if delivery_ids:
            session.execute(
                update(Delivery)
                .where(is_any_of(Delivery.id, delivery_ids))
                .values(**CANCELLED_VALUES, cause=cause, updated_at=now)
            )
            publish_change(session, school_id, "messages")


def _requeue_deliveries(
    session: Session, school_id: UUID, condition: ColumnElement[bool], now: datetime
) -> int:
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
