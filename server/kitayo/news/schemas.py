from datetime import datetime

from pydantic import Field

from kitayo.core.schemas import ApiModel


class NewsItem(ApiModel):
    title: str
    url: str
    published: datetime | None
    source: str = Field(description="The feed's title.")


class News(ApiModel):
    items: list[NewsItem]
    fetched_at: datetime | None = Field(
        description="When the server last read the feed; null if it never has."
    )
