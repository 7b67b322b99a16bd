from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from kitayo.mail import alerts, compose, deliveries, outbox
from kitayo.mail.models import DeliveryCause, DeliveryStatus, MessageKind
from kitayo.mail.schemas import (
    AddressCheckCreate,
    AlertList,
    DeliveryPage,
    MailStatus,
    MessageCreate,
    MessageDraft,
    MessagePage,
    MessagePreview,
    MessageResponse,
    RetryResult,
)
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(tags=["mail"])

StatusFilter = Annotated[list[DeliveryStatus] | None, Query(description="Repeat to match any of several.")]
KindFilter = Annotated[list[MessageKind] | None, Query(description="Repeat to match any of several.")]
PositionCursor = Annotated[
    str | None, Query(pattern=r"^[0-9]{1,9}$", description="`nextCursor` of the previous page.")
]
REPEATED_ID: dict[int | str, dict[str, Any]] = {200: {"description": "Repeated id", "model": MessageResponse}}


@router.post("/messages", status_code=201, responses=REPEATED_ID)
def create_message(
    body: MessageCreate, response: Response, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> MessageResponse:
    """Queue one mail per address of the audience. A repeated id gives 200. Errors: no_recipients."""
    if not compose.create_message(session, school, body, now):
        response.status_code = 200
    return outbox.read_message(session, school.id, body.id)


@router.post("/messages/test", status_code=201, responses=REPEATED_ID)
def create_test_message(
    body: AddressCheckCreate,
    response: Response,
    school: CurrentSchool,
    session: DatabaseSession,
    now: CurrentTime,
) -> MessageResponse:
    """Queue a test mail to one guardian. A repeated id gives 200."""
    if not compose.create_test_message(session, school, body, now):
        response.status_code = 200
    return outbox.read_message(session, school.id, body.id)


@router.post("/messages/preview")
def preview_message(
    body: MessageDraft, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> MessagePreview:
    """Describe what sending the draft would do. The subject, body and audience may be empty."""
    return compose.preview_message(session, school, body, now)


@router.get("/messages")
def list_messages(
    school: CurrentSchool,
    session: DatabaseSession,
    status: StatusFilter = None,
    kind: KindFilter = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> MessagePage:
    """Return messages, newest first. `status` matches a message that has any delivery in that status."""
    return outbox.list_messages(
        session, school.id, statuses=status or [], kinds=kind or [], cursor=cursor, limit=limit
    )


@router.get("/messages/status")
def get_mail_status(school: CurrentSchool, session: DatabaseSession) -> MailStatus:
    """Count the mail that is waiting or needs the operator."""
    return outbox.read_mail_status(session, school.id)


@router.get("/messages/{message_id}")
def get_message(message_id: UUID, school: CurrentSchool, session: DatabaseSession) -> MessageResponse:
    return outbox.read_message(session, school.id, message_id)


@router.get("/messages/{message_id}/deliveries")
def list_deliveries(
    message_id: UUID,
    school: CurrentSchool,
    session: DatabaseSession,
    status: StatusFilter = None,
    cursor: PositionCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> DeliveryPage:
    """Return the message's deliveries in the order of the students' readings."""
    message = outbox.get_message(session, school.id, message_id)
    return outbox.list_deliveries(session, message, statuses=status or [], cursor=cursor, limit=limit)


@router.delete("/messages/{message_id}", status_code=204)
def cancel_message(
    message_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> None:
    """Cancel the queued and failed deliveries. The message stays in the history."""
    message = outbox.get_message(session, school.id, message_id)
    deliveries.cancel_messages(session, school.id, [message.id], DeliveryCause.CANCELLED_BY_OPERATOR, now)


@router.post("/messages/{message_id}/retry")
def retry_message(
    message_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> RetryResult:
    """Queue the message's failed and bounced deliveries again, to the guardians' current addresses."""
    message = outbox.get_message(session, school.id, message_id)
    return RetryResult(retried_count=deliveries.retry_message(session, message, now))


@router.post("/deliveries/retry")
def retry_failed_deliveries(school: CurrentSchool, session: DatabaseSession, now: CurrentTime) -> RetryResult:
    """Queue every failed delivery again. Bounced deliveries are left alone."""
    return RetryResult(retried_count=deliveries.retry_failed_deliveries(session, school.id, now))


@router.post("/deliveries/{delivery_id}/retry")
def retry_delivery(
    delivery_id: UUID, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> RetryResult:
    """Queue a failed or bounced delivery again. Any other status gives a count of 0."""
    return RetryResult(retried_count=deliveries.retry_delivery(session, school.id, delivery_id, now))


@router.get("/alerts")
def list_alerts(school: CurrentSchool, session: DatabaseSession) -> AlertList:
    """Return the alerts that no device has acknowledged. The WebSocket /realtime pushes the same objects."""
    return AlertList.model_validate({"items": alerts.list_pending_alerts(session, school.id)})
