import pytest

from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.properties import create_assignment
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.recorders import record_statements


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


async def create_daily_visits(assignment, offsets_days):
    return [await create_visit(assignment, start=get_time_from_now(days=days)) for days in offsets_days]


async def test_pages_are_ordered_by_start(agent_client, assignment):
    third, first, second = await create_daily_visits(assignment, [3, 1, 2])

    first_page = await agent_client.get("/visits", params={"limit": 2})
    second_page = await agent_client.get("/visits", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_ids(first_page) == [str(first.id), str(second.id)]
    assert get_item_ids(second_page) == [str(third.id)]


async def test_start_from_is_inclusive_and_start_before_is_exclusive(agent_client, assignment):
    _, second, third = await create_daily_visits(assignment, [1, 2, 3])

    response = await agent_client.get(
        "/visits", params={"startFrom": second.start.isoformat(), "startBefore": third.start.isoformat()}
    )

    assert get_item_ids(response) == [str(second.id)]


async def test_list_filters_by_property(agent_client, agent, visit):
    await create_visit(await create_assignment(agent), start=visit.end)

    response = await agent_client.get("/visits", params={"propertyId": str(visit.property_id)})

    assert get_item_ids(response) == [str(visit.id)]


async def test_list_excludes_other_agents_visits(agent_client, visit):
    await create_visit(await create_assignment(await create_agent()))

    response = await agent_client.get("/visits")

    assert get_item_ids(response) == [str(visit.id)]


async def test_list_takes_one_query_after_authentication(agent_client, assignment):
    await create_daily_visits(assignment, [1, 2, 3])

    with record_statements() as statements:
        await agent_client.get("/visits")

    assert len(statements) == 2


async def test_get_returns_the_visit_with_its_version(agent_client, visit):
    response = await agent_client.get(f"/visits/{visit.id}")

    assert response.json().items() >= {"id": str(visit.id), "version": 1}.items()


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_another_agents_visit_is_not_found(agent_client, method):
    visit = await create_visit(await create_assignment(await create_agent()))

    response = await agent_client.request(method, f"/visits/{visit.id}", json={})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/visits"),
        ("POST", "/visits"),
        ("GET", "/visits/{id}"),
        ("PATCH", "/visits/{id}"),
        ("DELETE", "/visits/{id}"),
        ("POST", "/visits/{id}/access-codes"),
        ("GET", "/visits/{id}/access-codes/current"),
    ],
)
async def test_suspended_agent_gets_403(client, method, path):
    agent = await create_agent(status="suspended")
    visit = await create_visit(await create_assignment(agent))

    response = await client.request(
        method, path.format(id=visit.id), headers=await create_auth_headers(agent)
    )

    assert (response.status_code, response.json()["code"]) == (403, "agent_not_active")


async def test_operations_list_filters_by_outcome(operations_client, assignment):
    await create_visit(assignment, status="done", outcome="interested")
    other_assignment = await create_assignment(await create_agent())
    application = await create_visit(other_assignment, status="done", outcome="application")

    response = await operations_client.get("/operations/visits", params={"outcome": "application"})

    assert get_item_ids(response) == [str(application.id)]
