"""Runs ASGI applications for tests, in process or on a loopback port."""

import asyncio
import socket
from contextlib import asynccontextmanager

import httpx2
import uvicorn

from weighpoint.main import create_app


@asynccontextmanager
async def start_app():
    """Yield one API worker, configured from the environment, with its lifespan running."""
    app = create_app()
    async with app.router.lifespan_context(app):
        yield app


def open_client(app, headers=None):
    return httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app), base_url="https://api.example.org", headers=headers
    )


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve `app` on a free port, without running its lifespan, and yield its base URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        serving = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await serving
