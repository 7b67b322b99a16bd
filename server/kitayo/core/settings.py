"""Configuration, read from environment variables and an optional .env file."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from kitayo.core.addresses import EmailAddress


def check_database_url(url: str) -> str:
    try:
        make_url(url)
    except (ArgumentError, ValueError):
        # The original message can quote part of the password.
        raise ValueError("the URL is malformed; percent-encode special characters in the password") from None
    return url


def check_ascii_password(password: SecretStr) -> SecretStr:
    """smtplib and imaplib can send only ASCII credentials."""
    if not password.get_secret_value().isascii():
        raise ValueError("only ASCII characters are supported")
    return password


Port = Annotated[int, Field(ge=1, le=65535)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://"), AfterValidator(check_database_url)]
MailUsername = Annotated[str, Field(pattern=r"^[ -~]+$")]
MailPassword = Annotated[SecretStr, AfterValidator(check_ascii_password)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: DatabaseUrl = Field(repr=False)


class AccountSettings(DatabaseSettings):
    """The subset that creating an operator needs."""

    bcrypt_rounds: int = Field(default=12, ge=4, le=16)


class Settings(AccountSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    signup_enabled: bool = False

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: MailUsername | None = None
    smtp_password: MailPassword | None = None
    smtp_connection_count: int = Field(default=3, ge=1, le=32)
    mail_from_address: EmailAddress

    bounce_imap_host: str | None = None
    bounce_imap_port: Port = 993
    bounce_imap_security: Literal["starttls", "tls", "none"] = "tls"
    bounce_imap_username: MailUsername | None = None
    bounce_imap_password: MailPassword | None = None
    bounce_imap_mailbox: str = "INBOX"

    weather_feed_url: str | None = Field(default=None, pattern=r"^https?://.*\{office\}")
    news_feed_url: str | None = Field(default=None, pattern=r"^https?://")
