from datetime import datetime
from enum import IntEnum, StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, SmallInteger, Text, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base


class TemplateCategory(StrEnum):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    BROADCAST = "broadcast"
    PRAISE = "praise"
    SCHEDULE = "schedule"


class MessageKind(StrEnum):
    ARRIVAL = "arrival"
    DEPARTURE = "departure"
    BROADCAST = "broadcast"
    PRAISE = "praise"
    TEST = "test"
    # Withdraws an arrival or departure mail whose event was wrong.
    CORRECTION = "correction"
    # Addressed to the operator.
    ALERT = "alert"


ATTENDANCE_KINDS = (MessageKind.ARRIVAL, MessageKind.DEPARTURE)


class DeliveryStatus(StrEnum):
    """A message takes the first of these statuses that any of its deliveries has."""

    QUEUED = "queued"
    FAILED = "failed"
    BOUNCED = "bounced"
    SENT = "sent"
    CANCELLED = "cancelled"


class DeliveryCause(StrEnum):
    """Why a delivery is failed, bounced or cancelled."""

    # Failed
    CONNECTION_FAILED = "connection_failed"
    TIMEOUT = "timeout"
    TLS_FAILED = "tls_failed"
    AUTHENTICATION_FAILED = "authentication_failed"
    RELAY_BUSY = "relay_busy"
    RELAY_REFUSED = "relay_refused"
    # Bounced
    UNKNOWN_RECIPIENT = "unknown_recipient"
    MAILBOX_FULL = "mailbox_full"
    BLOCKED = "blocked"
    UNDELIVERABLE = "undeliverable"
    # Cancelled
    GUARDIAN_REMOVED = "guardian_removed"
    OPTED_OUT = "opted_out"
    EVENT_CORRECTED = "event_corrected"
    STUDENT_ARRIVED = "student_arrived"
    CANCELLED_BY_OPERATOR = "cancelled_by_operator"


class Priority(IntEnum):
    """The lowest value is sent first."""

    ATTENDANCE = 0
    INDIVIDUAL = 1
    BULK = 2


class AlertCode(StrEnum):
    MAIL_FAILED = "mail_failed"
    MAIL_BOUNCED = "mail_bounced"
    STUDENT_LATE = "student_late"


class Template(Base):
    __tablename__ = "templates"
    __table_args__ = (
        Index("uq_templates_in_use", "school_id", "category", unique=True, postgresql_where=text("in_use")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), index=True)
    category: Mapped[TemplateCategory]
    title: Mapped[str]
    body: Mapped[str]
    built_in: Mapped[bool] = mapped_column(default=False)
    in_use: Mapped[bool] = mapped_column(default=False)
    # Index in the app's list of built-in templates.
    position: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class Message(Base):
    """Mail history outlives students, guardians and events, so it has no foreign keys to them."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "school_id", "created_at", "id"),
        Index(None, "school_id", "kind", "created_at", "id"),
        Index(None, "school_id", "event_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    kind: Mapped[MessageKind]
    # {student} and {points} remain unsubstituted when the message concerns several students.
    subject: Mapped[str]
    body: Mapped[str]
    recipient_count: Mapped[int]
    event_id: Mapped[UUID | None]
    # Set when the message concerns exactly one student.
    student_id: Mapped[UUID | None]
    student_name: Mapped[str | None]
    created_at: Mapped[datetime]
    # No delivery of a cancelled message can be retried.
    cancelled_at: Mapped[datetime | None]


class Delivery(Base):
    """One mail to one address. Its id is the local part of the Message-ID header."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "message_id", "position", unique=True),
        Index(
            "ix_deliveries_queue",
            "priority",
            "occurred_at",
            "position",
            postgresql_where=text("status = 'queued'"),
        ),
        Index(
            "ix_deliveries_unsent",
            "school_id",
            "status",
            "message_id",
            postgresql_where=text("status <> 'sent'"),
        ),
        Index(None, "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
        Index(None, "claimed_until", postgresql_where=text("claimed_until IS NOT NULL")),
        Index(None, "sent_at", postgresql_where=text("sent_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID]
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    # Index among the message's deliveries.
    position: Mapped[int]
    # The guardians who share the address; empty for mail to the operator.
    guardian_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    guardian_name: Mapped[str]
    # The first guardian's student, and the names of all the students addressed.
    student_id: Mapped[UUID | None]
    student_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The address of the latest attempt.
    email: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    priority: Mapped[int] = mapped_column(SmallInteger)
    # The tap time for arrival and departure mail, otherwise the message's creation time.
    occurred_at: Mapped[datetime]

    status: Mapped[DeliveryStatus]
    cause: Mapped[DeliveryCause | None]
    # The relay's response or the bounce report's diagnostic.
    error: Mapped[str | None]
    attempts: Mapped[int] = mapped_column(server_default="0")
    # Consecutive failures since creation or the last manual retry.
    failure_count: Mapped[int] = mapped_column(server_default="0")
    # The time of the next automatic retry of a failed delivery.
    retry_at: Mapped[datetime | None]
    # Set while a worker is sending; that worker keeps extending it.
    claimed_until: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # Whether the mail carried the notice that it is late.
    sent_late: Mapped[bool] = mapped_column(server_default="false")
    updated_at: Mapped[datetime]

    @property
    def guardian_id(self) -> UUID | None:
        return self.guardian_ids[0] if self.guardian_ids else None


class Alert(Base):
    """A school's latest alert of one code. Further occurrences add to it until it is acknowledged."""

    __tablename__ = "alerts"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True)
    code: Mapped[AlertCode] = mapped_column(primary_key=True)
    # Changes when the row starts a new alert.
    id: Mapped[UUID]
    count: Mapped[int]
    student_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]


class BounceCursor(Base):
    """The last mail read in the bounce mailbox, so that the mailbox itself is never modified."""

    __tablename__ = "bounce_cursors"

    mailbox: Mapped[str] = mapped_column(primary_key=True)
    uid_validity: Mapped[int] = mapped_column(BigInteger, server_default="0")
    last_uid: Mapped[int] = mapped_column(BigInteger, server_default="0")
