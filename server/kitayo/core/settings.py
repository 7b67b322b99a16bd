"""Configuration, read from environment variables and an optional .env file."""

from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kitayo.core.addresses import EmailAddress

Port = Annotated[int, Field(ge=1, le=65535)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class AccountSettings(DatabaseSettings):
    """The subset that creating an operator needs."""

    bcrypt_rounds: int = Field(default=12, ge=4, le=16)


class Settings(AccountSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    signup_enabled: bool = False

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_connection_count: int = Field(default=3, ge=1, le=32)
    mail_from_address: EmailAddress

    bounce_imap_host: str | None = None
    bounce_imap_port: Port = 993
    bounce_imap_security: Literal["starttls", "tls", "none"] = "tls"
    bounce_imap_username: str | None = None
    bounce_imap_password: SecretStr | None = None
    bounce_imap_mailbox: str = "INBOX"

    weather_feed_url: str | None = Field(default=None, pattern=r"^https?://.*\{office\}")
    news_feed_url: str | None = Field(default=None, pattern=r"^https?://")
