"""A loopback TCP proxy that refuses, stalls or forwards connections."""

import asyncio
from contextlib import asynccontextmanager, suppress

from dev.deployment.ports import LOOPBACK_HOST

CHUNK_SIZE_BYTES = 65536


class TcpProxy:
    """Refuses connections until `start_forwarding` or `stall_connections` is called."""

    def __init__(self, target_port):
        self.connection_count = 0
        self._target_port = target_port
        self._is_stalled = False
        self._client_writers = []
        self._forwarding_tasks = []

    async def bind_port(self):
        self._server = await asyncio.start_server(
            self._accept_connection, LOOPBACK_HOST, 0, start_serving=False
        )
        self.port = self._server.sockets[0].getsockname()[1]

    async def start_forwarding(self):
        """Forward new connections. A stalled connection stays stalled."""
        self._is_stalled = False
        await self._server.start_serving()

    async def stall_connections(self):
        """Disconnect from the target, and leave each client's connection open but unanswered."""
        self._is_stalled = True
        for task in self._forwarding_tasks:
            task.cancel()
        await asyncio.gather(*self._forwarding_tasks, return_exceptions=True)
        await self._server.start_serving()

    async def close_connections(self):
        await self.stall_connections()
        self._server.close()
        for writer in self._client_writers:
            writer.close()

    def _accept_connection(self, reader, writer):
        self.connection_count += 1
        self._client_writers.append(writer)
        if not self._is_stalled:
            task = asyncio.create_task(self._forward_connection(reader, writer))
            self._forwarding_tasks.append(task)

    async def _forward_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(LOOPBACK_HOST, self._target_port)
        try:
            await asyncio.gather(
                _copy_stream(client_reader, writer), _copy_stream(reader, client_writer)
            )
        finally:
            writer.close()


@asynccontextmanager
async def run_tcp_proxy(target_port):
    proxy = TcpProxy(target_port)
    await proxy.bind_port()
    try:
        yield proxy
    finally:
        await proxy.close_connections()


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_SIZE_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()
