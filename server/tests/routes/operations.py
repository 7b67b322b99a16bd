"""The operations of the OpenAPI document, and the requests that exercise each."""

import json
import re
from itertools import product
from operator import attrgetter
from typing import NamedTuple

from dev.export_openapi import render_openapi
from tests.routes import cases

DOCUMENT = json.loads(render_openapi())


class Operation(NamedTuple):
    id: str
    method: str
    path: str
    parameters: list[dict]
    body_schema: dict | None


def describe_operation(method, path, details):
    content = next(iter(details.get("requestBody", {}).get("content", {}).values()), {})
    return Operation(
        details["operationId"], method, path, details.get("parameters", []), content.get("schema")
    )


ALL_OPERATIONS = [
    describe_operation(method, path, details)
    for path, methods in DOCUMENT["paths"].items()
    for method, details in methods.items()
]
PRIVATE_OPERATIONS = [
    operation for operation in ALL_OPERATIONS if operation.id not in cases.PUBLIC_OPERATIONS
]
get_operation_id = attrgetter("id")


def build_requests(operation, ids):
    names = re.findall(r"{(\w+)}", operation.path)
    path_values = cases.get_path_values(ids, operation.id)
    queries = cases.get_queries(ids).get(operation.id, [{}])
    for values in product(*(path_values[name] for name in names)):
        request = {
            "method": operation.method,
            "url": operation.path.format_map(dict(zip(names, values, strict=True))),
        }
        if operation.id == "import_dataset":
            yield request | {"files": {"file": cases.IMPORT_FILES[values[0]].encode()}}
            continue
        bodies = cases.get_bodies(ids)[operation.id] if operation.body_schema else [None]
        for query, body in product(queries, bodies):
            yield request | {"params": query, "json": body}
