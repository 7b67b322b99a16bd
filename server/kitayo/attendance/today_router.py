from uuid import UUID

from fastapi import APIRouter

from kitayo.attendance import expectations, late_mail, today
from kitayo.attendance.today_schemas import LateMailCreate, Today
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.schemas import CalendarDate
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(tags=["today"])


@router.get("/today")
def get_today(school: CurrentSchool, session: DatabaseSession, now: CurrentTime) -> Today:
    """Return who is in, has left, is expected or is absent. Realtime topics: attendance and schedule."""
    return today.read_today(session, school, now)


@router.post("/today/kiosk-contact", status_code=204)
def record_kiosk_contact(school: CurrentSchool, session: DatabaseSession, now: CurrentTime) -> None:
    """A locked kiosk calls this periodically while it holds no unsent event."""
    today.record_kiosk_contact(session, school.id, now)


@router.put("/students/{student_id}/absences/{date}", status_code=204)
def mark_absent(
    student_id: UUID, date: CalendarDate, school: CurrentSchool, session: DatabaseSession
) -> None:
    """Mark the student absent on an attendance day, so that they are not expected and raise no alert."""
    expectations.mark_absent(session, school.id, student_id, date)


@router.delete("/students/{student_id}/absences/{date}", status_code=204)
def unmark_absent(
    student_id: UUID, date: CalendarDate, school: CurrentSchool, session: DatabaseSession
) -> None:
    expectations.unmark_absent(session, school.id, student_id, date)


@router.post("/students/{student_id}/late-mail", status_code=204)
def send_late_mail(
    student_id: UUID, body: LateMailCreate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> None:
    """Tell an expected student's guardians that no arrival is recorded. A repeat on one day sends nothing.

    Errors: student_not_late, no_recipients.
    """
    late_mail.send_late_mail(session, school, student_id, body.id, now)
