"""Parses the spellings of dates and times that schools and spreadsheets produce."""

import re
import unicodedata
from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import NamedTuple

from kitayo.core.schemas import MAX_YEAR, MIN_YEAR
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode

ERA_YEAR_OFFSETS = {"令和": 2018, "R": 2018, "平成": 1988, "H": 1988}

_DATE = re.compile(
    r"(?:(?P<year>\d{4})|(?P<era>令和|平成|R|H) ?(?P<era_year>\d{1,2}|元)) ?[-/.年] ?"
    r"(?P<month>\d{1,2}) ?[-/.月] ?(?P<day>\d{1,2})(?!\d) ?日?"
    r" ?(?:\([^)]{1,9}\)|[月火水木金土日]曜日?)?[ T]*(?P<time>.*)"
)
_COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)(?!\d)")
_TIME = re.compile(
    r"(?P<prefix>午前|午後|AM|PM)? ?(?P<hour>\d{1,2})"
    r"(?:[:時](?P<minute>\d{1,2})(?:[:分](?P<second>\d{1,2})(?:\.(?P<fraction>\d{1,9}))?秒?|分)?|時)"
    r" ?(?P<suffix>AM|PM)? ?(?P<offset>Z|UTC|JST|[+-]\d\d(?::?\d\d)?)?"
)
# 1/5/27, 01.05.2027 and 1月5日 do not say which part is the month, or which year is meant.
_DATE_WITHOUT_LEADING_YEAR = re.compile(r"\d{1,2}[-/.月]\d{1,2}")
# Without seconds or ISO 8601's "T", 17:00-18:20 is a lesson's start and end, not a time with a UTC offset.
_TIME_RANGE = re.compile(r"(?<![T\d:])\d{1,2}(?::\d{1,2}|時\d{0,2}分?) ?(?:AM|PM)? ?-\d\d(?::\d\d)?$")
_NAMED_OFFSETS = {"Z": UTC, "UTC": UTC, "JST": timezone(timedelta(hours=9))}


class DateCell(NamedTuple):
    value: datetime
    """Naive unless the cell states an offset. Midnight when the cell has no time."""
    has_time: bool


def parse_date(cell: str, *, min_year: int = MIN_YEAR, default_date: date | None = None) -> DateCell:
    """Parse a date with an optional time. With `default_date`, the cell may be a time alone."""
    text = _COMPACT_DATE.sub(r"\1-\2-\3", cell, count=1) if cell[:8].isdigit() else cell
    text = unicodedata.normalize("NFKC", text).upper()
    if _TIME_RANGE.search(text):
        raise InvalidRowError(RowErrorCode.INVALID_DATE)
    try:
        if match := _DATE.fullmatch(text):
            day, time_text = _build_date(match, min_year), match["time"]
        elif _DATE_WITHOUT_LEADING_YEAR.match(text):
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_DATE)
        elif default_date is not None:
            day, time_text = default_date, text
        else:
            raise InvalidRowError(RowErrorCode.INVALID_DATE)
        if not time_text:
            return DateCell(datetime.combine(day, time()), has_time=False)
        return DateCell(_combine_with_time(day, time_text), has_time=True)
    except ValueError as error:
        raise InvalidRowError(RowErrorCode.INVALID_DATE) from error


def _build_date(match: re.Match[str], min_year: int) -> date:
    if match["era"]:
        year = ERA_YEAR_OFFSETS[match["era"]] + int(match["era_year"].replace("元", "1"))
    else:
        year = int(match["year"])
    if not min_year <= year <= MAX_YEAR:
        raise ValueError(f"year {year} is outside {min_year}..{MAX_YEAR}")
    return date(year, int(match["month"]), int(match["day"]))


def _combine_with_time(day: date, text: str) -> datetime:
    match = _TIME.fullmatch(text)
    if match is None:
        raise ValueError(f"{text!r} is not a time")
    hour, minute, second = int(match["hour"]), int(match["minute"] or 0), int(match["second"] or 0)
    if meridiem := match["prefix"] or match["suffix"]:
        if hour > 12:
            raise ValueError(f"hour {hour} contradicts {meridiem}")
        hour = hour % 12 + (12 if meridiem in ("午後", "PM") else 0)
    if (hour, minute, second) == (24, 0, 0):
        day, hour = day + timedelta(days=1), 0
    microsecond = int((match["fraction"] or "").ljust(6, "0")[:6])
    return datetime.combine(day, time(hour, minute, second, microsecond), _parse_offset(match["offset"]))


def _parse_offset(text: str | None) -> timezone | None:
    if text is None:
        return None
    if text in _NAMED_OFFSETS:
        return _NAMED_OFFSETS[text]
    digits = text[1:].replace(":", "")
    offset = timedelta(hours=int(digits[:2]), minutes=int(digits[2:] or 0))
    return timezone(-offset if text.startswith("-") else offset)
