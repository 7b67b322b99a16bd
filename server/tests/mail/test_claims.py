from datetime import timedelta

import pytest

from kitayo.core.smtp import SendError, SendFailure
from kitayo.mail.claims import CLAIM_DURATION, claim_next_delivery, extend_claims, release_expired_claims
from kitayo.mail.outcomes import record_failure, record_success
from tests.mail.support import get_counts, send_message
from tests.support import START_TIME, create_student, record_event

AFTER_EXPIRY = START_TIME + CLAIM_DURATION + timedelta(seconds=1)
TIMEOUT = SendError(SendFailure.TIMEOUT, "timed out")


@pytest.fixture
def run_transaction(session_factory):
    def run(function, *arguments):
        with session_factory.begin() as session:
            return function(session, *arguments)

    return run


@pytest.fixture
def claim_next(run_transaction):
    return lambda now=START_TIME: run_transaction(claim_next_delivery, now)


@pytest.fixture
def message(client, add_students):
    add_students(1)
    return send_message(client)


def test_check_in_precedes_individual_mail_which_precedes_broadcast(client, clock, add_students, claim_next):
    add_students(10)
    send_message(client, subject="broadcast")
    student = create_student(client, "蒼", emails=["a@example.jp"])
    clock.advance(seconds=1)
    send_message(client, subject="praise", audience={"type": "students", "studentIds": [student["id"]]})
    clock.advance(seconds=1)
    record_event(client, student, at=clock.now())

    assert [claim_next().mail.subject for _ in range(3)] == ["蒼さんが入室しました", "praise", "broadcast"]


def test_uncommitted_claim_is_skipped_without_waiting(client, session, add_students, claim_next):
    addresses = add_students(2)
    send_message(client)

    first = claim_next_delivery(session, START_TIME)

    assert [first.mail.to, claim_next().mail.to] == addresses


def test_departure_waits_for_arrival_in_flight_to_same_address(client, claim_next, run_transaction):
    student = create_student(client, "蒼", emails=["a@example.jp"])
    record_event(client, student, "leave")
    record_event(client, student, "arrive", START_TIME - timedelta(minutes=5))

    arrival = claim_next()
    assert claim_next() is None

    run_transaction(record_success, arrival, START_TIME)
    assert claim_next().mail.subject == "蒼さんが退室しました"


def test_expired_claim_is_recovered_with_same_message_id(message, claim_next, run_transaction):
    abandoned = claim_next()
    run_transaction(release_expired_claims, AFTER_EXPIRY)

    assert claim_next(AFTER_EXPIRY).mail.id == abandoned.mail.id


def test_extended_claim_is_not_recovered(message, claim_next, run_transaction):
    run_transaction(extend_claims, [claim_next().mail.id], AFTER_EXPIRY)
    run_transaction(release_expired_claims, AFTER_EXPIRY)

    assert claim_next(AFTER_EXPIRY) is None


def test_failure_of_expired_claim_does_not_overwrite_success(client, message, claim_next, run_transaction):
    stale = claim_next()
    run_transaction(release_expired_claims, AFTER_EXPIRY)
    run_transaction(record_success, claim_next(AFTER_EXPIRY), AFTER_EXPIRY)
    run_transaction(record_failure, stale, TIMEOUT, AFTER_EXPIRY)

    assert get_counts(client, message) == {"sent": 1}


def test_mail_cancelled_in_flight_becomes_sent_if_accepted(client, message, claim_next, run_transaction):
    claim = claim_next()
    client.delete(f"/messages/{message['id']}")
    run_transaction(record_success, claim, START_TIME)

    assert get_counts(client, message) == {"sent": 1}


def test_mail_cancelled_in_flight_stays_cancelled_if_refused(client, message, claim_next, run_transaction):
    claim = claim_next()
    client.delete(f"/messages/{message['id']}")
    run_transaction(record_failure, claim, TIMEOUT, START_TIME)

    assert get_counts(client, message) == {"cancelled": 1}
