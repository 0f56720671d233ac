from uuid import uuid4

import pytest

from doorfolio.events.publisher import Event
from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment, create_property
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code
from tests.support.recorders import record_events

PROPERTY_PAYLOAD = {
    "title": "Quiet courtyard home",
    "addressLine": "Bulevardi 5 C 21",
    "district": "Kamppi",
    "city": "Helsinki",
    "lat": 60.166,
    "lng": 24.941,
    "rooms": 2,
    "areaSqm": 47.5,
    "rent": 1280.5,
    "deposit": 2560,
    "currency": "EUR",
    "amenities": ["Sauna", "Lift"],
    "description": "Two rooms.\nClose to the metro.",
    "status": "available",
}


async def update_property(operations_client, property_, **payload):
    return await operations_client.patch(f"/operations/properties/{property_.id}", json=payload)


async def test_created_property_appears_in_the_portfolio(operations_client, agent_client):
    response = await operations_client.post("/operations/properties", json=PROPERTY_PAYLOAD)

    [item] = (await agent_client.get("/properties")).json()["items"]
    assert response.status_code == 201
    assert {name: item[name] for name in PROPERTY_PAYLOAD} == PROPERTY_PAYLOAD


@pytest.mark.parametrize(
    ("name", "value", "expected_value"),
    [
        ("currency", " eur ", "EUR"),
        ("title", "  Quiet\u00a0 home\n", "Quiet home"),
        ("amenities", ["Lift", " Lift "], ["Lift"]),
    ],
)
async def test_create_property_normalizes_input(operations_client, name, value, expected_value):
    response = await operations_client.post("/operations/properties", json=PROPERTY_PAYLOAD | {name: value})

    assert response.json()[name] == expected_value


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", " "),
        ("description", "a\x00"),
        ("lat", 91),
        ("rooms", 2**31),
        ("areaSqm", 0),
        ("rent", 0),
        ("rent", 10.005),
        ("deposit", 1e15),
        ("currency", "€"),
        ("lockId", ""),
        ("status", "leased"),
    ],
)
async def test_create_property_returns_422_for_an_invalid_field(operations_client, name, value):
    response = await operations_client.post("/operations/properties", json=PROPERTY_PAYLOAD | {name: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"].keys() == {name}


async def test_update_changes_only_the_given_fields(operations_client):
    property_ = await create_property(availability_notes="From May", lock_name="Front door")

    response = await update_property(operations_client, property_, rent=1100, availabilityNotes=None)

    assert (
        response.json().items() >= {"rent": 1100, "availabilityNotes": None, "lockName": "Front door"}.items()
    )


async def test_update_returns_422_for_null_in_a_required_field(operations_client):
    response = await update_property(operations_client, await create_property(), title=None)

    assert response.status_code == 422


async def test_update_returns_404_for_an_unknown_property(operations_client):
    response = await operations_client.patch(f"/operations/properties/{uuid4()}", json={"rent": 900})

    assert response.status_code == 404


@pytest.mark.parametrize("status", ["available", "offline", "marketing"])
async def test_status_of_an_assigned_property_cannot_be_set(operations_client, assignment, status):
    response = await update_property(operations_client, assignment.property, status=status)

    assert response.status_code == 409
    assert response.json()["code"] == "invalid_transition"


async def test_relisted_property_sorts_as_newest(operations_client, agent_client):
    relisted_property = await create_property(status="offline")
    await create_property()

    await update_property(operations_client, relisted_property, status="available")

    assert (await agent_client.get("/properties")).json()["items"][0]["id"] == str(relisted_property.id)


@pytest.mark.parametrize(
    ("payload", "expected_city_keys"),
    [
        ({"rent": 900}, ["helsinki"]),
        ({"status": "offline"}, ["helsinki"]),
        ({"city": "Espoo"}, ["helsinki", "espoo"]),
        ({"status": "available"}, []),
    ],
)
async def test_change_is_published_to_each_affected_city(operations_client, payload, expected_city_keys):
    property_ = await create_property()

    async with record_events() as events:
        await update_property(operations_client, property_, **payload)

    assert [event.city_key for event in events] == expected_city_keys


async def test_change_of_an_assigned_property_is_published_only_to_its_agent(operations_client, assignment):
    async with record_events() as events:
        await update_property(operations_client, assignment.property, rent=900)

    assert events == [Event(type="property_changed", id=assignment.property_id, agent_id=assignment.agent_id)]


@pytest.mark.parametrize(
    ("lock_id", "expected_is_accepted"), [("lk_8", False), (None, False), ("lk_7", True)]
)
async def test_code_is_revoked_when_the_lock_id_changes(
    operations_client, agent_client, assignment, lock_service, lock_id, expected_is_accepted
):
    code = await issue_code(agent_client, await create_visit(assignment, start=get_time_from_now(minutes=10)))

    await update_property(operations_client, assignment.property, lockId=lock_id, lockName="Street door")

    assert await lock_service.accepts_code(code["code"], lock_id="lk_7") is expected_is_accepted


async def test_operations_list_is_filtered_by_status(operations_client):
    offline_property = await create_property(status="offline")
    await create_property()

    response = await operations_client.get("/operations/properties", params={"status": "offline"})

    assert [item["id"] for item in response.json()["items"]] == [str(offline_property.id)]


async def test_listings_hold_only_reserved_and_marketed_properties(operations_client, agent):
    await create_property()
    for state in ("reserved", "marketing", "leased", "ended"):
        await create_assignment(agent, state=state)

    response = await operations_client.get("/operations/listings")

    assert [item["status"] for item in response.json()["items"]] == ["marketing", "reserved"]


async def test_listing_shows_only_the_public_contact_details_of_the_partner(operations_client):
    await create_assignment(await create_agent(public_email="aino@example.com", iban="NL92TEST0000123456"))

    response = await operations_client.get("/operations/listings")

    assert response.json()["items"][0]["assignedAgent"] == {
        "fullName": "Aino Virtanen",
        "phone": "+358401234567",
        "publicEmail": "aino@example.com",
    }


@pytest.mark.usefixtures("assignment")
async def test_listing_omits_the_private_fields_of_the_property(operations_client):
    response = await operations_client.get("/operations/listings")

    [listing] = response.json()["items"]
    assert listing.keys().isdisjoint({"lockId", "lockName", "availabilityNotes", "estimatedEarnings"})


@pytest.mark.parametrize("lock_id", [".", ".."])
async def test_lock_id_that_would_change_the_lock_service_path_returns_422(operations_client, lock_id):
    property_ = await create_property()

    response = await operations_client.patch(
        f"/operations/properties/{property_.id}", json={"lockId": lock_id}
    )

    assert list(response.json()["fieldErrors"]) == ["lockId"]
