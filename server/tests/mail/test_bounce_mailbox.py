from contextlib import nullcontext

import pytest

from kitayo.mail.bounce_mailbox import poll_bounce_mailbox
from tests.mail.bounce_reports import (
    AUTO_REPLY,
    build_carrier_report,
    build_recipient_block,
    build_status_report,
)
from tests.mail.support import list_alerts, list_deliveries, list_messages, send_message
from tests.support import create_student, get_student, read_json

ADDRESS = "mother@ezweb.ne.jp"


class FakeMailbox:
    """The read-only part of IMAPClient. A mail's UID is its index plus one."""

    def __init__(self, clock):
        self.mails = []
        self.uid_validity = 1
        self._clock = clock

    def select_folder(self, name, readonly):
        assert readonly
        return {b"UIDVALIDITY": self.uid_validity}

    def search(self, criteria):
        return range(1, len(self.mails) + 1)

    def fetch(self, uids, fields):
        return {uid: {b"BODY[]<0>": self.mails[uid - 1], b"INTERNALDATE": self._clock.now()} for uid in uids}


@pytest.fixture
def mailbox(clock):
    return FakeMailbox(clock)


@pytest.fixture
def receive(mailbox, session_factory, settings, clock):
    """A function that adds mails to the mailbox and polls it."""

    def add_and_poll(*mails):
        mailbox.mails += mails
        poll_bounce_mailbox(session_factory, settings, clock, lambda _: nullcontext(mailbox))

    return add_and_poll


@pytest.fixture
def student(client, run_worker):
    """A student whose guardian was sent one mail."""
    student = create_student(client, emails=[ADDRESS])
    send_message(client)
    run_worker()
    return student


def build_report(sink, status="5.1.1"):
    message_id = sink.get_mails()[0].get_header("Message-ID").strip("<>")
    return build_status_report(build_recipient_block(ADDRESS, status=status), message_id=message_id)


def list_statuses(client):
    return [message["status"] for message in list_messages(client)]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("5.1.1", "unknown_recipient"),
        ("5.2.2", "mailbox_full"),
        ("5.7.26", "blocked"),
        ("4.4.7", "undeliverable"),
    ],
)
def test_report_bounces_delivery_with_its_cause(client, student, sink, receive, status, expected):
    receive(AUTO_REPLY, build_report(sink, status))

    assert [(item["status"], item["cause"]) for item in list_deliveries(client)] == [("bounced", expected)]


def test_report_marks_guardian_and_alerts_operator(client, student, sink, receive):
    receive(build_report(sink))

    assert get_student(client, student)["guardians"][0]["bouncedAt"] is not None
    assert [alert["code"] for alert in list_alerts(client)] == ["mail_bounced"]


def test_report_about_another_senders_mail_changes_nothing(client, student, receive):
    receive(build_status_report(build_recipient_block(ADDRESS), message_id="unrelated@example.jp"))

    assert list_statuses(client) == ["sent"]


def test_report_without_original_matches_latest_delivery(client, student, clock, run_worker, receive):
    clock.advance(hours=1)
    send_message(client)
    run_worker()
    receive(build_carrier_report(ADDRESS.upper()))

    assert list_statuses(client) == ["bounced", "sent"]


def test_report_without_original_ignores_old_delivery(client, student, clock, receive):
    clock.advance(days=4)
    receive(build_carrier_report(ADDRESS))

    assert list_statuses(client) == ["sent"]


def test_report_without_original_is_ignored_when_two_schools_match(
    client, other_client, student, run_worker, receive
):
    create_student(other_client, emails=[ADDRESS])
    send_message(other_client)
    run_worker()
    receive(build_carrier_report(ADDRESS))

    assert list_statuses(client) + list_statuses(other_client) == ["sent", "sent"]


def test_report_is_applied_once(client, student, sink, run_worker, receive):
    receive(build_report(sink))
    read_json(client.post(f"/messages/{list_messages(client)[0]['id']}/retry"))
    run_worker()
    receive()

    assert list_statuses(client) == ["sent"]


def test_renumbered_mailbox_is_read_from_its_start(client, student, sink, mailbox, receive):
    receive(AUTO_REPLY, AUTO_REPLY)
    mailbox.mails.clear()
    mailbox.uid_validity += 1
    receive(build_report(sink))

    assert list_statuses(client) == ["bounced"]
