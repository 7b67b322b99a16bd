import pytest

from tests.datasets.support import (
    export_file,
    export_rows,
    get_counts,
    get_row_errors,
    import_file,
    import_lines,
    reset_dataset,
)
from tests.schedule.support import create_item, list_items


def test_reset_and_import_of_an_export_restores_a_weekly_series(client):
    create_item(client, repeatUntil="2027-03-16", category="授業", notes="1行目\n2行目", closed=True)
    items, exported = list_items(client), export_file(client, "schedule")

    reset_dataset(client, "schedule")
    import_file(client, "schedule", exported)

    restored = list_items(client)
    new_ids = {"id": None, "seriesId": None}
    assert [item | new_ids for item in restored] == [item | new_ids for item in items]
    assert (len(restored), len({item["seriesId"] for item in restored} - {None})) == (10, 1)


def test_date_and_time_columns_are_combined(client):
    import_lines(client, "schedule", "日付,開始,終了,予定", "2027/1/12,17:00,18:20,数学", "2027/1/13,,,休み")

    assert export_rows(client, "schedule", "start", "end", "allDay") == [
        ("2027-01-12T17:00:00", "2027-01-12T18:20:00", "false"),
        ("2027-01-13", "2027-01-13", "true"),
    ]


def test_offset_converts_a_time_but_never_shifts_an_all_day_date(client):
    lines = ["title,start,allDay", "A,2027-01-12T20:00Z,false", "B,2027-01-14T20:00Z,はい"]

    import_lines(client, "schedule", *lines)

    assert export_rows(client, "schedule", "start") == [("2027-01-13T05:00:00",), ("2027-01-14",)]


def test_row_updates_the_item_with_its_title_and_start(client):
    item = create_item(client, title="数学", notes="教科書")

    result = import_lines(client, "schedule", "title,start,category", "数学,2027/1/12 17:00,授業")

    assert get_counts(result) == (0, 1, 0)
    assert list_items(client) == [item | {"category": "授業"}]


def test_simultaneous_items_with_one_title_are_matched_in_any_order(client):
    lines = ["面談,2027/1/12 17:00,A室", "面談,2027/1/12 17:00,B室", "面談,2027/1/12 17:00,B室"]
    import_lines(client, "schedule", "title,start,notes", *lines)

    assert get_counts(import_lines(client, "schedule", "title,start,notes", *reversed(lines))) == (0, 0, 3)


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("A,2027/1/12 17:00,2027/1/12 16:00,", "end", "end_before_start"),
        ("A,2027/1/12,,false", "start", "time_required"),
        ("A,2027/1/12,2027/1/12 18:00,", "start", "time_required"),
        ("A,2027/1/12 17:00,2027/1/13,", "end", "time_required"),
        ("A,1/5/27,,", "start", "ambiguous_date"),
        (",2027/1/12,,", "title", "required"),
    ],
)
def test_invalid_row_is_an_error(client, line, column, code):
    result = import_lines(client, "schedule", "title,start,end,allDay", line)

    assert get_row_errors(result) == [(2, column, code)]
