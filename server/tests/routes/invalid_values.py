"""Derives invalid and extreme values from the schemas of the OpenAPI document."""

from uuid import UUID

from tests.routes.operations import DOCUMENT

OTHER_TYPES = [None, "a\0b", 10**30, [[]]]
UNKNOWN_ID = str(UUID(int=1))
TEXTS = ["", "\ud800", "a\r\nb", "あ" * 20_000]
NUMBERS = [0, -(10**30), 2**31, 0.5, float("nan")]
# The first value of each format is valid.
VALUES_BY_FORMAT = {
    "date-time": [
        "2027-01-18T15:00:00+09:00",
        "0001-01-01T00:00:00+09:00",
        "1990-01-01T00:00:00+23:59",
        "2100-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-09:00",
    ],
    "date": ["2027-01-18", "0001-01-01", "1990-01-01", "2100-12-31", "9999-12-31"],
    "uuid": [UNKNOWN_ID, ""],
}


def list_variants(schema):
    """Resolve references, and return the schema of each member of a union."""
    if "$ref" in schema:
        return list_variants(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    members = schema.get("anyOf") or schema.get("oneOf")
    return [variant for member in members for variant in list_variants(member)] if members else [schema]


def build_example(schema):
    """Return a value with the required properties only."""
    schema = list_variants(schema)[0]
    match schema:
        case {"const": value} | {"enum": [value, *_]} | {"minimum": value}:
            return value
        case {"format": name} if name in VALUES_BY_FORMAT:
            return VALUES_BY_FORMAT[name][0]
        case {"properties": properties}:
            return {name: build_example(properties[name]) for name in schema.get("required", [])}
        case {"items": item_schema}:
            return [build_example(item_schema)]
    return {"integer": 1, "boolean": True}.get(schema.get("type"), "a@example.com")


def generate_values(schema, valid_value=None):
    """Yield copies of `valid_value`, or of an example, in which one nested value is replaced."""
    yield from OTHER_TYPES
    variants = [variant for variant in list_variants(schema) if variant.get("type") != "null"]
    for variant in variants:
        yield from generate_typed_values(variant, valid_value if len(variants) == 1 else None)


def generate_typed_values(schema, valid_value):
    match schema:
        case {"properties": properties}:
            base = valid_value or build_example(schema)
            for name, property_schema in properties.items():
                yield from (
                    base | {name: value} for value in generate_values(property_schema, base.get(name))
                )
        case {"items": item_schema}:
            item = (valid_value or build_example(schema))[0]
            yield from ([], [item, item], *([value] for value in generate_values(item_schema, item)))
        case {"enum": members}:
            yield from members
        case {"format": name} if name in VALUES_BY_FORMAT:
            yield from VALUES_BY_FORMAT[name]
        case {"type": "string"}:
            # Distinct four-byte characters do not compress, so they reach the size limit of an index row.
            yield "".join(chr(0x20000 + index * 7919 % 40_000) for index in range(schema.get("maxLength", 1)))
            yield from TEXTS
        case {"type": "integer" | "number"}:
            yield from (*NUMBERS, *(schema[bound] for bound in ("minimum", "maximum") if bound in schema))
        case {"type": "boolean"}:
            yield from (True, False)
