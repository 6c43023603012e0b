from sqlalchemy import select

from weighpoint.agents.models import Agent
from weighpoint.database import SessionFactory
from weighpoint.kyc.provider import KycProvider
from weighpoint.kyc.results import IS_AWAITING_RESULT, poll_kyc_status


async def poll_pending_verifications(
    session_factory: SessionFactory, provider: KycProvider
) -> None:
    """Poll the least recently checked agents first, so that an interrupted run starves nobody."""
    async with session_factory() as session:
        agent_ids = await session.scalars(
            select(Agent.id).where(IS_AWAITING_RESULT).order_by(Agent.kyc_checked_at.nulls_first())
        )
        for agent_id in agent_ids.all():
            await poll_kyc_status(session, provider, agent_id)
