"""Keeps one LISTEN connection per API worker, and reopens it when it drops."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from sqlalchemy.ext.asyncio import AsyncEngine

from weighpoint.database import CONNECT_TIMEOUT_SECONDS
from weighpoint.events.hub import EventHub

APPLICATION_NAME = "weighpoint-events"
CHANNEL = "weighpoint_events"
HEARTBEAT_INTERVAL_SECONDS = 5
HEARTBEAT_TIMEOUT_SECONDS = 3
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


@asynccontextmanager
async def open_connection(database_url: str, hub: EventHub) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=HEARTBEAT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        await connection.add_listener(
            CHANNEL, lambda _connection, _process_id, _channel, topic: hub.publish(str(topic))
        )
        yield connection
    finally:
        connection.terminate()


async def wait_until_dropped(connection: asyncpg.Connection) -> None:
    """Raise when `connection` is closed or stops answering."""
    is_closed = asyncio.Event()
    connection.add_termination_listener(lambda _connection: is_closed.set())
    while True:
        await connection.execute("SELECT 1")
        with suppress(TimeoutError):
            await asyncio.wait_for(is_closed.wait(), HEARTBEAT_INTERVAL_SECONDS)


async def listen_forever(database_url: str, engine: AsyncEngine, hub: EventHub) -> None:
    is_recovering = False
    while True:
        try:
            async with open_connection(database_url, hub) as connection:
                if is_recovering:
                    logger.info("event_listener_reconnected")
                    # Pooled connections have probably dropped too, and would fail the refetches.
                    # Closing them gracefully would wait for a timeout on each.
                    await engine.dispose(close=False)
                    is_recovering = False
                hub.publish_all_changes()
                await wait_until_dropped(connection)
        except Exception as error:
            if not is_recovering:
                logger.warning("event_listener_disconnected", error_type=type(error).__name__)
            is_recovering = True
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def start_event_listener(database_url: str, engine: AsyncEngine) -> AsyncIterator[EventHub]:
    hub = EventHub()
    listener = asyncio.create_task(listen_forever(database_url, engine, hub))
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])
