from datetime import UTC, datetime
from email import message_from_bytes, policy

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from kitayo.core.mime import OutgoingMail, build_mime

JAPANESE_TEXT = st.text('髙橋﨑𠮷さんが入室しました 　ｱ①Aa1=?_,"<>:', min_size=1, max_size=200)
PRINTABLE_TEXT = st.text(st.characters(exclude_categories=["Cc", "Cs", "Zl", "Zp"]), min_size=1, max_size=200)
SUBJECTS = (JAPANESE_TEXT | PRINTABLE_TEXT).map(str.strip)


def build_content(**fields):
    defaults = {"to": "a@example.jp", "subject": "件名", "body": "本文", "sender_name": "さくら塾"}
    mail = OutgoingMail(date=datetime(2027, 1, 12, tzinfo=UTC), **defaults | fields)
    return build_mime(mail, "notify@example.jp")


def parse_content(content):
    return message_from_bytes(content, policy=policy.default)


@settings(max_examples=500)
@given(SUBJECTS)
@example("=?utf-8?q?typed?=")
@example("two  spaces " * 10 + "end")
def test_subject_survives_round_trip(subject):
    assert parse_content(build_content(subject=subject))["Subject"] == subject


@given(subject=SUBJECTS, body=st.text(st.characters(exclude_categories=["Cs"]), max_size=2000))
def test_content_is_seven_bit_with_short_lines(subject, body):
    content = build_content(subject=subject, body=body)

    assert content.isascii()
    assert max(len(line) for line in content.split(b"\r\n")) <= 78


def test_body_survives_round_trip_with_crlf_line_ends():
    assert parse_content(build_content(body="髙橋さん\n.\n以上")).get_content() == "髙橋さん\r\n.\r\n以上"


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\u2028", "\x85"])
def test_line_break_in_subject_becomes_space(line_break):
    message = parse_content(build_content(subject=f"Hello{line_break}Bcc: other@example.jp"))

    assert message["Subject"] == "Hello Bcc: other@example.jp"
    assert message["Bcc"] is None


@pytest.mark.parametrize("name", ["さくら学習塾, 本校" * 5, 'ABC "Kids", Inc.', "塾 <other@example.jp>"])
def test_sender_name_stays_one_display_name(name):
    [sender] = parse_content(build_content(sender_name=name))["From"].addresses

    assert (sender.display_name, sender.addr_spec) == (name, "notify@example.jp")


@pytest.mark.parametrize("local_part", ["taro..y", "taro."])
def test_legacy_carrier_address_is_quoted(local_part):
    assert f'To: "{local_part}"@docomo.ne.jp'.encode() in build_content(to=f"{local_part}@docomo.ne.jp")
