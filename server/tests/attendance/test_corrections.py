from datetime import datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select, update

from kitayo.mail.models import Delivery, MessageKind
from kitayo.points.models import PointEntry
from tests.attendance.support import list_deliveries
from tests.support import (
    START_TIME,
    create_student,
    get_error,
    post_event,
    read_json,
    record_event,
)

EARLIER_TIME = START_TIME - timedelta(minutes=30)


@pytest.fixture
def student(client):
    return create_student(client, emails=["mother@example.com"])


@pytest.fixture
def mailed_event(app, client, student, sink):
    with TestClient(app):
        event = record_event(client, student)
        sink.wait_for_mails(1)
    return event


def change_time(client, event, at):
    return client.patch(f"/events/{event['id']}", json={"at": at.isoformat()})


def delete_event(client, event):
    return read_json(client.delete(f"/events/{event['id']}"))


def send_correction(client, event):
    return client.post(f"/events/{event['id']}/correction-mail")


@pytest.mark.parametrize(("send_mail", "expected_count"), [(True, 1), (False, 0)])
def test_manual_event_sends_mail_on_request(client, student, session, send_mail, expected_count):
    event = record_event(client, student, at=EARLIER_TIME, source="manual", sendMail=send_mail)

    assert event["source"] == "manual"
    assert len(list_deliveries(session)) == expected_count


def test_manual_event_ignores_duplicate_window(client, student):
    record_event(client, student)

    result = read_json(post_event(client, student, "leave", source="manual"), 201)

    assert result["student"]["presence"] == "out"


def test_manual_event_in_future_is_refused(client, student):
    response = post_event(client, student, at=START_TIME + timedelta(hours=1), source="manual")

    assert get_error(response) == (422, "time_in_future", "at")


def test_changed_time_moves_presence_and_automatic_points(client, student, session):
    event = record_event(client, student)

    result = read_json(change_time(client, event, EARLIER_TIME))

    assert datetime.fromisoformat(result["student"]["presenceSince"]) == EARLIER_TIME
    assert session.scalars(select(PointEntry.at)).all() == [EARLIER_TIME]


def test_changed_time_replaces_unsent_mail(client, student, session):
    change_time(client, record_event(client, student), EARLIER_TIME)

    replacement, original = list_deliveries(session)
    assert (replacement.status, original.status) == ("queued", "cancelled")
    assert "15:30" in replacement.body


@pytest.mark.parametrize(
    "state", [{"status": "bounced"}, {"claimed_until": START_TIME}], ids=["bounced", "in flight"]
)
def test_changed_time_replaces_mail_that_may_not_have_arrived(client, student, session, state):
    event = record_event(client, student)
    session.execute(update(Delivery).values(state))
    session.commit()

    change_time(client, event, EARLIER_TIME)

    assert read_json(client.post(f"/deliveries/{list_deliveries(session)[-1].id}/retry")) == {
        "retriedCount": 0
    }
    assert [delivery.occurred_at for delivery in list_deliveries(session) if delivery.status == "queued"] == [
        EARLIER_TIME
    ]


def test_changed_time_does_not_repeat_sent_mail(client, mailed_event, session):
    read_json(change_time(client, mailed_event, EARLIER_TIME))

    assert len(list_deliveries(session)) == 1


def test_changed_time_sends_no_mail_for_event_recorded_without_mail(client, student, session):
    read_json(
        change_time(client, record_event(client, student, source="manual", sendMail=False), EARLIER_TIME)
    )

    assert list_deliveries(session) == []


def test_time_cannot_be_changed_to_future(client, student):
    response = change_time(client, record_event(client, student), START_TIME + timedelta(hours=1))

    assert get_error(response) == (422, "time_in_future", "at")


def test_deleted_arrival_takes_back_presence_and_points(client, student):
    updated = delete_event(client, record_event(client, student))["student"]

    assert (updated["presence"], updated["pointsTotal"]) == ("out", 0)


def test_deleted_departure_restores_presence(client, student):
    record_event(client, student, "arrive", EARLIER_TIME)

    assert delete_event(client, record_event(client, student, "leave"))["student"]["presence"] == "in"


def test_deleted_event_cancels_unsent_mail(client, student, session):
    result = delete_event(client, record_event(client, student))

    assert result["isMailDispatched"] is False
    assert [delivery.status for delivery in list_deliveries(session)] == ["cancelled"]


def test_wrongly_tapped_student_can_check_in_right_after_deletion(client, student):
    delete_event(client, record_event(client, student))

    assert post_event(client, student, at=START_TIME + timedelta(seconds=10)).status_code == 201


def test_resend_does_not_restore_deleted_event(client, student):
    event = record_event(client, student)
    delete_event(client, event)

    assert read_json(post_event(client, student, id=event["id"]))["event"] is None


def test_deletion_reports_sent_mail_without_sending_correction(client, mailed_event, session):
    assert delete_event(client, mailed_event)["isMailDispatched"] is True
    assert list_deliveries(session, MessageKind.CORRECTION) == []


def test_correction_mail_is_queued_once(client, mailed_event, session):
    delete_event(client, mailed_event)

    counts = [read_json(send_correction(client, mailed_event))["recipientCount"] for _ in range(2)]

    assert counts == [1, 0]
    [correction] = list_deliveries(session, MessageKind.CORRECTION)
    assert "16:00" in correction.body


def test_mail_of_existing_event_cannot_be_withdrawn(client, mailed_event):
    assert get_error(send_correction(client, mailed_event)) == (409, "conflict", None)
