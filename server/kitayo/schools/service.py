from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.auth.models import Operator
from kitayo.core.errors import ConflictError, ErrorCode, NotFoundError
from kitayo.core.notify import publish_change
from kitayo.schools.models import School
from kitayo.schools.pin import hash_pin
from kitayo.schools.prefectures import get_forecast_area, get_prefecture
from kitayo.schools.schemas import SchoolCreate, SchoolUpdate


def find_school(session: Session, operator: Operator) -> School | None:
    return session.scalar(select(School).where(School.owner_user_id == operator.id))


def get_school(session: Session, operator: Operator) -> School:
    school = find_school(session, operator)
    if school is None:
        raise NotFoundError("The operator has no school.", code=ErrorCode.SCHOOL_NOT_SET_UP)
    return school


def lock_school(session: Session, school_id: UUID) -> None:
    """Serialize staff edits of the school's data until commit. Check-ins do not take this lock.

    The lock order is the school, then its students by id, then the rows that belong to those students.
    """
    session.execute(select(School.id).where(School.id == school_id).with_for_update(key_share=True))


def create_school(session: Session, operator: Operator, fields: SchoolCreate, now: datetime) -> School:
    if find_school(session, operator):
        raise ConflictError(ErrorCode.SCHOOL_EXISTS, "The operator already has a school.")
    school = School(
        **fields.model_dump(exclude={"kiosk_pin"}),
        owner=operator,
        kiosk_pin_hash=hash_pin(fields.kiosk_pin),
        created_at=now,
    )
    _resolve_prefecture(school)
    _check_forecast_area(school)
    session.add(school)
    session.flush()
    return school


def update_school(session: Session, school: School, update: SchoolUpdate) -> None:
    changes = update.model_dump(exclude_unset=True)
    if "kiosk_pin" in changes:
        changes["kiosk_pin_hash"] = hash_pin(changes.pop("kiosk_pin"))
    previous_prefecture = school.prefecture
    for name, value in changes.items():
        setattr(school, name, value)
    _resolve_prefecture(school)
    if school.prefecture != previous_prefecture and "forecast_area" not in changes:
        school.forecast_area = None
    _check_forecast_area(school)
    publish_change(session, school.id, "school")
    if "time_zone" in changes:
        # Presence expiry and day boundaries depend on the zone.
        publish_change(session, school.id, "students")
        publish_change(session, school.id, "schedule")
    if changes.keys() & {"time_zone", "late_alert_minutes"}:
        publish_change(session, school.id, "attendance")


def _resolve_prefecture(school: School) -> None:
    """Replace school.prefecture with its Japanese name, and set the coordinates from it."""
    if school.prefecture is None:
        school.lat = school.lon = None
        return
    prefecture = get_prefecture(school.prefecture)
    school.prefecture, school.lat, school.lon = prefecture.name, prefecture.lat, prefecture.lon


def _check_forecast_area(school: School) -> None:
    if school.forecast_area is not None:
        get_forecast_area(get_prefecture(school.prefecture or ""), school.forecast_area)
