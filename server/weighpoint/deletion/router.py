from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from weighpoint.auth.dependencies import SignedInCaller
from weighpoint.auth.errors import UnauthorizedError
from weighpoint.deletion import service
from weighpoint.deletion.schemas import DeletionRequestOutput
from weighpoint.deletion.settings import DeletionSettings
from weighpoint.dependencies import SessionDep
from weighpoint.errors import InvalidInputError, document_errors

router = APIRouter(tags=["privacy"])
templates = Jinja2Templates(Path(__file__).parent / "templates")


async def get_deletion_settings(request: Request) -> DeletionSettings:
    settings: DeletionSettings = request.app.state.deletion_settings
    return settings


DeletionSettingsDep = Annotated[DeletionSettings, Depends(get_deletion_settings)]


@router.post(
    "/deletion-requests",
    status_code=201,
    responses={
        200: {"model": DeletionRequestOutput, "description": "The request that is already open."},
        **document_errors(UnauthorizedError),
    },
)
async def request_deletion(
    session: SessionDep, settings: DeletionSettingsDep, caller: SignedInCaller, response: Response
) -> DeletionRequestOutput:
    """Schedule the erasure of the caller's personal data, whatever their status."""
    request, is_created = await service.request_deletion(session, settings, caller.agent_id)
    response.status_code = 201 if is_created else 200
    return DeletionRequestOutput.model_validate(request)


@router.get(
    "/privacy",
    # With HTMLResponse, FastAPI would document the JSON error bodies as HTML too.
    response_class=Response,
    responses={200: {"content": {"text/html": {}}}, **document_errors(InvalidInputError)},
)
async def get_privacy_page(
    request: Request, settings: DeletionSettingsDep, language: Literal["en", "ar"] = "en"
) -> HTMLResponse:
    """Say what is collected, how long it is kept and how to ask for deletion."""
    context = {
        "language": language,
        "operator_name": settings.privacy_operator_name,
        "contact_email": settings.privacy_contact_email,
        "delay_days": settings.deletion_delay_days,
    }
    return templates.TemplateResponse(request, f"privacy.{language}.html", context)
