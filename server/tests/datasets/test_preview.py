import pytest

from kitayo.datasets import report
from tests.datasets.support import DATASETS, export_rows, get_counts, import_file, import_lines, post_file
from tests.support import create_student, get_error, read_json

HOLIDAYS = "国民の祝日・休日月日,国民の祝日・休日名称\r\n1955/1/1,元日\r\n2027/1/11,成人の日\r\n".encode(
    "cp932"
)


def test_dry_run_reports_what_the_commit_does_and_stores_nothing(client):
    create_student(client, "A", studentNo="1")
    lines = ["studentNo,name,guardianEmail", "1,A,a@example.com", "2,B,", "3,C,nobody"]

    preview = import_lines(client, "students", *lines, dry_run=True)

    assert export_rows(client, "students", "name", "guardianEmail") == [("A", "")]
    assert get_counts(preview) == (1, 1, 0)
    assert preview == import_lines(client, "students", *lines)


def test_preview_lists_each_column_with_its_field_and_first_value(client):
    result = import_lines(client, "students", "氏名,学年,電話,,", "A,,03,,", "B,小5,06,,", dry_run=True)

    assert result["columns"] == [
        {"header": "氏名", "field": "name", "sample": "A"},
        {"header": "学年", "field": "grade", "sample": "小5"},
        {"header": "電話", "field": None, "sample": "03"},
    ]


def test_unrecognized_headers_leave_required_fields_missing(client):
    result = import_file(client, "schedule", HOLIDAYS, dry_run=True)

    assert (result["missingFields"], result["rowCount"]) == (["title", "start"], 2)
    assert result["encoding"] == "Shift-JIS"
    assert get_error(post_file(client, "schedule", HOLIDAYS)) == (422, "csv_column_missing", "title")


def test_assigned_columns_import_dates_as_all_day_items(client):
    import_file(client, "schedule", HOLIDAYS, columnFields=["start", "title"])

    assert export_rows(client, "schedule", "title", "start", "end", "allDay") == [
        ("元日", "1955-01-01", "1955-01-01", "true"),
        ("成人の日", "2027-01-11", "2027-01-11", "true"),
    ]


@pytest.mark.parametrize("fields", [["title", "title"], ["grade", "title"], ["start", "title", "notes"]])
def test_impossible_assignment_is_refused(client, fields):
    response = post_file(client, "schedule", HOLIDAYS, columnFields=fields)

    assert get_error(response) == (422, "invalid_value", "options.columnFields")


def test_options_that_are_not_json_are_refused(client):
    response = client.post("/import/students", files={"file": b"name\nA"}, data={"options": "{"})

    assert get_error(response)[:2] == (422, "invalid_value")


def test_error_list_is_truncated_but_counted_in_full(client, monkeypatch):
    monkeypatch.setattr(report, "MAX_LISTED_COUNT", 2)

    result = import_lines(client, "students", "studentNo,name", "1,", "2,", "3,")

    assert (len(result["errors"]), result["errorCount"]) == (2, 3)


@pytest.mark.parametrize("language", ["ja", "en"])
@pytest.mark.parametrize("dataset", DATASETS)
def test_every_column_of_a_template_is_recognized(client, dataset, language):
    template = client.get(f"/import/{dataset}/template", params={"language": language}).content

    result = read_json(post_file(client, dataset, template, dry_run=True))

    assert [column["field"] for column in result["columns"]] == result["assignableFields"]
