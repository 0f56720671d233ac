"""Reads and row locks of visits. This module imports no service, so every service can use it."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models.assignment import VISITABLE_STATES, Assignment
from doorfolio.models.visit import Visit
from doorfolio.pagination import AnySelect, RowPage, fetch_row_page
from doorfolio.visits.errors import PropertyNotVisitableError
from doorfolio.visits.schemas import OperationsVisitQuery, VisitQuery


async def get_visit(db_session: AsyncSession, agent_id: UUID, visit_id: UUID) -> Visit:
    visit = await db_session.scalar(select(Visit).where(Visit.id == visit_id, Visit.agent_id == agent_id))
    if visit is None:
        raise NotFoundError(f"visit_id={visit_id} does not exist")
    return visit


async def lock_visit(db_session: AsyncSession, visit: Visit) -> None:
    """Lock the visit's row and reload its attributes. The caller holds the agent's row lock."""
    await db_session.refresh(visit, with_for_update={"key_share": True})


async def is_property_visitable(db_session: AsyncSession, agent_id: UUID, property_id: UUID) -> bool:
    has_assignment = exists().where(
        Assignment.property_id == property_id,
        Assignment.agent_id == agent_id,
        Assignment.state.in_(VISITABLE_STATES),
    )
    return (await db_session.execute(select(has_assignment))).scalar_one()


async def require_visitable_property(db_session: AsyncSession, agent_id: UUID, property_id: UUID) -> None:
    if not await is_property_visitable(db_session, agent_id, property_id):
        raise PropertyNotVisitableError(
            f"agent holds no reserved or marketing assignment for property_id={property_id}"
        )


async def list_agent_visits(db_session: AsyncSession, agent_id: UUID, query: VisitQuery) -> RowPage:
    statement = select(Visit.__table__).where(Visit.agent_id == agent_id)
    return await fetch_visit_page(db_session, statement, query)


async def list_all_visits(db_session: AsyncSession, query: OperationsVisitQuery) -> RowPage:
    statement = select(Visit.__table__)
    if query.outcome is not None:
        statement = statement.where(Visit.outcome == query.outcome)
    return await fetch_visit_page(db_session, statement, query)


async def fetch_visit_page(db_session: AsyncSession, statement: AnySelect, query: VisitQuery) -> RowPage:
    if query.start_from is not None:
        statement = statement.where(Visit.start >= query.start_from)
    if query.start_before is not None:
        statement = statement.where(Visit.start < query.start_before)
    if query.property_id is not None:
        statement = statement.where(Visit.property_id == query.property_id)
    return await fetch_row_page(
        db_session, statement, query, order_by=[Visit.start, Visit.id], descending=False
    )
