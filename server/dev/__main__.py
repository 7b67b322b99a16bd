"""The development server: the API with a demo school, an SMTP sink and control routes for tests."""

import argparse
import logging
import signal
import socket
import sys
from contextlib import ExitStack

import psycopg
import uvicorn
from alembic.util import CommandError

from dev.app import create_dev_app
from dev.database import create_temporary_database, get_database_url, prepare_database
from dev.demo import DEMO_EMAIL, DEMO_PASSWORD, DEMO_PIN, NEW_EMAIL, seed_logins
from dev.prerequisites import describe_database_error
from dev.smtp_sink import SmtpSink, print_mail

SHUTDOWN_TIMEOUT_SECONDS = 3


class DevServer(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        print(
            f"Server ready at http://{self.config.host}:{self.config.port}. Sign in as {DEMO_EMAIL} (PIN "
            f"{DEMO_PIN}) or {NEW_EMAIL} (no school) with the password {DEMO_PASSWORD}.",
            flush=True,
        )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def bind_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}. Stop the program that uses this port.")


def open_database(stack: ExitStack, *, is_temporary: bool) -> str:
    database_url = get_database_url()
    try:
        if is_temporary:
            return stack.enter_context(create_temporary_database())
        prepare_database(database_url)
    except psycopg.Error as error:
        sys.exit(describe_database_error(error))
    except CommandError:
        sys.exit("The database has a schema from another branch. Drop it with dropdb and start again.")
    return database_url


def exit_once(*_: object) -> None:
    """Unwind the stack. Later signals are ignored, so that they cannot interrupt the cleanup."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.WARNING)
    # uvicorn replaces these handlers while it serves, and raises the signal again after its shutdown.
    signal.signal(signal.SIGINT, exit_once)
    signal.signal(signal.SIGTERM, exit_once)
    with ExitStack() as stack:
        server_socket = stack.enter_context(bind_socket(arguments.host, arguments.port))
        database_url = open_database(stack, is_temporary=arguments.temporary_database)
        sink = stack.enter_context(SmtpSink(on_mail=print_mail))
        app = create_dev_app(database_url, sink)
        with app.state.session_factory.begin() as session:
            seed_logins(session, app.state.settings, app.state.clock.now())
        config = uvicorn.Config(
            app,
            host=arguments.host,
            port=server_socket.getsockname()[1],
            log_config=None,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        DevServer(config).run([server_socket])


if __name__ == "__main__":
    main()
