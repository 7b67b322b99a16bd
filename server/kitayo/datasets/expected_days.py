"""The cell that holds a student's weekly attendance days, such as "Mon 17:00 / Thu 18:30"."""

import re
import unicodedata
from collections.abc import Mapping

from kitayo.core.language import WEEKDAY_NAMES, Language
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode

ISO_WEEKDAYS = {
    name.lower(): str(weekday)
    for names in WEEKDAY_NAMES.values()
    for weekday, name in enumerate(names, start=1)
}

_TOKEN = re.compile(
    rf"(?P<weekday>{'|'.join(ISO_WEEKDAYS)})(?:曜日?|[a-z]{{0,3}}day)?"
    r"|(?P<hour>[01]?[0-9]|2[0-3]):(?P<minute>[0-5][0-9])"
    r"|(?P<separator>[\s,;/、・]+)"
    r"|."
)


def format_expected_days(start_times: Mapping[str, str]) -> str:
    return " / ".join(
        f"{WEEKDAY_NAMES[Language.ENGLISH][int(weekday) - 1]} {start_time}"
        for weekday, start_time in sorted(start_times.items())
    )


def parse_expected_days(cell: str) -> dict[str, str]:
    """Return start times by ISO weekday. A time applies to all weekdays since the previous time."""
    start_times: dict[str, str] = {}
    pending_weekdays: set[str] = set()
    for token in _TOKEN.finditer(unicodedata.normalize("NFKC", cell).lower()):
        if token["weekday"] and ISO_WEEKDAYS[token["weekday"]] not in start_times:
            pending_weekdays.add(ISO_WEEKDAYS[token["weekday"]])
        elif token["hour"] and pending_weekdays:
            start_times |= dict.fromkeys(pending_weekdays, f"{int(token['hour']):02}:{token['minute']}")
            pending_weekdays.clear()
        elif not token["separator"]:
            raise InvalidRowError(RowErrorCode.INVALID_EXPECTED_DAYS)
    if pending_weekdays:
        raise InvalidRowError(RowErrorCode.INVALID_EXPECTED_DAYS)
    return start_times
