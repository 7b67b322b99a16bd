"""Finds the stored student that a row refers to."""

from collections.abc import Container
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kitayo.core.text import create_matching_key
from kitayo.datasets.bulk import BATCH_SIZE
from kitayo.datasets.cells import parse_name, parse_student_no
from kitayo.datasets.fields import CsvField
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.table import Row
from kitayo.students.models import Student

# Names, grades and readings repeat from row to row.
create_cached_key = lru_cache(maxsize=16384)(create_matching_key)


class IndexedStudent(NamedTuple):
    id: UUID
    student_no: str | None
    name_key: str


def read_name_key(row: Row) -> str:
    return create_cached_key(row.read_text(CsvField.NAME))


class StudentIndex:
    def __init__(self, session: Session, school_id: UUID) -> None:
        self._by_number: dict[str, IndexedStudent] = {}
        self._by_unpadded_number: dict[str, list[IndexedStudent]] = {}
        self._by_name: dict[str, IndexedStudent] = {}
        self._shared_names: set[str] = set()
        # Students who share a name all have a number, so these names are unique in the school.
        self.unnumbered_by_name: dict[str, IndexedStudent] = {}
        statement = select(Student.id, Student.student_no, Student.name_key).where(
            Student.school_id == school_id
        )
        for columns in session.execute(statement.execution_options(yield_per=BATCH_SIZE)):
            self._add_student(IndexedStudent(*columns))

    def _add_student(self, student: IndexedStudent) -> None:
        if self._by_name.setdefault(student.name_key, student) is not student:
            self._shared_names.add(student.name_key)
        if student.student_no is None:
            self.unnumbered_by_name[student.name_key] = student
            return
        self._by_number[student.student_no] = student
        if student.student_no.startswith("0") and student.student_no.isdigit():
            self._by_unpadded_number.setdefault(student.student_no.lstrip("0") or "0", []).append(student)

    def find_by_number(
        self, student_no: str, claimed_numbers: Container[object] = ()
    ) -> IndexedStudent | None:
        """Excel drops leading zeros, so 12 finds 0012 unless 12 exists or 0012 is in `claimed_numbers`."""
        if student := self._by_number.get(student_no):
            return student
        candidates = [
            candidate
            for candidate in self._by_unpadded_number.get(student_no, ())
            if candidate.student_no not in claimed_numbers
        ]
        if len(candidates) > 1:
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_STUDENT, CsvField.STUDENT_NO)
        return candidates[0] if candidates else None

    def find_by_name(self, name_key: str) -> IndexedStudent | None:
        if name_key in self._shared_names:
            raise InvalidRowError(RowErrorCode.AMBIGUOUS_STUDENT, CsvField.NAME)
        return self._by_name.get(name_key)

    def match_row(self, row: Row) -> UUID:
        """Return the id of the row's student, for the datasets that cannot create or rename one."""
        student_no = row.parse_optional(CsvField.STUDENT_NO, parse_student_no)
        name_key = read_name_key(row)
        if student_no is not None:
            student = self.find_by_number(student_no) or self.unnumbered_by_name.get(name_key)
        elif name_key:
            student = self.find_by_name(create_cached_key(row.parse_required(CsvField.NAME, parse_name)))
        else:
            raise InvalidRowError(RowErrorCode.REQUIRED, CsvField.STUDENT_NO)
        if student is None:
            field = CsvField.NAME if student_no is None else CsvField.STUDENT_NO
            raise InvalidRowError(RowErrorCode.STUDENT_NOT_FOUND, field)
        if name_key and name_key != student.name_key:
            raise InvalidRowError(RowErrorCode.NAME_MISMATCH, CsvField.NAME)
        return student.id
