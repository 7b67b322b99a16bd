"""Stand-in forecast and news feeds, in the real formats and with current dates."""

import json
from datetime import date, datetime, timedelta
from email.utils import format_datetime

from kitayo.core.clock import Clock
from kitayo.schools.prefectures import get_office_areas
from kitayo.weather.cache import get_forecast_date

WEATHER_FEED_URL = "https://feeds.invalid/forecast/{office}"
NEWS_FEED_URL = "https://feeds.invalid/news"

_WEATHER_CODES = ["101", "201", "203", "313", "100", "111", "200"]
_RAIN_PCTS = ["10", "30", "70", "50", "0", "10", "30"]
_TEMPERATURE_OFFSETS = [1, 0, -3, -1, 2, 1, 0]
_MONTHLY_LOWS = [1, 2, 5, 10, 15, 19, 22, 24, 20, 15, 9, 4]
_DAILY_TEMPERATURE_RANGE = 9
_HEADLINES = [
    "大学入学共通テスト、出願の手引きを公開",
    "小学校の英語学習、調査結果を公表",
    "来年度の学校向け端末整備の方針まとまる",
    "全国学力・学習状況調査の実施要領について",
    "中学校の部活動の地域展開に関する事例集を作成しました",
    "子どもの読書活動を進める優れた取り組みを表彰",
    "高校入試のオンライン出願、導入する自治体が増加",
    "科学の甲子園ジュニア全国大会の出場チームが決定",
]


class StandInFeedClient:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def download(self, url: str) -> bytes:
        now = self._clock.now()
        if url == NEWS_FEED_URL:
            return build_news_feed(now)
        return build_forecast(url.rpartition("/")[2], get_forecast_date(now))


def build_forecast(office_code: str, today: date) -> bytes:
    """Build yesterday's 17:00 report, the last one that has both of today's temperatures."""

    def format_time(day_offset: int, hour: int = 0) -> str:
        return f"{today + timedelta(days=day_offset)}T{hour:02}:00:00+09:00"

    def build_series(times: list[str], codes: list[str], **values: list[str]) -> dict[str, object]:
        return {"timeDefines": times, "areas": [{"area": {"code": code}, **values} for code in codes]}

    areas = get_office_areas(office_code)
    area_codes = [area.code for area in areas]
    station_codes = [area.station_codes[0] for area in areas]
    weekly_codes = [area.weekly_area_codes[0] for area in areas]
    lows = [str(_MONTHLY_LOWS[today.month - 1] + offset) for offset in _TEMPERATURE_OFFSETS]
    highs = [str(int(low) + _DAILY_TEMPERATURE_RANGE) for low in lows]
    week = [format_time(day_offset) for day_offset in range(7)]

    short_range = [
        build_series(week[:2], area_codes, weatherCodes=_WEATHER_CODES[:2]),
        build_series(week[:1], area_codes, pops=_RAIN_PCTS[:1]),
        build_series([format_time(0), format_time(0, 9)], station_codes, temps=[lows[0], highs[0]]),
    ]
    weekly = [
        build_series(week, weekly_codes, weatherCodes=_WEATHER_CODES, pops=["", *_RAIN_PCTS[1:]]),
        build_series(week, station_codes, tempsMin=["", *lows[1:]], tempsMax=["", *highs[1:]]),
    ]
    blocks = [
        {"reportDatetime": format_time(-1, 17), "timeSeries": series} for series in (short_range, weekly)
    ]
    return json.dumps(blocks).encode()


def build_news_feed(now: datetime) -> bytes:
    items = "".join(
        f"<item><title>{headline}</title><link>https://example.com/news/{index}</link>"
        f"<pubDate>{format_datetime(now - timedelta(hours=9 * index))}</pubDate></item>"
        for index, headline in enumerate(_HEADLINES)
    )
    return f'<rss version="2.0"><channel><title>教育ニュース（デモ）</title>{items}</channel></rss>'.encode()
