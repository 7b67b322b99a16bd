from uuid import UUID

import pytest

from kitayo.mail.alerts import acknowledge_alert, alert_late_students, record_alert
from kitayo.mail.models import AlertCode
from kitayo.students.models import Student
from tests.mail.support import list_alerts
from tests.support import create_student


@pytest.fixture
def record(session, school, clock):
    def record_one(code, name="蒼"):
        record_alert(session, school.id, code, [name], clock.now())
        session.commit()

    return record_one


@pytest.fixture
def acknowledge(session, school, clock):
    def acknowledge_one(alert):
        acknowledge_alert(session, school.id, UUID(alert["id"]), alert["count"], clock.now())
        session.commit()

    return acknowledge_one


def test_occurrences_coalesce_and_keep_latest_three_names(client, record):
    for name in "ABCD":
        record(AlertCode.MAIL_BOUNCED, name)

    assert [(alert["count"], alert["studentNames"]) for alert in list_alerts(client)] == [(4, list("BCD"))]


def test_alert_that_grew_after_it_was_shown_stays_pending(client, record, acknowledge):
    record(AlertCode.MAIL_BOUNCED)
    [shown] = list_alerts(client)
    record(AlertCode.MAIL_BOUNCED)
    acknowledge(shown)

    assert list_alerts(client) == [shown | {"count": 2}]


def test_occurrence_after_acknowledgement_starts_new_alert(client, record, acknowledge):
    record(AlertCode.STUDENT_LATE, "A")
    [shown] = list_alerts(client)
    acknowledge(shown)
    record(AlertCode.STUDENT_LATE, "B")

    [alert] = list_alerts(client)
    assert alert["id"] != shown["id"]
    assert (alert["count"], alert["studentNames"]) == (1, ["B"])


def test_yesterdays_alert_is_not_added_to_todays(client, clock, record):
    record(AlertCode.STUDENT_LATE, "A")
    clock.advance(days=1)
    record(AlertCode.STUDENT_LATE, "B")

    assert [alert["studentNames"] for alert in list_alerts(client)] == [["B"]]


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 0), (30, 1)])
def test_continuing_outage_alerts_again_after_30_minutes(
    client, clock, record, acknowledge, minutes, expected_count
):
    record(AlertCode.MAIL_FAILED)
    acknowledge(list_alerts(client)[0])
    clock.advance(minutes=minutes)
    record(AlertCode.MAIL_FAILED)

    assert len(list_alerts(client)) == expected_count


def test_late_students_are_mailed_to_operator_only(client, session, school, clock, sink, run_worker):
    ids = [create_student(client, name, emails=["guardian@example.jp"])["id"] for name in ("蒼", "蓮")]
    alert_late_students(session, school, [session.get(Student, UUID(id_)) for id_ in ids], clock.now())
    session.commit()
    run_worker()

    [mail] = sink.get_mails()
    assert mail.to == "owner@example.com"
    assert "蒼・蓮" in mail.body
    assert [(alert["code"], alert["count"]) for alert in list_alerts(client)] == [("student_late", 2)]


def test_operator_mail_is_sent_after_the_late_student_is_deleted(
    client, session, school, clock, sink, run_worker
):
    student_id = create_student(client)["id"]
    alert_late_students(session, school, [session.get(Student, UUID(student_id))], clock.now())
    session.commit()

    client.delete(f"/students/{student_id}")
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == ["owner@example.com"]
