from uuid import uuid4

from tests.support import read_json


def build_item(**fields):
    times = {"start": "2027-01-12T17:00", "end": "2027-01-12T18:20"}
    return {"id": str(uuid4()), "title": "中2 数学", **times, **fields}


def create_item(client, **fields):
    return read_json(client.post("/schedule", json=build_item(**fields)), 201)


def list_items(client, first_day="2027-01-01", last_day="2027-12-31"):
    return read_json(client.get("/schedule", params={"from": first_day, "to": last_day}))["items"]
