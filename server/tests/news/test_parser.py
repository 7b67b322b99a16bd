import re
from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitayo.core.feeds import FeedError
from kitayo.news.parser import MAX_ITEM_COUNT, parse_news
from kitayo.news.schemas import NewsItem
from tests.news.feeds import build_rss_feed, build_rss_item

RSS_1 = """<?xml version="1.0" encoding="Shift_JIS"?>
<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
         xmlns:dc="http://purl.org/dc/elements/1.1/">
  <channel rdf:about="https://example.com/"><title>教育新聞</title></channel>
  <item rdf:about="https://example.com/1">
    <title>髙校入試①</title><link>https://example.com/1</link><dc:date>2027-01-12T10:00:00+09:00</dc:date>
  </item>
</rdf:RDF>""".encode("cp932")
RSS_2 = build_rss_feed(build_rss_item("髙校入試①"))
ATOM = """<feed xmlns="http://www.w3.org/2005/Atom">
  <title>教育新聞</title>
  <entry>
    <title>髙校入試①</title><link href="https://example.com/1"/><updated>2027-01-12T01:00:00Z</updated>
  </entry>
</feed>""".encode()


def assert_refused_or_usable(content):
    with suppress(FeedError):
        for item in parse_news(content):
            assert item.title
            assert item.url.startswith(("http://", "https://"))
            assert "\0" not in item.title + item.source


def parse_titles(*items):
    return [item.title for item in parse_news(build_rss_feed(*items))]


@pytest.mark.parametrize("content", [RSS_1, RSS_2, ATOM], ids=["RSS 1.0 in Shift_JIS", "RSS 2.0", "Atom"])
def test_every_format_gives_the_same_item(content):
    published = datetime(2027, 1, 12, 1, tzinfo=UTC)
    assert parse_news(content) == [
        NewsItem(title="髙校入試①", url="https://example.com/1", published=published, source="教育新聞")
    ]


def test_items_are_newest_first_and_undated_items_last():
    assert parse_titles(
        build_rss_item("undated", published=None),
        build_rss_item("older", published="Mon, 11 Jan 2027 01:00:00 GMT"),
        build_rss_item("newer"),
    ) == ["newer", "older", "undated"]


def test_implausible_date_is_dropped():
    feed = build_rss_feed(build_rss_item("A", published="Fri, 31 Dec 9999 23:59:59 GMT"))
    assert parse_news(feed)[0].published is None


@pytest.mark.parametrize("link", ["javascript:alert(1)", "file:///a.html", "/relative", ""])
def test_only_http_and_https_links_are_kept(link):
    assert parse_titles(build_rss_item("A", link), build_rss_item("B", "http://example.com/")) == ["B"]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Q&amp;A", "Q&A"),
        ("<![CDATA[<b>Q&amp;A</b>]]>", "Q&A"),
        (" two\n lines ", "two lines"),
        ("1 &lt; 2", "1 < 2"),
    ],
)
def test_title_is_plain_text(title, expected):
    assert parse_titles(build_rss_item(title)) == [expected]


def test_repeated_item_is_listed_once():
    assert parse_titles(build_rss_item("A"), build_rss_item("A")) == ["A"]


def test_item_count_is_limited():
    assert len(parse_titles(*(build_rss_item(index) for index in range(80)))) == MAX_ITEM_COUNT


@pytest.mark.parametrize(
    "content",
    [b"", build_rss_feed(), RSS_1[:-30], b"<html><body>Maintenance</body></html>"],
    ids=["no bytes", "no items", "truncated", "html"],
)
def test_empty_or_malformed_feed_is_refused(content):
    with pytest.raises(FeedError):
        parse_news(content)


STRAY_MARKUP = [
    b"&#0;",
    b"&#xD800;",
    b"\xff",
    b"<title/>",
    b"<link/>",
    b"</item>",
    b"<width>x</width>",
    b"<image><title>a</title></image>",
    b'<title mode="base64">AEE=</title>',
]


@pytest.mark.parametrize("feed", [RSS_1, RSS_2, ATOM], ids=["RSS 1.0", "RSS 2.0", "Atom"])
@pytest.mark.parametrize("markup", STRAY_MARKUP)
def test_feed_with_stray_markup_is_refused_or_has_only_usable_items(feed, markup):
    for tag_end in re.finditer(b">", feed):
        assert_refused_or_usable(feed[: tag_end.end()] + markup + feed[tag_end.end() :])


@settings(max_examples=200)
@given(
    feed=st.sampled_from([RSS_1, RSS_2, ATOM]), index=st.integers(0, 450), replacement=st.binary(max_size=3)
)
def test_corrupted_feed_is_refused_or_has_only_usable_items(feed, index, replacement):
    assert_refused_or_usable(feed[:index] + replacement + feed[index + 1 :])
