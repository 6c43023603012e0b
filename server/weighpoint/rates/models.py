from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from weighpoint.database import Base

WasteType = Literal["plastic", "paper", "metal", "glass"]
Grade = Literal["A", "B", "C"]


class PointRate(Base):
    """Applies from `effective_from` until the next rate of the same waste type."""

    __tablename__ = "point_rates"

    waste_type: Mapped[WasteType] = mapped_column(primary_key=True)
    effective_from: Mapped[datetime] = mapped_column(primary_key=True, server_default=func.now())
    points_per_kg: Mapped[Decimal]
    multiplier_a: Mapped[Decimal]
    multiplier_b: Mapped[Decimal]
    multiplier_c: Mapped[Decimal]
