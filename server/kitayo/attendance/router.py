from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitayo.attendance import corrections, service
from kitayo.attendance.schemas import (
    CorrectionMailResult,
    EventCreate,
    EventDeletion,
    EventPage,
    EventResponse,
    EventResult,
    EventUpdate,
)
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from kitayo.schools.dependencies import CurrentSchool
from kitayo.students.roster import find_roster_entry, get_roster_entry

router = APIRouter(prefix="/events", tags=["events"])


@router.post("", status_code=201, responses={200: {"description": "Repeated id", "model": EventResult}})
def create_event(
    body: EventCreate, response: Response, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> EventResult:
    """Record an arrival or departure, award automatic points and queue mail to the guardians.

    Errors: duplicate_event (409), time_in_future.
    """
    if not service.record_event(session, school, body, now):
        response.status_code = 200
    event = service.find_event(session, school.id, body.id)
    return EventResult(
        event=EventResponse.model_validate(event) if event else None,
        student=find_roster_entry(session, school, body.student_id, now),
    )


@router.get("")
def list_events(
    school: CurrentSchool,
    session: DatabaseSession,
    student_id: Annotated[UUID | None, Query(alias="studentId")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> EventPage:
    """List the school's events, or one student's, newest first."""
    events, next_cursor = service.list_events(session, school.id, student_id, cursor, limit)
    return EventPage(items=[EventResponse.model_validate(event) for event in events], next_cursor=next_cursor)


@router.patch("/{event_id}")
def update_event(
    event_id: UUID, body: EventUpdate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> EventResult:
    """Change an event's time. Presence, its automatic points and its unsent mail follow.

    Error: time_in_future.
    """
    event = corrections.change_event_time(session, school, event_id, body.at, now)
    return EventResult(
        event=EventResponse.model_validate(event),
        student=get_roster_entry(session, school, event.student_id, now),
    )


@router.delete("/{event_id}")
def delete_event(
    event_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> EventDeletion:
    """Delete a wrong event with its automatic points, and cancel its unsent mail."""
    student_id, is_mail_dispatched = corrections.delete_event(session, school, event_id, now)
    return EventDeletion(
        student=get_roster_entry(session, school, student_id, now), is_mail_dispatched=is_mail_dispatched
    )


@router.post("/{event_id}/correction-mail")
def send_correction_mail(
    event_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> CorrectionMailResult:
    """Tell the guardians who got a deleted event's mail that it was a mistake. A resend sends nothing."""
    return CorrectionMailResult(
        recipient_count=corrections.send_correction_mail(session, school, event_id, now)
    )
