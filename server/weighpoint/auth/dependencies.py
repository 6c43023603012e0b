from typing import Annotated

import structlog
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from weighpoint.auth.errors import AgentNotApprovedError, AgentSuspendedError, UnauthorizedError
from weighpoint.auth.sessions import Caller, authenticate
from weighpoint.dependencies import connect_for_reading

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(request: Request, credentials: Credentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    async with connect_for_reading(request) as connection:
        caller = await authenticate(connection, request.app.state.settings, credentials.credentials)
    structlog.contextvars.bind_contextvars(agent_id=str(caller.agent_id))
    return caller


async def get_approved_caller(request: Request, credentials: Credentials) -> Caller:
    caller = await get_caller(request, credentials)
    if caller.status == "suspended":
        raise AgentSuspendedError
    if caller.kyc_status != "approved":
        raise AgentNotApprovedError
    return caller


SignedInCaller = Annotated[Caller, Depends(get_caller)]
ApprovedCaller = Annotated[Caller, Depends(get_approved_caller)]
