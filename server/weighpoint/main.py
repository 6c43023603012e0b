"""The application factory: `uvicorn weighpoint.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from weighpoint import health
from weighpoint.agents import router as agents
from weighpoint.database import create_engine, create_session_factory
from weighpoint.error_handlers import add_error_handlers
from weighpoint.errors import (
    InternalError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    document_errors,
)
from weighpoint.logs import configure_logging
from weighpoint.middleware import BodyLimitMiddleware, RequestMiddleware
from weighpoint.settings import Settings

ROUTERS = (
    agents.router,
    health.router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    engine = create_engine(app.state.settings)
    app.state.session_factory = create_session_factory(engine)
    try:
        yield
    finally:
        await engine.dispose()


def build_api() -> FastAPI:
    """Build the routes, which need no settings and determine the OpenAPI document."""
    app = FastAPI(
        title="Weighpoint API",
        version="1.0.0",
        lifespan=manage_resources,
        openapi_url=None,
        redirect_slashes=False,
        responses=document_errors(PayloadTooLargeError, InternalError, ServiceUnavailableError),
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    app = build_api()
    app.state.settings = settings
    add_error_handlers(app)
    # The middleware added last is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Date", "Retry-After", "X-Request-ID"],
    )
    return app
