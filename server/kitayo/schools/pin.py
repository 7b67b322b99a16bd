"""The kiosk PIN. No hash protects four digits; the attempt limit does."""

import hashlib
import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from kitayo.auth.service import verify_password
from kitayo.core.errors import ErrorCode, ForbiddenError, InvalidInputError
from kitayo.core.notify import publish_change
from kitayo.core.rate_limit import RateLimit
from kitayo.schools.models import School
from kitayo.schools.schemas import PinChange

PIN_LIMIT = RateLimit("PIN", max_attempts=5, window=timedelta(minutes=5))


def hash_pin(pin: str, salt: str | None = None) -> str:
    salt = salt or secrets.token_hex(16)
    return f"{salt}:{hashlib.sha256((salt + pin).encode()).hexdigest()}"


def verify_pin(session: Session, school: School, pin: str, now: datetime, *, field: str = "pin") -> None:
    """Raise ForbiddenError if `pin` is incorrect. Commits the session, so call it before any write."""
    PIN_LIMIT.record_attempt(session, str(school.id), now)
    salt, _, _ = school.kiosk_pin_hash.partition(":")
    if not hmac.compare_digest(hash_pin(pin, salt), school.kiosk_pin_hash):
        raise ForbiddenError(ErrorCode.WRONG_PIN, f"{field} is incorrect.", field=field)
    PIN_LIMIT.clear_attempts(session, str(school.id))


def change_pin(session: Session, school: School, change: PinChange, now: datetime) -> None:
    if change.password is not None:
        verify_password(session, school.owner, change.password, now)
        PIN_LIMIT.clear_attempts(session, str(school.id))
    elif change.current_pin is not None:
        verify_pin(session, school, change.current_pin, now, field="currentPin")
    else:
        raise InvalidInputError(ErrorCode.REQUIRED, "currentPin or password is required.", field="currentPin")
    school.kiosk_pin_hash = hash_pin(change.new_pin)
    publish_change(session, school.id, "school")
