from datetime import date, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from doorfolio.clock import get_current_time
from doorfolio.events.publisher import Event
from doorfolio.models.notification import Notification
from tests.factories.accounts import create_agent
from tests.factories.properties import create_leased_assignment, create_payout_line
from tests.factories.rows import select_rows
from tests.support.recorders import record_events


async def change_status(operations_client, line_id, status):
    return await operations_client.patch(f"/operations/payout-lines/{line_id}", json={"status": status})


async def test_line_carries_its_calculation_lease_and_property(agent_client, agent):
    assignment = await create_leased_assignment(agent, monthly_rent=Decimal("1024.09"))
    line = await create_payout_line(assignment, kind="signing", due_date=date(2027, 2, 20))

    response = await agent_client.get("/payout-lines", params={"period": "2027-02"})

    [item] = response.json()["items"]
    assert item == {
        "id": str(line.id),
        "agentId": str(agent.id),
        "assignmentId": str(assignment.id),
        "kind": "signing",
        "period": "2027-02",
        "dueDate": "2027-02-20",
        "baseRent": 1024.09,
        "rate": 0.5,
        "amount": 512.05,
        "currency": "EUR",
        "status": "pending",
        "paidAt": None,
        "leaseStart": "2027-03-15",
        "leaseEnd": "2028-03-15",
        "property": {
            "id": str(assignment.property_id),
            "title": "Bright city flat",
            "addressLine": "Annankatu 12 B 7",
        },
    }


async def test_list_excludes_other_periods_and_agents(agent_client, agent):
    await create_payout_line(await create_leased_assignment(agent), due_date=date(2027, 4, 15))
    await create_payout_line(await create_leased_assignment(await create_agent()), due_date=date(2027, 3, 15))

    response = await agent_client.get("/payout-lines", params={"period": "2027-03"})

    assert response.json() == {"items": [], "nextCursor": None, "totals": []}


async def test_pages_are_ordered_newest_first(agent_client, agent):
    assignment = await create_leased_assignment(agent)
    for month in (4, 3, 5):
        await create_payout_line(assignment, due_date=date(2027, month, 15))
    first_page = (await agent_client.get("/payout-lines", params={"limit": 2})).json()

    response = await agent_client.get("/payout-lines", params={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + response.json()["items"]
    assert [item["period"] for item in items] == ["2027-05", "2027-04", "2027-03"]


async def test_lines_of_one_day_are_ordered_by_amount_across_pages(agent_client, agent):
    for monthly_rent in (800, 1200, 600):
        assignment = await create_leased_assignment(agent, monthly_rent=Decimal(monthly_rent))
        for kind in ("monthly", "signing"):
            await create_payout_line(assignment, kind=kind)

    first_page = (await agent_client.get("/payout-lines", params={"limit": 2})).json()
    response = await agent_client.get("/payout-lines", params={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + response.json()["items"]
    assert [item["amount"] for item in items] == [600, 400, 300, 60, 40, 30]


async def test_total_sums_the_rounded_lines_of_all_pages_by_status(agent_client, agent):
    for status in ("pending", "pending", "paid"):
        assignment = await create_leased_assignment(agent, monthly_rent=Decimal("642.50"))
        await create_payout_line(assignment, status=status)

    response = await agent_client.get("/payout-lines", params={"period": "2027-03", "limit": 1})

    assert response.json()["totals"] == [
        {"currency": "EUR", "amount": 96.39, "pending": 64.26, "approved": 0, "paid": 32.13}
    ]


async def test_totals_keep_currencies_apart(agent_client, agent):
    for currency in ("SEK", "EUR"):
        await create_payout_line(await create_leased_assignment(agent, currency=currency))

    response = await agent_client.get("/payout-lines", params={"period": "2027-03"})

    assert {total["currency"]: total["amount"] for total in response.json()["totals"]} == {
        "EUR": 40,
        "SEK": 40,
    }


@pytest.mark.parametrize("period", ["2027-13", "2027-3", "1999-12", "2101-01", "2027-03\n", "March"])
async def test_invalid_period_returns_422(agent_client, period):
    response = await agent_client.get("/payout-lines", params={"period": period})

    assert response.status_code == 422


async def test_operations_list_includes_the_payout_account(operations_client):
    agent = await create_agent(payout_holder="Aino Oy", iban="NL92TEST0000123456")
    await create_payout_line(await create_leased_assignment(agent))

    response = await operations_client.get("/operations/payout-lines")

    [item] = response.json()["items"]
    assert (item["payoutHolder"], item["iban"]) == ("Aino Oy", "NL92TEST0000123456")


@pytest.mark.parametrize(
    ("parameter", "attribute"),
    [("period", "period"), ("status", "status"), ("assignmentId", "assignment_id"), ("agentId", "agent_id")],
)
async def test_operations_list_is_filtered(operations_client, agent, parameter, attribute):
    await create_payout_line(await create_leased_assignment(await create_agent()))
    line = await create_payout_line(
        await create_leased_assignment(agent), due_date=date(2027, 4, 15), status="paid"
    )

    response = await operations_client.get(
        "/operations/payout-lines", params={parameter: str(getattr(line, attribute))}
    )

    assert [item["id"] for item in response.json()["items"]] == [str(line.id)]


async def test_paying_a_line_records_the_time(operations_client, agent):
    line = await create_payout_line(await create_leased_assignment(agent), status="approved")
    start_time = get_current_time()

    response = await change_status(operations_client, line.id, "paid")

    assert start_time <= datetime.fromisoformat(response.json()["paidAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("status", "new_status"),
    [("pending", "paid"), ("approved", "pending"), ("paid", "approved"), ("paid", "pending")],
)
async def test_disallowed_status_change_returns_409(operations_client, agent, status, new_status):
    line = await create_payout_line(await create_leased_assignment(agent), status=status)

    response = await change_status(operations_client, line.id, new_status)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_status_change_of_an_unknown_line_returns_404(operations_client):
    response = await change_status(operations_client, uuid4(), "approved")

    assert response.status_code == 404


@pytest.mark.parametrize(("status", "new_status"), [("pending", "approved"), ("approved", "paid")])
async def test_repeated_status_change_notifies_the_agent_once(operations_client, agent, status, new_status):
    line = await create_payout_line(await create_leased_assignment(agent), status=status)
    await change_status(operations_client, line.id, new_status)

    response = await change_status(operations_client, line.id, new_status)

    [notification] = await select_rows(Notification, Notification.agent_id == agent.id)
    assert response.json()["status"] == new_status
    assert (notification.kind, notification.amount) == (f"payout_{new_status}", 40)


async def test_status_change_is_published_to_the_agent(operations_client, agent):
    line = await create_payout_line(await create_leased_assignment(agent))

    async with record_events() as events:
        await change_status(operations_client, line.id, "approved")

    assert Event(type="payout_changed", id=line.id, agent_id=agent.id) in events
