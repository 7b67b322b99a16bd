"""Reads and writes schedule items and weekly series."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select
from sqlalchemy.orm import Session

from kitayo.core.errors import ErrorCode, InvalidInputError, NotFoundError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.schedule.models import ScheduleItem
from kitayo.schedule.schemas import ScheduleItemCreate, ScheduleItemUpdate, SeriesScope
from kitayo.schedule.times import ItemTimes, normalize_times
from kitayo.schools.models import School
from kitayo.schools.service import lock_school

MAX_SERIES_DAYS = 731
MAX_CATEGORY_COUNT = 12
TIME_FIELDS = {"start", "end", "all_day"}


def list_items(session: Session, school_id: UUID, first_day: date, last_day: date) -> Sequence[ScheduleItem]:
    """Return the items that occupy any date from `first_day` to `last_day`, by start."""
    return session.scalars(
        select(ScheduleItem)
        .where(ScheduleItem.school_id == school_id, _occupies_dates(first_day, last_day))
        .order_by(ScheduleItem.start, ScheduleItem.end, ScheduleItem.title, ScheduleItem.id)
    ).all()


def is_school_closed(session: Session, school_id: UUID, day: date) -> bool:
    """Return whether an item marks `day` as closed. A public holiday does not, since many schools open."""
    closure = exists().where(
        ScheduleItem.school_id == school_id, ScheduleItem.closed, _occupies_dates(day, day)
    )
    return bool(session.scalar(select(closure)))


def list_categories(session: Session, school_id: UUID) -> Sequence[str]:
    """Return the school's most used categories."""
    return session.scalars(
        select(ScheduleItem.category)
        .where(ScheduleItem.school_id == school_id, ScheduleItem.category != "")
        .group_by(ScheduleItem.category)
        .order_by(func.count().desc(), ScheduleItem.category)
        .limit(MAX_CATEGORY_COUNT)
    ).all()


def find_item(session: Session, school_id: UUID, item_id: UUID) -> ScheduleItem | None:
    return session.scalar(
        select(ScheduleItem).where(ScheduleItem.school_id == school_id, ScheduleItem.id == item_id)
    )


def get_item(session: Session, school_id: UUID, item_id: UUID) -> ScheduleItem:
    item = find_item(session, school_id, item_id)
    if item is None:
        raise NotFoundError(f"Schedule item {item_id} does not exist.")
    return item


def create_items(session: Session, school: School, fields: ScheduleItemCreate) -> bool:
    """Create the item and its repeats. Return False, changing nothing, if fields.id was already processed."""
    if not claim_request_id(session, school.id, fields.id):
        return False
    times = normalize_times(fields.start, fields.end, school.zone, all_day=fields.all_day)
    occurrence_count = _count_occurrences(times.start.date(), fields.repeat_until)
    shared_values = fields.model_dump(exclude={"id", "start", "end", "repeat_until"})
    session.add_all(
        ScheduleItem(
            **shared_values,
            id=fields.id if index == 0 else uuid4(),
            school_id=school.id,
            start=times.start + timedelta(weeks=index),
            end=times.end + timedelta(weeks=index),
            series_id=fields.id if occurrence_count > 1 else None,
            series_index=index,
        )
        for index in range(occurrence_count)
    )
    session.flush()
    publish_change(session, school.id, "schedule")
    return True


def update_items(
    session: Session, school: School, item_id: UUID, update: ScheduleItemUpdate, scope: SeriesScope
) -> ScheduleItem:
    """Apply the fields that `update` sets to the items in `scope`, and return item `item_id`."""
    # Two devices could otherwise both shift a series from the same date.
    lock_school(session, school.id)
    item = get_item(session, school.id, item_id)
    targets = session.scalars(select(ScheduleItem).where(_is_in_scope(item, scope))).all()
    changes = update.model_dump(exclude_unset=True)
    if changes.keys() & TIME_FIELDS:
        times = normalize_times(
            changes.get("start", item.start),
            changes.get("end", item.end),
            school.zone,
            all_day=changes.get("all_day", item.all_day),
        )
        _move_items(targets, times, day_shift=times.start.date() - item.start.date())
    for target in targets:
        for field_name in changes.keys() - TIME_FIELDS:
            setattr(target, field_name, changes[field_name])
    session.flush()
    publish_change(session, school.id, "schedule")
    return item


def delete_items(session: Session, school_id: UUID, item_id: UUID, scope: SeriesScope) -> None:
    lock_school(session, school_id)
    item = get_item(session, school_id, item_id)
    session.execute(delete(ScheduleItem).where(_is_in_scope(item, scope)))
    publish_change(session, school_id, "schedule")


def _occupies_dates(first_day: date, last_day: date) -> ColumnElement[bool]:
    range_start = datetime.combine(first_day, time.min)
    return and_(
        ScheduleItem.start <= datetime.combine(last_day, time.max),
        ScheduleItem.end >= range_start,
        # A timed item that ends at midnight does not occupy the date that begins then.
        or_(ScheduleItem.end > range_start, ScheduleItem.all_day, ScheduleItem.start == ScheduleItem.end),
    )


def _is_in_scope(item: ScheduleItem, scope: SeriesScope) -> ColumnElement[bool]:
    if scope is SeriesScope.THIS or item.series_id is None:
        return ScheduleItem.id == item.id
    return and_(
        ScheduleItem.school_id == item.school_id,
        ScheduleItem.series_id == item.series_id,
        ScheduleItem.series_index >= item.series_index,
    )


def _count_occurrences(first_day: date, repeat_until: date | None) -> int:
    if repeat_until is None:
        return 1
    day_count = (repeat_until - first_day).days
    if not 0 <= day_count <= MAX_SERIES_DAYS:
        message = f"repeatUntil must be 0 to {MAX_SERIES_DAYS} days after start, but is {day_count}."
        raise InvalidInputError(ErrorCode.OUT_OF_RANGE, message, field="repeatUntil")
    return day_count // 7 + 1


def _move_items(items: Sequence[ScheduleItem], times: ItemTimes, *, day_shift: timedelta) -> None:
    """Shift each item's date by `day_shift`, and give it the time of day and the duration of `times`."""
    for item in items:
        item.start = datetime.combine(item.start.date() + day_shift, times.start.time())
        item.end = item.start + (times.end - times.start)
        item.all_day = times.all_day
