from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kitayo.core.addresses import EmailAddress
from kitayo.core.errors import ErrorCode, create_validation_error
from kitayo.core.language import Language
from kitayo.core.schemas import ApiModel, Text

MIN_PASSWORD_LENGTH = 8
# bcrypt's input limit.
MAX_PASSWORD_BYTES = 72


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        message = f"Password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8."
        raise create_validation_error(ErrorCode.PASSWORD_TOO_LONG, message)
    return password


def check_password_minimum(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        message = f"Password must have at least {MIN_PASSWORD_LENGTH} characters."
        raise create_validation_error(ErrorCode.PASSWORD_TOO_SHORT, message)
    return password


AccountEmail = Annotated[EmailAddress, AfterValidator(lambda address: address.lower())]
Password = Annotated[str, Field(pattern=r"^[^\x00]*$"), AfterValidator(check_password_size)]
NewPassword = Annotated[
    Password, AfterValidator(check_password_minimum), Field(description="8 characters to 72 UTF-8 bytes.")
]


class AuthOptions(ApiModel):
    signup_enabled: bool


class SignInRequest(ApiModel):
    email: AccountEmail
    password: Password


class TokenResponse(ApiModel):
    access_token: str = Field(description="A JWT with the claims sub (operator id), email, iat and exp.")


class AccountResponse(ApiModel):
    id: UUID
    email: str


class CodeRequest(ApiModel):
    email: AccountEmail
    language: Language = Field(default=Language.JAPANESE, description="Language of the mail.")


class CodeConfirmation(ApiModel):
    email: AccountEmail
    code: Annotated[Text, Field(min_length=1, max_length=20, description="The 6 digits from the mail.")]
    password: NewPassword


class PasswordCheck(ApiModel):
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword
