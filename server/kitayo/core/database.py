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
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c jit=off {server_options}",
        },
    )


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
