from fastapi import APIRouter

from weighpoint.agents import service
from weighpoint.agents.schemas import AgentProfile
from weighpoint.auth.dependencies import SignedInCaller
from weighpoint.auth.errors import UnauthorizedError
from weighpoint.dependencies import SessionDep
from weighpoint.errors import document_errors
from weighpoint.kyc.dependencies import KycProviderDep
from weighpoint.kyc.results import poll_kyc_status

router = APIRouter(tags=["agents"])


@router.get("/me", responses=document_errors(UnauthorizedError))
async def get_me(
    session: SessionDep, provider: KycProviderDep, caller: SignedInCaller
) -> AgentProfile:
    """Return the signed-in agent, whatever their status."""
    if caller.kyc_status == "pending":
        await poll_kyc_status(session, provider, caller.agent_id)
    return await service.get_profile(session, caller.agent_id)
