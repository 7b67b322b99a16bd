"""The fields that a CSV column can carry, and the headers that name them."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from enum import StrEnum

MAX_COLUMN_COUNT = 500


class CsvField(StrEnum):
    """Each value is the column's header in an export."""

    STUDENT_NO = "studentNo"
    NAME = "name"
    READING = "reading"
    GRADE = "grade"
    NOTES = "notes"
    ACTIVE = "active"
    EXPECTED_DAYS = "expectedDays"
    GUARDIAN_NAME = "guardianName"
    GUARDIAN_EMAIL = "guardianEmail"
    RELATION = "relation"
    NOTIFY = "notify"
    TITLE = "title"
    START = "start"
    END = "end"
    ALL_DAY = "allDay"
    CATEGORY = "category"
    CLOSED = "closed"
    SERIES = "series"
    AMOUNT = "amount"
    REASON = "reason"
    TYPE = "type"
    AT = "at"


# Fields whose value may be spread over several columns, such as 姓 and 名, or a date and a time.
MULTI_COLUMN_FIELDS = frozenset(
    {CsvField.NAME, CsvField.READING, CsvField.START, CsvField.END, CsvField.AT, CsvField.NOTES}
)

# Normalized headers in order of preference; "a+b" matches when the file has both columns, and wins
# over a single header. The first one is the header of the Japanese template file.
HEADER_ALIASES: Mapping[CsvField, str] = {
    CsvField.STUDENT_NO: (
        "生徒番号 生徒no 生徒id 生徒コード 学籍番号 会員番号 塾生番号 studentnumber studentid 番号 number"
    ),
    CsvField.NAME: (
        "生徒氏名 生徒名 氏名 氏名漢字 名前 お名前 児童名 姓+名 studentname fullname lastname+firstname"
    ),
    CsvField.READING: (
        "ふりがな フリガナ よみがな ヨミガナ 読み仮名 よみ 読み ヨミ かな カナ 氏名カナ 氏名かな "
        "氏名フリガナ 氏名ふりがな 生徒名カナ セイ+メイ せい+めい kana furigana"
    ),
    CsvField.GRADE: "学年",
    CsvField.NOTES: "メモ 備考 note memo",
    CsvField.ACTIVE: "在籍 在籍中 有効",
    CsvField.EXPECTED_DAYS: "通塾曜日 通塾予定 出席予定",
    CsvField.GUARDIAN_NAME: "保護者名 保護者氏名 保護者 guardian parentname parent",
    CsvField.GUARDIAN_EMAIL: (
        "保護者メールアドレス 保護者メール メールアドレス メール eメール eメールアドレス "
        "保護者メール1 メールアドレス1 parentemail email emailaddress mail"
    ),
    CsvField.RELATION: "続柄 続き柄 relationship",
    CsvField.NOTIFY: "入退室通知 通知 メール通知",
    CsvField.TITLE: "タイトル 件名 予定名 予定 行事名 行事 subject",
    CsvField.START: (
        "開始日時 開始日+開始時刻 開始日+開始時間 日付+開始時刻 日付+開始時間 日付+開始 日付+時刻 "
        "日付+時間 startdate+starttime date+starttime date+start date+time 開始 開始日 日時 日付 "
        "startdate date"
    ),
    CsvField.END: (
        "終了日時 終了日+終了時刻 終了日+終了時間 enddate+endtime 終了 終了日 終了時刻 終了時間 "
        "enddate endtime"
    ),
    CsvField.ALL_DAY: "終日 alldayevent",
    CsvField.CATEGORY: "カテゴリ カテゴリー 分類 種類 種別",
    CsvField.CLOSED: "休校 休校日",
    CsvField.SERIES: "繰り返し番号",
    CsvField.AMOUNT: "ポイント ポイント数 点数 points point",
    CsvField.REASON: "理由 内容",
    CsvField.TYPE: "入退室 種別 種類 区分",
    CsvField.AT: "日時 日付+時刻 日付+時間 datetime timestamp date+time 日付 時刻 date time",
}

_HEADER_PUNCTUATION = re.compile(r"[\W_]+")


def normalize_header(header: str) -> str:
    return _HEADER_PUNCTUATION.sub("", unicodedata.normalize("NFKC", header).casefold())


def get_japanese_header(field: CsvField) -> str:
    return HEADER_ALIASES[field].split()[0]


def recognize_headers(headers: Sequence[str], fields: Sequence[CsvField]) -> list[CsvField | None]:
    """Return the field of each column, or None where `headers` names none of `fields`."""
    indexes: dict[str, int] = {}
    for index, header in enumerate(headers):
        indexes.setdefault(normalize_header(header), index)

    assignment: list[CsvField | None] = [None] * len(headers)
    for field in fields:
        aliases = (alias.split("+") for alias in (field.casefold(), *HEADER_ALIASES[field].split()))
        for parts in sorted(aliases, key=len, reverse=True):
            if all(part in indexes for part in parts):
                for part in parts:
                    assignment[indexes.pop(part)] = field
                break
    return assignment
