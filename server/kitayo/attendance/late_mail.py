"""The mail that tells a late student's guardians that no arrival is recorded.

It is never sent automatically, because an offline kiosk may still hold the arrival.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.attendance.expectations import Expectation, list_unmet_expectations
from kitayo.attendance.models import LateNotice
from kitayo.core.errors import ConflictError, ErrorCode
from kitayo.core.language import Language
from kitayo.core.notify import publish_change
from kitayo.mail.compose import create_message
from kitayo.mail.deliveries import cancel_messages
from kitayo.mail.models import DeliveryCause
from kitayo.mail.schemas import MessageCreate, StudentsAudience
from kitayo.mail.texts import MailText
from kitayo.schools.days import get_attendance_date
from kitayo.schools.models import School
from kitayo.students.models import Student
from kitayo.students.service import get_student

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


def send_late_mail(
    session: Session, school: School, student_id: UUID, message_id: UUID, now: datetime
) -> None:
    """Tell the guardians that no arrival is recorded. At most one is queued per student and day."""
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
    values = {"guardians_mailed_at": now, "message_id": message_id}
    session.execute(
        insert(LateNotice)
        .values(school_id=school.id, day=today, student_id=student_id, **values)
        .on_conflict_do_update(constraint="pk_late_notices", set_=values)
    )
    publish_change(session, school.id, "attendance")


def cancel_late_mail(session: Session, school: School, student: Student, at: datetime, now: datetime) -> None:
    """Cancel the unsent late mail of the day of `at`, which an event at that time makes untrue."""
    if not student.expected_days:
        return
    notice = session.get(LateNotice, (school.id, get_attendance_date(at, school.zone), student.id))
    if notice is not None and notice.message_id is not None:
        cancel_messages(session, school.id, [notice.message_id], DeliveryCause.STUDENT_ARRIVED, now)


def _compose_guardian_mail(school: School, expectation: Expectation, message_id: UUID) -> MessageCreate:
    text = GUARDIAN_TEXTS[school.language]
    return MessageCreate(
        id=message_id,
        kind="broadcast",
        subject=text.subject,
        body=text.body.replace("{start_time}", f"{expectation.expected_at.astimezone(school.zone):%H:%M}"),
        audience=StudentsAudience(type="students", student_ids=[expectation.student.id]),
    )
