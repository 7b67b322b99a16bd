"""Compares the taps with the database and with the mails that the relay received."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.smtp_sink import ReceivedMail
from faults.checks import Check
from faults.taps import MailKey, Tap, read_mail_key
from kitayo.attendance.models import AttendanceEvent
from kitayo.points.models import PointEntry
from kitayo.students.models import EventType, Student


def audit_events(session: Session, taps: Sequence[Tap]) -> list[Check]:
    rows = session.execute(select(AttendanceEvent.student_id, AttendanceEvent.type, AttendanceEvent.at))
    stored = Counter(tuple(row) for row in rows)
    expected: Counter[tuple[object, ...]] = Counter((tap.student.id, tap.type, tap.at) for tap in taps)
    return [
        Check("Events lost", (expected - stored).total()),
        Check("Events duplicated", (stored - expected).total()),
    ]


def audit_points(session: Session, taps: Sequence[Tap]) -> list[Check]:
    entry_sum = select(func.coalesce(func.sum(PointEntry.amount), 0)).where(
        PointEntry.student_id == Student.id
    )
    rows = session.execute(
        select(Student.id, Student.points_total, entry_sum.scalar_subquery().label("entry_sum"))
    ).all()
    arrival_counts = Counter(tap.student.id for tap in taps if tap.type == EventType.ARRIVE)
    return [
        Check(
            "Point totals that differ from their entries",
            sum(row.points_total != row.entry_sum for row in rows),
        ),
        Check(
            "Point totals that differ from the arrivals",
            sum(row.points_total != arrival_counts[row.id] for row in rows),
        ),
    ]


def audit_mails(
    taps: Sequence[Tap], mails: Sequence[ReceivedMail], in_flight_counts: Counter[UUID]
) -> list[Check]:
    """`in_flight_counts` holds, by delivery id, the number of faults during which it was being sent."""
    delivery_ids: dict[MailKey, list[UUID]] = defaultdict(list)
    for mail in mails:
        delivery_ids[read_mail_key(mail)].append(read_delivery_id(mail))
    expected_keys = {key for tap in taps for key in tap.mail_keys}
    copies = delivery_ids.values()
    return [
        Check("Mails lost", len(expected_keys - delivery_ids.keys())),
        Check("Mails that match no tap", len(delivery_ids.keys() - expected_keys)),
        Check("Mails repeated", sum(len(ids) - 1 for ids in copies), expected=None),
        Check(
            "Repeats that were not in flight during a fault",
            sum(max(len(ids) - 1 - in_flight_counts[ids[0]], 0) for ids in copies),
        ),
        Check("Repeats with another Message-ID", sum(len(set(ids)) - 1 for ids in copies)),
    ]


def read_delivery_id(mail: ReceivedMail) -> UUID:
    return UUID((mail.get_header("Message-ID") or "").removeprefix("<").partition("@")[0])
