import pytest
from sqlalchemy import update

from kitayo.mail.alerts import record_alert
from kitayo.mail.models import AlertCode, Delivery, DeliveryStatus
from tests.routes import cases
from tests.support import START_TIME, read_json


@pytest.fixture
def owner(create_client):
    return create_client(f"{cases.MARKER}@example.org", cases.MARKER)


@pytest.fixture
def ids(owner, session):
    ids = cases.create_rows(owner)
    session.execute(update(Delivery).values(status=DeliveryStatus.FAILED))
    record_alert(
        session, read_json(owner.get("/school"))["id"], AlertCode.MAIL_FAILED, [cases.MARKER], START_TIME
    )
    session.commit()
    return ids
