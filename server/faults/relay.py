"""The SMTP sink, with a stall at the one point where a failure repeats a mail."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.smtp_sink import SmtpSink

REPLY_DELAY_SECONDS = 0.05


class StallingRelay(SmtpSink):
    """Records each mail before it delays or withholds the reply to DATA."""

    def __init__(self) -> None:
        super().__init__()
        self._is_stalled = False
        # The number of replies withheld during the latest stall.
        self.withheld_count = 0

    @contextmanager
    def stall_replies(self) -> Iterator[None]:
        self.withheld_count = 0
        self._is_stalled = True
        try:
            yield
        finally:
            self._is_stalled = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        reply = await super().handle_DATA(server, session, envelope)
        await asyncio.sleep(REPLY_DELAY_SECONDS)
        if self._is_stalled:
            self.withheld_count += 1
        while self._is_stalled:
            await asyncio.sleep(REPLY_DELAY_SECONDS)
        return reply
