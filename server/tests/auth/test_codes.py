import re

import pytest

from dev.smtp_sink import SinkMode
from tests.support import get_error, read_json

EMAIL = "owner@example.com"
NEW_PASSWORD = "another-password"
RESET_PATH = "/auth/reset-password"
SIGNUP_PATH = "/auth/signup"


@pytest.fixture
def request_code(anonymous_client, sink):
    def request(path, email=EMAIL):
        assert anonymous_client.post(f"{path}/code", json={"email": email}).status_code == 204
        return re.search(r"\d{6}", sink.get_mails(email)[-1].body)[0]

    return request


@pytest.fixture
def submit_code(anonymous_client):
    def submit(path, code, email=EMAIL):
        return anonymous_client.post(path, json={"email": email, "code": code, "password": NEW_PASSWORD})

    return submit


def test_reset_sets_password_and_revokes_older_tokens(client, request_code, submit_code):
    read_json(submit_code(RESET_PATH, request_code(RESET_PATH)))

    assert client.get("/school").status_code == 401
    assert client.post("/auth/signin", json={"email": EMAIL, "password": NEW_PASSWORD}).status_code == 200


def test_reset_request_for_unknown_email_succeeds_without_mail(anonymous_client, sink):
    assert anonymous_client.post(f"{RESET_PATH}/code", json={"email": EMAIL}).status_code == 204
    assert sink.get_mails() == []


def test_relay_failure_does_not_reveal_the_account(client, sink):
    sink.set_mode(EMAIL, SinkMode.REFUSE)

    assert client.post(f"{RESET_PATH}/code", json={"email": EMAIL}).status_code == 204


def test_code_mail_uses_requested_language(client, sink):
    client.post(f"{RESET_PATH}/code", json={"email": EMAIL, "language": "en"})

    assert sink.get_mails()[0].subject == "Your Kitayo password reset code"


def test_code_works_once(client, request_code, submit_code):
    code = request_code(RESET_PATH)
    submit_code(RESET_PATH, code)

    assert get_error(submit_code(RESET_PATH, code)) == (422, "invalid_code", "code")


def test_code_expires(client, request_code, submit_code, clock):
    code = request_code(RESET_PATH)
    clock.advance(minutes=15)

    assert get_error(submit_code(RESET_PATH, code)) == (422, "invalid_code", "code")


def test_correct_code_is_refused_after_five_wrong_ones(client, request_code, submit_code):
    code = request_code(RESET_PATH)
    for _ in range(5):
        submit_code(RESET_PATH, "wrong")

    assert get_error(submit_code(RESET_PATH, code)) == (429, "rate_limited", None)


def test_code_requests_are_rate_limited(client):
    statuses = [client.post(f"{RESET_PATH}/code", json={"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_signup_code_cannot_reset_a_password(client, request_code, submit_code):
    assert get_error(submit_code(RESET_PATH, request_code(SIGNUP_PATH))) == (422, "invalid_code", "code")


def test_signup_creates_account_without_school(anonymous_client, request_code, submit_code):
    token = read_json(submit_code(SIGNUP_PATH, request_code(SIGNUP_PATH)), 201)["accessToken"]

    response = anonymous_client.get("/school", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (404, "school_not_set_up", None)


def test_signup_does_not_replace_existing_account(client, request_code, submit_code):
    assert get_error(submit_code(SIGNUP_PATH, request_code(SIGNUP_PATH))) == (409, "email_taken", "email")


def test_disabled_signup_is_reported_and_refused(anonymous_client, settings, submit_code):
    settings.signup_enabled = False

    assert read_json(anonymous_client.get("/auth/options")) == {"signupEnabled": False}
    assert anonymous_client.post(f"{SIGNUP_PATH}/code", json={"email": EMAIL}).status_code == 403
    assert get_error(submit_code(SIGNUP_PATH, "123456")) == (403, "signup_disabled", None)
