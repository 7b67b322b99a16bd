from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kitayo.datasets.cells import parse_boolean, parse_email, parse_name, parse_student_no
from kitayo.datasets.dates import parse_date
from kitayo.datasets.expected_days import parse_expected_days
from kitayo.datasets.points import parse_amount
from kitayo.datasets.row_errors import InvalidRowError
from kitayo.datasets.writer import format_cell, unescape_cell


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("2027-01-05T09:00:00", "2027-01-05T09:00:00"),
        ("2027/1/5 9:00", "2027-01-05T09:00:00"),
        ("２０２７／１／５　９：００", "2027-01-05T09:00:00"),
        ("2027年1月5日", "2027-01-05T00:00:00"),
        ("2027年1月5日（火） 午後5時30分", "2027-01-05T17:30:00"),
        ("令和9年1月5日", "2027-01-05T00:00:00"),
        ("R9.1.5", "2027-01-05T00:00:00"),
        ("20270105", "2027-01-05T00:00:00"),
        ("2027/1/5 12:15 am", "2027-01-05T00:15:00"),
        ("2027/1/5 24:00", "2027-01-06T00:00:00"),
        ("2027-01-05T00:00:01.25Z", "2027-01-05T00:00:01.250000+00:00"),
        ("2027-01-05T09:00-10:00", "2027-01-05T09:00:00-10:00"),
        ("2027-01-05 09:00:00-10:00", "2027-01-05T09:00:00-10:00"),
        ("2027-01-05 09:00 -0530", "2027-01-05T09:00:00-05:30"),
    ],
)
def test_date_spelling_is_read(cell, expected):
    assert parse_date(cell).value.isoformat() == expected


@pytest.mark.parametrize(
    ("parse_cell", "cell", "expected"),
    [
        (parse_boolean, "TRUE", True),
        (parse_boolean, "１", True),
        (parse_boolean, "はい", True),
        (parse_boolean, "いいえ", False),
        (parse_student_no, "1,001", "1001"),
        (parse_student_no, "1 001", "1001"),
        (parse_student_no, "1001.0", "1001"),
        (parse_student_no, "3.10", "3.10"),
        (parse_amount, "＋５", 5),
        (parse_amount, "▲5", -5),
        (parse_amount, "-1,000", -1000),
        (parse_amount, "5.0", 5),
        (parse_amount, "10pt", 10),
        (parse_expected_days, "Mon 17:00 / Thursday 18:30", {"1": "17:00", "4": "18:30"}),
        (parse_expected_days, "月曜日・木 9：00、日10:00", {"1": "09:00", "4": "09:00", "7": "10:00"}),
    ],
)
def test_value_spelling_is_read(parse_cell, cell, expected):
    assert parse_cell(cell) == expected


@pytest.mark.parametrize(
    ("parse_cell", "cell", "code"),
    [
        (parse_date, "1/5/27", "ambiguous_date"),
        (parse_date, "1月5日", "ambiguous_date"),
        (parse_date, "2027/2/30", "invalid_date"),
        (parse_date, "0001-01-01", "invalid_date"),
        (parse_date, "9999-12-31 23:59", "invalid_date"),
        (parse_date, "2027/1/5 25:00", "invalid_date"),
        (parse_date, "2027/1/5 9:00+99:00", "invalid_date"),
        (parse_date, "2027/1/5 17:00-18:20", "invalid_date"),
        (parse_date, "2027年1月5日 9時－10:00", "invalid_date"),
        (parse_date, "46392", "invalid_date"),
        (parse_student_no, "1.00002E+12", "scientific_notation"),
        (parse_student_no, "合計", "summary_row"),
        (parse_name, "a\x00b", "invalid_text"),
        (parse_name, "あ" * 101, "too_long"),
        (parse_amount, "0", "invalid_amount"),
        (parse_amount, "1001", "invalid_amount"),
        (parse_amount, "1.000", "invalid_amount"),
        (parse_amount, "2.5", "invalid_amount"),
        (parse_boolean, "maybe", "invalid_boolean"),
        (parse_email, "a@example.com, b@example.com", "multiple_emails"),
        (parse_email, "a@example..com", "invalid_email"),
        (parse_expected_days, "月・木", "invalid_expected_days"),
        (parse_expected_days, "月-金 17:00", "invalid_expected_days"),
        (parse_expected_days, "Mon 17:00 Mon 18:00", "invalid_expected_days"),
    ],
)
def test_doubtful_cell_is_refused_with_its_cause(parse_cell, cell, code):
    with pytest.raises(InvalidRowError) as raised:
        parse_cell(cell)

    assert raised.value.code == code


@given(st.from_regex(r"[0-9０-９]{1,4}([-/:年月日時 T+.][0-9]{0,4}){0,8}", fullmatch=True))
def test_accepted_date_is_within_the_supported_years(cell):
    with suppress(InvalidRowError):
        assert 1990 <= parse_date(cell).value.year <= 2101


@given(st.text("=+-@\t\r'\"0a"))
def test_escaped_text_is_no_formula_and_reads_back(text):
    cell = format_cell(text)

    assert not cell.startswith(("=", "+", "-", "@", "\t", "\r"))
    assert unescape_cell(cell) == text
