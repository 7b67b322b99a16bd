"""Adds the point entries or attendance events of a file that are not stored yet."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, func, insert, literal, select, true

from kitayo.attendance.models import AttendanceEvent
from kitayo.core.database import copy_rows
from kitayo.core.device_time import MAX_DEVICE_CLOCK_LEAD
from kitayo.datasets.bulk import create_staging_table
from kitayo.datasets.dates import parse_date
from kitayo.datasets.fields import CsvField
from kitayo.datasets.job import ImportJob
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.table import Row
from kitayo.points.models import PointEntry


def parse_record_time(job: ImportJob, row: Row, *, requires_time: bool) -> datetime:
    """Return the instant in the row's `at` cell, which like a device's time may be at most a day ahead."""
    value, has_time = row.parse_required(CsvField.AT, parse_date)
    if requires_time and not has_time:
        raise InvalidRowError(RowErrorCode.TIME_REQUIRED, CsvField.AT)
    at = (value if value.tzinfo else value.replace(tzinfo=job.school.zone)).astimezone(UTC)
    if at - job.now > MAX_DEVICE_CLOCK_LEAD:
        raise InvalidRowError(RowErrorCode.FUTURE_TIME, CsvField.AT)
    return at


def import_history(
    job: ImportJob,
    model: type[AttendanceEvent] | type[PointEntry],
    value_names: Sequence[str],
    rows: Iterable[Sequence[object]],
    *,
    constants: Mapping[str, str],
    counts_identical_rows: bool,
) -> list[UUID]:
    """Import `rows` of (student_id, at, *value_names), and return the students who gained a record.

    A row is already stored if a record has its values and its time, at the precision of the row:
    a file that Excel has saved has lost its seconds.
    """
    column_names = ("student_id", "at", *value_names)
    staged = create_staging_table(job.session, model, column_names)
    copy_rows(job.session, staged.name, column_names, rows)

    stored = model.__table__.c
    precision = case(
        (staged.c.at == func.date_trunc("minute", staged.c.at), timedelta(minutes=1)),
        (staged.c.at == func.date_trunc("second", staged.c.at), timedelta(seconds=1)),
        else_=timedelta(microseconds=1),
    )
    stored_count = select(func.count()).where(
        *(stored[name] == staged.c[name] for name in ("student_id", *value_names)),
        stored.at >= staged.c.at,
        stored.at < staged.c.at + precision,
    )
    file_count = func.count() if counts_identical_rows else literal(1)
    distinct_rows = (
        select(*staged.c, (file_count - stored_count.scalar_subquery()).label("missing_count"))
        .group_by(*staged.c)
        .subquery()
    )
    repetitions = func.generate_series(1, distinct_rows.c.missing_count).table_valued("index").lateral()
    new_rows = select(*(distinct_rows.c[name] for name in column_names)).join(repetitions, true())

    if job.is_dry_run:
        created = new_rows.cte()
    else:
        fixed_values = {"school_id": job.school.id, **constants}
        source = new_rows.add_columns(func.gen_random_uuid(), *map(literal, fixed_values.values()))
        statement = insert(model).from_select([*column_names, "id", *fixed_values], source)
        created = statement.returning(model.student_id).cte()
    counts = job.session.execute(select(created.c.student_id, func.count()).group_by("student_id")).all()

    staged_count = job.session.execute(select(func.count()).select_from(staged)).scalar_one()
    job.report.created_count = sum(count for _, count in counts)
    job.report.unchanged_count = staged_count - job.report.created_count
    return [student_id for student_id, _ in counts]
