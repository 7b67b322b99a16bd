"""Normalization and validation of email addresses."""

import re
import unicodedata
from functools import lru_cache
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from kitayo.core.errors import ErrorCode, create_validation_error

MAX_ADDRESS_LENGTH = 254
MAX_LOCAL_PART_LENGTH = 64

ATOM = r"[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+"
DOT_ATOM_PATTERN = re.compile(rf"{ATOM}(\.{ATOM})*")
# These carriers issued local parts with consecutive or trailing dots, which are valid only when quoted.
LEGACY_DOMAINS = {"docomo.ne.jp", "ezweb.ne.jp"}
LEGACY_LOCAL_PART_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._+-]*")


@lru_cache(maxsize=4096)
def _normalize_domain(domain: str) -> str | None:
    """Return the ASCII form of `domain`, or None if invalid. Cached, since IDNA checks dominate an import."""
    try:
        return validate_email(f"a@{domain}", check_deliverability=False, test_environment=True).ascii_domain
    except EmailNotValidError:
        return None


def normalize_address(text: str) -> str:
    """Return the stored form of an address: NFKC, trimmed, unquoted, with a lowercase ASCII domain.

    Raises ValueError if `text` is not a valid address.
    """
    local_part, _, raw_domain = unicodedata.normalize("NFKC", text).strip().rpartition("@")
    if local_part.startswith('"') and local_part.endswith('"'):
        local_part = local_part[1:-1]
    domain = _normalize_domain(raw_domain)
    is_local_part_valid = len(local_part) <= MAX_LOCAL_PART_LENGTH and (
        DOT_ATOM_PATTERN.fullmatch(local_part)
        or (domain in LEGACY_DOMAINS and LEGACY_LOCAL_PART_PATTERN.fullmatch(local_part))
    )
    address = f"{local_part}@{domain}"
    if domain is None or not is_local_part_valid or len(address) > MAX_ADDRESS_LENGTH:
        raise create_validation_error(ErrorCode.INVALID_EMAIL, "Value is not a valid email address.")
    return address


EmailAddress = Annotated[
    str, StringConstraints(max_length=MAX_ADDRESS_LENGTH), AfterValidator(normalize_address)
]
