"""The attendance dataset. An imported event sends no mail and awards no points."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kitayo.attendance.models import AttendanceEvent, EventSource
from kitayo.attendance.presence import recompute_presence
from kitayo.datasets.definition import DatasetDefinition, ExportRows
from kitayo.datasets.export_queries import STUDENT_ORDER, stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.history import import_history, parse_record_time
from kitayo.datasets.job import ImportJob
from kitayo.datasets.row_errors import InvalidRowError, RowErrorCode
from kitayo.datasets.student_index import StudentIndex, create_cached_key
from kitayo.datasets.table import Row
from kitayo.schools.models import School
from kitayo.students.models import EventType, Student

EVENT_TYPE_WORDS = {
    EventType.ARRIVE: "arrive arrival in checkin check-in 入室 入 登校 来校 登塾",
    EventType.LEAVE: "leave departure out checkout check-out 退室 退 退出 下校",
}
EVENT_TYPES = {word: event_type for event_type, words in EVENT_TYPE_WORDS.items() for word in words.split()}


def parse_event_type(cell: str) -> str:
    event_type = EVENT_TYPES.get(create_cached_key(cell))
    if event_type is None:
        raise InvalidRowError(RowErrorCode.INVALID_EVENT_TYPE)
    return event_type.value


def import_attendance(job: ImportJob) -> None:
    index = StudentIndex(job.session, job.school.id)

    def parse_row(row: Row) -> tuple[object, ...]:
        student_id = index.match_row(row)
        event_type = row.parse_required(CsvField.TYPE, parse_event_type)
        return student_id, parse_record_time(job, row, requires_time=True), event_type

    student_ids = import_history(
        job,
        AttendanceEvent,
        ("type",),
        job.parse_rows(job.table.read_rows(), parse_row),
        constants={"source": EventSource.IMPORT.value},
        counts_identical_rows=False,
    )
    if not job.is_dry_run:
        recompute_presence(job.session, job.school.id, student_ids)


def export_attendance(session: Session, school: School) -> ExportRows:
    statement = (
        select(Student.student_no, AttendanceEvent.type, AttendanceEvent.at, Student.name)
        .join_from(AttendanceEvent, Student)
        .where(AttendanceEvent.school_id == school.id)
        .order_by(AttendanceEvent.at, *STUDENT_ORDER, AttendanceEvent.type)
    )
    zone = school.zone
    for student_no, event_type, at, name in stream_rows(session, statement):
        yield student_no, event_type.value, at.astimezone(zone), name


def count_events(session: Session, school_id: UUID) -> int:
    return session.execute(select(func.count()).where(AttendanceEvent.school_id == school_id)).scalar_one()


def delete_events(session: Session, school_id: UUID) -> None:
    """Point entries and messages stay. The event_id of an automatic entry becomes null."""
    session.execute(delete(AttendanceEvent).where(AttendanceEvent.school_id == school_id))
    recompute_presence(session, school_id)


ATTENDANCE = DatasetDefinition(
    fields=(CsvField.STUDENT_NO, CsvField.TYPE, CsvField.AT, CsvField.NAME),
    required_fields=(CsvField.NAME, CsvField.TYPE, CsvField.AT),
    topics=("attendance", "students"),
    import_rows=import_attendance,
    export_rows=export_attendance,
    count_records=count_events,
    delete_records=delete_events,
)
