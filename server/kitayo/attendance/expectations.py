"""Who is expected on a day, and who was reported absent."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.attendance.models import Absence, AttendanceEvent
from kitayo.core.notify import publish_change
from kitayo.schedule.service import is_school_closed
from kitayo.schools.days import get_day_end, get_day_start, get_time_in_day
from kitayo.schools.models import School
from kitayo.students.models import Student
from kitayo.students.service import get_student


@dataclass(frozen=True)
class Expectation:
    student: Student
    expected_at: datetime
    late_at: datetime


def list_unmet_expectations(
    session: Session, school: School, day: date, student_id: UUID | None = None
) -> list[Expectation]:
    """Return the active students who are expected on `day` and have neither an event nor an absence."""
    if is_school_closed(session, school.id, day):
        return []
    weekday = str(day.isoweekday())
    attending_ids = select(AttendanceEvent.student_id).where(
        AttendanceEvent.school_id == school.id,
        AttendanceEvent.at >= get_day_start(day, school.zone),
        AttendanceEvent.at < get_day_end(day, school.zone),
    )
    absent_ids = select(Absence.student_id).where(Absence.school_id == school.id, Absence.day == day)
    # NOT IN is planned as a hash lookup. The statistics rarely include today's rows, so NOT EXISTS becomes a
    # nested loop that compares every student with every event.
    statement = select(Student).where(
        Student.school_id == school.id,
        Student.active,
        Student.expected_days.has_key(weekday),
        Student.id.not_in(attending_ids),
        Student.id.not_in(absent_ids),
    )
    if student_id is not None:
        statement = statement.where(Student.id == student_id)
    expectations = []
    for student in session.scalars(statement.order_by(Student.reading, Student.name)):
        expected_at = get_time_in_day(day, time.fromisoformat(student.expected_days[weekday]), school.zone)
        late_at = expected_at + timedelta(minutes=school.late_alert_minutes)
        expectations.append(Expectation(student, expected_at, late_at))
    return sorted(expectations, key=lambda expectation: expectation.expected_at)


def mark_absent(session: Session, school_id: UUID, student_id: UUID, day: date) -> None:
    get_student(session, school_id, student_id)
    session.execute(
        insert(Absence).values(school_id=school_id, student_id=student_id, day=day).on_conflict_do_nothing()
    )
    publish_change(session, school_id, "attendance")


def unmark_absent(session: Session, school_id: UUID, student_id: UUID, day: date) -> None:
    get_student(session, school_id, student_id)
    session.execute(delete(Absence).where(Absence.student_id == student_id, Absence.day == day))
    publish_change(session, school_id, "attendance")
