"""The points dataset. Identical rows in one file are separate entries."""

import re
import unicodedata
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kitayo.datasets.cells import SCIENTIFIC_NOTATION, create_text_parser
from kitayo.datasets.definition import DatasetDefinition, ExportRows
from kitayo.datasets.export_queries import STUDENT_ORDER, stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.history import import_history, parse_record_time
from kitayo.datasets.job import ImportJob
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.student_index import StudentIndex
from kitayo.datasets.table import Row
from kitayo.points.models import MAX_AMOUNT, PointEntry, PointKind
from kitayo.points.schemas import Reason
from kitayo.points.totals import recompute_points_totals
from kitayo.schools.models import School
from kitayo.students.models import Student

# Japanese accounts write a negative number as ▲5 or △5. "1.000" could be 1 or 1000, so it is refused.
_AMOUNT = re.compile(
    r"(?:(?P<minus>[-−‐▲△])|\+)? ?(?P<digits>1[, ]000|[0-9]{1,6})(?:[.,]00?)? ?(?:pts?|p|点|ポイント)?"
)

parse_reason = create_text_parser(Reason)


def parse_amount(cell: str) -> int:
    text = unicodedata.normalize("NFKC", cell).lower()
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidRowError(RowErrorCode.SCIENTIFIC_NOTATION)
    match = _AMOUNT.fullmatch(text)
    magnitude = int(match["digits"].replace(",", "").replace(" ", "")) if match else 0
    if match is None or not 1 <= magnitude <= MAX_AMOUNT:
        raise InvalidRowError(RowErrorCode.INVALID_AMOUNT)
    return -magnitude if match["minus"] else magnitude


def import_points(job: ImportJob) -> None:
    index = StudentIndex(job.session, job.school.id)

    def parse_row(row: Row) -> tuple[object, ...]:
        student_id = index.match_row(row)
        amount = row.parse_required(CsvField.AMOUNT, parse_amount)
        reason = row.parse_optional(CsvField.REASON, parse_reason) or ""
        return student_id, parse_record_time(job, row, requires_time=False), amount, reason

    student_ids = import_history(
        job,
        PointEntry,
        ("amount", "reason"),
        job.parse_rows(job.table.read_rows(), parse_row),
        constants={"kind": PointKind.IMPORT.value},
        counts_identical_rows=True,
    )
    if not job.is_dry_run:
        recompute_points_totals(job.session, job.school.id, student_ids)


def export_points(session: Session, school: School) -> ExportRows:
    statement = (
        select(Student.student_no, PointEntry.amount, PointEntry.reason, PointEntry.at, Student.name)
        .join_from(PointEntry, Student)
        .where(PointEntry.school_id == school.id)
        .order_by(PointEntry.at, *STUDENT_ORDER, PointEntry.amount, PointEntry.reason.collate("C"))
    )
    zone = school.zone
    for student_no, amount, reason, at, name in stream_rows(session, statement):
        yield student_no, amount, reason, at.astimezone(zone), name


def count_entries(session: Session, school_id: UUID) -> int:
    return session.execute(select(func.count()).where(PointEntry.school_id == school_id)).scalar_one()


def delete_entries(session: Session, school_id: UUID) -> None:
    session.execute(delete(PointEntry).where(PointEntry.school_id == school_id))
    recompute_points_totals(session, school_id)


POINTS = DatasetDefinition(
    fields=(CsvField.STUDENT_NO, CsvField.AMOUNT, CsvField.REASON, CsvField.AT, CsvField.NAME),
    required_fields=(CsvField.NAME, CsvField.AMOUNT, CsvField.AT),
    topics=("points", "students"),
    import_rows=import_points,
    export_rows=export_points,
    count_records=count_entries,
    delete_records=delete_entries,
)
