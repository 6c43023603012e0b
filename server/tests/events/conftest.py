import pytest

from tests.events.sockets import subscribe, wait_for_listeners
from tests.servers import serve_on_loopback


@pytest.fixture
async def events_url(app, run_sql):
    await wait_for_listeners(run_sql, 1)
    async with serve_on_loopback(app) as base_url:
        yield f"{base_url.replace('http', 'ws')}/events"


@pytest.fixture
async def token(factory, agent):
    return await factory.create_token(agent)


@pytest.fixture
async def socket(events_url, token):
    """A socket of `agent` that has received `ready`."""
    async with subscribe(events_url, token) as socket:
        yield socket
