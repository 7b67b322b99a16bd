from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kitayo.auth.models import Operator
from kitayo.core.database import Base
from kitayo.core.language import Language


class School(Base):
    __tablename__ = "schools"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id", ondelete="CASCADE"), unique=True)
    name: Mapped[str]
    address: Mapped[str]
    # Japanese name, such as 東京都.
    prefecture: Mapped[str | None]
    # Japan Meteorological Agency area code. None means the area of the prefectural capital.
    forecast_area: Mapped[str | None]
    # Coordinates of the prefectural capital.
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    # Empty means the school's name.
    sender_name: Mapped[str]
    # None means the owner's email.
    reply_to: Mapped[str | None]
    language: Mapped[Language]
    time_zone: Mapped[str]
    kiosk_pin_hash: Mapped[str]
    points_per_arrival: Mapped[int]
    notify_arrive: Mapped[bool]
    notify_leave: Mapped[bool]
    dup_window_min: Mapped[int]
    late_alert_minutes: Mapped[int]
    created_at: Mapped[datetime]

    owner: Mapped[Operator] = relationship()

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
