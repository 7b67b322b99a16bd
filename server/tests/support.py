"""Helpers shared by the tests."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

from sqlalchemy import text

SERVER_DIRECTORY = Path(__file__).parents[1]
PASSWORD = "correct-horse-battery"
PIN = "1234"
WAIT_TIMEOUT_SECONDS = 60


def parse_jst(value):
    """Parse "2027-01-11 16:00" as Japan Standard Time."""
    return datetime.fromisoformat(f"{value}+09:00").astimezone(UTC)


# A Monday that is not a public holiday.
START_TIME = parse_jst("2027-01-18 16:00")


def wait_until(predicate):
    """Poll `predicate` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate was false for {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)
    return result


def wait_for_lock_waiter(session_factory):
    """Return once a transaction in the test's database is waiting for a lock."""
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def count_lock_waiters():
        with session_factory() as session:
            return session.scalar(query)

    wait_until(count_lock_waiters)


def terminate_listener_connections(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def get_error(response):
    """Return (status, code, field) of an error response."""
    body = response.json()
    return response.status_code, body.get("code"), body.get("field")


def create_student(client, name="山田 太郎", *, emails=(), **fields):
    """Create a student through the API, with one guardian for each of `emails`."""
    guardians = [{"name": "保護者", "email": email} for email in emails]
    body = {"id": str(uuid4()), "name": name, "guardians": guardians, **fields}
    return read_json(client.post("/students", json=body), 201)


def get_student(client, student):
    return read_json(client.get(f"/students/{student['id']}"))


def post_event(client, student, event_type="arrive", at=START_TIME, **fields):
    body = {
        "id": str(uuid4()),
        "studentId": student["id"],
        "type": event_type,
        "at": at.isoformat(),
        **fields,
    }
    return client.post("/events", json=body)


def record_event(client, student, event_type="arrive", at=START_TIME, **fields):
    """Post an event that must be accepted, and return it."""
    return read_json(post_event(client, student, event_type, at, **fields), 201)["event"]


def run_concurrently(*functions):
    """Call each function in a thread of its own, starting together, and return the results in order."""
    barrier = threading.Barrier(len(functions))

    def call(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call, functions))
