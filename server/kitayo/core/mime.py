"""Serializes one outgoing mail as 7-bit MIME."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from email.charset import Charset
from email.header import Header
from email.headerregistry import Address
from email.utils import format_datetime, quote
from functools import lru_cache
from uuid import UUID, uuid4

from kitayo.core.addresses import DOT_ATOM_PATTERN

UTF8 = Charset("utf-8")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]+")
LINE_BREAK = re.compile(r"\r\n|\r|\n")
MAX_PLAIN_HEADER_LENGTH = 68


@dataclass(frozen=True, kw_only=True)
class OutgoingMail:
    to: str
    subject: str
    body: str
    sender_name: str
    date: datetime
    reply_to: str | None = None
    # The local part of the Message-ID header.
    id: UUID = field(default_factory=uuid4)


def collapse_to_line(text: str) -> str:
    """Replace each run of line breaks and control characters in `text` with one space."""
    return CONTROL_CHARACTERS.sub(" ", text).strip()


def format_address(address: str) -> str:
    """Return the wire form of a stored address, quoting a local part such as docomo's `taro..y`."""
    local_part, _, domain = address.rpartition("@")
    return address if DOT_ATOM_PATTERN.fullmatch(local_part) else f'"{quote(local_part)}"@{domain}'


def build_mime(mail: OutgoingMail, from_address: str) -> bytes:
    """Write the encoded headers as they are: email's generator refolds them, which changes the spacing of
    some Japanese subjects and takes most of the CPU time of a send.
    """
    headers = {
        "From": _format_sender(collapse_to_line(mail.sender_name), from_address),
        "To": format_address(mail.to),
        **({"Reply-To": format_address(mail.reply_to)} if mail.reply_to else {}),
        "Subject": _format_subject(collapse_to_line(mail.subject)),
        "Date": format_datetime(mail.date),
        "Message-ID": f"<{mail.id}@{from_address.rpartition('@')[2]}>",
        "Auto-Submitted": "auto-generated",
        "MIME-Version": "1.0",
        "Content-Type": "text/plain; charset=utf-8",
        "Content-Transfer-Encoding": "base64",
    }
    header_text = "".join(f"{name}: {value}\n" for name, value in headers.items())
    body = UTF8.body_encode(LINE_BREAK.sub("\r\n", mail.body))
    return f"{header_text}\n{body}".replace("\n", "\r\n").encode("ascii")


def _needs_encoding(text: str) -> bool:
    # Unencoded, "=?" would start an encoded word for the reader.
    return not text.isascii() or "=?" in text or len(text) > MAX_PLAIN_HEADER_LENGTH


def _format_subject(subject: str) -> str:
    return Header(subject, UTF8, header_name="Subject").encode() if _needs_encoding(subject) else subject


@lru_cache(maxsize=1024)
def _format_sender(name: str, address: str) -> str:
    if _needs_encoding(name):
        # One encoded word: some readers, Python's included, put a space between two in a display name.
        return f"{UTF8.header_encode(name)} <{format_address(address)}>"
    return str(Address(display_name=name, addr_spec=format_address(address)))
