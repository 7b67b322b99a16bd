from typing import Annotated

from fastapi import Depends

from kitayo.auth.dependencies import CurrentOperator
from kitayo.core.dependencies import DatabaseSession
from kitayo.schools.models import School
from kitayo.schools.service import get_school


def get_current_school(operator: CurrentOperator, session: DatabaseSession) -> School:
    return get_school(session, operator)


CurrentSchool = Annotated[School, Depends(get_current_school)]
