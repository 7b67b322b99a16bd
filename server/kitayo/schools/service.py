from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.auth.models import Operator
from kitayo.core.errors import ConflictError, ErrorCode, NotFoundError
from kitayo.core.notify import publish_change
from kitayo.schools.models import School
from kitayo.schools.pin import hash_pin
from kitayo.schools.schemas import SchoolCreate, SchoolUpdate


def find_school(session: Session, operator: Operator) -> School | None:
    return session.scalar(select(School).where(School.owner_user_id == operator.id))


def get_school(session: Session, operator: Operator) -> School:
    school = find_school(session, operator)
    if school is None:
        raise NotFoundError("The operator has no school.", code=ErrorCode.SCHOOL_NOT_SET_UP)
    return school


def create_school(session: Session, operator: Operator, fields: SchoolCreate, now: datetime) -> School:
    if find_school(session, operator):
        raise ConflictError(ErrorCode.SCHOOL_EXISTS, "The operator already has a school.")
    school = School(
        **fields.model_dump(exclude={"kiosk_pin"}),
        owner=operator,
        kiosk_pin_hash=hash_pin(fields.kiosk_pin),
        created_at=now,
    )
    session.add(school)
    session.flush()
    return school


def update_school(session: Session, school: School, update: SchoolUpdate) -> None:
    changes = update.model_dump(exclude_unset=True)
    if changes.get("prefecture", school.prefecture) != school.prefecture:
        changes.setdefault("forecast_area", None)
    for name, value in changes.items():
        setattr(school, name, value)
    publish_change(session, school.id, "school")
    if "time_zone" in changes:
        # Presence expiry and day boundaries depend on the zone.
        publish_change(session, school.id, "students")
        publish_change(session, school.id, "schedule")
    if changes.keys() & {"time_zone", "late_alert_minutes"}:
        publish_change(session, school.id, "attendance")
