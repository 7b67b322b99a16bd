from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from kitayo.points import service
from kitayo.points.schemas import (
    PointEntryCreate,
    PointEntryPage,
    PointEntryResponse,
    PointEntryResult,
    PointEntryUpdate,
)
from kitayo.schools.dependencies import CurrentSchool
from kitayo.students.roster import find_roster_entry

router = APIRouter(prefix="/points", tags=["points"])


@router.get("")
def list_point_entries(
    school: CurrentSchool,
    session: DatabaseSession,
    student_id: Annotated[UUID | None, Query(alias="studentId")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> PointEntryPage:
    """Return the entries of the school or of one student, newest first."""
    entries, next_cursor = service.list_entries(session, school.id, student_id, cursor, limit)
    return PointEntryPage(
        items=[PointEntryResponse.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )


@router.post("", status_code=201, responses={200: {"description": "Repeated id", "model": PointEntryResult}})
def create_point_entry(
    body: PointEntryCreate,
    response: Response,
    school: CurrentSchool,
    session: DatabaseSession,
    now: CurrentTime,
) -> PointEntryResult:
    """Add or spend points. The balance may become negative. Errors: time_in_future."""
    if not service.create_entry(session, school.id, body, now):
        response.status_code = 200
    entry = service.find_entry(session, school.id, body.id)
    return PointEntryResult(
        entry=PointEntryResponse.model_validate(entry) if entry else None,
        student=find_roster_entry(session, school, body.student_id, now),
    )


@router.patch("/{entry_id}")
def update_point_entry(
    entry_id: UUID, body: PointEntryUpdate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> PointEntryResult:
    """Correct an entry. Errors: time_in_future."""
    entry = service.update_entry(session, school.id, entry_id, body, now)
    return PointEntryResult(
        entry=PointEntryResponse.model_validate(entry),
        student=find_roster_entry(session, school, entry.student_id, now),
    )


@router.delete("/{entry_id}", status_code=204)
def delete_point_entry(entry_id: UUID, school: CurrentSchool, session: DatabaseSession) -> None:
    service.delete_entry(session, school.id, entry_id)
