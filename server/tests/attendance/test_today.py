from datetime import datetime, timedelta

import pytest

from tests.attendance.support import close_school, create_expected_student, get_names, get_today
from tests.support import START_TIME, create_student, parse_jst, record_event

HOUR = timedelta(hours=1)


def test_students_are_listed_by_their_latest_visit(client):
    returned, departed = create_student(client, "山田 太郎"), create_student(client, "佐藤 花子")
    for student in (returned, departed):
        record_event(client, student, "arrive", START_TIME - 2 * HOUR)
        record_event(client, student, "leave", START_TIME - HOUR)
    arrival = record_event(client, returned, "arrive")

    today = get_today(client)

    assert [(visit["name"], visit["arrivalEventId"]) for visit in today["present"]] == [
        ("山田 太郎", arrival["id"])
    ]
    assert [(visit["name"], visit["arrivedAt"], visit["leftAt"]) for visit in today["left"]] == [
        ("佐藤 花子", "2027-01-18T05:00:00Z", "2027-01-18T06:00:00Z")
    ]


def test_departure_without_arrival_counts_as_attendance(client):
    record_event(client, create_expected_student(client), "leave")

    today = get_today(client)

    assert (today["left"][0]["arrivedAt"], today["expected"]) == (None, [])


@pytest.mark.parametrize(("time", "expected"), [("17:14:59", False), ("17:15", True)])
def test_expected_student_is_late_after_alert_minutes(client, clock, time, expected):
    create_expected_student(client)
    clock.set_time(parse_jst(f"2027-01-18 {time}"))

    assert get_today(client)["expected"][0]["isLate"] is expected


def test_inactive_student_and_other_weekday_are_not_expected(client):
    create_expected_student(client, active=False)
    create_student(client, "佐藤 花子", expectedDays=[{"weekday": 2, "startTime": "17:00"}])

    assert get_today(client)["expected"] == []


def test_nobody_is_expected_on_closed_day(client):
    create_expected_student(client)
    close_school(client)

    today = get_today(client)

    assert (today["isClosed"], today["expected"]) == (True, [])


def test_absent_student_is_not_expected_until_unmarked(client):
    path = f"/students/{create_expected_student(client)['id']}/absences/2027-01-18"

    client.put(path)
    marked = get_today(client)
    client.delete(path)
    unmarked = get_today(client)

    assert (get_names(marked["absent"]), marked["expected"]) == (["山田 太郎"], [])
    assert (unmarked["absent"], get_names(unmarked["expected"])) == ([], ["山田 太郎"])


def test_absent_student_who_arrives_is_present(client):
    student = create_expected_student(client)
    client.put(f"/students/{student['id']}/absences/2027-01-18")
    record_event(client, student)

    today = get_today(client)

    assert (get_names(today["present"]), today["absent"]) == (["山田 太郎"], [])


def test_yesterday_visit_without_departure_is_missed_check_out(client, clock):
    without_departure, with_departure = (
        create_student(client, "山田 太郎"),
        create_student(client, "佐藤 花子"),
    )
    record_event(client, without_departure)
    record_event(client, with_departure)
    record_event(client, with_departure, "leave", parse_jst("2027-01-19 00:10"))
    clock.advance(days=1)

    today = get_today(client)

    assert (get_names(today["missedCheckOuts"]), today["present"], today["left"]) == (["山田 太郎"], [], [])


def test_last_kiosk_contact_is_reported(client, clock):
    client.post("/today/kiosk-contact")
    clock.advance(hours=1)
    client.post("/today/kiosk-contact")
    clock.advance(hours=1)

    assert datetime.fromisoformat(get_today(client)["kioskLastContactAt"]) == START_TIME + HOUR
