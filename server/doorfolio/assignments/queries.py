from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from doorfolio.models.assignment import Assignment, AssignmentState
from doorfolio.pagination import Page, PageQuery, fetch_page

SELECT_ASSIGNMENTS = select(Assignment).options(joinedload(Assignment.property), joinedload(Assignment.lease))
IS_ACTIVE = Assignment.state != AssignmentState.ENDED


async def list_assignments(
    db_session: AsyncSession,
    query: PageQuery,
    *,
    agent_id: UUID | None,
    property_id: UUID | None = None,
    state: AssignmentState | None = None,
) -> Page[Assignment]:
    statement = SELECT_ASSIGNMENTS
    if agent_id is not None:
        statement = statement.where(Assignment.agent_id == agent_id)
    if property_id is not None:
        statement = statement.where(Assignment.property_id == property_id)
    if state is not None:
        statement = statement.where(Assignment.state == state)
    return await fetch_page(
        db_session, statement, query, order_by=[Assignment.reserved_at, Assignment.id], descending=True
    )


async def find_active_assignment(
    db_session: AsyncSession, agent_id: UUID, property_id: UUID
) -> Assignment | None:
    statement = SELECT_ASSIGNMENTS.where(
        Assignment.agent_id == agent_id, Assignment.property_id == property_id, IS_ACTIVE
    )
    return (await db_session.scalars(statement)).one_or_none()


async def count_active_assignments(db_session: AsyncSession, agent_id: UUID) -> int:
    statement = select(func.count()).where(Assignment.agent_id == agent_id, IS_ACTIVE)
    return (await db_session.execute(statement)).scalar_one()
