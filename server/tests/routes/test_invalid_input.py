"""Replaces each input of each route in turn with invalid and extreme values. None may cause a 500."""

import json
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest

from kitayo.core.dependencies import open_session
from tests.routes import cases
from tests.routes.invalid_values import TEXTS, generate_values, list_variants
from tests.routes.operations import ALL_OPERATIONS, build_requests, get_operation_id

(IMPORT_OPERATION,) = [operation for operation in ALL_OPERATIONS if operation.id == "import_dataset"]
PARAMETER_OPERATIONS = [operation for operation in ALL_OPERATIONS if operation.parameters]
JSON_OPERATIONS = [
    operation for operation in ALL_OPERATIONS if operation.body_schema and operation != IMPORT_OPERATION
]
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_TYPE = "multipart/form-data; boundary=B"
FILE_PART = b'--B\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nname\na\r\n'


@pytest.fixture
def assert_handled(app, owner, ids, clock, session_factory):
    """A function that sends a request as the owner, and rolls it back so that it cannot mask the next one."""

    def open_uncommitted_session():
        with session_factory() as session:
            yield session
            session.flush()

    def send(request):
        response = owner.request(**request)
        if response.status_code == 429:
            clock.advance(hours=1)
            response = owner.request(**request)
        assert response.is_success or response.json()["code"] not in {"internal_error", "service_unavailable"}

    app.dependency_overrides[open_session] = open_uncommitted_session
    return send


def replace_parameter(operation, request, parameter, value):
    name = parameter["name"]
    items = [
        str(item).encode(errors="surrogatepass") for item in (value if isinstance(value, list) else [value])
    ]
    if parameter["in"] == "query":
        query = urlencode(request.get("params", {}) | {name: items}, doseq=True)
        return request | {"url": f"{request['url']}?{query[:30_000]}", "params": None}
    segments = request["url"].split("/")
    segments[operation.path.split("/").index(f"{{{name}}}")] = quote(items[0])
    return request | {"url": "/".join(segments)}


@pytest.mark.parametrize("operation", PARAMETER_OPERATIONS, ids=get_operation_id)
def test_invalid_parameter_gives_no_server_error(assert_handled, ids, operation):
    request = next(build_requests(operation, ids))

    for parameter in operation.parameters:
        for value in generate_values(parameter["schema"]):
            assert_handled(replace_parameter(operation, request, parameter, value))


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=get_operation_id)
def test_invalid_body_gives_no_server_error(assert_handled, ids, operation):
    request = next(build_requests(operation, ids))
    valid_body = request.pop("json")
    if "id" in valid_body:
        # A repeated id would return before the write.
        valid_body["id"] = str(uuid4())

    for body in generate_values(operation.body_schema, valid_body):
        assert_handled(request | {"content": json.dumps(body), "headers": JSON_HEADERS})


def test_invalid_import_options_give_no_server_error(assert_handled, ids):
    request = next(build_requests(IMPORT_OPERATION, ids))
    (form_schema,) = list_variants(IMPORT_OPERATION.body_schema)
    options_schema = list_variants(form_schema["properties"]["options"])[0]["contentSchema"]

    for options in generate_values(options_schema):
        assert_handled(request | {"data": {"options": json.dumps(options)}})


@pytest.mark.parametrize("dataset", cases.IMPORT_FILES)
def test_invalid_cell_gives_no_server_error(assert_handled, dataset):
    header, row = cases.IMPORT_FILES[dataset].splitlines()
    cells = row.split(",")

    for index in range(len(cells)):
        for value in (*TEXTS, "\0", "9" * 5000, "0001-01-01 00:00", "9999-12-31 23:59"):
            line = ",".join([*cells[:index], value, *cells[index + 1 :]])
            content = f"{header}\n{line}\n".encode(errors="surrogatepass")
            assert_handled({"method": "POST", "url": f"/import/{dataset}", "files": {"file": content}})


@pytest.mark.parametrize(
    ("content_type", "content"),
    [
        pytest.param("multipart/form-data", FILE_PART, id="no boundary"),
        pytest.param(MULTIPART_TYPE, FILE_PART, id="truncated"),
        pytest.param(MULTIPART_TYPE, b"\0\xff", id="no part"),
        pytest.param("application/x-www-form-urlencoded", b"file=a&options=%00", id="text as file"),
        pytest.param("application/json", b"[]", id="not a form"),
    ],
)
def test_malformed_upload_gives_no_server_error(assert_handled, content_type, content):
    headers = {"Content-Type": content_type}

    assert_handled({"method": "POST", "url": "/import/students", "content": content, "headers": headers})
