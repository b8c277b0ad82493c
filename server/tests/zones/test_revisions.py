import asyncio

from clearway.zones.revisions import create_revision, lock_current_revision
from tests.support.locks import wait_until_blocked


async def commit_revision(database):
    async with database.create_session() as session:
        revision = await create_revision(session)
        await session.commit()
    return revision.number


async def test_concurrent_writers_get_consecutive_revisions(database):
    numbers = await asyncio.gather(*(commit_revision(database) for _ in range(8)))

    assert sorted(numbers) == [1, 2, 3, 4, 5, 6, 7, 8]


async def test_waiting_publication_precedes_later_submission(database):
    async with database.create_session() as earlier, database.create_session() as later:
        await lock_current_revision(earlier)
        publication = asyncio.create_task(commit_revision(database))
        await wait_until_blocked(database, waiter_count=1)
        later_revision = asyncio.create_task(lock_current_revision(later))
        await wait_until_blocked(database, waiter_count=2)

        await earlier.commit()

        assert await later_revision == await publication
