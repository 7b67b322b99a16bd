"""The contacts dataset: one row for each guardian."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from kitayo.datasets.bulk import split_into_batches
from kitayo.datasets.definition import DatasetDefinition, ExportRows
from kitayo.datasets.export_queries import STUDENT_ORDER, stream_rows
from kitayo.datasets.fields import CsvField
from kitayo.datasets.guardians import GuardianImporter, parse_guardian
from kitayo.datasets.job import ImportJob, RowGroups
from kitayo.datasets.student_index import StudentIndex
from kitayo.schools.models import School
from kitayo.students.models import Guardian, Student


def import_contacts(job: ImportJob) -> None:
    index = StudentIndex(job.session, job.school.id)
    guardians = GuardianImporter(job)
    for batch in split_into_batches(RowGroups(job, index.match_row)):
        guardians.load_batch([student_id for student_id, _ in batch])
        for student_id, rows in batch:
            changes = guardians.import_rows(student_id, list(job.parse_rows(rows, parse_guardian)))
            job.report.created_count += len(changes.created)
            job.report.updated_count += len(changes.updated)
            job.report.unchanged_count += changes.unchanged_count
        guardians.writer.flush(is_dry_run=job.is_dry_run)
    guardians.writer.apply_updates()


def export_contacts(session: Session, school: School) -> ExportRows:
    return stream_rows(
        session,
        select(
            Student.student_no,
            Guardian.name,
            Guardian.email,
            Guardian.relation,
            Guardian.notify,
            Student.name,
        )
        .join(Student.guardians)
        .where(Student.school_id == school.id)
        .order_by(*STUDENT_ORDER, Guardian.position),
    )


def count_contacts(session: Session, school_id: UUID) -> int:
    statement = select(func.count()).select_from(Guardian).join(Student).where(Student.school_id == school_id)
    return session.execute(statement).scalar_one()


def delete_contacts(session: Session, school_id: UUID) -> None:
    session.execute(
        delete(Guardian)
        .where(Guardian.student_id == Student.id, Student.school_id == school_id)
        .execution_options(synchronize_session=False)
    )


CONTACTS = DatasetDefinition(
    fields=(
        CsvField.STUDENT_NO,
        CsvField.GUARDIAN_NAME,
        CsvField.GUARDIAN_EMAIL,
        CsvField.RELATION,
        CsvField.NOTIFY,
        CsvField.NAME,
    ),
    required_fields=(CsvField.NAME, CsvField.GUARDIAN_EMAIL),
    topics=("students", "attendance"),
    import_rows=import_contacts,
    export_rows=export_contacts,
    count_records=count_contacts,
    delete_records=delete_contacts,
)
