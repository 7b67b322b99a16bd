"""Pairs arrivals with departures."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.schools.days import get_attendance_date, get_day_end, get_day_start
from kitayo.schools.models import School
from kitayo.students.models import EventType


class VisitEvent(NamedTuple):
    id: UUID
    type: EventType
    at: datetime


@dataclass
class Visit:
    date: date
    # The same event if the visit has only an arrival or only a departure.
    first_event: VisitEvent
    last_event: VisitEvent

    @property
    def arrival(self) -> VisitEvent | None:
        return self.first_event if self.first_event.type == EventType.ARRIVE else None

    @property
    def departure(self) -> VisitEvent | None:
        return self.last_event if self.last_event.type == EventType.LEAVE else None

    @property
    def stay_minutes(self) -> int | None:
        """The difference of the two times as displayed, which is without seconds."""
        if self.arrival is None or self.departure is None:
            return None
        return (self.departure.at - self.arrival.at.replace(second=0, microsecond=0)) // timedelta(minutes=1)


def pair_visits(events: Iterable[VisitEvent], zone: ZoneInfo) -> list[Visit]:
    """Group one student's events, given oldest first. A visit never spans two attendance days."""
    visits: list[Visit] = []
    for event in events:
        day = get_attendance_date(event.at, zone)
        has_open_visit = visits and visits[-1].date == day and visits[-1].departure is None
        if event.type == EventType.LEAVE and has_open_visit:
            visits[-1].last_event = event
        else:
            visits.append(Visit(day, event, event))
    return visits


def read_visits(
    session: Session, school: School, first_date: date, last_date: date, student_id: UUID | None = None
) -> dict[UUID, list[Visit]]:
    """Return the visits from first_date to last_date inclusive by student id, each list oldest first.

    The caller has checked that `student_id` is the school's. A second condition on school_id would let a
    planner with stale statistics read the whole school's range.
    """
    is_selected = (
        AttendanceEvent.school_id == school.id
        if student_id is None
        else AttendanceEvent.student_id == student_id
    )
    statement = (
        select(AttendanceEvent.student_id, AttendanceEvent.id, AttendanceEvent.type, AttendanceEvent.at)
        .where(
            is_selected,
            AttendanceEvent.at >= get_day_start(first_date, school.zone),
            AttendanceEvent.at < get_day_end(last_date, school.zone),
        )
        .order_by(AttendanceEvent.at, AttendanceEvent.type)
    )
    events_by_student_id: dict[UUID, list[VisitEvent]] = defaultdict(list)
    for owner_id, event_id, event_type, at in session.execute(statement):
        events_by_student_id[owner_id].append(VisitEvent(event_id, event_type, at))
    return {owner_id: pair_visits(events, school.zone) for owner_id, events in events_by_student_id.items()}
