import json
from uuid import uuid4

import pytest
from sqlalchemy import make_url

from kitayo.core.notify import CHANGE_CHANNEL, NotificationListener, publish_change
from kitayo.mail.models import BounceCursor
from tests.support import terminate_listener_connections, wait_until


@pytest.fixture
def connections():
    return []


@pytest.fixture
def changes(database_url, connections):
    changes = []
    listener = NotificationListener(database_url)
    listener.subscribe(
        CHANGE_CHANNEL, lambda payload: changes.append(json.loads(payload)), lambda: connections.append(True)
    )
    with listener:
        wait_until(lambda: connections)
        yield changes


def test_only_committed_change_is_delivered(session, changes):
    publish_change(session, uuid4(), "points")
    session.rollback()
    publish_change(session, uuid4(), "schedule")
    session.commit()

    assert wait_until(lambda: changes)[0]["topic"] == "schedule"


def test_all_changes_of_transaction_are_delivered_in_order_across_flush(session, changes):
    publish_change(session, uuid4(), "points")
    session.add(BounceCursor(mailbox="INBOX"))
    session.flush()
    publish_change(session, uuid4(), "schedule")
    session.commit()

    wait_until(lambda: len(changes) == 2)
    assert [change["topic"] for change in changes] == ["points", "schedule"]


def test_change_with_many_ids_is_sent_without_ids(session, changes):
    publish_change(session, uuid4(), "students", [uuid4() for _ in range(1000)])
    session.commit()

    assert wait_until(lambda: changes)[0]["ids"] is None


def test_listener_reconnects_after_losing_its_connection(session, changes, connections):
    terminate_listener_connections(session)
    wait_until(lambda: len(connections) == 2)

    publish_change(session, uuid4(), "school")
    session.commit()

    assert wait_until(lambda: changes)[0]["topic"] == "school"


def test_listener_connects_with_url_that_only_sqlalchemy_can_parse(database_url, connections):
    url = make_url(database_url).update_query_dict({"application_name": "PLACEHOLDER"})
    # libpq refuses a % that starts no escape sequence.
    listener = NotificationListener(url.render_as_string(hide_password=False).replace("PLACEHOLDER", "100%"))
    listener.subscribe(CHANGE_CHANNEL, print, lambda: connections.append(True))

    with listener:
        assert wait_until(lambda: connections) == [True]
