from unittest.mock import ANY


async def test_get_country_returns_public_configuration(client):
    response = await client.get("/country")

    assert response.json() == {
        "code": "XS",
        "name": "Sampleland",
        "capital": {"name": "Sample City", "position": [6.1, 49.6]},
        "timeZone": "Europe/Luxembourg",
        "coverage": {"type": "MultiPolygon", "coordinates": [ANY]},
        "authority": {
            "name": "Sample Aviation Authority",
            "phone": "+352 000 000",
            "email": "drones@example.org",
        },
        "generalRules": [{"en": "Keep the drone in sight.", "fr": "Gardez le drone en vue."}],
        "isSampleData": False,
    }
