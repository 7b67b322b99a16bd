from fastapi import APIRouter, Response

from kitayo.attendance import service
from kitayo.attendance.schemas import EventCreate, EventResponse, EventResult
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.schools.dependencies import CurrentSchool
from kitayo.students.roster import find_roster_entry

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
