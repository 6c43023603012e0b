"""Erases an agent's personal data in the database. Collections and the ledger stay."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.auth.models import AuthSession, Login
from weighpoint.collections.models import Collection
from weighpoint.deletion.suspensions import update_suspended_subject
from weighpoint.kyc.models import KycAttempt
from weighpoint.settings import Settings


async def erase_collection_details(session: AsyncSession, agent_id: UUID) -> None:
    detail_count = func.num_nonnulls(Collection.lat, Collection.accuracy_m, Collection.void_reason)
    await session.execute(
        update(Collection)
        .where(Collection.agent_id == agent_id, detail_count > 0)
        .values(lat=None, lng=None, accuracy_m=None, void_reason=None)
        .execution_options(synchronize_session=False)
    )


async def erase_agent(session: AsyncSession, settings: Settings, agent: Agent) -> list[str]:
    """Erase a locked agent. Return the IDs of the sessions that the provider must erase."""
    await update_suspended_subject(session, settings, agent)
    await session.execute(delete(Login).filter_by(agent_id=agent.id))
    await session.execute(delete(AuthSession).filter_by(agent_id=agent.id))
    await erase_collection_details(session, agent.id)

    agent.auth_issuer = agent.auth_subject = None
    agent.full_name = agent.phone = agent.area = ""
    agent.kyc_status = "not_started"
    agent.kyc_session_id = agent.kyc_session_url = agent.kyc_decline_reason = None
    agent.kyc_checked_at = None
    agent.erased_at = datetime.now(UTC)

    provider_session_ids = await session.scalars(
        delete(KycAttempt).filter_by(agent_id=agent.id).returning(KycAttempt.provider_session_id)
    )
    return list(provider_session_ids)
