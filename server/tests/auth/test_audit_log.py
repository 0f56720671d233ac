from doorfolio.models.operations import AuditLogEntry
from tests.factories.rows import select_rows


async def test_change_is_logged_with_the_name_of_the_api_key(operations_client, agent):
    await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "suspended"})

    [entry] = (await operations_client.get("/operations/audit-log")).json()["items"]

    assert entry["actor"] == "back-office"
    assert entry["action"] == f"PATCH /operations/agents/{agent.id}"
    assert entry["payload"] == {"status": "suspended"}


async def test_read_is_not_logged(operations_client):
    await operations_client.get("/operations/agents")

    assert await select_rows(AuditLogEntry) == []


async def test_refused_change_is_not_logged(operations_client, agent):
    await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "applied"})

    assert await select_rows(AuditLogEntry) == []


async def test_invalid_request_is_not_logged(operations_client, agent):
    await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "unknown"})

    assert await select_rows(AuditLogEntry) == []
