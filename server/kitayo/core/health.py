from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kitayo.core.dependencies import DatabaseSession
from kitayo.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Respond with 200 while the database answers, and with 503 otherwise."""
    session.execute(select(1))
    return Health(status="ok")
