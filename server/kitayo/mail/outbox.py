"""Reads the mail history."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from kitayo.core.database import is_any_of
from kitayo.core.errors import NotFoundError
from kitayo.core.pagination import fetch_page
from kitayo.mail.models import Delivery, DeliveryCause, DeliveryStatus, Message, MessageKind
from kitayo.mail.schemas import (
    DeliveryCounts,
    DeliveryPage,
    DeliveryResponse,
    MailStatus,
    MessagePage,
    MessageResponse,
    StudentReference,
)
from kitayo.students.models import Guardian, Student

UNSENT_STATUSES = [status for status in DeliveryStatus if status != DeliveryStatus.SENT]


@dataclass
class DeliverySummary:
    """The deliveries of one message, counted by status and cause."""

    counts: Counter[DeliveryStatus] = field(default_factory=Counter)
    causes: dict[DeliveryStatus, Counter[DeliveryCause]] = field(default_factory=lambda: defaultdict(Counter))

    @property
    def status(self) -> DeliveryStatus:
        return next(status for status in DeliveryStatus if self.counts[status])

    @property
    def main_cause(self) -> DeliveryCause | None:
        causes = (self.causes[status] for status in DeliveryStatus if status in self.causes)
        return next((counter.most_common(1)[0][0] for counter in causes), None)


def summarize_deliveries(
    session: Session, school_id: UUID, recipient_counts: Mapping[UUID, int]
) -> dict[UUID, DeliverySummary]:
    """Summarize the messages whose ids are the keys of `recipient_counts`.

    Only unsent deliveries are read and the rest count as sent, so a finished broadcast costs nothing.
    """
    summaries = {
        message_id: DeliverySummary(Counter({DeliveryStatus.SENT: recipient_count}))
        for message_id, recipient_count in recipient_counts.items()
    }
    group = (Delivery.message_id, Delivery.status, Delivery.cause)
    statement = select(*group, func.count()).where(
        Delivery.school_id == school_id,
        _is_one_of(Delivery.status, UNSENT_STATUSES),
        is_any_of(Delivery.message_id, recipient_counts.keys()),
    )
    for message_id, status, cause, delivery_count in session.execute(statement.group_by(*group)):
        summary = summaries[message_id]
        summary.counts[DeliveryStatus.SENT] -= delivery_count
        summary.counts[status] += delivery_count
        if cause is not None:
            summary.causes[status][cause] = delivery_count
    return summaries


def get_message(session: Session, school_id: UUID, message_id: UUID) -> Message:
    message = session.scalar(select(Message).where(Message.school_id == school_id, Message.id == message_id))
    if message is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    return message


def read_message(session: Session, school_id: UUID, message_id: UUID) -> MessageResponse:
    return _build_responses(session, school_id, [get_message(session, school_id, message_id)])[0]


def list_messages(
    session: Session,
    school_id: UUID,
    *,
    statuses: list[DeliveryStatus],
    kinds: list[MessageKind],
    cursor: str | None,
    limit: int,
) -> MessagePage:
    statement = select(Message).where(Message.school_id == school_id)
    if kinds:
        statement = statement.where(_is_one_of(Message.kind, kinds))
    if statuses:
        statement = statement.where(_has_delivery_with_status(school_id, statuses))
    messages, next_cursor = fetch_page(session, statement, Message.created_at, Message.id, cursor, limit)
    return MessagePage(items=_build_responses(session, school_id, messages), next_cursor=next_cursor)


def list_deliveries(
    session: Session, message: Message, *, statuses: list[DeliveryStatus], cursor: str | None, limit: int
) -> DeliveryPage:
    """`cursor` is the position of the page's first delivery."""
    statement = select(Delivery).where(
        Delivery.message_id == message.id, Delivery.position >= int(cursor or 0)
    )
    if statuses:
        statement = statement.where(Delivery.status.in_(statuses))
    deliveries = session.scalars(statement.order_by(Delivery.position).limit(limit + 1)).all()
    return DeliveryPage(
        items=[DeliveryResponse.model_validate(delivery) for delivery in deliveries[:limit]],
        next_cursor=str(deliveries[limit].position) if len(deliveries) > limit else None,
    )


def read_mail_status(session: Session, school_id: UUID) -> MailStatus:
    delivery_count = select(func.count()).select_from(Delivery).where(Delivery.school_id == school_id)
    address_count = (
        select(func.count(func.lower(Guardian.email).distinct()))
        .join_from(Guardian, Student)
        .where(Student.school_id == school_id, Student.active, Guardian.bounced_at.is_not(None))
    )
    queued_count, failed_delivery_count, bounced_address_count = session.execute(
        select(
            delivery_count.where(_is_one_of(Delivery.status, [DeliveryStatus.QUEUED])).scalar_subquery(),
            delivery_count.where(_is_one_of(Delivery.status, [DeliveryStatus.FAILED])).scalar_subquery(),
            address_count.scalar_subquery(),
        )
    ).one()
    return MailStatus(
        queued_count=queued_count,
        failed_count=failed_delivery_count + bounced_address_count,
        failed_delivery_count=failed_delivery_count,
        bounced_address_count=bounced_address_count,
    )


def _has_delivery_with_status(school_id: UUID, statuses: list[DeliveryStatus]) -> ColumnElement[bool]:
    message_ids = select(Delivery.message_id).where(_is_one_of(Delivery.status, statuses))
    if DeliveryStatus.SENT not in statuses:
        return Message.id.in_(message_ids.where(Delivery.school_id == school_id))
    # Nearly every message matches, so checking the newest ones fills a page at once. Given IN or EXISTS, a
    # planner with stale statistics would read every delivery first.
    return message_ids.where(Delivery.message_id == Message.id).limit(1).scalar_subquery().is_not(None)


def _is_one_of(column: InstrumentedAttribute[Any], values: Sequence[StrEnum]) -> ColumnElement[bool]:
    """Inline `values`: a prepared plan cannot know that they are rare, and scans the whole history."""
    return column.in_(bindparam(None, values, expanding=True, literal_execute=True))


def _build_responses(session: Session, school_id: UUID, messages: Sequence[Message]) -> list[MessageResponse]:
    recipient_counts = {message.id: message.recipient_count for message in messages}
    summaries = summarize_deliveries(session, school_id, recipient_counts)
    return [_build_response(message, summaries[message.id]) for message in messages]


def _build_response(message: Message, summary: DeliverySummary) -> MessageResponse:
    student = None
    if message.student_id is not None and message.student_name is not None:
        student = StudentReference(id=message.student_id, name=message.student_name)
    return MessageResponse(
        id=message.id,
        kind=message.kind,
        subject=message.subject,
        body=message.body,
        recipient_count=message.recipient_count,
        created_at=message.created_at,
        status=summary.status,
        counts=DeliveryCounts.model_validate(summary.counts),
        cause=summary.main_cause,
        student=student,
        cancelled_at=message.cancelled_at,
    )
