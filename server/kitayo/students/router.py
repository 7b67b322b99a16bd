from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.mail.deliveries import cancel_ineligible_deliveries
from kitayo.schools.dependencies import CurrentSchool
from kitayo.students import roster, service
from kitayo.students.schemas import (
    ExpectedDaysUpdate,
    StudentCreate,
    StudentList,
    StudentResponse,
    StudentUpdate,
)

router = APIRouter(prefix="/students", tags=["students"])

UUID_PATTERN = r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
IdList = Annotated[
    str | None,
    Query(pattern=rf"^{UUID_PATTERN}(,{UUID_PATTERN})*$", description="Comma-separated student ids."),
]


@router.get("")
def list_students(
    school: CurrentSchool, session: DatabaseSession, now: CurrentTime, ids: IdList = None
) -> StudentList:
    """Return the whole roster in reading order, or the students among `ids` that still exist."""
    student_ids = None if ids is None else [UUID(student_id) for student_id in ids.split(",")]
    return StudentList(items=roster.read_roster(session, school, now, student_ids))


@router.post(
    "", status_code=201, responses={200: {"description": "Repeated id", "model": StudentResponse | None}}
)
def create_student(
    body: StudentCreate, response: Response, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> StudentResponse | None:
    """Create a student. A repeated id gives 200, with null if the student has since been deleted.

    Errors: student_no_taken, duplicate_name.
    """
    if not service.create_student(session, school.id, body, now):
        response.status_code = 200
    return roster.find_roster_entry(session, school, body.id, now)


@router.put("/expected-days")
def set_expected_days(
    body: ExpectedDaysUpdate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> StudentList:
    """Set the weekly attendance days of many students at once, and return those that exist."""
    service.set_expected_days(session, school.id, body)
    return StudentList(items=roster.read_roster(session, school, now, body.student_ids))


@router.get("/{student_id}")
def get_student(
    student_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> StudentResponse:
    return roster.get_roster_entry(session, school, student_id, now)


@router.patch("/{student_id}")
def update_student(
    student_id: UUID, body: StudentUpdate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> StudentResponse:
    """Update a student. Errors: student_no_taken, duplicate_name."""
    service.update_student(session, school.id, student_id, body)
    cancel_ineligible_deliveries(session, school.id, now)
    return roster.get_roster_entry(session, school, student_id, now)


@router.delete("/{student_id}", status_code=204)
def delete_student(
    student_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> None:
    """Delete a student with their guardians, events and points, and cancel their unsent mail."""
    service.delete_student(session, school.id, student_id)
    cancel_ineligible_deliveries(session, school.id, now)
