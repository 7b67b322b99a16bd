from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from kitayo.auth.schemas import Password
from kitayo.core.addresses import EmailAddress
from kitayo.core.language import Language
from kitayo.core.schemas import OMITTED, ApiModel, BlankAsNone, Text

get_time_zone_names = cache(available_timezones)


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name, such as Asia/Tokyo.")
    return name


SchoolName = Annotated[Text, Field(min_length=1, max_length=100)]
PostalAddress = Annotated[Text, Field(max_length=200)]
SenderName = Annotated[Text, Field(max_length=100, description="Empty means the school's name.")]
Prefecture = Annotated[
    Annotated[Text, Field(max_length=20)] | None,
    BlankAsNone,
    Field(description="Japanese name, such as 東京都. A request may also give the English name or JIS code."),
]
ForecastArea = Annotated[
    Annotated[str, Field(pattern=r"^[0-9]{6}$")] | None,
    BlankAsNone,
    Field(description="Forecast area code. Null means the area of the prefectural capital."),
]
ReplyTo = Annotated[EmailAddress | None, BlankAsNone, Field(description="Null means the operator's email.")]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(check_time_zone)]
Pin = Annotated[str, Field(pattern=r"^[0-9]{4}$")]
PointsPerArrival = Annotated[int, Field(ge=0, le=1000)]
DuplicateWindow = Annotated[int, Field(ge=0, le=60, description="Minutes in which a second tap is ignored.")]
LateAlertMinutes = Annotated[
    int, Field(ge=1, le=180, description="Minutes after the expected start at which a student is late.")
]


class SchoolProfile(ApiModel):
    name: SchoolName
    address: PostalAddress = ""
    prefecture: Prefecture = None
    forecast_area: ForecastArea = None
    sender_name: SenderName = ""
    reply_to: ReplyTo = None
    language: Language = Language.JAPANESE
    time_zone: TimeZoneName = "Asia/Tokyo"
    points_per_arrival: PointsPerArrival = 1
    notify_arrive: bool = True
    notify_leave: bool = True
    dup_window_min: DuplicateWindow = 2
    late_alert_minutes: LateAlertMinutes = 15


class SchoolCreate(SchoolProfile):
    kiosk_pin: Pin


class SchoolUpdate(ApiModel):
    """Omitted fields keep their values. A new prefecture without forecastArea resets forecastArea."""

    name: SchoolName = OMITTED
    address: PostalAddress = OMITTED
    prefecture: Prefecture = OMITTED
    forecast_area: ForecastArea = OMITTED
    sender_name: SenderName = OMITTED
    reply_to: ReplyTo = OMITTED
    language: Language = OMITTED
    time_zone: TimeZoneName = OMITTED
    points_per_arrival: PointsPerArrival = OMITTED
    notify_arrive: bool = OMITTED
    notify_leave: bool = OMITTED
    dup_window_min: DuplicateWindow = OMITTED
    late_alert_minutes: LateAlertMinutes = OMITTED
    kiosk_pin: Pin = Field(default=OMITTED, description="Unlike /school/change-pin, needs only the token.")


class SchoolResponse(SchoolProfile):
    id: UUID
    owner_user_id: UUID
    lat: float | None
    lon: float | None
    kiosk_pin_hash: str = Field(description="`<salt>:<hex SHA-256 of salt + PIN>`, for offline PIN checks.")
    created_at: datetime


class PinCheck(ApiModel):
    pin: Pin


class PinChange(ApiModel):
    """Requires currentPin, or the account password if the PIN was forgotten."""

    new_pin: Pin
    current_pin: Pin | None = None
    password: Password | None = None
