"""FastAPI dependencies that give routes the objects that create_app stored in app.state."""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from kitayo.core.clock import Clock
from kitayo.core.database import SessionFactory
from kitayo.core.settings import Settings
from kitayo.core.smtp import MailTransport

# A request holds its connection between calls into the thread pool (40 threads). Without this limit, requests
# that wait for a connection could occupy every thread and block the requests that hold one.
MAX_CONCURRENT_SESSIONS = 20


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock.now()


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_mail_transport(connection: HTTPConnection) -> MailTransport:
    mail_transport: MailTransport = connection.app.state.mail_transport
    return mail_transport


AppMailTransport = Annotated[MailTransport, Depends(get_mail_transport)]
AppSettings = Annotated[Settings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


def open_session(session_factory: AppSessionFactory) -> Iterator[Session]:
    with session_factory() as session:
        yield session
        session.commit()


# scope="function" commits before the response starts. A streaming response opens its own session.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)
]
