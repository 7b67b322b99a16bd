"""Substitutes {student}, {school}, {time} and {points} in a subject or body."""

import re
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kitayo.core.mime import collapse_to_line
from kitayo.mail.texts import TEXTS, MailText, format_time
from kitayo.schools.models import School

PLACEHOLDER = re.compile(r"\{(student|school|time|points)\}")
# Also matches the full-width braces that a Japanese keyboard types, and a name that lacks one brace.
PLACEHOLDER_CANDIDATE = re.compile(
    r"[{｛][^{}｛｝\n]{0,30}[}｝]|[{｛](?:student|school|time|points)|(?:student|school|time|points)[}｝]"
)


class AddressedStudent(NamedTuple):
    id: UUID
    name: str
    points_total: int


def render_mail(
    text: MailText, school: School, time: datetime, students: Sequence[AddressedStudent] = ()
) -> MailText:
    """Render `text` for one address. Without `students`, {student} and {points} stay as typed."""
    values = {"school": school.name, "time": format_time(school, time)}
    if students:
        separator = TEXTS[school.language].list_separator
        values["student"] = separator.join(student.name for student in students)
        values["points"] = separator.join(str(student.points_total) for student in students)
    return MailText(collapse_to_line(render_text(text.subject, values)), render_text(text.body, values))


def render_text(text: str, values: Mapping[str, str]) -> str:
    """Substitute in one pass, so that a value that contains a placeholder stays text."""
    return PLACEHOLDER.sub(lambda match: collapse_to_line(values.get(match[1], match[0])), text)


def find_unknown_placeholders(*texts: str) -> list[str]:
    """Return each distinct token that resembles a placeholder but would be mailed as typed."""
    candidates = (match[0] for text in texts for match in PLACEHOLDER_CANDIDATE.finditer(text))
    return list(dict.fromkeys(token for token in candidates if not PLACEHOLDER.fullmatch(token)))
