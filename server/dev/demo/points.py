"""Automatic points for the demo's arrivals, and some that staff gave or that students spent."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent
from kitayo.points.models import PointEntry, PointKind
from kitayo.points.totals import recompute_points_totals
from kitayo.schools.models import School
from kitayo.students.models import EventType, Student

AWARDS = (("漢字テスト満点", 5), ("宿題をがんばった", 3), ("計算テスト合格", 5), ("模試で自己ベスト", 20))
AWARD_RATE = 0.35
PRIZE = ("景品と交換", -30)
PRIZE_RATE = 0.05


def choose_manual_entry(random: Random, balance: int) -> tuple[str, int] | None:
    if random.random() < PRIZE_RATE and balance + PRIZE[1] >= 0:
        return PRIZE
    return random.choice(AWARDS) if random.random() < AWARD_RATE else None


def seed_points(session: Session, school: School, now: datetime) -> None:
    random = Random(2027)
    events = session.execute(
        select(AttendanceEvent.id, AttendanceEvent.student_id, AttendanceEvent.type, AttendanceEvent.at)
        .join(Student)
        .where(AttendanceEvent.school_id == school.id)
        .order_by(Student.student_no, AttendanceEvent.at)
    ).all()
    balances = dict.fromkeys((event.student_id for event in events), 0)
    entries = []
    for event in events:
        if event.type == EventType.ARRIVE:
            reason, amount = "", school.points_per_arrival
            entry = {"kind": PointKind.AUTO, "event_id": event.id, "at": event.at}
        elif manual_entry := choose_manual_entry(random, balances[event.student_id]):
            reason, amount = manual_entry
            entry = {"kind": PointKind.MANUAL, "event_id": None, "at": event.at - timedelta(minutes=5)}
        else:
            continue
        balances[event.student_id] += amount
        entries.append({**entry, "student_id": event.student_id, "reason": reason, "amount": amount})
    statement = insert(PointEntry).values(school_id=school.id).execution_options(render_nulls=True)
    session.execute(statement, entries)
    recompute_points_totals(session, school.id)
