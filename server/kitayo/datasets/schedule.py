"""The schedule dataset. Times are exported as school time, and all-day items as dates."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kitayo.datasets.definition import DatasetDefinition, ExportRows
from kitayo.datasets.export_queries import stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.schedule_import import SeriesCell, import_schedule
from kitayo.schedule.models import ScheduleItem
from kitayo.schools.models import School


def export_schedule(session: Session, school: School) -> ExportRows:
    columns = (
        ScheduleItem.start,
        ScheduleItem.end,
        ScheduleItem.title.collate("C"),
        ScheduleItem.all_day,
        ScheduleItem.category.collate("C"),
        ScheduleItem.notes.collate("C"),
        ScheduleItem.closed,
        ScheduleItem.series_index,
        ScheduleItem.series_id,
    )
    statement = select(*columns).where(ScheduleItem.school_id == school.id).order_by(*columns)
    series_numbers: dict[UUID, int] = {}
    for start, end, title, all_day, *details, series_index, series_id in stream_rows(session, statement):
        series = None
        if series_id is not None:
            series = str(
                SeriesCell(series_numbers.setdefault(series_id, len(series_numbers) + 1), series_index)
            )
        times = (start.date(), end.date()) if all_day else (start, end)
        yield title, *times, all_day, *details, series


def count_items(session: Session, school_id: UUID) -> int:
    return session.execute(select(func.count()).where(ScheduleItem.school_id == school_id)).scalar_one()


def delete_items(session: Session, school_id: UUID) -> None:
    session.execute(delete(ScheduleItem).where(ScheduleItem.school_id == school_id))


SCHEDULE = DatasetDefinition(
    fields=(
        CsvField.TITLE,
        CsvField.START,
        CsvField.END,
        CsvField.ALL_DAY,
        CsvField.CATEGORY,
        CsvField.NOTES,
        CsvField.CLOSED,
        CsvField.SERIES,
    ),
    required_fields=(CsvField.TITLE, CsvField.START),
    topics=("schedule", "attendance"),
    import_rows=import_schedule,
    export_rows=export_schedule,
    count_records=count_items,
    delete_records=delete_items,
)
