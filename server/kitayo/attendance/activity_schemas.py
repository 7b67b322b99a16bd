"""A student's statistics and history."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kitayo.attendance.schemas import EventResponse
from kitayo.core.schemas import ApiModel, Page
from kitayo.mail.models import DeliveryStatus
from kitayo.points.models import PointKind


class WeeklyAttendance(ApiModel):
    week_start: date = Field(description="A Monday in the school's time zone.")
    arrival_count: int


class BalanceSample(ApiModel):
    at: datetime
    balance: int = Field(description="The sum of the entries up to and including the one at this time.")


class StudentStatistics(ApiModel):
    weeks: list[WeeklyAttendance] = Field(description="12 weeks, oldest first; the last is the current week.")
    arrived_today_at: datetime | None = Field(description="The latest arrival of the current attendance day.")
    balances: list[BalanceSample] = Field(
        description="Oldest first. A long series is downsampled and keeps its first and last samples."
    )


class HistoryEvent(EventResponse):
    stay_minutes: int | None = Field(
        description="Set on a departure that follows an arrival of the same day."
    )
    is_check_out_missing: bool = Field(description="True on an arrival whose visit ended with no departure.")
    mail_status: DeliveryStatus | None = Field(
        description="The status of the event's message; null if it has none."
    )


class HistoryPoints(ApiModel):
    type: Literal["points"] = "points"
    id: UUID
    at: datetime
    amount: int
    reason: str
    kind: PointKind


class HistoryPage(Page[HistoryEvent | HistoryPoints]):
    pass
