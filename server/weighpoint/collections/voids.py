"""The void transaction."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.collections.errors import CollectionNotFoundError, VoidWindowExpiredError
from weighpoint.collections.models import Collection
from weighpoint.collections.queries import SELECT_COLLECTIONS, fetch_collections
from weighpoint.collections.schemas import VOID_WINDOW, StoredCollection, VoidRequest
from weighpoint.recyclers.models import LedgerEntry, Recycler
from weighpoint.recyclers.service import lock_recyclers

SELECT_OWN_COLLECTION = SELECT_COLLECTIONS.where(
    Collection.id == bindparam("collection_id"), Collection.agent_id == bindparam("agent_id")
)


async def get_own_collection(
    connection: AsyncConnection, agent_id: UUID, collection_id: UUID
) -> StoredCollection:
    collections = await fetch_collections(
        connection, SELECT_OWN_COLLECTION, {"collection_id": collection_id, "agent_id": agent_id}
    )
    if not collections:
        raise CollectionNotFoundError
    return collections[0]


async def void_collection(
    connection: AsyncConnection, agent_id: UUID, collection_id: UUID, request: VoidRequest
) -> StoredCollection:
    """Void a collection and reverse its award. A repeat returns the stored result."""
    collection = await get_own_collection(connection, agent_id, collection_id)
    if collection.status == "voided":
        return collection

    # The device's clock is compared with the device's, and the server's with the server's.
    now = datetime.now(UTC)
    voided_at = request.voided_at or now
    if (
        voided_at > collection.submitted_captured_at + VOID_WINDOW
        or now > collection.synced_at + VOID_WINDOW
    ):
        raise VoidWindowExpiredError

    await lock_recyclers(connection, [collection.recycler_id])
    voided_id = await connection.scalar(
        update(Collection)
        .where(Collection.id == collection_id, Collection.status == "synced")
        .values(
            status="voided",
            void_reason=request.reason,
            voided_at=min(max(voided_at, collection.captured_at), now),
            updated_at=now,
        )
        .returning(Collection.id)
    )
    # Without a match, a concurrent request has voided the collection and reversed its award.
    if voided_id:
        await reverse_award(connection, collection)
    return await get_own_collection(connection, agent_id, collection_id)


async def reverse_award(connection: AsyncConnection, collection: StoredCollection) -> None:
    await connection.execute(
        insert(LedgerEntry).values(
            recycler_id=collection.recycler_id,
            collection_id=collection.id,
            kind="void",
            delta=-collection.total_points,
        )
    )
    last_visit_at = select(func.max(Collection.captured_at)).where(
        Collection.recycler_id == collection.recycler_id, Collection.status == "synced"
    )
    await connection.execute(
        update(Recycler)
        .where(Recycler.id == collection.recycler_id)
        .values(
            points_balance=Recycler.points_balance - collection.total_points,
            last_visit_at=last_visit_at.scalar_subquery(),
        )
    )
