"""Runs real server processes on loopback. They inherit the variables of the `settings` fixture."""

import asyncio
import inspect
import socket
import sys
from contextlib import asynccontextmanager, suppress

import httpx2

from tests.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


async def wait_until(predicate, timeout_seconds=STARTUP_TIMEOUT_SECONDS):
    """Poll a plain or async `predicate` until it returns a true value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def start_process(*command, **options):
    process = await asyncio.create_subprocess_exec(*command, cwd=SERVER_DIRECTORY, **options)
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


async def is_healthy(client):
    with suppress(httpx2.TransportError):
        return (await client.get("/health")).is_success
    return False


@asynccontextmanager
async def start_api_process(*uvicorn_options, **options):
    """Yield the `host:port` of a healthy uvicorn process."""
    port = find_free_port()
    command = ["-m", "uvicorn", "weighpoint.main:create_app", "--factory", "--port", str(port)]
    async with start_process(sys.executable, *command, *uvicorn_options, **options):
        async with httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client:
            await wait_until(lambda: is_healthy(client))
        yield f"127.0.0.1:{port}"
