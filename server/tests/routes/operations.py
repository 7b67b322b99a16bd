"""The operations of the OpenAPI document that need a token, and the requests that exercise each."""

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
    query_names: list[str]
    body_names: list[str]


def describe_operation(method, path, details):
    query_names = [
        parameter["name"] for parameter in details.get("parameters", []) if parameter["in"] == "query"
    ]
    body_names = [
        name
        for content in details.get("requestBody", {}).get("content", {}).values()
        for name in DOCUMENT["components"]["schemas"][content["schema"]["$ref"].rpartition("/")[2]][
            "properties"
        ]
    ]
    return Operation(details["operationId"], method, path, query_names, body_names)


OPERATIONS = [
    describe_operation(method, path, details)
    for path, methods in DOCUMENT["paths"].items()
    for method, details in methods.items()
    if details["operationId"] not in cases.PUBLIC_OPERATIONS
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
        bodies = cases.get_bodies(ids)[operation.id] if operation.body_names else [None]
        for query, body in product(queries, bodies):
            yield request | {"params": query, "json": body}
