from dev.demo import seed_demo_school
from kitayo.auth.service import find_operator
from kitayo.mail.models import DeliveryStatus
from tests.mail.support import list_messages


def test_first_outbox_page_of_demo_school_shows_every_status(create_client, session, clock):
    client = create_client("demo@example.com", school_name=None)
    seed_demo_school(session, find_operator(session, "demo@example.com"), clock.now())
    session.commit()

    assert {message["status"] for message in list_messages(client)} == set(DeliveryStatus)
