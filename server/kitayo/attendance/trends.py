"""Finds students whose attendance has dropped."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.attendance.schemas import DecliningStudent
from kitayo.schools.days import get_attendance_date, get_day_start
from kitayo.schools.models import School
from kitayo.students.models import Student

RECENT_DAY_COUNT = 14
BASELINE_DAY_COUNT = 70
MIN_BASELINE_VISIT_COUNT = 3


def list_declining_students(session: Session, school: School, now: datetime) -> list[DecliningStudent]:
    """Return the active students who attended less than half as often in the last two weeks as before.

    Only days on which someone attended count, so that a school holiday is not a decline. A student's
    baseline begins with their first visit, and has at least RECENT_DAY_COUNT days.
    """
    days_by_student_id = _read_attended_days(session, school, now)
    open_days = set().union(*days_by_student_id.values())
    recent_open_count = sum(day >= BASELINE_DAY_COUNT for day in open_days)
    students = []
    for student_id, days in days_by_student_id.items():
        baseline_count = sum(day < BASELINE_DAY_COUNT for day in days)
        if baseline_count < MIN_BASELINE_VISIT_COUNT:
            continue
        first_day = min(*days, BASELINE_DAY_COUNT - RECENT_DAY_COUNT)
        baseline_open_count = sum(first_day <= day < BASELINE_DAY_COUNT for day in open_days)
        usual_count = baseline_count * recent_open_count / baseline_open_count
        recent_count = len(days) - baseline_count
        if usual_count >= 1 and recent_count < usual_count / 2:
            students.append(
                DecliningStudent(
                    student_id=student_id,
                    recent_day_count=recent_count,
                    usual_day_count=round(usual_count, 1),
                )
            )
    return sorted(students, key=lambda student: student.recent_day_count / student.usual_day_count)


def _read_attended_days(session: Session, school: School, now: datetime) -> dict[UUID, set[int]]:
    """Return the indexes of each active student's attended days. 0 is the oldest; the last is yesterday."""
    today = get_attendance_date(now, school.zone)
    day_starts = [
        get_day_start(today - timedelta(days=offset), school.zone)
        for offset in range(BASELINE_DAY_COUNT + RECENT_DAY_COUNT, -1, -1)
    ]
    day_index = func.width_bucket(AttendanceEvent.at, literal(day_starts, ARRAY(DateTime(timezone=True)))) - 1
    rows = session.execute(
        select(AttendanceEvent.student_id, func.array_agg(day_index))
        .join(Student)
        .where(
            AttendanceEvent.school_id == school.id,
            AttendanceEvent.at >= day_starts[0],
            AttendanceEvent.at < day_starts[-1],
            Student.active,
        )
        .group_by(AttendanceEvent.student_id)
    )
    return {student_id: set(indexes) for student_id, indexes in rows}
