"""The series behind a student's graphs. Each query reads only that student's index range."""

from collections import Counter
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from kitayo.attendance.activity_schemas import BalanceSample, StudentStatistics, WeeklyAttendance
from kitayo.attendance.models import AttendanceEvent
from kitayo.points.models import PointEntry
from kitayo.schools.days import get_attendance_date, get_day_end, get_day_start
from kitayo.schools.models import School
from kitayo.students.models import EventType
from kitayo.students.service import get_student

WEEK_COUNT = 12
MAX_BALANCE_SAMPLES = 120


def read_statistics(session: Session, school: School, student_id: UUID, now: datetime) -> StudentStatistics:
    get_student(session, school.id, student_id)
    today = get_attendance_date(now, school.zone)
    week_starts = [_get_week_start(today) - timedelta(weeks=index) for index in reversed(range(WEEK_COUNT))]
    arrival_times = session.scalars(
        select(AttendanceEvent.at).where(
            AttendanceEvent.student_id == student_id,
            AttendanceEvent.type == EventType.ARRIVE,
            AttendanceEvent.at >= get_day_start(week_starts[0], school.zone),
            AttendanceEvent.at < get_day_end(today, school.zone),
        )
    ).all()
    arrival_counts = Counter(_get_week_start(get_attendance_date(at, school.zone)) for at in arrival_times)
    today_start = get_day_start(today, school.zone)
    return StudentStatistics(
        weeks=[
            WeeklyAttendance(week_start=start, arrival_count=arrival_counts[start]) for start in week_starts
        ],
        arrived_today_at=max((at for at in arrival_times if at >= today_start), default=None),
        balances=_read_balances(session, student_id),
    )


def _get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def _read_balances(session: Session, student_id: UUID) -> list[BalanceSample]:
    """Return the running balance at evenly spaced entries, counted back from the last, and at the first."""
    order = (PointEntry.at, PointEntry.id)
    series = (
        select(
            PointEntry.at,
            func.sum(PointEntry.amount).over(order_by=order).label("balance"),
            func.row_number().over(order_by=order).label("position"),
            func.count().over().label("row_count"),
        )
        .where(PointEntry.student_id == student_id)
        .subquery()
    )
    stride = series.c.row_count // MAX_BALANCE_SAMPLES + 1
    rows = session.execute(
        select(series.c.at, series.c.balance)
        .where(or_(series.c.position == 1, (series.c.row_count - series.c.position) % stride == 0))
        .order_by(series.c.position)
    )
    return [BalanceSample.model_validate(row) for row in rows]
