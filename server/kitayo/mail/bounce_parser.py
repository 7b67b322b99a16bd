"""Extracts the failed recipients from a bounce report."""

import re
from dataclasses import dataclass
from email import message_from_bytes
from email.message import Message
from email.utils import parseaddr

from kitayo.core.smtp import ENHANCED_STATUS

ADDRESS = re.compile(r"[^\s<>,;]+@[^\s<>,;]+")
ADDRESS_ON_OWN_LINE = re.compile(r"^<([^\s<>]+@[^\s<>]+)>:?\s*$", re.MULTILINE)
MESSAGE_ID_HEADER = re.compile(r"^Message-ID:\s*<([^<>\s]+)>", re.IGNORECASE | re.MULTILINE)
MAIL_SYSTEM_SENDERS = {"mailer-daemon", "postmaster"}
FAILURE_SUBJECT = re.compile(r"returned mail|undeliver|failure", re.IGNORECASE)
MAX_DIAGNOSTIC_LENGTH = 500


@dataclass(frozen=True)
class FailedRecipient:
    address: str
    # The enhanced status code, such as 5.1.1. None when the report has no delivery-status part.
    status: str | None
    diagnostic: str


@dataclass(frozen=True)
class BounceReport:
    recipients: list[FailedRecipient]
    original_message_id: str | None


def parse_bounce_report(content: bytes) -> BounceReport | None:
    """Return None for anything but a final failure: delay notices, auto-replies and other mail."""
    message = message_from_bytes(content)
    # Only direct children count: a forwarded report nested in a person's mail is not a bounce.
    parts = _get_children(message) or [message]
    explanation = next((_read_text(part) for part in parts if part.get_content_type() == "text/plain"), "")
    status_parts = [part for part in parts if part.get_content_type() == "message/delivery-status"]
    if status_parts:
        blocks = [block for part in status_parts for block in _get_children(part)]
        recipients = [recipient for block in blocks if (recipient := _parse_status_block(block, explanation))]
    else:
        addresses = _find_addresses_without_status_part(message, explanation)
        recipients = [
            FailedRecipient(address, None, _truncate_diagnostic(explanation)) for address in addresses
        ]
    return BounceReport(recipients, _find_original_message_id(parts)) if recipients else None


def _parse_status_block(block: Message, explanation: str) -> FailedRecipient | None:
    if not _get_header(block, "Action").lower().startswith("failed"):
        return None
    addresses = _extract_addresses(_get_header(block, "Original-Recipient")) or _extract_addresses(
        _get_header(block, "Final-Recipient")
    )
    if not addresses:
        return None
    status = ENHANCED_STATUS.search(_get_header(block, "Status"))
    diagnostic = _get_header(block, "Diagnostic-Code") or explanation
    return FailedRecipient(addresses[0], status[0] if status else None, _truncate_diagnostic(diagnostic))


def _find_addresses_without_status_part(message: Message, explanation: str) -> list[str]:
    if "X-Failed-Recipients" in message:
        return _extract_addresses(_get_header(message, "X-Failed-Recipients"))
    sender = parseaddr(_get_header(message, "From"))[1].partition("@")[0].lower()
    if sender in MAIL_SYSTEM_SENDERS and FAILURE_SUBJECT.search(_get_header(message, "Subject")):
        return _extract_addresses(" ".join(ADDRESS_ON_OWN_LINE.findall(explanation)))
    return []


def _find_original_message_id(parts: list[Message]) -> str | None:
    for part in parts:
        if part.get_content_type() == "message/rfc822":
            header_text = "\n".join(
                f"Message-ID: {_get_header(original, 'Message-ID')}" for original in _get_children(part)
            )
        else:
            header_text = _read_text(part)
        if match := MESSAGE_ID_HEADER.search(header_text):
            return match[1]
    return None


def _extract_addresses(text: str) -> list[str]:
    return [address.replace('"', "") for address in ADDRESS.findall(text) if address.isprintable()]


def _get_children(part: Message) -> list[Message]:
    payload = part.get_payload() if part.is_multipart() else []
    return [child for child in payload if isinstance(child, Message)] if isinstance(payload, list) else []


def _get_header(part: Message, name: str) -> str:
    return str(part.get(name, "")).strip()


def _read_text(part: Message) -> str:
    # Reports mislabel their charset, and addresses and status texts are ASCII.
    payload = part.get_payload(decode=True)
    return payload.decode("ascii", errors="ignore") if isinstance(payload, bytes) else ""


def _truncate_diagnostic(text: str) -> str:
    return " ".join(text.replace("\x00", "").split())[:MAX_DIAGNOSTIC_LENGTH]
