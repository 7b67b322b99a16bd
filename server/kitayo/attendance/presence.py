from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.core.database import is_any_of
from kitayo.students.models import Student


def recompute_presence(
    session: Session, school_id: UUID, student_ids: Collection[UUID] | None = None
) -> None:
    """Copy the latest event to each of `student_ids`, or to every student of the school.

    Of two events with the same time, the departure is the later one.
    """
    conditions = [Student.school_id == school_id]
    if student_ids is not None:
        conditions.append(is_any_of(Student.id, student_ids))
    # Locking in a separate statement gives the UPDATE a snapshot that includes concurrent check-ins.
    session.execute(
        select(Student.id).where(*conditions).order_by(Student.id).with_for_update(key_share=True)
    )
    latest_event = (
        select(AttendanceEvent)
        .where(AttendanceEvent.student_id == Student.id)
        .order_by(AttendanceEvent.at.desc(), AttendanceEvent.type.desc())
        .limit(1)
    )
    session.execute(
        update(Student)
        .where(*conditions)
        .values(
            last_event_type=latest_event.with_only_columns(AttendanceEvent.type).scalar_subquery(),
            last_event_at=latest_event.with_only_columns(AttendanceEvent.at).scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )
