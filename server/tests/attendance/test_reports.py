import csv
from datetime import timedelta

from tests.support import START_TIME, create_student, get_error, parse_jst, read_json, record_event

# Mondays and Thursdays, as days before START_TIME.
RECENT_OFFSETS = [4, 7, 11, 14]
BASELINE_OFFSETS = [18, 21, 25, 28, 32, 35, 39, 42]


def create_student_with_visits(client, name, day_offsets, **fields):
    student = create_student(client, name, **fields)
    for offset in day_offsets:
        record_event(client, student, at=START_TIME - timedelta(days=offset))
    return student


def list_declining(client):
    return read_json(client.get("/reports/declining-attendance"))["items"]


def read_report(client):
    response = client.get("/reports/monthly-attendance", params={"month": "2026-12"})
    assert response.content.startswith(b"\xef\xbb\xbf")
    return list(csv.DictReader(response.content.decode("utf_8_sig").splitlines()))


def test_attendance_below_half_of_usual_is_declining(client):
    create_student_with_visits(client, "皆勤", BASELINE_OFFSETS + RECENT_OFFSETS)
    create_student_with_visits(client, "半分", BASELINE_OFFSETS + RECENT_OFFSETS[:2])
    declining = create_student_with_visits(client, "減少", BASELINE_OFFSETS + RECENT_OFFSETS[:1])

    assert list_declining(client) == [{"studentId": declining["id"], "recentDayCount": 1, "usualDayCount": 4}]


def test_school_holiday_is_not_a_decline(client):
    create_student_with_visits(client, "皆勤", BASELINE_OFFSETS)

    assert list_declining(client) == []


def test_new_and_inactive_students_are_not_declining(client):
    create_student_with_visits(client, "新入", [18, *RECENT_OFFSETS])
    create_student_with_visits(client, "体験", [18])
    create_student_with_visits(client, "退塾", BASELINE_OFFSETS, active=False)

    assert list_declining(client) == []


def test_report_has_times_and_totals_by_attendance_day(client):
    student = create_student(client)
    for event_type, time in [
        ("arrive", "2026-12-01 10:00"),
        ("leave", "2026-12-01 11:00"),
        ("arrive", "2026-12-01 16:00"),
        ("leave", "2026-12-02 18:00"),
        ("arrive", "2026-12-31 23:00"),
        ("leave", "2027-01-01 00:10"),
        ("arrive", "2027-01-04 16:00"),
    ]:
        record_event(client, student, event_type, parse_jst(time))

    [row] = read_report(client)

    assert {header: cell for header, cell in row.items() if cell} == {
        "氏名": "山田 太郎",
        "12/1 (火)": "10:00～11:00 16:00～",
        "12/2 (水)": "～18:00",
        "12/31 (木)": "23:00～00:10",
        "出席日数": "3",
        "在室時間（分）": "130",
    }


def test_report_includes_inactive_student_only_if_they_attended(client):
    create_student(client, "欠席", active=False)
    create_student_with_visits(client, "出席", [30], active=False)

    assert [row["氏名"] for row in read_report(client)] == ["出席"]


def test_report_escapes_formula_and_uses_school_language(client):
    client.patch("/school", json={"language": "en"})
    create_student(client, "=1+1")

    assert read_report(client)[0]["Name"] == "'=1+1"


def test_invalid_month_gives_field_error(client):
    response = client.get("/reports/monthly-attendance", params={"month": "2027-13"})

    assert get_error(response) == (422, "invalid_value", "month")
