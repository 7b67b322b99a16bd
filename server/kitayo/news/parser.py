"""Parser for RSS 1.0, RSS 2.0 and Atom feeds."""

import html
import io
import re
from datetime import UTC, datetime

import feedparser
from pydantic import HttpUrl, ValidationError

from kitayo.core.feeds import FeedError
from kitayo.core.schemas import MAX_YEAR, MIN_YEAR
from kitayo.news.schemas import NewsItem

MAX_ITEM_COUNT = 50
MAX_TITLE_LENGTH = 300

_SHIFT_JIS_DECLARATION = re.compile(rb"""\A(<\?xml[^>]*encoding=["'])shift[_-]jis""", re.IGNORECASE)
_HTML_TAG = re.compile(r"<[^<>]*>")


def parse_news(content: bytes) -> list[NewsItem]:
    """Return the newest items first. Raise FeedError if content is malformed or has no usable item."""
    # Feeds labelled Shift_JIS contain characters such as ① that only the cp932 codec decodes.
    content = _SHIFT_JIS_DECLARATION.sub(rb"\1cp932", content)
    try:
        # feedparser treats a bytes argument as a file name first.
        feed = feedparser.parse(io.BytesIO(content))
    except Exception as error:
        # On some malformed feeds it raises errors such as TypeError and KeyError instead of setting bozo.
        raise FeedError(f"malformed news feed: {error!r}") from error
    # Without this check, feedparser returns garbled text for a truncated feed.
    if feed.bozo:
        raise FeedError(f"malformed news feed: {feed.bozo_exception!r}")

    source = _extract_title(feed.feed)
    items: dict[tuple[str, str], NewsItem] = {}
    for entry in feed.entries:
        title, url = _extract_title(entry), _extract_url(entry)
        if title and url:
            item = NewsItem(title=title, url=str(url), published=_extract_date(entry), source=source)
            items.setdefault((title, item.url), item)
    if not items:
        raise FeedError("news feed has no item with a title and an http or https link")
    undated = datetime.min.replace(tzinfo=UTC)
    return sorted(items.values(), key=lambda item: item.published or undated, reverse=True)[:MAX_ITEM_COUNT]


def _extract_title(element: feedparser.FeedParserDict) -> str:
    title: str = element.get("title", "")
    if element.get("title_detail", {}).get("type", "text/plain") != "text/plain":
        title = html.unescape(_HTML_TAG.sub("", title))
    # PostgreSQL cannot store NUL, which a base64-encoded Atom title can contain.
    return " ".join(title.replace("\0", "").split())[:MAX_TITLE_LENGTH]


def _extract_url(entry: feedparser.FeedParserDict) -> HttpUrl | None:
    try:
        return HttpUrl(entry.get("link", ""))
    except ValidationError:
        return None


def _extract_date(entry: feedparser.FeedParserDict) -> datetime | None:
    # feedparser stores RSS 1.0's dc:date as `updated`.
    parsed = entry.get("published_parsed") or dict(entry).get("updated_parsed")
    if parsed is None or not MIN_YEAR <= parsed.tm_year <= MAX_YEAR:
        return None
    year, month, day, hour, minute, second = parsed[:6]
    return datetime(year, month, day, hour, minute, second, tzinfo=UTC)
