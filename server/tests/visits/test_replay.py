"""Writes as the app's queue sends them: late, and again after a lost response."""

import asyncio
from uuid import uuid4

import pytest

from doorfolio.models.visit import Visit
from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import build_visit_payload, create_visit, get_time_from_now
from tests.support.visits import patch_visit, post_visit


async def test_replayed_create_returns_the_same_visit(agent_client, assignment):
    payload = build_visit_payload(assignment, id=uuid4())
    first_response = await agent_client.post("/visits", json=payload)

    response = await agent_client.post("/visits", json=payload)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_replays_create_one_visit(agent_client, assignment):
    visit_id = uuid4()

    responses = await asyncio.gather(*(post_visit(agent_client, assignment, id=visit_id) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert [visit.id for visit in await select_rows(Visit)] == [visit_id]


async def test_replayed_create_keeps_later_edits(agent_client, assignment, visit):
    await patch_visit(agent_client, visit, prospectName="Sara Niemi")

    response = await post_visit(agent_client, assignment, id=visit.id, prospectName=visit.prospect_name)

    assert (response.status_code, response.json()["prospectName"]) == (200, "Sara Niemi")


async def test_replayed_create_succeeds_after_the_start_and_the_lease(agent_client, agent):
    assignment = await create_assignment(agent, state="leased")
    visit = await create_visit(assignment, start=get_time_from_now(days=-10))

    response = await post_visit(agent_client, assignment, id=visit.id, start=visit.start)

    assert response.status_code == 200


async def test_replayed_create_does_not_restore_a_deleted_visit(agent_client, assignment, visit):
    await agent_client.delete(f"/visits/{visit.id}")

    response = await post_visit(agent_client, assignment, id=visit.id)

    assert response.status_code == 404
    assert await reload_row(visit) is None


async def test_create_with_the_id_of_another_agents_visit_returns_404(agent_client, assignment):
    other_visit = await create_visit(await create_assignment(await create_agent()))

    response = await post_visit(agent_client, assignment, id=other_visit.id)

    assert response.status_code == 404
    assert (await reload_row(other_visit)).agent_id == other_visit.agent_id


@pytest.mark.parametrize(
    "change", [{"durationMin": 45}, {"status": "cancelled"}, {"status": "done", "outcome": "interested"}]
)
async def test_replayed_update_succeeds_without_a_new_version(agent_client, assignment, change):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-5))
    await patch_visit(agent_client, visit, **change, expectedVersion=1)

    response = await patch_visit(agent_client, visit, **change, expectedVersion=1)

    assert (response.status_code, response.json()["version"]) == (200, 2)


@pytest.mark.parametrize(
    ("queued_offset_days", "start_offset_days", "expected_status_code"),
    [
        pytest.param(-2, -1, 201, id="queued-before-start"),
        pytest.param(-1, -2, 422, id="queued-after-start"),
        pytest.param(-10, -6, 201, id="start-within-7-days"),
        pytest.param(-10, -8, 422, id="start-more-than-7-days-ago"),
        pytest.param(2, 1, 201, id="queued-at-in-the-future"),
    ],
)
async def test_create_is_judged_at_queued_at_within_the_last_7_days(
    agent_client, assignment, queued_offset_days, start_offset_days, expected_status_code
):
    start = get_time_from_now(days=start_offset_days)
    queued_at = get_time_from_now(days=queued_offset_days)

    response = await post_visit(agent_client, assignment, start=start, queuedAt=queued_at)

    assert response.status_code == expected_status_code


async def test_changed_start_is_judged_at_queued_at(agent_client, visit):
    response = await patch_visit(
        agent_client, visit, start=get_time_from_now(hours=-1), queuedAt=get_time_from_now(hours=-2)
    )

    assert response.status_code == 200


async def test_status_change_is_judged_at_queued_at(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(hours=-1))

    response = await patch_visit(agent_client, visit, status="no_show", queuedAt=get_time_from_now(hours=-2))

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_future_queued_at_does_not_allow_an_early_status_change(agent_client, visit):
    response = await patch_visit(agent_client, visit, status="no_show", queuedAt=visit.end)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_delete_is_judged_at_queued_at(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(hours=-1))
    queued_at = get_time_from_now(hours=-2)

    response = await agent_client.delete(f"/visits/{visit.id}", params={"queuedAt": queued_at.isoformat()})

    assert response.status_code == 204
