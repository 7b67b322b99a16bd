from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base

MAX_TITLE_LENGTH = 100
MAX_CATEGORY_LENGTH = 50
MAX_NOTES_LENGTH = 2000


class ScheduleItem(Base):
    __tablename__ = "schedule_items"
    __table_args__ = (
        CheckConstraint('"end" >= start', name="end_not_before_start"),
        # Range queries are usually near the present, where `end` excludes the whole history.
        Index(None, "school_id", "end"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    title: Mapped[str]
    # Naive wall-clock times at the school, so that no date shifts when its time zone is changed.
    # An all-day item starts and ends at 00:00, and the date of `end` is its last day.
    start: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    end: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    all_day: Mapped[bool] = mapped_column(server_default="false")
    category: Mapped[str] = mapped_column(server_default="")
    notes: Mapped[str] = mapped_column(server_default="")
    # The school is closed on every date that the item occupies.
    closed: Mapped[bool] = mapped_column(server_default="false")
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    # Position in the series. Unlike the order of `start`, it is stable when occurrences are moved.
    series_index: Mapped[int] = mapped_column(server_default="0")
