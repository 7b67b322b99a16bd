from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.students.models import Student


def lock_students(
    session: Session, school_id: UUID, student_ids: Collection[UUID] | None
) -> ColumnElement[bool]:
    """Lock `student_ids`, or every student of the school, until commit. Return their WHERE condition.

    A statement takes its snapshot before it waits for a lock, so an UPDATE that aggregates other tables must
    follow this separate statement to see the rows that the previous lock holder committed.
    """
    condition = Student.school_id == school_id
    if student_ids is not None:
        condition &= is_any_of(Student.id, student_ids)
    session.execute(select(Student.id).where(condition).order_by(Student.id).with_for_update(key_share=True))
    return condition
