import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from doorfolio.models.visit import Visit
from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment
from tests.factories.rows import select_rows
from tests.factories.visits import build_visit_payload, create_visit, get_time_from_now
from tests.support.visits import post_visit


async def test_new_visit_is_scheduled_for_30_minutes_by_default(agent_client, assignment):
    response = await post_visit(agent_client, assignment)

    assert response.status_code == 201
    expected = {"status": "scheduled", "durationMin": 30, "outcome": None, "notes": None, "version": 1}
    assert response.json().items() >= expected.items()


async def test_start_is_stored_in_utc(agent_client, assignment, time_machine):
    time_machine.move_to("2027-06-01")

    response = await post_visit(
        agent_client, assignment, start=datetime.fromisoformat("2027-06-15T00:30+02:00")
    )

    assert response.json()["start"] == "2027-06-14T22:30:00Z"


async def test_prospect_phone_is_stored_in_e164(agent_client, assignment):
    response = await post_visit(agent_client, assignment, prospectPhone="+44 (0)20 7946 0123")

    assert response.json()["prospectPhone"] == "+442079460123"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("durationMin", 14),
        ("durationMin", 121),
        ("prospectName", "  "),
        ("prospectPhone", "040 123 4567"),
        pytest.param("notes", "x" * 2001, id="notes-too-long"),
        ("start", "2099-06-15T10:00:00"),
        ("propertyId", None),
    ],
)
async def test_invalid_field_is_named_in_the_422(agent_client, assignment, field_name, value):
    response = await agent_client.post("/visits", json=build_visit_payload(assignment) | {field_name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_start_must_be_in_the_future(agent_client, assignment):
    response = await post_visit(agent_client, assignment, start=get_time_from_now(minutes=-1))

    assert (response.status_code, response.json()["code"]) == (422, "start_in_past")


async def test_marketing_property_can_be_visited(agent_client, agent):
    assignment = await create_assignment(agent, state="marketing")

    response = await post_visit(agent_client, assignment)

    assert response.status_code == 201


@pytest.mark.parametrize("state", ["leased", "ended"])
async def test_leased_or_ended_property_is_not_visitable(agent_client, agent, state):
    assignment = await create_assignment(agent, state=state)

    response = await post_visit(agent_client, assignment)

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


async def test_another_agents_property_is_not_visitable(agent_client):
    assignment = await create_assignment(await create_agent())

    response = await post_visit(agent_client, assignment)

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


async def test_unknown_property_is_not_visitable(agent_client, assignment):
    response = await post_visit(agent_client, assignment, propertyId=str(uuid4()))

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


@pytest.mark.parametrize("offset_min", [-29, 0, 15, 119])
async def test_overlap_names_the_conflicting_visit(agent_client, assignment, offset_min):
    visit = await create_visit(assignment, duration_min=120)

    response = await post_visit(agent_client, assignment, start=visit.start + timedelta(minutes=offset_min))

    assert (response.status_code, response.json()["code"]) == (409, "visit_overlap")
    assert response.json()["conflictingVisitId"] == str(visit.id)


@pytest.mark.parametrize("offset_min", [-30, 30])
async def test_touching_ends_do_not_overlap(agent_client, assignment, offset_min):
    visit = await create_visit(assignment)

    response = await post_visit(agent_client, assignment, start=visit.start + timedelta(minutes=offset_min))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("start", "expected_status_code"), [("2027-06-15T00:00+02:00", 409), ("2027-06-15T00:15+02:00", 201)]
)
async def test_visit_blocks_its_time_past_midnight(
    agent_client, assignment, time_machine, start, expected_status_code
):
    time_machine.move_to("2027-06-01")
    await create_visit(assignment, start=datetime.fromisoformat("2027-06-14T23:45+02:00"))

    response = await post_visit(agent_client, assignment, start=datetime.fromisoformat(start))

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("done", 409), ("cancelled", 201), ("no_show", 201)]
)
async def test_only_cancelled_and_no_show_visits_free_their_time(
    agent_client, assignment, status, expected_status_code
):
    visit = await create_visit(assignment, status=status)

    response = await post_visit(agent_client, assignment, start=visit.start)

    assert response.status_code == expected_status_code


async def test_another_agents_visit_does_not_block_the_time(agent_client, assignment):
    visit = await create_visit(await create_assignment(await create_agent()))

    response = await post_visit(agent_client, assignment, start=visit.start)

    assert response.status_code == 201


async def test_concurrent_overlapping_requests_create_one_visit(agent_client, assignment):
    responses = await asyncio.gather(*(post_visit(agent_client, assignment) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert len(await select_rows(Visit)) == 1


async def test_database_refuses_overlapping_visits(assignment):
    visit = await create_visit(assignment)

    with pytest.raises(IntegrityError, match="ex_visits_agent_overlap"):
        await create_visit(assignment, start=visit.start + timedelta(minutes=15))
