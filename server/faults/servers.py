"""Two server processes that share one database."""

import os
import secrets
import signal
from contextlib import ExitStack
from pathlib import Path
from typing import Self

from benchmarks.server_process import ServerProcess, run_server

SERVER_INDEXES = (0, 1)


def get_from_address(index: int) -> str:
    """The local part shows which process sent a mail. The Message-ID uses only the domain."""
    return f"server{index}@example.com"


class ServerPair:
    def __init__(self, database_url: str, smtp_port: int, log_directory: Path) -> None:
        self._database_url = database_url
        self._settings = {"JWT_SECRET": secrets.token_hex(32), "SMTP_PORT": str(smtp_port)}
        self._log_directory = log_directory
        self._stacks = {index: ExitStack() for index in SERVER_INDEXES}
        self.processes: dict[int, ServerProcess] = {}

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        for stack in self._stacks.values():
            stack.close()

    def start(self, index: int) -> None:
        settings = self._settings | {"MAIL_FROM_ADDRESS": get_from_address(index)}
        server = run_server(self._database_url, settings, self._log_directory / f"server{index}.log")
        self.processes[index] = self._stacks[index].enter_context(server)

    def kill(self, index: int) -> None:
        """The dead process stays in `processes`, so clients keep trying its address."""
        os.kill(self.processes[index].pid, signal.SIGKILL)
        self._stacks[index].close()
