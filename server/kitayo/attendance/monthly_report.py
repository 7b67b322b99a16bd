"""The monthly attendance report: one row per student and one column per day."""

import calendar
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from kitayo.attendance.visits import Visit, read_visits
from kitayo.core.language import WEEKDAY_NAMES, Language
from kitayo.schools.models import School
from kitayo.students.roster import read_roster

STUDENT_HEADERS = {
    Language.JAPANESE: ("生徒番号", "氏名", "学年"),
    Language.ENGLISH: ("Student no.", "Name", "Grade"),
}
TOTAL_HEADERS = {
    Language.JAPANESE: ("出席日数", "在室時間（分）"),
    Language.ENGLISH: ("Days attended", "Minutes attended"),
}
# Not a hyphen, which would make a spreadsheet read "-18:00" as a formula.
RANGE_SEPARATORS = {Language.JAPANESE: "～", Language.ENGLISH: "\N{EN DASH}"}


def generate_report_rows(
    session: Session, school: School, first_date: date, now: datetime
) -> Iterator[list[str | int | None]]:
    """Yield the header, then each student who is active or attended in the month of first_date."""
    language = school.language
    _, day_count = calendar.monthrange(first_date.year, first_date.month)
    dates = [first_date.replace(day=day) for day in range(1, day_count + 1)]
    day_headers = [f"{day.month}/{day.day} ({WEEKDAY_NAMES[language][day.weekday()]})" for day in dates]
    yield [*STUDENT_HEADERS[language], *day_headers, *TOTAL_HEADERS[language]]

    visits_by_student_id = read_visits(session, school, dates[0], dates[-1])
    for student in read_roster(session, school, now):
        visits = visits_by_student_id.get(student.id, [])
        if not student.active and not visits:
            continue
        ranges_by_date: dict[date, list[str]] = defaultdict(list)
        for visit in visits:
            ranges_by_date[visit.date].append(_format_visit(visit, school.zone, RANGE_SEPARATORS[language]))
        yield [
            student.student_no,
            student.name,
            student.grade,
            *(" ".join(ranges_by_date.get(day, ())) for day in dates),
            len(ranges_by_date),
            sum(visit.stay_minutes or 0 for visit in visits),
        ]


def _format_visit(visit: Visit, zone: ZoneInfo, separator: str) -> str:
    events = (visit.arrival, visit.departure)
    return separator.join(
        event.at.astimezone(zone).time().isoformat("minutes") if event else "" for event in events
    )
