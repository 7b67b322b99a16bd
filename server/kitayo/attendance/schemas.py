from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kitayo.attendance.models import EventSource
from kitayo.core.schemas import ApiModel, ItemList, Page, Timestamp
from kitayo.students.models import EventType
from kitayo.students.schemas import StudentResponse


class EventCreate(ApiModel):
    id: UUID = Field(description="Client-generated. A request with a repeated id changes nothing.")
    student_id: UUID
    type: EventType
    at: Timestamp = Field(description="The device's time at the tap, or the time that staff chose.")
    source: Literal["kiosk", "manual"] = Field(
        default="kiosk", description="The duplicate window applies to kiosk events only."
    )
    send_mail: bool = Field(default=True, description="False records the event without mail to guardians.")


class EventUpdate(ApiModel):
    at: Timestamp


class EventResponse(ApiModel):
    id: UUID
    student_id: UUID
    type: EventType
    at: datetime
    source: EventSource


class EventResult(ApiModel):
    event: EventResponse | None = Field(description="Null if a repeated id's event has since been deleted.")
    student: StudentResponse | None = Field(description="The student after the write; null if deleted.")


class EventPage(Page[EventResponse]):
    pass


class EventDeletion(ApiModel):
    student: StudentResponse
    is_mail_dispatched: bool = Field(
        description="A guardian already has the event's mail: offer a correction mail."
    )


class CorrectionMailResult(ApiModel):
    recipient_count: int = Field(description="0 if no guardian has the mail, or it was already withdrawn.")


class DecliningStudent(ApiModel):
    student_id: UUID
    recent_day_count: int = Field(description="Days attended in the two weeks before today.")
    usual_day_count: float = Field(description="Days expected in that period, from the ten weeks before it.")


class DecliningStudentList(ItemList[DecliningStudent]):
    pass
