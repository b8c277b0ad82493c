async def test_sample_user_has_a_year_of_flights_with_one_incident(client):
    sign_in = await client.post("/dev/users", json={"kind": "orgAdmin", "withFlightLogs": True})
    client.headers["Authorization"] = f"Bearer {sign_in.json()['token']}"

    summary = (await client.get("/flight-logs/summary")).json()

    assert len(summary["byMonth"]) >= 12
    assert summary["totals"]["incidentCount"] == 1
