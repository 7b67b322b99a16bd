import pytest

from tests.datasets.support import DATASETS, export_file, export_rows, import_lines, reset_dataset
from tests.points.support import add_points
from tests.schedule.support import create_item
from tests.support import PIN, create_student, get_error, get_student, read_json, record_event

FULL_COUNTS = {"students": 1, "contacts": 1, "schedule": 1, "points": 2, "attendance": 1}


def fill_school(client):
    student = create_student(client, "A", studentNo="1", emails=["a@example.com"])
    record_event(client, student)
    add_points(client, student, -5, reason="=1+1")
    create_item(client)
    return student


@pytest.mark.parametrize(
    ("dataset", "header"),
    [
        (
            "students",
            "studentNo,name,reading,grade,guardianName,guardianEmail,relation,notify,notes,active,expectedDays",
        ),
        ("contacts", "studentNo,guardianName,guardianEmail,relation,notify,name"),
        ("schedule", "title,start,end,allDay,category,notes,closed,series"),
        ("points", "studentNo,amount,reason,at,name"),
        ("attendance", "studentNo,type,at,name"),
    ],
)
def test_export_holds_only_the_header_when_the_data_is_another_schools(client, other_client, dataset, header):
    fill_school(other_client)

    assert export_file(client, dataset) == f"\ufeff{header}\r\n".encode()


def test_export_escapes_formulas_but_not_negative_amounts(client):
    fill_school(client)

    assert ("-5", "'=1+1") in export_rows(client, "points", "amount", "reason")


def test_import_does_not_match_the_students_of_another_school(client, other_client):
    fill_school(other_client)

    result = import_lines(client, "points", "studentNo,amount,at", "1,5,2027/1/5")

    assert result["errors"][0]["code"] == "student_not_found"


@pytest.mark.parametrize("dataset", DATASETS)
def test_reset_clears_only_its_own_records(client, other_client, dataset):
    fill_school(client)
    fill_school(other_client)
    cleared = ("students", "contacts", "points", "attendance") if dataset == "students" else (dataset,)

    assert reset_dataset(client, dataset) == FULL_COUNTS | dict.fromkeys(cleared, 0)
    assert read_json(other_client.get("/datasets")) == FULL_COUNTS
    assert len(read_json(client.get("/messages"))["items"]) == 1


@pytest.mark.parametrize(("dataset", "expected"), [("attendance", ("out", -4)), ("points", ("in", 0))])
def test_reset_recomputes_presence_and_total(client, dataset, expected):
    student = fill_school(client)

    reset_dataset(client, dataset)

    student = get_student(client, student)
    assert (student["presence"], student["pointsTotal"]) == expected


@pytest.mark.parametrize(
    ("body", "error"),
    [
        ({"confirmation": "reset", "pin": PIN}, (422, "invalid_value", "confirmation")),
        ({"confirmation": "RESET", "pin": "0000"}, (403, "wrong_pin", "pin")),
    ],
)
def test_reset_needs_the_word_and_the_pin(client, body, error):
    fill_school(client)

    assert get_error(client.post("/reset/students", json=body)) == error
    assert read_json(client.get("/datasets")) == FULL_COUNTS
