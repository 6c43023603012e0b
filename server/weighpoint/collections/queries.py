"""What the services of this package share for reading collections."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.collections.models import Collection
from weighpoint.collections.schemas import StoredCollection
from weighpoint.recyclers.models import Recycler
from weighpoint.recyclers.service import RECYCLER_INITIAL

SELECT_COLLECTIONS = select(
    Collection.__table__,
    select(RECYCLER_INITIAL)
    .where(Recycler.id == Collection.recycler_id)
    .scalar_subquery()
    .label("recycler_initial"),
)


async def fetch_collections(
    connection: AsyncConnection, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[StoredCollection]:
    """Run a `statement` that is derived from SELECT_COLLECTIONS."""
    rows = await connection.execute(statement, parameters)
    return [StoredCollection.model_validate(row._asdict()) for row in rows]
