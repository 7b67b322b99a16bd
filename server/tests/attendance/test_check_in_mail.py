"""From POST /events to the SMTP sink, with the mail worker running."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.support import START_TIME, create_student, record_event


@pytest.mark.parametrize("address", ["taro..y@docomo.ne.jp", "taro.@ezweb.ne.jp"])
def test_legacy_carrier_address_receives_mail(app, client, sink, address):
    with TestClient(app):
        record_event(client, create_student(client, emails=[address]))
        [mail] = sink.wait_for_mails(1)

    assert mail.to == address


def test_offline_events_are_mailed_in_tap_order_with_tap_times(app, client, clock, sink):
    student = create_student(client, emails=["mother@example.com"])
    clock.advance(hours=3)
    record_event(client, student, "arrive", START_TIME)
    record_event(client, student, "leave", START_TIME + timedelta(minutes=90))

    with TestClient(app):
        arrival, departure = sink.wait_for_mails(2)

    assert "16:00" in arrival.body
    assert "17:30" in departure.body
