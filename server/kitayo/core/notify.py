"""Messages between server processes through PostgreSQL's NOTIFY and LISTEN."""

import json
import logging
import threading
from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from psycopg import sql
from sqlalchemy import ARRAY, Text, bindparam, event, func, select
from sqlalchemy.orm import Session, SessionTransaction

from kitayo.core.database import connect_without_pool

logger = logging.getLogger(__name__)

Topic = Literal["school", "students", "attendance", "points", "messages", "templates", "schedule"]

CHANGE_CHANNEL = "kitayo_changes"
# A NOTIFY payload is limited to 8,000 bytes.
MAX_IDS_PER_CHANGE = 100
POLL_TIMEOUT_SECONDS = 0.25
RECONNECT_DELAY_SECONDS = 1
PENDING_KEY = "pending_notifications"
NOTIFY_STATEMENT = select(
    func.pg_notify(
        func.unnest(bindparam("channels", type_=ARRAY(Text))),
        func.unnest(bindparam("payloads", type_=ARRAY(Text))),
    )
)


def publish_notification(session: Session, channel: str, payload: str = "") -> None:
    """Send `payload` to every process's listener when the session commits."""
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(PENDING_KEY, []).append((channel, payload))


@event.listens_for(Session, "before_commit")
def _send_pending_notifications(session: Session) -> None:
    """One statement sends all of a transaction's notifications, of which a check-in has five."""
    if notifications := session.info.get(PENDING_KEY):
        channels, payloads = map(list, zip(*notifications, strict=True))
        session.connection().execute(NOTIFY_STATEMENT, {"channels": channels, "payloads": payloads})


@event.listens_for(Session, "after_transaction_end")
def _discard_pending_notifications(session: Session, transaction: SessionTransaction) -> None:
    # Every flush ends a subtransaction, which has a parent.
    if transaction.parent is None:
        session.info.pop(PENDING_KEY, None)


def publish_change(
    session: Session, school_id: UUID, topic: Topic, ids: Collection[UUID] | None = None
) -> None:
    """Tell the school's devices that rows of `topic` changed. `ids` of None means any row."""
    listed_ids = None if ids is None or len(ids) > MAX_IDS_PER_CHANGE else [str(row_id) for row_id in ids]
    payload = {"schoolId": str(school_id), "topic": topic, "ids": listed_ids}
    publish_notification(session, CHANGE_CHANNEL, json.dumps(payload))


@dataclass(frozen=True)
class Subscription:
    channel: str
    on_notification: Callable[[str], None]
    on_connect: Callable[[], None] | None


class NotificationListener:
    """One LISTEN connection that reconnects. As a context manager it runs in a background thread."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: list[Subscription] = []
        self._stop_requested = threading.Event()

    def subscribe(
        self,
        channel: str,
        on_notification: Callable[[str], None],
        on_connect: Callable[[], None] | None = None,
    ) -> None:
        """Register callbacks before the listener starts. They run in its thread and must not block.

        Notifications sent while disconnected are lost, so `on_connect` runs after every (re)connection.
        """
        self._subscriptions.append(Subscription(channel, on_notification, on_connect))

    def __enter__(self) -> None:
        self._stop_requested.clear()
        self._thread = threading.Thread(target=self._run, name="notification-listener", daemon=True)
        self._thread.start()

    def __exit__(self, *_: object) -> None:
        self._stop_requested.set()
        self._thread.join()

    def _run(self) -> None:
        while not self._stop_requested.is_set():
            try:
                self._listen()
            except Exception:
                logger.warning("LISTEN loop failed; reconnecting", exc_info=True)
                self._stop_requested.wait(RECONNECT_DELAY_SECONDS)

    def _listen(self) -> None:
        with connect_without_pool(self._database_url) as connection:
            for subscription in self._subscriptions:
                connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(subscription.channel)))
            for subscription in self._subscriptions:
                if subscription.on_connect:
                    subscription.on_connect()
            while not self._stop_requested.is_set():
                for notification in connection.notifies(timeout=POLL_TIMEOUT_SECONDS):
                    for subscription in self._subscriptions:
                        if subscription.channel == notification.channel:
                            subscription.on_notification(notification.payload)
