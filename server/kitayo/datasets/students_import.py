"""Creates and updates students, with their guardians, from a students file."""

import json
from collections.abc import Callable, Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from kitayo.core.database import is_any_of
from kitayo.datasets.bulk import BulkWriter, split_into_batches
from kitayo.datasets.cells import create_text_parser, parse_boolean, parse_name
from kitayo.datasets.expected_days import parse_expected_days
from kitayo.datasets.fields import CsvField
from kitayo.datasets.guardians import GuardianImporter, GuardianRow, parse_guardian
from kitayo.datasets.job import ImportJob
from kitayo.datasets.roster_matching import MatchedRows, RosterMatcher
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.schemas import ImportMerge, ImportRename
from kitayo.datasets.student_index import create_cached_key, read_name_key
from kitayo.datasets.table import Row
from kitayo.students.models import Student
from kitayo.students.schemas import Grade, Notes, Reading


class StudentRecord(NamedTuple):
    id: UUID
    school_id: UUID
    created_at: datetime
    student_no: str | None = None
    name: str = ""
    name_key: str = ""
    reading: str = ""
    grade: str | None = None
    notes: str = ""
    active: bool = True
    expected_days: dict[str, str] = {}  # noqa: RUF012


class StudentColumn(NamedTuple):
    field: CsvField
    attribute: str
    parse_cell: Callable[[str], object]
    is_cleared_when_empty: bool


COLUMNS = (
    StudentColumn(CsvField.READING, "reading", create_text_parser(Reading), is_cleared_when_empty=True),
    StudentColumn(CsvField.GRADE, "grade", create_text_parser(Grade), is_cleared_when_empty=True),
    StudentColumn(CsvField.NOTES, "notes", create_text_parser(Notes), is_cleared_when_empty=True),
    StudentColumn(CsvField.ACTIVE, "active", parse_boolean, is_cleared_when_empty=False),
    StudentColumn(CsvField.EXPECTED_DAYS, "expected_days", parse_expected_days, is_cleared_when_empty=True),
)


class StudentRow(NamedTuple):
    number: int
    values: dict[str, Any]
    """The non-empty cells, by attribute of StudentRecord."""
    guardian: GuardianRow | None


def import_students(job: ImportJob) -> None:
    StudentImporter(job).import_all()


class StudentImporter:
    def __init__(self, job: ImportJob) -> None:
        self._job = job
        self._columns = [column for column in COLUMNS if job.table.has_column(column.field)]
        self._empty_values = {
            column.attribute: StudentRecord._field_defaults[column.attribute]
            for column in self._columns
            if column.is_cleared_when_empty
        }
        self._writer = BulkWriter(job.session, Student, StudentRecord._fields[1:])
        self._guardians = GuardianImporter(job)

    def import_all(self) -> None:
        for batch in split_into_batches(RosterMatcher(self._job).match_students()):
            stored_ids = [match.stored_id for match in batch if match.stored_id]
            stored_by_id = self._load_students(stored_ids)
            self._guardians.load_batch(stored_ids)
            for match in batch:
                self._import_student(match, stored_by_id[match.stored_id] if match.stored_id else None)
            self._writer.flush(is_dry_run=self._job.is_dry_run)
            self._guardians.writer.flush(is_dry_run=self._job.is_dry_run)
        # A check-in locks the student before it refers to a guardian, and so does the import.
        self._writer.apply_updates()
        self._guardians.writer.apply_updates()

    def _load_students(self, student_ids: Collection[UUID]) -> dict[UUID, StudentRecord]:
        columns = (Student.__table__.c[name] for name in StudentRecord._fields)
        rows = self._job.session.execute(select(*columns).where(is_any_of(Student.id, student_ids)))
        return {record.id: record for record in map(StudentRecord._make, rows)}

    def _import_student(self, match: MatchedRows, stored: StudentRecord | None) -> None:
        job = self._job
        if stored is not None and not self._check_rename(match.rows, stored):
            return
        rows = self._parse_rows(match.rows, is_new=stored is None)
        record = stored or StudentRecord(uuid4(), job.school.id, job.now)
        changes = self._guardians.import_rows(record.id, [row.guardian for row in rows if row.guardian])
        rows = [row for row in rows if row.number not in changes.rejected_rows]
        if not rows:
            return

        values: dict[str, Any] = {"student_no": match.student_no, **self._empty_values}
        for row in reversed(rows):
            values |= row.values
        record = record._replace(**values, name_key=create_cached_key(values.get("name", record.name)))
        if len(rows) > 1 and not match.rows[0].read_text(CsvField.STUDENT_NO):
            job.report.add_merge(ImportMerge(name=record.name, rows=[row.number for row in rows]))

        if record != stored:
            pending_rows = self._writer.changed_rows if stored else self._writer.new_rows
            expected_days_json = json.dumps(record.expected_days) if record.expected_days else "{}"
            pending_rows.append((*record[:-1], expected_days_json))
        if stored is None:
            job.report.created_count += 1
        elif record != stored or changes.created or changes.updated:
            job.report.updated_count += 1
        else:
            job.report.unchanged_count += 1

    def _check_rename(self, rows: list[Row], stored: StudentRecord) -> bool:
        """Return False if the rows change the name unconfirmed: the number may now be another child's."""
        renaming_row = next((row for row in rows if read_name_key(row) not in ("", stored.name_key)), None)
        if renaming_row is None:
            return True
        rename = ImportRename(
            row=renaming_row.number,
            student_no=stored.student_no or "",
            stored_name=stored.name,
            name=renaming_row.read_text(CsvField.NAME),
            confirmed=renaming_row.number in self._job.confirmed_rename_rows,
        )
        self._job.report.add_rename(rename)
        if not rename.confirmed:
            for row in rows:
                error = InvalidRowError(RowErrorCode.NAME_MISMATCH, CsvField.NAME)
                self._job.report.add_error(row.number, error)
        return rename.confirmed

    def _parse_rows(self, rows: list[Row], *, is_new: bool) -> list[StudentRow]:
        """Parse one student's rows. A later row may omit the student's values, but not contradict them."""
        accepted_values: dict[str, Any] = {}

        def parse_row(row: Row) -> StudentRow:
            values: dict[str, Any] = {}
            if name := row.parse_optional(CsvField.NAME, parse_name):
                values["name"] = name
            elif is_new and "name" not in accepted_values:
                raise InvalidRowError(RowErrorCode.REQUIRED, CsvField.NAME)
            for field, attribute, parse_cell, _ in self._columns:
                value = row.parse_optional(field, parse_cell)
                if value is not None:
                    if accepted_values.get(attribute, value) != value:
                        raise InvalidRowError(RowErrorCode.CONFLICTING_VALUE, field)
                    values[attribute] = value
            has_guardian = row.read_text(CsvField.GUARDIAN_EMAIL) or row.read_text(CsvField.GUARDIAN_NAME)
            guardian = parse_guardian(row) if has_guardian else None
            accepted_values.update(values)
            return StudentRow(row.number, values, guardian)

        return list(self._job.parse_rows(rows, parse_row))
