"""Reads students in the form that the API returns."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, select
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.core.errors import NotFoundError
from kitayo.core.text import create_sort_key
from kitayo.schools.days import get_presence_expiry
from kitayo.schools.models import School
from kitayo.students.models import EventType, Guardian, Student
from kitayo.students.schemas import Presence, StudentResponse


def read_roster(
    session: Session, school: School, now: datetime, student_ids: Collection[UUID] | None = None
) -> list[StudentResponse]:
    """Return the school's students, or those among `student_ids`, in reading order."""
    conditions = [Student.school_id == school.id]
    if student_ids is not None:
        conditions.append(is_any_of(Student.id, student_ids))

    session.flush()
    student_rows = _fetch_dicts(session, select(Student.__table__).where(*conditions))
    guardian_query = select(Guardian.__table__).join(Student).where(*conditions).order_by(Guardian.position)
    guardians_by_student_id: dict[UUID, list[dict[str, Any]]] = defaultdict(list)
    for row in _fetch_dicts(session, guardian_query):
        guardians_by_student_id[row["student_id"]].append(row)

    students = [_build_response(row, guardians_by_student_id[row["id"]], school, now) for row in student_rows]
    return sorted(students, key=lambda student: (student.sort_key, student.name, student.student_no or ""))


def find_roster_entry(
    session: Session, school: School, student_id: UUID, now: datetime
) -> StudentResponse | None:
    return next(iter(read_roster(session, school, now, [student_id])), None)


def get_roster_entry(session: Session, school: School, student_id: UUID, now: datetime) -> StudentResponse:
    student = find_roster_entry(session, school, student_id, now)
    if student is None:
        raise NotFoundError(f"Student {student_id} does not exist.")
    return student


def _fetch_dicts(session: Session, statement: Executable) -> list[dict[str, Any]]:
    """Return plain dicts, which load faster than ORM instances or row mappings for a large roster."""
    result = session.connection().execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def _build_response(
    row: dict[str, Any], guardians: list[dict[str, Any]], school: School, now: datetime
) -> StudentResponse:
    has_arrived = row["last_event_type"] == EventType.ARRIVE
    expires_at = get_presence_expiry(row["last_event_at"], school.zone) if has_arrived else None
    is_present = expires_at is not None and now < expires_at
    return StudentResponse.model_validate(
        {
            **row,
            "sort_key": create_sort_key(row["reading"] or row["name"]),
            "presence": Presence.IN if is_present else Presence.OUT,
            "presence_since": row["last_event_at"] if is_present else None,
            "presence_expires_at": expires_at if is_present else None,
            "expected_days": [
                {"weekday": weekday, "start_time": start_time}
                for weekday, start_time in sorted(row["expected_days"].items())
            ],
            "guardians": guardians,
        }
    )
