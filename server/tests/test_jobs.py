import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED

from clearway.context import get_app_context
from clearway.jobs import Job, create_scheduler, run_job_exclusively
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
    scheduler = create_scheduler(get_app_context(app))
    startup_job, *_ = scheduler.get_jobs()
    scheduler.remove_all_jobs()
    scheduler.add_job(startup_job.func, startup_job.trigger)
    job_executed = asyncio.Event()
    scheduler.add_listener(lambda event: job_executed.set(), EVENT_JOB_EXECUTED)

    scheduler.start()
    await asyncio.wait_for(job_executed.wait(), timeout=60)
    scheduler.shutdown()

    assert list_source_ids(await fetch_delta()) == ["A"]


@pytest.mark.parametrize("start_delay_s", [1, 299])
async def test_next_ingestion_time_is_independent_of_worker_start(app, start_delay_s):
    _, periodic_job, *_ = create_scheduler(get_app_context(app)).get_jobs()

    next_time = periodic_job.trigger.get_next_fire_time(
        None, NOW + timedelta(seconds=start_delay_s)
    )

    assert next_time == NOW + timedelta(seconds=300)
