"""Operator alerts. They are stored until a device has shown them, and repeated occurrences are coalesced."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.core.notify import publish_notification
from kitayo.mail.audience import Recipient
from kitayo.mail.enqueue import build_message, enqueue_message
from kitayo.mail.models import Alert, AlertCode, MessageKind
from kitayo.mail.placeholders import AddressedStudent
from kitayo.mail.texts import TEXTS
from kitayo.schools.models import School
from kitayo.students.models import Student

# The payload is the school's id.
ALERT_CHANNEL = "kitayo_alerts"
MAX_NAME_COUNT = 3
# An older unacknowledged alert is replaced, so that yesterday's late students are not counted with today's.
COALESCING_PERIOD = timedelta(hours=12)
# During a relay outage every mail fails. Once the operator has seen that, the badge alone counts them.
MAIL_FAILED_SUPPRESSION_PERIOD = timedelta(minutes=30)


def record_alert(
    session: Session,
    school_id: UUID,
    code: AlertCode,
    student_names: Sequence[str],
    now: datetime,
    count: int = 1,
) -> None:
    """Add `count` occurrences to the school's pending alert of `code`, or start a new alert."""
    session.execute(
        insert(Alert)
        .values(school_id=school_id, code=code, id=uuid4(), count=0, student_names=[], created_at=now)
        .on_conflict_do_nothing()
    )
    alert = session.get_one(Alert, (school_id, code), with_for_update=True, populate_existing=True)
    if _is_suppressed(alert, now):
        return
    if alert.acknowledged_at is not None or now - alert.created_at > COALESCING_PERIOD:
        alert.id = uuid4()
        alert.count = 0
        alert.student_names = []
        alert.created_at = now
        alert.acknowledged_at = None
    alert.count += count
    alert.student_names = list(dict.fromkeys([*alert.student_names, *student_names]))[-MAX_NAME_COUNT:]
    publish_notification(session, ALERT_CHANNEL, str(school_id))


def alert_late_students(session: Session, school: School, students: Sequence[Student], now: datetime) -> None:
    """Alert the operator, on the devices and by one mail, that `students` (at least one) have not arrived."""
    addressed = [AddressedStudent(student.id, student.name, student.points_total) for student in students]
    names = [student.name for student in students]
    record_alert(session, school.id, AlertCode.STUDENT_LATE, names, now, count=len(students))
    operator = Recipient(school.owner.email, school.name, students=addressed)
    rows = build_message(school, MessageKind.ALERT, TEXTS[school.language].late_students, [operator], now=now)
    enqueue_message(session, rows)


def list_pending_alerts(session: Session, school_id: UUID) -> Sequence[Alert]:
    return session.scalars(
        select(Alert)
        .where(Alert.school_id == school_id, Alert.acknowledged_at.is_(None))
        .order_by(Alert.created_at, Alert.code)
    ).all()


def acknowledge_alert(session: Session, school_id: UUID, alert_id: UUID, count: int, now: datetime) -> None:
    """Mark the alert as shown, unless it has grown beyond the `count` that the device showed."""
    session.execute(
        update(Alert)
        .where(Alert.school_id == school_id, Alert.id == alert_id, Alert.count <= count)
        .where(Alert.acknowledged_at.is_(None))
        .values(acknowledged_at=now)
    )


def _is_suppressed(alert: Alert, now: datetime) -> bool:
    return (
        alert.code == AlertCode.MAIL_FAILED
        and alert.acknowledged_at is not None
        and now - alert.acknowledged_at < MAIL_FAILED_SUPPRESSION_PERIOD
    )
