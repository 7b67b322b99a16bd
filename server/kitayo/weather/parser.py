"""Parser for the Japan Meteorological Agency's forecast JSON: `[short_range, weekly]`."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Annotated, TypeVar
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, BaseModel, BeforeValidator, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from kitayo.core.feeds import FeedError
from kitayo.schools.prefectures import ForecastArea

FORECAST_TIME_ZONE = ZoneInfo("Asia/Tokyo")

_LOW_TIME = time(0)
_HIGH_TIME = time(9)

_T = TypeVar("_T")
_EmptyAsNone = BeforeValidator(lambda value: None if value == "" else value)
_WeatherCode = Annotated[Annotated[str, Field(pattern=r"^[1-4][0-9]{2}$")] | None, _EmptyAsNone]
_Percentage = Annotated[Annotated[int, Field(ge=0, le=100)] | None, _EmptyAsNone]
_Temperature = Annotated[Annotated[int, Field(ge=-60, le=60)] | None, _EmptyAsNone]
_Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class _Location(BaseModel):
    code: str


class _Values(BaseModel, alias_generator=to_camel):
    """The values of one area or station. Each list is parallel to the series' time_defines."""

    area: _Location
    weather_codes: list[_WeatherCode] = []
    pops: list[_Percentage] = []
    temps: list[_Temperature] = []
    temps_min: list[_Temperature] = []
    temps_max: list[_Temperature] = []


class _Series(BaseModel, alias_generator=to_camel):
    time_defines: list[_Timestamp]
    areas: list[_Values]

    def find_values(self, codes: Sequence[str]) -> _Values | None:
        return next((values for values in self.areas if values.area.code in codes), None)

    def pair_with_times(self, values: list[_T | None]) -> Iterator[tuple[datetime, _T]]:
        for timestamp, value in zip(self.time_defines, values, strict=False):
            if value is not None:
                yield timestamp.astimezone(FORECAST_TIME_ZONE), value


class _Block(BaseModel, alias_generator=to_camel):
    report_datetime: _Timestamp
    time_series: list[_Series]


_REPORT_ADAPTER = TypeAdapter(tuple[_Block, _Block])


@dataclass
class DayValues:
    code: str | None = None
    high: int | None = None
    low: int | None = None
    rain_pct: int | None = None


@dataclass(frozen=True)
class ForecastReport:
    reported_at: datetime
    days_by_area_code: dict[str, dict[date, DayValues]]


def parse_forecast(content: bytes, areas: Sequence[ForecastArea]) -> ForecastReport:
    """Return the days of each of `areas`. Raise FeedError if content is malformed or covers none of them."""
    try:
        short_range, weekly = _REPORT_ADAPTER.validate_json(content)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise FeedError(f"malformed forecast at {first_error['loc']}: {first_error['msg']}") from error

    days_by_area_code = {}
    for area in areas:
        days: defaultdict[date, DayValues] = defaultdict(DayValues)
        # Short-range values are more precise, so they are applied last.
        _apply_weekly(days, weekly, area)
        _apply_short_range(days, short_range, area)
        days_by_area_code[area.code] = {day: values for day, values in sorted(days.items()) if values.code}
    if not any(days_by_area_code.values()):
        raise FeedError(f"forecast has no days for areas {list(days_by_area_code)}")
    return ForecastReport(short_range.report_datetime, days_by_area_code)


def _apply_weekly(days: defaultdict[date, DayValues], block: _Block, area: ForecastArea) -> None:
    if len(block.time_series) < 2:
        return
    weather_series, temperature_series = block.time_series[:2]
    # The block lists one station per weekly area, in the same order.
    for weather, temperatures in zip(weather_series.areas, temperature_series.areas, strict=False):
        if weather.area.code not in area.weekly_area_codes:
            continue
        for timestamp, code in weather_series.pair_with_times(weather.weather_codes):
            days[timestamp.date()].code = code
        for timestamp, rain_pct in weather_series.pair_with_times(weather.pops):
            days[timestamp.date()].rain_pct = rain_pct
        for timestamp, high in temperature_series.pair_with_times(temperatures.temps_max):
            days[timestamp.date()].high = high
        for timestamp, low in temperature_series.pair_with_times(temperatures.temps_min):
            days[timestamp.date()].low = low


def _apply_short_range(days: defaultdict[date, DayValues], block: _Block, area: ForecastArea) -> None:
    report_date = block.report_datetime.astimezone(FORECAST_TIME_ZONE).date()
    rain_pcts_by_date: defaultdict[date, list[int]] = defaultdict(list)
    for series in block.time_series:
        values = series.find_values([area.code, *area.station_codes])
        if values is None:
            continue
        for timestamp, code in series.pair_with_times(values.weather_codes):
            days[timestamp.date()].code = code
        for timestamp, rain_pct in series.pair_with_times(values.pops):
            rain_pcts_by_date[timestamp.date()].append(rain_pct)
        for timestamp, temperature in series.pair_with_times(values.temps):
            if timestamp.time() == _HIGH_TIME:
                days[timestamp.date()].high = temperature
            # On the report's own date, the 00:00 value is the whole day's maximum and not a low.
            elif timestamp.time() == _LOW_TIME and timestamp.date() != report_date:
                days[timestamp.date()].low = temperature
    for day, rain_pcts in rain_pcts_by_date.items():
        days[day].rain_pct = max(rain_pcts)
