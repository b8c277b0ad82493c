from types import SimpleNamespace

import pytest

from clearway.zones.revisions import lock_current_revision
from dev.deployment.deployment import create_deployment
from dev.deployment.server_process import run_server
from dev.deployment.tests.support.airspace import (
    NEW_ZONE,
    append_prohibited_zone,
    ingest_sample_feeds,
    wait_for_changed_verdict,
)
from dev.deployment.tests.support.database import (
    list_values,
    lock_table,
    wait_for_blocked_notifications,
)
from dev.deployment.tests.support.submissions import prepare_submissions, send_submissions
from tests.support.accounts import read_body
from tests.support.responses import list_source_ids

pytestmark = pytest.mark.xdist_group("killed_during_ingestion")

# The zone cancels one plan. Its owner gets a cancellation notice and a zone alert.
ADDED_ROW_COUNTS = {"zone_revision": 1, "zone": 1, "plan_event": 1, "notification": 2}


async def count_table_rows(deployment):
    async with deployment.context.database.create_session() as session:
        # Waits until the killed worker's transaction has ended.
        await lock_current_revision(session)
    return {
        name: (await list_values(deployment, f"SELECT count(*) FROM {name}"))[0]
        for name in ADDED_ROW_COUNTS
    }


@pytest.fixture(scope="module")
async def scenario():
    """Kill the worker after it has written a new zone and re-checked a plan, and start another."""
    async with create_deployment(CLEARWAY_INGESTION_INTERVAL_S="1") as deployment:
        await ingest_sample_feeds(deployment)
        async with run_server(deployment) as server, server.create_client() as client:
            await send_submissions(server, await prepare_submissions(deployment, server, count=1))
            cursor = read_body(await client.get("/zones"))["cursor"]
            initial_counts = await count_table_rows(deployment)
            async with lock_table(deployment, "notification"):
                append_prohibited_zone(deployment)
                await wait_for_blocked_notifications(deployment)
                server.process.kill()
                await server.process.wait()
        counts_after_kill = await count_table_rows(deployment)
        async with run_server(deployment) as server, server.create_client() as client:
            return SimpleNamespace(
                initial_counts=initial_counts,
                counts_after_kill=counts_after_kill,
                verdict=await wait_for_changed_verdict(client),
                delta=read_body(await client.get("/zones", params={"since": cursor})),
                final_counts=await count_table_rows(deployment),
            )


async def test_interrupted_ingestion_leaves_no_row(scenario):
    assert scenario.counts_after_kill == scenario.initial_counts


async def test_next_worker_applies_feed(scenario):
    assert scenario.verdict == "prohibited"


@pytest.mark.parametrize(("table_name", "added_count"), ADDED_ROW_COUNTS.items())
async def test_feed_is_applied_once(scenario, table_name, added_count):
    assert scenario.final_counts[table_name] == scenario.initial_counts[table_name] + added_count


async def test_earlier_cursor_yields_only_new_zone(scenario):
    assert list_source_ids(scenario.delta) == [NEW_ZONE.identifier]
