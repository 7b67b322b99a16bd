"""Merges guardian rows into a student's stored guardians, for the students and contacts datasets."""

from collections import Counter, defaultdict
from collections.abc import Callable, Collection, Hashable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, NamedTuple
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import select

from kitayo.core.database import is_any_of
from kitayo.core.schemas import Text
from kitayo.datasets.bulk import BulkWriter
from kitayo.datasets.cells import create_text_parser, parse_boolean, parse_email
from kitayo.datasets.fields import CsvField
from kitayo.datasets.job import ImportJob
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.student_index import create_cached_key
from kitayo.datasets.table import Row
from kitayo.students.models import Guardian
from kitayo.students.schemas import MAX_NAME_LENGTH, Relation

parse_guardian_name = create_text_parser(Annotated[Text, Field(max_length=MAX_NAME_LENGTH)])
parse_relation = create_text_parser(Relation)


class GuardianRow(NamedTuple):
    number: int
    name: str
    email: str
    relation: str | None
    notify: bool | None


class GuardianRecord(NamedTuple):
    id: UUID
    student_id: UUID
    position: int
    name: str
    email: str
    relation: str | None
    notify: bool
    bounced_at: datetime | None


@dataclass(slots=True)
class GuardianChanges:
    created: list[GuardianRecord] = field(default_factory=list)
    updated: list[GuardianRecord] = field(default_factory=list)
    unchanged_count: int = 0
    rejected_rows: set[int] = field(default_factory=set)


def parse_guardian(row: Row) -> GuardianRow:
    return GuardianRow(
        row.number,
        row.parse_optional(CsvField.GUARDIAN_NAME, parse_guardian_name) or "",
        row.parse_required(CsvField.GUARDIAN_EMAIL, parse_email),
        row.parse_optional(CsvField.RELATION, parse_relation),
        row.parse_optional(CsvField.NOTIFY, parse_boolean),
    )


def _get_identity(guardian: GuardianRow | GuardianRecord) -> Hashable:
    """Two parents may share one address, so the address alone does not tell their rows apart."""
    return guardian.email.lower(), guardian.name, guardian.relation


MATCHING_KEYS: tuple[Callable[[GuardianRow | GuardianRecord], Hashable], ...] = (
    _get_identity,
    lambda guardian: (guardian.email.lower(), create_cached_key(guardian.name)),
    lambda guardian: guardian.email.lower(),
    lambda guardian: create_cached_key(guardian.name),
)


class GuardianImporter:
    def __init__(self, job: ImportJob) -> None:
        self._job = job
        self.writer = BulkWriter(job.session, Guardian, GuardianRecord._fields[1:])
        self._stored: dict[UUID, list[GuardianRecord]] = {}

    def load_batch(self, student_ids: Collection[UUID]) -> None:
        """Load the stored guardians of the students that `import_rows` will receive next."""
        self._stored = defaultdict(list)
        columns = (Guardian.__table__.c[name] for name in GuardianRecord._fields)
        statement = select(*columns).where(is_any_of(Guardian.student_id, student_ids))
        for record in map(GuardianRecord._make, self._job.session.execute(statement.order_by("position"))):
            self._stored[record.student_id].append(record)

    def import_rows(self, student_id: UUID, rows: list[GuardianRow]) -> GuardianChanges:
        """Add or update one student's guardians. A guardian that the file omits is kept."""
        changes = GuardianChanges()
        stored = self._stored.get(student_id, [])
        unmatched_rows = self._remove_repetitions(rows, changes) if len(rows) > 1 else rows
        if stored:
            unmatched_rows = self._update_matches(stored, unmatched_rows, changes)
        opted_out_emails = {guardian.email.lower() for guardian in stored if not guardian.notify}
        for position, row in enumerate(unmatched_rows, start=stored[-1].position + 1 if stored else 0):
            notify = row.email.lower() not in opted_out_emails if row.notify is None else row.notify
            changes.created.append(
                GuardianRecord(uuid4(), student_id, position, row.name, row.email, row.relation, notify, None)
            )
        self.writer.new_rows += changes.created
        self.writer.changed_rows += changes.updated
        return changes

    def _remove_repetitions(self, rows: list[GuardianRow], changes: GuardianChanges) -> list[GuardianRow]:
        distinct_rows: dict[Hashable, GuardianRow] = {}
        for row in rows:
            first_row = distinct_rows.setdefault(_get_identity(row), row)
            if row.notify != first_row.notify:
                self._reject_row(
                    row, InvalidRowError(RowErrorCode.CONFLICTING_VALUE, CsvField.NOTIFY), changes
                )
            elif row is not first_row:
                changes.unchanged_count += 1
        return list(distinct_rows.values())

    def _update_matches(
        self, stored: list[GuardianRecord], rows: list[GuardianRow], changes: GuardianChanges
    ) -> list[GuardianRow]:
        """Match by email, then by name, and return the rows that match no stored guardian."""
        for get_key in MATCHING_KEYS:
            candidate_counts = Counter(map(get_key, stored))
            candidates = {get_key(guardian): guardian for guardian in stored}
            matched_ids = set()
            unmatched_rows = []
            for row in rows:
                key = get_key(row)
                if not key or key not in candidates:
                    unmatched_rows.append(row)
                elif candidate_counts[key] > 1 and get_key is not _get_identity:
                    error = InvalidRowError(RowErrorCode.AMBIGUOUS_GUARDIAN, CsvField.GUARDIAN_NAME)
                    self._reject_row(row, error, changes)
                else:
                    matched_ids.add(candidates[key].id)
                    self._update_guardian(candidates.pop(key), row, changes)
            stored = [guardian for guardian in stored if guardian.id not in matched_ids]
            rows = unmatched_rows
            if not rows:
                break
        return rows

    def _update_guardian(self, stored: GuardianRecord, row: GuardianRow, changes: GuardianChanges) -> None:
        table = self._job.table
        updated = stored._replace(
            name=row.name if table.has_column(CsvField.GUARDIAN_NAME) else stored.name,
            email=row.email,
            relation=row.relation if table.has_column(CsvField.RELATION) else stored.relation,
            notify=stored.notify if row.notify is None else row.notify,
            bounced_at=stored.bounced_at if row.email.lower() == stored.email.lower() else None,
        )
        if updated == stored:
            changes.unchanged_count += 1
        else:
            changes.updated.append(updated)

    def _reject_row(self, row: GuardianRow, error: InvalidRowError, changes: GuardianChanges) -> None:
        self._job.report.add_error(row.number, error)
        changes.rejected_rows.add(row.number)
