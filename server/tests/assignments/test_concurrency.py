import asyncio
from collections import Counter

import pytest

from doorfolio.models.assignment import Assignment
from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.properties import create_property
from tests.factories.rows import reload_row, select_rows


@pytest.fixture
async def reserve_concurrently(start_server):
    """Send one reservation per (headers, property) pair to two workers at once, and count the outcomes."""
    server = await start_server(worker_count=2, DATABASE_TIMEOUT_SECONDS="60")

    async def send_reservations(reservations):
        async with server.build_client() as client:
            # Fills the connection pools. Otherwise one reservation finishes while the others still connect.
            await asyncio.gather(*(client.get("/health") for _ in range(50)))
            requests = [
                client.post("/assignments", json={"propertyId": str(property_.id)}, headers=headers)
                for headers, property_ in reservations
            ]
            responses = await asyncio.gather(*requests)
        return Counter((response.status_code, response.json().get("code")) for response in responses)

    return send_reservations


async def test_50_agents_racing_for_one_property_give_one_winner(reserve_concurrently):
    property_ = await create_property()
    reservations = [(await create_auth_headers(await create_agent()), property_) for _ in range(50)]

    outcome_counts = await reserve_concurrently(reservations)

    [assignment] = await select_rows(Assignment)
    assert outcome_counts == {(201, None): 1, (409, "property_taken"): 49}
    assert (await reload_row(property_)).assigned_agent_id == assignment.agent_id


@pytest.mark.usefixtures("assignments_below_limit")
async def test_agent_at_29_sending_10_reservations_ends_at_30(reserve_concurrently, agent):
    headers = await create_auth_headers(agent)
    reservations = [(headers, await create_property()) for _ in range(10)]

    outcome_counts = await reserve_concurrently(reservations)

    assert outcome_counts == {(201, None): 1, (409, "assignment_limit_reached"): 9}
    assert len(await select_rows(Assignment)) == 30


async def test_concurrent_retries_of_one_reservation_all_succeed(reserve_concurrently, agent):
    reservation = (await create_auth_headers(agent), await create_property())

    outcome_counts = await reserve_concurrently([reservation] * 5)

    assert outcome_counts == {(201, None): 1, (200, None): 4}
