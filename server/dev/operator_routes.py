"""Lets each end-to-end test create an account of its own."""

from fastapi import APIRouter

from dev.demo import DEMO_SCHOOL, seed_demo_school
from kitayo.auth.schemas import AccountEmail, NewPassword, TokenResponse
from kitayo.auth.service import create_operator
from kitayo.auth.tokens import create_access_token
from kitayo.core.dependencies import AppSettings, CurrentTime, DatabaseSession
from kitayo.core.schemas import ApiModel
from kitayo.schools.schemas import SchoolUpdate

router = APIRouter()


class OperatorCreate(ApiModel):
    email: AccountEmail
    password: NewPassword
    demo: bool = False
    # Overrides fields of the demo school before its records are seeded.
    demo_profile: SchoolUpdate = SchoolUpdate()


@router.post("/operators", status_code=201)
def create_test_operator(
    body: OperatorCreate, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> TokenResponse:
    operator = create_operator(session, settings, body.email, body.password, now)
    if body.demo:
        profile = DEMO_SCHOOL.model_copy(update=body.demo_profile.model_dump(exclude_unset=True))
        seed_demo_school(session, operator, now, profile)
    return TokenResponse(access_token=create_access_token(settings, operator, now))
