from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base
from kitayo.students.models import EventType


class EventSource(StrEnum):
    KIOSK = "kiosk"
    MANUAL = "manual"
    IMPORT = "import"


class AttendanceEvent(Base):
    __tablename__ = "attendance_events"
    __table_args__ = (Index(None, "student_id", "at", "id"), Index(None, "school_id", "at", "id"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id", ondelete="CASCADE"))
    type: Mapped[EventType]
    at: Mapped[datetime]
    source: Mapped[EventSource]


class StudentDay:
    """The primary key of a fact about one student on one attendance day."""

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Absence(StudentDay, Base):
    __tablename__ = "absences"


class LateNotice(StudentDay, Base):
    """The operator knows that the student is late, so no further alert is due that day."""

    __tablename__ = "late_notices"

    # Both are set when staff mail the guardians.
    guardians_mailed_at: Mapped[datetime | None]
    message_id: Mapped[UUID | None]


class KioskContact(Base):
    """When one of the school's kiosks last reported that it holds no unsent event."""

    __tablename__ = "kiosk_contacts"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True)
    at: Mapped[datetime]
