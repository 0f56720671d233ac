from uuid import uuid4

import pytest

from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.training import create_training_module


@pytest.fixture
async def agent():
    return await create_agent(status="training")


async def complete_module(client, module_id, headers=None):
    return await client.post("/training-progress", json={"moduleId": str(module_id)}, headers=headers)


async def test_modules_are_listed_by_order(agent_client):
    await create_training_module(title="Second", order=2)
    await create_training_module(title="First", order=1)

    response = await agent_client.get("/training-modules")

    assert [item["title"] for item in response.json()["items"]] == ["First", "Second"]


async def test_list_shows_only_the_callers_progress(agent_client):
    first_module = await create_training_module(order=1)
    second_module = await create_training_module(order=2)
    other_headers = await create_auth_headers(await create_agent(status="training"))
    progress = (await complete_module(agent_client, first_module.id)).json()
    await complete_module(agent_client, second_module.id, other_headers)

    response = await agent_client.get("/training-modules")

    assert [item["completedAt"] for item in response.json()["items"]] == [progress["completedAt"], None]


async def test_completing_a_module_again_keeps_the_first_time(agent_client):
    module = await create_training_module()
    first_response = await complete_module(agent_client, module.id)

    second_response = await complete_module(agent_client, module.id)

    assert second_response.json()["completedAt"] == first_response.json()["completedAt"]


async def test_completing_an_unknown_module_returns_404(agent_client):
    response = await complete_module(agent_client, uuid4())

    assert response.status_code == 404


async def test_module_cannot_be_completed_before_training(client):
    module = await create_training_module()
    headers = await create_auth_headers(await create_agent(status="evaluating"))

    response = await complete_module(client, module.id, headers)

    assert response.json()["code"] == "invalid_transition"


async def test_activation_cannot_be_requested_before_training(client):
    headers = await create_auth_headers(await create_agent(status="applied"))

    response = await client.post("/activation-requests", headers=headers)

    assert response.json()["code"] == "invalid_transition"


async def test_activation_request_requires_every_module(agent_client):
    await complete_module(agent_client, (await create_training_module()).id)
    await create_training_module()

    response = await agent_client.post("/activation-requests")

    assert (response.status_code, response.json()["code"]) == (409, "training_incomplete")


async def test_activation_request_leaves_the_agent_awaiting_activation(agent_client):
    await complete_module(agent_client, (await create_training_module()).id)

    response = await agent_client.post("/activation-requests")

    assert response.json()["status"] == "training"
    assert response.json()["activationRequestedAt"] is not None


async def test_repeated_activation_request_keeps_the_first_time(agent_client):
    first_response = await agent_client.post("/activation-requests")

    second_response = await agent_client.post("/activation-requests")

    assert second_response.json()["activationRequestedAt"] == first_response.json()["activationRequestedAt"]
