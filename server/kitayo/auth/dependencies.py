from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kitayo.auth.models import Operator
from kitayo.auth.tokens import authenticate_token
from kitayo.core.dependencies import AppSessionFactory, AppSettings, CurrentTime, DatabaseSession
from kitayo.core.errors import AuthenticationError, ErrorCode

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_current_operator(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> Operator:
    if credentials is None:
        raise AuthenticationError(ErrorCode.UNAUTHORIZED, "The Authorization header has no Bearer token.")
    return authenticate_token(session, settings, credentials.credentials, now)


def require_operator(
    credentials: BearerCredentials,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    now: CurrentTime,
) -> None:
    """Authenticate without DatabaseSession, for a route that must hold no connection while it waits."""
    with session_factory() as session:
        get_current_operator(credentials, session, settings, now)


CurrentOperator = Annotated[Operator, Depends(get_current_operator)]
