"""Inspects a deployment's database, and blocks its transactions at a chosen table."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from dev.deployment.polling import wait_until


async def list_values(deployment, query, **parameters):
    async with deployment.context.database.create_session() as session:
        return (await session.exec(text(query), params=parameters)).scalars().all()


async def wait_for_condition(deployment, query, **parameters):
    async def is_satisfied():
        return await list_values(deployment, query, **parameters) == [True]

    await wait_until(is_satisfied)


@asynccontextmanager
async def lock_table(deployment, table_name, mode="SHARE"):
    """The default mode blocks writes, and ACCESS EXCLUSIVE also blocks reads."""
    async with deployment.context.database.create_session() as session:
        await session.exec(text(f"LOCK TABLE {table_name} IN {mode} MODE"))
        yield
        # Unlike a rollback, this also succeeds after PostgreSQL has stopped.
        await session.invalidate()


async def wait_for_blocked_notifications(deployment, waiter_count=1):
    await wait_for_condition(
        deployment,
        "SELECT count(*) >= :waiter_count FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ :pattern",
        waiter_count=waiter_count,
        pattern='(INSERT INTO|COPY) "?notification',
    )


async def wait_for_empty_outbox(deployment):
    await wait_for_condition(deployment, "SELECT count(*) = 0 FROM notification_delivery")


async def clear_outbox(deployment):
    async with deployment.context.database.create_session() as session:
        await session.exec(text("DELETE FROM notification_delivery"))
        await session.commit()


async def list_plan_ids(deployment):
    return sorted(await list_values(deployment, "SELECT id::text FROM flight_plan"))


async def list_event_plan_ids(deployment):
    return sorted(await list_values(deployment, "SELECT plan_id::text FROM plan_event"))


async def list_notified_plan_ids(deployment):
    """Read the first approver's notifications, because each operator's seed adds an approver."""
    query = (
        "SELECT target_id FROM notification WHERE template = 'review_requested' AND user_id ="
        " (SELECT id FROM user_account WHERE is_approver ORDER BY created_at LIMIT 1)"
    )
    return sorted(await list_values(deployment, query))


# Each lists a submission's plan id once.
SUBMISSION_QUERIES = [list_plan_ids, list_event_plan_ids, list_notified_plan_ids]
