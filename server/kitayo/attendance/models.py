from datetime import datetime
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
    __table_args__ = (Index(None, "student_id", "at", "id"), Index(None, "school_id", "at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id", ondelete="CASCADE"))
    type: Mapped[EventType]
    at: Mapped[datetime]
    source: Mapped[EventSource]
