"""One run of an import, and the ways in which an importer reads its rows."""

from collections import Counter
from collections.abc import Callable, Hashable, Iterable, Iterator
from dataclasses import dataclass, field
from datetime import datetime
from typing import Generic, TypeVar

from sqlalchemy.orm import Session

from kitayo.datasets.report import ImportReport
from kitayo.datasets.row_errors import InvalidRowError
from kitayo.datasets.table import Row, Table
from kitayo.schools.models import School

T = TypeVar("T")
KeyT = TypeVar("KeyT", bound=Hashable)


@dataclass(frozen=True)
class ImportJob:
    session: Session
    school: School
    table: Table
    now: datetime
    is_dry_run: bool
    confirmed_rename_rows: set[int]
    report: ImportReport = field(default_factory=ImportReport)

    def parse_rows(self, rows: Iterable[Row], parse_row: Callable[[Row], T]) -> Iterator[T]:
        """Yield the valid rows' values, and report the other rows."""
        for row in rows:
            try:
                row.validate_shape()
                yield parse_row(row)
            except InvalidRowError as error:
                self.report.add_error(row.number, error)


class RowGroups(Generic[KeyT]):
    """Groups rows by key in two passes.

    The first pass counts each key's rows, so the second can release a group at its last row. Memory holds
    the keys and the incomplete groups, not the file.
    """

    def __init__(self, job: ImportJob, read_key: Callable[[Row], KeyT]) -> None:
        self._job = job
        self._read_key = read_key
        self.row_counts = Counter(key for key, _ in self.read_keyed_rows(report_errors=True))

    def read_keyed_rows(self, *, report_errors: bool = False) -> Iterator[tuple[KeyT, Row]]:
        for row in self._job.table.read_rows():
            try:
                row.validate_shape()
                yield self._read_key(row), row
            except InvalidRowError as error:
                if report_errors:
                    self._job.report.add_error(row.number, error)

    def __iter__(self) -> Iterator[tuple[KeyT, list[Row]]]:
        incomplete_groups: dict[KeyT, list[Row]] = {}
        for key, row in self.read_keyed_rows():
            group = incomplete_groups.setdefault(key, [])
            group.append(row)
            if len(group) == self.row_counts[key]:
                yield key, incomplete_groups.pop(key)
