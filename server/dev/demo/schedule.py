"""A term of lessons and events around the current week."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from kitayo.schedule.schemas import ScheduleItemCreate
from kitayo.schedule.service import create_items
from kitayo.schools.models import School

PAST_WEEK_COUNT = 6
FUTURE_WEEK_COUNT = 13

# (days after Monday, start, end, title, category)
WEEKLY_ITEMS = (
    (0, "16:30", "17:50", "小学生 国語", "授業"),
    (0, "19:00", "20:50", "中3 数学", "授業"),
    (1, "16:30", "17:50", "小学生 算数", "授業"),
    (1, "18:00", "19:20", "中1・中2 英語", "授業"),
    (1, "19:30", "21:00", "中3 入試対策", "講習"),
    (2, "17:00", "18:00", "漢字検定 対策", "講習"),
    (2, "19:00", "20:20", "中2 数学", "授業"),
    (3, "16:30", "17:50", "小学生 英語", "授業"),
    (3, "18:30", "19:50", "中1 数学", "授業"),
    (3, "19:00", "20:50", "中3 英語", "授業"),
    (4, "17:00", "18:20", "小6 理科・社会", "授業"),
    (4, "19:00", "19:50", "週末確認テスト", "テスト"),
    (5, "10:00", "12:00", "中学受験コース", "授業"),
    (5, "14:00", "17:00", "自習室 開放", "自習"),
)
# (days after this week's Monday, start, end, title, category, notes)
TIMED_ITEMS = (
    (-9, "13:00", "16:00", "全国模試", "テスト", "受験票を当日配布"),
    (1, "17:00", "17:40", "保護者面談（青木さん）", "面談", "志望校について"),
    (3, "15:00", "15:40", "保護者面談（石川さん）", "面談", ""),
    (6, "10:00", "11:30", "入塾説明会", "行事", "資料を15部用意する"),
    (6, "13:00", "17:00", "自習室 開放", "自習", ""),
    (6, "14:00", "15:00", "体験授業", "行事", ""),
    (12, "13:00", "15:00", "英検 模擬テスト", "テスト", "リスニング用のスピーカーを準備"),
    (26, "10:00", "11:30", "保護者会", "行事", "来期の時間割を配布"),
    (40, "13:00", "16:00", "全国模試", "テスト", ""),
)
# (days after this week's Monday, number of days, title, category, closed)
ALL_DAY_ITEMS = (
    (1, 4, "個別面談週間", "面談", False),
    (11, 5, "定期テスト対策", "講習", False),
    (20, 1, "教室清掃のため休校", "休み", True),
    (23, 1, "月謝の引き落とし日", "", False),
    (54, 2, "勉強合宿", "行事", False),
)


def seed_schedule(session: Session, school: School, now: datetime) -> None:
    today = now.astimezone(school.zone).date()
    monday = today - timedelta(days=today.weekday())

    def get_time(day_offset: int, clock_time: str = "00:00") -> datetime:
        return datetime.combine(monday + timedelta(days=day_offset), time.fromisoformat(clock_time))

    def add_item(start: datetime, end: datetime, **fields: str | bool | date) -> None:
        body = ScheduleItemCreate.model_validate({"id": uuid4(), "start": start, "end": end, **fields})
        create_items(session, school, body)

    term_end = monday + timedelta(weeks=FUTURE_WEEK_COUNT)
    for weekday, start, end, title, category in WEEKLY_ITEMS:
        day = weekday - 7 * PAST_WEEK_COUNT
        add_item(
            get_time(day, start), get_time(day, end), title=title, category=category, repeat_until=term_end
        )
    for day, start, end, title, category, notes in TIMED_ITEMS:
        add_item(get_time(day, start), get_time(day, end), title=title, category=category, notes=notes)
    for day, day_count, title, category, closed in ALL_DAY_ITEMS:
        last_day = day + day_count - 1
        add_item(
            get_time(day), get_time(last_day), title=title, category=category, closed=closed, all_day=True
        )
