"""Substitutes {student}, {school}, {time} and {points} in a subject or body."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from kitayo.core.mime import collapse_to_line

PLACEHOLDER = re.compile(r"\{(student|school|time|points)\}")
# Also matches the full-width braces that a Japanese keyboard types, and a name that lacks one brace.
PLACEHOLDER_CANDIDATE = re.compile(
    r"[{｛][^{}｛｝\n]{0,30}[}｝]|[{｛](?:student|school|time|points)|(?:student|school|time|points)[}｝]"
)


class AddressedStudent(NamedTuple):
    name: str
    points_total: int


@dataclass(frozen=True)
class PlaceholderValues:
    students: Sequence[AddressedStudent]
    school: str
    time: str
    list_separator: str


def render_text(text: str, values: PlaceholderValues) -> str:
    """Substitute in one pass, so that a value that contains a placeholder stays text."""
    replacements = {
        "student": values.list_separator.join(student.name for student in values.students),
        "points": values.list_separator.join(str(student.points_total) for student in values.students),
        "school": values.school,
        "time": values.time,
    }
    return PLACEHOLDER.sub(lambda match: collapse_to_line(replacements[match[1]]), text)


def find_unknown_placeholders(*texts: str) -> list[str]:
    """Return each distinct token that resembles a placeholder but would be mailed as typed."""
    candidates = (match[0] for text in texts for match in PLACEHOLDER_CANDIDATE.finditer(text))
    return list(dict.fromkeys(token for token in candidates if not PLACEHOLDER.fullmatch(token)))
