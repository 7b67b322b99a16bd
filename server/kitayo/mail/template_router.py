from uuid import UUID

from fastapi import APIRouter, Response

from kitayo.core.dependencies import CurrentTime, DatabaseSession
from kitayo.mail import templates
from kitayo.mail.schemas import (
    BuiltInTemplates,
    TemplateCreate,
    TemplateList,
    TemplateResponse,
    TemplateUpdate,
)
from kitayo.schools.dependencies import CurrentSchool

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
def list_templates(school: CurrentSchool, session: DatabaseSession) -> TemplateList:
    """Return every template: the built-in ones, then the school's own in order of creation."""
    return TemplateList.model_validate({"items": templates.list_templates(session, school.id)})


@router.post(
    "", status_code=201, responses={200: {"description": "Repeated id", "model": TemplateResponse | None}}
)
def create_template(
    body: TemplateCreate,
    response: Response,
    school: CurrentSchool,
    session: DatabaseSession,
    now: CurrentTime,
) -> TemplateResponse | None:
    """Create a template. A repeated id gives 200, with null if the template has since been deleted."""
    if not templates.create_template(session, school.id, body, now):
        response.status_code = 200
    template = templates.find_template(session, school.id, body.id)
    return None if template is None else TemplateResponse.model_validate(template)


@router.post("/built-in")
def seed_built_in_templates(
    body: BuiltInTemplates, school: CurrentSchool, session: DatabaseSession, now: CurrentTime
) -> TemplateList:
    """Store the app's built-in templates unless the school has them, and return every template."""
    templates.seed_built_in_templates(session, school.id, body.items, now)
    return list_templates(school, session)


@router.patch("/{template_id}")
def update_template(
    template_id: UUID, body: TemplateUpdate, school: CurrentSchool, session: DatabaseSession
) -> TemplateResponse:
    """Update a template. Errors: built_in_template."""
    return TemplateResponse.model_validate(templates.update_template(session, school.id, template_id, body))


@router.delete("/{template_id}", status_code=204)
def delete_template(template_id: UUID, school: CurrentSchool, session: DatabaseSession) -> None:
    """Delete a template. If it was in use, the first built-in one takes over. Errors: built_in_template."""
    templates.delete_template(session, school.id, template_id)
