"""The mail about an attendance event. An event is known here only by its id."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.mail.audience import select_recipients
from kitayo.mail.deliveries import cancel_messages
from kitayo.mail.enqueue import build_message, enqueue_message
from kitayo.mail.models import (
    Delivery,
    DeliveryCause,
    DeliveryStatus,
    Message,
    MessageKind,
    TemplateCategory,
)
from kitayo.mail.outbox import summarize_deliveries
from kitayo.mail.templates import get_text_in_use
from kitayo.mail.texts import TEXTS
from kitayo.schools.models import School
from kitayo.students.models import Guardian, Student

# Among an event's messages. Unlike IN, an inequality keeps the planner from choosing the index on kind.
IS_ATTENDANCE_MAIL = Message.kind != MessageKind.CORRECTION
# A delivery that a worker has claimed can no longer be stopped.
IS_DISPATCHED = (Delivery.status == DeliveryStatus.SENT) | Delivery.claimed_until.is_not(None)


def enqueue_attendance_mail(
    session: Session,
    school: School,
    student: Student,
    *,
    event_id: UUID,
    kind: MessageKind,
    at: datetime,
    now: datetime,
    skipped_guardian_ids: Collection[UUID] = (),
) -> None:
    """Queue the arrival or departure mail, if the school sends it and a guardian has notify set.

    Call this after updating the points total, which {points} reads.
    """
    if not (school.notify_arrive if kind == MessageKind.ARRIVAL else school.notify_leave):
        return
    condition = (Guardian.student_id == student.id) & Guardian.notify
    if skipped_guardian_ids:
        condition &= Guardian.id.not_in(skipped_guardian_ids)
    if recipients := select_recipients(session, school.id, condition).recipients:
        text = get_text_in_use(session, school, TemplateCategory(kind.value))
        rows = build_message(school, kind, text, recipients, now=now, event_id=event_id, event_at=at)
        enqueue_message(session, rows)


def get_event_mail_statuses(
    session: Session, school_id: UUID, event_ids: Collection[UUID]
) -> dict[UUID, DeliveryStatus]:
    """Return the status of the latest mail of each of `event_ids` that has any."""
    rows = session.execute(
        select(Message.event_id, Message.id, Message.recipient_count)
        .where(Message.school_id == school_id, is_any_of(Message.event_id, event_ids), IS_ATTENDANCE_MAIL)
        .order_by(Message.created_at, Message.cancelled_at.nulls_last())
    ).all()
    summaries = summarize_deliveries(session, school_id, {message_id: count for _, message_id, count in rows})
    return {event_id: summaries[message_id].status for event_id, message_id, _ in rows if event_id}


def get_notified_guardian_ids(session: Session, school_id: UUID, event_id: UUID) -> set[UUID]:
    """Return the guardians whose mail about the event the relay has accepted."""
    return {
        guardian_id
        for delivery, _ in _list_dispatched_deliveries(session, school_id, event_id)
        if delivery.status == DeliveryStatus.SENT
        for guardian_id in delivery.guardian_ids
    }


def cancel_event_mail(session: Session, school_id: UUID, event_id: UUID, now: datetime) -> bool:
    """Cancel the event's unsent mail, and return whether any delivery could not be stopped."""
    message_ids = session.scalars(
        select(Message.id).where(
            Message.school_id == school_id, Message.event_id == event_id, IS_ATTENDANCE_MAIL
        )
    ).all()
    if not message_ids:
        return False
    cancel_messages(session, school_id, message_ids, DeliveryCause.EVENT_CORRECTED, now)
    return bool(_list_dispatched_deliveries(session, school_id, event_id))


def enqueue_correction_mail(session: Session, school: School, event_id: UUID, now: datetime) -> int:
    """Tell the guardians who got the event's mail that it was a mistake, and return their address count.

    The event need not exist any more. A repeated call queues nothing and returns 0.
    """
    dispatched_deliveries = _list_dispatched_deliveries(session, school.id, event_id)
    if not dispatched_deliveries:
        return 0
    latest_delivery, message = dispatched_deliveries[-1]
    session.execute(select(Message.id).where(Message.id == message.id).with_for_update(key_share=True))
    earlier_correction = (
        select(Delivery.id)
        .join(Message)
        .where(
            Message.school_id == school.id,
            Message.event_id == event_id,
            Message.kind == MessageKind.CORRECTION,
            Delivery.occurred_at == latest_delivery.occurred_at,
        )
    )
    if session.scalar(select(earlier_correction.exists())):
        return 0
    guardian_ids = {
        guardian_id for delivery, _ in dispatched_deliveries for guardian_id in delivery.guardian_ids
    }
    recipients = select_recipients(session, school.id, is_any_of(Guardian.id, guardian_ids)).recipients
    if recipients:
        texts = TEXTS[school.language]
        text = texts.arrival_correction if message.kind == MessageKind.ARRIVAL else texts.departure_correction
        rows = build_message(
            school,
            MessageKind.CORRECTION,
            text,
            recipients,
            now=now,
            event_id=event_id,
            event_at=latest_delivery.occurred_at,
        )
        enqueue_message(session, rows)
    return len(recipients)


def _list_dispatched_deliveries(
    session: Session, school_id: UUID, event_id: UUID
) -> list[tuple[Delivery, Message]]:
    rows = session.execute(
        select(Delivery, Message)
        .join(Message)
        .where(
            Message.school_id == school_id, Message.event_id == event_id, IS_ATTENDANCE_MAIL, IS_DISPATCHED
        )
        .order_by(Message.created_at)
    )
    return [(delivery, message) for delivery, message in rows]
