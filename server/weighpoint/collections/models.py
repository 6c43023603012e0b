from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base

CollectionStatus = Literal["synced", "voided"]


class Collection(Base):
    __tablename__ = "collections"
    __table_args__ = (
        Index("collections_by_agent_and_capture", "agent_id", "captured_at", "id"),
        Index("collections_by_agent_and_update", "agent_id", "updated_at"),
        Index("collections_by_recycler", "recycler_id", "submitted_captured_at"),
    )

    # Generated on the device: the idempotency key.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    recycler_id: Mapped[str] = mapped_column(ForeignKey("recyclers.id"))
    # [{waste_type, weight_kg, grade, points}]. Lines never change and are always read with their
    # collection. The collection_lines view presents them as rows.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    total_kg: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    total_points: Mapped[int]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    accuracy_m: Mapped[float | None] = mapped_column(Double)
    # Equals submitted_captured_at, unless the device clock was implausible: then synced_at.
    captured_at: Mapped[datetime]
    submitted_captured_at: Mapped[datetime]
    synced_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    status: Mapped[CollectionStatus] = mapped_column(server_default="synced")
    void_reason: Mapped[str | None]
    voided_at: Mapped[datetime | None]
