import asyncio
from collections import Counter
from datetime import UTC, date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select, text
from sqlalchemy.orm import joinedload

from doorfolio.assignments.schemas import AssignmentUpdate
from doorfolio.assignments.service import update_assignment
from doorfolio.database import open_db_session
from doorfolio.models.assignment import Lease
from doorfolio.models.payout import PayoutLine
from doorfolio.payouts import generation
from doorfolio.payouts.generation import create_monthly_lines, generate_due_payout_lines
from tests.factories.properties import create_leased_assignment, create_payout_line
from tests.factories.rows import select_rows
from tests.support.recorders import record_events
from tests.support.waiting import wait_until

PAST_START_DATE = date(2020, 1, 15)
EARLY_END_PAYLOAD = {"state": "ended", "leaseEnd": "2020-03-01"}


async def get_periods():
    return sorted(line.period for line in await select_rows(PayoutLine))


async def is_waiting_for_row_lock():
    statement = text(
        "SELECT true FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with open_db_session() as db_session:
        return await db_session.scalar(statement) is True


@pytest.mark.time_machine(datetime(2029, 1, 1, tzinfo=UTC))
@pytest.mark.parametrize(
    ("start_date", "end_date", "monthly_rent", "expected_amounts"),
    [
        (date(2027, 1, 31), date(2028, 1, 30), "900", ["45.00"] * 12),
        (date(2027, 3, 15), date(2028, 3, 14), "800", ["40.00"] * 12),
        (date(2027, 3, 15), date(2028, 3, 15), "800", ["40.00"] * 12),
        (date(2027, 3, 15), date(2027, 6, 10), "800", ["40.00"] * 3),
        (date(2027, 3, 1), date(2027, 3, 31), "642.50", ["32.13"]),
    ],
)
async def test_job_creates_one_line_per_lease_month(
    agent, start_date, end_date, monthly_rent, expected_amounts
):
    await create_leased_assignment(
        agent, start_date=start_date, end_date=end_date, monthly_rent=Decimal(monthly_rent)
    )

    await generate_due_payout_lines()

    assert [str(line.amount) for line in await select_rows(PayoutLine)] == expected_amounts


@pytest.mark.time_machine(datetime(2027, 2, 27, 23, 30, tzinfo=UTC))
@pytest.mark.parametrize(
    ("time_zone", "expected_periods"), [("UTC", ["2027-01"]), ("Europe/Madrid", ["2027-01", "2027-02"])]
)
async def test_line_is_created_once_its_day_arrives_in_the_time_zone(
    agent, override_settings, time_zone, expected_periods
):
    override_settings(time_zone=ZoneInfo(time_zone))
    await create_leased_assignment(agent, start_date=date(2027, 1, 31))

    await generate_due_payout_lines()

    assert await get_periods() == expected_periods


async def test_job_leaves_an_existing_line_unchanged(agent):
    assignment = await create_leased_assignment(agent, start_date=PAST_START_DATE)
    await create_payout_line(assignment, status="paid")

    await generate_due_payout_lines()

    assert Counter(line.status for line in await select_rows(PayoutLine)) == {"paid": 1, "pending": 11}


async def test_job_publishes_one_event_per_agent(agent):
    await create_leased_assignment(agent, start_date=PAST_START_DATE)

    async with record_events() as events:
        await generate_due_payout_lines()

    assert [(event.type, event.agent_id) for event in events] == [("payout_changed", agent.id)]


async def test_concurrent_runs_after_three_months_of_downtime_create_each_line_once(
    agent, time_machine, monkeypatch
):
    monkeypatch.setattr(generation, "LEASE_BATCH_SIZE", 3)
    for _ in range(20):
        await create_leased_assignment(agent, start_date=date(2027, 3, 15))
    time_machine.move_to(datetime(2027, 3, 20, tzinfo=UTC))
    await generate_due_payout_lines()
    time_machine.move_to(datetime(2027, 6, 20, tzinfo=UTC))

    await asyncio.gather(generate_due_payout_lines(), generate_due_payout_lines())

    assert Counter(await get_periods()) == {"2027-03": 20, "2027-04": 20, "2027-05": 20, "2027-06": 20}


async def test_two_workers_create_the_missing_lines_at_startup(agent, start_server):
    for _ in range(10):
        await create_leased_assignment(agent, start_date=PAST_START_DATE, end_date=date(2020, 4, 14))

    await start_server(worker_count=2)

    assert Counter(await wait_until(get_periods)) == {"2020-01": 10, "2020-02": 10, "2020-03": 10}


async def test_job_skips_a_lease_that_is_being_ended(agent):
    assignment = await create_leased_assignment(agent, start_date=PAST_START_DATE)

    async with open_db_session() as ending_session:
        await update_assignment(ending_session, assignment.id, AssignmentUpdate(**EARLY_END_PAYLOAD))
        await generate_due_payout_lines()

    assert await get_periods() == ["2020-01", "2020-02"]


async def test_ending_a_lease_removes_the_lines_of_a_running_batch(operations_client, agent):
    assignment = await create_leased_assignment(agent, start_date=PAST_START_DATE)
    locked_leases = (
        select(Lease).options(joinedload(Lease.assignment)).with_for_update(of=Lease, key_share=True)
    )

    async with open_db_session() as job_session:
        await create_monthly_lines(
            job_session, (await job_session.scalars(locked_leases)).all(), date(2020, 7, 1)
        )
        request_task = asyncio.create_task(
            operations_client.patch(f"/operations/assignments/{assignment.id}", json=EARLY_END_PAYLOAD)
        )
        await wait_until(is_waiting_for_row_lock)
    await request_task

    assert await get_periods() == ["2020-01", "2020-02"]
