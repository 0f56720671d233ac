from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from doorfolio.payouts.generation import generate_due_payout_lines
from tests.factories.accounts import create_agent
from tests.factories.properties import create_leased_assignment, create_payout_line

pytestmark = pytest.mark.time_machine(datetime(2027, 3, 10, 12, tzinfo=UTC))


async def get_summary(agent_client):
    return (await agent_client.get("/payout-summary")).json()


async def get_projections(agent_client):
    return {item["currency"]: item["projected"] for item in (await get_summary(agent_client))["currencies"]}


@pytest.fixture
async def payout_history(agent):
    """A line of 40.00 in each month from 2026-01 through 2027-02."""
    await create_leased_assignment(agent, start_date=date(2026, 1, 5), end_date=date(2027, 3, 4))
    await generate_due_payout_lines()


async def test_summary_excludes_other_agents(agent_client):
    await create_leased_assignment(await create_agent(), start_date=date(2027, 1, 20))
    await generate_due_payout_lines()

    summary = await get_summary(agent_client)

    assert summary == {"currentPeriod": "2027-03", "firstPeriod": None, "currencies": []}


@pytest.mark.usefixtures("payout_history")
async def test_months_are_the_last_12_periods_including_empty_ones(agent_client):
    [currency_summary] = (await get_summary(agent_client))["currencies"]

    months = currency_summary["months"]
    assert (months[0]["period"], months[-1]["period"]) == ("2026-04", "2027-03")
    assert [month["amount"] for month in months] == [40] * 11 + [0]


@pytest.mark.usefixtures("payout_history")
async def test_year_to_date_starts_in_january(agent_client):
    [currency_summary] = (await get_summary(agent_client))["currencies"]

    assert currency_summary["yearToDate"] == 80


@pytest.mark.usefixtures("payout_history")
async def test_first_period_can_precede_the_last_12_months(agent_client):
    assert (await get_summary(agent_client))["firstPeriod"] == "2026-01"


async def test_projection_counts_created_and_upcoming_lines_once(agent_client, agent):
    for day in (1, 10, 31):
        await create_leased_assignment(agent, start_date=date(2027, 1, day), monthly_rent=Decimal("642.50"))
    await generate_due_payout_lines()

    assert await get_projections(agent_client) == {"EUR": 96.39}


async def test_projection_adds_the_signing_line_to_the_upcoming_first_month(agent_client, agent):
    assignment = await create_leased_assignment(agent, start_date=date(2027, 3, 15))
    await create_payout_line(assignment, kind="signing", due_date=date(2027, 3, 2))

    assert await get_projections(agent_client) == {"EUR": 440}


@pytest.mark.parametrize(
    "lease_dates",
    [{"start_date": date(2027, 4, 1)}, {"start_date": date(2027, 2, 20), "end_date": date(2027, 3, 20)}],
    ids=["starts_next_month", "ends_on_its_due_day"],
)
async def test_projection_excludes_a_lease_without_a_due_date_this_month(agent_client, agent, lease_dates):
    await create_leased_assignment(agent, **lease_dates)

    assert await get_projections(agent_client) == {}


async def test_projection_keeps_currencies_apart(agent_client, agent):
    await create_leased_assignment(agent, currency="EUR", monthly_rent=Decimal(800))
    await create_leased_assignment(agent, currency="SEK", monthly_rent=Decimal(9000))

    assert await get_projections(agent_client) == {"EUR": 40, "SEK": 450}
