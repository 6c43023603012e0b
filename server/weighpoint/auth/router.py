from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, status
from fastapi.responses import RedirectResponse

from weighpoint.agents.service import get_profile
from weighpoint.auth import logins, sessions
from weighpoint.auth.dependencies import SignedInCaller
from weighpoint.auth.errors import (
    InvalidLoginCodeError,
    ReturnUrlNotAllowedError,
    SignInUnavailableError,
    UnauthorizedError,
    UnknownLoginError,
)
from weighpoint.auth.oidc import OidcClient
from weighpoint.auth.schemas import (
    CallbackQuery,
    CreatedSession,
    LoginRequest,
    SessionRequest,
    StartedLogin,
    Token,
)
from weighpoint.dependencies import SessionDep, SettingsDep
from weighpoint.errors import InvalidInputError, document_errors

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_oidc_client(request: Request) -> OidcClient:
    oidc_client: OidcClient = request.app.state.oidc_client
    return oidc_client


OidcClientDep = Annotated[OidcClient, Depends(get_oidc_client)]


@router.post(
    "/start",
    responses=document_errors(InvalidInputError, ReturnUrlNotAllowedError, SignInUnavailableError),
)
async def start_login(
    session: SessionDep, settings: SettingsDep, oidc_client: OidcClientDep, body: LoginRequest
) -> StartedLogin:
    """Start a sign-in, valid for 10 minutes. The app keeps `codeVerifier` and opens the URL."""
    return await logins.start_login(session, settings, oidc_client, body.return_url)


@router.get(
    "/callback",
    status_code=status.HTTP_303_SEE_OTHER,
    response_class=RedirectResponse,
    responses=document_errors(UnknownLoginError, InvalidInputError),
)
async def complete_login(
    session: SessionDep,
    settings: SettingsDep,
    oidc_client: OidcClientDep,
    callback: Annotated[CallbackQuery, Query()],
) -> str:
    """Redirect to `returnUrl` with a single-use `code`, valid for 60 seconds, or an `error`."""
    return await logins.complete_login(session, settings, oidc_client, callback)


@router.post("/session", responses=document_errors(InvalidLoginCodeError, InvalidInputError))
async def create_session(
    session: SessionDep, settings: SettingsDep, body: SessionRequest
) -> CreatedSession:
    """Exchange the callback's `code` for a bearer token."""
    agent_id = await logins.redeem_login_code(session, body.code, body.code_verifier)
    token = await sessions.create_auth_session(session, settings, agent_id)
    return CreatedSession(
        token=token.token,
        refresh_after=token.refresh_after,
        agent=await get_profile(session, agent_id),
    )


@router.post("/refresh", responses=document_errors(UnauthorizedError))
async def refresh_token(
    session: SessionDep, settings: SettingsDep, caller: SignedInCaller
) -> Token:
    """Issue a new token for the same session. The previous token stays valid."""
    return await sessions.extend_auth_session(session, settings, caller.auth_session_id)


@router.delete(
    "/session",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(UnauthorizedError),
)
async def delete_session(session: SessionDep, caller: SignedInCaller) -> None:
    """Sign out: revoke every token of the session."""
    await sessions.revoke_auth_session(session, caller.auth_session_id)
