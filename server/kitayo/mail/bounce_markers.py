"""Guardian.bounced_at, which marks every guardian of a school who has the bounced address."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from kitayo.core.notify import publish_change
from kitayo.mail.alerts import record_alert
from kitayo.mail.models import AlertCode, Delivery
from kitayo.students.models import Guardian, Student


def set_bounce_marker(session: Session, delivery: Delivery, now: datetime) -> None:
    """Mark the delivery's address, and alert the operator unless it was already marked."""
    if _change_markers(session, delivery.school_id, delivery.email, now):
        record_alert(session, delivery.school_id, AlertCode.MAIL_BOUNCED, delivery.student_names, now)


def clear_bounce_marker(session: Session, school_id: UUID, address: str) -> None:
    _change_markers(session, school_id, address, None)


def _change_markers(session: Session, school_id: UUID, address: str, bounced_at: datetime | None) -> bool:
    """Return whether any guardian changed."""
    statement = (
        update(Guardian)
        .where(Guardian.student_id == Student.id, Student.school_id == school_id)
        .where(func.lower(Guardian.email) == address.lower())
        .where(Guardian.bounced_at.is_(None) if bounced_at else Guardian.bounced_at.is_not(None))
        .values(bounced_at=bounced_at)
        .returning(Guardian.student_id)
    )
    student_ids = set(session.connection().scalars(statement))
    if student_ids:
        publish_change(session, school_id, "students", student_ids)
    return bool(student_ids)
