"""Downloads of outside feeds.

Downloads are asynchronous, so a slow feed occupies neither a request thread nor a database connection.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import Protocol

import httpx2

from kitayo.core.clock import Clock

logger = logging.getLogger(__name__)

# Below the app's 15-second request timeout, so the app receives the cached data instead of timing out.
FEED_TIMEOUT_SECONDS = 8.0
MAX_FEED_BYTES = 2_000_000
MAX_CACHE_AGE = timedelta(minutes=30)
MIN_DOWNLOAD_INTERVAL = timedelta(minutes=1)
STALENESS_CHECK_INTERVAL_SECONDS = 300


class FeedError(Exception):
    """A feed could not be downloaded or is not in the expected format."""


class FeedClient(Protocol):
    async def download(self, url: str) -> bytes:
        """Return the response body, or raise FeedError."""


class HttpFeedClient:
    def __init__(self, timeout_seconds: float = FEED_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        # Loading the CA certificates would block the event loop on every download.
        self._ssl_context = httpx2.create_ssl_context()

    async def download(self, url: str) -> bytes:
        try:
            # httpx's own timeouts apply to each read, so they do not bound a body that arrives slowly.
            async with asyncio.timeout(self._timeout_seconds):
                return await self._read_body(url)
        except TimeoutError as error:
            raise FeedError(f"download exceeded timeout_seconds={self._timeout_seconds}") from error
        except (httpx2.HTTPError, httpx2.InvalidURL) as error:
            raise FeedError(f"download failed: {error!r}") from error

    async def _read_body(self, url: str) -> bytes:
        body = bytearray()
        async with (
            httpx2.AsyncClient(verify=self._ssl_context, follow_redirects=True, timeout=None) as client,
            client.stream("GET", url) as response,
        ):
            response.raise_for_status()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_FEED_BYTES:
                    raise FeedError(f"body exceeds MAX_FEED_BYTES={MAX_FEED_BYTES}")
        return bytes(body)


class FeedRefresher:
    """Runs at most one download of a URL at a time, and at most one per MIN_DOWNLOAD_INTERVAL."""

    def __init__(self, client: FeedClient, clock: Clock) -> None:
        self._client = client
        self._clock = clock
        self._locks: defaultdict[str, asyncio.Lock] = defaultdict(asyncio.Lock)
        self._attempted_at: dict[str, datetime] = {}

    def is_stale(self, fetched_at: datetime | None) -> bool:
        return fetched_at is None or self._clock.now() - fetched_at >= MAX_CACHE_AGE

    async def refresh(self, url: str, store_content: Callable[[bytes], None]) -> None:
        """Pass the feed's body to store_content in a thread. A FeedError is logged and changes no cache."""
        async with self._locks[url]:
            attempted_at = self._attempted_at.get(url)
            if attempted_at is not None and self._clock.now() - attempted_at < MIN_DOWNLOAD_INTERVAL:
                return
            try:
                await asyncio.to_thread(store_content, await self._client.download(url))
            except FeedError as error:
                logger.warning("Refresh of feed %s failed: %s", url, error)
            self._attempted_at[url] = self._clock.now()


async def refresh_periodically(*jobs: Callable[[], Awaitable[object]]) -> None:
    """Run every job now and then every STALENESS_CHECK_INTERVAL_SECONDS, until cancelled."""
    while True:
        for job in jobs:
            try:
                await job()
            except Exception:
                logger.exception("Scheduled feed refresh failed")
        await asyncio.sleep(STALENESS_CHECK_INTERVAL_SECONDS)
