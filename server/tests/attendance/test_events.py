from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from kitayo.attendance.models import AttendanceEvent
from kitayo.points.models import PointEntry
from tests.attendance.support import count_rows, list_deliveries
from tests.support import (
    START_TIME,
    create_student,
    get_error,
    get_student,
    post_event,
    read_json,
    record_event,
    run_concurrently,
)

EMAILS = ["father@example.com", "mother@example.com"]


@pytest.fixture
def student(client):
    return create_student(client, emails=EMAILS)


def assert_recorded_once(session):
    assert count_rows(session, AttendanceEvent) == 1
    assert count_rows(session, PointEntry) == 1
    assert [delivery.email for delivery in list_deliveries(session)] == EMAILS


def test_arrival_records_event_point_and_mail(client, student, session):
    result = read_json(post_event(client, student), 201)

    assert (result["student"]["presence"], result["student"]["pointsTotal"]) == ("in", 1)
    assert_recorded_once(session)


def test_departure_awards_no_points(client, student):
    assert read_json(post_event(client, student, "leave"), 201)["student"]["pointsTotal"] == 0


def test_student_without_guardians_is_recorded_without_mail(client, session):
    record_event(client, create_student(client))

    assert list_deliveries(session) == []


def test_mail_failure_rolls_back_the_whole_check_in(client, student, session, monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError

    monkeypatch.setattr("kitayo.attendance.service.enqueue_attendance_mail", raise_error)
    with pytest.raises(RuntimeError):
        post_event(client, student)

    assert (count_rows(session, AttendanceEvent), count_rows(session, PointEntry)) == (0, 0)


@pytest.mark.parametrize("offset_seconds", [0, 119, -119])
def test_second_tap_within_duplicate_window_creates_no_event(client, student, session, offset_seconds):
    record_event(client, student)

    response = post_event(client, student, "leave", START_TIME + timedelta(seconds=offset_seconds))

    assert get_error(response) == (409, "duplicate_event", None)
    assert_recorded_once(session)


def test_tap_at_end_of_duplicate_window_is_recorded(client, student):
    record_event(client, student)

    assert post_event(client, student, "leave", START_TIME + timedelta(minutes=2)).status_code == 201


def test_duplicate_window_of_zero_accepts_every_tap(client, student):
    client.patch("/school", json={"dupWindowMin": 0})
    record_event(client, student)

    assert post_event(client, student, "leave").status_code == 201


def test_concurrent_taps_on_several_tablets_create_one_event(client, student, session):
    responses = run_concurrently(*[partial(post_event, client, student)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert_recorded_once(session)


def test_concurrent_resends_create_one_event(client, student, session):
    responses = run_concurrently(*[partial(post_event, client, student, id=str(uuid4()))] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert_recorded_once(session)


def test_resend_three_minutes_later_returns_the_first_event(client, student, session, clock):
    event = record_event(client, student)
    clock.advance(minutes=3)

    assert read_json(post_event(client, student, id=event["id"]))["event"] == event
    assert_recorded_once(session)


def test_resend_after_student_was_deleted_changes_nothing(client, student):
    event = record_event(client, student)
    client.delete(f"/students/{student['id']}")

    assert read_json(post_event(client, student, id=event["id"])) == {"event": None, "student": None}


def test_refused_event_can_be_resent_for_another_student(client, student):
    event_id = str(uuid4())
    assert get_error(post_event(client, {"id": str(uuid4())}, id=event_id)) == (404, "not_found", None)

    assert post_event(client, student, id=event_id).status_code == 201


def test_time_more_than_one_day_ahead_is_refused(client, student):
    response = post_event(client, student, at=START_TIME + timedelta(days=1, seconds=1))

    assert get_error(response) == (422, "time_in_future", "at")
    assert get_student(client, student)["lastEventAt"] is None


@pytest.mark.parametrize(
    ("at", "code"),
    [
        ("0001-01-01T00:00:00+09:00", "out_of_range"),
        ("9999-12-31T23:59:59-09:00", "out_of_range"),
        ("2027-01-18T16:00:00", "invalid_value"),
    ],
)
def test_unusable_time_gives_field_error(client, student, at, code):
    body = {"id": str(uuid4()), "studentId": student["id"], "type": "arrive", "at": at}

    assert get_error(client.post("/events", json=body)) == (422, code, "at")


def test_pages_list_every_event_once_newest_first(client, student):
    events = [record_event(client, student, at=START_TIME - timedelta(days=offset)) for offset in range(3)]

    first_page = read_json(client.get("/events", params={"limit": 2}))
    last_page = read_json(client.get("/events", params={"limit": 2, "cursor": first_page["nextCursor"]}))

    assert first_page["items"] + last_page["items"] == events
    assert last_page["nextCursor"] is None


def test_malformed_cursor_gives_field_error(client):
    assert get_error(client.get("/events", params={"cursor": "x"})) == (422, "invalid_value", "cursor")
