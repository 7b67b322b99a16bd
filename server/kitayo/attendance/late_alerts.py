"""Alerts the operator to expected students who have not arrived, and mails their guardians on request.

Guardians are never mailed automatically, because an offline kiosk may still hold the arrival.
"""

from datetime import datetime, timedelta
from uuid import UUID

from apscheduler.schedulers.base import BaseScheduler
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.attendance.expectations import Expectation, list_unmet_expectations
from kitayo.attendance.models import LateNotice
from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.errors import ConflictError, ErrorCode
from kitayo.core.language import Language
from kitayo.core.notify import publish_change
from kitayo.mail.alerts import alert_late_students
from kitayo.mail.compose import create_message
from kitayo.mail.schemas import MessageCreate, StudentsAudience
from kitayo.mail.texts import MailText
from kitayo.schools.days import get_attendance_date
from kitayo.schools.models import School
from kitayo.students.models import Student
from kitayo.students.service import get_student

CHECK_INTERVAL_SECONDS = 30
# The lesson is over by then. This also keeps an evening edit of expected days from raising alerts.
MAX_ALERT_DELAY = timedelta(hours=2)

GUARDIAN_TEXTS = {
    Language.JAPANESE: MailText(
        "【{school}】{student}さんの入室をまだ確認できていません",
        "{student}さんの保護者様\n\n{school}です。本日は {start_time} からのご予定ですが、"
        "{time} の時点で入室の記録がありません。\n"
        "お休みや遅刻の場合は、教室までご連絡ください。行き違いの際はご容赦ください。",
    ),
    Language.ENGLISH: MailText(
        "{school}: no arrival recorded for {student} yet",
        "We were expecting {student} at {start_time} today. As of {time}, no arrival is recorded.\n"
        "Please let {school} know if they are absent or running late.",
    ),
}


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


def mail_guardians(
    session: Session, school: School, student_id: UUID, message_id: UUID, now: datetime
) -> None:
    """Tell the guardians that no arrival is recorded. At most one such mail goes out per student and day."""
    # The lock keeps a concurrent check-in from making the mail untrue.
    get_student(session, school.id, student_id, lock=True)
    today = get_attendance_date(now, school.zone)
    notice = session.get(LateNotice, (school.id, today, student_id))
    if notice is not None and notice.guardians_mailed_at is not None:
        return
    expectation = next(iter(list_unmet_expectations(session, school, today, student_id)), None)
    if expectation is None or now < expectation.expected_at:
        message = "The student has arrived, is marked absent, or is not yet expected today."
        raise ConflictError(ErrorCode.STUDENT_NOT_LATE, message)
    if not create_message(session, school, _compose_guardian_mail(school, expectation, message_id), now):
        return
    session.execute(
        insert(LateNotice)
        .values(school_id=school.id, day=today, student_id=student_id, guardians_mailed_at=now)
        .on_conflict_do_update(constraint="pk_late_notices", set_={"guardians_mailed_at": now})
    )
    publish_change(session, school.id, "attendance")


def _compose_guardian_mail(school: School, expectation: Expectation, message_id: UUID) -> MessageCreate:
    text = GUARDIAN_TEXTS[school.language]
    return MessageCreate(
        id=message_id,
        kind="broadcast",
        subject=text.subject,
        body=text.body.replace("{start_time}", f"{expectation.expected_at.astimezone(school.zone):%H:%M}"),
        audience=StudentsAudience(type="students", student_ids=[expectation.student.id]),
    )
