import asyncio
from dataclasses import replace
from datetime import timedelta
from math import inf

import pytest

from clearway.background.jobs import run_scheduler
from tests.support.metrics import METRICS_TOKEN, fetch_metrics
from tests.support.notifications import notify_user


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"metrics_token": METRICS_TOKEN})


@pytest.mark.parametrize("metrics_token", [None, METRICS_TOKEN])
@pytest.mark.parametrize("authorization", [b"", b"Bearer None", b"Bearer \xff"])
async def test_metrics_need_the_token(app, client, settings, metrics_token, authorization):
    settings = settings.model_copy(update={"metrics_token": metrics_token})
    app.state.context = replace(app.state.context, settings=settings)

    response = await client.get("/metrics", headers={b"Authorization": authorization})

    assert response.status_code == 401


async def test_old_feed_is_reported_with_its_age(client, clock, owner):
    clock.advance_time(timedelta(hours=7))

    metrics = await fetch_metrics(client)

    assert metrics['clearway_feed_age_seconds{feed="main"}'] == 7 * 3600
    assert metrics["clearway_zone_data_stale"] == 1


async def test_feed_without_successful_ingestion_has_infinite_age(client, run_ingestion):
    await run_ingestion()

    assert (await fetch_metrics(client))['clearway_feed_age_seconds{feed="main"}'] == inf


async def test_outbox_is_reported_per_channel(client, clock, database, users):
    await notify_user(database, await users.create_user(), sends_email=True)
    clock.advance_time(timedelta(seconds=90))

    metrics = await fetch_metrics(client)

    assert metrics['clearway_outbox_depth{channel="email"}'] == 1
    assert metrics['clearway_outbox_oldest_age_seconds{channel="email"}'] == 90
    assert metrics['clearway_outbox_depth{channel="push"}'] == 0


async def test_pending_clearance_is_counted(client, requested_plan):
    assert (await fetch_metrics(client))["clearway_pending_clearances"] == 1


async def test_failed_job_is_counted(app, client, monkeypatch):
    sample_name = 'clearway_job_failures_total{job_name="ingest_feeds"}'
    previous_count = (await fetch_metrics(client)).get(sample_name, 0)
    started = asyncio.Event()

    async def fail_job(*_):
        started.set()
        raise RuntimeError

    monkeypatch.setattr("clearway.background.jobs.ingest_feeds", fail_job)

    async with run_scheduler(app.state.context):
        await started.wait()

    assert (await fetch_metrics(client))[sample_name] > previous_count
