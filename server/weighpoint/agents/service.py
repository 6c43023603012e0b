from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.agents.schemas import AgentProfile
from weighpoint.deletion.service import find_open_request
from weighpoint.kyc.service import get_attempt_allowance


async def get_profile(session: AsyncSession, agent_id: UUID) -> AgentProfile:
    agent = await session.get_one(Agent, agent_id, populate_existing=True)
    allowance = await get_attempt_allowance(session, agent_id)
    deletion_request = await find_open_request(session, agent_id)
    return AgentProfile(
        id=agent.id,
        full_name=agent.full_name,
        phone=agent.phone,
        area=agent.area,
        status=agent.status,
        kyc_status=agent.kyc_status,
        kyc_decline_reason=agent.kyc_decline_reason,
        created_at=agent.created_at,
        kyc_can_resume=agent.kyc_status == "pending" and agent.kyc_session_url is not None,
        kyc_remaining_attempt_count=allowance.remaining_count,
        kyc_retry_at=allowance.retry_at,
        deletion_due_at=deletion_request.due_at if deletion_request else None,
    )
