from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, status

from weighpoint.auth.dependencies import ApprovedCaller
from weighpoint.auth.errors import APPROVED_CALLER_ERRORS
from weighpoint.collections import awards, batches, history, voids
from weighpoint.collections.errors import (
    CollectionNotFoundError,
    DuplicateCollectionError,
    IdConflictError,
    RecyclerBlockedError,
    UnknownRecyclerError,
    VoidWindowExpiredError,
)
from weighpoint.collections.schemas import (
    BatchRequest,
    BatchResponse,
    CollectionInput,
    CollectionPage,
    CollectionQuery,
    StoredCollection,
    VoidRequest,
)
from weighpoint.dependencies import begin_transaction, connect_for_reading
from weighpoint.errors import ApiError, InvalidInputError, document_errors

COMMON_ERRORS = (*APPROVED_CALLER_ERRORS, InvalidInputError)

router = APIRouter(prefix="/collections", tags=["collections"])


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    responses={
        status.HTTP_200_OK: {"model": StoredCollection, "description": "A replay of a stored id"},
        **document_errors(
            *COMMON_ERRORS,
            DuplicateCollectionError,
            IdConflictError,
            UnknownRecyclerError,
            RecyclerBlockedError,
        ),
    },
)
async def create_collection(
    request: Request, caller: ApprovedCaller, body: CollectionInput, response: Response
) -> StoredCollection:
    """Record a collection and award its points. Repeating an `id` returns the stored result."""
    async with begin_transaction(request) as connection:
        [outcome] = await awards.record_collections(connection, caller, [body])
    if isinstance(outcome, ApiError):
        raise outcome
    if outcome.is_replay:
        response.status_code = status.HTTP_200_OK
    return outcome.collection


@router.post("/batch", responses=document_errors(*COMMON_ERRORS))
async def create_collection_batch(
    request: Request, caller: ApprovedCaller, body: BatchRequest
) -> BatchResponse:
    """Record up to 50 collections by the rules of POST /collections, with one result for each."""
    async with begin_transaction(request) as connection:
        return BatchResponse(
            results=await batches.record_batch(connection, caller, body.collections)
        )


@router.post(
    "/{collection_id}/void",
    responses=document_errors(*COMMON_ERRORS, VoidWindowExpiredError, CollectionNotFoundError),
)
async def void_collection(
    request: Request, caller: ApprovedCaller, collection_id: UUID, body: VoidRequest
) -> StoredCollection:
    """Void one of the caller's collections. A repeat returns the stored result."""
    async with begin_transaction(request) as connection:
        return await voids.void_collection(connection, caller.agent_id, collection_id, body)


@router.get("", responses=document_errors(*COMMON_ERRORS))
async def list_collections(
    request: Request, caller: ApprovedCaller, query: Annotated[CollectionQuery, Query()]
) -> CollectionPage:
    """List the caller's collections, newest `capturedAt` first."""
    async with connect_for_reading(request) as connection:
        return await history.list_collections(connection, caller.agent_id, query)
