"""Pure ASGI middleware: BaseHTTPMiddleware would add a task and a stream to each request."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from weighpoint.error_handlers import render_exception
from weighpoint.errors import PayloadTooLargeError

MAX_BODY_SIZE_BYTES = 256 * 1024

logger = structlog.get_logger()


def limit_body_size(scope: Scope, receive: Receive) -> Receive:
    """Refuse a large body. FastAPI's `max_body_size` cannot answer with our error body."""
    if int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_SIZE_BYTES:
        raise PayloadTooLargeError

    received_byte_count = 0

    async def receive_with_limit() -> Message:
        nonlocal received_byte_count
        message = await receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > MAX_BODY_SIZE_BYTES:
            # FastAPI's body parser lets only HTTPException through.
            raise HTTPException(PayloadTooLargeError.status_code)
        return message

    return receive_with_limit


class RequestMiddleware:
    """Gives each request an ID and a body limit, renders its exception, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        request_id = secrets.token_hex(8)
        status_code = None
        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] += [
                    (b"x-request-id", request_id.encode()),
                    (b"cache-control", b"no-store"),
                ]
            await send(message)

        try:
            await self.app(scope, limit_body_size(scope, receive), send_with_headers)
        except Exception as error:
            if status_code is not None:
                raise
            await render_exception(error)(scope, receive, send_with_headers)
        finally:
            # The route template, unlike the URL, holds no sign-in code.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
