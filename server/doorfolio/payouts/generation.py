"""Creates and removes payout lines. Every writer holds the row lock of the lease that it works on."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from doorfolio.clock import get_current_date
from doorfolio.database import open_db_session
from doorfolio.events.publisher import EventType, publish_agent_event, publish_agent_events
from doorfolio.models.assignment import Lease
from doorfolio.models.payout import PayoutKind, PayoutLine, PayoutStatus
from doorfolio.payouts.schedule import calculate_amount, format_period, list_due_dates

LEASE_BATCH_SIZE = 200

LineValues = dict[str, object]


async def generate_due_payout_lines() -> None:
    """Create every monthly line that is due, in one transaction per batch of leases."""
    today = get_current_date()
    due_leases = (
        select(Lease)
        .options(joinedload(Lease.assignment))
        .where(Lease.next_due_date <= today)
        .order_by(Lease.next_due_date)
        .limit(LEASE_BATCH_SIZE)
        # A locked lease belongs to another worker's batch or is being ended; either creates its lines.
        .with_for_update(of=Lease, key_share=True, skip_locked=True)
    )
    while True:
        async with open_db_session() as db_session:
            leases = (await db_session.scalars(due_leases)).all()
            if not leases:
                return
            await create_monthly_lines(db_session, leases, today)


async def create_initial_lines(db_session: AsyncSession, lease: Lease) -> None:
    """Create the signing line of a new lease, and the monthly lines that are already due."""
    await db_session.flush()
    await insert_lines(db_session, [build_line_values(lease, PayoutKind.SIGNING, lease.signed_date)])
    await create_monthly_lines(db_session, [lease], get_current_date())


async def end_lease(db_session: AsyncSession, lease: Lease, end_date: date) -> None:
    """Record the actual end_date and make the monthly lines match it. Approved and paid lines stay."""
    # This waits for a running batch of the job, so the delete sees the lines that the batch created.
    await db_session.refresh(lease, ["next_due_date"], with_for_update={"key_share": True})
    await db_session.execute(
        delete(PayoutLine).where(
            PayoutLine.assignment_id == lease.assignment_id,
            PayoutLine.kind == PayoutKind.MONTHLY,
            PayoutLine.status == PayoutStatus.PENDING,
            PayoutLine.due_date >= end_date,
        )
    )
    # The new end date changes the projection even if it removes no line.
    await publish_agent_event(
        db_session, lease.assignment.agent_id, EventType.PAYOUT_CHANGED, lease.assignment_id
    )

    lease.end_date = end_date
    # Restarting from the first month also covers a lease that ran longer than planned.
    lease.next_due_date = lease.start_date
    await create_monthly_lines(db_session, [lease], get_current_date())


async def create_monthly_lines(db_session: AsyncSession, leases: Sequence[Lease], today: date) -> None:
    """Create each lease's lines from its next_due_date through today, and advance next_due_date."""
    line_values: list[LineValues] = []
    for lease in leases:
        due_dates = list_due_dates(lease.start_date, lease.end_date)
        first_due_date = lease.next_due_date or lease.end_date
        line_values += [
            build_line_values(lease, PayoutKind.MONTHLY, due_date)
            for due_date in due_dates
            if first_due_date <= due_date <= today
        ]
        lease.next_due_date = next((due_date for due_date in due_dates if due_date > today), None)
    if line_values:
        await insert_lines(db_session, line_values)


def build_line_values(lease: Lease, kind: PayoutKind, due_date: date) -> LineValues:
    rate = lease.signing_rate if kind is PayoutKind.SIGNING else lease.monthly_rate
    return {
        "agent_id": lease.assignment.agent_id,
        "assignment_id": lease.assignment_id,
        "kind": kind,
        "period": format_period(due_date),
        "due_date": due_date,
        "base_rent": lease.monthly_rent,
        "rate": rate,
        "amount": calculate_amount(lease.monthly_rent, rate),
        "currency": lease.currency,
    }


async def insert_lines(db_session: AsyncSession, line_values: list[LineValues]) -> None:
    statement = insert(PayoutLine).on_conflict_do_nothing().returning(PayoutLine.agent_id, PayoutLine.id)
    inserted_lines = await db_session.execute(statement, line_values)
    # The app refetches all earnings on this event, so one event per agent is sufficient.
    await publish_agent_events(db_session, EventType.PAYOUT_CHANGED, dict(inserted_lines.all()).items())
