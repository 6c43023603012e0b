"""Bearer tokens: JWTs that name a row of auth_sessions."""

from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from weighpoint.agents.models import Agent, AgentStatus, KycStatus
from weighpoint.auth.errors import UnauthorizedError
from weighpoint.auth.models import AuthSession
from weighpoint.auth.schemas import Token
from weighpoint.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
VERIFIED_TOKEN_CACHE_SIZE = 10_000


class TokenClaims(NamedTuple):
    auth_session_id: UUID
    expires_at: datetime


class Caller(NamedTuple):
    """The agent behind a valid token."""

    auth_session_id: UUID
    agent_id: UUID
    status: AgentStatus
    kyc_status: KycStatus
    created_at: datetime


SELECT_CALLER = (
    select(AuthSession.id, Agent.id, Agent.status, Agent.kyc_status, Agent.created_at)
    .join_from(AuthSession, Agent)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, auth_session_id: UUID, expires_at: datetime) -> Token:
    claims = {"sid": str(auth_session_id), "exp": expires_at}
    return Token(
        token=jwt.encode(claims, load_key(settings.token_secret), TOKEN_ALGORITHM),
        refresh_after=expires_at - TOKEN_LIFETIME / 2,
    )


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def decode_token(secret: SecretStr, token: str) -> TokenClaims:
    """Verify `token`. A cached result may have expired since, so check `expires_at`."""
    try:
        claims = jwt.decode(
            token,
            load_key(secret),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


async def authenticate(connection: AsyncConnection, settings: Settings, token: str) -> Caller:
    claims = decode_token(settings.token_secret, token)
    if claims.expires_at <= datetime.now(UTC):
        raise UnauthorizedError
    result = await connection.execute(SELECT_CALLER, {"auth_session_id": claims.auth_session_id})
    row = result.first()
    if row is None:
        raise UnauthorizedError
    return Caller(*row)


async def create_auth_session(session: AsyncSession, settings: Settings, agent_id: UUID) -> Token:
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    result = await session.execute(
        insert(AuthSession)
        .values(agent_id=agent_id, expires_at=expires_at)
        .returning(AuthSession.id)
    )
    return encode_token(settings, result.scalar_one(), expires_at)


async def extend_auth_session(
    session: AsyncSession, settings: Settings, auth_session_id: UUID
) -> Token:
    """Issue a new token. Earlier ones stay valid, so a lost response signs nobody out."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    await session.execute(
        update(AuthSession).where(AuthSession.id == auth_session_id).values(expires_at=expires_at)
    )
    return encode_token(settings, auth_session_id, expires_at)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
