from fastapi import APIRouter

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.schools.dependencies import CurrentSchool
from kitayo.students import promotion
from kitayo.students.promotion_schemas import PromotionCreate, PromotionPreview, PromotionResult

router = APIRouter(prefix="/promotions", tags=["promotions"])


@router.get("/preview")
def preview_promotion(school: CurrentSchool, session: DatabaseSession) -> PromotionPreview:
    """Group the active students by grade, and suggest each group's grade for the new school year."""
    return promotion.preview_promotion(session, school.id)


@router.post("")
def apply_promotion(
    body: PromotionCreate, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> PromotionResult:
    """Change grades and deactivate students in one transaction. A resend returns the first result."""
    return PromotionResult.model_validate(promotion.apply_promotion(session, school.id, body, now))
