import asyncio

import pytest

from kitayo.core.feeds import MAX_FEED_BYTES, FeedError, FeedRefresher, HttpFeedClient
from tests.feed_server import run_feed_server
from tests.support import WAIT_TIMEOUT_SECONDS


def download_feed(url, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    return asyncio.run(HttpFeedClient(timeout_seconds).download(url))


def refresh_concurrently(refresher, url, count):
    stored_contents = []

    async def refresh_all():
        await asyncio.gather(*(refresher.refresh(url, stored_contents.append) for _ in range(count)))

    asyncio.run(refresh_all())
    return stored_contents


def test_body_at_the_size_limit_is_downloaded(feed_server):
    feed_server.body = b"x" * MAX_FEED_BYTES
    assert download_feed(feed_server.url) == feed_server.body


def test_body_over_the_size_limit_is_refused(feed_server):
    feed_server.body = b"x" * (MAX_FEED_BYTES + 1)
    with pytest.raises(FeedError, match="MAX_FEED_BYTES"):
        download_feed(feed_server.url)


def test_timeout_covers_a_body_that_keeps_arriving(feed_server):
    feed_server.body_released.clear()
    with pytest.raises(FeedError, match="timeout_seconds"):
        download_feed(feed_server.url, timeout_seconds=0.5)


def test_stopped_server_is_a_feed_error():
    with run_feed_server() as server:
        url = server.url
    with pytest.raises(FeedError, match="ConnectError"):
        download_feed(url)


def test_concurrent_refreshes_share_one_download(feed_server, clock):
    feed_server.body = b"content"
    refresher = FeedRefresher(HttpFeedClient(WAIT_TIMEOUT_SECONDS), clock)
    assert refresh_concurrently(refresher, feed_server.url, count=5) == [b"content"]


def test_failed_download_is_retried_only_after_a_minute(feed_server, clock):
    feed_server.status = 500
    refresher = FeedRefresher(HttpFeedClient(WAIT_TIMEOUT_SECONDS), clock)
    request_counts = []
    for seconds in (0, 59, 1):
        clock.advance(seconds=seconds)
        refresh_concurrently(refresher, feed_server.url, count=1)
        request_counts.append(len(feed_server.requested_paths))
    assert request_counts == [1, 1, 2]
