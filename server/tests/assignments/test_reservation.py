import pytest

from doorfolio.events.publisher import Event
from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.properties import create_assignment, create_leased_assignment, create_property
from tests.support.recorders import record_events


async def reserve_property(client, property_, headers=None):
    return await client.post("/assignments", json={"propertyId": str(property_.id)}, headers=headers)


async def test_reservation_assigns_the_property_to_the_agent(agent_client, agent):
    property_ = await create_property()

    response = await reserve_property(agent_client, property_)

    assert response.status_code == 201
    assert response.json()["state"] == "reserved"
    assert response.json()["property"]["status"] == "reserved"
    assert response.json()["property"]["assignedAgentId"] == str(agent.id)


async def test_reserved_property_moves_from_the_portfolio_to_the_assignments(agent_client):
    property_ = await create_property()

    response = await reserve_property(agent_client, property_)

    assert (await agent_client.get("/properties")).json()["items"] == []
    assert (await agent_client.get("/assignments")).json()["items"] == [response.json()]


async def test_reservation_is_published_to_the_city_and_the_agent(agent_client, agent):
    property_ = await create_property()

    async with record_events() as events:
        response = await reserve_property(agent_client, property_)

    assert events == [
        Event(type="property_changed", id=property_.id, city_key="helsinki"),
        Event(type="assignment_changed", id=response.json()["id"], agent_id=agent.id),
    ]


async def test_property_of_another_agent_returns_409(agent_client):
    assignment = await create_assignment(await create_agent())

    response = await reserve_property(agent_client, assignment.property)

    assert response.status_code == 409
    assert response.json()["code"] == "property_taken"


async def test_offline_property_cannot_be_reserved(agent_client):
    property_ = await create_property(status="offline")

    response = await reserve_property(agent_client, property_)

    assert response.json()["code"] == "property_taken"


async def test_property_in_another_city_returns_404(agent_client):
    property_ = await create_property(city="Espoo")

    response = await reserve_property(agent_client, property_)

    assert response.status_code == 404


@pytest.mark.usefixtures("assignments_below_limit")
async def test_leased_assignment_counts_toward_the_limit(agent_client, agent):
    await create_leased_assignment(agent)

    response = await reserve_property(agent_client, await create_property())

    assert response.status_code == 409
    assert response.json()["code"] == "assignment_limit_reached"


@pytest.mark.usefixtures("assignments_below_limit")
async def test_ended_assignment_does_not_count_toward_the_limit(agent_client, agent):
    await create_assignment(agent, state="ended")

    response = await reserve_property(agent_client, await create_property())

    assert response.status_code == 201


@pytest.mark.usefixtures("assignments_below_limit")
async def test_retry_returns_the_same_assignment_even_at_the_limit(agent_client):
    property_ = await create_property()
    first_response = await reserve_property(agent_client, property_)

    retry_response = await reserve_property(agent_client, property_)

    assert retry_response.status_code == 200
    assert retry_response.json() == first_response.json()


async def test_assignment_list_excludes_other_agents(agent_client):
    await create_assignment(await create_agent())

    response = await agent_client.get("/assignments")

    assert response.json()["items"] == []


@pytest.mark.parametrize("path", ["/assignments", "/properties/{property_id}"])
async def test_former_agent_does_not_see_the_next_agent(agent_client, operations_client, agent, path):
    property_ = (await create_assignment(agent, state="ended")).property
    await operations_client.patch(f"/operations/properties/{property_.id}", json={"status": "available"})
    next_agent = await create_agent()
    (
        await reserve_property(agent_client, property_, await create_auth_headers(next_agent))
    ).raise_for_status()

    response = await agent_client.get(path.format(property_id=property_.id))

    assert str(property_.id) in response.text
    assert str(next_agent.id) not in response.text
