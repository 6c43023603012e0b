from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.rates.models import PointRate
from weighpoint.rates.points import Rate

RATES_IN_FORCE = (
    select(PointRate.waste_type, func.max(PointRate.effective_from).label("effective_from"))
    .where(PointRate.effective_from <= bindparam("since"))
    .group_by(PointRate.waste_type)
    .subquery()
)

SELECT_RATES = (
    select(PointRate.__table__)
    .outerjoin(RATES_IN_FORCE, RATES_IN_FORCE.c.waste_type == PointRate.waste_type)
    .where(
        RATES_IN_FORCE.c.effective_from.is_(None)
        | (PointRate.effective_from >= RATES_IN_FORCE.c.effective_from)
    )
    .order_by(PointRate.effective_from, PointRate.waste_type)
)


async def list_rates(connection: AsyncConnection, since: datetime | None = None) -> list[Rate]:
    """Return the rates oldest first, without those that were already superseded at `since`."""
    rows = await connection.execute(SELECT_RATES, {"since": since})
    return [
        Rate(
            row.waste_type,
            row.effective_from,
            row.points_per_kg,
            {"A": row.multiplier_a, "B": row.multiplier_b, "C": row.multiplier_c},
        )
        for row in rows
    ]
