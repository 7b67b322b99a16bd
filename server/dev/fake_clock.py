from datetime import datetime, timedelta


class FakeClock:
    """A clock that moves only when it is set or advanced."""

    def __init__(self, start_time: datetime) -> None:
        self._time = start_time

    def now(self) -> datetime:
        return self._time

    def set_time(self, value: datetime) -> None:
        self._time = value

    def advance(self, **duration: float) -> None:
        """`duration` holds timedelta's keyword arguments."""
        self._time += timedelta(**duration)
