"""Reasons for which an import skips one row."""

from enum import StrEnum

from kitayo.datasets.fields import CsvField


class RowErrorCode(StrEnum):
    REQUIRED = "required"
    TOO_LONG = "too_long"
    TOO_MANY_CELLS = "too_many_cells"
    SUMMARY_ROW = "summary_row"
    INVALID_TEXT = "invalid_text"
    SPREADSHEET_ERROR = "spreadsheet_error"
    SCIENTIFIC_NOTATION = "scientific_notation"
    EMAIL_WITHOUT_AT_SIGN = "email_without_at_sign"
    MULTIPLE_EMAILS = "multiple_emails"
    INVALID_EMAIL = "invalid_email"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_EVENT_TYPE = "invalid_event_type"
    INVALID_EXPECTED_DAYS = "invalid_expected_days"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    TIME_REQUIRED = "time_required"
    FUTURE_TIME = "future_time"
    END_BEFORE_START = "end_before_start"
    STUDENT_NOT_FOUND = "student_not_found"
    AMBIGUOUS_STUDENT = "ambiguous_student"
    AMBIGUOUS_GUARDIAN = "ambiguous_guardian"
    NAME_MISMATCH = "name_mismatch"
    DUPLICATE_NAME = "duplicate_name"
    DUPLICATE_STUDENT_NO = "duplicate_student_no"
    CONFLICTING_VALUE = "conflicting_value"


class InvalidRowError(Exception):
    """Skips the row. A cell parser leaves `field` unset, and `Row` fills it in."""

    def __init__(self, code: RowErrorCode, field: CsvField | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.field = field
