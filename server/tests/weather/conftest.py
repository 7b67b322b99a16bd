import pytest

from dev.settings import create_dev_settings


@pytest.fixture
def settings(database_url, feed_server):
    return create_dev_settings(database_url, weather_feed_url=f"{feed_server.url}/{{office}}.json")
