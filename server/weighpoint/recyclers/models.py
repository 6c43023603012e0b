from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base

RecyclerStatus = Literal["active", "blocked"]
LedgerEntryKind = Literal["award", "void", "adjustment"]


class Recycler(Base):
    __tablename__ = "recyclers"

    id: Mapped[str] = mapped_column(primary_key=True)
    display_name: Mapped[str]
    points_balance: Mapped[int] = mapped_column(BigInteger, server_default="0")
    last_visit_at: Mapped[datetime | None]
    status: Mapped[RecyclerStatus] = mapped_column(server_default="active")


class LedgerEntry(Base):
    """A change of a recycler's balance. Entries are append-only."""

    __tablename__ = "points_ledger"
    __table_args__ = (UniqueConstraint("collection_id", "kind"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    recycler_id: Mapped[str] = mapped_column(ForeignKey("recyclers.id"), index=True)
    # An adjustment has a reason; an award or a void has a collection.
    collection_id: Mapped[UUID | None] = mapped_column(ForeignKey("collections.id"))
    reason: Mapped[str | None]
    kind: Mapped[LedgerEntryKind]
    delta: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
