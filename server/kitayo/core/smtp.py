"""The SMTP transport: reusable connections to the relay, and the classification of its failures."""

import re
import smtplib
import ssl
import time
from contextlib import closing
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal, Protocol

from kitayo.core.mime import OutgoingMail, build_mime, format_address

# A NAT can drop an idle connection silently, and the next command would then wait for the whole timeout.
MAX_IDLE_SECONDS = 120
SERVICE_CLOSING = 421
AUTHENTICATION_REPLY_CODES = {530, 534, 535, 538}
ENHANCED_STATUS = re.compile(r"[245]\.\d{1,3}\.\d{1,3}")
UNKNOWN_RECIPIENT_STATUSES = {"5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"}
UNKNOWN_RECIPIENT_TEXT = re.compile(
    r"unknown (user|recipient)|(user|recipient) unknown|no such (user|recipient|mailbox)"
    r"|(user|mailbox) (not found|unavailable)|does not exist|account is disabled",
    re.IGNORECASE,
)


class SendFailure(StrEnum):
    CONNECTION_FAILED = "connection_failed"
    TIMEOUT = "timeout"
    TLS_FAILED = "tls_failed"
    AUTHENTICATION_FAILED = "authentication_failed"
    RELAY_BUSY = "relay_busy"
    RELAY_REFUSED = "relay_refused"
    UNKNOWN_RECIPIENT = "unknown_recipient"


class SendError(Exception):
    """The relay did not accept a mail. The message can contain an address, so log only `failure`."""

    def __init__(self, failure: SendFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


class MailConnection(Protocol):
    def send(self, mail: OutgoingMail) -> None:
        """Return once the relay has accepted `mail`, or raise SendError."""

    def close(self) -> None: ...


class MailTransport(Protocol):
    def create_connection(self) -> MailConnection:
        """Return a connection for one thread. It opens on first use and reopens when needed."""


def send_mail(transport: MailTransport, mail: OutgoingMail) -> None:
    """Send `mail` on a connection of its own, or raise SendError."""
    with closing(transport.create_connection()) as connection:
        connection.send(mail)


def is_unknown_recipient(status: str | None, diagnostic: str) -> bool:
    """Classify a permanent rejection by its enhanced `status`, or by its text when that says nothing."""
    if status in (None, "5.0.0"):
        return bool(UNKNOWN_RECIPIENT_TEXT.search(diagnostic)) and "sender" not in diagnostic.lower()
    return status in UNKNOWN_RECIPIENT_STATUSES


@dataclass(frozen=True, kw_only=True)
class SmtpTransport:
    host: str
    port: int
    from_address: str
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    timeout_seconds: float = 30
    tls_context: ssl.SSLContext = field(default_factory=ssl.create_default_context)

    def create_connection(self) -> "SmtpConnection":
        return SmtpConnection(self)


class SmtpConnection:
    def __init__(self, transport: SmtpTransport) -> None:
        self._transport = transport
        self._client: smtplib.SMTP | None = None
        self._last_used_at = 0.0

    def send(self, mail: OutgoingMail) -> None:
        content = build_mime(mail, self._transport.from_address)
        try:
            client = self._start_transaction()
            _check_recipient_reply(*client.docmd("RCPT", f"TO:<{format_address(mail.to)}>"))
            _check_reply(*client.data(content))
        except SendError:
            self.close()
            raise
        except OSError as error:
            self.close()
            raise SendError(_classify_error(error), f"{type(error).__name__}: {error}") from error
        self._last_used_at = time.monotonic()

    def close(self) -> None:
        # QUIT is skipped: a stalled relay would block it, and every accepted mail is already final.
        if self._client is not None:
            self._client.close()
            self._client = None

    def _start_transaction(self) -> smtplib.SMTP:
        """Send MAIL FROM, on a new connection if the relay has closed the previous one."""
        argument = f"FROM:<{format_address(self._transport.from_address)}>"
        if self._client is not None and time.monotonic() - self._last_used_at < MAX_IDLE_SECONDS:
            try:
                code, text = self._client.docmd("MAIL", argument)
            except smtplib.SMTPServerDisconnected:
                code, text = SERVICE_CLOSING, b""
            if code != SERVICE_CLOSING:
                _check_reply(code, text)
                return self._client
        client = self._reconnect()
        _check_reply(*client.docmd("MAIL", argument))
        return client

    def _reconnect(self) -> smtplib.SMTP:
        self.close()
        relay = self._transport
        # An explicit EHLO name avoids socket.getfqdn(), which can block on DNS.
        ehlo_name = relay.from_address.rpartition("@")[2]
        if relay.security == "tls":
            self._client = smtplib.SMTP_SSL(
                relay.host, relay.port, ehlo_name, timeout=relay.timeout_seconds, context=relay.tls_context
            )
        else:
            self._client = smtplib.SMTP(relay.host, relay.port, ehlo_name, timeout=relay.timeout_seconds)
        if relay.security == "starttls":
            try:
                self._client.starttls(context=relay.tls_context)
            except smtplib.SMTPNotSupportedError as error:
                raise SendError(SendFailure.TLS_FAILED, str(error)) from error
        self._client.ehlo_or_helo_if_needed()
        if relay.username:
            self._client.login(relay.username, relay.password or "")
        return self._client


def _check_reply(code: int, text: bytes) -> None:
    if not 200 <= code < 300:
        raise SendError(_classify_reply_code(code), f"{code} {text.decode(errors='replace')}")


def _check_recipient_reply(code: int, text: bytes) -> None:
    diagnostic = text.decode(errors="replace")
    status = ENHANCED_STATUS.match(diagnostic)
    if code in (550, 551, 553) and is_unknown_recipient(status[0] if status else None, diagnostic):
        raise SendError(SendFailure.UNKNOWN_RECIPIENT, f"{code} {diagnostic}")
    _check_reply(code, text)


def _classify_reply_code(code: int) -> SendFailure:
    if code in AUTHENTICATION_REPLY_CODES:
        return SendFailure.AUTHENTICATION_FAILED
    return SendFailure.RELAY_REFUSED if code >= 500 else SendFailure.RELAY_BUSY


def _classify_error(error: OSError) -> SendFailure:
    if isinstance(error, smtplib.SMTPAuthenticationError | smtplib.SMTPNotSupportedError):
        return SendFailure.AUTHENTICATION_FAILED
    if isinstance(error, smtplib.SMTPResponseException):
        return _classify_reply_code(error.smtp_code)
    if isinstance(error, ssl.SSLError):
        return SendFailure.TLS_FAILED
    # smtplib raises SMTPServerDisconnected while it handles a socket timeout.
    if isinstance(error, TimeoutError) or isinstance(error.__context__, TimeoutError):
        return SendFailure.TIMEOUT
    return SendFailure.CONNECTION_FAILED
