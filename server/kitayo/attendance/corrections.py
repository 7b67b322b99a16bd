"""Changes or deletes a recorded event. Presence, automatic points and unsent mail follow."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.attendance.service import apply_event_change, check_staff_time, enqueue_event_mail, find_event
from kitayo.core.errors import ConflictError, ErrorCode, NotFoundError
from kitayo.mail.attendance_mail import (
    cancel_event_mail,
    enqueue_correction_mail,
    get_event_mail_statuses,
    get_notified_guardian_ids,
)
from kitayo.mail.models import DeliveryStatus
from kitayo.points.automatic import move_arrival_points, revoke_arrival_points
from kitayo.schools.models import School
from kitayo.students.locks import lock_students
from kitayo.students.service import get_student

# A bounced delivery can be retried by hand.
UNSENT_STATUSES = (DeliveryStatus.QUEUED, DeliveryStatus.FAILED, DeliveryStatus.BOUNCED)


def change_event_time(
    session: Session, school: School, event_id: UUID, at: datetime, now: datetime
) -> AttendanceEvent:
    """Move the event to `at`. Unsent mail, which states the old time, is replaced."""
    event = _lock_event(session, school.id, event_id)
    if event.at == at:
        return event
    check_staff_time(at, now)
    event.at = at
    move_arrival_points(session, school.id, event.id, at)
    if get_event_mail_statuses(session, school.id, [event.id]).get(event.id) in UNSENT_STATUSES:
        cancel_event_mail(session, school.id, event.id, now)
        # A delivery in flight is replaced too, since it is not retried if it fails.
        notified_guardian_ids = get_notified_guardian_ids(session, school.id, event.id)
        student = get_student(session, school.id, event.student_id)
        enqueue_event_mail(session, school, student, event, now, notified_guardian_ids)
    apply_event_change(session, school.id, event.student_id)
    return event


def delete_event(session: Session, school: School, event_id: UUID, now: datetime) -> tuple[UUID, bool]:
    """Delete the event. Return its student's id, and whether a guardian already has its mail."""
    event = _lock_event(session, school.id, event_id)
    is_mail_dispatched = cancel_event_mail(session, school.id, event.id, now)
    revoke_arrival_points(session, school.id, event.student_id, event.id)
    session.delete(event)
    apply_event_change(session, school.id, event.student_id)
    return event.student_id, is_mail_dispatched


def send_correction_mail(session: Session, school: School, event_id: UUID, now: datetime) -> int:
    """Withdraw the mail of a deleted event, and return the number of recipients."""
    if find_event(session, school.id, event_id) is not None:
        raise ConflictError(
            ErrorCode.CONFLICT, f"Event {event_id} must be deleted before its mail is withdrawn."
        )
    return enqueue_correction_mail(session, school, event_id, now)


def _lock_event(session: Session, school_id: UUID, event_id: UUID) -> AttendanceEvent:
    """Take the student's row lock, which guards their events, and read the event again under it."""
    event = find_event(session, school_id, event_id)
    if event is not None:
        lock_students(session, school_id, [event.student_id])
        event = session.get(AttendanceEvent, event_id, populate_existing=True)
    if event is None:
        raise NotFoundError(f"Event {event_id} does not exist.")
    return event
