import hashlib

import pytest

from tests.support import PASSWORD, PIN, get_error, read_json


def patch_school(client, **fields):
    return client.patch("/school", json=fields)


def verify_pin(client, pin):
    return client.post("/school/verify-pin", json={"pin": pin})


def test_new_school_has_defaults(client):
    defaults = {"timeZone": "Asia/Tokyo", "pointsPerArrival": 1, "dupWindowMin": 2, "lateAlertMinutes": 15}

    assert read_json(client.get("/school")).items() >= defaults.items()


def test_operator_cannot_create_second_school(client):
    response = client.post("/school", json={"name": "二号館", "kioskPin": PIN})

    assert get_error(response) == (409, "school_exists", None)


def test_update_changes_only_the_sent_fields(client):
    school = read_json(client.get("/school"))

    assert read_json(patch_school(client, notifyLeave=False)) == {**school, "notifyLeave": False}


def test_update_replaces_the_pin(client):
    read_json(patch_school(client, kioskPin="9876"))

    assert (verify_pin(client, PIN).status_code, verify_pin(client, "9876").status_code) == (403, 204)


def test_prefecture_is_stored_by_name_with_coordinates(client):
    school = read_json(patch_school(client, prefecture="13"))

    assert (school["prefecture"], round(school["lat"]), round(school["lon"])) == ("東京都", 36, 140)


@pytest.mark.parametrize(("prefecture", "expected"), [("Hokkaido", "017010"), ("東京都", None), ("", None)])
def test_forecast_area_lasts_until_prefecture_changes(client, prefecture, expected):
    read_json(patch_school(client, prefecture="北海道", forecastArea="017010"))

    assert read_json(patch_school(client, prefecture=prefecture))["forecastArea"] == expected


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"prefecture": "武蔵"}, "unknown_prefecture"),
        ({"forecastArea": "017010", "prefecture": "東京都"}, "unknown_forecast_area"),
        ({"timeZone": "Asia"}, "invalid_value"),
        ({"replyTo": "info"}, "invalid_email"),
        ({"pointsPerArrival": 10**30}, "out_of_range"),
    ],
)
def test_invalid_update_names_the_field(client, fields, code):
    assert get_error(patch_school(client, **fields)) == (422, code, next(iter(fields)))


def test_pin_hash_can_be_checked_offline(client):
    salt, digest = read_json(client.get("/school"))["kioskPinHash"].split(":")

    assert digest == hashlib.sha256(f"{salt}{PIN}".encode()).hexdigest()


def test_correct_pin_is_refused_after_five_wrong_ones(client):
    statuses = [verify_pin(client, "0000").status_code for _ in range(5)]

    assert [*statuses, verify_pin(client, PIN).status_code] == [403] * 5 + [429]


@pytest.mark.parametrize("proof", [{"currentPin": PIN}, {"password": PASSWORD}])
def test_pin_changes_with_current_pin_or_password(client, proof):
    read_json(client.post("/school/change-pin", json={"newPin": "9876", **proof}))

    assert (verify_pin(client, PIN).status_code, verify_pin(client, "9876").status_code) == (403, 204)


@pytest.mark.parametrize(
    ("proof", "expected"),
    [
        ({"currentPin": "0000"}, (403, "wrong_pin", "currentPin")),
        ({"password": "wrong"}, (403, "wrong_password", "password")),
        ({}, (422, "required", "currentPin")),
    ],
)
def test_pin_change_without_proof_is_refused(client, proof, expected):
    assert get_error(client.post("/school/change-pin", json={"newPin": "9876", **proof})) == expected
