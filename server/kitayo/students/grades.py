"""Suggests the grade that follows a free-text grade, in the school's own spelling."""

import re
from enum import StrEnum

JAPANESE_GRADE_PATTERN = re.compile(r"(小|中|高)(学校|学|校|)( ?)([1-6一二三四五六])(年生|年|)")
ENGLISH_GRADE_PATTERN = re.compile(r"((?:grade|g) ?)([1-9]|1[0-2])", re.IGNORECASE)
NEXT_PRESCHOOL_GRADE = {"年少": "年中", "年中": "年長", "年長": "小1"}
YEAR_COUNT_BY_STAGE = {"小": 6, "中": 3, "高": 3}
FINAL_ENGLISH_GRADE = 12


class PromotionAction(StrEnum):
    PROMOTE = "promote"
    GRADUATE = "graduate"
    UNDECIDED = "undecided"


def suggest_next_grade(grade: str | None) -> tuple[PromotionAction, str | None]:
    """Return the action for `grade`, and the next grade if the action is PROMOTE."""
    grade = grade or ""
    if grade in NEXT_PRESCHOOL_GRADE:
        return PromotionAction.PROMOTE, NEXT_PRESCHOOL_GRADE[grade]
    if match := JAPANESE_GRADE_PATTERN.fullmatch(grade):
        return _suggest_japanese_grade(*match.groups())
    if match := ENGLISH_GRADE_PATTERN.fullmatch(grade):
        prefix, year = match[1], int(match[2])
        if year == FINAL_ENGLISH_GRADE:
            return PromotionAction.GRADUATE, None
        return PromotionAction.PROMOTE, f"{prefix}{year + 1}"
    return PromotionAction.UNDECIDED, None


def get_grade_sort_key(grade: str | None) -> tuple[int, str]:
    """Return a key that sorts from most to fewest years until graduation, then unknown grades."""
    action, next_grade = suggest_next_grade(grade)
    if action == PromotionAction.UNDECIDED:
        return (1, grade) if grade else (2, "")
    next_rank = 1 if action == PromotionAction.GRADUATE else get_grade_sort_key(next_grade)[0]
    return next_rank - 1, grade or ""


def _suggest_japanese_grade(
    stage: str, stage_suffix: str, space: str, digit: str, year_suffix: str
) -> tuple[PromotionAction, str | None]:
    digits = "123456" if digit.isascii() else "一二三四五六"
    year = digits.index(digit) + 1
    if year > YEAR_COUNT_BY_STAGE[stage]:
        return PromotionAction.UNDECIDED, None
    if year < YEAR_COUNT_BY_STAGE[stage]:
        return PromotionAction.PROMOTE, f"{stage}{stage_suffix}{space}{digits[year]}{year_suffix}"
    if stage == "高":
        return PromotionAction.GRADUATE, None
    next_stage = f"中{stage_suffix}" if stage == "小" else "高校" if stage_suffix else "高"
    return PromotionAction.PROMOTE, f"{next_stage}{space}{digits[0]}{year_suffix}"
