"""Creates and drops the databases that development and tests use."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from kitayo.core.database import CONNECT_TIMEOUT_SECONDS
from kitayo.migrations import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost/kitayo_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def _execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Execute `statement` in the maintenance database, with {} replaced by database_url's database name."""
    name = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(statement.format(name))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        _execute_on_server(database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"))
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, and drop it afterwards."""
    url = make_url(get_database_url()).set(database=f"kitayo_temporary_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        _execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
