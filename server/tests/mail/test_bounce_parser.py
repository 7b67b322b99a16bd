import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kitayo.mail.bounce_parser import parse_bounce_report
from tests.mail.bounce_reports import (
    AUTO_REPLY,
    build_carrier_report,
    build_recipient_block,
    build_status_report,
)

REPORT = build_status_report(build_recipient_block("a@example.jp"))


def get_recipients(content):
    return [(recipient.address, recipient.status) for recipient in parse_bounce_report(content).recipients]


def test_only_failed_recipients_are_reported():
    content = build_status_report(
        build_recipient_block("a@example.jp"),
        build_recipient_block("b@example.jp", action="delayed", status="4.4.1"),
        build_recipient_block("c@example.jp", status="4.4.7"),
    )

    assert get_recipients(content) == [("a@example.jp", "5.1.1"), ("c@example.jp", "4.4.7")]


def test_original_recipient_is_preferred():
    block = "Original-Recipient: rfc822;a@example.jp\n" + build_recipient_block("forwarded@example.com")

    assert get_recipients(build_status_report(block)) == [("a@example.jp", "5.1.1")]


def test_quoted_local_part_is_unquoted():
    content = build_status_report(build_recipient_block('"taro..y"@docomo.ne.jp'))

    assert get_recipients(content) == [("taro..y@docomo.ne.jp", "5.1.1")]


@pytest.mark.parametrize("content_type", [b"message/rfc822", b"text/rfc822-headers"])
def test_original_message_id_is_found(content_type):
    report = parse_bounce_report(REPORT.replace(b"message/rfc822", content_type))

    assert report.original_message_id == "original@example.jp"


def test_failed_recipients_header_is_read():
    content = b"From: mailer-daemon@example.com\nX-Failed-Recipients: a@example.jp, b@example.jp\n\nFailed.\n"

    assert get_recipients(content) == [("a@example.jp", None), ("b@example.jp", None)]


def test_carrier_report_without_status_part_is_read():
    assert get_recipients(build_carrier_report("a@ezweb.ne.jp")) == [("a@ezweb.ne.jp", None)]


def test_delay_notice_is_not_bounce():
    assert parse_bounce_report(build_status_report(build_recipient_block("a@example.jp", "delayed"))) is None


def test_auto_reply_is_not_bounce():
    assert parse_bounce_report(AUTO_REPLY) is None


def test_forwarded_report_is_not_bounce():
    header = b"From: a@example.jp\nContent-Type: multipart/mixed; boundary=F\n\n--F\n"

    assert parse_bounce_report(header + b"Content-Type: message/rfc822\n\n" + REPORT + b"\n--F--\n") is None


@settings(max_examples=300)
@given(start=st.integers(0, len(REPORT)), length=st.integers(0, 60), insertion=st.binary(max_size=20))
def test_corrupted_report_yields_only_storable_text(start, length, insertion):
    report = parse_bounce_report(REPORT[:start] + insertion + REPORT[start + length :])

    for recipient in report.recipients if report else []:
        assert b"\x00" not in (recipient.address + recipient.diagnostic).encode()
