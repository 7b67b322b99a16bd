"""The students dataset: one row for each guardian, or one row for a student who has none."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kitayo.datasets.definition import DatasetDefinition, ExportRows
from kitayo.datasets.expected_days import format_expected_days
from kitayo.datasets.export_queries import STUDENT_ORDER, stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.students_import import import_students
from kitayo.schools.models import School
from kitayo.students.models import Guardian, Student

EXPORTED_COLUMNS = {
    CsvField.STUDENT_NO: Student.student_no,
    CsvField.NAME: Student.name,
    CsvField.READING: Student.reading,
    CsvField.GRADE: Student.grade,
    CsvField.GUARDIAN_NAME: Guardian.name,
    CsvField.GUARDIAN_EMAIL: Guardian.email,
    CsvField.RELATION: Guardian.relation,
    CsvField.NOTIFY: Guardian.notify,
    CsvField.NOTES: Student.notes,
    CsvField.ACTIVE: Student.active,
    CsvField.EXPECTED_DAYS: Student.expected_days,
}


def export_students(session: Session, school: School) -> ExportRows:
    statement = (
        select(*EXPORTED_COLUMNS.values())
        .select_from(Student)
        .outerjoin(Student.guardians)
        .where(Student.school_id == school.id)
        .order_by(*STUDENT_ORDER, Guardian.position)
    )
    for *cells, expected_days in stream_rows(session, statement):
        yield *cells, format_expected_days(expected_days)


def count_students(session: Session, school_id: UUID) -> int:
    return session.execute(select(func.count()).where(Student.school_id == school_id)).scalar_one()


def delete_students(session: Session, school_id: UUID) -> None:
    """Foreign keys cascade to guardians, attendance and points, and leave the mail history."""
    session.execute(delete(Student).where(Student.school_id == school_id))


STUDENTS = DatasetDefinition(
    fields=tuple(EXPORTED_COLUMNS),
    required_fields=(CsvField.NAME,),
    topics=("students", "attendance", "points"),
    import_rows=import_students,
    export_rows=export_students,
    count_records=count_students,
    delete_records=delete_students,
)
