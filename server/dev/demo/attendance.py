"""Twelve weeks of visits, and a room that is in use at any time of day."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from kitayo.attendance.late_alerts import claim_late_students
from kitayo.attendance.models import AttendanceEvent, EventSource
from kitayo.attendance.presence import recompute_presence
from kitayo.schools.days import get_attendance_date, get_day_start
from kitayo.schools.models import School
from kitayo.students.models import EventType, Student

# Arrival and departure. The departure is None if the student is present or forgot to check out.
Visit = tuple[datetime, datetime | None]

HISTORY_DAY_COUNT = 84
ATTENDANCE_RATE = 0.94
MISSED_CHECK_OUT_RATE = 0.02
# These select students by their index in the roster.
PRESENT_INDEXES = range(0, 60, 4)
DEPARTED_INDEXES = range(3, 60, 12)
LATE_INDEXES = (6, 22)
UPCOMING_INDEXES = (5, 13, 25, 38)
DECLINING_INDEXES = (10, 34, 53)
NO_CHECK_OUT_YESTERDAY_INDEX = 17


def create_scheduled_visit(random: Random, school: School, student: Student, day: date) -> Visit | None:
    start_time = student.expected_days.get(str(day.isoweekday()))
    if start_time is None:
        return None
    start = datetime.combine(day, time.fromisoformat(start_time), school.zone)
    return start - timedelta(seconds=random.randint(0, 900)), start + timedelta(
        minutes=random.randint(80, 110)
    )


def generate_past_visits(
    random: Random, school: School, student: Student, index: int, today: date
) -> Iterator[Visit]:
    last_offset = 15 if index in DECLINING_INDEXES or not student.active else 1
    if index == NO_CHECK_OUT_YESTERDAY_INDEX:
        last_offset = 2
        yield datetime.combine(today - timedelta(days=1), time(16, 24), school.zone), None
    for offset in range(last_offset, HISTORY_DAY_COUNT + 1):
        visit = create_scheduled_visit(random, school, student, today - timedelta(days=offset))
        if visit and random.random() < ATTENDANCE_RATE:
            yield visit[0], None if random.random() < MISSED_CHECK_OUT_RATE else visit[1]


def create_current_visit(
    random: Random, school: School, student: Student, index: int, now: datetime
) -> Visit | None:
    today = get_attendance_date(now, school.zone)
    elapsed = min(now - get_day_start(today, school.zone), timedelta(hours=3))
    if index in PRESENT_INDEXES:
        return now - elapsed * random.uniform(0.05, 0.4), None
    if index in DEPARTED_INDEXES:
        return now - elapsed * random.uniform(0.7, 0.9), now - elapsed * random.uniform(0.1, 0.3)
    if index in (*LATE_INDEXES, *UPCOMING_INDEXES):
        start = now.astimezone(school.zone) + timedelta(minutes=-30 if index in LATE_INDEXES else 90)
        start_time = f"{start.hour:02}:{start.minute // 30 * 30:02}"
        student.expected_days = {**student.expected_days, str(today.isoweekday()): start_time}
        return None
    visit = create_scheduled_visit(random, school, student, today)
    if visit is None or visit[0] > now or index in DECLINING_INDEXES or not student.active:
        return None
    return visit[0], visit[1] if visit[1] and visit[1] < now else None


def seed_attendance(session: Session, school: School, now: datetime) -> None:
    random = Random(2027)
    today = get_attendance_date(now, school.zone)
    students = session.scalars(
        select(Student).where(Student.school_id == school.id).order_by(Student.student_no)
    )
    events = []
    for index, student in enumerate(students.all()):
        visits = list(generate_past_visits(random, school, student, index, today))
        if current_visit := create_current_visit(random, school, student, index, now):
            visits.append(current_visit)
        events += [
            {"student_id": student.id, "type": event_type, "at": at}
            for visit in visits
            for event_type, at in zip(EventType, visit, strict=True)
            if at is not None
        ]
    session.execute(insert(AttendanceEvent).values(school_id=school.id, source=EventSource.KIOSK), events)
    recompute_presence(session, school.id)
    session.expire_all()
    # The operator already knows of the late students, so the demo starts without an alert.
    claim_late_students(session, school, now)
