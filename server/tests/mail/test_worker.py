"""The worker's threads, as they run in server processes."""

import re
from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, text

from dev.smtp_sink import SinkMode
from kitayo.app import create_app
from kitayo.mail.models import Delivery
from kitayo.mail.worker import MailWorker
from tests.mail.support import get_counts, list_deliveries, list_messages, send_message, wait_for_counts
from tests.support import START_TIME, create_student, record_event, wait_until

MOTHER = "mother@example.jp"


@pytest.fixture
def start_server(settings, clock, sink, session_factory):
    """A function that starts an app with its own pool, listener, scheduler and worker."""
    with ExitStack() as stack:

        def start(connection_count=3, timeout_seconds=60):
            app = create_app(
                settings.model_copy(update={"smtp_connection_count": connection_count}),
                clock=clock,
                mail_transport=sink.create_transport(timeout_seconds),
            )
            stack.enter_context(TestClient(app))

        yield start
        sink.default_mode = SinkMode.REFUSE
        sink.drop_connections()


def count_claims(session):
    return session.scalar(select(func.count()).where(Delivery.claimed_until.is_not(None)))


def test_check_in_is_mailed_and_becomes_sent(client, sink, start_server):
    start_server()
    record_event(client, create_student(client, emails=[MOTHER]))

    wait_for_counts(client, list_messages(client)[0], sent=1)
    assert [mail.to for mail in sink.get_mails()] == [MOTHER]


def test_two_servers_send_200_deliveries_exactly_once(client, sink, add_students, start_server):
    addresses = add_students(200)
    start_server()
    start_server()

    wait_for_counts(client, send_message(client), sent=200)

    assert sorted(mail.to for mail in sink.get_mails()) == sorted(addresses)
    assert sink.connection_count <= 6


def test_421_after_50_retries_only_the_rest(client, clock, sink, add_students, start_server):
    addresses = add_students(200)
    sink.accept_limit = 50
    start_server()
    start_server()
    message = send_message(client)
    wait_for_counts(client, message, sent=50, failed=150)
    assert len(sink.get_mails()) == 50

    sink.accept_limit = None
    clock.advance(minutes=1)
    wait_for_counts(client, message, sent=200)

    assert sorted(mail.to for mail in sink.get_mails()) == sorted(addresses)


def test_arrival_overtakes_running_broadcast_on_slow_relay(client, sink, add_students, start_server):
    add_students(200)
    message = send_message(client)
    student = create_student(client, emails=[MOTHER])
    sink.delay_seconds = 0.5
    start_server(connection_count=1)
    sink.wait_for_mails(1)

    record_event(client, student)
    sink.wait_for_mails(1, to=MOTHER)

    assert get_counts(client, message)["queued"] > 0


def test_broadcast_uses_every_connection(client, session, sink, add_students, start_server):
    add_students(20)
    send_message(client)
    sink.default_mode = SinkMode.TIMEOUT

    start_server(connection_count=3, timeout_seconds=600)

    wait_until(lambda: count_claims(session) >= 3)
    assert count_claims(session) == 3


def test_one_guardians_mails_arrive_in_tap_order(client, sink, start_server):
    student = create_student(client, emails=[MOTHER])
    for hours_ago in (2, 5, 1, 6, 3, 4):
        record_event(client, student, at=START_TIME - timedelta(hours=hours_ago))
    start_server()
    start_server()

    mails = sink.wait_for_mails(6)

    assert [re.findall(r"\d\d:00", mail.body)[0] for mail in mails] == [
        f"{hour}:00" for hour in range(10, 16)
    ]


def test_stalled_relay_fails_delivery_as_timeout(client, sink, start_server):
    sink.default_mode = SinkMode.TIMEOUT
    record_event(client, create_student(client, emails=[MOTHER]))
    start_server(timeout_seconds=0.3)

    wait_for_counts(client, list_messages(client)[0], failed=1)
    assert list_deliveries(client)[0]["cause"] == "timeout"


def test_unexpected_send_error_fails_delivery(client, clock, sink, session_factory):
    record_event(client, create_student(client, emails=[MOTHER]))
    # The empty label raises UnicodeError, not OSError, before any lookup.
    transport = replace(sink.create_transport(), host="smtp..invalid")

    MailWorker(session_factory, transport, clock, 1).drain_queue(transport.create_connection())

    assert list_deliveries(client)[0].items() >= {"status": "failed", "cause": "connection_failed"}.items()


def test_worker_resumes_after_database_connections_are_lost(client, engine, sink, start_server):
    student = create_student(client, emails=[MOTHER])
    start_server()
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE pid <> pg_backend_pid()"
                " AND datname = current_database() AND backend_type = 'client backend'"
            )
        )

    record_event(client, student)

    assert len(sink.wait_for_mails(1, to=MOTHER)) == 1
