"""The award transaction: four statements, whatever the number of collections."""

from collections.abc import Sequence
from datetime import UTC, datetime

import structlog
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.auth.sessions import Caller
from weighpoint.collections.models import Collection
from weighpoint.collections.queries import SELECT_COLLECTIONS, fetch_collections
from weighpoint.collections.rules import (
    DUPLICATE_WINDOW,
    Acceptance,
    AwardContext,
    Outcome,
    decide_outcomes,
)
from weighpoint.collections.schemas import CollectionInput, StoredCollection
from weighpoint.errors import ApiError
from weighpoint.rates.service import list_rates
from weighpoint.recyclers.models import LedgerEntry, Recycler
from weighpoint.recyclers.service import lock_recyclers

logger = structlog.get_logger()

# The collections that a submission may replay or duplicate.
SELECT_RELATED_COLLECTIONS = SELECT_COLLECTIONS.where(
    or_(
        Collection.id == any_(bindparam("collection_ids")),
        and_(
            Collection.agent_id == bindparam("agent_id"),
            Collection.recycler_id == any_(bindparam("recycler_ids")),
            Collection.submitted_captured_at.between(bindparam("start"), bindparam("end")),
        ),
    )
)


def build_award_statement() -> Select[int]:
    """Insert `collections_json` with its ledger entries and balances. Select the row count."""
    column_names = Collection.__table__.columns.keys()
    submitted = func.json_populate_recordset(
        literal_column("NULL::collections"), cast(bindparam("collections_json", type_=Text), JSON)
    ).table_valued(*column_names)
    inserted = (
        insert(Collection)
        # Inserting in ID order keeps concurrent batches that share IDs from deadlocking.
        .from_select(column_names, select(submitted).order_by(submitted.c.id))
        .on_conflict_do_nothing()
        .returning(
            Collection.id, Collection.recycler_id, Collection.total_points, Collection.captured_at
        )
        .cte("inserted")
    )
    insert_ledger_entries = insert(LedgerEntry).from_select(
        ["recycler_id", "collection_id", "kind", "delta"],
        select(inserted.c.recycler_id, inserted.c.id, literal("award"), inserted.c.total_points),
    )
    totals = (
        select(
            inserted.c.recycler_id,
            func.sum(inserted.c.total_points).label("points"),
            func.max(inserted.c.captured_at).label("captured_at"),
        )
        .group_by(inserted.c.recycler_id)
        .subquery()
    )
    update_balances = (
        update(Recycler)
        .where(Recycler.id == totals.c.recycler_id)
        .values(
            points_balance=Recycler.points_balance + totals.c.points,
            last_visit_at=func.greatest(Recycler.last_visit_at, totals.c.captured_at),
        )
    )
    return (
        select(func.count())
        .select_from(inserted)
        .add_cte(insert_ledger_entries.cte(), update_balances.cte())
    )


AWARD_COLLECTIONS = build_award_statement()


async def record_collections(
    connection: AsyncConnection, caller: Caller, submissions: Sequence[CollectionInput]
) -> list[Outcome]:
    """Store and award the acceptable submissions. Return one outcome for each, in order."""
    if not submissions:
        return []

    received_at = datetime.now(UTC)
    recycler_ids = [submission.recycler_id for submission in submissions]
    capture_times = [submission.captured_at for submission in submissions]
    rates = await list_rates(connection, since=min(received_at, *capture_times))
    recyclers = await lock_recyclers(connection, recycler_ids)
    # A separate statement, so that its snapshot includes what the locks' last holders committed.
    stored_collections = await fetch_collections(
        connection,
        SELECT_RELATED_COLLECTIONS,
        {
            "collection_ids": [submission.id for submission in submissions],
            "agent_id": caller.agent_id,
            "recycler_ids": recycler_ids,
            "start": min(capture_times) - DUPLICATE_WINDOW,
            "end": max(capture_times) + DUPLICATE_WINDOW,
        },
    )
    context = AwardContext(caller, received_at, recyclers, rates)
    outcomes = decide_outcomes(context, submissions, stored_collections)

    new_collections = [
        outcome.collection
        for outcome in outcomes
        if isinstance(outcome, Acceptance) and not outcome.is_replay
    ]
    if await award_collections(connection, new_collections) < len(new_collections):
        # A concurrent request committed one of the IDs for a recycler that is not locked here.
        # The next pass sees that row, and treats the rows of this pass as replays.
        return await record_collections(connection, caller, submissions)

    for submission, outcome in zip(submissions, outcomes, strict=True):
        if isinstance(outcome, ApiError):
            log_rejection(submission, outcome)
    return outcomes


async def award_collections(
    connection: AsyncConnection, collections: Sequence[StoredCollection]
) -> int:
    """Return how many of `collections` were inserted."""
    if not collections:
        return 0
    # vars(), unlike model_dump(), keeps the field that responses exclude.
    collections_json = to_json([vars(collection) for collection in collections], by_alias=False)
    result = await connection.execute(
        AWARD_COLLECTIONS, {"collections_json": collections_json.decode()}
    )
    return result.scalar_one()


def log_rejection(submission: CollectionInput, error: ApiError) -> None:
    """Log what an administrator needs to credit a rejected collection, which is not stored."""
    logger.warning(
        "collection_rejected",
        error_code=error.code,
        collection=submission.model_dump(
            mode="json", include={"id", "recycler_id", "captured_at", "lines"}
        ),
    )
