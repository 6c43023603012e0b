"""A loopback proxy in front of the test database, whose connections a test can break."""

import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

CHUNK_SIZE_BYTES = 65536


class DatabaseProxy:
    def __init__(self, target):
        self.target = target
        self.url = None
        self.is_accepting = True
        self.writers = set()
        self.frozen_writers = set()

    def disconnect(self):
        """Close all connections, and new ones too until `restore`."""
        self.is_accepting = False
        for writer in self.writers:
            writer.close()

    def restore(self):
        self.is_accepting = True

    def freeze(self):
        """Discard all further data of the current connections, as a firewall would."""
        self.frozen_writers |= self.writers

    async def forward(self, reader, writer):
        self.writers.add(writer)
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_SIZE_BYTES):
                if writer not in self.frozen_writers:
                    writer.write(chunk)
        self.writers.remove(writer)
        writer.close()

    async def handle_connection(self, client_reader, client_writer):
        if not self.is_accepting:
            client_writer.close()
            return
        reader, writer = await asyncio.open_connection(
            self.target.hostname, self.target.port or 5432
        )
        await asyncio.gather(
            self.forward(client_reader, writer), self.forward(reader, client_writer)
        )


@asynccontextmanager
async def proxy_database(database_url):
    target = urlsplit(database_url)
    proxy = DatabaseProxy(target)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        credentials, separator, _ = target.netloc.rpartition("@")
        port = server.sockets[0].getsockname()[1]
        proxy.url = target._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()
        try:
            yield proxy
        finally:
            proxy.disconnect()
