from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from kitayo.attendance.models import AttendanceEvent
from kitayo.mail.models import Delivery, DeliveryStatus
from tests.points.support import add_points
from tests.support import START_TIME, create_student, parse_jst, read_json, record_event


@pytest.fixture
def student(client):
    return create_student(client)


def read_all_pages(client, student, limit=50):
    items, parameters = [], {"limit": limit}
    while True:
        page = read_json(client.get(f"/students/{student['id']}/history", params=parameters))
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        parameters["cursor"] = page["nextCursor"]


@pytest.mark.parametrize("limit", [1, 2, 3, 50])
def test_events_and_manual_points_are_merged_newest_first(client, student, limit):
    record_event(client, student, "arrive", parse_jst("2027-01-15 16:38"))
    record_event(client, student, "leave", parse_jst("2027-01-15 18:10"))
    add_points(client, student, 5, at=parse_jst("2027-01-15 18:05"))
    add_points(client, student, -2, at=parse_jst("2027-01-16 10:00"))

    items = read_all_pages(client, student, limit)

    assert [item.get("amount", item["type"]) for item in items] == [-2, "leave", 5, "arrive"]


def test_items_with_equal_times_appear_once_across_pages(client, student):
    expected_ids = [add_points(client, student, 1)["id"] for _ in range(4)]
    expected_ids.append(record_event(client, student)["id"])

    assert sorted(item["id"] for item in read_all_pages(client, student, 2)) == sorted(expected_ids)


@pytest.mark.parametrize(
    ("arrival_time", "departure_time", "expected_minutes"),
    [
        ("2027-01-15 16:38:50", "2027-01-15 18:10:05", 92),
        ("2027-01-15 21:00", "2027-01-16 00:10", 190),
        ("2027-01-15 21:00", "2027-01-16 04:00", None),
    ],
)
def test_stay_is_measured_within_one_attendance_day_across_pages(
    client, student, arrival_time, departure_time, expected_minutes
):
    record_event(client, student, "arrive", parse_jst(arrival_time))
    record_event(client, student, "leave", parse_jst(departure_time))

    departure, arrival = read_all_pages(client, student, limit=1)

    assert departure["stayMinutes"] == expected_minutes
    assert arrival["isCheckOutMissing"] == (expected_minutes is None)


@pytest.mark.parametrize(("current_time", "expected"), [("03:59", False), ("04:00", True)])
def test_check_out_is_missing_once_presence_has_expired(client, clock, student, current_time, expected):
    record_event(client, student, "arrive", START_TIME)
    clock.set_time(parse_jst(f"2027-01-19 {current_time}"))

    assert read_all_pages(client, student)[0]["isCheckOutMissing"] == expected


def test_arrival_followed_by_another_arrival_has_no_check_out(client, student):
    record_event(client, student, "arrive", START_TIME - timedelta(hours=3))
    record_event(client, student, "arrive", START_TIME)

    assert [item["isCheckOutMissing"] for item in read_all_pages(client, student)] == [False, True]


def test_automatic_points_are_listed_once_their_event_is_gone(client, session, student):
    record_event(client, student)
    session.execute(delete(AttendanceEvent))
    session.commit()

    assert [(item["type"], item["kind"]) for item in read_all_pages(client, student)] == [("points", "auto")]


def test_event_without_mail_has_no_mail_status(client, student):
    record_event(client, student)

    assert read_all_pages(client, student)[0]["mailStatus"] is None


@pytest.mark.parametrize(
    ("statuses", "expected"),
    [(("sent", "bounced"), "bounced"), (("queued", "sent"), "queued"), (("sent", "cancelled"), "sent")],
)
def test_mail_status_summarizes_the_deliveries(client, session, statuses, expected):
    student = create_student(client, emails=["mother@example.com", "father@example.com"])
    record_event(client, student)
    for delivery, status in zip(session.scalars(select(Delivery)).all(), statuses, strict=True):
        delivery.status = DeliveryStatus(status)
    session.commit()

    assert read_all_pages(client, student)[0]["mailStatus"] == expected
