from datetime import datetime, timedelta

from kitayo.core.errors import ErrorCode, InvalidInputError

MAX_DEVICE_CLOCK_LEAD = timedelta(days=1)


def check_device_time(at: datetime, now: datetime) -> None:
    """Refuse an `at` that is further ahead of `now` than a device's clock offset can explain."""
    if at > now + MAX_DEVICE_CLOCK_LEAD:
        raise InvalidInputError(ErrorCode.TIME_IN_FUTURE, "at is more than one day ahead.", field="at")
