"""Periodic jobs. Every worker schedules them, and an advisory lock selects the one that runs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import func, select

from clearway.accounts.cleanup import delete_expired_records
from clearway.accounts.record_erasure import complete_erasures
from clearway.context import AppContext
from clearway.database import Database, get_advisory_lock_key
from clearway.ingestion.service import ingest_feeds
from clearway.monitoring.metrics import JOB_FAILURES
from clearway.plans.schedule import advance_plans
from clearway.reminders.service import send_expiry_reminders
from clearway.temporary_zones.service import remove_expired_zones

# Intervals count from a fixed time, so all workers contend for a job's lock at the same moment.
SCHEDULE_EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
CLEANUP_INTERVAL_S = 600
ERASURE_INTERVAL_S = 10
PLAN_ADVANCE_INTERVAL_S = 10
REMINDER_INTERVAL_S = 3600


@dataclass(frozen=True)
class Job:
    """`action` must be idempotent: a host whose clock lags can repeat a finished run."""

    name: str
    interval_s: int
    action: Callable[[], Awaitable[object]]


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[AsyncIOScheduler]:
    """Run each job at entry and then on its interval. The exit waits for the running jobs."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.create_task(run_job_exclusively(context.database, job))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        with JOB_FAILURES.labels(job.name).count_exceptions():
            await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in _list_jobs(context):
        trigger = IntervalTrigger(seconds=job.interval_s, start_date=SCHEDULE_EPOCH)
        scheduler.add_job(run_job, args=[job], name=job.name)
        scheduler.add_job(run_job, trigger, args=[job], id=job.name, name=job.name)
    scheduler.start()
    try:
        yield scheduler
    finally:
        # AsyncIOScheduler.shutdown cancels running jobs without awaiting them.
        scheduler.pause()
        # A job that was submitted before the pause starts on the next event loop iteration.
        await asyncio.sleep(0)
        await asyncio.gather(*running_tasks, return_exceptions=True)
        scheduler.shutdown()


async def run_job_exclusively(database: Database, job: Job) -> None:
    """Run `job` unless another worker is running it."""
    lock_key = get_advisory_lock_key(f"job:{job.name}")
    async with database.create_session() as session:
        if await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            await job.action()


def _list_jobs(context: AppContext) -> list[Job]:
    return [
        Job(
            name="ingest_feeds",
            interval_s=context.settings.ingestion_interval_s,
            action=partial(
                ingest_feeds, context.database, context.country_config, context.gateways.clock
            ),
        ),
        Job(
            name="advance_plans",
            interval_s=PLAN_ADVANCE_INTERVAL_S,
            action=partial(advance_plans, context.database, context.gateways.clock),
        ),
        Job(
            name="remove_expired_zones",
            interval_s=CLEANUP_INTERVAL_S,
            action=partial(remove_expired_zones, context.database, context.gateways.clock),
        ),
        Job(
            name="complete_erasures",
            interval_s=ERASURE_INTERVAL_S,
            action=partial(complete_erasures, context.database, context.gateways.clock),
        ),
        Job(
            name="delete_expired_records",
            interval_s=CLEANUP_INTERVAL_S,
            action=partial(delete_expired_records, context),
        ),
        Job(
            name="send_expiry_reminders",
            interval_s=REMINDER_INTERVAL_S,
            action=partial(send_expiry_reminders, context),
        ),
    ]
