from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from kitayo.attendance.monthly_report import generate_report_rows
from kitayo.attendance.schemas import DecliningStudentList
from kitayo.attendance.trends import list_declining_students
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.datasets.responses import CsvResponse, create_csv_response
from kitayo.datasets.writer import write_csv
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(prefix="/reports", tags=["reports"])

Month = Annotated[str, Query(pattern=r"^(199|20[0-9])[0-9]-(0[1-9]|1[0-2])$", description="YYYY-MM")]


@router.get("/declining-attendance")
def get_declining_attendance(
    school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> DecliningStudentList:
    """List the students whose last two weeks fell below half of their usual attendance, steepest first."""
    return DecliningStudentList(items=list_declining_students(session, school, now))


@router.get("/monthly-attendance", response_class=CsvResponse)
def get_monthly_attendance(
    month: Month, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> CsvResponse:
    """Return a CSV of students by days, with times and totals, in the school's language."""
    rows = generate_report_rows(session, school, date.fromisoformat(f"{month}-01"), now)
    return create_csv_response(f"attendance-{month}.csv", lambda output: write_csv(output, rows))
