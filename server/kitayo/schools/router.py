from fastapi import APIRouter

from kitayo.auth.dependencies import CurrentOperator
from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.schools import pin, service
from kitayo.schools.dependencies import CurrentSchool
from kitayo.schools.schemas import PinChange, PinCheck, SchoolCreate, SchoolResponse, SchoolUpdate

router = APIRouter(prefix="/school", tags=["school"])


@router.post("", status_code=201)
def create_school(
    body: SchoolCreate, operator: CurrentOperator, session: DatabaseSession, now: CurrentTime
) -> SchoolResponse:
    """Create the operator's school. Error: school_exists."""
    return SchoolResponse.model_validate(service.create_school(session, operator, body, now))


@router.get("")
def get_school(school: CurrentSchool) -> SchoolResponse:
    """Return the operator's school. Error: school_not_set_up."""
    return SchoolResponse.model_validate(school)


@router.patch("")
def update_school(body: SchoolUpdate, school: CurrentSchool, session: DatabaseSession) -> SchoolResponse:
    service.update_school(session, school, body)
    return SchoolResponse.model_validate(school)


@router.post("/verify-pin", status_code=204)
def verify_pin(body: PinCheck, school: CurrentSchool, session: DatabaseSession, now: CurrentTime) -> None:
    """Check the kiosk PIN. Errors: wrong_pin, rate_limited."""
    pin.verify_pin(session, school, body.pin, now)


@router.post("/change-pin")
def change_pin(
    body: PinChange, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> SchoolResponse:
    """Change the kiosk PIN. Errors: wrong_pin, wrong_password, rate_limited."""
    pin.change_pin(session, school, body, now)
    return SchoolResponse.model_validate(school)
