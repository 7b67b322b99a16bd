from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from kitayo.core.database import Base
from kitayo.core.text import create_matching_key


class EventType(StrEnum):
    ARRIVE = "arrive"
    LEAVE = "leave"


class Student(Base):
    __tablename__ = "students"
    __table_args__ = (UniqueConstraint("school_id", "student_no"), Index(None, "school_id", "name_key"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    student_no: Mapped[str | None]
    name: Mapped[str]
    # create_matching_key(name). A bulk write that bypasses the ORM must set it.
    name_key: Mapped[str]
    reading: Mapped[str] = mapped_column(server_default="")
    grade: Mapped[str | None]
    notes: Mapped[str] = mapped_column(server_default="")
    active: Mapped[bool] = mapped_column(server_default="true")
    # Start time by ISO weekday (1 is Monday) in the school's zone, such as {"1": "17:00", "4": "18:30"}.
    expected_days: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    # The sum of the student's point entries, maintained by the points package.
    points_total: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The event with the latest time, maintained by attendance.presence.recompute_presence.
    last_event_type: Mapped[EventType | None]
    last_event_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    guardians: Mapped[list["Guardian"]] = relationship(
        back_populates="student",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by="Guardian.position",
    )

    @validates("name")
    def _update_name_key(self, _: str, name: str) -> str:
        self.name_key = create_matching_key(name)
        return name


class Guardian(Base):
    __tablename__ = "guardians"
    __table_args__ = (
        Index("ix_guardians_lower_email", text("lower(email)")),
        Index("ix_guardians_bounced", "student_id", postgresql_where=text("bounced_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id", ondelete="CASCADE"), index=True)
    # Index in the student's list of guardians.
    position: Mapped[int] = mapped_column(server_default="0")
    name: Mapped[str]
    # In the form that normalize_address returns. Compare case-insensitively.
    email: Mapped[str]
    relation: Mapped[str | None]
    notify: Mapped[bool] = mapped_column(server_default="true")
    # Set when mail to this address bounces; cleared when the address changes or a later mail is sent.
    bounced_at: Mapped[datetime | None]

    student: Mapped[Student] = relationship(back_populates="guardians")


class Promotion(Base):
    """One application of the new school year."""

    __tablename__ = "promotions"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    promoted_count: Mapped[int]
    deactivated_count: Mapped[int]
    applied_at: Mapped[datetime]
