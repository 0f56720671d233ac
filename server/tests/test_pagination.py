import base64

import pytest

from doorfolio.clock import get_current_time
from tests.factories.accounts import create_session


async def test_pages_return_each_row_once_when_sort_keys_are_equal(agent_client, agent):
    created_at = get_current_time()
    for _ in range(3):
        await create_session(agent.account_id, created_at=created_at)
    expected_items = (await agent_client.get("/auth/sessions")).json()["items"]

    first_page = (await agent_client.get("/auth/sessions", params={"limit": 2})).json()
    last_page = (
        await agent_client.get("/auth/sessions", params={"limit": 2, "cursor": first_page["nextCursor"]})
    ).json()

    assert first_page["items"] + last_page["items"] == expected_items
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("payload", [b"", b"text", b"1", b"[]", b'["2027-01-01T00:00:00Z", "not-a-uuid"]'])
async def test_malformed_cursor_returns_422(agent_client, payload):
    response = await agent_client.get(
        "/auth/sessions", params={"cursor": base64.urlsafe_b64encode(payload).decode()}
    )

    assert list(response.json()["fieldErrors"]) == ["cursor"]


@pytest.mark.parametrize("limit", [0, 201])
async def test_limit_outside_its_range_returns_422(agent_client, limit):
    response = await agent_client.get("/auth/sessions", params={"limit": limit})

    assert list(response.json()["fieldErrors"]) == ["limit"]
