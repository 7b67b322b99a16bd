"""Parsers for one non-empty cell. Each raises InvalidRowError rather than guess."""

import re
import unicodedata
from collections.abc import Callable
from functools import lru_cache
from typing import Any

from pydantic import TypeAdapter, ValidationError

from kitayo.core.addresses import normalize_address
from kitayo.core.text import create_matching_key
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.students.schemas import MAX_STUDENT_NO_LENGTH, StudentName, StudentNo

TRUE_WORDS = "true 1 yes y on はい ○ ◯ 〇 ✓ あり 有 する 終日 在籍 休校"
FALSE_WORDS = "false 0 no n off いいえ × ✕ なし 無 しない 退会 退塾 休会"
BOOLEANS = dict.fromkeys(TRUE_WORDS.split(), True) | dict.fromkeys(FALSE_WORDS.split(), False)
SUMMARY_LABELS = frozenset({"合計", "小計", "総計", "total", "subtotal"})
# Values such as grades and reasons repeat from row to row.
CELL_CACHE_SIZE = 4096
SCIENTIFIC_NOTATION = re.compile(r"[+-]?\d([.,]\d+)?[Ee]\+\d+")


def create_text_parser(field_type: Any) -> Callable[[str], str]:
    """Return a parser that applies the same rules as the API field of type `field_type`."""
    adapter: TypeAdapter[str] = TypeAdapter(field_type)

    @lru_cache(maxsize=CELL_CACHE_SIZE)
    def parse_text(cell: str) -> str:
        try:
            return adapter.validate_python(cell)
        except ValidationError as error:
            is_too_long = error.errors()[0]["type"].endswith("too_long")
            code = RowErrorCode.TOO_LONG if is_too_long else RowErrorCode.INVALID_TEXT
            raise InvalidRowError(code) from error

    return parse_text


_parse_student_no_text = create_text_parser(StudentNo)
_parse_name_text = create_text_parser(StudentName)


def parse_student_no(cell: str) -> str:
    if cell.isascii() and cell.isdigit() and len(cell) <= MAX_STUDENT_NO_LENGTH:
        return cell
    student_no = _parse_student_no_text(_reject_summary_label(cell))
    if SCIENTIFIC_NOTATION.fullmatch(student_no):
        raise InvalidRowError(RowErrorCode.SCIENTIFIC_NOTATION)
    return student_no


def parse_name(cell: str) -> str:
    return _parse_name_text(_reject_summary_label(cell))


def _reject_summary_label(cell: str) -> str:
    if cell.lower() in SUMMARY_LABELS:
        raise InvalidRowError(RowErrorCode.SUMMARY_ROW)
    return cell


def parse_email(cell: str) -> str:
    try:
        return normalize_address(cell)
    except ValueError as error:
        codes_by_at_sign_count = {0: RowErrorCode.EMAIL_WITHOUT_AT_SIGN, 1: RowErrorCode.INVALID_EMAIL}
        at_sign_count = unicodedata.normalize("NFKC", cell).count("@")
        raise InvalidRowError(
            codes_by_at_sign_count.get(at_sign_count, RowErrorCode.MULTIPLE_EMAILS)
        ) from error


def parse_boolean(cell: str) -> bool:
    value = BOOLEANS.get(cell)
    if value is None:
        value = BOOLEANS.get(create_matching_key(cell))
    if value is None:
        raise InvalidRowError(RowErrorCode.INVALID_BOOLEAN)
    return value
