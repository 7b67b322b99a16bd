from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from kitayo.auth.dependencies import require_operator
from kitayo.schools.prefectures import PREFECTURES
from kitayo.weather.schemas import Forecast, ForecastAreaOption, PrefectureList, PrefectureOption
from kitayo.weather.service import WeatherService

router = APIRouter(tags=["weather"], dependencies=[Depends(require_operator)])


@router.get("/weather")
async def get_weather(
    request: Request,
    prefecture: Annotated[str, Query(max_length=40, description="Japanese name, English name or JIS code.")],
    forecast_area: Annotated[
        str | None, Query(alias="forecastArea", max_length=6, description="Defaults to the capital's area.")
    ] = None,
) -> Forecast:
    """Return five days from today. While the feed fails, return the days that are still cached.

    Errors: unknown_prefecture, unknown_forecast_area, feed_unavailable (503).
    """
    service: WeatherService = request.app.state.weather_service
    return await service.get_forecast(prefecture, forecast_area)


@router.get("/prefectures")
async def list_prefectures() -> PrefectureList:
    """Return the 47 prefectures with their forecast areas."""
    return PrefectureList(
        items=[
            PrefectureOption(
                code=prefecture.code,
                name=prefecture.localized_name,
                areas=[ForecastAreaOption.model_validate(area) for area in prefecture.areas],
            )
            for prefecture in PREFECTURES
        ]
    )
