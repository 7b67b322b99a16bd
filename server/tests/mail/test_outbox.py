import pytest

from dev.smtp_sink import SinkMode
from tests.mail.support import get_counts, list_deliveries, list_messages, send_message
from tests.support import create_student, read_json, record_event


@pytest.fixture
def mixed_message(client, sink, add_students, run_worker):
    """A broadcast with two sent deliveries, one failed and one bounced."""
    addresses = add_students(4)
    sink.set_mode(addresses[0], SinkMode.REFUSE)
    sink.set_mode(addresses[1], SinkMode.UNKNOWN_RECIPIENT)
    message = send_message(client)
    run_worker()
    return message


def collect_pages(client, path):
    pages = [read_json(client.get(path, params={"limit": 2}))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(client.get(path, params={"limit": 2, "cursor": cursor})))
    return [item for page in pages for item in page["items"]]


def test_message_reports_counts_status_and_main_cause(client, mixed_message):
    [message] = list_messages(client)

    assert get_counts(client, message) == {"sent": 2, "failed": 1, "bounced": 1}
    assert (message["status"], message["cause"]) == ("failed", "relay_refused")


def test_messages_are_paged_newest_first(client, clock, add_students):
    add_students(1)
    for index in range(5):
        send_message(client, subject=str(index))
        clock.advance(seconds=1)

    assert [message["subject"] for message in collect_pages(client, "/messages")] == list("43210")


def test_deliveries_are_paged_in_roster_order(client, add_students):
    addresses = add_students(5)

    deliveries = collect_pages(client, f"/messages/{send_message(client)['id']}/deliveries")

    assert [delivery["email"] for delivery in deliveries] == addresses


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"status": "bounced"}, {"broadcast"}),
        ({"status": ["queued", "failed"]}, {"arrival", "broadcast"}),
        ({"kind": ["arrival", "departure"]}, {"arrival"}),
        ({"kind": "arrival", "status": "sent"}, set()),
    ],
)
def test_messages_are_filtered(client, mixed_message, parameters, expected):
    record_event(client, create_student(client, emails=["mother@example.jp"]))

    assert {message["kind"] for message in list_messages(client, **parameters)} == expected


def test_deliveries_are_filtered_by_status(client, mixed_message):
    deliveries = list_deliveries(client, status=["failed", "bounced"])

    assert [(delivery["studentNames"], delivery["cause"]) for delivery in deliveries] == [
        (["生徒 000"], "relay_refused"),
        (["生徒 001"], "unknown_recipient"),
    ]


def test_status_counts_failed_deliveries_and_bounced_addresses(client, other_client, mixed_message):
    send_message(client)

    expected = {"queuedCount": 4, "failedCount": 2, "failedDeliveryCount": 1, "bouncedAddressCount": 1}
    assert read_json(client.get("/messages/status")) == expected
    assert read_json(other_client.get("/messages/status")) == dict.fromkeys(expected, 0)


def test_retry_of_all_leaves_bounced_deliveries(client, mixed_message):
    assert read_json(client.post("/deliveries/retry")) == {"retriedCount": 1}
    assert get_counts(client, mixed_message) == {"sent": 2, "queued": 1, "bounced": 1}


def test_retry_of_message_queues_failed_and_bounced_deliveries(client, mixed_message):
    assert read_json(client.post(f"/messages/{mixed_message['id']}/retry")) == {"retriedCount": 2}
    assert get_counts(client, mixed_message) == {"sent": 2, "queued": 2}


def test_retry_of_sent_delivery_changes_nothing(client, mixed_message):
    delivery = list_deliveries(client, status="sent")[0]

    assert read_json(client.post(f"/deliveries/{delivery['id']}/retry")) == {"retriedCount": 0}


def test_deleting_message_cancels_unsent_deliveries_permanently(client, mixed_message, clock, run_worker):
    assert client.delete(f"/messages/{mixed_message['id']}").status_code == 204
    client.post(f"/messages/{mixed_message['id']}/retry")
    clock.advance(hours=1)
    run_worker()

    assert get_counts(client, mixed_message) == {"sent": 2, "cancelled": 1, "bounced": 1}
