from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kitayo.core.schemas import ApiModel


class TodayStudent(ApiModel):
    student_id: UUID
    name: str
    student_no: str | None
    grade: str | None


class TodayVisit(TodayStudent):
    """A student's latest visit of the day. The event ids are for PATCH and DELETE /events/{event_id}."""

    arrival_event_id: UUID | None
    arrived_at: datetime | None = Field(description="Null if the student checked out without checking in.")
    departure_event_id: UUID | None
    left_at: datetime | None


class TodayExpectation(TodayStudent):
    expected_at: datetime
    late_at: datetime = Field(description="expectedAt plus the school's lateAlertMinutes.")
    is_late: bool
    has_guardians: bool
    guardians_mailed_at: datetime | None = Field(description="When staff sent the late mail, if they did.")


class Today(ApiModel):
    date: Annotated[date, Field(description="The attendance day, from 04:00 to 04:00 school time.")]
    is_closed: bool = Field(description="A schedule item closes the school, so nobody is expected.")
    kiosk_last_contact_at: datetime | None = Field(description="Changes without a realtime notification.")
    present: list[TodayVisit] = Field(description="In the room, latest arrival first.")
    left: list[TodayVisit] = Field(description="Checked out, latest departure first.")
    expected: list[TodayExpectation] = Field(description="Expected and not yet arrived, earliest first.")
    absent: list[TodayStudent] = Field(description="Marked absent, and without an event today.")
    missed_check_outs: list[TodayVisit] = Field(description="Yesterday's visits that have no departure.")


class LateMailCreate(ApiModel):
    id: UUID = Field(description="Client-generated id of the message.")
