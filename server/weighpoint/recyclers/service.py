from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.recyclers.errors import RecyclerNotFoundError
from weighpoint.recyclers.models import Recycler, RecyclerStatus
from weighpoint.recyclers.schemas import RecyclerProfile

RECYCLER_INITIAL = func.upper(func.left(func.btrim(Recycler.display_name), 1))

SELECT_RECYCLER = select(Recycler.__table__).where(Recycler.id == bindparam("recycler_id"))

# Locking in ID order keeps concurrent batches from deadlocking.
LOCK_RECYCLERS = (
    select(Recycler.id, RECYCLER_INITIAL, Recycler.status)
    .where(Recycler.id == any_(bindparam("recycler_ids")))
    .order_by(Recycler.id)
    .with_for_update(key_share=True)
)


class LockedRecycler(NamedTuple):
    initial: str
    status: RecyclerStatus


async def get_recycler(connection: AsyncConnection, recycler_id: str) -> RecyclerProfile:
    result = await connection.execute(SELECT_RECYCLER, {"recycler_id": recycler_id})
    row = result.first()
    if row is None:
        raise RecyclerNotFoundError
    return RecyclerProfile.model_validate(row._asdict())


async def lock_recyclers(
    connection: AsyncConnection, recycler_ids: Iterable[str]
) -> dict[str, LockedRecycler]:
    """Lock the recyclers that exist FOR NO KEY UPDATE, which serializes their awards and voids."""
    rows = await connection.execute(LOCK_RECYCLERS, {"recycler_ids": list(recycler_ids)})
    return {recycler_id: LockedRecycler(initial, status) for recycler_id, initial, status in rows}
