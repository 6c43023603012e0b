from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from weighpoint.rates.models import PointRate
from weighpoint.rates.points import Rate

LaterRate = aliased(PointRate)

SELECT_RATES = (
    select(
        PointRate.waste_type,
        PointRate.effective_from,
        PointRate.points_per_kg,
        PointRate.multiplier_a,
        PointRate.multiplier_b,
        PointRate.multiplier_c,
    )
    .where(
        ~select(LaterRate)
        .where(
            LaterRate.waste_type == PointRate.waste_type,
            LaterRate.effective_from > PointRate.effective_from,
            LaterRate.effective_from <= bindparam("since"),
        )
        .exists()
    )
    .order_by(PointRate.effective_from, PointRate.waste_type)
)


async def list_rates(connection: AsyncConnection, since: datetime | None = None) -> list[Rate]:
    """Return the rates oldest first, without those that were already superseded at `since`."""
    rows = await connection.execute(SELECT_RATES, {"since": since})
    return [
        Rate(waste_type, effective_from, points_per_kg, {"A": a, "B": b, "C": c})
        for waste_type, effective_from, points_per_kg, a, b, c in rows
    ]
