import pytest

from tests.schedule.support import build_item, create_item, list_items
from tests.support import get_error, read_json


@pytest.fixture
def series(client):
    """Lessons at 17:00 on 12, 19 and 26 January and 2 February."""
    create_item(client, repeatUntil="2027-02-02")
    return list_items(client)


def list_starts(client):
    return [item["start"][5:16] for item in list_items(client)]


def update_item(client, item, scope, **fields):
    read_json(client.patch(f"/schedule/{item['id']}", params={"scope": scope}, json=fields))


def test_series_repeats_weekly_up_to_and_including_the_last_date(client, series):
    assert list_starts(client) == ["01-12T17:00", "01-19T17:00", "01-26T17:00", "02-02T17:00"]


def test_series_keeps_its_time_of_day_across_a_daylight_saving_change(client):
    read_json(client.patch("/school", json={"timeZone": "America/New_York"}))
    create_item(client, start="2027-03-09T17:00", end="2027-03-09T18:00", repeatUntil="2027-03-16")
    starts = [item["start"] for item in list_items(client)]
    assert starts == ["2027-03-09T17:00:00-05:00", "2027-03-16T17:00:00-04:00"]


def test_resent_series_adds_no_occurrence(client, series):
    read_json(client.post("/schedule", json=build_item(id=series[0]["id"], repeatUntil="2027-02-02")))
    assert list_items(client) == series


@pytest.mark.parametrize("repeat_until", ["2027-01-11", "2029-01-13"])
def test_repeat_until_outside_two_years_from_start_is_refused(client, repeat_until):
    response = client.post("/schedule", json=build_item(repeatUntil=repeat_until))
    assert get_error(response) == (422, "out_of_range", "repeatUntil")


@pytest.mark.parametrize(("scope", "expected_indexes"), [("this", [1]), ("following", [1, 2, 3])])
def test_update_changes_the_occurrences_in_scope(client, series, scope, expected_indexes):
    update_item(client, series[1], scope, title="補講")
    assert [item["seriesIndex"] for item in list_items(client) if item["title"] == "補講"] == expected_indexes


@pytest.mark.parametrize(("scope", "remaining_indexes"), [("this", [0, 2, 3]), ("following", [0])])
def test_delete_removes_the_occurrences_in_scope(client, series, scope, remaining_indexes):
    client.delete(f"/schedule/{series[1]['id']}", params={"scope": scope})
    assert [item["seriesIndex"] for item in list_items(client)] == remaining_indexes


def test_following_occurrences_move_to_the_new_weekday_and_time(client, series):
    update_item(client, series[2], "following", start="2027-01-28T19:00", end="2027-01-28T20:00")
    assert list_starts(client) == ["01-12T17:00", "01-19T17:00", "01-28T19:00", "02-04T19:00"]
    assert list_items(client)[-1]["end"] == "2027-02-04T20:00:00+09:00"


def test_resent_move_past_an_earlier_occurrence_changes_nothing(client, series):
    times = {"start": "2027-01-18T19:00", "end": "2027-01-18T20:00"}
    update_item(client, series[2], "following", **times)
    expected_items = list_items(client)
    update_item(client, series[2], "following", **times)
    assert list_items(client) == expected_items


def test_following_update_keeps_individual_changes_to_other_fields(client, series):
    update_item(client, series[3], "this", notes="小テスト", start="2027-02-02T16:00")
    update_item(client, series[0], "following", title="中2 数学 発展")
    last_item = list_items(client)[-1]
    assert (last_item["notes"], last_item["start"]) == ("小テスト", "2027-02-02T16:00:00+09:00")


def test_following_scope_on_a_single_item_leaves_other_single_items(client):
    item, other_item = create_item(client), create_item(client)
    client.delete(f"/schedule/{item['id']}", params={"scope": "following"})
    assert list_items(client) == [other_item]
