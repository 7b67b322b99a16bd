"""Issues and verifies access tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from kitayo.auth.models import Operator
from kitayo.core.errors import AuthenticationError, ErrorCode
from kitayo.core.settings import Settings

ALGORITHM = "HS256"
# Longer than a school's summer holiday, so that an idle kiosk is still signed in afterwards.
TOKEN_LIFETIME = timedelta(days=60)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_access_token(settings: Settings, operator: Operator, now: datetime) -> str:
    claims = {
        "sub": str(operator.id),
        "email": operator.email,
        "version": operator.token_version,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def authenticate_token(session: Session, settings: Settings, token: str, now: datetime) -> Operator:
    """Return the token's operator. Raise AuthenticationError if the token is invalid, expired or revoked."""
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            _load_key(settings),
            [ALGORITHM],
            # PyJWT would compare with the system clock instead of the injected one.
            options={"verify_exp": False, "verify_iat": False, "require": ["sub", "version", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The access token is invalid.") from None
    if claims["exp"] <= now.timestamp():
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The access token has expired.")
    operator = session.get(Operator, UUID(claims["sub"]))
    if operator is None or operator.token_version != claims["version"]:
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The access token was revoked.")
    return operator
