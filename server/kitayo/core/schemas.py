"""The base model and the bounded field types of every request and response."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from kitayo.core.errors import ErrorCode, create_validation_error

MIN_YEAR = 1990
MAX_YEAR = 2100

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", bound=date)

# Default of a PATCH field that may be omitted but not null. Read with model_dump(exclude_unset=True).
OMITTED: Any = None


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    """A complete list. Subclass it to give the OpenAPI schema a name."""

    items: list[ItemT]


class Page(ApiModel, Generic[ItemT]):
    """One page of an unbounded list. Subclass it to give the OpenAPI schema a name."""

    items: list[ItemT]
    next_cursor: str | None = Field(description="Pass as `cursor` for the next page; null on the last page.")


def check_year(value: DateT, min_year: int = MIN_YEAR) -> DateT:
    if not min_year <= value.year <= MAX_YEAR:
        raise create_validation_error(ErrorCode.OUT_OF_RANGE, f"Year must be from {min_year} to {MAX_YEAR}.")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# Metadata for a nullable field, so that a form can send an empty string for "no value".
BlankAsNone = BeforeValidator(convert_blank_to_none)
# Trimmed text that PostgreSQL can store: no NUL and no lone surrogate. Always add a maximum length, as in
# Annotated[Text, Field(max_length=100)].
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
