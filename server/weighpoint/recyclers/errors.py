from weighpoint.errors import ApiError


class RecyclerNotFoundError(ApiError):
    status_code = 404
    code = "recycler_not_found"
    message = "No recycler has this ID."
