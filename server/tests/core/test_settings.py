import re

import pytest
from pydantic import ValidationError

from dev.settings import create_dev_settings
from kitayo.core.settings import Settings
from tests.support import SERVER_DIRECTORY

DATABASE_URL = "postgresql://localhost/kitayo"


@pytest.mark.parametrize(
    "name", ["smtp_username", "smtp_password", "bounce_imap_username", "bounce_imap_password"]
)
def test_non_ascii_mail_credential_is_refused(name):
    with pytest.raises(ValidationError, match=name):
        create_dev_settings(DATABASE_URL, **{name: "ｐassword"})


def test_malformed_database_url_is_refused_without_quoting_it():
    with pytest.raises(ValidationError, match="percent-encode") as refusal:
        create_dev_settings("postgresql://kitayo:secret/kitayo")

    assert "secret" not in str(refusal.value)


@pytest.mark.parametrize("path", [".env.example", "../docs/configuration.md"])
def test_every_setting_is_documented(path):
    words = set(re.findall(r"[A-Z_]+", (SERVER_DIRECTORY / path).read_text(encoding="utf-8")))

    assert {name.upper() for name in Settings.model_fields} <= words
