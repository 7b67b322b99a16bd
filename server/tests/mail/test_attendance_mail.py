from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.smtp_sink import FROM_ADDRESS, SinkMode
from kitayo.mail.attendance_mail import cancel_event_mail, enqueue_correction_mail, get_event_mail_statuses
from tests.mail.support import list_deliveries, list_messages, update_guardian
from tests.support import START_TIME, create_student, parse_jst, post_event, read_json, record_event

MOTHER = "mother@example.jp"
FATHER = "father@example.jp"


@pytest.fixture
def student(client):
    return create_student(client, "髙橋 蒼", emails=[MOTHER])


def use_arrival_template(client, title, body):
    fields = {"id": str(uuid4()), "category": "arrival", "title": title, "body": body, "inUse": True}
    read_json(client.post("/templates", json=fields), 201)


def test_mail_states_tap_time_in_school_time_zone(client, student, clock, sink, run_worker):
    clock.set_time(parse_jst("2027-01-19 08:30"))
    record_event(client, student, at=clock.now())
    run_worker()

    [mail] = sink.get_mails(MOTHER)
    assert mail.subject == "髙橋 蒼さんが入室しました"
    assert mail.body == "髙橋 蒼さんが 1月19日（火）08:30 にさくら学習塾へ入室しました。"


def test_english_school_gets_english_mail(client, student, sink, run_worker):
    read_json(client.patch("/school", json={"language": "en", "timeZone": "Europe/London"}))
    record_event(client, student, "leave")
    run_worker()

    assert sink.get_mails()[0].body == "髙橋 蒼 left さくら学習塾 on Mon, Jan 18, 07:00."


def test_template_in_use_reports_points_after_arrival(client, student, sink, run_worker):
    use_arrival_template(client, "{school}", "{points} pt")
    record_event(client, student)
    run_worker()

    assert [(mail.subject, mail.body) for mail in sink.get_mails()] == [("さくら学習塾", "1 pt")]


@pytest.mark.parametrize(
    ("profile", "expected_name", "expected_reply_to"),
    [
        ({}, "さくら学習塾", "owner@example.com"),
        ({"senderName": "さくら受付", "replyTo": "desk@example.jp"}, "さくら受付", "desk@example.jp"),
    ],
)
def test_sender_headers_follow_profile(
    client, student, sink, run_worker, profile, expected_name, expected_reply_to
):
    read_json(client.patch("/school", json=profile))
    record_event(client, student)
    run_worker()

    [mail] = sink.get_mails()
    assert mail.get_header("From") == f"{expected_name} <{FROM_ADDRESS}>"
    assert mail.get_header("Reply-To") == expected_reply_to


def test_only_guardians_with_notify_get_mail(client, sink, run_worker):
    student = create_student(client, emails=[MOTHER, FATHER])
    update_guardian(client, student, notify=False)
    record_event(client, student)
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == [FATHER]


@pytest.mark.parametrize(("toggle", "expected"), [("notifyArrive", "departure"), ("notifyLeave", "arrival")])
def test_school_toggle_suppresses_its_kind_only(client, student, toggle, expected):
    read_json(client.patch("/school", json={toggle: False}))
    record_event(client, student, "arrive", START_TIME - timedelta(hours=1))
    record_event(client, student, "leave")

    assert [message["kind"] for message in list_messages(client)] == [expected]


def test_resent_event_makes_one_mail_per_address(client, clock, sink, run_worker):
    student = create_student(client, emails=[MOTHER, FATHER])
    event = record_event(client, student)
    run_worker()
    clock.advance(minutes=3)
    read_json(post_event(client, student, id=event["id"]))
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == [MOTHER, FATHER]


@pytest.mark.parametrize(("delay_seconds", "expected"), [(600, False), (601, True)])
def test_mail_says_it_is_late_after_ten_minutes(
    client, student, clock, sink, run_worker, delay_seconds, expected
):
    record_event(client, student)
    clock.advance(seconds=delay_seconds)
    run_worker()

    [mail] = sink.get_mails()
    assert mail.subject.startswith("【遅延】") is expected
    assert ("遅れてお届けしています。実際の日時は 1月18日（月）16:00 です" in mail.body) is expected
    assert list_deliveries(client)[0]["sentLate"] is expected


def test_cancelling_event_mail_stops_unsent_mail(client, student, session, school, clock, sink, run_worker):
    event_id = UUID(record_event(client, student)["id"])

    assert not cancel_event_mail(session, school.id, event_id, clock.now())
    session.commit()
    run_worker()

    assert sink.get_mails() == []
    assert get_event_mail_statuses(session, school.id, [event_id]) == {event_id: "cancelled"}


def test_correction_goes_once_to_those_who_got_mail(client, session, school, clock, sink, run_worker):
    student = create_student(client, emails=[MOTHER, FATHER])
    sink.set_mode(FATHER, SinkMode.REFUSE)
    event_id = UUID(record_event(client, student)["id"])
    run_worker()
    sink.set_mode(FATHER, SinkMode.ACCEPT)
    clock.advance(minutes=20)

    cancel_event_mail(session, school.id, event_id, clock.now())
    counts = [enqueue_correction_mail(session, school, event_id, clock.now()) for _ in range(2)]
    session.commit()
    run_worker()

    assert counts == [1, 0]
    assert [mail.to for mail in sink.get_mails()] == [MOTHER, MOTHER]
    assert "1月18日（月）16:00 の入室のお知らせは誤りでした" in sink.get_mails()[1].body
