from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kitayo.core.errors import ErrorCode, create_validation_error
from kitayo.core.schemas import OMITTED, ApiModel, Page, Text, Timestamp
from kitayo.points.models import MAX_AMOUNT, PointKind
from kitayo.students.schemas import StudentResponse

MAX_REASON_LENGTH = 200


def check_not_zero(amount: int) -> int:
    if amount == 0:
        raise create_validation_error(ErrorCode.OUT_OF_RANGE, "amount must not be 0.")
    return amount


Amount = Annotated[
    int,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, description="Not 0. A negative amount spends points."),
    AfterValidator(check_not_zero),
]
Reason = Annotated[Text, Field(max_length=MAX_REASON_LENGTH)]


class PointEntryCreate(ApiModel):
    id: UUID = Field(description="Client-generated. A request with a repeated id changes nothing.")
    student_id: UUID
    amount: Amount
    reason: Reason = ""
    at: Timestamp | None = Field(default=None, description="The device's time. Defaults to the server's.")


class PointEntryUpdate(ApiModel):
    """Omitted fields keep their values."""

    amount: Amount = OMITTED
    reason: Reason = OMITTED
    at: Timestamp = OMITTED


class PointEntryResponse(ApiModel):
    id: UUID
    student_id: UUID
    event_id: UUID | None
    amount: int
    reason: str
    kind: PointKind
    at: datetime


class PointEntryPage(Page[PointEntryResponse]):
    pass


class PointEntryResult(ApiModel):
    entry: PointEntryResponse | None = Field(description="Null if the entry has been deleted.")
    student: StudentResponse | None = Field(description="The student after the write; null if deleted.")
