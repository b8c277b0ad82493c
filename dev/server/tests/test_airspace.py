import asyncio

import pytest

from clearway.context import get_app_context


async def publish_zone(client, name="Rescue operation", restriction="prohibited", **overrides):
    zone = {"name": name, "center": [5.95, 49.82], "radiusM": 300, "restriction": restriction}
    return await client.post("/dev/zones", json=zone | overrides)


async def get_zones_by_name(client):
    return {zone["name"]: zone for zone in (await client.get("/zones")).json()["zones"]}


async def reserve_position(client):
    return (await client.post("/dev/open-positions")).raise_for_status().json()


@pytest.mark.parametrize("restriction", ["prohibited", "approvalRequired", "conditional", "info"])
async def test_published_zone_is_served_with_its_restriction(client, restriction):
    await publish_zone(client, "Rescue operation", restriction)

    zones_by_name = await get_zones_by_name(client)
    assert zones_by_name["Rescue operation"]["restriction"] == restriction


async def test_concurrent_publications_lose_no_zone(client):
    names = {f"Rescue operation {index}" for index in range(5)}

    await asyncio.gather(*(publish_zone(client, name) for name in names))

    assert names <= set(await get_zones_by_name(client))


async def test_publication_is_refused_outside_the_sample_country(app, client):
    get_app_context(app).country_config.country.is_sample_data = False

    response = await publish_zone(client)

    assert response.status_code == 403


async def test_position_is_reserved_only_once(client):
    first_position = await reserve_position(client)

    assert await reserve_position(client) != first_position


async def test_reserved_position_is_outside_a_published_zone(client):
    await publish_zone(client, center=[6.1, 49.7], radiusM=33_400)

    _, latitude = await reserve_position(client)

    assert latitude > 50


async def test_feed_faults_keep_zones_in_force(client):
    faults = (await client.post("/dev/feed-faults")).json()

    source_ids = {zone["sourceId"] for zone in (await client.get("/zones")).json()["zones"]}
    assert {faults["rejectedSourceId"], *faults["heldSourceIds"]} <= source_ids


async def test_feed_faults_cause_no_feed_defect(client):
    (await client.post("/dev/feed-faults")).raise_for_status()

    assert (await client.get("/zones")).json()["feedDefect"] is None
