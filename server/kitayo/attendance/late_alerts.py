"""Alerts the operator to expected students who have not arrived."""

from datetime import datetime, timedelta

from apscheduler.schedulers.base import BaseScheduler
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.attendance.expectations import list_unmet_expectations
from kitayo.attendance.models import LateNotice
from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.notify import publish_change
from kitayo.mail.alerts import alert_late_students
from kitayo.schools.days import get_attendance_date
from kitayo.schools.models import School
from kitayo.students.models import Student

CHECK_INTERVAL_SECONDS = 30
# The lesson is over by then. This also keeps an evening edit of expected days from raising alerts.
MAX_ALERT_DELAY = timedelta(hours=2)


def schedule_late_alerts(scheduler: BaseScheduler, session_factory: SessionFactory, clock: Clock) -> None:
    scheduler.add_job(send_late_alerts, "interval", (session_factory, clock), seconds=CHECK_INTERVAL_SECONDS)


def send_late_alerts(session_factory: SessionFactory, clock: Clock) -> None:
    """Send each school one alert for its newly late students. Safe to run in several processes at once."""
    has_expected_days = exists().where(Student.school_id == School.id, Student.expected_days != {})
    with session_factory() as session:
        for school in session.scalars(select(School).where(has_expected_days)).all():
            now = clock.now()
            if students := claim_late_students(session, school, now):
                alert_late_students(session, school, students, now)
                publish_change(session, school.id, "attendance")
            session.commit()


def claim_late_students(session: Session, school: School, now: datetime) -> list[Student]:
    """Record a notice for each late student, and return the students who had none today."""
    today = get_attendance_date(now, school.zone)
    students_by_id = {
        expectation.student.id: expectation.student
        for expectation in list_unmet_expectations(session, school, today)
        if expectation.late_at <= now < expectation.late_at + MAX_ALERT_DELAY
    }
    if not students_by_id:
        return []
    # The primary key lets one process claim a student. A fixed order avoids a deadlock between processes.
    rows = [{"school_id": school.id, "day": today, "student_id": key} for key in sorted(students_by_id)]
    statement = insert(LateNotice).on_conflict_do_nothing().returning(LateNotice.student_id)
    claimed_ids = set(session.scalars(statement, rows))
    return [student for student in students_by_id.values() if student.id in claimed_ids]
