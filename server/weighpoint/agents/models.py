from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base

AgentStatus = Literal["active", "suspended"]
KycStatus = Literal["not_started", "pending", "approved", "declined"]


class Agent(Base):
    __tablename__ = "agents"
    __table_args__ = (UniqueConstraint("auth_issuer", "auth_subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # Both are NULL after erasure.
    auth_issuer: Mapped[str | None]
    auth_subject: Mapped[str | None]
    full_name: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str] = mapped_column(server_default="")
    area: Mapped[str] = mapped_column(server_default="")
    status: Mapped[AgentStatus] = mapped_column(server_default="active")
    kyc_status: Mapped[KycStatus] = mapped_column(server_default="not_started")
    kyc_session_id: Mapped[str | None]
    # Set only while the provider's session is open.
    kyc_session_url: Mapped[str | None]
    kyc_decline_reason: Mapped[str | None]
    kyc_checked_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    erased_at: Mapped[datetime | None]
