"""Keeps a suspension in force across erasure and a new sign-up."""

import hmac
import json

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from weighpoint.agents.models import Agent
from weighpoint.deletion.models import SuspendedSubject
from weighpoint.settings import Settings


def hash_subject(settings: Settings, issuer: str, subject: str) -> str:
    key = settings.subject_hash_key.get_secret_value().encode()
    return hmac.new(key, json.dumps([issuer, subject]).encode(), "sha256").hexdigest()


async def is_subject_suspended(
    session: AsyncSession, settings: Settings, issuer: str, subject: str
) -> bool:
    return await session.get(SuspendedSubject, hash_subject(settings, issuer, subject)) is not None


async def update_suspended_subject(session: AsyncSession, settings: Settings, agent: Agent) -> None:
    """Store the hash of a suspended agent, or delete that of a reinstated one, before erasure."""
    if agent.auth_issuer is None or agent.auth_subject is None:
        return
    subject_hash = hash_subject(settings, agent.auth_issuer, agent.auth_subject)
    if agent.status == "suspended":
        await session.merge(SuspendedSubject(subject_hash=subject_hash))
    else:
        await session.execute(delete(SuspendedSubject).filter_by(subject_hash=subject_hash))
