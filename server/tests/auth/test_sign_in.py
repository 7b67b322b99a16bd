import jwt
import pytest
from fastapi.testclient import TestClient

from kitayo.app import create_app
from tests.support import PASSWORD, get_error, read_json

EMAIL = "owner@example.com"


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def get_account(client, token):
    return client.get("/auth/account", headers={"Authorization": f"Bearer {token}"})


def change_password(client, new_password, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", json=body)


def test_sign_in_ignores_case_and_width_of_email(client):
    token = read_json(sign_in(client, " Ｏwner@Example.com"))["accessToken"]

    assert read_json(get_account(client, token))["email"] == EMAIL


def test_wrong_password_and_unknown_email_give_the_same_response(client):
    wrong_password, unknown_email = sign_in(client, password="wrong"), sign_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials", None)
    assert wrong_password.json() == unknown_email.json()


def test_attempt_limit_is_shared_between_server_instances(client, settings, clock):
    for _ in range(10):
        sign_in(client, password="wrong")

    with TestClient(create_app(settings, clock=clock)) as second_server:
        assert get_error(sign_in(second_server)) == (429, "rate_limited", None)


def test_attempt_limit_expires(client, clock):
    for _ in range(11):
        sign_in(client, password="wrong")
    clock.advance(minutes=15)

    assert sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_limited(client):
    assert {sign_in(client).status_code for _ in range(12)} == {200}


def test_expired_token_is_refused(client, clock):
    clock.advance(days=60)

    assert get_error(client.get("/school")) == (401, "unauthorized", None)


def test_refreshed_token_outlives_the_original(client, clock):
    clock.advance(days=59)
    token = read_json(client.post("/auth/refresh"))["accessToken"]
    clock.advance(days=59)

    assert get_account(client, token).status_code == 200


def test_token_signed_with_another_secret_is_refused(client):
    claims = jwt.decode(read_json(sign_in(client))["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_error(get_account(client, token)) == (401, "unauthorized", None)


def test_password_change_revokes_older_tokens(client):
    token = read_json(change_password(client, "another-password"))["accessToken"]

    assert client.get("/school").status_code == 401
    assert get_account(client, token).status_code == 200
    assert sign_in(client, password="another-password").status_code == 200


def test_password_change_requires_current_password(client):
    response = change_password(client, "another-password", current_password="wrong")

    assert get_error(response) == (403, "wrong_password", "currentPassword")


@pytest.mark.parametrize(
    ("password", "code"),
    [("1234567", "password_too_short"), ("あ" * 25, "password_too_long"), ("1234567\0", "invalid_value")],
)
def test_unusable_new_password_gives_field_error(client, password, code):
    assert get_error(change_password(client, password)) == (422, code, "newPassword")


def test_password_check_is_rate_limited(client):
    statuses = [
        client.post("/auth/verify-password", json={"password": "wrong"}).status_code for _ in range(11)
    ]

    assert statuses == [403] * 10 + [429]
