"""The protocol of one WebSocket connection."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from kitayo.auth.tokens import authenticate_token
from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.errors import AuthenticationError, NotFoundError
from kitayo.core.settings import Settings
from kitayo.mail.alerts import acknowledge_alert, list_pending_alerts
from kitayo.mail.schemas import AlertResponse
from kitayo.realtime.hub import RealtimeHub, Subscriber
from kitayo.realtime.schemas import SESSION_FRAME_ADAPTER, AcknowledgeFrame, AuthenticateFrame
from kitayo.schools.service import get_school

ResultT = TypeVar("ResultT")

UNAUTHORIZED_CLOSE_CODE = 4401
NO_SCHOOL_CLOSE_CODE = 4404
AUTHENTICATION_TIMEOUT_SECONDS = 10
# A client pings every 25 seconds, and each frame revalidates its token.
IDLE_TIMEOUT_SECONDS = 90
# A broadcast changes hundreds of deliveries a second, and each frame makes the client refetch.
BATCH_INTERVAL_SECONDS = 0.3


class RealtimeConnection:
    def __init__(
        self, websocket: WebSocket, settings: Settings, session_factory: SessionFactory, clock: Clock
    ) -> None:
        self._websocket = websocket
        self._settings = settings
        self._session_factory = session_factory
        self._clock = clock

    async def serve(self, hub: RealtimeHub) -> None:
        """Run until the client leaves or the connection has to be closed."""
        await self._websocket.accept()
        close_code = None
        try:
            await self._run_session(hub)
        except* WebSocketDisconnect:
            pass
        except* AuthenticationError:
            close_code = UNAUTHORIZED_CLOSE_CODE
        except* NotFoundError:
            close_code = NO_SCHOOL_CLOSE_CODE
        except* (ValidationError, TimeoutError):
            close_code = status.WS_1008_POLICY_VIOLATION
        except* OperationalError:
            close_code = status.WS_1013_TRY_AGAIN_LATER
        if close_code is not None:
            with suppress(WebSocketDisconnect):
                await self._websocket.close(close_code)

    async def _run_session(self, hub: RealtimeHub) -> None:
        frame = await self._receive_frame(AUTHENTICATION_TIMEOUT_SECONDS)
        token = AuthenticateFrame.model_validate_json(frame).token
        school_id = await self._authenticate_school(token)
        # The client refetches on ready, so the subscription must exist by then.
        with hub.subscribe(school_id) as subscriber:
            await self._websocket.send_json({"type": "ready"})
            subscriber.flag_alerts()
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_updates(school_id, subscriber))
                await self._answer_frames(school_id, token)

    async def _answer_frames(self, school_id: UUID, token: str) -> None:
        while True:
            frame = SESSION_FRAME_ADAPTER.validate_json(await self._receive_frame(IDLE_TIMEOUT_SECONDS))
            await self._authenticate_school(token)
            if isinstance(frame, AcknowledgeFrame):
                await self._acknowledge_alert(school_id, frame)
            else:
                await self._websocket.send_json({"type": "pong"})

    async def _send_updates(self, school_id: UUID, subscriber: Subscriber) -> None:
        sent_alerts: list[AlertResponse] = []
        while True:
            changes, has_alerts = await subscriber.take_pending()
            for topic, ids in changes.items():
                listed_ids = None if ids is None else sorted(ids)
                await self._websocket.send_json({"type": "change", "topic": topic, "ids": listed_ids})
            if has_alerts:
                alerts = await self._read_alerts(school_id)
                for alert in alerts:
                    if alert not in sent_alerts:
                        fields = alert.model_dump(mode="json", by_alias=True)
                        await self._websocket.send_json({"type": "alert", **fields})
                sent_alerts = alerts
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)

    async def _receive_frame(self, timeout_seconds: float) -> str | bytes:
        async with asyncio.timeout(timeout_seconds):
            message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return message.get("text") or message.get("bytes") or ""

    async def _authenticate_school(self, token: str) -> UUID:
        """Return the id of the token's school."""
        now = self._clock.now()
        return await self._run_transaction(
            lambda session: get_school(session, authenticate_token(session, self._settings, token, now)).id
        )

    async def _read_alerts(self, school_id: UUID) -> list[AlertResponse]:
        alerts = await self._run_transaction(lambda session: list_pending_alerts(session, school_id))
        return [AlertResponse.model_validate(alert) for alert in alerts]

    async def _acknowledge_alert(self, school_id: UUID, frame: AcknowledgeFrame) -> None:
        now = self._clock.now()
        await self._run_transaction(
            lambda session: acknowledge_alert(session, school_id, frame.id, frame.count, now)
        )

    async def _run_transaction(self, work: Callable[[Session], ResultT]) -> ResultT:
        """Run `work` in a thread, holding a database connection for that long only."""

        def run_work() -> ResultT:
            with self._session_factory.begin() as session:
                return work(session)

        return await run_in_threadpool(run_work)
