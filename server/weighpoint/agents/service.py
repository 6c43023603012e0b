from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.agents.schemas import AgentProfile


async def get_profile(session: AsyncSession, agent_id: UUID) -> AgentProfile:
    agent = await session.get_one(Agent, agent_id, populate_existing=True)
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
        kyc_remaining_attempt_count=3,
        kyc_retry_at=None,
        deletion_due_at=None,
    )
