"""Turns an uploaded file into a header and numbered records."""

import csv
import io
import math
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from charset_normalizer import from_bytes

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.datasets.fields import MAX_COLUMN_COUNT, CsvField, recognize_headers

DELIMITERS = (",", "\t", ";")
HEADER_SEARCH_RECORD_COUNT = 30
# The width of an Excel sheet. Columns after MAX_COLUMN_COUNT are ignored.
MAX_RECORD_WIDTH = 16_384
# The ZIP container of .xlsx and .numbers, and the compound file of .xls.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# In order of preference. Each codec consumes a byte order mark.
CODECS = {"utf_8": "utf_8_sig", "utf_16": "utf_16", "cp932": "cp932"}


class Record(NamedTuple):
    number: int
    """The row number that a spreadsheet shows: empty rows count, line breaks inside a cell do not."""
    cells: list[str]


@dataclass(frozen=True)
class CsvFile:
    content: bytes
    encoding: str
    delimiter: str
    header: Record

    def read_records(self) -> Iterator[Record]:
        """Yield the non-empty records below the header, skipping repetitions of the header."""
        for record in _read_records(self.content, self.encoding, self.delimiter):
            if record.number > self.header.number and record.cells != self.header.cells:
                yield record


def parse_csv_file(content: bytes, fields: Sequence[CsvField]) -> CsvFile:
    """Detect the encoding, the delimiter and the header of a file whose columns carry `fields`."""
    encoding = _detect_encoding(content)
    samples = {delimiter: _read_sample(content, encoding, delimiter) for delimiter in DELIMITERS}
    delimiter = max(DELIMITERS, key=lambda candidate: _score_sample(samples[candidate], fields))
    sample = samples[delimiter]
    if not sample:
        # Raises the syntax error, if that is why the sample is empty.
        next(_read_records(content, encoding, delimiter), None)
        raise InvalidInputError(ErrorCode.CSV_EMPTY, "file has no header row", field="file")
    return CsvFile(content, encoding, delimiter, _find_header(sample, fields))


def _detect_encoding(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise InvalidInputError(ErrorCode.CSV_IS_WORKBOOK, "file is a workbook, not CSV text", field="file")
    # Unrestricted detection reads short cp932 files as Korean, and its ranking reads UTF-8 "é" as cp932.
    matches = from_bytes(content, cp_isolation=list(CODECS), threshold=math.inf, preemptive_behaviour=False)
    valid_encodings = {encoding for match in matches for encoding in match.could_be_from_charset}
    for encoding in CODECS:
        if encoding in valid_encodings:
            return encoding
    raise InvalidInputError(
        ErrorCode.CSV_ENCODING_UNSUPPORTED, "file is not UTF-8, cp932 or UTF-16 text", field="file"
    )


def _read_records(content: bytes, encoding: str, delimiter: str) -> Iterator[Record]:
    text = io.TextIOWrapper(io.BytesIO(content), encoding=CODECS[encoding], newline="")
    number = 0
    try:
        # Without `strict`, one unclosed quote turns all later rows into a single cell.
        reader = csv.reader(text, delimiter=delimiter, skipinitialspace=True, strict=True)
        for number, cells in enumerate(reader, start=1):
            if len(cells) > MAX_RECORD_WIDTH:
                message = f"row {number} has {len(cells)} cells; the limit is {MAX_RECORD_WIDTH}"
                raise InvalidInputError(ErrorCode.CSV_TOO_WIDE, message, field=f"rows.{number}")
            if "".join(cells).strip():
                yield Record(number, cells)
    except csv.Error as error:
        raise InvalidInputError(
            ErrorCode.CSV_MALFORMED, f"row {number + 1} is not valid CSV: {error}", field=f"rows.{number + 1}"
        ) from error


def _read_sample(content: bytes, encoding: str, delimiter: str) -> list[Record]:
    sample: list[Record] = []
    # A wrong delimiter makes quoted cells malformed. The full read reports real syntax errors.
    with suppress(InvalidInputError):
        sample.extend(islice(_read_records(content, encoding, delimiter), HEADER_SEARCH_RECORD_COUNT))
    return sample


def _score_sample(sample: list[Record], fields: Sequence[CsvField]) -> tuple[int, int]:
    """Rank a delimiter by recognized headers, then by the records that it splits to one width."""
    recognized_count = max((_count_recognized_headers(record, fields) for record in sample), default=0)
    width_counts = Counter(len(record.cells) for record in sample if len(record.cells) > 1)
    return recognized_count, max(width_counts.values(), default=0)


def _find_header(sample: list[Record], fields: Sequence[CsvField]) -> Record:
    """Return the first record with the most recognized headers. A title is narrower than the table."""
    table_width = max(map(_count_filled_cells, sample))

    def score_record(record: Record) -> tuple[int, bool]:
        recognized_count = _count_recognized_headers(record, fields)
        is_wide = _count_filled_cells(record) * 2 > table_width
        return (recognized_count if is_wide or recognized_count > 1 else 0), is_wide

    return max(sample, key=score_record)


def _count_recognized_headers(record: Record, fields: Sequence[CsvField]) -> int:
    return sum(field is not None for field in recognize_headers(record.cells[:MAX_COLUMN_COUNT], fields))


def _count_filled_cells(record: Record) -> int:
    return sum(bool(cell.strip()) for cell in record.cells)
