from uuid import uuid4

import pytest

from kitayo.students.grades import suggest_next_grade
from tests.support import create_student, get_student, read_json, record_event


def create_promotion_body(client):
    groups = read_json(client.get("/promotions/preview"))["groups"]
    changes = [
        {"studentIds": group["studentIds"], "fromGrade": group["grade"], "toGrade": group["nextGrade"]}
        for group in groups
        if group["suggestedAction"] == "promote"
    ]
    return {"id": str(uuid4()), "gradeChanges": changes}


@pytest.mark.parametrize(
    ("grade", "expected"),
    [
        ("年長", "小1"),
        ("小5", "小6"),
        ("小6", "中1"),
        ("中3", "高1"),
        ("小学6年生", "中学1年生"),
        ("中学校3年", "高校1年"),
        ("高校2年", "高校3年"),
        ("小六", "中一"),
        ("Grade 9", "Grade 10"),
    ],
)
def test_next_grade_keeps_the_spelling(grade, expected):
    assert suggest_next_grade(grade) == ("promote", expected)


@pytest.mark.parametrize("grade", ["高3", "高校3年生", "G12"])
def test_final_grade_graduates(grade):
    assert suggest_next_grade(grade) == ("graduate", None)


@pytest.mark.parametrize("grade", [None, "3年", "中4", "初級", "Grade 13"])
def test_unknown_grade_is_left_to_operator(grade):
    assert suggest_next_grade(grade) == ("undecided", None)


def test_preview_lists_active_grades_in_school_order(client):
    for index, grade in enumerate([None, "高3", "初級", "中1", "小学6年"]):
        create_student(client, f"生徒{index}", grade=grade)
    create_student(client, grade="小1", active=False)

    groups = read_json(client.get("/promotions/preview"))["groups"]

    assert [group["grade"] for group in groups] == ["小学6年", "中1", "高3", "初級", None]


def test_each_student_moves_up_one_grade(client):
    students = [create_student(client, grade, grade=grade) for grade in ("小5", "小6", "中1")]

    read_json(client.post("/promotions", json=create_promotion_body(client)))

    assert [get_student(client, student)["grade"] for student in students] == ["小6", "中1", "中2"]


def test_resend_returns_first_result(client):
    create_student(client, grade="小5")
    body = create_promotion_body(client)

    first_result, second_result = (read_json(client.post("/promotions", json=body)) for _ in range(2))

    assert first_result == second_result
    assert read_json(client.get("/promotions/preview"))["lastPromotedAt"] == first_result["appliedAt"]


def test_same_preview_applied_on_two_devices_promotes_once(client):
    student = create_student(client, grade="小5")
    bodies = [create_promotion_body(client), create_promotion_body(client)]

    counts = [read_json(client.post("/promotions", json=body))["promotedCount"] for body in bodies]

    assert (counts, get_student(client, student)["grade"]) == ([1, 0], "小6")


def test_withdrawn_student_keeps_grade_and_history(client):
    student = create_student(client, grade="小5")
    event = record_event(client, student)

    client.post(
        "/promotions", json={**create_promotion_body(client), "deactivatedStudentIds": [student["id"]]}
    )

    updated = get_student(client, student)
    assert (updated["active"], updated["grade"]) == (False, "小5")
    assert read_json(client.get("/events"))["items"] == [event]
