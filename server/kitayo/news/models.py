from datetime import datetime

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kitayo.core.database import Base


class CachedNewsFeed(Base):
    """The items of a feed's last successful download. All schools share these rows."""

    __tablename__ = "news_feeds"

    url: Mapped[str] = mapped_column(primary_key=True)
    items: Mapped[list[JsonValue]] = mapped_column(JSONB)
    fetched_at: Mapped[datetime]
