"""Sends every operation of the API as one school with the ids of another. cases.py holds the requests."""

import re

import pytest

from kitayo.models import metadata
from tests.routes import cases
from tests.routes.operations import PRIVATE_OPERATIONS, build_requests, get_operation_id
from tests.support import create_student, get_error

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# The owner is refused too: the school exists, the event is not deleted, and no feed is configured.
OPERATIONS_REFUSED_TO_OWNER = {"create_school", "send_correction_mail", "get_weather", "get_news"}


def dump_rows(engine):
    with engine.connect() as connection:
        return {
            f"{table} {row._asdict()}"
            for table in metadata.sorted_tables
            for row in connection.execute(table.select())
        }


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=get_operation_id)
def test_route_requires_token(anonymous_client, operation):
    response = anonymous_client.request(operation.method, re.sub(r"{\w+}", "1", operation.path))

    assert get_error(response) == (401, "unauthorized", None)


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=get_operation_id)
def test_route_neither_reads_nor_changes_another_school(owner, ids, create_client, engine, operation):
    owner_rows = dump_rows(engine)
    owner_ids = set(UUID_PATTERN.findall(str(owner_rows)))
    other_client = create_client("other@example.com")
    create_student(other_client, emails=["mother@example.com"])
    requests = list(build_requests(operation, ids))

    for request in requests:
        response = other_client.request(**request)

        assert cases.MARKER not in response.text
        if response.is_success:
            assert not owner_ids & set(UUID_PATTERN.findall(response.text))
        if UUID_PATTERN.search(request["url"]) and operation.id != "send_correction_mail":
            assert get_error(response)[:2] == (404, "not_found")

    rows = dump_rows(engine)
    assert owner_rows <= rows
    assert [row for row in rows - owner_rows if owner_ids & set(UUID_PATTERN.findall(row))] == []
    # The request is well-formed, so the checks above did not pass merely because of a validation error.
    assert owner.request(**requests[0]).is_success or operation.id in OPERATIONS_REFUSED_TO_OWNER
