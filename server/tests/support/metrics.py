METRICS_TOKEN = "m" * 32


async def fetch_metrics(client):
    """Return each sample's value by its name and labels, as the response spells them."""
    response = await client.get("/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"})
    lines = response.raise_for_status().text.splitlines()
    samples = (line.rsplit(" ", 1) for line in lines if not line.startswith("#"))
    return {name: float(value) for name, value in samples}
