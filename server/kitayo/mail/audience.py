"""Resolves an audience to recipients: one per address, compared case-insensitively."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.core.errors import NotFoundError
from kitayo.mail.placeholders import AddressedStudent
from kitayo.mail.schemas import AllAudience, Audience, GradeAudience, GuardiansAudience, StudentsAudience
from kitayo.students.models import Guardian, Student


@dataclass
class Recipient:
    email: str
    name: str
    guardian_ids: list[UUID] = field(default_factory=list)
    students: list[AddressedStudent] = field(default_factory=list)


@dataclass(frozen=True)
class ResolvedAudience:
    recipients: list[Recipient]
    students_without_address: list[AddressedStudent]


def resolve_audience(session: Session, school_id: UUID, audience: Audience) -> ResolvedAudience:
    """Inactive students are included only when chosen by id."""
    match audience:
        case AllAudience():
            return select_recipients(session, school_id, Student.active.is_(True))
        case GradeAudience(grade=grade):
            return select_recipients(session, school_id, Student.active & (Student.grade == grade))
        case StudentsAudience(student_ids=ids):
            resolved = select_recipients(session, school_id, is_any_of(Student.id, ids))
        case GuardiansAudience(guardian_ids=ids):
            resolved = select_recipients(session, school_id, is_any_of(Guardian.id, ids))
    # Some missing ids are no error: a student can be deleted while a draft or a queued request names them.
    if ids and not resolved.recipients and not resolved.students_without_address:
        raise NotFoundError("None of the ids in audience exists.", field="audience")
    return resolved


def select_recipients(session: Session, school_id: UUID, condition: ColumnElement[bool]) -> ResolvedAudience:
    """Group the guardians that match `condition`, a filter on Student and Guardian, by address."""
    rows = session.execute(
        select(Student.id, Student.name, Student.points_total, Guardian.id, Guardian.name, Guardian.email)
        .outerjoin(Guardian)
        .where(Student.school_id == school_id, condition)
        .order_by(Student.reading, Student.name, Student.id, Guardian.position)
    )
    recipients: dict[str, Recipient] = {}
    students_without_address: list[AddressedStudent] = []
    for student_id, student_name, points_total, guardian_id, guardian_name, email in rows:
        student = AddressedStudent(student_id, student_name, points_total)
        if guardian_id is None:
            students_without_address.append(student)
            continue
        recipient = recipients.setdefault(email.lower(), Recipient(email, guardian_name))
        recipient.guardian_ids.append(guardian_id)
        if student not in recipient.students:
            recipient.students.append(student)
    return ResolvedAudience(list(recipients.values()), students_without_address)


def collect_students(recipients: list[Recipient]) -> list[AddressedStudent]:
    return list(dict.fromkeys(student for recipient in recipients for student in recipient.students))
