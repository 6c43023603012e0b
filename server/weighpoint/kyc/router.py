from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from weighpoint.auth.dependencies import SignedInCaller
from weighpoint.auth.errors import AgentSuspendedError, ReturnUrlNotAllowedError, UnauthorizedError
from weighpoint.dependencies import SessionDep, SettingsDep
from weighpoint.errors import InvalidInputError, document_errors
from weighpoint.kyc import service
from weighpoint.kyc.dependencies import KycProviderDep
from weighpoint.kyc.errors import (
    KycAlreadyApprovedError,
    KycAttemptsExceededError,
    KycInReviewError,
    KycProviderUnavailableError,
    UnknownKycAttemptError,
)
from weighpoint.kyc.schemas import KycSession, KycSessionInput

router = APIRouter(prefix="/kyc", tags=["verification"])


@router.post(
    "/session",
    responses=document_errors(
        UnauthorizedError,
        AgentSuspendedError,
        KycAlreadyApprovedError,
        KycInReviewError,
        InvalidInputError,
        ReturnUrlNotAllowedError,
        KycAttemptsExceededError,
        KycProviderUnavailableError,
    ),
)
async def start_verification(
    session: SessionDep,
    settings: SettingsDep,
    provider: KycProviderDep,
    caller: SignedInCaller,
    body: KycSessionInput,
) -> KycSession:
    """Return the provider's hosted page. Resuming an open session counts no attempt."""
    return await service.start_verification(session, settings, provider, caller, body.return_url)


@router.get(
    "/return", status_code=303, responses=document_errors(UnknownKycAttemptError, InvalidInputError)
)
async def return_from_verification(
    session: SessionDep, attempt_id: Annotated[UUID, Query(alias="attempt")]
) -> RedirectResponse:
    """Redirect the browser from the provider's hosted page to the app."""
    return RedirectResponse(await service.record_return(session, attempt_id), 303)
