"""The application factory: `uvicorn weighpoint.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from weighpoint import health
from weighpoint.agents import router as agents
from weighpoint.auth import router as auth
from weighpoint.auth.oidc import OidcClient
from weighpoint.collections import router as collections
from weighpoint.database import create_engine, create_session_factory
from weighpoint.deletion import router as deletion
from weighpoint.deletion.settings import DeletionSettings
from weighpoint.error_handlers import add_error_handlers
from weighpoint.errors import (
    InternalError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    document_errors,
)
from weighpoint.events import router as events
from weighpoint.events.listener import start_event_listener
from weighpoint.kyc import router as kyc
from weighpoint.kyc.provider import open_kyc_provider
from weighpoint.kyc.settings import KycSettings
from weighpoint.logs import configure_logging
from weighpoint.middleware import RequestMiddleware
from weighpoint.rates import router as rates
from weighpoint.recyclers import router as recyclers
from weighpoint.settings import Settings

# At Python 3.11's default of 700, the garbage collector takes a tenth of a busy worker's time.
GARBAGE_COLLECTION_THRESHOLD = 20_000

ROUTERS = (
    collections.router,
    recyclers.router,
    rates.router,
    auth.router,
    agents.router,
    kyc.router,
    deletion.router,
    events.router,
    health.router,
)

logger = structlog.get_logger()


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    # Both engines share one pool. Most checkouts only read, so the pool's own mode is autocommit.
    autocommit_engine = create_engine(app.state.settings, isolation_level="AUTOCOMMIT")
    engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")
    app.state.autocommit_engine = autocommit_engine
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    try:
        async with (
            open_kyc_provider(app.state.kyc_settings) as app.state.kyc_provider,
            start_event_listener(app.state.settings.database_url, engine) as app.state.event_hub,
        ):
            logger.info("worker_started")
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
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    app = build_api()
    app.state.settings = settings
    app.state.oidc_client = OidcClient(settings)
    app.state.kyc_settings = KycSettings()
    app.state.deletion_settings = DeletionSettings()
    add_error_handlers(app)
    app.add_middleware(RequestMiddleware)
    # Added last, so it is outermost and error responses get its headers too.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Date", "Retry-After", "X-Request-ID"],
    )
    return app
