from datetime import datetime, timedelta

import pytest

from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment
from tests.factories.visits import build_visit_payload, create_visit, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code, request_code

pytestmark = pytest.mark.usefixtures("lock_service")


async def test_issued_code_opens_the_lock(agent_client, visit, lock_service):
    response = await request_code(agent_client, visit)

    assert response.status_code == 201
    assert await lock_service.accepts_code(response.json()["code"])


async def test_first_code_names_its_lock_and_leaves_three_refreshes(agent_client, visit):
    code = await issue_code(agent_client, visit)

    expected = {"visitId": str(visit.id), "lockId": "lk_7", "lockName": "Front door", "refreshesRemaining": 3}
    assert code.items() >= expected.items()


@pytest.mark.parametrize(("offset_min", "expected"), [(-16, False), (-15, True), (44, True), (45, False)])
async def test_lock_accepts_code_from_15_minutes_before_to_15_after_the_visit(
    agent_client, visit, lock_service, offset_min, expected
):
    code = await issue_code(agent_client, visit)

    entered_at = visit.start + timedelta(minutes=offset_min)
    assert await lock_service.accepts_code(code["code"], at=entered_at) is expected


async def test_window_is_correct_for_a_visit_booked_across_a_clock_change(
    agent_client, assignment, time_machine
):
    time_machine.move_to(datetime.fromisoformat("2027-03-26T12:00:00+01:00"))
    start = datetime.fromisoformat("2027-03-29T10:00:00+02:00")
    visit = (await agent_client.post("/visits", json=build_visit_payload(assignment, start=start))).json()
    time_machine.move_to(start)

    code = (await agent_client.post(f"/visits/{visit['id']}/access-codes")).json()

    assert visit["start"] == "2027-03-29T08:00:00Z"
    assert (code["validFrom"], code["validTo"]) == ("2027-03-29T07:45:00Z", "2027-03-29T08:45:00Z")


@pytest.mark.parametrize("digits", ["004817", "00481793"])
async def test_response_holds_every_digit(agent_client, visit, lock_service, digits):
    await lock_service.set_behavior(next_code=digits)

    code = await issue_code(agent_client, visit)

    assert code["code"] == digits


@pytest.mark.parametrize("offset_min", [-15, 30])
async def test_code_is_available_at_both_ends_of_the_request_window(
    agent_client, visit, time_machine, offset_min
):
    time_machine.move_to(visit.start + timedelta(minutes=offset_min), tick=False)

    response = await request_code(agent_client, visit)

    assert response.status_code == 201


async def test_early_request_returns_available_from(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(hours=2))

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (422, "access_window_not_open")
    assert datetime.fromisoformat(response.json()["availableFrom"]) == visit.start - timedelta(minutes=15)


async def test_request_after_the_end_returns_422(agent_client, assignment):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-31))

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (422, "access_window_closed")


@pytest.mark.parametrize("status", ["done", "no_show", "cancelled"])
async def test_request_needs_a_scheduled_visit(agent_client, assignment, status):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=-5), status=status)

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_scheduled")


@pytest.mark.parametrize("state", ["leased", "ended"])
async def test_request_needs_a_reserved_or_marketing_assignment(agent_client, agent, state):
    visit = await create_visit(
        await create_assignment(agent, state=state), start=get_time_from_now(minutes=5)
    )

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (409, "property_not_visitable")


async def test_request_needs_a_property_with_a_lock(agent_client, agent):
    visit = await create_visit(
        await create_assignment(agent, lock_id=None), start=get_time_from_now(minutes=5)
    )

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (409, "property_has_no_lock")


async def test_request_for_another_agents_visit_returns_404(agent_client):
    visit = await create_visit(
        await create_assignment(await create_agent()), start=get_time_from_now(minutes=5)
    )

    response = await request_code(agent_client, visit)

    assert response.status_code == 404


async def test_lock_id_with_url_characters_addresses_that_lock(agent_client, agent, lock_service):
    assignment = await create_assignment(agent, lock_id="a/b ?#7")
    visit = await create_visit(assignment, start=get_time_from_now(minutes=5))

    code = await issue_code(agent_client, visit)

    assert await lock_service.accepts_code(code["code"], lock_id="a%2Fb%20%3F%237")


@pytest.mark.parametrize("send_request", [request_code, read_current_code])
async def test_response_with_digits_forbids_caching(agent_client, visit, issued_code, send_request):
    response = await send_request(agent_client, visit)

    assert response.headers["Cache-Control"] == "no-store"
