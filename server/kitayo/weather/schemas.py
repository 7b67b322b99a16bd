import datetime as dt

from pydantic import Field

from kitayo.core.language import LocalizedName
from kitayo.core.schemas import ApiModel, ItemList


class ForecastDay(ApiModel):
    date: dt.date = Field(description="The date in Japan Standard Time.")
    high: int | None = Field(description="Degrees Celsius.")
    low: int | None = Field(description="Degrees Celsius.")
    code: str = Field(description="Japan Meteorological Agency weather code, such as 101.")
    rain_pct: int | None


class Forecast(ApiModel):
    days: list[ForecastDay]
    location: LocalizedName
    fetched_at: dt.datetime = Field(description="When the server last read the feed.")


class ForecastAreaOption(ApiModel):
    code: str
    name: LocalizedName
    city: LocalizedName


class PrefectureOption(ApiModel):
    code: str = Field(description="JIS X 0401 code.")
    name: LocalizedName
    areas: list[ForecastAreaOption] = Field(description="The first area contains the capital.")


class PrefectureList(ItemList[PrefectureOption]):
    pass
