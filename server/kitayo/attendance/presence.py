from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.students.locks import lock_students
from kitayo.students.models import Student


def recompute_presence(
    session: Session, school_id: UUID, student_ids: Collection[UUID] | None = None
) -> None:
    """Copy the latest event to each of `student_ids`, or to every student of the school.

    Of two events with the same time, the departure is the later one.
    """
    condition = lock_students(session, school_id, student_ids)
    latest_event = (
        select(AttendanceEvent)
        .where(AttendanceEvent.student_id == Student.id)
        .order_by(AttendanceEvent.at.desc(), AttendanceEvent.type.desc())
        .limit(1)
    )
    session.execute(
        update(Student)
        .where(condition)
        .values(
            last_event_type=latest_event.with_only_columns(AttendanceEvent.type).scalar_subquery(),
            last_event_at=latest_event.with_only_columns(AttendanceEvent.at).scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )
