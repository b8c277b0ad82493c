from clearway.zones.revisions import get_current_revision
from clearway.zones.service import get_delta
from tests.support.clock import NOW
from tests.support.factories import create_record


async def test_snapshot_session_excludes_revision_committed_after_its_first_query(
    database, ingest_records
):
    await ingest_records(create_record("A"))

    async with database.create_snapshot_session() as session:
        revision = await get_current_revision(session)
        await ingest_records(create_record("B"))
        delta = await get_delta(session, base_revision=None, now=NOW)

    assert delta.cursor == str(revision.cursor)
    assert [zone.source_id for zone in delta.zones] == ["A"]
