from datetime import timedelta
from uuid import uuid4

import pytest

from tests.points.support import add_points, post_points
from tests.support import START_TIME, create_student, get_error, get_student, read_json


@pytest.fixture
def student(client):
    return create_student(client)


def test_manual_entry_is_added_to_total(client, student):
    result = read_json(post_points(client, student, 5, reason="漢字テスト満点"), 201)

    assert result["student"]["pointsTotal"] == 5
    assert (result["entry"]["kind"], result["entry"]["reason"]) == ("manual", "漢字テスト満点")


def test_spending_can_make_total_negative(client, student):
    add_points(client, student, 5)
    add_points(client, student, -1000)

    assert get_student(client, student)["pointsTotal"] == -995


@pytest.mark.parametrize("amount", [0, 1001, -1001, 10**30])
def test_amount_outside_range_is_refused(client, student, amount):
    assert get_error(post_points(client, student, amount)) == (422, "out_of_range", "amount")


def test_time_more_than_one_day_ahead_is_refused(client, student):
    response = post_points(client, student, 5, at=START_TIME + timedelta(days=2))

    assert get_error(response) == (422, "time_in_future", "at")


def test_resent_entry_counts_once(client, student):
    entry = add_points(client, student, 5)

    result = read_json(post_points(client, student, 5, id=entry["id"]), 200)

    assert result["student"]["pointsTotal"] == 5


def test_resend_does_not_restore_deleted_entry(client, student):
    entry = add_points(client, student, 5)
    client.delete(f"/points/{entry['id']}")

    result = read_json(post_points(client, student, 5, id=entry["id"]), 200)

    assert (result["entry"], result["student"]["pointsTotal"]) == (None, 0)


def test_update_changes_total_and_keeps_omitted_fields(client, student):
    entry = add_points(client, student, 5, reason="宿題")

    result = read_json(client.patch(f"/points/{entry['id']}", json={"amount": 3}))

    assert result["entry"] == {**entry, "amount": 3}
    assert result["student"]["pointsTotal"] == 3


def test_entry_for_unknown_student_is_refused(client):
    assert get_error(post_points(client, {"id": str(uuid4())}, 5))[:2] == (404, "not_found")


def test_list_pages_through_one_student_newest_first(client, student):
    add_points(client, create_student(client, "別の 生徒"), 9)
    for amount in (1, 2, 3):
        add_points(client, student, amount, at=START_TIME + timedelta(minutes=amount))
    parameters = {"studentId": student["id"], "limit": 2}

    first_page = read_json(client.get("/points", params=parameters))
    last_page = read_json(client.get("/points", params={**parameters, "cursor": first_page["nextCursor"]}))

    assert [entry["amount"] for entry in first_page["items"] + last_page["items"]] == [3, 2, 1]
    assert last_page["nextCursor"] is None
