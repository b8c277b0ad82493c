import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from apscheduler.events import EVENT_JOB_SUBMITTED

from clearway.app import lifespan
from clearway.background.jobs import Job, run_job_exclusively, run_scheduler
from clearway.context import get_app_context
from tests.support.clock import NOW
from tests.support.factories import create_record
from tests.support.responses import list_source_ids


def create_job(action, name="sample"):
    return Job(name=name, interval_s=60, action=action)


@pytest.mark.parametrize(("second_name", "expected_run_count"), [("sample", 0), ("other", 1)])
async def test_running_job_excludes_only_same_name(database, second_name, expected_run_count):
    second_action = AsyncMock()

    async def run_second_job():
        await run_job_exclusively(database, create_job(second_action, second_name))

    await run_job_exclusively(database, create_job(run_second_job))

    assert second_action.await_count == expected_run_count


async def test_failed_job_releases_its_lock(database):
    with pytest.raises(RuntimeError):
        await run_job_exclusively(database, create_job(AsyncMock(side_effect=RuntimeError)))
    action = AsyncMock()

    await run_job_exclusively(database, create_job(action))

    assert action.await_count == 1


async def test_scheduler_ingests_feeds_at_start(app, write_feed, fetch_delta):
    write_feed("main", create_record("A"))
    job_submitted = asyncio.Event()

    async with run_scheduler(get_app_context(app)) as scheduler:
        scheduler.add_listener(lambda event: job_submitted.set(), EVENT_JOB_SUBMITTED)
        await asyncio.wait_for(job_submitted.wait(), timeout=60)

    assert list_source_ids(await fetch_delta()) == ["A"]


@pytest.mark.parametrize("start_delay_s", [1, 299])
async def test_next_ingestion_time_is_independent_of_worker_start(app, start_delay_s):
    async with run_scheduler(get_app_context(app)) as scheduler:
        trigger = scheduler.get_job("ingest_feeds").trigger

    next_time = trigger.get_next_fire_time(None, NOW + timedelta(seconds=start_delay_s))

    assert next_time == NOW + timedelta(seconds=300)


async def test_shutdown_waits_for_running_job(app, monkeypatch):
    job_started, shutdown_started, job_finished = asyncio.Event(), asyncio.Event(), asyncio.Event()

    async def query_during_shutdown(database, *_):
        job_started.set()
        await shutdown_started.wait()
        async with database.create_session() as session:
            await session.connection()
        job_finished.set()

    monkeypatch.setattr("clearway.background.jobs.ingest_feeds", query_during_shutdown)

    async with lifespan(app):
        await asyncio.wait_for(job_started.wait(), timeout=60)
        shutdown_started.set()

    assert job_finished.is_set()
