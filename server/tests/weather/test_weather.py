from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date

import pytest
from fastapi.testclient import TestClient

from dev.feeds import build_forecast
from kitayo.core.dependencies import MAX_CONCURRENT_SESSIONS
from kitayo.core.feeds import FeedRefresher, HttpFeedClient
from kitayo.schools.prefectures import PREFECTURES
from tests.feed_server import FEED_FAILURES
from tests.support import (
    WAIT_TIMEOUT_SECONDS,
    create_student,
    get_error,
    parse_jst,
    post_event,
    read_json,
    wait_until,
)
from tests.weather.reports import build_evening_report, build_morning_report


@pytest.fixture
def fetch_tokyo(client, clock, feed_server):
    """A function that requests Tokyo's forecast at a January 2027 time while the feed serves `report`."""

    def fetch(day_and_time, report):
        clock.set_time(parse_jst(f"2027-01-{day_and_time}"))
        feed_server.body = report
        return read_json(client.get("/weather", params={"prefecture": "東京都"}))

    return fetch


def test_forecast_has_five_days_from_today(fetch_tokyo):
    assert fetch_tokyo("19 08:00", build_morning_report(19))["days"] == [
        {"date": "2027-01-19", "code": "101", "high": 11, "low": None, "rainPct": 30},
        {"date": "2027-01-20", "code": "102", "high": 12, "low": 3, "rainPct": 70},
        {"date": "2027-01-21", "code": "202", "high": 6, "low": 0, "rainPct": 30},
        {"date": "2027-01-22", "code": "203", "high": 7, "low": 1, "rainPct": 40},
        {"date": "2027-01-23", "code": "300", "high": 8, "low": 2, "rainPct": 50},
    ]


def test_todays_high_and_low_remain_after_17_00(fetch_tokyo):
    fetch_tokyo("18 18:00", build_evening_report(18))
    fetch_tokyo("19 08:00", build_morning_report(19))
    today = fetch_tokyo("19 18:00", build_evening_report(19))["days"][0]
    assert today == {"date": "2027-01-19", "code": "111", "high": 11, "low": 2, "rainPct": 20}


def test_yesterday_is_omitted_before_05_00(fetch_tokyo):
    today = fetch_tokyo("19 00:10", build_evening_report(18))["days"][0]
    assert today == {"date": "2027-01-19", "code": "100", "high": 13, "low": 2, "rainPct": 0}


def test_earlier_report_does_not_replace_a_later_one(fetch_tokyo):
    fetch_tokyo("19 18:00", build_evening_report(19))
    assert fetch_tokyo("19 19:00", build_morning_report(19))["days"][0]["code"] == "111"


@pytest.mark.parametrize(("time", "expected_request_count"), [("08:29", 1), ("08:30", 2)])
def test_forecast_is_cached_for_30_minutes(fetch_tokyo, feed_server, time, expected_request_count):
    fetch_tokyo("19 08:00", build_morning_report(19))
    fetch_tokyo(f"19 {time}", build_morning_report(19))
    assert len(feed_server.requested_paths) == expected_request_count


@pytest.mark.parametrize("failure", FEED_FAILURES)
def test_failing_feed_gives_the_cached_forecast_with_its_time(fetch_tokyo, feed_server, failure):
    cached = fetch_tokyo("19 08:00", build_morning_report(19))
    feed_server.status, body = FEED_FAILURES[failure]
    assert fetch_tokyo("19 12:00", body) == cached


@pytest.mark.parametrize("failure", FEED_FAILURES)
def test_failing_feed_without_a_cache_is_unavailable(client, feed_server, failure):
    feed_server.status, feed_server.body = FEED_FAILURES[failure]
    assert get_error(client.get("/weather?prefecture=13")) == (503, "feed_unavailable", None)


def test_report_with_only_past_days_is_unavailable(client, feed_server):
    feed_server.body = build_morning_report(2)
    assert get_error(client.get("/weather?prefecture=13")) == (503, "feed_unavailable", None)


def test_every_prefecture_has_five_days(client, feed_server):
    for prefecture in PREFECTURES:
        feed_server.body = build_forecast(prefecture.default_area.office_code, date(2027, 1, 18))
        forecast = read_json(client.get("/weather", params={"prefecture": prefecture.name}))
        assert (len(forecast["days"]), forecast["location"]["ja"]) == (5, prefecture.name)


def test_hakodate_does_not_get_sapporos_forecast(client, feed_server):
    feed_server.body = build_forecast("017000", date(2027, 1, 18))
    forecast = read_json(client.get("/weather?prefecture=Hokkaido&forecastArea=017010"))
    assert (feed_server.requested_paths, forecast["location"]["en"]) == (["/017000.json"], "Hakodate")


@pytest.mark.parametrize(
    ("query", "code", "field"),
    [
        ("", "required", "prefecture"),
        ("prefecture=%00", "unknown_prefecture", "prefecture"),
        ("prefecture=Tokyo&forecastArea=017010", "unknown_forecast_area", "forecastArea"),
    ],
)
def test_unknown_location_is_refused(client, query, code, field):
    assert get_error(client.get(f"/weather?{query}")) == (422, code, field)


def test_prefectures_are_listed_before_a_school_exists(create_client):
    items = read_json(create_client("new@example.com", school_name=None).get("/prefectures"))["items"]
    assert (len(items), items[0]["areas"][0]["city"]) == (47, {"ja": "札幌", "en": "Sapporo"})


def test_schools_forecast_is_refreshed_without_a_request(app, client, feed_server):
    read_json(client.patch("/school", json={"prefecture": "北海道", "forecastArea": "014030"}))
    with TestClient(app):
        assert wait_until(lambda: feed_server.requested_paths) == ["/014100.json"]


def test_check_in_succeeds_while_many_requests_wait_for_a_slow_feed(app, client, clock, feed_server):
    # More requests than there are database sessions or threads in the request pool.
    request_count = 3 * MAX_CONCURRENT_SESSIONS
    waiting_urls = []

    class RecordingRefresher(FeedRefresher):
        async def refresh(self, url, store_content):
            waiting_urls.append(url)
            await super().refresh(url, store_content)

    app.state.weather_service = replace(
        app.state.weather_service, refresher=RecordingRefresher(HttpFeedClient(WAIT_TIMEOUT_SECONDS), clock)
    )
    student = create_student(client)
    feed_server.body = build_morning_report(18)
    feed_server.body_released.clear()

    with client, ThreadPoolExecutor(request_count) as pool:
        requests = [pool.submit(client.get, "/weather?prefecture=13") for _ in range(request_count)]
        wait_until(lambda: len(waiting_urls) == request_count)
        check_in = post_event(client, student)
        finished_count = sum(request.done() for request in requests)
        feed_server.body_released.set()
        statuses = {request.result().status_code for request in requests}

    assert (check_in.status_code, finished_count, statuses) == (201, 0, {200})
