"""What happens to one delivery: retries, bounces at RCPT, and cancellation."""

from datetime import timedelta

import pytest

from dev.smtp_sink import SinkMode
from tests.datasets.support import import_lines, reset_dataset
from tests.mail.support import list_alerts, list_deliveries, send_message, update_guardian
from tests.support import START_TIME, create_student, get_student, read_json, record_event

MOTHER = "mother@example.jp"
CORRECTED = "corrected@example.jp"
# Each entry is a function of the client and the student, and the cause that it gives to unsent mail.
GUARDIAN_CHANGES = {
    "opt-out": (lambda client, student: update_guardian(client, student, notify=False), "opted_out"),
    "imported opt-out": (
        lambda client, student: import_lines(
            client, "contacts", "name,guardianEmail,notify", f"{student['name']},{MOTHER},0"
        ),
        "opted_out",
    ),
    "student deletion": (
        lambda client, student: client.delete(f"/students/{student['id']}"),
        "guardian_removed",
    ),
    "contacts reset": (lambda client, _: reset_dataset(client, "contacts"), "guardian_removed"),
}


@pytest.fixture
def student(client):
    """A student whose arrival mail is queued."""
    student = create_student(client, emails=[MOTHER])
    record_event(client, student)
    return student


@pytest.fixture
def exhaust_retries(clock, sink, run_worker):
    def exhaust():
        sink.default_mode = SinkMode.REFUSE
        for minutes in (0, 1, 5, 15):
            clock.advance(minutes=minutes)
            run_worker()
        sink.default_mode = SinkMode.ACCEPT

    return exhaust


def get_delivery(client, *fields):
    [delivery] = list_deliveries(client)
    return tuple(delivery[field] for field in fields)


def retry_delivery(client):
    read_json(client.post(f"/deliveries/{list_deliveries(client)[0]['id']}/retry"))


def has_bounce_marker(client, student):
    return get_student(client, student)["guardians"][0]["bouncedAt"] is not None


def test_failure_is_retried_after_1_5_and_15_minutes_only(client, student, clock, sink, run_worker):
    sink.default_mode = SinkMode.REFUSE
    attempt_counts = []
    for seconds in (0, 59, 1, 299, 1, 899, 1, 86_400):
        clock.advance(seconds=seconds)
        run_worker()
        attempt_counts += get_delivery(client, "attempts")

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4, 4]
    assert get_delivery(client, "status", "cause", "retryAt") == ("failed", "relay_refused", None)


def test_failure_with_retries_left_raises_no_alert(client, student, sink, run_worker):
    sink.default_mode = SinkMode.REFUSE
    run_worker()

    assert list_alerts(client) == []


def test_manual_retry_goes_to_current_address(client, student, sink, run_worker, exhaust_retries):
    exhaust_retries()
    update_guardian(client, student, email=CORRECTED)
    retry_delivery(client)
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == [CORRECTED]
    assert get_delivery(client, "status", "email", "cause") == ("sent", CORRECTED, None)


def test_outage_makes_one_alert_and_one_action_resends_in_tap_order(
    client, sink, run_worker, exhaust_retries
):
    for minutes_ago in (2, 4, 1, 3):
        student = create_student(client, f"生徒{minutes_ago}", emails=[f"{minutes_ago}@example.jp"])
        record_event(client, student, at=START_TIME - timedelta(minutes=minutes_ago))
    exhaust_retries()
    assert [(alert["code"], alert["count"]) for alert in list_alerts(client)] == [("mail_failed", 4)]

    read_json(client.post("/deliveries/retry"))
    run_worker()

    expected = [f"【遅延】生徒{minutes_ago}さんが入室しました" for minutes_ago in (4, 3, 2, 1)]
    assert [mail.subject for mail in sink.get_mails()] == expected


def test_unknown_recipient_bounces_without_retry(client, student, clock, sink, run_worker):
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    run_worker()
    clock.advance(hours=1)
    run_worker()

    assert get_delivery(client, "status", "cause", "attempts") == ("bounced", "unknown_recipient", 1)


def test_repeated_bounce_of_one_address_alerts_once(client, student, sink, run_worker):
    send_message(client)
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    run_worker()

    [alert] = list_alerts(client)
    assert (alert["code"], alert["count"], alert["studentNames"]) == ("mail_bounced", 1, [student["name"]])


def test_bounce_marks_siblings_but_not_another_school(client, other_client, student, sink, run_worker):
    sibling = create_student(client, "山田 花子", emails=[MOTHER.upper()])
    other_student = create_student(other_client, emails=[MOTHER])
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    run_worker()

    assert has_bounce_marker(client, student)
    assert has_bounce_marker(client, sibling)
    assert not has_bounce_marker(other_client, other_student)


def test_later_sent_mail_clears_bounce_marker(client, student, sink, run_worker):
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    run_worker()
    sink.set_mode(MOTHER, SinkMode.ACCEPT)
    send_message(client)
    run_worker()

    assert not has_bounce_marker(client, student)


def test_bounced_sibling_mail_is_retried_to_the_corrected_guardian(client, sink, run_worker):
    siblings = [create_student(client, name, emails=[MOTHER]) for name in ("山田 一郎", "山田 二郎")]
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    send_message(client)
    run_worker()
    update_guardian(client, siblings[1], email=CORRECTED)
    retry_delivery(client)
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == [CORRECTED]


@pytest.mark.parametrize("change", GUARDIAN_CHANGES)
def test_failed_mail_is_cancelled_by_guardian_change(client, student, exhaust_retries, change):
    change_guardian, expected_cause = GUARDIAN_CHANGES[change]
    exhaust_retries()

    change_guardian(client, student)

    assert get_delivery(client, "status", "cause") == ("cancelled", expected_cause)


@pytest.mark.parametrize("change", GUARDIAN_CHANGES)
def test_mail_retried_after_guardian_change_is_cancelled(client, student, sink, run_worker, change):
    change_guardian, expected_cause = GUARDIAN_CHANGES[change]
    sink.set_mode(MOTHER, SinkMode.UNKNOWN_RECIPIENT)
    run_worker()
    change_guardian(client, student)

    retry_delivery(client)
    run_worker()

    assert get_delivery(client, "status", "cause", "attempts") == ("cancelled", expected_cause, 1)


def test_opt_out_leaves_queued_broadcast(client):
    student = create_student(client, emails=[MOTHER])
    send_message(client)

    update_guardian(client, student, notify=False)

    assert get_delivery(client, "status") == ("queued",)


def test_shared_address_is_mailed_while_one_sibling_remains(client, sink, run_worker):
    siblings = [create_student(client, name, emails=[MOTHER]) for name in ("山田 一郎", "山田 二郎")]
    send_message(client)
    client.delete(f"/students/{siblings[0]['id']}")
    run_worker()

    assert len(sink.get_mails(MOTHER)) == 1
