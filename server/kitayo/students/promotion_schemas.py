from datetime import datetime
from uuid import UUID

from pydantic import Field

from kitayo.core.schemas import ApiModel
from kitayo.students.grades import PromotionAction
from kitayo.students.schemas import Grade


class PromotionGroup(ApiModel):
    """The active students of one grade."""

    grade: str | None
    student_ids: list[UUID]
    suggested_action: PromotionAction = Field(
        description="undecided: the grade is unknown, so ask the operator."
    )
    next_grade: str | None = Field(description="Set if suggestedAction is promote.")


class PromotionPreview(ApiModel):
    groups: list[PromotionGroup] = Field(description="In school order, with unknown grades last.")
    last_promoted_at: datetime | None = Field(description="When a promotion was last applied.")


class GradeChange(ApiModel):
    student_ids: list[UUID]
    from_grade: Grade = Field(
        description="The grade in the preview. A student whose grade differs is skipped."
    )
    to_grade: Grade


class PromotionCreate(ApiModel):
    id: UUID = Field(description="Client-generated. A request with a repeated id changes nothing.")
    grade_changes: list[GradeChange] = Field(default_factory=list, max_length=1000)
    deactivated_student_ids: list[UUID] = Field(
        default_factory=list,
        description="Graduating and withdrawn students. They become inactive and keep their history.",
    )


class PromotionResult(ApiModel):
    promoted_count: int
    deactivated_count: int
    applied_at: datetime
