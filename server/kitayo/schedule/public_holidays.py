"""Japanese public holidays."""

from datetime import date
from functools import cache

from holidays import country_holidays

from kitayo.core.language import LocalizedName
from kitayo.schedule.schemas import Holiday


@cache
def _list_year_holidays(year: int) -> tuple[Holiday, ...]:
    japanese_names = country_holidays("JP", years=year, language="ja")
    english_names = country_holidays("JP", years=year, language="en_US")
    return tuple(
        Holiday(date=day, name=LocalizedName(ja=name, en=english_names[day]))
        for day, name in sorted(japanese_names.items())
    )


def list_holidays(first_day: date, last_day: date) -> list[Holiday]:
    return [
        holiday
        for year in range(first_day.year, last_day.year + 1)
        for holiday in _list_year_holidays(year)
        if first_day <= holiday.date <= last_day
    ]
