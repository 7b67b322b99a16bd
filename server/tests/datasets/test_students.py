import pytest

from kitayo.datasets import bulk
from tests.datasets.support import (
    export_file,
    export_rows,
    get_counts,
    get_row_errors,
    import_file,
    import_lines,
)
from tests.support import create_student, get_student


def import_students(client, *lines, **options):
    return import_lines(client, "students", *lines, **options)


def test_invalid_row_is_skipped_and_the_others_are_imported(client):
    result = import_students(client, "name,guardianEmail", "A,a@example.com", "B,b@example", "C,")

    assert get_row_errors(result) == [(3, "guardianEmail", "invalid_email")]
    assert export_rows(client, "students", "name") == [("A",), ("C",)]


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("71,,,", "name", "required"),
        ("1,A,保護者,", "guardianEmail", "required"),
        ("1,Smith, John,保護者,a@example.com", None, "too_many_cells"),
        ("1,#N/A,,", "name", "spreadsheet_error"),
    ],
)
def test_incomplete_or_shifted_row_is_an_error(client, line, column, code):
    result = import_students(client, "studentNo,name,guardianName,guardianEmail", line)

    assert (get_row_errors(result), get_counts(result)) == ([(2, column, code)], (0, 0, 0))


def test_second_import_of_a_file_changes_nothing(client):
    lines = ["studentNo,name,guardianEmail", "1,A,a@example.com", "1,A,b@example.com", ",B,b@example.com"]
    import_students(client, *lines)

    assert get_counts(import_students(client, *lines)) == (0, 0, 2)


def test_rows_of_one_student_may_be_in_different_batches(client, monkeypatch):
    monkeypatch.setattr(bulk, "BATCH_SIZE", 2)
    mothers = [f"{number},S{number},mother{number}@example.com" for number in range(5)]
    fathers = [line.replace("mother", "father") for line in mothers]

    result = import_students(client, "studentNo,name,guardianEmail", *mothers, *fathers)

    assert result["createdCount"] == 5
    assert len(export_rows(client, "contacts", "guardianEmail")) == 10


def test_absent_column_changes_nothing_and_an_empty_cell_clears(client):
    student = create_student(client, "A", studentNo="1", grade="小5", notes="アレルギー", active=False)

    import_students(client, "studentNo,grade,active", "1,,")

    assert get_student(client, student) == student | {"grade": None}


def test_expected_days_are_imported(client):
    student = create_student(client, "A")

    import_students(client, "name,通塾予定", "A,月 17:00")

    assert get_student(client, student)["expectedDays"] == [{"weekday": 1, "startTime": "17:00"}]


def test_rows_that_contradict_each_other_keep_the_first_value(client):
    result = import_students(client, "studentNo,name,grade", "1,A,小5", "1,A,小6", "1,B,小5")

    assert get_row_errors(result) == [
        (3, "grade", "conflicting_value"),
        (4, "studentNo", "duplicate_student_no"),
    ]
    assert export_rows(client, "students", "name", "grade") == [("A", "小5")]


def test_known_number_with_another_name_is_an_error(client):
    student = create_student(client, "青木 陽菜", studentNo="7", emails=["aoki@example.com"])

    result = import_students(client, "studentNo,name,guardianEmail", "7,上田 湊,ueda@example.com")

    assert get_row_errors(result) == [(2, "name", "name_mismatch")]
    assert result["renames"] == [
        {"row": 2, "studentNo": "7", "storedName": "青木 陽菜", "name": "上田 湊", "confirmed": False}
    ]
    assert get_student(client, student) == student


def test_only_the_confirmed_rename_is_applied(client):
    import_students(client, "studentNo,name", "1,A", "2,B")

    import_students(client, "studentNo,name", "1,C", "2,D", confirmedRenameRows=[3])

    assert export_rows(client, "students", "name") == [("A",), ("D",)]


def test_rename_to_the_name_of_an_unnumbered_student_is_an_error(client):
    import_students(client, "studentNo,name", "1,A", ",B")

    result = import_students(client, "studentNo,name", "1,B", confirmedRenameRows=[2])

    assert get_row_errors(result) == [(2, "name", "duplicate_name")]


def test_name_that_matches_two_students_is_an_error(client):
    import_students(client, "studentNo,name", "1,鈴木 翔太", "2,鈴木 翔太")

    result = import_students(client, "name,grade", "鈴木翔太,中1")

    assert get_row_errors(result) == [(2, "name", "ambiguous_student")]


def test_new_number_never_matches_a_namesake_with_another_number(client):
    create_student(client, "A", studentNo="1")

    assert get_counts(import_students(client, "studentNo,name", "2,A")) == (1, 0, 0)


def test_unnumbered_student_receives_the_number_of_the_row(client):
    student = create_student(client, "A")

    import_students(client, "studentNo,name", "5,A")

    assert get_student(client, student)["studentNo"] == "5"


def test_two_numbers_for_one_unnumbered_student_are_errors(client):
    create_student(client, "A")

    result = import_students(client, "studentNo,name", "5,A", "6,A")

    assert get_row_errors(result) == [(2, "name", "ambiguous_student"), (3, "name", "ambiguous_student")]


def test_unnumbered_rows_that_agree_are_merged_and_listed(client):
    result = import_students(
        client, "name,reading,guardianEmail", "蒼,あおい,a@example.com", "蒼,アオイ,b@example.com"
    )

    assert (result["createdCount"], result["merges"]) == (1, [{"name": "蒼", "rows": [2, 3]}])


def test_unnumbered_namesakes_in_different_grades_are_errors(client):
    result = import_students(client, "name,grade", "蒼,小1", "蒼,中3")

    assert get_row_errors(result) == [(2, "name", "duplicate_name"), (3, "name", "duplicate_name")]


def test_unnumbered_namesake_of_a_numbered_row_is_an_error(client):
    result = import_students(client, "studentNo,name", ",蒼", "1,蒼")

    assert get_row_errors(result) == [(2, "name", "duplicate_name")]


def test_number_without_its_leading_zeros_matches_and_keeps_them(client):
    create_student(client, "A", studentNo="0012")

    import_students(client, "studentNo,name,grade", "12,A,小5")

    assert export_rows(client, "students", "studentNo", "grade") == [("0012", "小5")]


@pytest.mark.parametrize("student_no", ["1,001", "101 205", "3.0"])
def test_exported_number_that_looks_formatted_matches_its_student(client, student_no):
    create_student(client, studentNo=student_no)

    assert get_counts(import_file(client, "students", export_file(client, "students"))) == (0, 0, 1)


def test_short_number_is_another_student_when_the_file_also_has_the_padded_one(client):
    create_student(client, "A", studentNo="0012")

    assert get_counts(import_students(client, "studentNo,name", "12,B", "0012,A")) == (1, 0, 1)
