"""The new school year: moves students up a grade, and deactivates those who leave."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from kitayo.core.database import is_any_of
from kitayo.core.notify import publish_change
from kitayo.schools.service import lock_school
from kitayo.students.grades import get_grade_sort_key, suggest_next_grade
from kitayo.students.locks import lock_students
from kitayo.students.models import Promotion, Student
from kitayo.students.promotion_schemas import PromotionCreate, PromotionGroup, PromotionPreview


def preview_promotion(session: Session, school_id: UUID) -> PromotionPreview:
    ids_by_grade: dict[str | None, list[UUID]] = defaultdict(list)
    for student_id, grade in session.execute(
        select(Student.id, Student.grade)
        .where(Student.school_id == school_id, Student.active)
        .order_by(Student.reading, Student.name)
    ):
        ids_by_grade[grade].append(student_id)
    groups = []
    for grade in sorted(ids_by_grade, key=get_grade_sort_key):
        action, next_grade = suggest_next_grade(grade)
        groups.append(
            PromotionGroup(
                grade=grade, student_ids=ids_by_grade[grade], suggested_action=action, next_grade=next_grade
            )
        )
    last_promoted_at = session.scalar(
        select(func.max(Promotion.applied_at)).where(Promotion.school_id == school_id)
    )
    return PromotionPreview(groups=groups, last_promoted_at=last_promoted_at)


def apply_promotion(session: Session, school_id: UUID, fields: PromotionCreate, now: datetime) -> Promotion:
    """Apply the promotion, or return the stored result if fields.id was already processed.

    Each change names its students and their current grade, so two devices that apply the same preview under
    different ids also promote only once.
    """
    lock_school(session, school_id)
    if promotion := session.get(Promotion, (school_id, fields.id)):
        return promotion
    update_active = update(Student).where(lock_students(session, school_id, None), Student.active)
    deactivated_ids = session.scalars(
        update_active.where(is_any_of(Student.id, fields.deactivated_student_ids))
        .values(active=False)
        .returning(Student.id)
    ).all()
    promoted_ids: set[UUID] = set()
    for change in fields.grade_changes:
        promoted_ids.update(
            session.scalars(
                update_active.where(
                    is_any_of(Student.id, set(change.student_ids) - promoted_ids),
                    Student.grade.is_not_distinct_from(change.from_grade),
                )
                .values(grade=change.to_grade)
                .returning(Student.id)
            )
        )
    promotion = Promotion(
        school_id=school_id,
        id=fields.id,
        promoted_count=len(promoted_ids),
        deactivated_count=len(deactivated_ids),
        applied_at=now,
    )
    session.add(promotion)
    publish_change(session, school_id, "students")
    publish_change(session, school_id, "attendance")
    return promotion
