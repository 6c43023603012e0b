from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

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
from weighpoint.dependencies import SessionDep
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
    session: SessionDep, caller: ApprovedCaller, body: CollectionInput, response: Response
) -> StoredCollection:
    """Record a collection and award its points. Repeating an `id` returns the stored result."""
    [outcome] = await awards.record_collections(session, caller, [body])
    if isinstance(outcome, ApiError):
        raise outcome
    if outcome.is_replay:
        response.status_code = status.HTTP_200_OK
    return outcome.collection


@router.post("/batch", responses=document_errors(*COMMON_ERRORS))
async def create_collection_batch(
    session: SessionDep, caller: ApprovedCaller, body: BatchRequest
) -> BatchResponse:
    """Record up to 50 collections by the rules of POST /collections, with one result for each."""
    return BatchResponse(results=await batches.record_batch(session, caller, body.collections))


@router.post(
    "/{collection_id}/void",
    responses=document_errors(*COMMON_ERRORS, VoidWindowExpiredError, CollectionNotFoundError),
)
async def void_collection(
    session: SessionDep, caller: ApprovedCaller, collection_id: UUID, body: VoidRequest
) -> StoredCollection:
    """Void one of the caller's collections. A repeat returns the stored result."""
    return await voids.void_collection(session, caller.agent_id, collection_id, body)


@router.get("", responses=document_errors(*COMMON_ERRORS))
async def list_collections(
    session: SessionDep, caller: ApprovedCaller, query: Annotated[CollectionQuery, Query()]
) -> CollectionPage:
    """List the caller's collections, newest `capturedAt` first."""
    return await history.list_collections(session, caller.agent_id, query)
