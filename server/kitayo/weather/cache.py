"""Storage of forecast reports."""

from dataclasses import asdict
from datetime import date, datetime

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.weather.models import CachedForecastDay
from kitayo.weather.parser import FORECAST_TIME_ZONE, ForecastReport

FORECAST_DAY_COUNT = 5


def get_forecast_date(now: datetime) -> date:
    return now.astimezone(FORECAST_TIME_ZONE).date()


def load_days(session: Session, area_code: str, now: datetime) -> list[CachedForecastDay]:
    statement = (
        select(CachedForecastDay)
        .where(CachedForecastDay.area_code == area_code, CachedForecastDay.date >= get_forecast_date(now))
        .order_by(CachedForecastDay.date)
        .limit(FORECAST_DAY_COUNT)
    )
    return list(session.scalars(statement))


def store_report(session: Session, report: ForecastReport, now: datetime) -> None:
    """Merge `report` into the stored days, unless they come from a later report.

    A value that the report lacks keeps its stored value, because today's low is not published after 05:00 and
    today's high is not published after 17:00.
    """
    rows = [
        {"area_code": area_code, "date": day, "reported_at": report.reported_at, "fetched_at": now}
        | asdict(values)
        for area_code, days in report.days_by_area_code.items()
        for day, values in days.items()
    ]
    statement = insert(CachedForecastDay)
    incoming = statement.excluded
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[CachedForecastDay.area_code, CachedForecastDay.date],
            set_={
                "code": incoming.code,
                "high": func.coalesce(incoming.high, CachedForecastDay.high),
                "low": func.coalesce(incoming.low, CachedForecastDay.low),
                "rain_pct": func.coalesce(incoming.rain_pct, CachedForecastDay.rain_pct),
                "reported_at": incoming.reported_at,
                "fetched_at": incoming.fetched_at,
            },
            where=incoming.reported_at >= CachedForecastDay.reported_at,
        ),
        rows,
    )
    session.execute(
        delete(CachedForecastDay).where(
            CachedForecastDay.area_code.in_(report.days_by_area_code),
            CachedForecastDay.date < get_forecast_date(now),
        )
    )
