from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.deletion.mails import build_request_mail
from weighpoint.deletion.models import DeletionRequest
from weighpoint.deletion.settings import DeletionSettings


async def find_open_request(session: AsyncSession, agent_id: UUID) -> DeletionRequest | None:
    return await session.scalar(select(DeletionRequest).filter_by(agent_id=agent_id, state="open"))


async def request_deletion(
    session: AsyncSession, settings: DeletionSettings, agent_id: UUID
) -> tuple[DeletionRequest, bool]:
    """Return the agent's open request, and whether this call created it."""
    # The row lock makes concurrent calls share one request.
    await session.get_one(Agent, agent_id, with_for_update={"key_share": True})
    if open_request := await find_open_request(session, agent_id):
        return open_request, False

    now = datetime.now(UTC)
    due_at = now + timedelta(days=settings.deletion_delay_days)
    request = DeletionRequest(agent_id=agent_id, requested_at=now, due_at=due_at)
    session.add(request)
    await session.flush()
    session.add(build_request_mail(request))
    return request, True
