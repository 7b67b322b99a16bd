"""A one-hour relay outage, on a fake clock, followed by one resend."""

import random
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from itertools import pairwise

from fastapi.testclient import TestClient
from sqlalchemy import exists, select

from benchmarks.server_process import find_free_port
from dev.database import prepare_database
from dev.fake_clock import FakeClock
from dev.settings import create_dev_settings
from dev.smtp_sink import ReceivedMail, SmtpSink
from faults.checks import Check, wait_until
from faults.taps import SCHOOL_SETTINGS, Tap, create_students, create_tap, is_marked_late, read_mail_key
from kitayo.app import create_app
from kitayo.auth.service import create_operator
from kitayo.auth.tokens import create_access_token
from kitayo.core.database import SessionFactory
from kitayo.mail.models import AlertCode, Delivery, DeliveryStatus

START_TIME = datetime(2027, 1, 18, 7, tzinfo=UTC)
STEP = timedelta(minutes=5)
STEP_COUNT = 12
STUDENT_COUNT = 5
LATE_AFTER = timedelta(minutes=10)


def run_outage(database_url: str, seed: int, connection_count: int) -> list[Check]:
    """Parallel connections can keep tap order only within an address; one connection keeps it overall."""
    clock = FakeClock(START_TIME)
    # Nothing listens on this port until the outage ends.
    smtp_port = find_free_port()
    with _run_app(database_url, clock, smtp_port, connection_count) as (client, session_factory):
        taps = _tap_for_one_hour(client, session_factory, clock, random.Random(seed))
        alert_codes = [alert["code"] for alert in client.get("/alerts").json()["items"]]
        with SmtpSink(port=smtp_port) as sink:
            resent_count = client.post("/deliveries/retry").json()["retriedCount"]
            _wait_until_idle(session_factory, clock.now())
            mails = sink.get_mails()
    return [
        Check("Alerts to the operator", alert_codes.count(AlertCode.MAIL_FAILED), expected=1),
        Check("Mails resent by one request", resent_count, expected=sum(len(tap.mail_keys) for tap in taps)),
        *_audit_resent_mails(taps, mails, clock.now(), is_order_global=connection_count == 1),
    ]


@contextmanager
def _run_app(
    database_url: str, clock: FakeClock, smtp_port: int, connection_count: int
) -> Iterator[tuple[TestClient, SessionFactory]]:
    prepare_database(database_url)
    settings = create_dev_settings(database_url, smtp_port=smtp_port, smtp_connection_count=connection_count)
    app = create_app(settings, clock=clock)
    with app.state.session_factory.begin() as session:
        operator = create_operator(session, settings, "operator@example.com", "unused-password", clock.now())
    token = create_access_token(settings, operator, clock.now())
    with TestClient(app, headers={"Authorization": f"Bearer {token}"}) as client:
        client.post(
            "/school", json={"name": "Outage", "kioskPin": "1234", **SCHOOL_SETTINGS}
        ).raise_for_status()
        yield client, app.state.session_factory


def _tap_for_one_hour(
    client: TestClient, session_factory: SessionFactory, clock: FakeClock, generator: random.Random
) -> list[Tap]:
    students = create_students(client, STUDENT_COUNT)
    taps = []
    for step_index in range(STEP_COUNT):
        step_taps = [
            create_tap(student, step_index, clock.now() + timedelta(minutes=index))
            for index, student in enumerate(students)
        ]
        clock.set_time(clock.now() + STEP)
        # Posted out of order, so that the order of receipt cannot pass for tap order.
        for tap in generator.sample(step_taps, len(step_taps)):
            client.post("/events", json=tap.request_body).raise_for_status()
        _wait_until_idle(session_factory, clock.now())
        taps += step_taps
    return taps


def _wait_until_idle(session_factory: SessionFactory, now: datetime) -> None:
    is_due = (Delivery.status == DeliveryStatus.QUEUED) | (Delivery.retry_at <= now)

    def is_idle() -> bool:
        with session_factory() as session:
            return not session.scalar(select(exists().where(is_due)))

    wait_until(is_idle, "the worker to attempt every delivery that is due")


def _audit_resent_mails(
    taps: Sequence[Tap], mails: Sequence[ReceivedMail], now: datetime, *, is_order_global: bool
) -> list[Check]:
    tap_times = {key: tap.at for tap in taps for key in tap.mail_keys}
    keys = [read_mail_key(mail) for mail in mails]
    sequences: dict[str, list[datetime]] = defaultdict(list)
    for key in keys:
        sequences["" if is_order_global else key.address].append(tap_times[key])
    return [
        Check("Mails lost", len(tap_times.keys() - set(keys))),
        Check("Mails repeated", len(keys) - len(set(keys))),
        Check(
            f"Mails out of tap order {'overall' if is_order_global else 'for their address'}",
            sum(later < earlier for times in sequences.values() for earlier, later in pairwise(times)),
        ),
        Check("Mails marked late", sum(map(is_marked_late, mails)), expected=None),
        Check(
            "Mails with a wrong or missing late notice",
            sum(
                is_marked_late(mail) != (now - tap_times[read_mail_key(mail)] > LATE_AFTER) for mail in mails
            ),
        ),
    ]
