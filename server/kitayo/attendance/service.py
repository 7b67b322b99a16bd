"""Records arrivals and departures."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent, EventSource
from kitayo.attendance.presence import recompute_presence
from kitayo.attendance.schemas import EventCreate
from kitayo.core.errors import ConflictError, ErrorCode, InvalidInputError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.mail.attendance_mail import enqueue_attendance_mail
from kitayo.mail.models import MessageKind
from kitayo.schools.models import School
from kitayo.students.models import EventType
from kitayo.students.service import get_student

MAX_DEVICE_CLOCK_LEAD = timedelta(days=1)


def find_event(session: Session, school_id: UUID, event_id: UUID) -> AttendanceEvent | None:
    return session.scalar(
        select(AttendanceEvent).where(AttendanceEvent.school_id == school_id, AttendanceEvent.id == event_id)
    )


def record_event(session: Session, school: School, fields: EventCreate, now: datetime) -> bool:
    """Record the event with its points and mail. Return False if fields.id was already processed."""
    if not claim_request_id(session, school.id, fields.id):
        return False
    if fields.at > now + MAX_DEVICE_CLOCK_LEAD:
        raise InvalidInputError(ErrorCode.TIME_IN_FUTURE, "at is more than one day ahead.", field="at")
    student = get_student(session, school.id, fields.student_id, lock=True)
    source = EventSource(fields.source)
    if source == EventSource.KIOSK:
        _check_duplicate_window(session, school, student.id, fields.at)

    event = AttendanceEvent(
        id=fields.id,
        school_id=school.id,
        student_id=student.id,
        type=fields.type,
        at=fields.at,
        source=source,
    )
    session.add(event)
    session.flush()
    recompute_presence(session, school.id, [student.id])
    if fields.send_mail:
        kind = MessageKind.ARRIVAL if event.type == EventType.ARRIVE else MessageKind.DEPARTURE
        enqueue_attendance_mail(session, school, student, event_id=event.id, kind=kind, at=event.at, now=now)
    publish_change(session, school.id, "students", [student.id])
    publish_change(session, school.id, "attendance")
    return True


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
