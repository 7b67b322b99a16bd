import pytest

from dev.settings import create_dev_settings
from tests.feed_server import FEED_FAILURES
from tests.news.feeds import build_rss_feed, build_rss_item
from tests.support import read_json

NEWS_FAILURES = FEED_FAILURES | {"no items": (200, build_rss_feed())}


@pytest.fixture
def settings(database_url, feed_server):
    feed_server.body = build_rss_feed(build_rss_item("入試の日程"))
    return create_dev_settings(database_url, news_feed_url=feed_server.url)


def test_news_lists_the_feeds_items(client):
    assert read_json(client.get("/news")) == {
        "items": [
            {
                "title": "入試の日程",
                "url": "https://example.com/1",
                "published": "2027-01-12T01:00:00Z",
                "source": "教育新聞",
            }
        ],
        "fetchedAt": "2027-01-18T07:00:00Z",
    }


@pytest.mark.parametrize(("minutes", "expected_title"), [(29, "入試の日程"), (30, "新しい記事")])
def test_news_is_cached_for_30_minutes(client, clock, feed_server, minutes, expected_title):
    client.get("/news")
    feed_server.body = build_rss_feed(build_rss_item("新しい記事"))
    clock.advance(minutes=minutes)
    assert [item["title"] for item in read_json(client.get("/news"))["items"]] == [expected_title]


@pytest.mark.parametrize("failure", NEWS_FAILURES)
def test_failing_feed_gives_the_cached_items_with_their_time(client, clock, feed_server, failure):
    cached = read_json(client.get("/news"))
    feed_server.status, feed_server.body = NEWS_FAILURES[failure]
    clock.advance(hours=1)
    assert read_json(client.get("/news")) == cached


@pytest.mark.parametrize("failure", NEWS_FAILURES)
def test_failing_feed_without_a_cache_gives_no_items(client, feed_server, failure):
    feed_server.status, feed_server.body = NEWS_FAILURES[failure]
    assert read_json(client.get("/news")) == {"items": [], "fetchedAt": None}
