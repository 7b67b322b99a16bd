"""The declarative base, the engine and the session factory."""

import enum
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from typing import Any, cast
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

SessionFactory = sessionmaker[Session]

POOL_SIZE = 10
POOL_OVERFLOW = 30
CONNECT_TIMEOUT_SECONDS = 5
# TCP keepalives detect a peer that vanished without a FIN in 30 seconds instead of the usual two hours. On
# the client that unblocks a waiting thread, and on the server it releases the vanished process's row locks.
KEEPALIVE_SETTINGS = {"keepalives_idle": 15, "keepalives_interval": 5, "keepalives_count": 3}
CONNECTION_PARAMETERS = {"connect_timeout": CONNECT_TIMEOUT_SECONDS, **KEEPALIVE_SETTINGS}
SERVER_OPTIONS = " ".join(
    ["-c timezone=UTC -c jit=off", *(f"-c tcp_{name}={value}" for name, value in KEEPALIVE_SETTINGS.items())]
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        # Enums are stored by value as VARCHAR, so adding a member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str, *, pre_ping: bool = True, server_options: str = "") -> Engine:
    """Create a pooled engine from a plain postgresql:// URL. No connection is opened until first use."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=pre_ping,
        hide_parameters=True,
        connect_args={**CONNECTION_PARAMETERS, "options": f"{SERVER_OPTIONS} {server_options}"},
    )


def connect_without_pool(database_url: str) -> psycopg.Connection[Any]:
    """Open an autocommit connection to the database that the engine would use.

    SQLAlchemy parses the URL here too, because libpq reads a password that contains / differently.
    """
    url = make_url(database_url)
    parameters = url.translate_connect_args(username="user", database="dbname")
    return psycopg.connect(autocommit=True, **{**parameters, **url.query, **CONNECTION_PARAMETERS})


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def is_any_of(column: SQLColumnExpression[UUID | None], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like column.in_(ids), but with one array parameter, since a statement allows only 65,535."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def copy_rows(
    session: Session, table_name: str, column_names: Iterable[str], rows: Iterable[Sequence[object]]
) -> None:
    """Insert `rows` with COPY. The iteration of `rows` must not use the session."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    try:
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(row)
    except psycopg.Error as error:
        # The error handlers expect SQLAlchemy's exception classes.
        raise DBAPIError.instance(None, None, error, psycopg.Error) from error
