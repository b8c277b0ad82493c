"""PostgreSQL connections on which neither the worker nor the server waits indefinitely."""

import asyncio
import os
import socket
from contextlib import suppress
from typing import Any

from psycopg import AsyncConnection, OperationalError
from psycopg.conninfo import conninfo_to_dict, make_conninfo
from psycopg.rows import TupleRow

from clearway.logs import logger

CONNECT_TIMEOUT_S = 5
# Lets a responsive server report its own statement timeout first.
RESPONSE_MARGIN_S = 5
# Releases the locks of a frozen worker. A feed's fetch and parse run in a transaction.
IDLE_TRANSACTION_TIMEOUT_S = 300
# Each side detects an unreachable host after 25 s. The system default is over 2 hours.
KEEPALIVE_PARAMETERS = {"keepalives_idle": 10, "keepalives_interval": 5, "keepalives_count": 3}


class TimeLimitedConnection(AsyncConnection[TupleRow]):
    """libpq has no response timeout, and a stalled proxy or server still answers keepalives."""

    response_timeout_s: float = CONNECT_TIMEOUT_S

    async def wait(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
        """psycopg calls this for every exchange with the server."""
        timer = asyncio.get_running_loop().call_later(self.response_timeout_s, self._abort_socket)
        try:
            return await super().wait(*args, **kwargs)
        finally:
            timer.cancel()

    def _abort_socket(self) -> None:
        """Fail the exchange as a lost connection, which makes the pool reconnect."""
        logger.error("database_response_timed_out", timeout_s=self.response_timeout_s)
        with (
            suppress(OSError, OperationalError),
            socket.socket(fileno=os.dup(self.fileno())) as connection_socket,
        ):
            connection_socket.shutdown(socket.SHUT_RDWR)


async def open_connection(database_url: str, timeout_s: float) -> TimeLimitedConnection:
    """`timeout_s` limits each statement, including its wait for locks."""
    defaults = {"connect_timeout": CONNECT_TIMEOUT_S, **KEEPALIVE_PARAMETERS}
    server_settings = {
        "statement_timeout": f"{timeout_s}s",
        "idle_in_transaction_session_timeout": f"{IDLE_TRANSACTION_TIMEOUT_S}s",
        # Compiling takes longer than any statement of a request runs.
        "jit": "off",
        **{f"tcp_{name}": str(value) for name, value in KEEPALIVE_PARAMETERS.items()},
    }
    connection = await TimeLimitedConnection.connect(
        make_conninfo("", **(defaults | conninfo_to_dict(database_url)))
    )
    connection.response_timeout_s = timeout_s + RESPONSE_MARGIN_S
    try:
        await connection.execute(
            "SELECT set_config(name, value, false)"
            " FROM unnest(%s::text[], %s::text[]) AS setting(name, value)",
            [list(server_settings), list(server_settings.values())],
        )
        await connection.commit()
    except BaseException:
        await connection.close()
        raise
    return connection
