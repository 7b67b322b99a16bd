from uuid import uuid4

import pytest

from kitayo.mail.worker import MailWorker
from kitayo.students.models import Guardian, Student


@pytest.fixture
def run_worker(session_factory, sink, clock):
    """A function that runs maintenance and then empties the queue, in the test's thread."""
    transport = sink.create_transport()
    worker = MailWorker(session_factory, transport, clock, connection_count=1)
    connection = transport.create_connection()

    def run():
        worker.run_maintenance()
        worker.drain_queue(connection)

    yield run
    connection.close()


@pytest.fixture
def add_students(session, school, clock):
    """A function that adds students with one guardian each, and returns the guardians' addresses."""

    def add(count):
        addresses = [f"guardian{index}@example.jp" for index in range(count)]
        for index, address in enumerate(addresses):
            guardians = [Guardian(id=uuid4(), name="保護者", email=address)]
            name = f"生徒 {index:03}"
            session.add(Student(school_id=school.id, name=name, created_at=clock.now(), guardians=guardians))
        session.commit()
        return addresses

    return add
