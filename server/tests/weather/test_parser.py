from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitayo.core.feeds import FeedError
from kitayo.schools.prefectures import find_prefecture
from kitayo.weather.parser import DayValues, parse_forecast
from tests.weather.reports import (
    build_evening_report,
    build_morning_report,
    build_series,
    build_weekly_series,
    encode_report,
)

TOKYO = find_prefecture("Tokyo").default_area


def parse_days(content, area=TOKYO):
    days = parse_forecast(content, [area]).days_by_area_code[area.code]
    return {day.day: values for day, values in days.items()}


def test_morning_report_has_todays_high_and_no_low():
    assert parse_days(build_morning_report(12))[12] == DayValues("101", high=11, low=None, rain_pct=30)


def test_evening_report_has_no_temperatures_for_today():
    assert parse_days(build_evening_report(12))[12] == DayValues("111", high=None, low=None, rain_pct=20)


def test_short_range_values_override_weekly_values():
    assert parse_days(build_morning_report(12))[13] == DayValues("102", high=12, low=3, rain_pct=70)


@pytest.mark.parametrize(
    ("report", "expected"),
    [
        (build_morning_report(12), DayValues("202", high=6, low=0, rain_pct=30)),
        (build_evening_report(12), DayValues("201", high=5, low=-1, rain_pct=20)),
    ],
    ids=["morning", "evening"],
)
def test_weekly_values_are_merged_by_date(report, expected):
    assert parse_days(report)[14] == expected


def test_dates_are_in_japan_standard_time():
    report = build_morning_report(12).replace(b"2027-01-12T05:00:00+09:00", b"2027-01-11T20:00:00Z")
    assert min(parse_forecast(report, [TOKYO]).days_by_area_code[TOKYO.code]) == date(2027, 1, 12)


@pytest.mark.parametrize("weekly_area_code", ["130100", "130020"])
def test_each_seasonal_weekly_area_code_is_matched(weekly_area_code):
    oshima = find_prefecture("Tokyo").find_area("130020")
    report = encode_report(12, 11, [], build_weekly_series(13, weekly_area_code, "44263"))
    assert parse_days(report, oshima)[14] == DayValues("201", high=5, low=-1, rain_pct=20)


def test_area_gets_its_own_weather_and_station():
    oshima = find_prefecture("Tokyo").find_area("130020")
    short_range = [
        build_series([(12, 11)], {"130010": {"weatherCodes": ["100"]}, "130020": {"weatherCodes": ["300"]}}),
        build_series([(12, 9)], {"44172": {"temps": ["15"]}, "44132": {"temps": ["9"]}}),
    ]
    assert parse_days(encode_report(12, 11, short_range, []), oshima) == {12: DayValues("300", high=15)}


def test_report_for_another_office_is_refused():
    with pytest.raises(FeedError, match="no days"):
        parse_days(build_morning_report(12), find_prefecture("Osaka").default_area)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"[]",
        b"<html></html>",
        build_morning_report(12)[:-20],
        build_morning_report(12).replace(b'"70"', b'"700"'),
        build_morning_report(12).replace(b'"11"', b'"99999999999"'),
        build_morning_report(12).replace(b'"101"', b'"\\u0000"'),
        build_morning_report(12).replace(b"2027-01-12", b"0001-01-01"),
    ],
    ids=["empty", "no blocks", "html", "truncated", "rain", "temperature", "code", "year"],
)
def test_malformed_report_is_refused(content):
    with pytest.raises(FeedError, match="malformed"):
        parse_days(content)


@settings(max_examples=200)
@given(index=st.integers(0, len(build_morning_report(12))), replacement=st.binary(max_size=3))
def test_corrupted_report_is_refused_or_has_a_code_for_every_day(index, replacement):
    report = build_morning_report(12)
    with suppress(FeedError):
        days = parse_days(report[:index] + replacement + report[index + 1 :])
        assert all(len(values.code) == 3 for values in days.values())
