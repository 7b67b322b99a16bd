"""Each pytest process has its own migrated PostgreSQL database, which is emptied after every test."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import select

from dev.database import create_temporary_database
from dev.fake_clock import FakeClock
from dev.settings import create_dev_settings
from dev.smtp_sink import SmtpSink
from kitayo.app import create_app
from kitayo.auth.service import create_operator
from kitayo.auth.tokens import create_access_token
from kitayo.core.database import create_database_engine, create_session_factory
from kitayo.models import metadata
from kitayo.schools.models import School
from tests.feed_server import run_feed_server
from tests.support import PASSWORD, PIN, START_TIME, read_json

hypothesis_settings.register_profile("deterministic", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(session_factory):
    """A session separate from the app's. Commit before a request that must see its writes."""
    with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url)


@pytest.fixture
def sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def app(settings, clock, sink, session_factory):
    """The app without background work. `with TestClient(app):` runs the mail worker, listener and jobs."""
    app = create_app(settings, clock=clock, mail_transport=sink.create_transport())
    yield app
    app.state.engine.dispose()


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def create_client(app, settings, clock, session_factory):
    """A function that creates an operator, with a school unless school_name is None, and signs in."""

    def create(email, school_name="さくら学習塾"):
        with session_factory.begin() as session:
            operator = create_operator(session, settings, email, PASSWORD, clock.now())
        token = create_access_token(settings, operator, clock.now())
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        if school_name is not None:
            read_json(client.post("/school", json={"name": school_name, "kioskPin": PIN}), 201)
        return client

    return create


@pytest.fixture
def client(create_client):
    return create_client("owner@example.com")


@pytest.fixture
def other_client(create_client):
    return create_client("other@example.com", "ひまわり教室")


@pytest.fixture
def school(client, session):
    """The School row of `client`."""
    return session.scalar(select(School).where(School.id == read_json(client.get("/school"))["id"]))
