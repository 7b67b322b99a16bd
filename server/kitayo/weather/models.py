import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base


class CachedForecastDay(Base):
    """The latest known values for one area and date. All schools share these rows."""

    __tablename__ = "forecast_days"

    area_code: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    code: Mapped[str]
    high: Mapped[int | None]
    low: Mapped[int | None]
    rain_pct: Mapped[int | None]
    reported_at: Mapped[dt.datetime]
    fetched_at: Mapped[dt.datetime]
