from uuid import uuid4

from tests.support import START_TIME, read_json


def post_points(client, student, amount, at=START_TIME, **fields):
    body = {"id": str(uuid4()), "studentId": student["id"], "amount": amount, "at": at.isoformat(), **fields}
    return client.post("/points", json=body)


def add_points(client, student, amount, at=START_TIME, **fields):
    """Post an entry that must be accepted, and return it."""
    return read_json(post_points(client, student, amount, at, **fields), 201)["entry"]
