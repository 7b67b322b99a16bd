from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response

from kitayo.core.dependencies import DatabaseSession
from kitayo.schedule import service
from kitayo.schedule.models import ScheduleItem
from kitayo.schedule.public_holidays import list_holidays
from kitayo.schedule.schemas import (
    ScheduleCategoryList,
    ScheduleDate,
    ScheduleItemCreate,
    ScheduleItemResponse,
    ScheduleItemUpdate,
    ScheduleResponse,
    SeriesScope,
)
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(prefix="/schedule", tags=["schedule"])


def create_item_response(item: ScheduleItem, zone: ZoneInfo) -> ScheduleItemResponse:
    response = ScheduleItemResponse.model_validate(item)
    response.start = item.start.replace(tzinfo=zone)
    response.end = item.end.replace(tzinfo=zone)
    return response


@router.get("")
def list_schedule(
    school: CurrentSchool,
    session: DatabaseSession,
    first_day: Annotated[ScheduleDate | None, Query(alias="from")] = None,
    last_day: Annotated[ScheduleDate | None, Query(alias="to")] = None,
) -> ScheduleResponse:
    """Return the items and public holidays on the dates from `from` to `to`, both inclusive."""
    items = service.list_items(session, school.id, first_day or date.min, last_day or date.max)
    return ScheduleResponse(
        items=[create_item_response(item, school.zone) for item in items],
        holidays=list_holidays(first_day, last_day) if first_day and last_day else [],
    )


@router.get("/categories")
def list_schedule_categories(school: CurrentSchool, session: DatabaseSession) -> ScheduleCategoryList:
    """Return the categories that the school uses most."""
    return ScheduleCategoryList(items=list(service.list_categories(session, school.id)))


@router.post(
    "", status_code=201, responses={200: {"description": "Repeated id", "model": ScheduleItemResponse | None}}
)
def create_schedule_item(
    body: ScheduleItemCreate, response: Response, school: CurrentSchool, session: DatabaseSession
) -> ScheduleItemResponse | None:
    """Create an item, or a weekly series of which it is the first. Errors: end_before_start.

    A repeated id gives 200, with null if the item has since been deleted.
    """
    if not service.create_items(session, school, body):
        response.status_code = 200
    item = service.find_item(session, school.id, body.id)
    return None if item is None else create_item_response(item, school.zone)


@router.patch("/{item_id}")
def update_schedule_item(
    item_id: UUID,
    body: ScheduleItemUpdate,
    school: CurrentSchool,
    session: DatabaseSession,
    scope: SeriesScope = SeriesScope.THIS,
) -> ScheduleItemResponse:
    """Update an item. Errors: end_before_start.

    With scope=following, later occurrences move by as many days and take the same time and duration.
    """
    return create_item_response(service.update_items(session, school, item_id, body, scope), school.zone)


@router.delete("/{item_id}", status_code=204)
def delete_schedule_item(
    item_id: UUID, school: CurrentSchool, session: DatabaseSession, scope: SeriesScope = SeriesScope.THIS
) -> None:
    service.delete_items(session, school.id, item_id, scope)
