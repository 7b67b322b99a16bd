"""Decides which student the rows of a students file describe."""

from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from kitayo.datasets.cells import parse_name, parse_student_no
from kitayo.datasets.fields import CsvField
from kitayo.datasets.job import ImportJob, RowGroups
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.student_index import IndexedStudent, StudentIndex, create_cached_key, read_name_key
from kitayo.datasets.table import Row


class Unnumbered(NamedTuple):
    name_key: str


class MatchedRows(NamedTuple):
    rows: list[Row]
    student_no: str | None
    stored_id: UUID | None
    """None for a new student."""


def _read_group_key(row: Row) -> str | Unnumbered:
    student_no = row.parse_optional(CsvField.STUDENT_NO, parse_student_no)
    return student_no or Unnumbered(create_cached_key(row.parse_required(CsvField.NAME, parse_name)))


class RosterMatcher:
    """Keeps the roster's rule: numbers are unique, and students who share a name each have a number."""

    def __init__(self, job: ImportJob) -> None:
        self._job = job
        self._index = StudentIndex(job.session, job.school.id)
        self._groups = RowGroups(job, _read_group_key)
        self._number_counts_by_name = self._count_numbers_of_unnumbered_names()
        self._matched_ids: set[UUID] = set()

    def _count_numbers_of_unnumbered_names(self) -> Counter[str]:
        """Count the numbers that the file gives to each name that also occurs without a number."""
        keys = self._groups.row_counts
        names = {key.name_key for key in keys if isinstance(key, Unnumbered)}
        has_numbers = len(names) < len(keys)
        names.update(self._index.unnumbered_by_name)
        if not names or not has_numbers:
            return Counter()
        numbered_names = {
            (key, name_key)
            for key, row in self._groups.read_keyed_rows()
            if isinstance(key, str) and (name_key := read_name_key(row)) in names
        }
        return Counter(name_key for _, name_key in numbered_names)

    def match_students(self) -> Iterator[MatchedRows]:
        for key, rows in self._groups:
            try:
                if isinstance(key, Unnumbered):
                    stored = self._match_unnumbered(key.name_key, rows)
                    student_no = None
                else:
                    stored = self._index.find_by_number(key, self._groups.row_counts)
                    rows, name_key = self._keep_one_name(rows, stored)
                    stored = self._match_numbered(name_key, stored)
                    student_no = key
                if stored is None:
                    yield MatchedRows(rows, student_no, None)
                else:
                    self._mark_matched(stored)
                    yield MatchedRows(rows, stored.student_no or student_no, stored.id)
            except InvalidRowError as error:
                for row in rows:
                    self._job.report.add_error(row.number, error)

    def _match_unnumbered(self, name_key: str, rows: list[Row]) -> IndexedStudent | None:
        stored = self._index.find_by_name(name_key)
        descriptions = {
            tuple(create_cached_key(row.read_text(field)) for field in (CsvField.READING, CsvField.GRADE))
            for row in rows
        }
        if len(descriptions) > 1 or name_key in self._number_counts_by_name:
            raise InvalidRowError(RowErrorCode.DUPLICATE_NAME, CsvField.NAME)
        return stored

    def _keep_one_name(self, rows: list[Row], stored: IndexedStudent | None) -> tuple[list[Row], str]:
        """Of rows that give one number to several names, keep the stored name's, or else the first's."""
        name_keys = [read_name_key(row) for row in rows]
        if len(rows) == 1:
            return rows, name_keys[0]
        if stored is not None and stored.name_key in name_keys:
            kept_key = stored.name_key
        else:
            kept_key = next(filter(None, name_keys), "")
        kept_rows = []
        for row, name_key in zip(rows, name_keys, strict=True):
            if name_key in (kept_key, ""):
                kept_rows.append(row)
            else:
                error = InvalidRowError(RowErrorCode.DUPLICATE_STUDENT_NO, CsvField.STUDENT_NO)
                self._job.report.add_error(row.number, error)
        return kept_rows, kept_key

    def _match_numbered(self, name_key: str, stored: IndexedStudent | None) -> IndexedStudent | None:
        unnumbered_namesake = self._index.unnumbered_by_name.get(name_key)
        if unnumbered_namesake is None:
            return stored
        if stored is not None:
            raise InvalidRowError(RowErrorCode.DUPLICATE_NAME, CsvField.NAME)
        if self._number_counts_by_name[name_key] > 1:
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_STUDENT, CsvField.NAME)
        return unnumbered_namesake

    def _mark_matched(self, stored: IndexedStudent) -> None:
        if stored.id in self._matched_ids:
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_STUDENT, CsvField.NAME)
        self._matched_ids.add(stored.id)
