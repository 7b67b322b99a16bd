from datetime import date

import pytest

from kitayo.schedule.service import is_school_closed
from tests.schedule.support import build_item, create_item, list_items
from tests.support import get_error, read_json


@pytest.mark.parametrize("start", ["2027-01-12T17:00", "2027-01-12T08:00:00Z", "2027-01-12T00:00:00-08:00"])
def test_start_is_returned_in_school_time(client, start):
    assert create_item(client, start=start)["start"] == "2027-01-12T17:00:00+09:00"


@pytest.mark.parametrize("value", ["2027-01-12", "2027-01-12T23:30:00-08:00", "2027-01-12T00:00:00+14:00"])
def test_all_day_item_keeps_the_date_as_written(client, value):
    item = create_item(client, start=value, end=value, allDay=True)
    assert item["start"] == item["end"] == "2027-01-12T00:00:00+09:00"


def test_all_day_date_is_kept_when_the_school_time_zone_changes(client):
    create_item(client, start="2027-01-12", end="2027-01-12", allDay=True)
    read_json(client.patch("/school", json={"timeZone": "America/Los_Angeles"}))
    assert [item["start"] for item in list_items(client, "2027-01-12", "2027-01-12")] == [
        "2027-01-12T00:00:00-08:00"
    ]


def test_create_with_end_before_start_is_refused(client):
    response = client.post("/schedule", json=build_item(end="2027-01-12T16:59"))
    assert get_error(response) == (422, "end_before_start", "end")
    assert list_items(client) == []


def test_end_may_equal_start(client):
    item = create_item(client, end="2027-01-12T17:00")
    assert item["end"] == item["start"]


def test_update_that_moves_start_past_the_stored_end_is_refused(client):
    item = create_item(client)
    response = client.patch(f"/schedule/{item['id']}", json={"start": "2027-01-12T19:00"})
    assert get_error(response) == (422, "end_before_start", "end")
    assert list_items(client) == [item]


def test_update_keeps_omitted_fields(client):
    item = create_item(client, category="授業", notes="教室A")
    read_json(client.patch(f"/schedule/{item['id']}", json={"title": "中2 英語"}))
    assert list_items(client) == [{**item, "title": "中2 英語"}]


def test_switching_to_all_day_drops_the_times(client):
    item = read_json(client.patch(f"/schedule/{create_item(client)['id']}", json={"allDay": True}))
    assert item["start"] == item["end"] == "2027-01-12T00:00:00+09:00"


def test_resend_after_delete_creates_nothing(client):
    body = build_item()
    read_json(client.post("/schedule", json=body), 201)
    assert client.delete(f"/schedule/{body['id']}").status_code == 204
    assert read_json(client.post("/schedule", json=body)) is None
    assert list_items(client) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"title": " "}, ("required", "title")),
        ({"title": "あ" * 101}, ("too_long", "title")),
        ({"notes": "a\x00"}, ("invalid_value", "notes")),
        ({"start": "0001-01-01T00:00:00+14:00"}, ("out_of_range", "start")),
        ({"end": "9999-12-31T23:59:59-12:00"}, ("out_of_range", "end")),
    ],
)
def test_invalid_field_is_refused(client, fields, expected):
    assert get_error(client.post("/schedule", json=build_item(**fields))) == (422, *expected)


@pytest.mark.parametrize(
    ("start", "end", "all_day", "expected_days"),
    [
        ("2027-01-11", "2027-01-13", True, [11, 12, 13]),
        ("2027-01-12T00:30", "2027-01-12T23:30", False, [12]),
        ("2027-01-12T22:00", "2027-01-13T00:00", False, [12]),
        ("2027-01-12T22:00", "2027-01-13T00:01", False, [12, 13]),
        ("2027-01-12T00:00", "2027-01-12T00:00", False, [12]),
    ],
)
def test_item_is_listed_on_the_dates_that_it_occupies(client, start, end, all_day, expected_days):
    create_item(client, start=start, end=end, allDay=all_day)
    days = [day for day in range(10, 15) if list_items(client, f"2027-01-{day}", f"2027-01-{day}")]
    assert days == expected_days


def test_list_without_range_returns_every_item_by_start(client):
    later_item = create_item(client)
    earlier_item = create_item(client, start="1955-01-01", end="1955-01-01", allDay=True)
    assert read_json(client.get("/schedule"))["items"] == [earlier_item, later_item]


def test_holidays_of_a_range_across_the_year_end_have_both_languages(client):
    response = client.get("/schedule", params={"from": "2026-12-27", "to": "2027-01-11"})
    assert read_json(response)["holidays"] == [
        {"date": "2027-01-01", "name": {"ja": "元日", "en": "New Year's Day"}},
        {"date": "2027-01-11", "name": {"ja": "成人の日", "en": "Coming of Age Day"}},
    ]


def test_categories_are_listed_by_frequency(client):
    for category in ["テスト", "授業", "", "授業"]:
        create_item(client, category=category)
    assert read_json(client.get("/schedule/categories"))["items"] == ["授業", "テスト"]


def test_school_is_closed_only_on_the_dates_of_its_own_closed_items(client, other_client, school, session):
    create_item(client, start="2027-01-13", end="2027-01-14", allDay=True, closed=True)
    create_item(client, start="2027-01-12", end="2027-01-12", allDay=True)
    create_item(other_client, start="2027-01-15", end="2027-01-15", allDay=True, closed=True)
    closed_days = [day for day in range(11, 17) if is_school_closed(session, school.id, date(2027, 1, day))]
    assert closed_days == [13, 14]
