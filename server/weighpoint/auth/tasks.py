from datetime import UTC, datetime

from sqlalchemy import delete

from weighpoint.auth.models import AuthSession, Login
from weighpoint.database import SessionFactory


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    """Delete expired logins and auth sessions."""
    now = datetime.now(UTC)
    async with session_factory.begin() as session:
        await session.execute(delete(Login).where(Login.expires_at < now))
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
