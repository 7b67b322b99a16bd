import json
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import update

from kitayo.students.models import Guardian
from tests.support import (
    START_TIME,
    create_student,
    get_error,
    get_student,
    read_json,
    record_event,
    run_concurrently,
)


def post_student(client, **fields):
    # json.dumps escapes a lone surrogate, which the client's own encoder refuses.
    content = json.dumps({"id": str(uuid4()), "name": "山田 太郎", **fields})
    return client.post("/students", content=content, headers={"Content-Type": "application/json"})


def patch_student(client, student, **fields):
    return client.patch(f"/students/{student['id']}", json=fields)


def list_names(client, **params):
    return [student["name"] for student in read_json(client.get("/students", params=params))["items"]]


def test_name_keeps_its_characters_while_number_and_grade_are_normalized(client):
    student = create_student(client, " 髙橋　一郎 ", studentNo="００１２", grade="小５")

    assert (student["name"], student["studentNo"], student["grade"]) == ("髙橋　一郎", "0012", "小5")


def test_blank_number_is_stored_as_null(client):
    assert create_student(client, studentNo="　")["studentNo"] is None


def test_roster_is_in_reading_order(client):
    for name, reading in [("加賀", "かが"), ("蒲生", "ｶﾞｲ"), ("青木", "アオキ"), ("Émile", "")]:
        create_student(client, name, reading=reading)

    assert list_names(client) == ["Émile", "青木", "蒲生", "加賀"]


def test_ids_filter_omits_missing_students(client):
    student = create_student(client)
    create_student(client, "佐藤 花子")

    assert list_names(client, ids=f"{student['id']},{uuid4()}") == ["山田 太郎"]


def test_resend_keeps_later_edits(client):
    student = create_student(client)
    patch_student(client, student, name="山田 次郎")

    assert read_json(post_student(client, id=student["id"]))["name"] == "山田 次郎"


def test_resend_does_not_restore_deleted_student(client):
    student = create_student(client)
    client.delete(f"/students/{student['id']}")

    assert read_json(post_student(client, id=student["id"])) is None
    assert list_names(client) == []


def test_student_number_is_unique(client):
    create_student(client, "佐藤 花子", studentNo="1")

    assert get_error(post_student(client, studentNo="１")) == (409, "student_no_taken", "studentNo")


@pytest.mark.parametrize(("first_number", "second_number"), [(None, None), ("1", None), (None, "2")])
def test_shared_name_requires_both_numbers(client, first_number, second_number):
    create_student(client, "山田太郎", studentNo=first_number)

    assert get_error(post_student(client, studentNo=second_number)) == (409, "duplicate_name", "name")


def test_number_cannot_be_removed_from_student_with_shared_name(client):
    create_student(client, studentNo="1")
    namesake = create_student(client, studentNo="2")

    assert get_error(patch_student(client, namesake, studentNo=None)) == (409, "duplicate_name", "name")


def test_concurrent_creates_with_one_name_store_one_student(client):
    responses = run_concurrently(*[partial(post_student, client)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("fields", "code", "field"),
    [
        ({"name": " "}, "required", "name"),
        ({"name": "あ" * 101}, "too_long", "name"),
        ({"name": "a\0b"}, "invalid_value", "name"),
        ({"reading": "あ" * 101}, "too_long", "reading"),
        ({"grade": "\ud800"}, "invalid_value", "grade"),
        ({"guardians": [{"email": "mother@"}]}, "invalid_email", "guardians.0.email"),
        ({"expectedDays": [{"weekday": 8, "startTime": "17:00"}]}, "out_of_range", "expectedDays.0.weekday"),
        ({"expectedDays": [{"weekday": 1, "startTime": "17:00"}] * 2}, "invalid_value", "expectedDays"),
    ],
)
def test_invalid_input_names_the_field(client, fields, code, field):
    assert get_error(post_student(client, **fields)) == (422, code, field)


def test_update_changes_only_the_sent_fields(client):
    student = create_student(client, grade="小5", emails=["mother@example.com"])

    assert read_json(patch_student(client, student, notes="メモ")) == {**student, "notes": "メモ"}


def test_update_refuses_null_name(client):
    response = patch_student(client, create_student(client), name=None)

    assert get_error(response) == (422, "invalid_value", "name")


def test_guardians_keep_their_ids_when_matched_by_id_or_email(client):
    student = create_student(client, emails=["a@example.com", "b@example.com", "c@example.com"])
    first_id, second_id, _ = (guardian["id"] for guardian in student["guardians"])
    guardians = [{"email": "B@example.com"}, {"id": first_id, "email": "new@example.com"}]

    updated = read_json(patch_student(client, student, guardians=guardians))

    assert [(guardian["id"], guardian["email"]) for guardian in updated["guardians"]] == [
        (second_id, "B@example.com"),
        (first_id, "new@example.com"),
    ]


@pytest.mark.parametrize(
    ("stored_name", "name", "is_kept"), [("母", "母", True), ("母", "父", False), ("", "", False)]
)
def test_guardian_with_new_email_and_no_id_is_matched_by_name(client, stored_name, name, is_kept):
    student = create_student(client, guardians=[{"name": stored_name, "email": "typo@example.com"}])

    updated = read_json(
        patch_student(client, student, guardians=[{"name": name, "email": "new@example.com"}])
    )

    assert (updated["guardians"][0]["id"] == student["guardians"][0]["id"]) is is_kept


@pytest.mark.parametrize(("email", "is_marked"), [("Mother@example.com", True), ("new@example.com", False)])
def test_bounce_marker_lasts_until_address_changes(client, session, email, is_marked):
    student = create_student(client, emails=["mother@example.com"])
    session.execute(update(Guardian).values(bounced_at=START_TIME))
    session.commit()

    updated = read_json(
        patch_student(client, student, guardians=[{**student["guardians"][0], "email": email}])
    )

    assert (updated["guardians"][0]["bouncedAt"] is not None) is is_marked


def test_repeated_guardian_id_is_refused(client):
    student = create_student(client, emails=["mother@example.com"])

    response = patch_student(client, student, guardians=student["guardians"] * 2)

    assert get_error(response) == (422, "invalid_value", "guardians")


def test_deletion_cascades_to_events(client):
    student = create_student(client, emails=["mother@example.com"])
    record_event(client, student)

    assert client.delete(f"/students/{student['id']}").status_code == 204
    assert read_json(client.get("/events"))["items"] == []


def test_expected_days_are_set_for_the_chosen_students(client):
    students = [create_student(client, f"生徒{index}") for index in range(3)]
    days = [{"weekday": 1, "startTime": "17:00"}, {"weekday": 4, "startTime": "18:30"}]

    body = {"studentIds": [students[0]["id"], students[1]["id"]], "expectedDays": days}
    read_json(client.put("/students/expected-days", json=body))

    assert [get_student(client, student)["expectedDays"] for student in students] == [days, days, []]
