from datetime import date, datetime
from enum import StrEnum
from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kitayo.core.language import LocalizedName
from kitayo.core.schemas import OMITTED, ApiModel, ItemList, Text, check_year
from kitayo.schedule.models import MAX_CATEGORY_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH
from kitayo.schedule.times import MIN_SCHEDULE_YEAR

ScheduleYear = AfterValidator(partial(check_year, min_year=MIN_SCHEDULE_YEAR))
Title = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Category = Annotated[Text, Field(max_length=MAX_CATEGORY_LENGTH)]
Notes = Annotated[Text, Field(max_length=MAX_NOTES_LENGTH)]
ScheduleDate = Annotated[date, ScheduleYear]
ScheduleTime = Annotated[
    datetime,
    ScheduleYear,
    Field(description="School time unless it has an offset. An all-day item uses only the date as written."),
]


class SeriesScope(StrEnum):
    """The occurrences of a weekly series to which a change applies."""

    THIS = "this"
    FOLLOWING = "following"


class ScheduleItemCreate(ApiModel):
    id: UUID = Field(description="Client-generated. A request with a repeated id changes nothing.")
    title: Title
    start: ScheduleTime
    end: ScheduleTime
    all_day: bool = False
    category: Category = ""
    notes: Notes = ""
    closed: bool = False
    repeat_until: ScheduleDate | None = Field(
        default=None,
        description="Repeats the item weekly; the last occurrence starts on or before this date.",
    )


class ScheduleItemUpdate(ApiModel):
    """Omitted fields keep their values."""

    title: Title = OMITTED
    start: ScheduleTime = OMITTED
    end: ScheduleTime = OMITTED
    all_day: bool = OMITTED
    category: Category = OMITTED
    notes: Notes = OMITTED
    closed: bool = OMITTED


class ScheduleItemResponse(ApiModel):
    id: UUID
    title: str
    start: datetime = Field(description="Has the school's UTC offset, so its date and time are school time.")
    end: datetime = Field(description="Like start. For an all-day item, 00:00 on its last day.")
    all_day: bool
    category: str
    notes: str
    closed: bool = Field(description="The school is closed on every date that the item occupies.")
    series_id: UUID | None = Field(description="Shared by the occurrences of a weekly series.")
    series_index: int = Field(description="Position in the series, from 0.")


class Holiday(ApiModel):
    date: date
    name: LocalizedName


class ScheduleResponse(ItemList[ScheduleItemResponse]):
    holidays: list[Holiday] = Field(description="Japanese public holidays; empty without both from and to.")


class ScheduleCategoryList(ItemList[str]):
    pass
