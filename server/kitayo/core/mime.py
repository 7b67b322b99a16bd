"""Serializes one outgoing mail as 7-bit MIME."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from email.charset import Charset
from email.header import Header
from email.headerregistry import Address
from email.message import Message
from email.policy import compat32
from email.utils import format_datetime, quote
from uuid import UUID, uuid4

# The default policy refolds encoded words and changes the spacing of some Japanese subjects.
VERBATIM_POLICY = compat32.clone(linesep="\r\n", max_line_length=0)
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]+")
LINE_BREAK = re.compile(r"\r\n|\r|\n")
DOT_ATOM = re.compile(r"[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*", re.ASCII)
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
    """Return the ASCII wire form of `address`, quoting a local part such as docomo's `taro..y`."""
    local_part, _, domain = address.rpartition("@")
    if not DOT_ATOM.fullmatch(local_part):
        local_part = f'"{quote(local_part)}"'
    return f"{local_part}@{domain if domain.isascii() else domain.encode('idna').decode()}"


def build_mime(mail: OutgoingMail, from_address: str) -> bytes:
    message = Message()
    message["From"] = _format_sender(collapse_to_line(mail.sender_name), from_address)
    message["To"] = format_address(mail.to)
    if mail.reply_to:
        message["Reply-To"] = format_address(mail.reply_to)
    message["Subject"] = _format_subject(collapse_to_line(mail.subject))
    message["Date"] = format_datetime(mail.date)
    message["Message-ID"] = f"<{mail.id}@{format_address(from_address).rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_payload(LINE_BREAK.sub("\r\n", mail.body), Charset("utf-8"))
    return message.as_bytes(policy=VERBATIM_POLICY)


def _needs_encoding(text: str) -> bool:
    # Unencoded, "=?" would start an encoded word for the reader.
    return not text.isascii() or "=?" in text or len(text) > MAX_PLAIN_HEADER_LENGTH


def _format_subject(subject: str) -> str:
    return Header(subject, "utf-8", header_name="Subject").encode() if _needs_encoding(subject) else subject


def _format_sender(name: str, address: str) -> str:
    if _needs_encoding(name):
        # One encoded word: some readers, Python's included, put a space between two in a display name.
        return f"{Charset('utf-8').header_encode(name)} <{format_address(address)}>"
    return str(Address(display_name=name, addr_spec=format_address(address)))
