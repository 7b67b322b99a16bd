from enum import StrEnum


class Language(StrEnum):
    """A language in which the server writes mail and reports."""

    JAPANESE = "ja"
    ENGLISH = "en"
