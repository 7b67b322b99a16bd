"""A student's events and point entries as one paged list, newest first."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import zip_longest
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.attendance.activity_schemas import HistoryEvent, HistoryPage, HistoryPoints
from kitayo.attendance.models import AttendanceEvent
from kitayo.core.pagination import encode_cursor, fetch_page
from kitayo.mail.attendance_mail import get_event_mail_statuses
from kitayo.points.models import PointEntry
from kitayo.schools.days import get_attendance_date, get_day_end, get_day_start, get_presence_expiry
from kitayo.schools.models import School
from kitayo.students.models import EventType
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
        *_describe_events(session, events, school.zone, now),
        *(HistoryPoints.model_validate(entry) for entry in entries),
    ]
    items.sort(key=lambda item: (item.at, item.id), reverse=True)
    page_items = items[:limit]
    has_next_page = event_cursor or entry_cursor or len(items) > limit
    next_cursor = encode_cursor(page_items[-1].at, page_items[-1].id) if has_next_page else None
    return HistoryPage(items=page_items, next_cursor=next_cursor)


def _describe_events(
    session: Session, events: Sequence[AttendanceEvent], zone: ZoneInfo, now: datetime
) -> list[HistoryEvent]:
    """Add the visit and the mail status to `events`, which are one student's, newest first."""
    if not events:
        return []
    stay_minutes_by_id, unclosed_ids = _match_visits(_read_whole_days(session, events, zone), zone, now)
    mail_statuses = get_event_mail_statuses(session, events[0].school_id, [event.id for event in events])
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


def _read_whole_days(
    session: Session, events: Sequence[AttendanceEvent], zone: ZoneInfo
) -> Sequence[AttendanceEvent]:
    """Return all events of the days that `events` span, oldest first, since a page may split a visit."""
    return session.scalars(
        select(AttendanceEvent)
        .where(
            AttendanceEvent.student_id == events[0].student_id,
            AttendanceEvent.at >= get_day_start(get_attendance_date(events[-1].at, zone), zone),
            AttendanceEvent.at < get_day_end(get_attendance_date(events[0].at, zone), zone),
        )
        .order_by(AttendanceEvent.at, AttendanceEvent.type)
    ).all()


def _match_visits(
    events: Sequence[AttendanceEvent], zone: ZoneInfo, now: datetime
) -> tuple[dict[UUID, int], set[UUID]]:
    """Return the length of stay by departure id, and the ids of arrivals that ended without a departure."""
    stay_minutes_by_id: dict[UUID, int] = {}
    unclosed_ids: set[UUID] = set()
    for event, next_event in zip_longest(events, events[1:]):
        if event.type != EventType.ARRIVE:
            continue
        expires_at = get_presence_expiry(event.at, zone)
        if next_event and next_event.type == EventType.LEAVE and next_event.at < expires_at:
            stay_minutes_by_id[next_event.id] = _count_clock_minutes(event.at, next_event.at)
        elif next_event or now >= expires_at:
            unclosed_ids.add(event.id)
    return stay_minutes_by_id, unclosed_ids


def _count_clock_minutes(start: datetime, end: datetime) -> int:
    """Return the difference of the two times as displayed, which is without seconds."""
    return (end - start.replace(second=0, microsecond=0)) // timedelta(minutes=1)
