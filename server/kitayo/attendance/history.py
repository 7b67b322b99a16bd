"""A student's events and point entries as one paged list, newest first."""

from collections.abc import Sequence
from datetime import datetime
from itertools import zip_longest
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.attendance.activity_schemas import HistoryEvent, HistoryPage, HistoryPoints
from kitayo.attendance.models import AttendanceEvent
from kitayo.attendance.visits import read_visits
from kitayo.core.pagination import encode_cursor, fetch_page
from kitayo.mail.attendance_mail import get_event_mail_statuses
from kitayo.points.models import PointEntry
from kitayo.schools.days import get_attendance_date
from kitayo.schools.models import School
from kitayo.students.service import get_student


def read_history(
    session: Session, school: School, student_id: UUID, now: datetime, cursor: str | None, limit: int
) -> HistoryPage:
    get_student(session, school.id, student_id)
    event_query = select(AttendanceEvent).where(AttendanceEvent.student_id == student_id)
    events, event_cursor = fetch_page(
        session, event_query, AttendanceEvent.at, AttendanceEvent.id, cursor, limit
    )
    # An automatic entry is represented by its arrival.
    entry_query = select(PointEntry).where(PointEntry.student_id == student_id, PointEntry.event_id.is_(None))
    entries, entry_cursor = fetch_page(session, entry_query, PointEntry.at, PointEntry.id, cursor, limit)

    items: list[HistoryEvent | HistoryPoints] = [
        *_describe_events(session, school, events, now),
        *(HistoryPoints.model_validate(entry) for entry in entries),
    ]
    items.sort(key=lambda item: (item.at, item.id), reverse=True)
    page_items = items[:limit]
    has_next_page = event_cursor or entry_cursor or len(items) > limit
    next_cursor = encode_cursor(page_items[-1].at, page_items[-1].id) if has_next_page else None
    return HistoryPage(items=page_items, next_cursor=next_cursor)


def _describe_events(
    session: Session, school: School, events: Sequence[AttendanceEvent], now: datetime
) -> list[HistoryEvent]:
    """Add the visit and the mail status to `events`, which are one student's, newest first."""
    if not events:
        return []
    # Whole days, since a page may split a visit.
    first_date, last_date = (get_attendance_date(event.at, school.zone) for event in (events[-1], events[0]))
    student_id = events[0].student_id
    visits = read_visits(session, school, first_date, last_date, student_id).get(student_id, [])
    stay_minutes_by_id = {visit.last_event.id: visit.stay_minutes for visit in visits}
    today = get_attendance_date(now, school.zone)
    unclosed_ids = {
        visit.first_event.id
        for visit, next_visit in zip_longest(visits, visits[1:])
        if visit.departure is None and (next_visit or visit.date < today)
    }
    mail_statuses = get_event_mail_statuses(session, school.id, [event.id for event in events])
    return [
        HistoryEvent(
            id=event.id,
            student_id=event.student_id,
            type=event.type,
            at=event.at,
            source=event.source,
            stay_minutes=stay_minutes_by_id.get(event.id),
            is_check_out_missing=event.id in unclosed_ids,
            mail_status=mail_statuses.get(event.id),
        )
        for event in events
    ]
