from fastapi import APIRouter, BackgroundTasks, Depends, Request

from kitayo.auth import codes, service
from kitayo.auth.code_mail import send_code_mail
from kitayo.auth.dependencies import CurrentOperator
from kitayo.auth.models import CodePurpose
from kitayo.auth.schemas import (
    AccountResponse,
    AuthOptions,
    CodeConfirmation,
    CodeRequest,
    PasswordChange,
    PasswordCheck,
    SignInRequest,
    TokenResponse,
)
from kitayo.auth.tokens import create_access_token
from kitayo.core.dependencies import AppMailTransport, AppSettings, CurrentTime, DatabaseSession
from kitayo.core.errors import ErrorCode, ForbiddenError, InvalidInputError

router = APIRouter(prefix="/auth", tags=["auth"])


async def require_signup_enabled(settings: AppSettings) -> None:
    if not settings.signup_enabled:
        raise ForbiddenError(ErrorCode.SIGNUP_DISABLED, "SIGNUP_ENABLED is false.")


def limit_signups(request: Request, session: DatabaseSession, now: CurrentTime) -> None:
    codes.SIGNUP_LIMIT.record_attempt(session, request.client.host if request.client else "", now)


@router.get("/options")
def get_auth_options(settings: AppSettings) -> AuthOptions:
    """Report what the sign-in screen may offer."""
    return AuthOptions(signup_enabled=settings.signup_enabled)


@router.post("/signin")
def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> TokenResponse:
    """Exchange an email and password for a token. Errors: invalid_credentials, rate_limited."""
    operator = service.sign_in(session, settings, body.email, body.password, now)
    return TokenResponse(access_token=create_access_token(settings, operator, now))


@router.post("/refresh")
def refresh_token(operator: CurrentOperator, settings: AppSettings, now: CurrentTime) -> TokenResponse:
    """Exchange a valid token for one with a full lifetime."""
    return TokenResponse(access_token=create_access_token(settings, operator, now))


@router.get("/account")
def get_account(operator: CurrentOperator) -> AccountResponse:
    return AccountResponse.model_validate(operator)


@router.post("/verify-password", status_code=204)
def verify_password(
    body: PasswordCheck, operator: CurrentOperator, session: DatabaseSession, now: CurrentTime
) -> None:
    """Check the account password, which unlocks a kiosk whose PIN was forgotten. Error: wrong_password."""
    service.verify_password(session, operator, body.password, now)


@router.post("/change-password")
def change_password(
    body: PasswordChange,
    operator: CurrentOperator,
    session: DatabaseSession,
    settings: AppSettings,
    now: CurrentTime,
) -> TokenResponse:
    """Change the password and revoke all older tokens. Error: wrong_password."""
    service.verify_password(session, operator, body.current_password, now, field="currentPassword")
    service.set_password(session, settings, operator, body.new_password)
    return TokenResponse(access_token=create_access_token(settings, operator, now))


@router.post("/reset-password/code", status_code=204)
def request_password_reset_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    transport: AppMailTransport,
    tasks: BackgroundTasks,
    now: CurrentTime,
) -> None:
    """Mail a code if the account exists. The response is the same if it does not."""
    purpose = CodePurpose.PASSWORD_RESET
    code = codes.issue_code(session, settings, body.email, purpose, now)
    if service.find_operator(session, body.email):
        tasks.add_task(send_code_mail, transport, body.email, body.language, purpose, code, now)


@router.post("/reset-password")
def reset_password(
    body: CodeConfirmation, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> TokenResponse:
    """Set a new password with a mailed code, revoke all older tokens and sign in. Error: invalid_code."""
    codes.redeem_code(session, settings, body.email, CodePurpose.PASSWORD_RESET, body.code, now)
    operator = service.find_operator(session, body.email)
    if operator is None:
        raise InvalidInputError(ErrorCode.INVALID_CODE, "code belongs to no account.", field="code")
    service.set_password(session, settings, operator, body.password)
    return TokenResponse(access_token=create_access_token(settings, operator, now))


@router.post(
    "/signup/code", status_code=204, dependencies=[Depends(require_signup_enabled), Depends(limit_signups)]
)
def request_signup_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    transport: AppMailTransport,
    tasks: BackgroundTasks,
    now: CurrentTime,
) -> None:
    """Mail a code that confirms the address of a new account."""
    code = codes.issue_code(session, settings, body.email, CodePurpose.SIGNUP, now)
    tasks.add_task(send_code_mail, transport, body.email, body.language, CodePurpose.SIGNUP, code, now)


@router.post("/signup", status_code=201, dependencies=[Depends(require_signup_enabled)])
def sign_up(
    body: CodeConfirmation, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> TokenResponse:
    """Create an account with a mailed code and sign in. Errors: invalid_code, email_taken."""
    codes.redeem_code(session, settings, body.email, CodePurpose.SIGNUP, body.code, now)
    operator = service.create_operator(session, settings, body.email, body.password, now)
    return TokenResponse(access_token=create_access_token(settings, operator, now))
