"""The rows of the report, and the bounded wait that every scenario uses."""

import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass

WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class Check:
    name: str
    count: int
    # None for a count that is only reported.
    expected: int | None = 0

    @property
    def has_passed(self) -> bool:
        return self.expected is None or self.count == self.expected


def format_checks(checks: Sequence[Check]) -> str:
    lines = ["| Check | Count | Expected | Passed |", "|---|---|---|---|"]
    for check in checks:
        verdict = (
            "|" if check.expected is None else f"{check.expected} | {'yes' if check.has_passed else 'NO'}"
        )
        lines.append(f"| {check.name} | {check.count} | {verdict} |")
    return "\n".join(lines)


def poll_until(predicate: Callable[[], object]) -> bool:
    """Return whether `predicate` became truthy within WAIT_TIMEOUT_SECONDS."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            return False
        time.sleep(POLL_INTERVAL_SECONDS)
    return True


def wait_until(predicate: Callable[[], object], description: str) -> None:
    if not poll_until(predicate):
        raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} seconds for {description}")
