"""The attendance day, which runs from 04:00 to 04:00 so that a tap at 00:10 ends the evening's visit."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY_START_HOUR = 4


def get_attendance_date(at: datetime, zone: ZoneInfo) -> date:
    """Return the date of the attendance day that contains `at`."""
    return (at.astimezone(zone) - timedelta(hours=DAY_START_HOUR)).date()


def get_day_start(attendance_date: date, zone: ZoneInfo) -> datetime:
    return get_time_in_day(attendance_date, time(DAY_START_HOUR), zone)


def get_day_end(attendance_date: date, zone: ZoneInfo) -> datetime:
    """Return the exclusive end of the attendance day."""
    return get_day_start(attendance_date + timedelta(days=1), zone)


def get_time_in_day(attendance_date: date, wall_time: time, zone: ZoneInfo) -> datetime:
    """Return the instant of `wall_time` in the attendance day. A time before 04:00 is past midnight."""
    calendar_date = attendance_date + timedelta(days=1 if wall_time.hour < DAY_START_HOUR else 0)
    return datetime.combine(calendar_date, wall_time, zone).astimezone(UTC)


def get_presence_expiry(arrived_at: datetime, zone: ZoneInfo) -> datetime:
    """Return the time at which an arrival without a departure stops counting as present."""
    return get_day_end(get_attendance_date(arrived_at, zone), zone)
