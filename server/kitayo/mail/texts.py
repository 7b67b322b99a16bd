"""The wording of the mail that the server writes itself, in each language."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from kitayo.core.language import WEEKDAY_NAMES, Language
from kitayo.schools.models import School


class MailText(NamedTuple):
    subject: str
    body: str


@dataclass(frozen=True, kw_only=True)
class Texts:
    list_separator: str
    time_format: str
    # These use the placeholders of templates.
    arrival: MailText
    departure: MailText
    test: MailText
    arrival_correction: MailText
    departure_correction: MailText
    late_students: MailText
    # Prepended to the subject and body of a late arrival or departure mail.
    late_notice: MailText


TEXTS = {
    Language.JAPANESE: Texts(
        list_separator="・",
        time_format="{time.month}月{time.day}日（{weekday}）{time:%H:%M}",
        arrival=MailText("{student}さんが入室しました", "{student}さんが {time} に{school}へ入室しました。"),
        departure=MailText(
            "{student}さんが退室しました", "{student}さんが {time} に{school}を退室しました。"
        ),
        test=MailText(
            "【{school}】テストメール",
            "{student}さんの保護者様\n\n{school}です。メールアドレスの確認のためにお送りしました。\n"
            "今後、教室からのお知らせはこのアドレスにお届けします。ご返信は不要です。",
        ),
        arrival_correction=MailText(
            "【訂正】{student}さんの入室のお知らせ",
            "{student}さんの保護者様\n\n{school}です。{time} の入室のお知らせは誤りでした。\n"
            "ご心配をおかけし、申し訳ございません。",
        ),
        departure_correction=MailText(
            "【訂正】{student}さんの退室のお知らせ",
            "{student}さんの保護者様\n\n{school}です。{time} の退室のお知らせは誤りでした。\n"
            "ご心配をおかけし、申し訳ございません。",
        ),
        late_students=MailText(
            "【{school}】予定の時刻を過ぎても入室していない生徒がいます",
            "{time} の時点で、次の生徒の入室記録がありません。\n\n{student}\n\n"
            "受付の端末がオフラインの場合は、記録がまだ届いていないことがあります。\n"
            "保護者にはメールを送っていません。アプリの「生徒」の「今日」から連絡できます。",
        ),
        late_notice=MailText(
            "【遅延】", "※このお知らせは遅れてお届けしています。実際の日時は {time} です。\n\n"
        ),
    ),
    Language.ENGLISH: Texts(
        list_separator=", ",
        time_format="{weekday}, {time:%b} {time.day}, {time:%H:%M}",
        arrival=MailText("{student} has arrived", "{student} arrived at {school} on {time}."),
        departure=MailText("{student} has left", "{student} left {school} on {time}."),
        test=MailText(
            "Test mail from {school}",
            "This is {school}, checking the email address that we have for {student}.\n"
            "Our notices will come to this address. There is no need to reply.",
        ),
        arrival_correction=MailText(
            "Correction: arrival notice for {student}",
            "Our notice that {student} arrived at {school} on {time} was a mistake.\n"
            "We are sorry for any worry it caused.",
        ),
        departure_correction=MailText(
            "Correction: departure notice for {student}",
            "Our notice that {student} left {school} on {time} was a mistake.\n"
            "We are sorry for any worry it caused.",
        ),
        late_students=MailText(
            "{school}: an expected student has not arrived",
            "As of {time}, no arrival is recorded for:\n\n{student}\n\n"
            "If the kiosk is offline, it may still hold the arrival.\n"
            "No guardian has been emailed. You can contact them from Today in the Students tab.",
        ),
        late_notice=MailText(
            "[Delayed] ", "This notice is reaching you late. The actual time was {time}.\n\n"
        ),
    ),
}


def format_time(school: School, time: datetime) -> str:
    """Return the date and time as {time} shows it, in the school's language and time zone."""
    local_time = time.astimezone(school.zone)
    weekday = WEEKDAY_NAMES[school.language][local_time.weekday()]
    return TEXTS[school.language].time_format.format(time=local_time, weekday=weekday)


def get_sender_name(school: School) -> str:
    return school.sender_name or school.name
