from enum import StrEnum

from pydantic import BaseModel


class Language(StrEnum):
    """A language in which the server writes mail and reports."""

    JAPANESE = "ja"
    ENGLISH = "en"


class LocalizedName(BaseModel, frozen=True):
    ja: str
    en: str


# Indexed by date.weekday().
WEEKDAY_NAMES = {
    Language.JAPANESE: tuple("月火水木金土日"),
    Language.ENGLISH: ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"),
}
