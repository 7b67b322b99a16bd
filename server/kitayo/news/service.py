import asyncio
from dataclasses import dataclass

from sqlalchemy.dialects.postgresql import insert

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.feeds import FeedRefresher
from kitayo.news.models import CachedNewsFeed
from kitayo.news.parser import parse_news
from kitayo.news.schemas import News

NO_NEWS = News(items=[], fetched_at=None)


@dataclass(frozen=True)
class NewsService:
    """Each database access has its own short session, so that none is open during a download."""

    feed_url: str | None
    refresher: FeedRefresher
    session_factory: SessionFactory
    clock: Clock

    async def get_news(self) -> News:
        if self.feed_url is None:
            return NO_NEWS
        news = await asyncio.to_thread(self._load_news)
        if not self.refresher.is_stale(news.fetched_at):
            return news
        await self.refresher.refresh(self.feed_url, self._store_content)
        return await asyncio.to_thread(self._load_news)

    def _load_news(self) -> News:
        with self.session_factory() as session:
            feed = session.get(CachedNewsFeed, self.feed_url)
            return News.model_validate(feed) if feed else NO_NEWS

    def _store_content(self, content: bytes) -> None:
        items = [item.model_dump(mode="json") for item in parse_news(content)]
        values = {"items": items, "fetched_at": self.clock.now()}
        statement = insert(CachedNewsFeed).values(url=self.feed_url, **values)
        with self.session_factory.begin() as session:
            session.execute(statement.on_conflict_do_update(index_elements=[CachedNewsFeed.url], set_=values))
