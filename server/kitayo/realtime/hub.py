"""Distributes the database's notifications to this process's WebSocket connections."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import get_args
from uuid import UUID

from kitayo.core.notify import CHANGE_CHANNEL, MAX_IDS_PER_CHANGE, NotificationListener, Topic
from kitayo.mail.alerts import ALERT_CHANNEL

# The changed ids by topic. None means any row.
Changes = dict[Topic, set[str] | None]


class Subscriber:
    """What one connection has yet to send. Changes merge, so a slow client needs bounded memory."""

    def __init__(self) -> None:
        self._changes: Changes = {}
        self._has_alerts = False
        self._is_pending = asyncio.Event()

    def add_change(self, topic: Topic, ids: list[str] | None) -> None:
        earlier_ids = self._changes.get(topic, set())
        merged_ids = None if ids is None or earlier_ids is None else earlier_ids.union(ids)
        self._changes[topic] = merged_ids if len(merged_ids or ()) <= MAX_IDS_PER_CHANGE else None
        self._is_pending.set()

    def flag_alerts(self) -> None:
        self._has_alerts = True
        self._is_pending.set()

    async def take_pending(self) -> tuple[Changes, bool]:
        """Wait for a notification, then return the changes and whether the alerts need to be read."""
        await self._is_pending.wait()
        self._is_pending.clear()
        pending = self._changes, self._has_alerts
        self._changes, self._has_alerts = {}, False
        return pending


class RealtimeHub:
    """All state belongs to the event loop; the listener's thread only schedules calls on it."""

    def __init__(self) -> None:
        self._subscribers: dict[str, set[Subscriber]] = defaultdict(set)

    def listen(self, listener: NotificationListener) -> None:
        """Call from the event loop, before the listener starts."""
        schedule = asyncio.get_running_loop().call_soon_threadsafe

        def handle_change(payload: str) -> None:
            schedule(self._distribute_change, payload)

        def handle_alert(school_id: str) -> None:
            schedule(self._distribute_alert, school_id)

        def handle_connect() -> None:
            schedule(self._invalidate_everything)

        listener.subscribe(CHANGE_CHANNEL, handle_change, on_connect=handle_connect)
        listener.subscribe(ALERT_CHANNEL, handle_alert)

    @contextmanager
    def subscribe(self, school_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self._subscribers[str(school_id)].add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers[str(school_id)].remove(subscriber)

    def _distribute_change(self, payload: str) -> None:
        change = json.loads(payload)
        for subscriber in self._subscribers.get(change["schoolId"], ()):
            subscriber.add_change(change["topic"], change["ids"])

    def _distribute_alert(self, school_id: str) -> None:
        for subscriber in self._subscribers.get(school_id, ()):
            subscriber.flag_alerts()

    def _invalidate_everything(self) -> None:
        """Notifications were lost while the listener was disconnected."""
        for subscribers in self._subscribers.values():
            for subscriber in subscribers:
                subscriber.flag_alerts()
                for topic in get_args(Topic):
                    subscriber.add_change(topic, None)
