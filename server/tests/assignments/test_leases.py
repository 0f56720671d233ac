from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from doorfolio.events.publisher import EventType
from doorfolio.models.payout import PayoutLine
from doorfolio.payouts.generation import generate_due_payout_lines
from tests.factories.properties import create_assignment, create_leased_assignment, create_payout_line
from tests.factories.rows import reload_row, select_rows
from tests.support.recorders import record_events

pytestmark = pytest.mark.time_machine(datetime(2027, 7, 20, 12, tzinfo=UTC))

LEASE_PAYLOAD = {"state": "leased", "leaseStart": "2027-03-15", "leaseEnd": "2028-03-14", "monthlyRent": 800}


@pytest.fixture
async def assignment_url(agent):
    assignment = await create_assignment(agent, state="marketing")
    return f"/operations/assignments/{assignment.id}"


async def get_periods(kind):
    return sorted(line.period for line in await select_rows(PayoutLine, PayoutLine.kind == kind))


async def test_lease_of_500_shows_275_in_earnings(operations_client, agent_client, assignment_url):
    payload = LEASE_PAYLOAD | {"leaseStart": "2027-07-20", "monthlyRent": 500}

    await operations_client.patch(assignment_url, json=payload)

    earnings = (await agent_client.get("/payout-lines", params={"period": "2027-07"})).json()
    assert {line["kind"]: line["amount"] for line in earnings["items"]} == {"signing": 250, "monthly": 25}
    assert [total["amount"] for total in earnings["totals"]] == [275]


async def test_assignment_shows_the_lease_and_its_commission(operations_client, agent_client, assignment_url):
    payload = LEASE_PAYLOAD | {"monthlyRent": 642.5}

    await operations_client.patch(assignment_url, json=payload)

    [assignment] = (await agent_client.get("/assignments")).json()["items"]
    assert assignment.items() >= (payload | {"monthlyCommission": 32.13, "currency": "EUR"}).items()


async def test_past_lease_start_creates_every_line_already_due(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    assert await get_periods("monthly") == ["2027-03", "2027-04", "2027-05", "2027-06", "2027-07"]


async def test_future_lease_start_creates_only_the_signing_line(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | {"leaseStart": "2027-07-21"})

    assert [line.kind for line in await select_rows(PayoutLine)] == ["signing"]


async def test_signing_line_belongs_to_the_month_of_the_signed_date(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | {"leaseSignedDate": "2027-02-27"})

    assert await get_periods("signing") == ["2027-02"]


async def test_later_rate_change_does_not_affect_the_lease(
    operations_client, assignment_url, override_settings, time_machine
):
    override_settings(monthly_rate=Decimal("0.10"))
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)
    override_settings(monthly_rate=Decimal("0.01"))
    time_machine.move_to(datetime(2029, 1, 1, tzinfo=UTC))

    await generate_due_payout_lines()

    assert [line.amount for line in await select_rows(PayoutLine, PayoutLine.kind == "monthly")] == [80] * 12


@pytest.mark.parametrize(
    ("payload", "expected_fields"),
    [
        ({"state": "leased"}, {"leaseStart", "leaseEnd", "monthlyRent"}),
        (LEASE_PAYLOAD | {"leaseEnd": "2027-03-15"}, {"leaseEnd"}),
        (LEASE_PAYLOAD | {"leaseSignedDate": "2027-07-21"}, {"leaseSignedDate"}),
        (LEASE_PAYLOAD | {"monthlyRent": 0}, {"monthlyRent"}),
        (LEASE_PAYLOAD | {"monthlyRent": 800.005}, {"monthlyRent"}),
        ({"state": "ended", "monthlyRent": 800}, {"monthlyRent"}),
    ],
)
async def test_invalid_lease_returns_422(operations_client, assignment_url, payload, expected_fields):
    response = await operations_client.patch(assignment_url, json=payload)

    assert response.status_code == 422
    assert response.json()["fieldErrors"].keys() == expected_fields


async def test_repeated_confirmation_creates_no_further_line(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    response = await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    assert response.status_code == 200
    assert len(await select_rows(PayoutLine)) == 6


async def test_second_confirmation_with_other_terms_returns_409(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    response = await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | {"monthlyRent": 900})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("lease_dates", "expected_lease_end"),
    [
        ({}, "2027-07-20"),
        ({"leaseEnd": "2027-06-30"}, "2027-06-30"),
        ({"leaseStart": "2027-09-01"}, "2027-09-01"),
    ],
    ids=["running", "expired", "not_started"],
)
async def test_lease_end_defaults_to_today_within_the_planned_dates(
    operations_client, assignment_url, lease_dates, expected_lease_end
):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | lease_dates)

    response = await operations_client.patch(assignment_url, json={"state": "ended"})

    assert response.json()["leaseEnd"] == expected_lease_end


@pytest.mark.parametrize("lease_end", ["2027-05-16", "2027-06-10", "2027-06-15"])
async def test_early_end_removes_pending_lines_from_that_day_on(operations_client, assignment_url, lease_end):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    await operations_client.patch(assignment_url, json={"state": "ended", "leaseEnd": lease_end})

    assert await get_periods("monthly") == ["2027-03", "2027-04", "2027-05"]


@pytest.mark.parametrize(
    ("kind", "status"), [("monthly", "approved"), ("monthly", "paid"), ("signing", "pending")]
)
async def test_early_end_keeps_signing_approved_and_paid_lines(operations_client, agent, kind, status):
    assignment = await create_leased_assignment(agent, start_date=date(2027, 3, 15))
    line = await create_payout_line(assignment, kind=kind, due_date=date(2027, 7, 15), status=status)

    response = await operations_client.patch(
        f"/operations/assignments/{assignment.id}", json={"state": "ended", "leaseEnd": "2027-06-10"}
    )

    assert response.status_code == 200
    assert await reload_row(line) is not None


async def test_late_end_creates_the_lines_of_the_additional_months(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | {"leaseEnd": "2027-04-14"})

    await operations_client.patch(assignment_url, json={"state": "ended", "leaseEnd": "2027-06-10"})

    assert await get_periods("monthly") == ["2027-03", "2027-04", "2027-05"]


@pytest.mark.parametrize(
    ("lease_end", "expected_last_period"), [("2027-06-10", "2027-05"), ("2027-09-30", "2027-09")]
)
async def test_ended_lease_earns_exactly_until_its_actual_end(
    operations_client, assignment_url, time_machine, lease_end, expected_last_period
):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)
    await operations_client.patch(assignment_url, json={"state": "ended", "leaseEnd": lease_end})
    time_machine.move_to(datetime(2029, 1, 1, tzinfo=UTC))

    await generate_due_payout_lines()

    assert (await get_periods("monthly"))[-1] == expected_last_period


async def test_end_before_lease_start_returns_422(operations_client, assignment_url):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD)

    response = await operations_client.patch(
        assignment_url, json={"state": "ended", "leaseEnd": "2027-03-14"}
    )

    assert response.json()["fieldErrors"].keys() == {"leaseEnd"}


async def test_end_that_changes_only_the_projection_publishes_a_payout_event(
    operations_client, assignment_url
):
    await operations_client.patch(assignment_url, json=LEASE_PAYLOAD | {"leaseStart": "2027-03-25"})

    async with record_events() as events:
        await operations_client.patch(assignment_url, json={"state": "ended"})

    assert EventType.PAYOUT_CHANGED in [event.type for event in events]


@pytest.mark.parametrize(
    ("lease_start", "lease_end", "expected_status_code"),
    [
        pytest.param(date(2027, 3, 15), "2027-07-21", 409, id="ends_tomorrow"),
        pytest.param(date(2027, 9, 1), "2027-10-01", 409, id="starts_later"),
        pytest.param(date(2027, 3, 15), "2027-07-20", 200, id="ends_today"),
        pytest.param(date(2027, 9, 1), "2027-09-01", 200, id="never_starts"),
    ],
)
async def test_property_is_published_again_only_once_its_lease_is_over(
    operations_client, agent, lease_start, lease_end, expected_status_code
):
    assignment = await create_leased_assignment(agent, start_date=lease_start, end_date=date(2028, 3, 14))
    await operations_client.patch(
        f"/operations/assignments/{assignment.id}", json={"state": "ended", "leaseEnd": lease_end}
    )

    response = await operations_client.patch(
        f"/operations/properties/{assignment.property_id}", json={"status": "available"}
    )

    assert response.status_code == expected_status_code
