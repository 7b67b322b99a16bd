import json
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from kitayo.app import create_app
from kitayo.core.notify import MAX_IDS_PER_CHANGE, publish_change
from kitayo.mail.alerts import record_alert
from kitayo.mail.models import AlertCode
from tests.mail.support import get_counts, list_alerts, send_message
from tests.support import create_student, record_event, terminate_listener_connections


@pytest.fixture
def server(settings, clock, sink, client, session, school):
    """A second app, so that the writes of `client` reach it only through PostgreSQL."""
    with TestClient(create_app(settings, clock=clock, mail_transport=sink.create_transport())) as server:
        # A change that arrives with its ids proves that the listener has finished connecting.
        with open_socket(server, client) as socket:
            received_ids = None
            while received_ids is None:
                publish_change(session, school.id, "school", [school.id])
                session.commit()
                received_ids = receive_until(socket, topic="school")[-1]["ids"]
        yield server


@pytest.fixture
def connect(server):
    with ExitStack() as stack:
        yield lambda client: stack.enter_context(open_socket(server, client))


@contextmanager
def open_socket(server, client):
    """Open a socket and authenticate it with the token of the HTTP `client`."""
    with server.websocket_connect("/realtime") as socket:
        token = client.headers["Authorization"].removeprefix("Bearer ")
        socket.send_json({"type": "authenticate", "token": token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_until(socket, **expected):
    """Return the frames up to and including the first that has the `expected` fields."""
    frames = [socket.receive_json()]
    while not expected.items() <= frames[-1].items():
        frames.append(socket.receive_json())
    return frames


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_until(socket, type="never sent")
    return disconnect.value.code


def test_check_in_on_one_server_reaches_socket_on_another(client, connect):
    socket = connect(client)
    student = create_student(client)
    receive_until(socket, topic="students")

    record_event(client, student)

    assert receive_until(socket, topic="students")[-1] == {
        "type": "change",
        "topic": "students",
        "ids": [student["id"]],
    }


def test_change_frame_follows_delivery_becoming_sent(client, sink, connect):
    create_student(client, emails=["mother@example.jp"])
    sink.delay_seconds = 0.5
    socket = connect(client)
    message = send_message(client)

    counts = None
    while counts in (None, {"queued": 1}):
        receive_until(socket, topic="messages")
        counts = get_counts(client, message)

    assert counts == {"sent": 1}


def test_another_schools_changes_are_not_sent(client, other_client, connect):
    socket = connect(client)
    other_student = create_student(other_client)
    student = create_student(client)

    frames = receive_until(socket, topic="students")

    assert frames[-1]["ids"] == [student["id"]]
    assert other_student["id"] not in str(frames)


def test_merged_changes_beyond_id_limit_mean_every_row(client, session, school, connect):
    socket = connect(client)
    for _ in range(3):
        publish_change(session, school.id, "students", [uuid4() for _ in range(MAX_IDS_PER_CHANGE)])
    session.commit()

    assert len(receive_until(socket, topic="students", ids=None)) <= 2


def test_every_topic_is_invalidated_after_listener_reconnects(client, session, connect):
    socket = connect(client)
    terminate_listener_connections(session)

    frames = receive_until(socket, topic="schedule")

    assert {"type": "change", "topic": "students", "ids": None} in frames


def test_ping_is_answered(client, connect):
    socket = connect(client)
    socket.send_json({"type": "ping"})

    assert receive_until(socket, type="pong")[-1] == {"type": "pong"}


@pytest.mark.parametrize(
    ("frame", "expected"),
    [('{"type": "authenticate", "token": "invalid"}', 4401), ('{"type": "ping"}', 1008), ("{", 1008)],
)
def test_socket_without_valid_authentication_is_closed(server, frame, expected):
    with server.websocket_connect("/realtime") as socket:
        socket.send_text(frame)

        assert receive_close_code(socket) == expected


@pytest.mark.parametrize(
    "fields", [{"type": "\0"}, {"id": "\ud800"}, {"count": 10**30}, {"count": [[]]}], ids=ascii
)
def test_invalid_frame_closes_authenticated_socket(client, connect, fields):
    socket = connect(client)
    socket.send_text(json.dumps({"type": "acknowledge", "id": str(uuid4()), "count": 1} | fields))

    assert receive_close_code(socket) == 1008


def test_socket_is_closed_once_its_token_is_invalid(client, clock, connect):
    socket = connect(client)
    clock.advance(days=365)
    socket.send_json({"type": "ping"})

    assert receive_close_code(socket) == 4401


def test_new_alert_is_pushed(client, session, school, clock, connect):
    socket = connect(client)
    record_alert(session, school.id, AlertCode.MAIL_BOUNCED, ["蒼"], clock.now())
    session.commit()

    assert receive_until(socket, type="alert")[-1] == {"type": "alert", **list_alerts(client)[0]}


def test_alert_raised_while_offline_is_sent_on_connect_and_acknowledged(
    client, session, school, clock, connect
):
    record_alert(session, school.id, AlertCode.MAIL_FAILED, [], clock.now())
    session.commit()

    socket = connect(client)
    alert = receive_until(socket, type="alert")[-1]
    socket.send_json({"type": "acknowledge", "id": alert["id"], "count": alert["count"]})
    socket.send_json({"type": "ping"})
    receive_until(socket, type="pong")

    assert list_alerts(client) == []
