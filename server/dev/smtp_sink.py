"""An SMTP server on loopback that records mail instead of delivering it, and fails on request."""

import asyncio
import socket
import ssl
import threading
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy
from enum import StrEnum
from typing import Any, Self

from aiosmtpd.smtp import SMTP, Envelope, Session

from kitayo.core.smtp import SmtpTransport

HOST = "127.0.0.1"
FROM_ADDRESS = "notify@kitayo.example.jp"
STALL_SECONDS = 3600


class SinkMode(StrEnum):
    ACCEPT = "accept"
    REFUSE = "refuse"
    UNKNOWN_RECIPIENT = "unknown_recipient"
    TIMEOUT = "timeout"


RECIPIENT_REPLIES = {
    SinkMode.REFUSE: "554 5.7.1 Relay access denied",
    SinkMode.UNKNOWN_RECIPIENT: "550 5.1.1 User unknown",
}


@dataclass(frozen=True)
class ReceivedMail:
    # The envelope recipient, unquoted.
    to: str
    content: bytes

    def get_header(self, name: str) -> str | None:
        value = message_from_bytes(self.content, policy=policy.default)[name]
        return None if value is None else str(value)

    @property
    def subject(self) -> str:
        return self.get_header("Subject") or ""

    @property
    def body(self) -> str:
        text: str = message_from_bytes(self.content, policy=policy.default).get_content()
        return text.replace("\r\n", "\n")


def print_mail(mail: ReceivedMail) -> None:
    headers = f"From: {mail.get_header('From')}\nTo: {mail.to}\nSubject: {mail.subject}"
    print(f"{'-' * 60}\n{headers}\n\n{mail.body}\n{'-' * 60}", flush=True)


class SmtpSink:
    """A context manager that listens on `port`, or on a free port when that is 0.

    `implicit_tls` wraps the socket in TLS, and `smtp_options` go to aiosmtpd's SMTP class.
    """

    def __init__(
        self,
        *,
        port: int = 0,
        on_mail: Callable[[ReceivedMail], None] | None = None,
        implicit_tls: ssl.SSLContext | None = None,
        **smtp_options: Any,
    ) -> None:
        self.port = port
        self.default_mode = SinkMode.ACCEPT
        # The time between the end of DATA and its acceptance.
        self.delay_seconds = 0.0
        # The number of mails after which every further one is answered with 421.
        self.accept_limit: int | None = None
        self.connection_count = 0
        self._on_mail = on_mail
        self._implicit_tls = implicit_tls
        self._smtp_options = smtp_options
        self._modes: dict[str, SinkMode] = {}
        self._mails: list[ReceivedMail] = []
        self._received = threading.Condition()
        self._protocols: list[SMTP] = []

    def __enter__(self) -> Self:
        listener = socket.create_server((HOST, self.port))
        self.port = listener.getsockname()[1]
        self._loop = asyncio.new_event_loop()
        self._stopping = asyncio.Event()
        self._thread = threading.Thread(target=self._run_loop, args=[listener], name="smtp-sink", daemon=True)
        self._thread.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._loop.call_soon_threadsafe(self._stopping.set)
        self._thread.join()

    def create_transport(self, timeout_seconds: float = 10) -> SmtpTransport:
        return SmtpTransport(
            host=HOST,
            port=self.port,
            from_address=FROM_ADDRESS,
            security="none",
            timeout_seconds=timeout_seconds,
        )

    def set_mode(self, address: str, mode: SinkMode) -> None:
        self._modes[address.lower()] = mode

    def get_mails(self, to: str | None = None) -> list[ReceivedMail]:
        with self._received:
            return [mail for mail in self._mails if to is None or mail.to.lower() == to.lower()]

    def wait_for_mails(
        self, count: int = 1, to: str | None = None, timeout_seconds: float = 60
    ) -> list[ReceivedMail]:
        with self._received:
            if not self._received.wait_for(lambda: len(self.get_mails(to)) >= count, timeout_seconds):
                raise TimeoutError(f"expected {count} mails to {to}, received {len(self.get_mails(to))}")
            return self.get_mails(to)

    def drop_connections(self) -> None:
        """Close every open connection, as a relay does after its idle timeout."""
        asyncio.run_coroutine_threadsafe(self._abort_connections(), self._loop).result()

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        address = address.replace('"', "")
        mode = self._modes.get(address.lower(), self.default_mode)
        if mode is SinkMode.TIMEOUT:
            await asyncio.sleep(STALL_SECONDS)
        if mode in RECIPIENT_REPLIES:
            return RECIPIENT_REPLIES[mode]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_seconds)
        if self.accept_limit is not None and len(self._mails) >= self.accept_limit:
            return "421 4.7.0 Too many messages"
        for address in envelope.rcpt_tos:
            mail = ReceivedMail(address, envelope.original_content or b"")
            with self._received:
                self._mails.append(mail)
                self._received.notify_all()
            if self._on_mail:
                self._on_mail(mail)
        return "250 OK"

    def _run_loop(self, listener: socket.socket) -> None:
        with asyncio.Runner(loop_factory=lambda: self._loop) as runner:
            runner.run(self._serve(listener))

    async def _serve(self, listener: socket.socket) -> None:
        server = await self._loop.create_server(self._create_protocol, sock=listener, ssl=self._implicit_tls)
        await self._stopping.wait()
        server.close()
        await self._abort_connections()

    def _create_protocol(self) -> SMTP:
        self.connection_count += 1
        protocol = SMTP(self, hostname="sink.localhost", loop=self._loop, **self._smtp_options)
        self._protocols.append(protocol)
        return protocol

    async def _abort_connections(self) -> None:
        while self._protocols:
            transport = self._protocols.pop().transport
            if transport is not None:
                transport.close()
        # The transports close their sockets in the next iteration of the loop.
        await asyncio.sleep(0)
