"""Creates and updates schedule items. A row matches an item with the same title and starting minute."""

import re
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from functools import partial
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from kitayo.core.database import is_any_of
from kitayo.datasets.bulk import BulkWriter, split_into_batches
from kitayo.datasets.cells import create_text_parser, parse_boolean
from kitayo.datasets.dates import parse_date
from kitayo.datasets.export_queries import stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.job import ImportJob, RowGroups
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.table import Row
from kitayo.schedule.models import ScheduleItem
from kitayo.schedule.schemas import Category, Notes, Title
from kitayo.schedule.times import MIN_SCHEDULE_YEAR, to_wall_clock

ItemKey = tuple[str, datetime]

parse_title = create_text_parser(Title)
parse_schedule_date = partial(parse_date, min_year=MIN_SCHEDULE_YEAR)
TEXT_PARSERS = {CsvField.CATEGORY: create_text_parser(Category), CsvField.NOTES: create_text_parser(Notes)}
_SERIES = re.compile(r"S([0-9]{1,9})-([0-9]{1,9})")


class ItemRecord(NamedTuple):
    id: UUID
    school_id: UUID
    title: str
    start: datetime
    end: datetime
    all_day: bool
    category: str = ""
    notes: str = ""
    closed: bool = False
    series_id: UUID | None = None
    series_index: int = 0


class SeriesCell(NamedTuple):
    """S2-5 is the occurrence with series_index 5 of the file's second weekly series."""

    number: int
    occurrence_index: int

    def __str__(self) -> str:
        return f"S{self.number}-{self.occurrence_index}"


class ItemRow(NamedTuple):
    values: dict[str, Any]
    """By attribute of ItemRecord. An attribute that the row does not state is absent."""
    series: SeriesCell | None


def parse_series(cell: str) -> SeriesCell:
    match = _SERIES.fullmatch(cell.upper())
    if match is None:
        raise InvalidRowError(RowErrorCode.INVALID_TEXT)
    return SeriesCell(int(match[1]), int(match[2]))


def _create_key(title: str, start: datetime) -> ItemKey:
    return title, start.replace(second=0, microsecond=0)


def import_schedule(job: ImportJob) -> None:
    ScheduleImporter(job).import_all()


class ScheduleImporter:
    def __init__(self, job: ImportJob) -> None:
        self._job = job
        self._zone = job.school.zone
        self._writer = BulkWriter(job.session, ScheduleItem, ItemRecord._fields[1:])
        self._series_ids: dict[int, UUID] = defaultdict(uuid4)
        self._stored_ids: dict[ItemKey, list[UUID]] = {}
        statement = select(ScheduleItem.id, ScheduleItem.title, ScheduleItem.start).where(
            ScheduleItem.school_id == job.school.id
        )
        for item_id, title, start in stream_rows(job.session, statement):
            self._stored_ids.setdefault(_create_key(title, start), []).append(item_id)

    def import_all(self) -> None:
        for batch in split_into_batches(RowGroups(self._job, self._read_key)):
            items = self._load_items([id_ for key, _ in batch for id_ in self._stored_ids.get(key, ())])
            for key, rows in batch:
                stored = [items[id_] for id_ in self._stored_ids.get(key, ()) if id_ in items]
                self._import_group(list(self._job.parse_rows(rows, self._parse_row)), stored)
            self._writer.flush(is_dry_run=self._job.is_dry_run)
        self._writer.apply_updates()

    def _load_items(self, item_ids: Collection[UUID]) -> dict[UUID, ItemRecord]:
        columns = (ScheduleItem.__table__.c[name] for name in ItemRecord._fields)
        rows = self._job.session.execute(select(*columns).where(is_any_of(ScheduleItem.id, item_ids)))
        return {record.id: record for record in map(ItemRecord._make, rows)}

    def _read_key(self, row: Row) -> ItemKey:
        return _create_key(row.parse_required(CsvField.TITLE, parse_title), self._parse_start(row)[0])

    def _parse_start(self, row: Row) -> tuple[datetime, bool]:
        """Return the start, and whether the item is all-day. By default, an item without a time is."""
        start = row.parse_required(CsvField.START, parse_schedule_date)
        all_day = row.parse_optional(CsvField.ALL_DAY, parse_boolean)
        if all_day is None:
            all_day = not start.has_time
        elif not all_day and not start.has_time:
            raise InvalidRowError(RowErrorCode.TIME_REQUIRED, CsvField.START)
        return to_wall_clock(start.value, self._zone, all_day=all_day), all_day

    def _parse_end(self, row: Row, start: datetime, *, all_day: bool) -> datetime:
        cell = row.parse_optional(CsvField.END, partial(parse_schedule_date, default_date=start.date()))
        if cell is None:
            return start
        if not all_day and not cell.has_time:
            raise InvalidRowError(RowErrorCode.TIME_REQUIRED, CsvField.END)
        if all_day and cell.has_time and not row.read_text(CsvField.ALL_DAY):
            raise InvalidRowError(RowErrorCode.TIME_REQUIRED, CsvField.START)
        end = to_wall_clock(cell.value, self._zone, all_day=all_day)
        if end < start:
            raise InvalidRowError(RowErrorCode.END_BEFORE_START, CsvField.END)
        return end

    def _parse_row(self, row: Row) -> ItemRow:
        table = self._job.table
        start, all_day = self._parse_start(row)
        title = row.parse_required(CsvField.TITLE, parse_title)
        values: dict[str, Any] = {"title": title, "start": start, "all_day": all_day}
        if table.has_column(CsvField.END):
            values["end"] = self._parse_end(row, start, all_day=all_day)
        for field, parse_text in TEXT_PARSERS.items():
            if table.has_column(field):
                values[field.value] = row.parse_optional(field, parse_text) or ""
        if table.has_column(CsvField.CLOSED):
            values["closed"] = row.parse_optional(CsvField.CLOSED, parse_boolean) or False
        return ItemRow(values, row.parse_optional(CsvField.SERIES, parse_series))

    def _import_group(self, rows: list[ItemRow], stored: list[ItemRecord]) -> None:
        """Pair rows with their key's items, identical ones first, so that row order changes nothing."""
        if not rows:
            return
        attributes = rows[0].values.keys()
        stored_by_values = defaultdict(list)
        for item in stored:
            stored_by_values[tuple(getattr(item, name) for name in attributes)].append(item)
        unmatched_rows = []
        for row in rows:
            if identical_items := stored_by_values.get(tuple(row.values.values())):
                self._adopt_series(row, identical_items.pop())
                self._job.report.unchanged_count += 1
            else:
                unmatched_rows.append(row)
        unmatched_items = [item for items in stored_by_values.values() for item in items]
        for row, item in zip(unmatched_rows, unmatched_items, strict=False):
            self._update_item(row, item)
        for row in unmatched_rows[len(unmatched_items) :]:
            self._create_item(row)

    def _adopt_series(self, row: ItemRow, item: ItemRecord) -> None:
        """Let the series' later rows join the stored series of `item`."""
        if row.series and item.series_id:
            self._series_ids.setdefault(row.series.number, item.series_id)

    def _update_item(self, row: ItemRow, item: ItemRecord) -> None:
        self._adopt_series(row, item)
        item = item._replace(**row.values)
        # Without an end column, the stored end must still suit the new start.
        end = to_wall_clock(max(item.start, item.end), self._zone, all_day=item.all_day)
        self._writer.changed_rows.append(item._replace(end=end))
        self._job.report.updated_count += 1

    def _create_item(self, row: ItemRow) -> None:
        values = {"end": row.values["start"], **row.values}
        if row.series:
            values["series_id"] = self._series_ids[row.series.number]
            values["series_index"] = row.series.occurrence_index
        self._writer.new_rows.append(ItemRecord(uuid4(), self._job.school.id, **values))
        self._job.report.created_count += 1
