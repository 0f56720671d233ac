from datetime import timedelta

import pytest

from doorfolio.clock import get_current_time
from doorfolio.models.telemetry import Diagnostic, UsageEvent
from doorfolio.telemetry.service import REPORT_LIMIT, delete_expired_telemetry
from tests.factories.accounts import (
    build_auth_headers,
    create_account,
    create_agent,
    create_auth_headers,
    create_token,
)
from tests.factories.rows import select_rows
from tests.factories.telemetry import DIAGNOSTIC, USAGE_EVENT_BATCH


async def test_operations_lists_the_diagnostics_of_one_agent(agent, agent_client, client, operations_client):
    await agent_client.post("/diagnostics", json=DIAGNOSTIC)
    await client.post(
        "/diagnostics", json=DIAGNOSTIC, headers=await create_auth_headers(await create_agent())
    )

    response = await operations_client.get("/operations/diagnostics", params={"agentId": str(agent.id)})

    [item] = response.json()["items"]
    assert (item["agentId"], item["message"]) == (str(agent.id), DIAGNOSTIC["message"])


async def test_diagnostic_is_redacted_before_it_is_stored(agent_client):
    await agent_client.post("/diagnostics", json=DIAGNOSTIC | {"message": "Could not copy 482913"})

    [diagnostic] = await select_rows(Diagnostic)
    assert diagnostic.message == "Could not copy [redacted]"


async def test_diagnostic_is_accepted_before_registration(client):
    account = await create_account()

    await client.post(
        "/diagnostics", json=DIAGNOSTIC, headers=build_auth_headers(await create_token(account.id))
    )

    [diagnostic] = await select_rows(Diagnostic)
    assert diagnostic.account_id == account.id


async def test_diagnostics_are_rate_limited(agent_client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    for _ in range(REPORT_LIMIT.max_attempts):
        await agent_client.post("/diagnostics", json=DIAGNOSTIC)

    response = await agent_client.post("/diagnostics", json=DIAGNOSTIC)

    assert response.status_code == 429


async def test_usage_event_is_linked_to_the_account(agent, agent_client):
    await agent_client.post("/usage-events", json=USAGE_EVENT_BATCH)

    [event] = await select_rows(UsageEvent)
    assert (event.account_id, event.name) == (agent.account_id, "screen_view.Agenda")


@pytest.mark.parametrize("name", ["code.482913", "called Maria López"])
async def test_usage_event_name_cannot_carry_free_text(agent_client, name):
    events = [{"name": name, "occurredAt": "2027-03-04T09:45:00Z"}]

    response = await agent_client.post("/usage-events", json={"events": events})

    assert list(response.json()["fieldErrors"]) == ["events.0.name"]


async def test_usage_events_are_dropped_after_an_opt_out(agent_client):
    await agent_client.patch("/agents/me", json={"usageDataEnabled": False})

    response = await agent_client.post("/usage-events", json=USAGE_EVENT_BATCH)

    assert response.status_code == 204
    assert await select_rows(UsageEvent) == []


async def test_usage_events_are_dropped_before_consent(client):
    headers = build_auth_headers(await create_token((await create_account()).id))

    response = await client.post("/usage-events", json=USAGE_EVENT_BATCH, headers=headers)

    assert response.status_code == 204
    assert await select_rows(UsageEvent) == []


async def test_opt_out_deletes_stored_usage_events(agent_client):
    await agent_client.post("/usage-events", json=USAGE_EVENT_BATCH)

    await agent_client.patch("/agents/me", json={"usageDataEnabled": False})

    assert await select_rows(UsageEvent) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
async def test_job_deletes_telemetry_after_90_days(agent_client, time_machine, age_days, expected_count):
    await agent_client.post("/diagnostics", json=DIAGNOSTIC)
    await agent_client.post("/usage-events", json=USAGE_EVENT_BATCH)
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    await delete_expired_telemetry()

    assert len(await select_rows(Diagnostic)) == len(await select_rows(UsageEvent)) == expected_count
