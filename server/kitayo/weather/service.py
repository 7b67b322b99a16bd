import asyncio
from dataclasses import dataclass
from functools import partial

from sqlalchemy import select

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.errors import ErrorCode, UnavailableError
from kitayo.core.feeds import FeedRefresher
from kitayo.schools.models import School
from kitayo.schools.prefectures import ForecastArea, get_forecast_area, get_office_areas, get_prefecture
from kitayo.weather import cache
from kitayo.weather.models import CachedForecastDay
from kitayo.weather.parser import parse_forecast
from kitayo.weather.schemas import Forecast, ForecastDay


@dataclass(frozen=True)
class WeatherService:
    """Each database access has its own short session, so that none is open during a download."""

    feed_url: str | None
    refresher: FeedRefresher
    session_factory: SessionFactory
    clock: Clock

    async def get_forecast(self, prefecture_text: str, area_code: str | None) -> Forecast:
        prefecture = get_prefecture(prefecture_text)
        area = get_forecast_area(prefecture, area_code)
        days = await self._get_days(area)
        if not days:
            raise UnavailableError(
                ErrorCode.FEED_UNAVAILABLE, f"No forecast is available for area {area.code}."
            )
        return Forecast(
            days=[ForecastDay.model_validate(day) for day in days],
            location=prefecture.localized_name if area == prefecture.default_area else area.city,
            fetched_at=max(day.fetched_at for day in days),
        )

    async def refresh_school_forecasts(self) -> None:
        """Refresh every area that a school uses, to store its temperatures while they are published."""
        for area in await asyncio.to_thread(self._load_school_areas):
            await self._get_days(area)

    async def _get_days(self, area: ForecastArea) -> list[CachedForecastDay]:
        days = await asyncio.to_thread(self._load_days, area)
        fetched_at = max((day.fetched_at for day in days), default=None)
        if self.feed_url is None or not self.refresher.is_stale(fetched_at):
            return days
        url = self.feed_url.replace("{office}", area.office_code)
        await self.refresher.refresh(url, partial(self._store_content, area.office_code))
        return await asyncio.to_thread(self._load_days, area)

    def _load_days(self, area: ForecastArea) -> list[CachedForecastDay]:
        with self.session_factory() as session:
            return cache.load_days(session, area.code, self.clock.now())

    def _store_content(self, office_code: str, content: bytes) -> None:
        report = parse_forecast(content, get_office_areas(office_code))
        with self.session_factory.begin() as session:
            cache.store_report(session, report, self.clock.now())

    def _load_school_areas(self) -> list[ForecastArea]:
        with self.session_factory() as session:
            locations = session.execute(select(School.prefecture, School.forecast_area).distinct())
            return [
                get_forecast_area(get_prefecture(name), area_code) for name, area_code in locations if name
            ]
