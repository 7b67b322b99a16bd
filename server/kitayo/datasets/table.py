"""A file's records, addressed by field."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from typing import TypeVar

from kitayo.datasets.fields import CsvField
from kitayo.datasets.parser import CsvFile, Record
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.writer import unescape_cell

T = TypeVar("T")

SPREADSHEET_ERRORS = frozenset(
    {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!"}
)


class Row:
    __slots__ = ("_cells", "_indexes", "_width", "number")

    def __init__(self, record: Record, indexes: Mapping[CsvField, list[int]], width: int) -> None:
        self.number, self._cells = record
        self._indexes = indexes
        self._width = width

    def validate_shape(self) -> None:
        """Refuse a row whose cells are shifted by an unquoted delimiter."""
        if len(self._cells) > self._width and "".join(self._cells[self._width :]).strip():
            raise InvalidRowError(RowErrorCode.TOO_MANY_CELLS)

    def read_text(self, field: CsvField) -> str:
        """Return the trimmed text of `field`, which is empty when the file has no such column."""
        indexes = self._indexes.get(field)
        if indexes is None:
            return ""
        if len(indexes) == 1:
            return self._read_cell(indexes[0])
        return " ".join(filter(None, map(self._read_cell, indexes)))

    def _read_cell(self, index: int) -> str:
        return unescape_cell(self._cells[index].strip()) if index < len(self._cells) else ""

    def parse_optional(self, field: CsvField, parse_cell: Callable[[str], T]) -> T | None:
        text = self.read_text(field)
        if not text:
            return None
        if text in SPREADSHEET_ERRORS:
            raise InvalidRowError(RowErrorCode.SPREADSHEET_ERROR, field)
        try:
            return parse_cell(text)
        except InvalidRowError as error:
            raise InvalidRowError(error.code, field) from None

    def parse_required(self, field: CsvField, parse_cell: Callable[[str], T]) -> T:
        value = self.parse_optional(field, parse_cell)
        if value is None:
            raise InvalidRowError(RowErrorCode.REQUIRED, field)
        return value


class Table:
    """Reads the file again on each iteration, so that no caller has to keep all rows in memory."""

    def __init__(self, file: CsvFile, column_fields: Sequence[CsvField | None]) -> None:
        self._file = file
        self._indexes: dict[CsvField, list[int]] = {}
        for index, field in enumerate(column_fields):
            if field is not None:
                self._indexes.setdefault(field, []).append(index)

    def has_column(self, field: CsvField) -> bool:
        return field in self._indexes

    def read_rows(self) -> Iterator[Row]:
        width = len(self._file.header.cells)
        for record in self._file.read_records():
            yield Row(record, self._indexes, width)
