from doorfolio.events.publisher import Event, EventType
from tests.support.recorders import record_events
from tests.support.visits import patch_visit, post_visit


def build_visit_event(agent, visit_id):
    return Event(type=EventType.VISIT_CHANGED, id=visit_id, agent_id=agent.id)


async def test_create_publishes_an_event(agent_client, agent, assignment):
    async with record_events() as events:
        response = await post_visit(agent_client, assignment)

    assert events == [build_visit_event(agent, response.json()["id"])]


async def test_update_publishes_an_event(agent_client, agent, visit):
    async with record_events() as events:
        await patch_visit(agent_client, visit, notes="Has a dog")

    assert events == [build_visit_event(agent, visit.id)]


async def test_update_that_changes_nothing_publishes_no_event(agent_client, visit):
    async with record_events() as events:
        await patch_visit(agent_client, visit, start=visit.start)

    assert events == []


async def test_delete_publishes_an_event(agent_client, agent, visit):
    async with record_events() as events:
        await agent_client.delete(f"/visits/{visit.id}")

    assert events == [build_visit_event(agent, visit.id)]


async def test_cancellation_by_a_withdrawal_publishes_an_event(operations_client, agent, assignment, visit):
    async with record_events() as events:
        await operations_client.patch(f"/operations/assignments/{assignment.id}", json={"state": "ended"})

    assert build_visit_event(agent, visit.id) in events
