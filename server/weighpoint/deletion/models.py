from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base

DeletionState = Literal["open", "done"]


class DeletionRequest(Base):
    """Stays open until the agent is erased both here and at the verification provider."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "agent_must_have_at_most_one_open_deletion_request",
            "agent_id",
            unique=True,
            postgresql_where=text("state = 'open'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    requested_at: Mapped[datetime] = mapped_column(server_default=func.now())
    due_at: Mapped[datetime]
    state: Mapped[DeletionState] = mapped_column(server_default="open")
    # After local erasure: the sessions that the provider has yet to erase.
    provider_session_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    completed_at: Mapped[datetime | None]


class SuspendedSubject(Base):
    """The keyed hash of the issuer and subject of an agent who was erased while suspended."""

    __tablename__ = "suspended_subjects"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
