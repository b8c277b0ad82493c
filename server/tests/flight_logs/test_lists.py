import pytest

from tests.support.accounts import read_body
from tests.support.flight_log_requests import create_log, fetch_summary


@pytest.fixture(autouse=True)
async def logs(owner, pilot):
    times = {"actualStart": "2026-05-31T22:30:00Z", "actualEnd": "2026-05-31T23:30:00Z"}
    drone_id = await owner.create_drone()
    return [
        await create_log(owner, purpose="Night", droneId=drone_id, incident=True, **times),
        await create_log(pilot, purpose="Morning"),
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["Morning", "Night"]),
        ({"incident": True}, ["Night"]),
        ({"from": "2026-06-15T08:00:00Z"}, ["Morning"]),
        ({"to": "2026-06-15T08:00:00Z"}, ["Night"]),
    ],
)
async def test_list_applies_filters(owner, query, expected):
    assert await owner.list_values("/flight-logs", "purpose", **query) == expected


@pytest.mark.parametrize("field", ["droneId", "pilotId"])
async def test_list_filters_by_record(owner, logs, field):
    assert await owner.list_values("/flight-logs", **{field: logs[0][field]}) == [logs[0]["id"]]


async def test_cursor_continues_list(owner):
    cursor = read_body(await owner.get("/flight-logs?limit=1"))["nextCursor"]

    assert await owner.list_values("/flight-logs", "purpose", cursor=cursor) == ["Night"]


async def test_org_pilot_sees_only_own_flights(pilot):
    assert await pilot.list_values("/flight-logs", "purpose") == ["Morning"]


async def test_summary_omits_other_operators_flights(users):
    summary = await fetch_summary(await users.create_owner())

    assert summary["totals"] == {"flightCount": 0, "durationS": 0, "incidentCount": 0}


async def test_summary_adds_up_flights(owner):
    summary = await fetch_summary(owner)

    assert summary["totals"] == {"flightCount": 2, "durationS": 5400, "incidentCount": 1}


@pytest.mark.parametrize("grouping", ["byDrone", "byPilot"])
async def test_summary_groups_by_record(owner, grouping):
    assert [row["durationS"] for row in (await fetch_summary(owner))[grouping]] == [3600, 1800]


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("UTC", {"2026-05": 1, "2026-06": 1}), ("Europe/Luxembourg", {"2026-06": 2})],
)
async def test_summary_months_follow_time_zone(owner, time_zone, expected):
    summary = await fetch_summary(owner, timeZone=time_zone)

    assert {row["month"]: row["flightCount"] for row in summary["byMonth"]} == expected
