from uuid import uuid4

from sqlalchemy import func, select

from kitayo.mail.models import Delivery, Message
from tests.support import create_student, read_json

MONDAY_AT_FIVE = [{"weekday": 1, "startTime": "17:00"}]


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def list_deliveries(session, kind=None):
    statement = select(Delivery).join(Message).order_by(Delivery.occurred_at, Delivery.email)
    if kind is not None:
        statement = statement.where(Message.kind == kind)
    return session.scalars(statement.execution_options(populate_existing=True)).all()


def create_expected_student(client, name="山田 太郎", **fields):
    """Create a student who is expected at 17:00 on the day of START_TIME."""
    return create_student(client, name, expectedDays=MONDAY_AT_FIVE, **fields)


def get_today(client):
    return read_json(client.get("/today"))


def get_names(entries):
    return [entry["name"] for entry in entries]


def close_school(client, day="2027-01-18"):
    midnight = f"{day}T00:00:00+09:00"
    item = {"title": "休校", "start": midnight, "end": midnight, "allDay": True, "closed": True}
    read_json(client.post("/schedule", json={"id": str(uuid4()), **item}), 201)
