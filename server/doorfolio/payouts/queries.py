from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from doorfolio.models.assignment import Assignment, Lease
from doorfolio.models.payout import PayoutLine, PayoutStatus
from doorfolio.models.property import Property
from doorfolio.pagination import Page, SortColumns, fetch_page
from doorfolio.payouts.schemas import OperationsPayoutLineQuery, PayoutLineQuery, PayoutTotal

SELECT_LINES = select(PayoutLine).options(
    joinedload(PayoutLine.lease)
    .joinedload(Lease.assignment)
    .joinedload(Assignment.property)
    .load_only(Property.title, Property.address_line)
)
SELECT_LINES_WITH_AGENT = SELECT_LINES.options(joinedload(PayoutLine.agent))
# Within a day the largest amount comes first, so a signing bonus precedes its monthly commission.
AGENT_LINE_ORDER: SortColumns = [PayoutLine.period, PayoutLine.due_date, PayoutLine.amount, PayoutLine.id]
# One day has too many lines of all agents to sort, so this is exactly the order of the indexes.
OPERATIONS_LINE_ORDER: SortColumns = [PayoutLine.period, PayoutLine.due_date, PayoutLine.id]


def build_line_conditions(agent_id: UUID | None, period: str | None) -> list[ColumnElement[bool]]:
    conditions = []
    if agent_id is not None:
        conditions.append(PayoutLine.agent_id == agent_id)
    if period is not None:
        conditions.append(PayoutLine.period == period)
    return conditions


async def list_agent_lines(
    db_session: AsyncSession, agent_id: UUID, query: PayoutLineQuery
) -> Page[PayoutLine]:
    statement = SELECT_LINES.where(*build_line_conditions(agent_id, query.period))
    return await fetch_page(db_session, statement, query, order_by=AGENT_LINE_ORDER, descending=True)


async def sum_agent_lines(db_session: AsyncSession, agent_id: UUID, period: str | None) -> list[PayoutTotal]:
    amount = func.sum(PayoutLine.amount)
    status_amounts = [
        func.coalesce(amount.filter(PayoutLine.status == status), 0).label(status.value)
        for status in PayoutStatus
    ]
    rows = await db_session.execute(
        select(PayoutLine.currency, amount.label("amount"), *status_amounts)
        .where(*build_line_conditions(agent_id, period))
        .group_by(PayoutLine.currency)
        .order_by(PayoutLine.currency)
    )
    return [PayoutTotal.model_validate(row) for row in rows]


async def list_year_lines(db_session: AsyncSession, agent_id: UUID, year: int) -> Sequence[PayoutLine]:
    statement = SELECT_LINES.where(
        PayoutLine.agent_id == agent_id, PayoutLine.period.between(f"{year}-01", f"{year}-12")
    ).order_by(PayoutLine.due_date, PayoutLine.amount.desc(), PayoutLine.id)
    return (await db_session.scalars(statement)).all()


async def list_all_lines(db_session: AsyncSession, query: OperationsPayoutLineQuery) -> Page[PayoutLine]:
    statement = SELECT_LINES_WITH_AGENT.where(*build_line_conditions(query.agent_id, query.period))
    if query.status is not None:
        statement = statement.where(PayoutLine.status == query.status)
    if query.assignment_id is not None:
        statement = statement.where(PayoutLine.assignment_id == query.assignment_id)
    return await fetch_page(db_session, statement, query, order_by=OPERATIONS_LINE_ORDER, descending=True)
