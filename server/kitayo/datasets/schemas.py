from enum import StrEnum
from typing import Literal

from pydantic import Field

from kitayo.core.schemas import ApiModel
from kitayo.datasets.fields import MAX_COLUMN_COUNT, CsvField
from kitayo.datasets.row_errors import RowErrorCode
from kitayo.schools.schemas import Pin

EncodingName = Literal["UTF-8", "Shift-JIS", "UTF-16"]


class Dataset(StrEnum):
    STUDENTS = "students"
    CONTACTS = "contacts"
    SCHEDULE = "schedule"
    POINTS = "points"
    ATTENDANCE = "attendance"


class ImportOptions(ApiModel):
    """The operator's answers to a dry run."""

    column_fields: list[CsvField | None] | None = Field(
        default=None,
        max_length=MAX_COLUMN_COUNT,
        description="The field of each column, in file order. Replaces header recognition.",
    )
    confirmed_rename_rows: set[int] = Field(default_factory=set)


class ImportColumn(ApiModel):
    header: str
    field: CsvField | None
    sample: str


class ImportRowError(ApiModel):
    row: int
    column: CsvField | None
    code: RowErrorCode
    cells: list[str]


class ImportMerge(ApiModel):
    """Rows without a student number that were read as one student."""

    name: str
    rows: list[int]


class ImportRename(ApiModel):
    """A known student number with another name. Its rows are errors until `row` is confirmed."""

    row: int
    student_no: str
    stored_name: str
    name: str
    confirmed: bool


class ImportResult(ApiModel):
    encoding: EncodingName
    columns: list[ImportColumn]
    assignable_fields: list[CsvField]
    missing_fields: list[CsvField] = Field(description="No row is read until these have a column.")
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int = Field(description="All skipped rows. `errors` is truncated in a very large file.")
    errors: list[ImportRowError]
    merges: list[ImportMerge]
    renames: list[ImportRename]


class DatasetCounts(ApiModel):
    """The number of stored records of each dataset."""

    students: int
    contacts: int
    schedule: int
    points: int
    attendance: int


class ResetRequest(ApiModel):
    confirmation: Literal["RESET"]
    pin: Pin
