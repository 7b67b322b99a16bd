"""Stores a message with one rendered delivery per recipient, and wakes the workers on commit."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.orm import Session

from kitayo.core.database import copy_rows
from kitayo.core.notify import publish_change, publish_notification
from kitayo.mail.audience import Recipient, collect_students
from kitayo.mail.models import Delivery, DeliveryStatus, Message, MessageKind, Priority
from kitayo.mail.placeholders import render_mail
from kitayo.mail.texts import MailText
from kitayo.schools.models import School

QUEUE_CHANNEL = "kitayo_mail_queue"
MAX_INDIVIDUAL_RECIPIENT_COUNT = 5


@dataclass(frozen=True)
class MessageRows:
    """The column values of a new message and its deliveries."""

    message: dict[str, Any]
    deliveries: list[dict[str, Any]]


def build_message(
    school: School,
    kind: MessageKind,
    text: MailText,
    recipients: list[Recipient],
    *,
    now: datetime,
    message_id: UUID | None = None,
    event_id: UUID | None = None,
    event_at: datetime | None = None,
) -> MessageRows:
    """Render `text` for `recipients`, which must not be empty. {time} is `event_at`, or else `now`."""
    message_id = message_id or uuid4()
    occurred_at = event_at or now
    students = collect_students(recipients)
    student = students[0] if len(students) == 1 else None
    shared_text = render_mail(text, school, occurred_at, students if len(recipients) == 1 or student else ())
    message_row = {
        "id": message_id,
        "school_id": school.id,
        "kind": kind,
        "recipient_count": len(recipients),
        "event_id": event_id,
        "student_id": student.id if student else None,
        "student_name": student.name if student else None,
        "created_at": now,
        **shared_text._asdict(),
    }
    priority = _choose_priority(event_id, len(recipients))
    delivery_rows = [
        {
            "id": uuid4(),
            "school_id": school.id,
            "message_id": message_id,
            "position": position,
            "guardian_ids": recipient.guardian_ids,
            "guardian_name": recipient.name,
            "student_id": recipient.students[0].id,
            "student_names": [addressed.name for addressed in recipient.students],
            "email": recipient.email,
            "priority": priority,
            "occurred_at": occurred_at,
            "status": DeliveryStatus.QUEUED,
            "updated_at": now,
            **render_mail(text, school, occurred_at, recipient.students)._asdict(),
        }
        for position, recipient in enumerate(recipients)
    ]
    return MessageRows(message_row, delivery_rows)


def enqueue_message(session: Session, rows: MessageRows) -> None:
    session.connection().execute(insert(Message), rows.message)
    values = (list(delivery.values()) for delivery in rows.deliveries)
    copy_rows(session, Delivery.__tablename__, rows.deliveries[0].keys(), values)
    publish_queued_mail(session, rows.message["school_id"])


def publish_queued_mail(session: Session, school_id: UUID) -> None:
    publish_notification(session, QUEUE_CHANNEL)
    publish_change(session, school_id, "messages")


def _choose_priority(event_id: UUID | None, recipient_count: int) -> Priority:
    if event_id is not None:
        return Priority.ATTENDANCE
    return Priority.INDIVIDUAL if recipient_count <= MAX_INDIVIDUAL_RECIPIENT_COUNT else Priority.BULK
