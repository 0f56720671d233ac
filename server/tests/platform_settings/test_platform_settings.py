from tests.factories.properties import create_property


async def test_platform_settings_are_public(client):
    response = await client.get("/platform-settings")

    assert response.json() == {
        "signingRate": 0.5,
        "monthlyRate": 0.05,
        "assignmentLimit": 30,
        "cities": [],
        "operationsPhone": "+358912345678",
        "operationsEmail": "operations@example.com",
        "timeZone": "UTC",
    }


async def test_each_city_is_listed_once_in_alphabetical_order(client):
    for city in ["Turku", "Helsinki", "HELSINKI", "Espoo"]:
        await create_property(city=city)

    response = await client.get("/platform-settings")

    assert [city.lower() for city in response.json()["cities"]] == ["espoo", "helsinki", "turku"]


async def test_city_with_only_offline_properties_is_not_listed(client):
    await create_property(city="Espoo", status="offline")

    response = await client.get("/platform-settings")

    assert response.json()["cities"] == []
