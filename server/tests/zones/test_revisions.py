import asyncio

from clearway.zones.revisions import create_revision


async def test_concurrent_writers_get_consecutive_revisions(database):
    async def commit_revision():
        async with database.create_session() as session:
            revision = await create_revision(session)
            await session.commit()
        return revision.number

    numbers = await asyncio.gather(*(commit_revision() for _ in range(8)))

    assert sorted(numbers) == [1, 2, 3, 4, 5, 6, 7, 8]
