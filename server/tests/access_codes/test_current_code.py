from datetime import timedelta

from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.properties import create_assignment
from tests.factories.visits import create_access_code, create_visit, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code
from tests.support.visits import patch_visit


async def test_another_phone_reads_the_same_code(client, agent, visit, issued_code):
    client.headers.update(await create_auth_headers(agent))

    response = await read_current_code(client, visit)

    assert response.json() == issued_code


async def test_another_agent_gets_404(client, visit, issued_code):
    client.headers.update(await create_auth_headers(await create_agent()))

    response = await read_current_code(client, visit)

    assert response.status_code == 404


async def test_visit_without_a_code_returns_404(agent_client, visit):
    response = await read_current_code(agent_client, visit)

    assert response.status_code == 404


async def test_code_is_readable_after_the_visit_ends(agent_client, visit, issued_code, time_machine):
    time_machine.move_to(visit.end + timedelta(minutes=14))

    response = await read_current_code(agent_client, visit)

    assert response.json() == issued_code


async def test_code_is_not_readable_from_valid_to(agent_client, visit, issued_code, time_machine):
    time_machine.move_to(issued_code["validTo"])

    response = await read_current_code(agent_client, visit)

    assert response.status_code == 404


async def test_code_of_a_leased_property_is_not_requested_from_the_lock(agent_client, agent, lock_service):
    visit = await create_visit(await create_assignment(agent, state="leased"), start=get_time_from_now())
    await create_access_code(visit)
    await lock_service.set_behavior("fail")

    response = await read_current_code(agent_client, visit)

    assert response.status_code == 404


async def test_failing_lock_service_returns_502(agent_client, visit, issued_code, lock_service):
    await lock_service.set_behavior("fail")

    response = await read_current_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (502, "lock_service_unavailable")


async def test_code_revoked_during_the_read_is_not_returned(agent_client, visit, issued_code, lock_service):
    async with lock_service.hold_request(read_current_code(agent_client, visit)) as request:
        await patch_visit(agent_client, visit, status="cancelled")

    assert request.result().status_code == 404


async def test_code_missing_from_the_lock_is_replaced_without_a_refresh(
    agent_client, visit, issued_code, lock_service
):
    await lock_service.client.delete(f"/locks/lk_7/codes/{issued_code['id']}")

    response = await read_current_code(agent_client, visit)
    new_code = await issue_code(agent_client, visit, onlyIfNone=True)

    assert response.status_code == 404
    assert new_code["refreshesRemaining"] == 3
