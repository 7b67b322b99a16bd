"""Operator accounts and passwords."""

from datetime import datetime, timedelta

from passlib.hash import bcrypt
from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.auth.models import Operator
from kitayo.core.errors import AuthenticationError, ConflictError, ErrorCode, ForbiddenError
from kitayo.core.rate_limit import RateLimit
from kitayo.core.settings import AccountSettings

SIGN_IN_LIMIT = RateLimit("sign-in", max_attempts=10, window=timedelta(minutes=15))
# Separate from SIGN_IN_LIMIT, so that anonymous failed sign-ins cannot block a signed-in device.
PASSWORD_CHECK_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))


def hash_password(settings: AccountSettings, password: str) -> str:
    password_hash: str = bcrypt.using(rounds=settings.bcrypt_rounds).hash(password)
    return password_hash


def find_operator(session: Session, email: str) -> Operator | None:
    return session.scalar(select(Operator).where(Operator.email == email.lower()))


def create_operator(
    session: Session, settings: AccountSettings, email: str, password: str, now: datetime
) -> Operator:
    if find_operator(session, email):
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "An operator with this email exists.", field="email")
    operator = Operator(email=email.lower(), password_hash=hash_password(settings, password), created_at=now)
    session.add(operator)
    session.flush()
    return operator


def sign_in(
    session: Session, settings: AccountSettings, email: str, password: str, now: datetime
) -> Operator:
    SIGN_IN_LIMIT.record_attempt(session, email, now)
    operator = find_operator(session, email)
    if operator is None:
        # Takes as long as a verification, so the response time does not reveal whether the account exists.
        hash_password(settings, password)
    if operator is None or not bcrypt.verify(password, operator.password_hash):
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect.")
    SIGN_IN_LIMIT.clear_attempts(session, email)
    return operator


def verify_password(
    session: Session, operator: Operator, password: str, now: datetime, *, field: str = "password"
) -> None:
    PASSWORD_CHECK_LIMIT.record_attempt(session, operator.email, now)
    if not bcrypt.verify(password, operator.password_hash):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, f"{field} is incorrect.", field=field)
    PASSWORD_CHECK_LIMIT.clear_attempts(session, operator.email)


def set_password(session: Session, settings: AccountSettings, operator: Operator, password: str) -> None:
    """Replace the password and revoke every token issued so far."""
    operator.password_hash = hash_password(settings, password)
    operator.token_version += 1
    SIGN_IN_LIMIT.clear_attempts(session, operator.email)
    PASSWORD_CHECK_LIMIT.clear_attempts(session, operator.email)
