from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete

from kitayo.attendance.models import AttendanceEvent
from kitayo.attendance.presence import recompute_presence
from kitayo.mail.models import MessageKind
from tests.attendance.support import list_deliveries
from tests.support import START_TIME, create_student, get_student, parse_jst, read_json, record_event


@pytest.fixture
def student(client):
    return create_student(client, emails=["mother@example.com"])


def post_offered_event(client, student, clock):
    """Post the event type that the kiosk offers for the student's presence, and return it."""
    event_type = "leave" if get_student(client, student)["presence"] == "in" else "arrive"
    return record_event(client, student, event_type, clock.now())["type"]


def test_tap_two_days_after_missed_check_out_is_arrival(client, student, clock, session):
    post_offered_event(client, student, clock)
    clock.advance(days=2)

    assert post_offered_event(client, student, clock) == "arrive"
    assert list_deliveries(session, MessageKind.DEPARTURE) == []


def test_tap_after_midnight_ends_the_evening_visit(client, student, clock):
    clock.set_time(parse_jst("2027-01-18 21:00"))
    post_offered_event(client, student, clock)
    clock.set_time(parse_jst("2027-01-19 00:10"))

    assert post_offered_event(client, student, clock) == "leave"


@pytest.mark.parametrize(("time", "expected"), [("2027-01-19 03:59:59", "in"), ("2027-01-19 04:00", "out")])
def test_presence_expires_at_four(client, student, clock, time, expected):
    record_event(client, student)
    clock.set_time(parse_jst(time))

    assert get_student(client, student)["presence"] == expected


def test_presence_expiry_uses_school_time_zone(client, student):
    client.patch("/school", json={"timeZone": "America/New_York"})
    record_event(client, student)

    assert get_student(client, student)["presenceExpiresAt"] == "2027-01-18T09:00:00Z"


def test_presence_follows_latest_time_whatever_the_order_of_receipt(client, student):
    record_event(client, student, "leave")
    record_event(client, student, "arrive", START_TIME - timedelta(hours=1))

    updated = get_student(client, student)
    assert (updated["presence"], datetime.fromisoformat(updated["lastEventAt"])) == ("out", START_TIME)


def test_recompute_for_school_clears_presence_of_students_without_events(client, school, session):
    for name in ("山田 太郎", "佐藤 花子"):
        record_event(client, create_student(client, name))

    session.execute(delete(AttendanceEvent))
    recompute_presence(session, school.id)
    session.commit()

    assert [student["lastEventAt"] for student in read_json(client.get("/students"))["items"]] == [None, None]
