from weighpoint.errors import ApiError
from weighpoint.recyclers.errors import RecyclerNotFoundError


class DuplicateCollectionError(ApiError):
    status_code = 409
    code = "duplicate"
    message = "The agent has a collection for this recycler within 2 minutes of capturedAt."


class IdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"
    message = "Another agent's collection has this id."


class UnknownRecyclerError(RecyclerNotFoundError):
    status_code = 422


class RecyclerBlockedError(ApiError):
    status_code = 422
    code = "recycler_blocked"
    message = "The recycler is blocked."


class CollectionNotFoundError(ApiError):
    status_code = 404
    code = "collection_not_found"
    message = "The agent has no collection with this ID."


class VoidWindowExpiredError(ApiError):
    status_code = 403
    code = "void_window_expired"
    message = "A collection can be voided only within 15 minutes of its capture."
