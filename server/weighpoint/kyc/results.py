"""Copies the state of the provider's sessions to their agents."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent, KycStatus
from weighpoint.kyc.errors import KycProviderUnavailableError
from weighpoint.kyc.models import KycAttempt
from weighpoint.kyc.provider import KycProvider, SessionResult
from weighpoint.kyc.settings import ProviderState

MIN_POLL_INTERVAL = timedelta(seconds=5)
KYC_STATUS_BY_PROVIDER_STATE: dict[ProviderState, KycStatus] = {
    "open": "pending",
    "in_review": "pending",
    "approved": "approved",
    "declined": "declined",
    "expired": "not_started",
}
IS_AWAITING_RESULT = and_(Agent.kyc_status == "pending", Agent.kyc_session_id.is_not(None))


async def apply_result(
    session: AsyncSession, agent_id: UUID, provider_session_id: str, result: SessionResult
) -> None:
    """Apply `result` only while the agent is still pending on that session."""
    # A provider reopens a session in review when it needs another document.
    original_url = (
        select(KycAttempt.provider_session_url)
        .filter_by(agent_id=agent_id, provider_session_id=provider_session_id)
        .order_by(KycAttempt.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    await session.execute(
        update(Agent)
        .filter_by(id=agent_id, kyc_status="pending", kyc_session_id=provider_session_id)
        .values(
            kyc_status=KYC_STATUS_BY_PROVIDER_STATE[result.state],
            kyc_session_url=original_url if result.state == "open" else None,
            kyc_decline_reason=result.reason if result.state == "declined" else None,
        )
    )


async def refresh_kyc_status(
    session: AsyncSession, provider: KycProvider, agent_id: UUID, min_interval: timedelta
) -> None:
    """Fetch and apply a pending agent's result, unless it was checked within `min_interval`.

    Commits `session`, so that no connection is held during the provider's call.
    """
    now = datetime.now(UTC)
    is_check_due = or_(Agent.kyc_checked_at.is_(None), Agent.kyc_checked_at <= now - min_interval)
    provider_session_id = await session.scalar(
        update(Agent)
        .where(Agent.id == agent_id, IS_AWAITING_RESULT, is_check_due)
        .values(kyc_checked_at=now)
        .returning(Agent.kyc_session_id)
    )
    await session.commit()
    if provider_session_id is not None:
        result = await provider.fetch_result(provider_session_id)
        await apply_result(session, agent_id, provider_session_id, result)
        await session.commit()


async def poll_kyc_status(session: AsyncSession, provider: KycProvider, agent_id: UUID) -> None:
    """Refresh at most once per MIN_POLL_INTERVAL. A provider failure changes nothing."""
    with suppress(KycProviderUnavailableError):
        await refresh_kyc_status(session, provider, agent_id, MIN_POLL_INTERVAL)
