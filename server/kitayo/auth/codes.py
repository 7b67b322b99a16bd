"""Short-lived, single-use codes that prove control of an email address."""

import hmac
import secrets
import unicodedata
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kitayo.auth.models import CodePurpose, VerificationCode
from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.core.rate_limit import RateLimit
from kitayo.core.settings import Settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 15
CODE_REQUEST_LIMIT = RateLimit("code request", max_attempts=5, window=timedelta(hours=1))
# Per client IP address, since a sign-up code can be requested for any email address.
SIGNUP_LIMIT = RateLimit("sign-up", max_attempts=30, window=timedelta(hours=1))
CODE_ENTRY_LIMIT = RateLimit("code entry", max_attempts=5, window=timedelta(hours=1))


def _hash_code(settings: Settings, code: str) -> str:
    return hmac.new(settings.jwt_secret.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


def issue_code(session: Session, settings: Settings, email: str, purpose: CodePurpose, now: datetime) -> str:
    """Return a new code, which replaces the address's previous code for `purpose`."""
    CODE_REQUEST_LIMIT.record_attempt(session, email, now)
    session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": _hash_code(settings, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(VerificationCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[VerificationCode.email, VerificationCode.purpose], set_=values)
    )
    return code


def redeem_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose, code: str, now: datetime
) -> None:
    """Delete the stored code if `code` matches it, and raise InvalidInputError otherwise."""
    CODE_ENTRY_LIMIT.record_attempt(session, email, now)
    redeemed_email = session.scalar(
        delete(VerificationCode)
        .where(
            VerificationCode.email == email,
            VerificationCode.purpose == purpose,
            VerificationCode.code_hash == _hash_code(settings, unicodedata.normalize("NFKC", code)),
            VerificationCode.expires_at > now,
        )
        .returning(VerificationCode.email)
    )
    if redeemed_email is None:
        raise InvalidInputError(ErrorCode.INVALID_CODE, "code is incorrect or has expired.", field="code")
    CODE_ENTRY_LIMIT.clear_attempts(session, email)
