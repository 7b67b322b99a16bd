"""Settings for development and tests, which ignore the .env file."""

from typing import Any

from kitayo.core.settings import Settings


def create_dev_settings(database_url: str, **overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": database_url,
        "jwt_secret": "development-only-secret-0123456789abcdef",
        "bcrypt_rounds": 4,
        "signup_enabled": True,
        "smtp_host": "127.0.0.1",
        "smtp_port": 1025,
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "mail_from_address": "notify@kitayo.example",
        "bounce_imap_host": None,
        "weather_feed_url": None,
        "news_feed_url": None,
    }
    return Settings(_env_file=None, **values | overrides)
