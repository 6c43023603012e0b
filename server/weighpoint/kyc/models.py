from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base


class KycAttempt(Base):
    """A session created at the provider. It is kept until erasure, which needs its ID."""

    __tablename__ = "kyc_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), index=True)
    provider_session_id: Mapped[str]
    provider_session_url: Mapped[str]
    return_url: Mapped[str]
    created_at: Mapped[datetime]
