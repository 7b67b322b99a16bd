import json
import logging

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from dev.settings import create_dev_settings
from kitayo.app import create_app
from kitayo.core.logs import JsonFormatter
from kitayo.core.middleware import DEFAULT_MAX_BODY_BYTES
from tests.support import create_student, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok_while_database_answers(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_fails_without_database(database_url):
    missing_url = make_url(database_url).set(database="kitayo_missing").render_as_string(hide_password=False)
    client = TestClient(create_app(create_dev_settings(missing_url)))

    assert get_error(client.get("/health")) == (503, "service_unavailable", None)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gives_api_error(client, is_chunked):
    body = b" " * (DEFAULT_MAX_BODY_BYTES + 1)

    response = client.post("/students", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large", None)


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000, b"[]"], ids=["open", "binary", "deep", "array"]
)
def test_malformed_body_gives_api_error(client, body):
    response = client.post("/students", content=body, headers=JSON_HEADERS)

    assert get_error(response)[1:] == ("invalid_value", None)


def test_unknown_path_gives_api_error(anonymous_client):
    assert get_error(anonymous_client.get("/missing")) == (404, "not_found", None)


@pytest.mark.parametrize("path", ["/students", "/export/students"])
def test_response_forbids_caching(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_large_response_is_compressed(client):
    create_student(client, notes="あ" * 2000)

    assert client.get("/students").headers["Content-Encoding"] == "gzip"


def test_request_log_has_route_template_and_no_query(client, caplog):
    student = create_student(client)
    with caplog.at_level(logging.INFO, "kitayo.requests"):
        client.get(f"/students/{student['id']}", params={"name": "Yamada"})

    line = JsonFormatter().format(caplog.records[-1])
    assert json.loads(line).items() >= {"route": "/students/{student_id}", "status": 200}.items()
    assert "Yamada" not in line


def test_exception_log_omits_exception_message(caplog):
    logging.getLogger(__name__).error("Send failed", exc_info=ValueError("taro@example.com"))

    line = JsonFormatter().format(caplog.records[-1])
    assert json.loads(line)["exception"] == "ValueError"
    assert "taro" not in line
