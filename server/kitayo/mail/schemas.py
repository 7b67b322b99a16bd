from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kitayo.core.schemas import OMITTED, ApiModel, ItemList, Page, Text
from kitayo.mail.models import AlertCode, DeliveryCause, DeliveryStatus, MessageKind, TemplateCategory
from kitayo.students.schemas import MAX_GRADE_LENGTH, NormalizedWidth

MAX_SUBJECT_LENGTH = 200
MAX_BODY_LENGTH = 10_000
MAX_BUILT_IN_TEMPLATE_COUNT = 100

Subject = Annotated[Text, Field(min_length=1, max_length=MAX_SUBJECT_LENGTH)]
Body = Annotated[Text, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class TemplateContent(ApiModel):
    category: TemplateCategory
    title: Subject = Field(description="The mail's subject.")
    body: Body


class TemplateCreate(TemplateContent):
    id: UUID
    in_use: bool = Field(default=OMITTED, description="Only for arrival and departure templates.")


class TemplateUpdate(ApiModel):
    category: TemplateCategory = Field(default=OMITTED, description="Fixed for a built-in template.")
    title: Subject = OMITTED
    body: Body = OMITTED
    in_use: bool = Field(default=OMITTED, description="False returns to the first built-in template.")


class BuiltInTemplates(ApiModel):
    items: list[TemplateContent] = Field(min_length=1, max_length=MAX_BUILT_IN_TEMPLATE_COUNT)


class TemplateResponse(ApiModel):
    id: UUID
    category: TemplateCategory
    title: str
    body: str
    built_in: bool
    in_use: bool = Field(description="True for the one arrival and the one departure template that are sent.")


class TemplateList(ItemList[TemplateResponse]):
    pass


class AllAudience(ApiModel):
    type: Literal["all"]


class GradeAudience(ApiModel):
    type: Literal["grade"]
    grade: Annotated[Text, Field(max_length=MAX_GRADE_LENGTH), NormalizedWidth]


class StudentsAudience(ApiModel):
    type: Literal["students"]
    student_ids: list[UUID]


class GuardiansAudience(ApiModel):
    type: Literal["guardians"]
    guardian_ids: list[UUID]


Audience = Annotated[
    AllAudience | GradeAudience | StudentsAudience | GuardiansAudience, Field(discriminator="type")
]


class MessageCreate(ApiModel):
    id: UUID
    kind: Literal["broadcast", "praise"]
    subject: Subject
    body: Body
    audience: Audience


class MessageDraft(ApiModel):
    subject: Annotated[Text, Field(max_length=MAX_SUBJECT_LENGTH)] = ""
    body: Annotated[Text, Field(max_length=MAX_BODY_LENGTH)] = ""
    audience: Audience


class AddressCheckCreate(ApiModel):
    id: UUID
    guardian_id: UUID


class StudentReference(ApiModel):
    id: UUID
    name: str


class SampleMail(ApiModel):
    sender_name: str
    email: str
    guardian_name: str
    subject: str
    body: str


class MessagePreview(ApiModel):
    recipient_count: int
    student_count: int = Field(description="Students for whom at least one address is mailed.")
    sample: SampleMail | None = Field(description="The first recipient's mail; null without recipients.")
    students_without_address: list[StudentReference] = Field(description="The first 100.")
    students_without_address_count: int
    unknown_placeholders: list[str] = Field(description="As typed, braces included.")


class DeliveryCounts(ApiModel):
    queued: int = 0
    failed: int = 0
    bounced: int = 0
    sent: int = 0
    cancelled: int = 0


class MessageResponse(ApiModel):
    id: UUID
    kind: MessageKind
    subject: str
    body: str
    recipient_count: int
    created_at: datetime
    status: DeliveryStatus = Field(description="The first status, in enum order, that any delivery has.")
    counts: DeliveryCounts
    cause: DeliveryCause | None = Field(
        description="The most frequent cause among failed deliveries, else bounced ones, else cancelled ones."
    )
    student: StudentReference | None = Field(description="Set when the mail concerns one student.")
    cancelled_at: datetime | None = Field(description="Once set, no delivery can be retried.")


class MessagePage(Page[MessageResponse]):
    pass


class DeliveryResponse(ApiModel):
    id: UUID
    message_id: UUID
    guardian_id: UUID | None = Field(description="Null for mail to the operator.")
    guardian_name: str
    student_id: UUID | None
    student_names: list[str] = Field(description="Several when siblings share the address.")
    email: str
    subject: str
    body: str
    status: DeliveryStatus
    cause: DeliveryCause | None
    error: str | None = Field(description="The mail server's response, for diagnosis.")
    attempts: int
    retry_at: datetime | None = Field(description="The next automatic retry of a failed delivery.")
    sent_at: datetime | None
    sent_late: bool = Field(description="Whether the mail carried the notice that it is late.")
    updated_at: datetime


class DeliveryPage(Page[DeliveryResponse]):
    pass


class RetryResult(ApiModel):
    retried_count: int


class MailStatus(ApiModel):
    queued_count: int
    failed_count: int = Field(description="failedDeliveryCount plus bouncedAddressCount.")
    failed_delivery_count: int = Field(description="What POST /deliveries/retry would resend.")
    bounced_address_count: int = Field(description="Active students' addresses that carry a bounce marker.")


class AlertResponse(ApiModel):
    id: UUID
    code: AlertCode
    count: int
    student_names: list[str] = Field(description="The latest 3 at most.")
    created_at: datetime


class AlertList(ItemList[AlertResponse]):
    pass
