"""Starts, resumes and limits verification attempts."""

import math
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.auth.errors import AgentSuspendedError, UnauthorizedError
from weighpoint.auth.return_urls import check_return_url
from weighpoint.auth.sessions import Caller
from weighpoint.kyc.errors import (
    KycAlreadyApprovedError,
    KycAttemptsExceededError,
    KycInReviewError,
    UnknownKycAttemptError,
)
from weighpoint.kyc.models import KycAttempt
from weighpoint.kyc.provider import KycProvider
from weighpoint.kyc.results import refresh_kyc_status
from weighpoint.kyc.schemas import KycSession
from weighpoint.settings import Settings

MAX_ATTEMPT_COUNT = 3
ATTEMPT_WINDOW = timedelta(hours=24)


class AttemptAllowance(NamedTuple):
    remaining_count: int
    # Set only when no attempt remains.
    retry_at: datetime | None


async def get_attempt_allowance(session: AsyncSession, agent_id: UUID) -> AttemptAllowance:
    window_start = datetime.now(UTC) - ATTEMPT_WINDOW
    result = await session.scalars(
        select(KycAttempt.created_at)
        .where(KycAttempt.agent_id == agent_id, KycAttempt.created_at > window_start)
        .order_by(KycAttempt.created_at.desc())
        .limit(MAX_ATTEMPT_COUNT)
    )
    start_times = result.all()
    remaining_count = MAX_ATTEMPT_COUNT - len(start_times)
    retry_at = None if remaining_count else start_times[-1] + ATTEMPT_WINDOW
    return AttemptAllowance(remaining_count, retry_at)


async def check_attempt_allowance(session: AsyncSession, agent_id: UUID) -> None:
    retry_at = (await get_attempt_allowance(session, agent_id)).retry_at
    if retry_at is not None:
        delay_seconds = math.ceil((retry_at - datetime.now(UTC)).total_seconds())
        raise KycAttemptsExceededError(headers={"Retry-After": str(delay_seconds)})


def get_resumable_session(agent: Agent) -> KycSession | None:
    """Return the agent's open session, or None if they may start a new one. Raise otherwise."""
    if agent.erased_at is not None:
        raise UnauthorizedError
    if agent.kyc_status == "approved":
        raise KycAlreadyApprovedError
    if agent.kyc_status != "pending":
        return None
    if agent.kyc_session_id is None or agent.kyc_session_url is None:
        raise KycInReviewError
    return KycSession(session_id=agent.kyc_session_id, url=agent.kyc_session_url)


async def create_attempt(
    session: AsyncSession, settings: Settings, provider: KycProvider, agent: Agent, return_url: str
) -> KycSession:
    await check_attempt_allowance(session, agent.id)
    attempt_id = uuid4()
    kyc_session = await provider.create_session(
        agent.id, f"{settings.public_url}/kyc/return?attempt={attempt_id}"
    )
    session.add(
        KycAttempt(
            id=attempt_id,
            agent_id=agent.id,
            provider_session_id=kyc_session.session_id,
            provider_session_url=kyc_session.url,
            return_url=return_url,
            created_at=datetime.now(UTC),
        )
    )
    agent.kyc_status = "pending"
    agent.kyc_session_id = kyc_session.session_id
    agent.kyc_session_url = kyc_session.url
    agent.kyc_decline_reason = None
    agent.kyc_checked_at = None
    return kyc_session


async def start_verification(
    session: AsyncSession,
    settings: Settings,
    provider: KycProvider,
    caller: Caller,
    return_url: str,
) -> KycSession:
    """Return the caller's open session, or create one, which counts as an attempt."""
    if caller.status == "suspended":
        raise AgentSuspendedError
    check_return_url(settings, return_url)
    # A stored session may have expired or been decided since the last poll.
    await refresh_kyc_status(session, provider, caller.agent_id, min_interval=timedelta(0))

    async with provider.creation_semaphore:
        # The row lock makes concurrent requests share one attempt.
        agent = await session.get_one(Agent, caller.agent_id, with_for_update={"key_share": True})
        kyc_session = get_resumable_session(agent)
        if kyc_session is None:
            return await create_attempt(session, settings, provider, agent, return_url)

    # The agent may be resuming on a device with another return URL.
    await session.execute(
        update(KycAttempt)
        .filter_by(agent_id=agent.id, provider_session_id=kyc_session.session_id)
        .values(return_url=return_url)
    )
    return kyc_session


async def record_return(session: AsyncSession, attempt_id: UUID) -> str:
    """Make the next GET /me ask the provider at once, and return the app's return URL."""
    attempt = await session.get(KycAttempt, attempt_id)
    if attempt is None:
        raise UnknownKycAttemptError
    await session.execute(update(Agent).filter_by(id=attempt.agent_id).values(kyc_checked_at=None))
    return attempt.return_url
