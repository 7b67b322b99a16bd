"""Small forecast reports for Tokyo in January 2027, in the three shapes that are published each day."""

import json

TOKYO_AREA = "130010"
TOKYO_STATION = "44132"


def build_series(times, values_by_code):
    """Each time is (day of month, hour)."""
    return {
        "timeDefines": [f"2027-01-{day:02}T{hour:02}:00:00+09:00" for day, hour in times],
        "areas": [{"area": {"code": code}, **values} for code, values in values_by_code.items()],
    }


def build_weekly_series(first_day, area_code=TOKYO_AREA, station_code=TOKYO_STATION):
    times = [(first_day + offset, 0) for offset in range(7)]
    codes = ["200", "201", "202", "203", "300", "400", "100"]
    return [
        build_series(
            times, {area_code: {"weatherCodes": codes, "pops": ["", "20", "30", "40", "50", "60", "0"]}}
        ),
        build_series(
            times,
            {
                station_code: {
                    "tempsMin": ["", "-1", "0", "1", "2", "3", "4"],
                    "tempsMax": ["", "5", "6", "7", "8", "9", "10"],
                }
            },
        ),
    ]


def encode_report(day, hour, short_range, weekly):
    reported_at = f"2027-01-{day:02}T{hour:02}:00:00+09:00"
    blocks = [{"reportDatetime": reported_at, "timeSeries": series} for series in (short_range, weekly)]
    return json.dumps(blocks).encode()


def build_morning_report(day):
    """At 05:00 the weekly block is the previous day's, and today's 00:00 temperature repeats the high."""
    short_range = [
        build_series([(day, 5), (day + 1, 0)], {TOKYO_AREA: {"weatherCodes": ["101", "102"]}}),
        build_series(
            [(day, 6), (day, 12), (day, 18), (day + 1, 0), (day + 1, 6)],
            {TOKYO_AREA: {"pops": ["0", "30", "10", "70", "10"]}},
        ),
        build_series(
            [(day, 9), (day, 0), (day + 1, 0), (day + 1, 9)],
            {TOKYO_STATION: {"temps": ["11", "11", "3", "12"]}},
        ),
    ]
    return encode_report(day, 5, short_range, build_weekly_series(first_day=day))


def build_evening_report(day):
    """At 17:00 today has no temperatures."""
    short_range = [
        build_series([(day, 17), (day + 1, 0)], {TOKYO_AREA: {"weatherCodes": ["111", "100"]}}),
        build_series([(day, 18), (day + 1, 0)], {TOKYO_AREA: {"pops": ["20", "0"]}}),
        build_series([(day + 1, 0), (day + 1, 9)], {TOKYO_STATION: {"temps": ["2", "13"]}}),
    ]
    return encode_report(day, 17, short_range, build_weekly_series(first_day=day + 1))
