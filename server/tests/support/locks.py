"""Forces the order of concurrent transactions with PostgreSQL's own lock queues."""

import asyncio

from sqlalchemy import text

LOCK_WAIT_TIMEOUT_S = 20
WAITER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def run_race(database, first, second, *, blocked_table):
    """Block `first` at its write to `blocked_table` until `second` waits for a lock too."""
    async with database.create_session() as session:
        await session.exec(text(f"LOCK TABLE {blocked_table} IN SHARE MODE"))
        first_task = asyncio.create_task(first)
        await wait_until_blocked(database, waiter_count=1)
        second_task = asyncio.create_task(second)
        await wait_until_blocked(database, waiter_count=2)
    return await asyncio.gather(first_task, second_task)


async def wait_until_blocked(database, waiter_count):
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_S), database.create_session() as session:
        while await session.scalar(WAITER_COUNT_QUERY) < waiter_count:
            # pg_stat_activity is cached for the length of a transaction.
            await session.rollback()
