import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.processes import wait_until

# Generous, because a test must not depend on the machine's speed.
EVENT_TIMEOUT_SECONDS = 15
LISTENER_FILTER = "application_name = 'weighpoint-events' AND datname = current_database()"
INSERT_RATE = "INSERT INTO point_rates VALUES ('glass', now(), 6, 1, 0.75, 0.5)"


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), EVENT_TIMEOUT_SECONDS))["type"]


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_event(socket)
    return closure.value.rcvd.code


async def wait_for_listeners(run_sql, count):
    """Wait until `count` workers have sent their first heartbeat, and so are listening."""

    async def are_listening():
        query = f"SELECT pid FROM pg_stat_activity WHERE {LISTENER_FILTER} AND query = 'SELECT 1'"
        return len(await run_sql(query)) == count

    await wait_until(are_listening)


@asynccontextmanager
async def subscribe(url, token, **options):
    async with connect(url, **options) as socket:
        await socket.send(json.dumps({"token": token}))
        assert await receive_event(socket) == "ready"
        yield socket
