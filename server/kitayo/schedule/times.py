"""Converts input to the wall-clock times that the schedule stores."""

from dataclasses import dataclass
from datetime import datetime, time
from zoneinfo import ZoneInfo

from kitayo.core.errors import ErrorCode, InvalidInputError

# Earlier than the API's other dates, since the government's holiday file begins in 1955.
MIN_SCHEDULE_YEAR = 1950


@dataclass(frozen=True)
class ItemTimes:
    start: datetime
    end: datetime
    all_day: bool


def to_wall_clock(value: datetime, zone: ZoneInfo, *, all_day: bool) -> datetime:
    """Return `value` as a naive time in `zone`. An all-day value keeps its date as written."""
    if all_day:
        return datetime.combine(value.date(), time.min)
    return value if value.tzinfo is None else value.astimezone(zone).replace(tzinfo=None)


def normalize_times(start: datetime, end: datetime, zone: ZoneInfo, *, all_day: bool) -> ItemTimes:
    """Convert both times with to_wall_clock. Raise InvalidInputError if `end` is before `start`."""
    times = ItemTimes(
        to_wall_clock(start, zone, all_day=all_day), to_wall_clock(end, zone, all_day=all_day), all_day
    )
    if times.end < times.start:
        message = f"end ({times.end}) must be at or after start ({times.start})."
        raise InvalidInputError(ErrorCode.END_BEFORE_START, message, field="end")
    return times
