import socket
import ssl
from contextlib import closing
from dataclasses import replace
from datetime import UTC, datetime

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.smtp_sink import RECIPIENT_REPLIES, SinkMode, SmtpSink
from kitayo.core.mime import OutgoingMail
from kitayo.core.smtp import SendError, SendFailure, send_mail

MAIL = OutgoingMail(
    to="guardian@example.jp",
    subject="入室しました",
    body="本文",
    sender_name="さくら塾",
    date=datetime(2027, 1, 12, tzinfo=UTC),
)


@pytest.fixture
def relay():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture(scope="module")
def server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture(scope="module")
def client_context(authority):
    context = ssl.create_default_context()
    authority.configure_trust(context)
    return context


@pytest.fixture
def starttls_relay(server_context):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"school", b"secret"), handled=False)

    options = {"require_starttls": True, "auth_required": True, "authenticator": authenticate}
    with SmtpSink(tls_context=server_context, **options) as sink:
        yield sink


@pytest.fixture
def starttls_transport(starttls_relay, client_context):
    credentials = {"username": "school", "password": "secret"}
    return replace(
        starttls_relay.create_transport(), security="starttls", tls_context=client_context, **credentials
    )


def get_failure(transport):
    with pytest.raises(SendError) as error:
        send_mail(transport, MAIL)
    return error.value.failure


def test_connection_is_reused(relay):
    with closing(relay.create_transport().create_connection()) as connection:
        connection.send(MAIL)
        connection.send(MAIL)

    assert (len(relay.get_mails()), relay.connection_count) == (2, 1)


def test_connection_is_reopened_after_relay_closes_it(relay):
    with closing(relay.create_transport().create_connection()) as connection:
        connection.send(MAIL)
        relay.drop_connections()
        connection.send(MAIL)

    assert (len(relay.get_mails()), relay.connection_count) == (2, 2)


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("550 5.1.1 <a@example.jp>: Recipient address rejected", SendFailure.UNKNOWN_RECIPIENT),
        ("550 Unknown user a@docomo.ne.jp", SendFailure.UNKNOWN_RECIPIENT),
        ("550 5.7.1 User unknown or relaying denied", SendFailure.RELAY_REFUSED),
        ("550 5.1.0 Sender address rejected: User unknown", SendFailure.RELAY_REFUSED),
        ("550 Relaying denied", SendFailure.RELAY_REFUSED),
        ("535 5.7.8 Authentication failed", SendFailure.AUTHENTICATION_FAILED),
        ("450 4.1.1 User unknown, try later", SendFailure.RELAY_BUSY),
    ],
)
def test_recipient_reply_is_classified(relay, monkeypatch, reply, expected):
    monkeypatch.setitem(RECIPIENT_REPLIES, SinkMode.REFUSE, reply)
    relay.default_mode = SinkMode.REFUSE

    assert get_failure(relay.create_transport()) is expected


def test_stalled_relay_is_timeout(relay):
    relay.default_mode = SinkMode.TIMEOUT

    assert get_failure(relay.create_transport(timeout_seconds=0.2)) is SendFailure.TIMEOUT


def test_closed_port_is_connection_failure(relay):
    with socket.socket() as bound_without_listening:
        bound_without_listening.bind(("127.0.0.1", 0))
        transport = replace(relay.create_transport(), port=bound_without_listening.getsockname()[1])

        assert get_failure(transport) is SendFailure.CONNECTION_FAILED


def test_starttls_with_authentication_delivers(starttls_relay, starttls_transport):
    send_mail(starttls_transport, MAIL)

    assert [mail.subject for mail in starttls_relay.get_mails()] == [MAIL.subject]


def test_wrong_password_is_authentication_failure(starttls_transport):
    assert get_failure(replace(starttls_transport, password="wrong")) is SendFailure.AUTHENTICATION_FAILED


def test_untrusted_certificate_is_refused(starttls_transport):
    transport = replace(starttls_transport, tls_context=ssl.create_default_context())

    assert get_failure(transport) is SendFailure.TLS_FAILED


def test_relay_without_starttls_gets_no_plaintext_mail(relay):
    assert get_failure(replace(relay.create_transport(), security="starttls")) is SendFailure.TLS_FAILED
    assert relay.get_mails() == []


def test_implicit_tls_delivers(server_context, client_context):
    with SmtpSink(implicit_tls=server_context) as sink:
        send_mail(replace(sink.create_transport(), security="tls", tls_context=client_context), MAIL)

    assert len(sink.get_mails()) == 1
