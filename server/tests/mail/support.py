from uuid import uuid4

from tests.support import read_json, wait_until

ALL = {"type": "all"}


def post_message(client, **fields):
    body = {"id": str(uuid4()), "kind": "broadcast", "subject": "お知らせ", "body": "本文", "audience": ALL}
    return client.post("/messages", json=body | fields)


def send_message(client, **fields):
    return read_json(post_message(client, **fields), 201)


def list_messages(client, **parameters):
    return read_json(client.get("/messages", params=parameters))["items"]


def list_deliveries(client, message=None, **parameters):
    """List the deliveries of `message`, or else of the newest message."""
    message = message or list_messages(client)[0]
    return read_json(client.get(f"/messages/{message['id']}/deliveries", params=parameters))["items"]


def get_counts(client, message):
    """Return the message's non-zero delivery counts by status."""
    counts = read_json(client.get(f"/messages/{message['id']}"))["counts"]
    return {status: count for status, count in counts.items() if count}


def wait_for_counts(client, message, **expected):
    wait_until(lambda: get_counts(client, message) == expected)


def list_alerts(client):
    return read_json(client.get("/alerts"))["items"]


def update_guardian(client, student, **changes):
    """Change the student's first guardian."""
    first, *others = student["guardians"]
    read_json(client.patch(f"/students/{student['id']}", json={"guardians": [first | changes, *others]}))
