from datetime import timedelta

import pytest
from sqlmodel import select

from clearway.accounts import log_erasure, record_erasure
from clearway.accounts.models import ErasureRow
from clearway.accounts.record_erasure import complete_erasures
from tests.support.accounts import DRONE, PILOT, read_body
from tests.support.database_dump import dump_database
from tests.support.factories import create_window
from tests.support.flight_log_requests import create_log
from tests.support.plan_requests import submit_plan

NAME = "Sample Neighbour"
RECORD_COUNT = 3


@pytest.fixture(autouse=True)
async def records_of_several_batches(monkeypatch, owner, pilot):
    monkeypatch.setattr(record_erasure, "BATCH_SIZE", 1)
    read_body(await pilot.put(f"/pilots/{pilot.pilot_id}", json=PILOT | {"name": NAME}))
    for _ in range(RECORD_COUNT):
        read_body(await submit_plan(pilot, notes=NAME))
        await create_log(pilot)


async def fetch_erasure(database):
    async with database.create_session() as session:
        return (await session.exec(select(ErasureRow))).one()


async def raise_connection_error(*_arguments):
    raise ConnectionError


async def test_job_erases_remaining_data_of_pilot(database, clock, pilot):
    await pilot.delete("/account")
    assert NAME in await dump_database(database)

    await complete_erasures(database, clock)

    assert NAME not in await dump_database(database)


async def test_job_erases_remaining_texts_of_operator(database, clock, owner, pilot):
    read_body(await owner.put(f"/drones/{owner.drone_id}", json=DRONE | {"name": NAME}))
    read_body(await submit_plan(pilot, purpose=NAME, **create_window(timedelta(days=1))))
    await create_log(pilot, purpose=NAME, notes=NAME)
    await pilot.delete("/account")
    await complete_erasures(database, clock)
    await owner.delete("/account")

    await complete_erasures(database, clock)

    assert NAME not in await dump_database(database)


async def test_job_cancels_remaining_plans_of_only_that_pilot(
    database, clock, owner, pilot, submitted_plan
):
    await pilot.delete("/account")

    await complete_erasures(database, clock)

    reasons = await owner.list_values("/plans", "statusReason", tab="past")
    assert reasons == ["accountDeleted"] * RECORD_COUNT
    assert await owner.list_values("/plans", tab="pending") == [submitted_plan["id"]]


async def test_job_deletes_user_id(database, clock, pilot):
    await pilot.delete("/account")
    erasure = await fetch_erasure(database)

    await complete_erasures(database, clock)

    assert str(erasure.user_id) not in await dump_database(database)


async def test_interrupted_job_resumes(database, clock, monkeypatch, pilot):
    await pilot.delete("/account")
    with monkeypatch.context() as patch:
        patch.setattr(log_erasure, "anonymize_logs", raise_connection_error)
        with pytest.raises(ConnectionError):
            await complete_erasures(database, clock)

    await complete_erasures(database, clock)

    assert NAME not in await dump_database(database)


async def test_request_ends_session_and_erases_email(database, owner):
    await owner.delete("/account")

    assert (await owner.get("/account")).status_code == 401
    assert owner.email not in await dump_database(database)


async def test_new_account_with_same_email_outlasts_job(database, clock, users, owner):
    await owner.delete("/account")
    new_user = await users.create_user(owner.email)

    await complete_erasures(database, clock)

    assert (await new_user.get_account())["operator"] is None
