"""Imports and resets that overlap with other writes."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from kitayo.attendance.corrections import delete_event
from kitayo.datasets.schemas import Dataset, ImportOptions
from kitayo.datasets.service import import_dataset
from kitayo.students.locks import lock_students
from tests.datasets.support import reset_dataset
from tests.support import (
    START_TIME,
    create_student,
    get_student,
    read_json,
    record_event,
    wait_for_lock_waiter,
)


@pytest.mark.parametrize("dataset", ["attendance", "points", "students"])
def test_reset_and_event_deletion_do_not_deadlock(client, school, session_factory, dataset):
    student = create_student(client)
    event = record_event(client, student)

    with ThreadPoolExecutor() as executor:
        with session_factory.begin() as session:
            lock_students(session, school.id, [UUID(student["id"])])
            reset = executor.submit(reset_dataset, client, dataset)
            wait_for_lock_waiter(session_factory)
            delete_event(session, school, UUID(event["id"]), START_TIME)
        counts = reset.result()

    assert (counts["attendance"], counts["points"]) == (0, 0)


def test_expected_days_are_set_only_after_a_running_import(client, school, session_factory):
    student = create_student(client, "A")
    days = [{"weekday": 1, "startTime": "17:00"}]
    body = {"studentIds": [student["id"]], "expectedDays": days}

    with ThreadPoolExecutor() as executor:
        with session_factory.begin() as session:
            # Like an import before its last step, a dry run has read the student without locking the row.
            content = b"name,grade\nA,5"
            import_dataset(
                session, school, Dataset.STUDENTS, content, ImportOptions(), START_TIME, is_dry_run=True
            )
            update = executor.submit(client.put, "/students/expected-days", json=body)
            wait_for_lock_waiter(session_factory)
        read_json(update.result())

    assert get_student(client, student)["expectedDays"] == days
