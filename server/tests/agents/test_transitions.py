from itertools import product
from uuid import uuid4

import pytest

from doorfolio.clock import get_current_time
from doorfolio.models.agent import AgentStatus
from tests.factories.accounts import create_agent
from tests.factories.rows import reload_row
from tests.factories.visits import create_access_code, create_visit

ALLOWED_PAIRS = [
    ("applied", "evaluating"),
    ("evaluating", "training"),
    ("training", "active"),
    ("applied", "rejected"),
    ("evaluating", "rejected"),
    ("training", "rejected"),
    ("active", "suspended"),
    ("suspended", "active"),
]
FORBIDDEN_PAIRS = [pair for pair in product(AgentStatus, repeat=2) if pair not in ALLOWED_PAIRS]


async def set_status(operations_client, agent, status):
    payload = {"status": status, "rejectionReason": "No licence" if status == "rejected" else None}
    return await operations_client.patch(f"/operations/agents/{agent.id}", json=payload)


@pytest.mark.parametrize(("old_status", "new_status"), ALLOWED_PAIRS)
async def test_allowed_transition_is_appended_to_the_history(operations_client, old_status, new_status):
    agent = await create_agent(status=old_status, activation_requested_at=get_current_time())

    response = await set_status(operations_client, agent, new_status)

    assert response.json()["status"] == new_status
    assert [change["status"] for change in response.json()["statusHistory"]] == [old_status, new_status]


@pytest.mark.parametrize(("old_status", "new_status"), FORBIDDEN_PAIRS)
async def test_forbidden_transition_returns_409(operations_client, old_status, new_status):
    agent = await create_agent(status=old_status, activation_requested_at=get_current_time())

    response = await set_status(operations_client, agent, new_status)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_activation_requires_an_activation_request(operations_client):
    agent = await create_agent(status="training")

    response = await set_status(operations_client, agent, "active")

    assert response.json()["code"] == "invalid_transition"


async def test_rejection_requires_a_reason(operations_client):
    agent = await create_agent(status="applied")

    response = await operations_client.patch(
        f"/operations/agents/{agent.id}", json={"status": "rejected", "rejectionReason": " "}
    )

    assert list(response.json()["fieldErrors"]) == ["rejectionReason"]


async def test_suspension_revokes_access_codes(operations_client, agent, assignment):
    access_code = await create_access_code(await create_visit(assignment))

    await set_status(operations_client, agent, "suspended")

    assert (await reload_row(access_code)).revocation_reason == "agent_suspended"


async def test_unknown_agent_returns_404(operations_client):
    response = await operations_client.patch(f"/operations/agents/{uuid4()}", json={"status": "evaluating"})

    assert response.status_code == 404


async def test_list_returns_the_agents_of_a_status_newest_first(operations_client):
    older_agent = await create_agent(status="applied")
    newer_agent = await create_agent(status="applied")
    await create_agent(status="active")

    response = await operations_client.get("/operations/agents", params={"status": "applied"})

    assert [item["id"] for item in response.json()["items"]] == [str(newer_agent.id), str(older_agent.id)]
