from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from kitayo.points.models import PointEntry
from kitayo.students.locks import lock_students
from kitayo.students.models import Student


def recompute_points_totals(
    session: Session, school_id: UUID, student_ids: Collection[UUID] | None = None
) -> None:
    """Set points_total to the sum of the entries for `student_ids`, or for every student of the school.

    Every transaction that changes entries calls this afterwards. Student objects loaded in `session` get the
    new total.
    """
    session.flush()
    is_selected = lock_students(session, school_id, student_ids)
    total = (
        select(func.coalesce(func.sum(PointEntry.amount), 0))
        .where(PointEntry.student_id == Student.id)
        .scalar_subquery()
    )
    session.execute(
        update(Student)
        .where(is_selected)
        .values(points_total=total)
        .execution_options(synchronize_session="fetch")
    )
