from datetime import timedelta
from uuid import UUID

import pytest

from kitayo.attendance.statistics import MAX_BALANCE_SAMPLES
from kitayo.points.models import PointEntry, PointKind
from tests.points.support import add_points
from tests.support import START_TIME, create_student, parse_jst, read_json, record_event


@pytest.fixture
def student(client):
    return create_student(client)


def get_statistics(client, student):
    return read_json(client.get(f"/students/{student['id']}/statistics"))


def get_attended_weeks(client, student):
    weeks = get_statistics(client, student)["weeks"]
    return {week["weekStart"]: week["arrivalCount"] for week in weeks if week["arrivalCount"]}


def test_new_student_has_twelve_empty_weeks(client, student):
    statistics = get_statistics(client, student)

    assert [week["arrivalCount"] for week in statistics["weeks"]] == [0] * 12
    assert [week["weekStart"] for week in statistics["weeks"][::11]] == ["2026-11-02", "2027-01-18"]
    assert (statistics["arrivedTodayAt"], statistics["balances"]) == (None, [])


@pytest.mark.parametrize(
    ("arrival_time", "expected_weeks"),
    [
        ("2027-01-18 08:30", {"2027-01-18": 1}),
        ("2027-01-18 00:10", {"2027-01-11": 1}),
        ("2026-11-02 04:00", {"2026-11-02": 1}),
        ("2026-11-01 20:00", {}),
    ],
)
def test_arrival_counts_in_the_week_of_its_attendance_day(client, student, arrival_time, expected_weeks):
    record_event(client, student, "arrive", parse_jst(arrival_time))

    assert get_attended_weeks(client, student) == expected_weeks


def test_departures_are_not_counted(client, student):
    for day in ("2027-01-12", "2027-01-14"):
        record_event(client, student, "arrive", parse_jst(f"{day} 17:00"))
        record_event(client, student, "leave", parse_jst(f"{day} 18:00"))

    assert get_attended_weeks(client, student) == {"2027-01-11": 2}


def test_arrival_of_today_is_reported_after_the_departure(client, student):
    arrival = record_event(client, student, "arrive", parse_jst("2027-01-18 13:00"))
    record_event(client, student, "leave", parse_jst("2027-01-18 15:00"))

    assert get_statistics(client, student)["arrivedTodayAt"] == arrival["at"]


def test_balances_accumulate_in_time_order(client, student):
    add_points(client, student, -8, at=START_TIME)
    add_points(client, student, 5, at=START_TIME - timedelta(days=1))

    assert [sample["balance"] for sample in get_statistics(client, student)["balances"]] == [5, -3]


@pytest.mark.parametrize("entry_count", [120, 239, 2000])
def test_long_series_is_downsampled_to_exact_balances(client, school, session, student, entry_count):
    session.add_all(
        PointEntry(
            school_id=school.id,
            student_id=UUID(student["id"]),
            amount=1,
            reason="",
            kind=PointKind.IMPORT,
            at=START_TIME - timedelta(hours=index),
        )
        for index in range(entry_count)
    )
    session.commit()

    balances = [sample["balance"] for sample in get_statistics(client, student)["balances"]]

    assert MAX_BALANCE_SAMPLES / 2 <= len(balances) <= MAX_BALANCE_SAMPLES + 1
    assert (balances[0], balances[-1]) == (1, entry_count)
    assert balances == sorted(balances)
