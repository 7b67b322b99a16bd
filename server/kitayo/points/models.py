from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base

MAX_AMOUNT = 1000


class PointKind(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"
    IMPORT = "import"


class PointEntry(Base):
    __tablename__ = "point_entries"
    __table_args__ = (
        CheckConstraint(f"amount <> 0 AND abs(amount) <= {MAX_AMOUNT}", name="amount_range"),
        # Covers a student's total and cumulative series without reading the table.
        Index(None, "student_id", "at", "id", postgresql_include=["amount"]),
        Index(None, "school_id", "at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id", ondelete="CASCADE"))
    # The arrival that earned an automatic entry. The entry outlives an attendance reset.
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attendance_events.id", ondelete="SET NULL"), unique=True
    )
    amount: Mapped[int]
    # Empty for an automatic entry, which the app labels in the user's language.
    reason: Mapped[str]
    kind: Mapped[PointKind]
    at: Mapped[datetime]
