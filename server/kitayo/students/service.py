"""Creates, updates and deletes students with their guardians."""

from collections import defaultdict
from collections.abc import Callable
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from kitayo.core.errors import ConflictError, ErrorCode, NotFoundError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.core.text import create_matching_key
from kitayo.schools.service import lock_school
from kitayo.students.locks import lock_students
from kitayo.students.models import Guardian, Student
from kitayo.students.schemas import (
    ExpectedDay,
    ExpectedDaysUpdate,
    GuardianInput,
    StudentCreate,
    StudentUpdate,
)

GUARDIAN_MATCHING_KEYS: tuple[Callable[[Guardian | GuardianInput], str], ...] = (
    lambda guardian: guardian.email.lower(),
    lambda guardian: create_matching_key(guardian.name),
)


def get_student(session: Session, school_id: UUID, student_id: UUID, *, lock: bool = False) -> Student:
    """Return the student or raise NotFoundError. `lock` serializes writes to the student until commit."""
    statement = select(Student).where(Student.school_id == school_id, Student.id == student_id)
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    student = session.scalar(statement)
    if student is None:
        raise NotFoundError(f"Student {student_id} does not exist.")
    return student


def create_student(session: Session, school_id: UUID, fields: StudentCreate, now: datetime) -> bool:
    """Create the student. Return False, changing nothing, if fields.id was already processed."""
    if not claim_request_id(session, school_id, fields.id):
        return False
    lock_school(session, school_id)
    _check_identity(session, school_id, fields.id, fields.name, fields.student_no)
    student = Student(
        **fields.model_dump(exclude={"guardians", "expected_days"}),
        school_id=school_id,
        expected_days=encode_expected_days(fields.expected_days),
        created_at=now,
    )
    _replace_guardians(student, fields.guardians)
    session.add(student)
    session.flush()
    publish_change(session, school_id, "students", [student.id])
    publish_change(session, school_id, "attendance")
    return True


def update_student(session: Session, school_id: UUID, student_id: UUID, fields: StudentUpdate) -> None:
    lock_school(session, school_id)
    student = get_student(session, school_id, student_id, lock=True)
    changes = fields.model_dump(exclude_unset=True, exclude={"guardians", "expected_days"})
    if changes.keys() & {"name", "student_no"}:
        name, student_no = changes.get("name", student.name), changes.get("student_no", student.student_no)
        _check_identity(session, school_id, student_id, name, student_no)
    for field_name, value in changes.items():
        setattr(student, field_name, value)
    if "expected_days" in fields.model_fields_set:
        student.expected_days = encode_expected_days(fields.expected_days)
    if "guardians" in fields.model_fields_set:
        _replace_guardians(student, fields.guardians)
    session.flush()
    publish_change(session, school_id, "students", [student_id])
    publish_change(session, school_id, "attendance")


def set_expected_days(session: Session, school_id: UUID, fields: ExpectedDaysUpdate) -> None:
    """Replace the expected days of each of fields.student_ids that exists."""
    # A running import would otherwise write back the days that it read earlier.
    lock_school(session, school_id)
    condition = lock_students(session, school_id, fields.student_ids)
    session.execute(
        update(Student).where(condition).values(expected_days=encode_expected_days(fields.expected_days))
    )
    publish_change(session, school_id, "students", fields.student_ids)
    publish_change(session, school_id, "attendance")


def delete_student(session: Session, school_id: UUID, student_id: UUID) -> None:
    """Delete the student. Foreign keys cascade to guardians, events and point entries."""
    lock_school(session, school_id)
    session.delete(get_student(session, school_id, student_id))
    session.flush()
    publish_change(session, school_id, "students", [student_id])
    publish_change(session, school_id, "attendance")
    publish_change(session, school_id, "points")


def encode_expected_days(days: list[ExpectedDay]) -> dict[str, str]:
    return {str(day.weekday): day.start_time for day in days}


def _check_identity(
    session: Session, school_id: UUID, student_id: UUID, name: str, student_no: str | None
) -> None:
    """Require a unique number, and a number on each of the students who share a name."""
    other_student = exists().where(Student.school_id == school_id, Student.id != student_id)
    namesake = other_student.where(Student.name_key == create_matching_key(name))
    if student_no is not None:
        if session.scalar(select(other_student.where(Student.student_no == student_no))):
            raise ConflictError(
                ErrorCode.STUDENT_NO_TAKEN, "Another student has this studentNo.", field="studentNo"
            )
        namesake = namesake.where(Student.student_no.is_(None))
    if session.scalar(select(namesake)):
        raise ConflictError(
            ErrorCode.DUPLICATE_NAME, "Students who share a name must each have a studentNo.", field="name"
        )


def _replace_guardians(student: Student, inputs: list[GuardianInput]) -> None:
    """Keep the row of each guardian that remains, since unsent deliveries refer to it."""
    stored_by_id = {guardian.id: guardian for guardian in student.guardians}
    guardian_ids = _resolve_guardian_ids(student.guardians, inputs)
    guardians = []
    for position, (guardian_id, fields) in enumerate(zip(guardian_ids, inputs, strict=True)):
        guardian = stored_by_id.get(guardian_id) or Guardian(id=guardian_id, email=fields.email)
        if guardian.email.lower() != fields.email.lower():
            guardian.bounced_at = None
        guardian.position = position
        guardian.name = fields.name
        guardian.email = fields.email
        guardian.relation = fields.relation
        guardian.notify = fields.notify
        guardians.append(guardian)
    student.guardians = guardians


def _resolve_guardian_ids(stored: list[Guardian], inputs: list[GuardianInput]) -> list[UUID]:
    """Return each input's own id, or the id of a stored guardian with its email or else name, or a new id."""
    guardian_ids = [fields.id for fields in inputs]
    for get_key in GUARDIAN_MATCHING_KEYS:
        unmatched_ids: dict[str, list[UUID]] = defaultdict(list)
        for guardian in stored:
            if guardian.id not in guardian_ids and (key := get_key(guardian)):
                unmatched_ids[key].append(guardian.id)
        for index, fields in enumerate(inputs):
            if guardian_ids[index] is None and (candidate_ids := unmatched_ids[get_key(fields)]):
                guardian_ids[index] = candidate_ids.pop(0)
    return [guardian_id or uuid4() for guardian_id in guardian_ids]
