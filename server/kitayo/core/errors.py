"""Domain errors. error_handlers.py maps them to HTTP responses."""

from enum import StrEnum

from pydantic_core import PydanticCustomError


class ErrorCode(StrEnum):
    """Stable identifier of an error, which the app translates."""

    REQUIRED = "required"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    INVALID_VALUE = "invalid_value"
    INVALID_EMAIL = "invalid_email"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    # Accounts
    UNAUTHORIZED = "unauthorized"
    INVALID_CREDENTIALS = "invalid_credentials"
    WRONG_PASSWORD = "wrong_password"
    PASSWORD_TOO_SHORT = "password_too_short"
    PASSWORD_TOO_LONG = "password_too_long"
    INVALID_CODE = "invalid_code"
    EMAIL_TAKEN = "email_taken"
    SIGNUP_DISABLED = "signup_disabled"

    # Schools
    SCHOOL_NOT_SET_UP = "school_not_set_up"
    SCHOOL_EXISTS = "school_exists"
    WRONG_PIN = "wrong_pin"
    UNKNOWN_PREFECTURE = "unknown_prefecture"
    UNKNOWN_FORECAST_AREA = "unknown_forecast_area"

    # Students
    STUDENT_NO_TAKEN = "student_no_taken"
    DUPLICATE_NAME = "duplicate_name"

    # Points

    # Mail
    NO_RECIPIENTS = "no_recipients"
    BUILT_IN_TEMPLATE = "built_in_template"

    # Schedule
    END_BEFORE_START = "end_before_start"

    # Attendance
    DUPLICATE_EVENT = "duplicate_event"
    TIME_IN_FUTURE = "time_in_future"
    STUDENT_NOT_LATE = "student_not_late"

    # Datasets
    CSV_EMPTY = "csv_empty"
    CSV_IS_WORKBOOK = "csv_is_workbook"
    CSV_ENCODING_UNSUPPORTED = "csv_encoding_unsupported"
    CSV_MALFORMED = "csv_malformed"
    CSV_TOO_WIDE = "csv_too_wide"
    CSV_COLUMN_MISSING = "csv_column_missing"

    # Weather and news
    FEED_UNAVAILABLE = "feed_unavailable"


class DomainError(Exception):
    """A refused operation. `field` is the camelCase path of the input at fault, such as guardians.0.email."""

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class InvalidInputError(DomainError):
    """The input violates a rule that the request schema cannot express."""


class AuthenticationError(DomainError):
    """The caller's identity is not established."""


class ForbiddenError(DomainError):
    """The caller is known, but the operation is not permitted."""


class ConflictError(DomainError):
    """The input conflicts with stored data."""


class RateLimitError(DomainError):
    """The caller has exceeded an attempt limit."""


class UnavailableError(DomainError):
    """An external service that the operation needs is unavailable."""


class NotFoundError(DomainError):
    """The row does not exist in the caller's school."""

    def __init__(
        self, message: str, *, code: ErrorCode = ErrorCode.NOT_FOUND, field: str | None = None
    ) -> None:
        super().__init__(code, message, field=field)


def create_validation_error(code: ErrorCode, message: str) -> PydanticCustomError:
    """Return a ValueError that keeps its `code` when a pydantic validator raises it."""
    return PydanticCustomError(code.value, message)
