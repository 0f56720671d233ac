import asyncio

import pytest

from doorfolio.models.assignment import Assignment, AssignmentState
from doorfolio.models.notification import Notification
from doorfolio.models.telemetry import Diagnostic, UsageEvent
from doorfolio.models.visit import Visit
from tests.factories.accounts import PASSWORD, create_agent
from tests.factories.properties import (
    create_assignment,
    create_leased_assignment,
    create_payout_line,
    create_property,
)
from tests.factories.rows import reload_row, select_rows
from tests.factories.telemetry import DIAGNOSTIC, USAGE_EVENT_BATCH
from tests.factories.visits import create_access_code, create_visit


@pytest.fixture
async def agent():
    return await create_agent(
        public_email="aino@example.com",
        licence_no="LKV-1",
        payout_holder="Aino Oy",
        iban="NL92TEST0000123456",
    )


async def delete_account(agent_client):
    (await agent_client.post("/account/deletion", json={"password": PASSWORD})).raise_for_status()


async def test_deletion_requires_the_password(agent, agent_client):
    response = await agent_client.post("/account/deletion", json={"password": "wrong"})

    assert response.json()["code"] == "invalid_password"
    assert await reload_row(agent.account) is not None


async def test_deletion_ends_sessions(agent_client):
    await delete_account(agent_client)

    assert (await agent_client.get("/agents/me")).status_code == 401


async def test_deletion_frees_the_email(client, agent, agent_client):
    await delete_account(agent_client)

    response = await client.post("/auth/accounts", json={"email": agent.email, "password": PASSWORD})

    assert response.status_code == 201


async def test_deletion_erases_the_profile_of_an_agent_without_leases(agent, agent_client):
    await delete_account(agent_client)

    erased_agent = await reload_row(agent)
    assert (erased_agent.full_name, erased_agent.phone) == ("Deleted agent", "")
    assert (erased_agent.public_email, erased_agent.licence_no) == (None, None)
    assert (erased_agent.payout_holder, erased_agent.iban) == (None, None)


@pytest.mark.parametrize("model", [Visit, Notification, Diagnostic, UsageEvent])
async def test_deletion_leaves_no_rows_with_personal_data(agent_client, assignment, model):
    await create_visit(assignment)
    await agent_client.post("/diagnostics", json=DIAGNOSTIC)
    await agent_client.post("/usage-events", json=USAGE_EVENT_BATCH)

    await delete_account(agent_client)

    assert await select_rows(model) == []


async def test_deletion_keeps_the_visits_of_other_agents(agent_client):
    other_visit = await create_visit(await create_assignment(await create_agent()))

    await delete_account(agent_client)

    assert (await reload_row(other_visit)).status == "scheduled"


async def test_deletion_ends_only_unleased_assignments(agent, agent_client, assignment):
    leased_assignment = await create_leased_assignment(agent)

    await delete_account(agent_client)

    assert (await reload_row(assignment)).state == "ended"
    assert (await reload_row(leased_assignment)).state == "leased"


async def test_payout_lines_stay_with_the_account_they_are_owed_to(agent, agent_client):
    payout_line = await create_payout_line(await create_leased_assignment(agent))

    await delete_account(agent_client)

    erased_agent = await reload_row(agent)
    assert (await reload_row(payout_line)).agent_id == agent.id
    assert (erased_agent.full_name, erased_agent.payout_holder) == ("Aino Virtanen", "Aino Oy")
    assert erased_agent.iban == "NL92TEST0000123456"


async def test_access_log_keeps_the_revoked_code_and_its_holder(agent, agent_client, assignment):
    access_code = await create_access_code(await create_visit(assignment))

    await delete_account(agent_client)

    assert (await reload_row(access_code)).revoked_at is not None
    assert (await reload_row(agent)).full_name == "Aino Virtanen"


async def test_concurrent_reservations_do_not_outlive_the_account(agent_client):
    properties = [await create_property() for _ in range(20)]
    reservations = [agent_client.post("/assignments", json={"propertyId": str(row.id)}) for row in properties]

    await asyncio.gather(delete_account(agent_client), *reservations)

    assert await select_rows(Assignment, Assignment.state != AssignmentState.ENDED) == []


async def test_operations_cannot_reactivate_a_deleted_agent(agent, agent_client, operations_client):
    await delete_account(agent_client)

    response = await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "active"})

    assert response.status_code == 404
