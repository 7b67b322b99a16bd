"""A school's templates, and which of them arrival and departure mail use."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from kitayo.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from kitayo.core.idempotency import claim_request_id
from kitayo.core.notify import publish_change
from kitayo.mail.models import Template, TemplateCategory
from kitayo.mail.schemas import TemplateContent, TemplateCreate, TemplateUpdate
from kitayo.mail.texts import TEXTS, MailText
from kitayo.schools.models import School
from kitayo.schools.service import lock_school

AUTOMATIC_CATEGORIES = (TemplateCategory.ARRIVAL, TemplateCategory.DEPARTURE)
DISPLAY_ORDER = (Template.built_in.desc(), Template.created_at, Template.position, Template.id)


def list_templates(session: Session, school_id: UUID) -> Sequence[Template]:
    return session.scalars(
        select(Template).where(Template.school_id == school_id).order_by(*DISPLAY_ORDER)
    ).all()


def find_template(session: Session, school_id: UUID, template_id: UUID) -> Template | None:
    return session.scalar(select(Template).where(Template.school_id == school_id, Template.id == template_id))


def get_template(session: Session, school_id: UUID, template_id: UUID) -> Template:
    template = find_template(session, school_id, template_id)
    if template is None:
        raise NotFoundError(f"Template {template_id} does not exist.")
    return template


def get_text_in_use(session: Session, school: School, category: TemplateCategory) -> MailText:
    """Return the arrival or departure template in use, or the server's one-line text if there is none."""
    row = session.execute(
        select(Template.title, Template.body).where(
            Template.school_id == school.id, Template.category == category, Template.in_use
        )
    ).first()
    if row is not None:
        return MailText(*row)
    texts = TEXTS[school.language]
    return texts.arrival if category == TemplateCategory.ARRIVAL else texts.departure


def seed_built_in_templates(
    session: Session, school_id: UUID, contents: list[TemplateContent], now: datetime
) -> None:
    """Store `contents` as the school's built-in templates, unless it already has some."""
    lock_school(session, school_id)
    if session.scalar(select(exists().where(Template.school_id == school_id, Template.built_in))):
        return
    session.add_all(
        Template(
            **content.model_dump(),
            id=uuid4(),
            school_id=school_id,
            built_in=True,
            position=index,
            created_at=now,
        )
        for index, content in enumerate(contents)
    )
    _finish_change(session, school_id)


def create_template(session: Session, school_id: UUID, fields: TemplateCreate, now: datetime) -> bool:
    """Create the template. Return False, changing nothing, if fields.id was already processed."""
    if not claim_request_id(session, school_id, fields.id):
        return False
    lock_school(session, school_id)
    template = Template(**fields.model_dump(exclude={"in_use"}), school_id=school_id, created_at=now)
    session.add(template)
    if fields.in_use:
        _put_in_use(session, template)
    _finish_change(session, school_id)
    return True


def update_template(session: Session, school_id: UUID, template_id: UUID, fields: TemplateUpdate) -> Template:
    lock_school(session, school_id)
    template = get_template(session, school_id, template_id)
    changes = fields.model_dump(exclude_unset=True, exclude={"in_use"})
    changes_category = changes.get("category", template.category) != template.category
    if changes_category and template.built_in:
        raise ConflictError(
            ErrorCode.BUILT_IN_TEMPLATE, "The category of a built-in template is fixed.", field="category"
        )
    if changes_category or fields.in_use is False:
        template.in_use = False
    for field_name, value in changes.items():
        setattr(template, field_name, value)
    if fields.in_use:
        _put_in_use(session, template)
    _finish_change(session, school_id)
    return template


def delete_template(session: Session, school_id: UUID, template_id: UUID) -> None:
    lock_school(session, school_id)
    template = get_template(session, school_id, template_id)
    if template.built_in:
        raise ConflictError(ErrorCode.BUILT_IN_TEMPLATE, "A built-in template cannot be deleted.")
    session.delete(template)
    _finish_change(session, school_id)


def _put_in_use(session: Session, template: Template) -> None:
    if template.category not in AUTOMATIC_CATEGORIES:
        raise InvalidInputError(
            ErrorCode.INVALID_VALUE, "inUse applies only to arrival and departure templates.", field="inUse"
        )
    session.execute(
        update(Template)
        .where(Template.school_id == template.school_id, Template.category == template.category)
        .values(in_use=False)
    )
    template.in_use = True


def _finish_change(session: Session, school_id: UUID) -> None:
    """Give each automatic category that has no template in use its first built-in, and publish the change."""
    templates = list_templates(session, school_id)
    for category in AUTOMATIC_CATEGORIES:
        candidates = [template for template in templates if template.category == category]
        if candidates and candidates[0].built_in and not any(template.in_use for template in candidates):
            candidates[0].in_use = True
    session.flush()
    publish_change(session, school_id, "templates")
