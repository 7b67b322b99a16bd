from uuid import uuid4

import pytest

from tests.mail.support import ALL, list_messages, post_message, send_message, update_guardian
from tests.support import create_student, get_error, read_json

SHARED = "aoki@example.jp"


@pytest.fixture
def students(client):
    """Three students with four guardians, two of whom share an address."""
    return [
        create_student(client, "青木 陽菜", reading="あおき ひな", grade="中3", emails=[SHARED]),
        create_student(client, "青木 蓮", reading="あおき れん", grade="小5", emails=["AOKI@Example.jp"]),
        create_student(
            client, "木村 悠真", reading="きむら", grade="中3", emails=["k1@example.jp", "k2@example.jp"]
        ),
    ]


def preview_message(client, **fields):
    return read_json(client.post("/messages/preview", json={"audience": ALL} | fields))


def test_broadcast_counts_shared_address_once(client, students):
    assert send_message(client)["recipientCount"] == 3


def test_siblings_whose_address_differs_in_case_get_one_mail_naming_both(client, students, sink, run_worker):
    send_message(client, body="{student}さんの保護者様")
    run_worker()

    assert [mail.body for mail in sink.get_mails(SHARED)] == ["青木 陽菜・青木 蓮さんの保護者様"]


def test_no_mail_shows_another_recipient(client, students, sink, run_worker):
    send_message(client)
    run_worker()

    assert [mail.get_header("To") for mail in sink.get_mails()] == [SHARED, "k1@example.jp", "k2@example.jp"]


def test_grade_audience_names_only_that_grades_sibling(client, students, sink, run_worker):
    send_message(client, body="{student}", audience={"type": "grade", "grade": "小5"})
    run_worker()

    assert [mail.body for mail in sink.get_mails()] == ["青木 蓮"]


def test_grade_audience_ignores_character_width(client, students):
    assert send_message(client, audience={"type": "grade", "grade": "小５"})["recipientCount"] == 1


def test_guardian_audience_reaches_one_guardian(client, students, sink, run_worker):
    send_message(client, audience={"type": "guardians", "guardianIds": [students[2]["guardians"][1]["id"]]})
    run_worker()

    assert [mail.to for mail in sink.get_mails()] == ["k2@example.jp"]


def test_single_student_message_shows_student_and_rendered_subject(client, students):
    audience = {"type": "students", "studentIds": [students[2]["id"], str(uuid4())]}

    message = send_message(client, kind="praise", subject="{student}さんへ", audience=audience)

    assert message["subject"] == "木村 悠真さんへ"
    assert message["student"] == {"id": students[2]["id"], "name": "木村 悠真"}


def test_broadcast_skips_inactive_student(client, students):
    read_json(client.patch(f"/students/{students[2]['id']}", json={"active": False}))

    assert send_message(client)["recipientCount"] == 1


def test_broadcast_reaches_guardian_without_notify(client, sink, run_worker):
    update_guardian(client, create_student(client, emails=[SHARED]), notify=False)
    send_message(client)
    run_worker()

    assert len(sink.get_mails(SHARED)) == 1


def test_name_with_newline_and_placeholder_stays_text(client, sink, run_worker):
    create_student(client, "{school}\nBcc: x@example.jp", emails=[SHARED])
    send_message(client, subject="{student}", body="{student}")
    run_worker()

    [mail] = sink.get_mails()
    assert mail.subject == mail.body == "{school} Bcc: x@example.jp"
    assert mail.get_header("Bcc") is None


@pytest.mark.parametrize(
    ("fields", "code", "field"),
    [
        ({"subject": "　 "}, "required", "subject"),
        ({"body": ""}, "required", "body"),
        ({"body": "あ" * 10_001}, "too_long", "body"),
        ({"audience": {"type": "students", "studentIds": []}}, "no_recipients", "audience"),
        ({"audience": {"type": "grade", "grade": "高3"}}, "no_recipients", "audience"),
    ],
)
def test_invalid_message_gives_field_error_and_keeps_its_id_usable(client, students, fields, code, field):
    message_id = str(uuid4())

    assert get_error(post_message(client, id=message_id, **fields)) == (422, code, field)
    assert post_message(client, id=message_id).status_code == 201


def test_resent_message_is_created_once(client, students):
    message = send_message(client)

    assert read_json(post_message(client, id=message["id"])) == message
    assert list_messages(client) == [message]


def test_preview_of_empty_draft_counts_recipients_and_students_without_address(client, students):
    student = create_student(client, "上田 湊")

    result = preview_message(client)

    assert (result["recipientCount"], result["studentCount"]) == (3, 3)
    assert result["studentsWithoutAddress"] == [{"id": student["id"], "name": "上田 湊"}]


def test_preview_sample_equals_sent_mail(client, students, sink, run_worker):
    draft = {"subject": "{school}より", "body": "{student} {points} {time}"}
    sample = preview_message(client, **draft)["sample"]
    send_message(client, **draft)
    run_worker()

    [mail] = sink.get_mails(sample["email"])
    assert (mail.subject, mail.body) == (sample["subject"], sample["body"])


def test_preview_reports_mistyped_placeholder(client):
    assert preview_message(client, subject="{studnet}", body="{school}")["unknownPlaceholders"] == [
        "{studnet}"
    ]


def test_test_mail_reaches_one_guardian(client, students, sink, run_worker):
    body = {"id": str(uuid4()), "guardianId": students[2]["guardians"][0]["id"]}
    read_json(client.post("/messages/test", json=body), 201)
    run_worker()

    [mail] = sink.get_mails()
    assert (mail.to, mail.subject) == ("k1@example.jp", "【さくら学習塾】テストメール")
