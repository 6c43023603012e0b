from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base


class Login(Base):
    """A sign-in in progress, from POST /auth/start until its code is exchanged."""

    __tablename__ = "logins"

    state: Mapped[str] = mapped_column(primary_key=True)
    nonce: Mapped[str]
    # The PKCE verifier between this server and the sign-in service.
    provider_code_verifier: Mapped[str]
    # The hash of the verifier that binds the login to the device that started it.
    app_code_verifier_hash: Mapped[str]
    return_url: Mapped[str]
    callback_received_at: Mapped[datetime | None]
    # Both are set by a successful callback.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("agents.id"))
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The expiry of the newest token.
    expires_at: Mapped[datetime]
