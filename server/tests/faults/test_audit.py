"""A correct server makes every count 0, so these tests show that each count can rise."""

from collections import Counter
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from dev.smtp_sink import ReceivedMail
from faults.audit import audit_events, audit_mails, audit_points
from faults.taps import SCHOOL_SETTINGS, create_students, create_tap
from kitayo.students.models import Student
from tests.support import START_TIME, read_json

DELIVERY_ID = UUID(int=1)


@pytest.fixture
def tap(client):
    read_json(client.patch("/school", json=SCHOOL_SETTINGS))
    return create_tap(create_students(client, 2)[1], 0, START_TIME)


def build_mail(tap, delivery_id=DELIVERY_ID):
    content = (
        f"Message-ID: <{delivery_id}@example.com>\nSubject: A has arrived\n\nA arrived at {tap.at:%H:%M}."
    )
    return ReceivedMail(tap.student.addresses[0], content.encode())


def get_failures(checks):
    return {check.name: check.count for check in checks if not check.has_passed}


def test_tap_without_event_is_lost(session, tap):
    assert get_failures(audit_events(session, [tap])) == {"Events lost": 1}


def test_second_event_of_one_tap_is_duplicated(client, session, tap):
    for _ in range(2):
        read_json(client.post("/events", json=tap.request_body | {"id": str(uuid4())}), 201)

    assert get_failures(audit_events(session, [tap])) == {"Events duplicated": 1}


def test_wrong_point_total_is_counted(client, session, tap):
    read_json(client.post("/events", json=tap.request_body), 201)
    session.execute(update(Student).where(Student.id == tap.student.id).values(points_total=2))

    assert get_failures(audit_points(session, [tap])) == {
        "Point totals that differ from their entries": 1,
        "Point totals that differ from the arrivals": 1,
    }


def test_tap_without_mail_is_counted(tap):
    assert get_failures(audit_mails([tap], [], Counter())) == {"Mails lost": 1}


def test_mail_without_tap_is_counted(tap):
    assert get_failures(audit_mails([], [build_mail(tap)], Counter())) == {"Mails that match no tap": 1}


def test_each_fault_allows_one_repeat(tap):
    checks = audit_mails([tap], [build_mail(tap)] * 3, Counter([DELIVERY_ID]))

    assert get_failures(checks) == {"Repeats that were not in flight during a fault": 1}


def test_repeat_with_new_message_id_is_counted(tap):
    checks = audit_mails([tap], [build_mail(tap), build_mail(tap, uuid4())], Counter([DELIVERY_ID]))

    assert get_failures(checks) == {"Repeats with another Message-ID": 1}
