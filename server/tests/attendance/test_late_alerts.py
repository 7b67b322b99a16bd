from functools import partial
from uuid import uuid4

import pytest

from kitayo.attendance.late_alerts import send_late_alerts
from kitayo.mail.models import MessageKind
from tests.attendance.support import close_school, create_expected_student, get_today, list_deliveries
from tests.support import get_error, parse_jst, read_json, record_event, run_concurrently


@pytest.fixture
def student(client, clock):
    clock.set_time(parse_jst("2027-01-18 17:15"))
    return create_expected_student(client, emails=["mother@example.com"])


@pytest.fixture
def run_job(session_factory, clock):
    return partial(send_late_alerts, session_factory, clock)


def get_alert_counts(client):
    return [alert["count"] for alert in read_json(client.get("/alerts"))["items"]]


def post_late_mail(client, student):
    return client.post(f"/students/{student['id']}/late-mail", json={"id": str(uuid4())})


def test_late_student_alerts_operator_and_not_guardians(client, student, run_job, session):
    run_job()

    [delivery] = list_deliveries(session)
    assert delivery.email == "owner@example.com"
    assert "山田 太郎" in delivery.body
    assert get_alert_counts(client) == [1]


def test_concurrent_and_repeated_runs_alert_once(client, student, run_job, session):
    run_concurrently(run_job, run_job, run_job)
    run_job()

    assert len(list_deliveries(session)) == 1
    assert get_alert_counts(client) == [1]


def test_students_late_together_share_one_mail(client, student, run_job, session):
    create_expected_student(client, "佐藤 花子")

    run_job()

    assert len(list_deliveries(session)) == 1
    assert get_alert_counts(client) == [2]


def test_student_is_alerted_again_the_next_week(student, run_job, session, clock):
    run_job()
    clock.advance(weeks=1)
    run_job()

    assert len(list_deliveries(session)) == 2


@pytest.mark.parametrize("time", ["17:14:59", "19:15"])
def test_no_alert_outside_the_alert_period(client, student, run_job, clock, time):
    clock.set_time(parse_jst(f"2027-01-18 {time}"))

    run_job()

    assert get_alert_counts(client) == []


def test_no_alert_before_configured_minutes(client, student, run_job):
    client.patch("/school", json={"lateAlertMinutes": 30})

    run_job()

    assert get_alert_counts(client) == []


def test_no_alert_on_closed_day(client, student, run_job):
    close_school(client)

    run_job()

    assert get_alert_counts(client) == []


def test_no_alert_for_absent_student(client, student, run_job):
    client.put(f"/students/{student['id']}/absences/2027-01-18")

    run_job()

    assert get_alert_counts(client) == []


def test_no_alert_for_student_who_arrived(client, student, run_job):
    record_event(client, student)

    run_job()

    assert get_alert_counts(client) == []


def test_late_mail_goes_to_guardians_once_a_day(client, student, run_job, session):
    run_job()

    assert [post_late_mail(client, student).status_code for _ in range(2)] == [204, 204]

    [delivery] = list_deliveries(session, MessageKind.BROADCAST)
    assert delivery.email == "mother@example.com"
    assert "17:00" in delivery.body


def test_today_shows_when_guardians_were_mailed(client, student):
    post_late_mail(client, student)

    assert get_today(client)["expected"][0]["guardiansMailedAt"] == "2027-01-18T08:15:00Z"


def test_late_mail_is_refused_after_arrival(client, student):
    record_event(client, student)

    assert get_error(post_late_mail(client, student)) == (409, "student_not_late", None)


def test_late_mail_is_refused_before_start_time(client, student, clock):
    clock.set_time(parse_jst("2027-01-18 16:59"))

    assert get_error(post_late_mail(client, student)) == (409, "student_not_late", None)


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-01-18 17:15", "cancelled"), ("2027-01-17 17:15", "queued")]
)
def test_arrival_cancels_the_unsent_late_mail_of_its_day(client, student, session, time, expected):
    post_late_mail(client, student)

    record_event(client, student, at=parse_jst(time))

    assert [delivery.status for delivery in list_deliveries(session, MessageKind.BROADCAST)] == [expected]
