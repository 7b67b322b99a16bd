"""Replaces each value of each route's request in turn with unusable values. None may cause a server error."""

import json
from uuid import uuid4

import pytest

from tests.routes.operations import OPERATIONS, build_requests, get_operation_id

OPERATIONS_WITH_INPUT = [
    operation for operation in OPERATIONS if operation.query_names or operation.body_names
]
TEXTS = ["", "a\0b", "\ud800", "あ" * 20_000]
TIMES = ["0001-01-01T00:00:00+09:00", "9999-12-31T23:59:59-09:00"]
NUMBERS = [-(10**30), 10**30, float("nan")]
QUERY_VALUES = ["", "\0", "0001-01-01", "9999-12-31", "9" * 30]


def mutate(value):
    """Yield copies of the JSON `value` in which one nested value is replaced."""
    yield from (None, [[]])
    if isinstance(value, dict):
        yield from (value | {key: item} for key in value for item in mutate(value[key]))
    elif isinstance(value, list):
        yield from ([item] for first in value[:1] for item in mutate(first))
    elif isinstance(value, str):
        yield from TIMES if value.startswith("2027-") else TEXTS
    else:
        yield from NUMBERS


def generate_invalid_requests(operation, request):
    for name in operation.query_names:
        yield from (request | {"params": request.get("params", {}) | {name: value}} for value in QUERY_VALUES)
    if (body := request.pop("json", None)) is None:
        return
    # Optional fields are absent from the valid body, so their type is unknown.
    absent_names = set(operation.body_names) - body.keys()
    bodies = [
        *mutate(body),
        *(body | {name: value} for name in absent_names for value in (None, *TEXTS[1:3], 10**30)),
    ]
    for invalid_body in bodies:
        # A repeated id would return before the write.
        content = json.dumps(invalid_body).replace(body.get("id", "\0"), str(uuid4()))
        yield request | {"content": content, "headers": {"Content-Type": "application/json"}}


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=get_operation_id)
def test_unusable_value_gives_no_server_error(owner, ids, operation):
    for request in generate_invalid_requests(operation, next(build_requests(operation, ids))):
        response = owner.request(**request)

        assert response.status_code < 500 or response.json()["code"] == "feed_unavailable"
