from uuid import UUID

from fastapi import APIRouter

from kitayo.attendance.activity_schemas import HistoryPage, StudentStatistics
from kitayo.attendance.history import read_history
from kitayo.attendance.statistics import read_statistics
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(prefix="/students/{student_id}", tags=["students"])


@router.get("/statistics")
def get_student_statistics(
    student_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> StudentStatistics:
    """Return the student's weekly attendance and cumulative points."""
    return read_statistics(session, school, student_id, now)


@router.get("/history")
def list_student_history(
    student_id: UUID,
    school: CurrentSchool,
    session: DatabaseSession,
    now: CurrentTime,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> HistoryPage:
    """Return the student's events and the point entries that belong to no event, newest first."""
    return read_history(session, school, student_id, now, cursor, limit)
