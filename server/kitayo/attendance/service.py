"""Records arrivals and departures."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kitayo.attendance.late_mail import cancel_late_mail
from kitayo.attendance.models import AttendanceEvent, EventSource
from kitayo.attendance.presence import recompute_presence
from kitayo.attendance.schemas import EventCreate
from kitayo.core.device_time import check_device_time
from kitayo.core.errors import ConflictError, ErrorCode, InvalidInputError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.core.pagination import fetch_page
from kitayo.mail.attendance_mail import enqueue_attendance_mail
from kitayo.mail.models import MessageKind
from kitayo.points.automatic import award_arrival_points
from kitayo.schools.models import School
from kitayo.students.models import EventType, Student
from kitayo.students.service import get_student

# Staff enter what has already happened; this allows only for their device's clock.
MAX_STAFF_TIME_LEAD = timedelta(minutes=5)


def find_event(session: Session, school_id: UUID, event_id: UUID) -> AttendanceEvent | None:
    return session.scalar(
        select(AttendanceEvent).where(AttendanceEvent.school_id == school_id, AttendanceEvent.id == event_id)
    )


def list_events(
    session: Session, school_id: UUID, student_id: UUID | None, cursor: str | None, limit: int
) -> tuple[Sequence[AttendanceEvent], str | None]:
    if student_id is None:
        condition = AttendanceEvent.school_id == school_id
    else:
        condition = AttendanceEvent.student_id == get_student(session, school_id, student_id).id
    statement = select(AttendanceEvent).where(condition)
    return fetch_page(session, statement, AttendanceEvent.at, AttendanceEvent.id, cursor, limit)


def record_event(session: Session, school: School, fields: EventCreate, now: datetime) -> bool:
    """Record the event with its points and mail. Return False if fields.id was already processed."""
    if not claim_request_id(session, school.id, fields.id):
        return False
    student = get_student(session, school.id, fields.student_id, lock=True)
    source = EventSource(fields.source)
    if source == EventSource.KIOSK:
        check_device_time(fields.at, now)
        _check_duplicate_window(session, school, student.id, fields.at)
    else:
        check_staff_time(fields.at, now)

    event = AttendanceEvent(
        id=fields.id,
        school_id=school.id,
        student_id=student.id,
        type=fields.type,
        at=fields.at,
        source=source,
    )
    session.add(event)
    apply_event_change(session, school.id, student.id)
    if event.type == EventType.ARRIVE:
        award_arrival_points(session, school, student.id, event.id, event.at)
    cancel_late_mail(session, school, student, event.at, now)
    if fields.send_mail:
        enqueue_event_mail(session, school, student, event, now)
    return True


def apply_event_change(session: Session, school_id: UUID, student_id: UUID) -> None:
    """Flush a change to the student's events, recompute their presence and notify the devices."""
    session.flush()
    recompute_presence(session, school_id, [student_id])
    publish_change(session, school_id, "students", [student_id])
    publish_change(session, school_id, "attendance")


def enqueue_event_mail(
    session: Session,
    school: School,
    student: Student,
    event: AttendanceEvent,
    now: datetime,
    skipped_guardian_ids: Collection[UUID] = (),
) -> None:
    kind = MessageKind.ARRIVAL if event.type == EventType.ARRIVE else MessageKind.DEPARTURE
    enqueue_attendance_mail(
        session,
        school,
        student,
        event_id=event.id,
        kind=kind,
        at=event.at,
        now=now,
        skipped_guardian_ids=skipped_guardian_ids,
    )


def check_staff_time(at: datetime, now: datetime) -> None:
    if at > now + MAX_STAFF_TIME_LEAD:
        raise InvalidInputError(ErrorCode.TIME_IN_FUTURE, "at must not be in the future.", field="at")


def _check_duplicate_window(session: Session, school: School, student_id: UUID, at: datetime) -> None:
    window = timedelta(minutes=school.dup_window_min)
    nearby_event = exists().where(
        AttendanceEvent.student_id == student_id,
        AttendanceEvent.at > at - window,
        AttendanceEvent.at < at + window,
    )
    if session.scalar(select(nearby_event)):
        message = f"The student has another event within {school.dup_window_min} minutes of at."
        raise ConflictError(ErrorCode.DUPLICATE_EVENT, message)
