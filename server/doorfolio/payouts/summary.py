"""The figures of the earnings chart and of the projection on Home."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.clock import get_current_date
from doorfolio.models.assignment import Assignment, Lease
from doorfolio.models.payout import PayoutKind, PayoutLine
from doorfolio.payouts.schedule import calculate_amount, format_period, list_due_dates, list_recent_periods
from doorfolio.payouts.schemas import CurrencySummary, PayoutSummary, PeriodTotal

CHART_PERIOD_COUNT = 12
ZERO = Decimal(0)


async def build_payout_summary(db_session: AsyncSession, agent_id: UUID) -> PayoutSummary:
    today = get_current_date()
    periods = list_recent_periods(today, CHART_PERIOD_COUNT)
    totals = await sum_lines_by_currency_and_period(db_session, agent_id, periods[0])
    projections = await calculate_projections(db_session, agent_id, today)
    first_period = await db_session.scalar(
        select(func.min(PayoutLine.period)).where(PayoutLine.agent_id == agent_id)
    )

    summaries = []
    for currency in sorted({currency for currency, _ in totals} | projections.keys()):
        months = [
            PeriodTotal(period=period, amount=totals.get((currency, period), ZERO)) for period in periods
        ]
        year_amounts = [month.amount for month in months if month.period >= f"{today.year}-01"]
        summaries.append(
            CurrencySummary(
                currency=currency,
                months=months,
                projected=projections.get(currency, ZERO),
                year_to_date=sum(year_amounts, ZERO),
            )
        )
    return PayoutSummary(current_period=format_period(today), first_period=first_period, currencies=summaries)


async def sum_lines_by_currency_and_period(
    db_session: AsyncSession, agent_id: UUID, start_period: str
) -> dict[tuple[str, str], Decimal]:
    rows = await db_session.execute(
        select(PayoutLine.currency, PayoutLine.period, func.sum(PayoutLine.amount))
        .where(PayoutLine.agent_id == agent_id, PayoutLine.period >= start_period)
        .group_by(PayoutLine.currency, PayoutLine.period)
    )
    return {(currency, period): amount for currency, period, amount in rows}


async def calculate_projections(db_session: AsyncSession, agent_id: UUID, today: date) -> dict[str, Decimal]:
    """Return, per currency, this month's lines plus its monthly lines that do not exist yet."""
    period = format_period(today)
    lines = await db_session.scalars(
        select(PayoutLine).where(PayoutLine.agent_id == agent_id, PayoutLine.period == period)
    )
    leases = await db_session.scalars(
        select(Lease)
        .join(Assignment)
        .where(Assignment.agent_id == agent_id, Lease.end_date > today.replace(day=1))
    )

    projections: defaultdict[str, Decimal] = defaultdict(Decimal)
    counted_assignment_ids = set()
    for line in lines:
        projections[line.currency] += line.amount
        if line.kind is PayoutKind.MONTHLY:
            counted_assignment_ids.add(line.assignment_id)

    # Comparing with the lines, not next_due_date, stays correct if the job commits between the queries.
    for lease in leases:
        lease_periods = map(format_period, list_due_dates(lease.start_date, lease.end_date))
        if lease.assignment_id not in counted_assignment_ids and period in lease_periods:
            projections[lease.currency] += calculate_amount(lease.monthly_rent, lease.monthly_rate)
    return projections
