from fastapi import APIRouter

from kitayo.attendance.schemas import DecliningStudentList
from kitayo.attendance.trends import list_declining_students
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/declining-attendance")
def get_declining_attendance(
    school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> DecliningStudentList:
    """List the students whose last two weeks fell below half of their usual attendance, steepest first."""
    return DecliningStudentList(items=list_declining_students(session, school, now))
