"""The bundled table of prefectures and forecast areas.

prefectures.json is derived from the Japan Meteorological Agency's area and station tables; see docs/feeds.md.
"""

import unicodedata
from importlib.resources import files

from pydantic import BaseModel, TypeAdapter

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.core.language import LocalizedName


class ForecastArea(BaseModel, frozen=True):
    code: str
    name: LocalizedName
    # The location of the area's temperature station.
    city: LocalizedName
    # The value of {office} in the feed URL.
    office_code: str
    # A relocated station has its current code and its previous one.
    station_codes: tuple[str, ...]
    # A report contains one of these codes, depending on the season.
    weekly_area_codes: tuple[str, ...]


class Prefecture(BaseModel, frozen=True):
    code: str
    name: str
    english_name: str
    lat: float
    lon: float
    areas: tuple[ForecastArea, ...]

    @property
    def localized_name(self) -> LocalizedName:
        return LocalizedName(ja=self.name, en=self.english_name)

    @property
    def default_area(self) -> ForecastArea:
        """The area that contains the capital, which the table lists first."""
        return self.areas[0]

    def find_area(self, code: str) -> ForecastArea | None:
        return next((area for area in self.areas if area.code == code), None)


PREFECTURES = TypeAdapter(tuple[Prefecture, ...]).validate_json(
    files(__package__).joinpath("prefectures.json").read_bytes()
)

_PREFECTURES_BY_KEY = {
    key: prefecture
    for prefecture in PREFECTURES
    for key in (
        prefecture.name,
        prefecture.name[:-1] if prefecture.name.endswith(("都", "府", "県")) else prefecture.name,
        prefecture.code,
        prefecture.code.lstrip("0"),
        prefecture.english_name.casefold(),
    )
}


def find_prefecture(text: str) -> Prefecture | None:
    """Look up a Japanese name (東京都 or 東京), a JIS X 0401 code (13) or an English name (Tokyo)."""
    return _PREFECTURES_BY_KEY.get(unicodedata.normalize("NFKC", text).strip().casefold())


def get_prefecture(text: str) -> Prefecture:
    prefecture = find_prefecture(text)
    if prefecture is None:
        message = "prefecture must be a Japanese name, an English name or a JIS X 0401 code."
        raise InvalidInputError(ErrorCode.UNKNOWN_PREFECTURE, message, field="prefecture")
    return prefecture


def get_forecast_area(prefecture: Prefecture, code: str | None) -> ForecastArea:
    """Return the area of `code`, or the capital's area if there is no code."""
    area = prefecture.find_area(code) if code else prefecture.default_area
    if area is None:
        message = f"forecastArea is not an area of {prefecture.english_name}."
        raise InvalidInputError(ErrorCode.UNKNOWN_FORECAST_AREA, message, field="forecastArea")
    return area


def get_office_areas(office_code: str) -> list[ForecastArea]:
    return [
        area for prefecture in PREFECTURES for area in prefecture.areas if area.office_code == office_code
    ]
