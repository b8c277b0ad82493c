"""Changes the sample country's feed, and asks a server about one flight."""

from datetime import UTC, datetime, timedelta

from clearway.checks.enums import Verdict
from clearway.ingestion.service import ingest_feeds
from dev.deployment.polling import wait_until
from dev.server.sample_country.feed import SampleCircle, SampleZone
from dev.server.sample_country.writer import append_zone
from tests.support.accounts import read_body
from tests.support.factories import create_circle

# Inside the sample zone INF001, which requires approval two days ahead.
FLIGHT_CENTER = (6.3303, 49.6936)
NEW_ZONE = SampleZone(
    identifier="NEW001",
    name="New zone",
    restriction="PROHIBITED",
    reason="EMERGENCY",
    message="Sample text",
    volumes=[SampleCircle(center=FLIGHT_CENTER, radius=500)],
)


def create_flight():
    start = datetime.now(UTC) + timedelta(days=4)
    return {
        "area": create_circle(FLIGHT_CENTER),
        "maxHeightM": 50,
        "start": start.isoformat(),
        "end": (start + timedelta(hours=1)).isoformat(),
    }


async def ingest_sample_feeds(deployment):
    context = deployment.context
    await ingest_feeds(context.database, context.country_config, context.gateways.clock)


def append_prohibited_zone(deployment):
    feed_path = deployment.context.settings.country_config_path.with_name("zones.json")
    append_zone(feed_path, NEW_ZONE, datetime.now(UTC))


async def check_flight(client):
    return await client.post("/checks", json=create_flight())


async def wait_for_changed_verdict(client):
    async def fetch_verdict():
        return read_body(await check_flight(client))["verdict"]

    async def has_changed():
        return await fetch_verdict() != Verdict.APPROVAL_REQUIRED

    await wait_until(has_changed)
    return await fetch_verdict()
