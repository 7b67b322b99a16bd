from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import delete

from kitayo.points.models import PointEntry, PointKind
from kitayo.points.totals import recompute_points_totals
from tests.points.support import add_points
from tests.support import START_TIME, create_student, get_student, wait_for_lock_waiter


def import_entry(session, school, student, amount):
    session.add(
        PointEntry(
            school_id=school.id,
            student_id=UUID(student["id"]),
            amount=amount,
            reason="",
            kind=PointKind.IMPORT,
            at=START_TIME,
        )
    )
    recompute_points_totals(session, school.id)


def test_total_includes_entry_committed_while_waiting_for_lock(client, school, session_factory):
    student = create_student(client)

    def import_in_new_transaction():
        with session_factory.begin() as second_session:
            import_entry(second_session, school, student, 7)

    with ThreadPoolExecutor() as executor:
        with session_factory.begin() as first_session:
            import_entry(first_session, school, student, 5)
            second_import = executor.submit(import_in_new_transaction)
            wait_for_lock_waiter(session_factory)
        second_import.result()

    assert get_student(client, student)["pointsTotal"] == 12


def test_concurrent_adds_and_deletes_keep_total_equal_to_sum(client):
    student = create_student(client)
    entry_ids = [add_points(client, student, 100)["id"] for _ in range(5)]

    with ThreadPoolExecutor(8) as executor:
        deletes = executor.map(lambda entry_id: client.delete(f"/points/{entry_id}"), entry_ids * 2)
        list(executor.map(lambda amount: add_points(client, student, amount), range(1, 21)))

    assert sorted(response.status_code for response in deletes) == [204] * 5 + [404] * 5
    assert get_student(client, student)["pointsTotal"] == sum(range(1, 21))


def test_recomputing_a_school_zeroes_its_students_without_entries(client, other_client, school, session):
    student, other_student = create_student(client), create_student(other_client)
    add_points(client, student, 5)
    add_points(other_client, other_student, 3)

    session.execute(delete(PointEntry))
    recompute_points_totals(session, school.id)
    session.commit()

    assert get_student(client, student)["pointsTotal"] == 0
    assert get_student(other_client, other_student)["pointsTotal"] == 3
