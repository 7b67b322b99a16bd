"""The points and attendance datasets."""

import pytest
from sqlalchemy import text

from kitayo.attendance.models import AttendanceEvent, EventSource
from kitayo.datasets import points
from kitayo.points.totals import recompute_points_totals
from kitayo.students.service import get_student as get_student_row
from tests.datasets.support import export_rows, get_counts, get_row_errors, import_lines
from tests.points.support import add_points
from tests.support import START_TIME, create_student, get_student, parse_jst, read_json, record_event

POINTS_HEADER = "studentNo,amount,reason,at"
ATTENDANCE_HEADER = "studentNo,type,at"


@pytest.fixture
def student(client):
    return create_student(client, "A", studentNo="0012", emails=["a@example.com"])


def test_identical_point_rows_all_count_once(client, student):
    lines = [POINTS_HEADER, "0012,5,宿題,2027/1/5", "0012,5,宿題,2027/1/5", "0012,-3,景品,2027/1/6"]

    preview = import_lines(client, "points", *lines, dry_run=True)
    first, second = (import_lines(client, "points", *lines) for _ in range(2))

    assert [get_counts(result) for result in (preview, first, second)] == [(3, 0, 0), (3, 0, 0), (0, 0, 3)]
    assert get_student(client, student)["pointsTotal"] == 7


def test_export_that_lost_its_seconds_and_zeros_adds_no_points(client, student):
    for second in ("10.5", "40"):
        add_points(client, student, 5, parse_jst(f"2027-01-05 09:00:{second}"))

    result = import_lines(client, "points", POINTS_HEADER, "12,5,,2027/1/5 9:00", "12,5,,2027/1/5 9:00")

    assert get_counts(result) == (0, 0, 2)


def test_entry_at_another_second_of_the_same_minute_is_added(client, student):
    add_points(client, student, 5, parse_jst("2027-01-05 09:00:10"))

    assert get_counts(import_lines(client, "points", POINTS_HEADER, "0012,5,,2027/1/5 9:00:40")) == (1, 0, 0)


def test_entry_in_the_future_is_an_error(client, student):
    result = import_lines(client, "points", POINTS_HEADER, "0012,5,,2072/1/5")

    assert get_row_errors(result) == [(2, "at", "future_time")]


def test_time_without_an_offset_is_in_the_school_zone(client, student):
    import_lines(client, "attendance", "生徒番号,入退室,日付,時刻", "0012,入室,2027年1月5日,8:30")

    assert export_rows(client, "attendance", "type", "at") == [("arrive", "2027-01-05T08:30:00+09:00")]


def test_imported_arrival_sets_presence_without_points_or_mail(client, student):
    import_lines(client, "attendance", ATTENDANCE_HEADER, "0012,arrive,2027/1/18 15:00")

    student = get_student(client, student)
    assert (student["presence"], student["pointsTotal"]) == ("in", 0)
    assert read_json(client.get("/messages"))["items"] == []


def test_stored_and_repeated_events_are_not_added_again(client, student):
    record_event(client, student, "arrive", parse_jst("2027-01-18 15:00:31.2"))
    lines = ["12,入室,2027/1/18 15:00", "12,退室,2027/1/18 15:50", "12,退室,2027/1/18 15:50"]

    assert get_counts(import_lines(client, "attendance", ATTENDANCE_HEADER, *lines)) == (1, 0, 2)


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("0012,arrive,2027/1/5", "at", "time_required"),
        ("0012,arrive,2027/1/20 9:00", "at", "future_time"),
        ("0012,欠席,2027/1/5 9:00", "type", "invalid_event_type"),
        (",arrive,2027/1/5 9:00", "studentNo", "required"),
    ],
)
def test_invalid_event_row_is_an_error(client, student, line, column, code):
    assert get_row_errors(import_lines(client, "attendance", ATTENDANCE_HEADER, line)) == [(2, column, code)]


def test_written_rows_of_an_import_do_not_block_a_check_in(client, student, school, session, monkeypatch):
    def check_in_and_recompute(*arguments):
        session.execute(text("SET LOCAL lock_timeout = '5s'"))
        locked = get_student_row(session, school.id, student["id"], lock=True)
        fields = {"type": "arrive", "at": START_TIME, "source": EventSource.KIOSK}
        session.add(AttendanceEvent(school_id=school.id, student_id=locked.id, **fields))
        session.commit()
        recompute_points_totals(*arguments)

    monkeypatch.setattr(points, "recompute_points_totals", check_in_and_recompute)

    import_lines(client, "points", POINTS_HEADER, "0012,5,,2027/1/5")

    counts = read_json(client.get("/datasets"))
    assert (counts["points"], counts["attendance"]) == (1, 1)
