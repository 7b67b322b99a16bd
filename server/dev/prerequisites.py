"""Turns a failure to reach PostgreSQL into one line that says what to do."""

import getpass

import psycopg

URL_HINT = "set DATABASE_URL to postgresql://USER:PASSWORD@HOST/kitayo_dev"


def describe_database_error(error: psycopg.Error) -> str:
    # A failed connection has no SQLSTATE, only the server's or libpq's text.
    detail = str(error).splitlines()[0]
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return 'The PostgreSQL role cannot create databases. As a superuser, run: ALTER ROLE "NAME" CREATEDB'
    if "role" in detail and "does not exist" in detail:
        command = f"sudo -u postgres createuser --createdb {getpass.getuser()}"
        return f"The PostgreSQL role does not exist. Run `{command}`, or {URL_HINT}."
    if "password" in detail or "authentication" in detail:
        return f"PostgreSQL refused the login. Create a role with CREATEDB and a password, and {URL_HINT}."
    if isinstance(error, psycopg.OperationalError):
        return f"PostgreSQL is not reachable. Start it, or {URL_HINT}. Cause: {detail}"
    return f"DATABASE_URL is unusable; {URL_HINT}. Cause: {detail}"
