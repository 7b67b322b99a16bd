import re
import unicodedata
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from kitayo.core.addresses import EmailAddress
from kitayo.core.schemas import OMITTED, ApiModel, BlankAsNone, ItemList, Text
from kitayo.core.text import convert_to_hiragana
from kitayo.students.models import EventType

MAX_NAME_LENGTH = 100
MAX_STUDENT_NO_LENGTH = 50
MAX_GRADE_LENGTH = 50
MAX_RELATION_LENGTH = 50
MAX_NOTES_LENGTH = 2000
# An integer as a spreadsheet formats it: 1,001, 1 001 or 1001.0.
FORMATTED_INTEGER = re.compile(r"([0-9]{1,3}(?:[, ][0-9]{3})+|[0-9]+)(?:\.0+)?")


def normalize_width(value: object) -> object:
    return unicodedata.normalize("NFKC", value) if isinstance(value, str) else value


def remove_number_format(student_no: str) -> str:
    """The API and the import both apply this, so that an exported number reads back unchanged."""
    match = FORMATTED_INTEGER.fullmatch(student_no)
    return match[1].replace(",", "").replace(" ", "") if match else student_no


class ExpectedDay(ApiModel):
    weekday: int = Field(ge=1, le=7, description="ISO weekday: 1 is Monday and 7 is Sunday.")
    start_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM, school time.")


def check_unique_weekdays(days: list[ExpectedDay]) -> list[ExpectedDay]:
    if len({day.weekday for day in days}) < len(days):
        raise ValueError("expectedDays must list each weekday at most once.")
    return days


NormalizedWidth = BeforeValidator(normalize_width)
StudentName = Annotated[Text, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Reading = Annotated[
    Text, Field(max_length=MAX_NAME_LENGTH), NormalizedWidth, AfterValidator(convert_to_hiragana)
]
StudentNo = Annotated[
    Annotated[Text, Field(max_length=MAX_STUDENT_NO_LENGTH), AfterValidator(remove_number_format)] | None,
    BlankAsNone,
    NormalizedWidth,
]
Grade = Annotated[Annotated[Text, Field(max_length=MAX_GRADE_LENGTH)] | None, BlankAsNone, NormalizedWidth]
Notes = Annotated[Text, Field(max_length=MAX_NOTES_LENGTH)]
Relation = Annotated[Annotated[Text, Field(max_length=MAX_RELATION_LENGTH)] | None, BlankAsNone]
ExpectedDays = Annotated[list[ExpectedDay], AfterValidator(check_unique_weekdays)]


class Presence(StrEnum):
    IN = "in"
    OUT = "out"


class GuardianInput(ApiModel):
    id: UUID | None = Field(
        default=None,
        description="Existing or client-generated. Without it, email and then name identify the guardian.",
    )
    name: Annotated[Text, Field(max_length=MAX_NAME_LENGTH)] = ""
    email: EmailAddress
    relation: Relation = None
    notify: bool = Field(default=True, description="Governs arrival and departure mail only.")


def check_unique_ids(guardians: list[GuardianInput]) -> list[GuardianInput]:
    ids = [guardian.id for guardian in guardians if guardian.id]
    if len(set(ids)) < len(ids):
        raise ValueError("guardians must list each id at most once.")
    return guardians


Guardians = Annotated[list[GuardianInput], AfterValidator(check_unique_ids)]


class StudentCreate(ApiModel):
    id: UUID = Field(description="Client-generated. A request with a repeated id changes nothing.")
    name: StudentName
    reading: Reading = ""
    student_no: StudentNo = None
    grade: Grade = None
    notes: Notes = ""
    active: bool = True
    expected_days: ExpectedDays = Field(default_factory=list)
    guardians: Guardians = Field(default_factory=list)


class StudentUpdate(ApiModel):
    """Omitted fields keep their values. guardians and expectedDays replace the whole list."""

    name: StudentName = OMITTED
    reading: Reading = OMITTED
    student_no: StudentNo = OMITTED
    grade: Grade = OMITTED
    notes: Notes = OMITTED
    active: bool = OMITTED
    expected_days: ExpectedDays = OMITTED
    guardians: Guardians = OMITTED


class ExpectedDaysUpdate(ApiModel):
    student_ids: list[UUID] = Field(min_length=1)
    expected_days: ExpectedDays = Field(
        description="Replaces each student's days. An empty list clears them."
    )


class GuardianResponse(ApiModel):
    id: UUID
    name: str
    email: str
    relation: str | None
    notify: bool
    bounced_at: datetime | None = Field(description="Set while the latest mail to this address has bounced.")


class StudentResponse(ApiModel):
    id: UUID
    student_no: str | None
    name: str
    reading: str
    sort_key: str = Field(
        description="The reading, or else the name, as large unvoiced hiragana and lowercase Latin letters. "
        "Compare by code point."
    )
    grade: str | None
    notes: str
    active: bool
    presence: Presence
    presence_since: datetime | None = Field(description="Time of arrival; null while presence is out.")
    presence_expires_at: datetime | None = Field(description="When presence becomes out by itself.")
    last_event_type: EventType | None
    last_event_at: datetime | None
    points_total: int
    expected_days: list[ExpectedDay]
    guardians: list[GuardianResponse]
    created_at: datetime


class StudentList(ItemList[StudentResponse]):
    pass
