"""Each revocation trigger through its route, judged by entering the old digits on the simulated lock."""

import asyncio
from datetime import timedelta

import pytest

from tests.factories.accounts import PASSWORD, create_session
from tests.factories.properties import create_assignment
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code
from tests.support.auth import request_reset_code, reset_password
from tests.support.cli import run_cli
from tests.support.visits import patch_visit

LEASE = {"state": "leased", "leaseStart": "2090-01-01", "leaseEnd": "2091-01-01", "monthlyRent": 900}
WITHDRAWAL = {"state": "ended"}


async def test_cancel_revokes_the_code(agent_client, visit, issued_code, lock_service):
    await patch_visit(agent_client, visit, status="cancelled")

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_revoked_code_is_unreadable_before_the_lock_confirms(
    agent_client, visit, issued_code, lock_service
):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, status="cancelled")

    response = await read_current_code(agent_client, visit)

    assert response.status_code == 404


async def test_delete_revokes_the_code(agent_client, visit, issued_code, lock_service):
    await agent_client.delete(f"/visits/{visit.id}")

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_no_show_revokes_the_code(agent_client, visit, issued_code, lock_service, time_machine):
    time_machine.move_to(visit.start)

    await patch_visit(agent_client, visit, status="no_show")

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_changed_start_revokes_the_code(agent_client, visit, issued_code, lock_service):
    await patch_visit(agent_client, visit, start=visit.start + timedelta(minutes=1))

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_changed_property_revokes_the_code(agent_client, agent, visit, issued_code, lock_service):
    other_assignment = await create_assignment(agent, lock_id="lk_8")

    await patch_visit(agent_client, visit, propertyId=other_assignment.property_id)

    assert not await lock_service.accepts_code(issued_code["code"])


@pytest.mark.parametrize("lock_id", ["lk_8", None])
async def test_changed_lock_id_revokes_the_code(operations_client, visit, issued_code, lock_service, lock_id):
    await operations_client.patch(f"/operations/properties/{visit.property_id}", json={"lockId": lock_id})

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_suspension_revokes_the_code(operations_client, agent, issued_code, lock_service):
    await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "suspended"})

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_suspension_from_the_cli_revokes_the_code(agent, issued_code, lock_service):
    # A thread leaves the event loop free to serve the simulator.
    await asyncio.to_thread(run_cli, "set-agent-status", agent.email, "suspended", check=True)

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_password_reset_revokes_the_code(client, agent, mailbox, issued_code, lock_service):
    reset_code = await request_reset_code(client, agent.email, mailbox)

    await reset_password(client, agent.email, reset_code)

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_signing_out_another_phone_revokes_the_code(agent_client, agent, issued_code, lock_service):
    other_session = await create_session(agent.account_id)

    await agent_client.delete(f"/auth/sessions/{other_session.id}")

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_account_deletion_revokes_the_code(agent_client, issued_code, lock_service):
    await agent_client.post("/account/deletion", json={"password": PASSWORD})

    assert not await lock_service.accepts_code(issued_code["code"])


@pytest.mark.parametrize("change", [LEASE, WITHDRAWAL])
async def test_lease_or_withdrawal_revokes_the_code(
    operations_client, assignment, issued_code, lock_service, change
):
    assignment_path = f"/operations/assignments/{assignment.id}"
    await operations_client.patch(assignment_path, json={"state": "marketing"})

    await operations_client.patch(assignment_path, json=change)

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_withdrawal_revokes_the_code_of_a_done_visit(
    agent_client, operations_client, assignment, visit, issued_code, lock_service
):
    await patch_visit(agent_client, visit, status="done", outcome="application")

    await operations_client.patch(f"/operations/assignments/{assignment.id}", json=WITHDRAWAL)

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_code_of_a_done_visit_stays_valid(agent_client, visit, issued_code, lock_service):
    await patch_visit(agent_client, visit, status="done", outcome="interested")

    assert await lock_service.accepts_code(issued_code["code"])
    assert (await read_current_code(agent_client, visit)).json() == issued_code


async def test_changed_prospect_keeps_the_code(agent_client, visit, issued_code, lock_service):
    await patch_visit(agent_client, visit, prospectName="Sara Niemi", start=visit.start)

    assert await lock_service.accepts_code(issued_code["code"])


async def test_start_of_marketing_keeps_the_code(operations_client, assignment, issued_code, lock_service):
    await operations_client.patch(f"/operations/assignments/{assignment.id}", json={"state": "marketing"})

    assert await lock_service.accepts_code(issued_code["code"])


async def test_cancel_keeps_the_code_of_another_visit(agent_client, assignment, issued_code, lock_service):
    other_visit = await create_visit(assignment, start=get_time_from_now(minutes=-25))
    await issue_code(agent_client, other_visit)

    await patch_visit(agent_client, other_visit, status="cancelled")

    assert await lock_service.accepts_code(issued_code["code"])
