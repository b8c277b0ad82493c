"""Flight log requests of the clients in accounts.py."""

from tests.support.accounts import create_id, read_body


def create_log_body(user, **overrides):
    """Return a flight of 30 min without a plan, on the morning of NOW."""
    return {
        "droneId": user.drone_id,
        "pilotId": user.pilot_id,
        "actualStart": "2026-06-15T08:00:00Z",
        "actualEnd": "2026-06-15T08:30:00Z",
        "maxHeightM": 40,
    } | overrides


async def save_log(user, log_id=None, **overrides):
    body = create_log_body(user, **overrides)
    return await user.put(f"/flight-logs/{log_id or create_id()}", json=body)


async def create_log(user, **overrides):
    return read_body(await save_log(user, **overrides))


async def fetch_log(user, log):
    return read_body(await user.get(f"/flight-logs/{log['id']}"))


async def fetch_summary(user, **query):
    return read_body(await user.get("/flight-logs/summary", params=query))


async def export_logs(user, export_format, **query):
    return await user.get("/flight-logs/export", params={"format": export_format, **query})
