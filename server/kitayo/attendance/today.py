"""The front desk's view of the current attendance day."""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.attendance.expectations import list_unmet_expectations
from kitayo.attendance.models import Absence, KioskContact, LateNotice
from kitayo.attendance.today_schemas import Today, TodayExpectation, TodayStudent, TodayVisit
from kitayo.attendance.visits import Visit, read_visits
from kitayo.core.database import is_any_of
from kitayo.schedule.service import is_school_closed
from kitayo.schools.days import get_attendance_date
from kitayo.schools.models import School
from kitayo.students.models import Guardian, Student


def read_today(session: Session, school: School, now: datetime) -> Today:
    today = get_attendance_date(now, school.zone)
    visits = _read_latest_visits(session, school, today)
    yesterday_visits = _read_latest_visits(session, school, today - timedelta(days=1))
    unclosed_visits = {key: visit for key, visit in yesterday_visits.items() if visit.departure is None}
    marked_ids = session.scalars(
        select(Absence.student_id).where(Absence.school_id == school.id, Absence.day == today)
    )
    absent_ids = set(marked_ids) - visits.keys()
    students = _read_students(session, visits.keys() | unclosed_visits.keys() | absent_ids)

    entries = _describe_visits(students, visits)
    return Today(
        date=today,
        is_closed=is_school_closed(session, school.id, today),
        kiosk_last_contact_at=session.scalar(
            select(KioskContact.at).where(KioskContact.school_id == school.id)
        ),
        present=[entry for entry in entries if entry.left_at is None],
        left=[entry for entry in entries if entry.left_at is not None],
        expected=_describe_expectations(session, school, today, now),
        absent=[student for student in students if student.student_id in absent_ids],
        missed_check_outs=_describe_visits(students, unclosed_visits),
    )


def record_kiosk_contact(session: Session, school_id: UUID, now: datetime) -> None:
    session.execute(
        insert(KioskContact)
        .values(school_id=school_id, at=now)
        .on_conflict_do_update(index_elements=[KioskContact.school_id], set_={"at": now})
    )


def _read_latest_visits(session: Session, school: School, day: date) -> dict[UUID, Visit]:
    return {student_id: visits[-1] for student_id, visits in read_visits(session, school, day, day).items()}


def _read_students(session: Session, student_ids: Collection[UUID]) -> list[TodayStudent]:
    rows = session.execute(
        select(Student.id.label("student_id"), Student.name, Student.student_no, Student.grade)
        .where(is_any_of(Student.id, student_ids))
        .order_by(Student.reading, Student.name)
    )
    return [TodayStudent.model_validate(row._asdict()) for row in rows]


def _describe_visits(students: list[TodayStudent], visits: dict[UUID, Visit]) -> list[TodayVisit]:
    entries = [
        TodayVisit(
            **dict(student),
            arrival_event_id=visit.arrival.id if visit.arrival else None,
            arrived_at=visit.arrival.at if visit.arrival else None,
            departure_event_id=visit.departure.id if visit.departure else None,
            left_at=visit.departure.at if visit.departure else None,
        )
        for student in students
        if (visit := visits.get(student.student_id))
    ]
    return sorted(entries, key=lambda entry: visits[entry.student_id].last_event.at, reverse=True)


def _describe_expectations(
    session: Session, school: School, today: date, now: datetime
) -> list[TodayExpectation]:
    expectations = list_unmet_expectations(session, school, today)
    student_ids = [expectation.student.id for expectation in expectations]
    ids_with_guardians = set(
        session.scalars(select(Guardian.student_id).where(is_any_of(Guardian.student_id, student_ids)))
    )
    notices = session.scalars(
        select(LateNotice).where(LateNotice.school_id == school.id, LateNotice.day == today)
    )
    mail_times = {notice.student_id: notice.guardians_mailed_at for notice in notices}
    return [
        TodayExpectation(
            student_id=expectation.student.id,
            name=expectation.student.name,
            student_no=expectation.student.student_no,
            grade=expectation.student.grade,
            expected_at=expectation.expected_at,
            late_at=expectation.late_at,
            is_late=now >= expectation.late_at,
            has_guardians=expectation.student.id in ids_with_guardians,
            guardians_mailed_at=mail_times.get(expectation.student.id),
        )
        for expectation in expectations
    ]
