"""Sends a CSV file."""

from collections.abc import Callable, Iterator
from tempfile import SpooledTemporaryFile
from typing import IO

from fastapi.responses import StreamingResponse

CHUNK_BYTES = 256 * 1024


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(file_name: str, write_file: Callable[[IO[bytes]], None]) -> CsvResponse:
    """Stream what `write_file` writes, by way of a temporary file.

    A slow download then holds no database connection, and a failed query is an error response rather than
    a file that ends early.
    """
    file = SpooledTemporaryFile(max_size=CHUNK_BYTES)  # noqa: SIM115
    write_file(file)
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Content-Length": str(file.tell()),
    }
    return CsvResponse(_read_chunks(file), headers=headers)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
