"""Lists point entries and applies the changes that staff make by hand."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.core.device_time import check_device_time
from kitayo.core.errors import NotFoundError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.core.pagination import fetch_page
from kitayo.points.models import PointEntry, PointKind
from kitayo.points.schemas import PointEntryCreate, PointEntryUpdate
from kitayo.points.totals import recompute_points_totals
from kitayo.students.service import get_student


def list_entries(
    session: Session, school_id: UUID, student_id: UUID | None, cursor: str | None, limit: int
) -> tuple[Sequence[PointEntry], str | None]:
    if student_id is None:
        condition = PointEntry.school_id == school_id
    else:
        condition = PointEntry.student_id == get_student(session, school_id, student_id).id
    statement = select(PointEntry).where(condition)
    return fetch_page(session, statement, PointEntry.at, PointEntry.id, cursor, limit)


def find_entry(session: Session, school_id: UUID, entry_id: UUID) -> PointEntry | None:
    return session.scalar(
        select(PointEntry)
        .where(PointEntry.school_id == school_id, PointEntry.id == entry_id)
        .execution_options(populate_existing=True)
    )


def create_entry(session: Session, school_id: UUID, fields: PointEntryCreate, now: datetime) -> bool:
    """Add a manual entry. Return False, changing nothing, if fields.id was already processed."""
    if not claim_request_id(session, school_id, fields.id):
        return False
    at = fields.at or now
    check_device_time(at, now)
    get_student(session, school_id, fields.student_id, lock=True)
    session.add(
        PointEntry(**fields.model_dump(exclude={"at"}), school_id=school_id, kind=PointKind.MANUAL, at=at)
    )
    _apply_change(session, school_id, fields.student_id)
    return True


def update_entry(
    session: Session, school_id: UUID, entry_id: UUID, update: PointEntryUpdate, now: datetime
) -> PointEntry:
    entry = _lock_entry(session, school_id, entry_id)
    if "at" in update.model_fields_set:
        check_device_time(update.at, now)
    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(entry, field_name, value)
    _apply_change(session, school_id, entry.student_id)
    return entry


def delete_entry(session: Session, school_id: UUID, entry_id: UUID) -> None:
    entry = _lock_entry(session, school_id, entry_id)
    session.delete(entry)
    _apply_change(session, school_id, entry.student_id)


def _get_entry(session: Session, school_id: UUID, entry_id: UUID) -> PointEntry:
    entry = find_entry(session, school_id, entry_id)
    if entry is None:
        raise NotFoundError(f"Point entry {entry_id} does not exist.")
    return entry


def _lock_entry(session: Session, school_id: UUID, entry_id: UUID) -> PointEntry:
    """Lock the entry's student, then read the entry again, since the previous holder may have deleted it."""
    get_student(session, school_id, _get_entry(session, school_id, entry_id).student_id, lock=True)
    return _get_entry(session, school_id, entry_id)


def _apply_change(session: Session, school_id: UUID, student_id: UUID) -> None:
    recompute_points_totals(session, school_id, [student_id])
    publish_change(session, school_id, "points")
    publish_change(session, school_id, "students", [student_id])
