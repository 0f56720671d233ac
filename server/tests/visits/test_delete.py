from tests.factories.rows import reload_row
from tests.factories.visits import create_visit, get_time_from_now


async def test_delete_removes_a_future_visit(agent_client, visit):
    response = await agent_client.delete(f"/visits/{visit.id}")

    assert response.status_code == 204
    assert await reload_row(visit) is None


async def test_delete_of_a_started_visit_returns_409(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-1))

    response = await agent_client.delete(f"/visits/{visit.id}")

    assert (response.status_code, response.json()["code"]) == (409, "visit_started")
