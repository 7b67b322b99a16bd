"""The mail that an operator writes: preview, send, and the test mail that checks an address."""

from datetime import datetime

from sqlalchemy.orm import Session

from kitayo.core.errors import ErrorCode, InvalidInputError
from kitayo.core.idempotency import claim_request_id
from kitayo.mail.audience import collect_students, resolve_audience
from kitayo.mail.enqueue import build_message, enqueue_message
from kitayo.mail.models import MessageKind
from kitayo.mail.placeholders import find_unknown_placeholders, render_mail
from kitayo.mail.schemas import (
    AddressCheckCreate,
    GuardiansAudience,
    MessageCreate,
    MessageDraft,
    MessagePreview,
    SampleMail,
    StudentReference,
)
from kitayo.mail.texts import TEXTS, MailText, get_sender_name
from kitayo.schools.models import School

MAX_LISTED_STUDENT_COUNT = 100


def preview_message(session: Session, school: School, draft: MessageDraft, now: datetime) -> MessagePreview:
    audience = resolve_audience(session, school.id, draft.audience)
    sample = None
    if audience.recipients:
        recipient = audience.recipients[0]
        text = render_mail(MailText(draft.subject, draft.body), school, now, recipient.students)
        sample = SampleMail(
            sender_name=get_sender_name(school),
            email=recipient.email,
            guardian_name=recipient.name,
            subject=text.subject,
            body=text.body,
        )
    return MessagePreview(
        recipient_count=len(audience.recipients),
        student_count=len(collect_students(audience.recipients)),
        sample=sample,
        students_without_address=[
            StudentReference(id=student.id, name=student.name)
            for student in audience.students_without_address[:MAX_LISTED_STUDENT_COUNT]
        ],
        students_without_address_count=len(audience.students_without_address),
        unknown_placeholders=find_unknown_placeholders(draft.subject, draft.body),
    )


def create_message(session: Session, school: School, fields: MessageCreate, now: datetime) -> bool:
    """Queue the message. Return False, changing nothing, if fields.id was already processed."""
    if not claim_request_id(session, school.id, fields.id):
        return False
    recipients = resolve_audience(session, school.id, fields.audience).recipients
    if not recipients:
        raise InvalidInputError(ErrorCode.NO_RECIPIENTS, "audience contains no address.", field="audience")
    text = MailText(fields.subject, fields.body)
    rows = build_message(school, MessageKind(fields.kind), text, recipients, now=now, message_id=fields.id)
    enqueue_message(session, rows)
    return True


def create_test_message(session: Session, school: School, fields: AddressCheckCreate, now: datetime) -> bool:
    """Queue a test mail to one guardian. Return False if fields.id was already processed."""
    if not claim_request_id(session, school.id, fields.id):
        return False
    audience = GuardiansAudience(type="guardians", guardian_ids=[fields.guardian_id])
    recipients = resolve_audience(session, school.id, audience).recipients
    text = TEXTS[school.language].test
    rows = build_message(school, MessageKind.TEST, text, recipients, now=now, message_id=fields.id)
    enqueue_message(session, rows)
    return True
