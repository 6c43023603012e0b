"""Records a batch, in which each item succeeds or fails alone."""

from collections.abc import Sequence
from uuid import UUID

import structlog
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncConnection

from weighpoint.auth.sessions import Caller
from weighpoint.collections.awards import record_collections
from weighpoint.collections.rules import Outcome
from weighpoint.collections.schemas import BatchItemResult, CollectionInput
from weighpoint.errors import ApiError, InvalidInputError, describe_field_errors

logger = structlog.get_logger()


class IdentifiedItem(BaseModel):
    id: UUID


def parse_item_id(item: object) -> UUID | None:
    try:
        return IdentifiedItem.model_validate(item).id
    except ValidationError:
        return None


def build_result(item_id: UUID | None, outcome: Outcome) -> BatchItemResult:
    if isinstance(outcome, ApiError):
        return BatchItemResult(id=item_id, collection=None, error=outcome.build_body())
    return BatchItemResult(id=item_id, collection=outcome.collection, error=None)


async def record_batch(
    connection: AsyncConnection, caller: Caller, items: Sequence[object]
) -> list[BatchItemResult]:
    """Return one result for each of the unvalidated `items`, in order."""
    submissions_by_index = {}
    results_by_index = {}
    for index, item in enumerate(items):
        try:
            submissions_by_index[index] = CollectionInput.model_validate(item)
        except ValidationError as validation_error:
            error = InvalidInputError(describe_field_errors(validation_error.errors()))
            results_by_index[index] = build_result(parse_item_id(item), error)
            logger.warning("collection_rejected", error_code=error.code, reason=error.message)

    outcomes = await record_collections(connection, caller, list(submissions_by_index.values()))
    for (index, submission), outcome in zip(submissions_by_index.items(), outcomes, strict=True):
        results_by_index[index] = build_result(submission.id, outcome)
    return [results_by_index[index] for index in range(len(items))]
