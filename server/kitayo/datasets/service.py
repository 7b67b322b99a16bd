"""Imports, exports, counts and resets datasets."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from itertools import chain
from typing import IO
from uuid import UUID

from sqlalchemy.orm import Session

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.core.language import Language
from kitayo.core.notify import publish_change
from kitayo.datasets.attendance import ATTENDANCE
from kitayo.datasets.bulk import prefer_index_scans
from kitayo.datasets.columns import assign_columns, describe_columns, find_missing_fields
from kitayo.datasets.contacts import CONTACTS
from kitayo.datasets.definition import DatasetDefinition
from kitayo.datasets.fields import MAX_COLUMN_COUNT, get_japanese_header
from kitayo.datasets.job import ImportJob
from kitayo.datasets.parser import CsvFile, parse_csv_file
from kitayo.datasets.points import POINTS
from kitayo.datasets.report import ImportReport
from kitayo.datasets.schedule import SCHEDULE
from kitayo.datasets.schemas import (
    Dataset,
    DatasetCounts,
    EncodingName,
    ImportOptions,
    ImportResult,
    ImportRowError,
)
from kitayo.datasets.students import STUDENTS
from kitayo.datasets.table import Table
from kitayo.datasets.writer import write_csv
from kitayo.mail.deliveries import cancel_ineligible_deliveries
from kitayo.schools.models import School
from kitayo.schools.service import lock_school
from kitayo.students.locks import lock_students

DEFINITIONS: Mapping[Dataset, DatasetDefinition] = {
    Dataset.STUDENTS: STUDENTS,
    Dataset.CONTACTS: CONTACTS,
    Dataset.SCHEDULE: SCHEDULE,
    Dataset.POINTS: POINTS,
    Dataset.ATTENDANCE: ATTENDANCE,
}
ENCODING_NAMES: Mapping[str, EncodingName] = {"utf_8": "UTF-8", "cp932": "Shift-JIS", "utf_16": "UTF-16"}


def import_dataset(
    session: Session,
    school: School,
    dataset: Dataset,
    content: bytes,
    options: ImportOptions,
    now: datetime,
    *,
    is_dry_run: bool,
) -> ImportResult:
    """Import the valid rows of `content`. A dry run takes the same decisions and stores nothing."""
    definition = DEFINITIONS[dataset]
    file = parse_csv_file(content, definition.fields)
    column_fields = assign_columns(file, definition.fields, options.column_fields)
    missing_fields = find_missing_fields(column_fields, definition.required_fields)
    if missing_fields and not is_dry_run:
        message = f"No column is assigned to {', '.join(missing_fields)}."
        raise InvalidInputError(ErrorCode.CSV_COLUMN_MISSING, message, field=missing_fields[0])
    # Reading the whole file first also finds a syntax error before anything is locked or written.
    row_count = sum(1 for _ in file.read_records())

    job = ImportJob(
        session, school, Table(file, column_fields), now, is_dry_run, options.confirmed_rename_rows
    )
    report = job.report
    if not missing_fields:
        lock_school(session, school.id)
        prefer_index_scans(session)
        definition.import_rows(job)
    if not is_dry_run and (report.created_count or report.updated_count):
        _finish_change(session, school.id, definition, now)

    return ImportResult(
        encoding=ENCODING_NAMES[file.encoding],
        columns=describe_columns(file, column_fields),
        assignable_fields=list(definition.fields),
        missing_fields=missing_fields,
        row_count=row_count,
        created_count=report.created_count,
        updated_count=report.updated_count,
        unchanged_count=report.unchanged_count,
        error_count=report.error_count,
        errors=_describe_errors(file, report),
        merges=report.merges,
        renames=report.renames,
    )


def _describe_errors(file: CsvFile, report: ImportReport) -> list[ImportRowError]:
    errors: list[ImportRowError] = []
    for number, cells in file.read_records():
        if len(errors) == len(report.errors):
            break
        if error := report.errors.get(number):
            errors.append(
                ImportRowError(
                    row=number, column=error.field, code=error.code, cells=cells[:MAX_COLUMN_COUNT]
                )
            )
    return errors


def export_dataset(session: Session, school: School, dataset: Dataset, output: IO[bytes]) -> None:
    definition = DEFINITIONS[dataset]
    write_csv(output, chain([definition.fields], definition.export_rows(session, school)))


def write_template(dataset: Dataset, language: Language, output: IO[bytes]) -> None:
    """Write the header alone: an example row that was left in would be imported."""
    headers: Sequence[str] = DEFINITIONS[dataset].fields
    if language == Language.JAPANESE:
        headers = [get_japanese_header(field) for field in DEFINITIONS[dataset].fields]
    write_csv(output, [headers])


def count_datasets(session: Session, school_id: UUID) -> DatasetCounts:
    return DatasetCounts.model_validate(
        {dataset: definition.count_records(session, school_id) for dataset, definition in DEFINITIONS.items()}
    )


def reset_dataset(session: Session, school_id: UUID, dataset: Dataset, now: datetime) -> None:
    lock_school(session, school_id)
    # A correction locks its student before the event or entry, so the opposite order would deadlock.
    lock_students(session, school_id, None)
    prefer_index_scans(session)
    DEFINITIONS[dataset].delete_records(session, school_id)
    _finish_change(session, school_id, DEFINITIONS[dataset], now)


def _finish_change(session: Session, school_id: UUID, definition: DatasetDefinition, now: datetime) -> None:
    cancel_ineligible_deliveries(session, school_id, now)
    for topic in definition.topics:
        publish_change(session, school_id, topic)
