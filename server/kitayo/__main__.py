"""The command line: python -m kitayo COMMAND."""

import argparse
import gc
import getpass
import sys

import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from kitayo.app import create_app
from kitayo.auth.schemas import AccountEmail, NewPassword
from kitayo.auth.service import create_operator
from kitayo.core.clock import SystemClock
from kitayo.core.database import create_database_engine, create_session_factory
from kitayo.core.errors import DomainError
from kitayo.core.logs import configure_logging
from kitayo.core.settings import AccountSettings, DatabaseSettings, Settings
from kitayo.migrations import is_database_current, migrate_database

SHUTDOWN_TIMEOUT_SECONDS = 10
# uvicorn's default buffers 16 MB for a client that has not authenticated. The largest frame holds a token.
MAX_WEBSOCKET_FRAME_BYTES = 8 * 1024


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m kitayo", description="The Kitayo server.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="create or upgrade the database schema")
    create_command = commands.add_parser(
        "create-operator", help="create an account; prompts for the password or reads it from standard input"
    )
    create_command.add_argument("email")
    serve_command = commands.add_parser("serve", help="run the API and the mail worker")
    serve_command.add_argument("--host", default="127.0.0.1")
    serve_command.add_argument("--port", type=int, default=8000)
    return parser.parse_args()


def require_current_schema(database_url: str) -> None:
    if not is_database_current(database_url):
        sys.exit("The database schema is not current. Run: python -m kitayo migrate")


def read_password() -> str:
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass.getpass("Password: ")
    if getpass.getpass("Repeat password: ") != password:
        sys.exit("The passwords differ.")
    return password


def run_migrate() -> None:
    migrate_database(DatabaseSettings().database_url)
    print("The database schema is current.")


def run_create_operator(email: str) -> None:
    settings = AccountSettings()
    email = TypeAdapter(AccountEmail).validate_python(email)
    require_current_schema(settings.database_url)
    password = TypeAdapter(NewPassword).validate_python(read_password())
    with create_session_factory(create_database_engine(settings.database_url)).begin() as session:
        create_operator(session, settings, email, password, SystemClock().now())
    print(f"Created operator {email}.")


def run_serve(host: str, port: int) -> None:
    settings = Settings()
    require_current_schema(settings.database_url)
    configure_logging()
    app = create_app(settings)
    # Otherwise every full garbage collection rescans the objects created at import, which doubles the time
    # of a large roster's response.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def describe_validation_error(error: ValidationError) -> str:
    """Return one line per invalid value. A settings error is prefixed with the variable's name."""
    return "\n".join(
        ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
        for detail in error.errors()
    )


def main() -> None:
    arguments = parse_arguments()
    try:
        match arguments.command:
            case "migrate":
                run_migrate()
            case "create-operator":
                run_create_operator(arguments.email)
            case "serve":
                run_serve(arguments.host, arguments.port)
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except DomainError as error:
        sys.exit(error.message)
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {str(error.orig).splitlines()[0]}")


if __name__ == "__main__":
    main()
