"""The erasure job. Each step is one transaction and can be repeated or run concurrently."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import func, select, update

from weighpoint.agents.models import Agent
from weighpoint.database import SessionFactory
from weighpoint.deletion.erasure import erase_agent, erase_collection_details
from weighpoint.deletion.mails import build_completion_mail
from weighpoint.deletion.models import DeletionRequest
from weighpoint.kyc.errors import KycProviderUnavailableError
from weighpoint.kyc.provider import KycProvider
from weighpoint.settings import Settings

LATE_UPLOAD_WINDOW = timedelta(hours=1)

logger = structlog.get_logger()


async def erase_locally(
    session_factory: SessionFactory, settings: Settings, request_id: UUID
) -> None:
    async with session_factory.begin() as session:
        request = await session.get(DeletionRequest, request_id, with_for_update=True)
        if request is None:  # The administrator has withdrawn it.
            return
        agent = await session.get_one(Agent, request.agent_id, with_for_update=True)
        if agent.erased_at is None:
            request.provider_session_ids = await erase_agent(session, settings, agent)


async def erase_late_uploads(session_factory: SessionFactory) -> None:
    """Erase the details of uploads that were in flight during their agent's erasure."""
    async with session_factory.begin() as session:
        agent_ids = await session.scalars(
            select(Agent.id).where(Agent.erased_at > datetime.now(UTC) - LATE_UPLOAD_WINDOW)
        )
        for agent_id in agent_ids.all():
            await erase_collection_details(session, agent_id)


async def erase_at_provider(
    session_factory: SessionFactory, provider: KycProvider, request_id: UUID
) -> None:
    """Erase the request's provider sessions. Those that fail remain for the next run."""
    column = DeletionRequest.provider_session_ids
    async with session_factory() as session:
        provider_session_ids = await session.scalar(select(column).filter_by(id=request_id))

    for provider_session_id in provider_session_ids or []:
        try:
            await provider.erase_session(provider_session_id)
        except KycProviderUnavailableError:
            continue
        async with session_factory.begin() as session:
            await session.execute(
                update(DeletionRequest)
                .filter_by(id=request_id)
                .values({column: func.array_remove(column, provider_session_id)})
            )


async def complete_if_erased(session_factory: SessionFactory, request_id: UUID) -> None:
    async with session_factory.begin() as session:
        request = await session.scalar(
            update(DeletionRequest)
            .filter_by(id=request_id, state="open", provider_session_ids=[])
            .values(state="done", completed_at=datetime.now(UTC))
            .returning(DeletionRequest)
        )
        if request is not None:
            session.add(build_completion_mail(request))
            logger.info("deletion_completed", deletion_request_id=str(request_id))


async def process_due_deletions(
    session_factory: SessionFactory, settings: Settings, provider: KycProvider
) -> None:
    async with session_factory() as session:
        result = await session.scalars(
            select(DeletionRequest.id)
            .where(DeletionRequest.state == "open", DeletionRequest.due_at <= datetime.now(UTC))
            .order_by(DeletionRequest.due_at)
        )
        request_ids = result.all()

    # All local erasures come first, so that a provider outage cannot delay them.
    for request_id in request_ids:
        await erase_locally(session_factory, settings, request_id)
    await erase_late_uploads(session_factory)

    for request_id in request_ids:
        await erase_at_provider(session_factory, provider, request_id)
        await complete_if_erased(session_factory, request_id)
