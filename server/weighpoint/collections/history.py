"""An agent's collections, newest first, with keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.collections.models import Collection
from weighpoint.collections.queries import SELECT_COLLECTIONS, fetch_collections
from weighpoint.collections.schemas import CollectionPage, CollectionQuery, StoredCollection
from weighpoint.errors import InvalidInputError
from weighpoint.schemas import InputTimestamp

CURSOR_ADAPTER = TypeAdapter(tuple[InputTimestamp, UUID])


def encode_cursor(collection: StoredCollection) -> str:
    sort_key = (collection.captured_at, collection.id)
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor must be the nextCursor of an earlier page") from error


async def list_collections(
    connection: AsyncConnection, agent_id: UUID, query: CollectionQuery
) -> CollectionPage:
    conditions = [Collection.agent_id == agent_id]
    if query.captured_from:
        conditions.append(Collection.captured_at >= query.captured_from)
    if query.captured_before:
        conditions.append(Collection.captured_at < query.captured_before)
    if query.waste_type:
        conditions.append(Collection.lines.contains([{"waste_type": query.waste_type}]))
    if query.updated_after:
        conditions.append(Collection.updated_at > query.updated_after)
    if query.cursor:
        sort_key = tuple_(Collection.captured_at, Collection.id)
        conditions.append(sort_key < decode_cursor(query.cursor))

    # The extra row shows whether another page follows.
    collections = await fetch_collections(
        connection,
        SELECT_COLLECTIONS.where(*conditions)
        .order_by(Collection.captured_at.desc(), Collection.id.desc())
        .limit(query.limit + 1),
    )
    items = collections[: query.limit]
    next_cursor = encode_cursor(items[-1]) if len(collections) > query.limit else None
    return CollectionPage(items=items, next_cursor=next_cursor)
