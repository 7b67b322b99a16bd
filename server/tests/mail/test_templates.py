from uuid import uuid4

import pytest

from tests.support import get_error, read_json

BUILT_INS = [
    {"category": "arrival", "title": "入室", "body": "{student}"},
    {"category": "arrival", "title": "入室とポイント", "body": "{points}"},
    {"category": "departure", "title": "退室", "body": "{student}"},
    {"category": "praise", "title": "よくできました", "body": "{student}"},
]


@pytest.fixture
def built_ins(client):
    return read_json(client.post("/templates/built-in", json={"items": BUILT_INS}))["items"]


def post_template(client, **fields):
    body = {"id": str(uuid4()), "category": "arrival", "title": "自作", "body": "本文"}
    return client.post("/templates", json=body | fields)


def list_templates(client):
    return read_json(client.get("/templates"))["items"]


def list_titles_in_use(client):
    return {template["title"] for template in list_templates(client) if template["inUse"]}


def test_seeding_puts_first_arrival_and_departure_template_in_use(client, built_ins):
    assert [template["title"] for template in built_ins] == [item["title"] for item in BUILT_INS]
    assert list_titles_in_use(client) == {"入室", "退室"}


def test_second_seeding_keeps_edits_and_adds_nothing(client, built_ins):
    read_json(client.patch(f"/templates/{built_ins[0]['id']}", json={"body": "編集済み"}))

    templates = read_json(client.post("/templates/built-in", json={"items": BUILT_INS}))["items"]

    assert templates == [built_ins[0] | {"body": "編集済み"}, *built_ins[1:]]


def test_built_in_template_cannot_be_deleted(client, built_ins):
    assert get_error(client.delete(f"/templates/{built_ins[3]['id']}")) == (409, "built_in_template", None)
    assert list_templates(client) == built_ins


def test_built_in_template_keeps_its_category(client, built_ins):
    response = client.patch(f"/templates/{built_ins[0]['id']}", json={"category": "praise"})

    assert get_error(response) == (409, "built_in_template", "category")


@pytest.mark.parametrize(("index", "expected"), [(0, "入室"), (1, "入室とポイント")])
def test_selecting_template_replaces_the_one_in_use(client, built_ins, index, expected):
    read_json(client.patch(f"/templates/{built_ins[index]['id']}", json={"inUse": True}))

    assert list_titles_in_use(client) == {expected, "退室"}


@pytest.mark.parametrize(
    ("method", "body"), [("DELETE", None), ("PATCH", {"inUse": False}), ("PATCH", {"category": "departure"})]
)
def test_first_built_in_takes_over_from_withdrawn_template(client, built_ins, method, body):
    template = read_json(post_template(client, inUse=True), 201)
    assert list_titles_in_use(client) == {"自作", "退室"}

    assert client.request(method, f"/templates/{template['id']}", json=body).is_success
    assert list_titles_in_use(client) == {"入室", "退室"}


def test_praise_template_cannot_be_in_use(client):
    assert get_error(post_template(client, category="praise", inUse=True)) == (422, "invalid_value", "inUse")


def test_resent_create_does_not_restore_deleted_template(client):
    template = read_json(post_template(client), 201)
    client.delete(f"/templates/{template['id']}")

    assert read_json(post_template(client, id=template["id"])) is None
    assert list_templates(client) == []
