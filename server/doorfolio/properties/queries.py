from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from doorfolio.errors import NotFoundError
from doorfolio.models.agent import Agent
from doorfolio.models.assignment import IS_VISITABLE, Assignment
from doorfolio.models.property import IS_AVAILABLE, Property
from doorfolio.pagination import Page, PageQuery, RowPage, fetch_page, fetch_row_page
from doorfolio.properties.schemas import (
    OperationsPropertyQuery,
    PortfolioFilters,
    PortfolioQuery,
    PortfolioSort,
)
from doorfolio.text import build_city_key

Conditions = list[ColumnExpressionArgument[bool]]


def build_portfolio_conditions(agent: Agent, filters: PortfolioFilters) -> Conditions:
    conditions: Conditions = [IS_AVAILABLE, Property.city_key == agent.city_key]
    if filters.district is not None:
        conditions.append(Property.district_key == build_city_key(filters.district))
    if filters.rooms is not None:
        conditions.append(Property.rooms == filters.rooms)
    if filters.rent_min is not None:
        conditions.append(Property.rent >= filters.rent_min)
    if filters.rent_max is not None:
        conditions.append(Property.rent <= filters.rent_max)
    return conditions


async def list_portfolio(db_session: AsyncSession, agent: Agent, query: PortfolioQuery) -> RowPage:
    sort_column = Property.published_at if query.sort_by is PortfolioSort.NEWEST else Property.rent
    return await fetch_row_page(
        db_session,
        select(Property.__table__).where(*build_portfolio_conditions(agent, query)),
        query,
        order_by=[sort_column, Property.id],
        descending=query.sort_by is not PortfolioSort.RENT_ASC,
    )


async def count_portfolio(db_session: AsyncSession, agent: Agent, filters: PortfolioFilters) -> int:
    statement = select(func.count()).select_from(Property).where(*build_portfolio_conditions(agent, filters))
    return (await db_session.execute(statement)).scalar_one()


async def get_readable_property(db_session: AsyncSession, agent: Agent, property_id: UUID) -> Property:
    is_in_portfolio = and_(*build_portfolio_conditions(agent, PortfolioFilters()))
    has_assignment = exists().where(Assignment.property_id == property_id, Assignment.agent_id == agent.id)
    property_ = await db_session.scalar(
        select(Property).where(Property.id == property_id, or_(is_in_portfolio, has_assignment))
    )
    if property_ is None:
        raise NotFoundError(f"property_id={property_id} does not exist")
    return property_


async def list_all_properties(db_session: AsyncSession, query: OperationsPropertyQuery) -> Page[Property]:
    statement = select(Property)
    if query.status is not None:
        statement = statement.where(Property.status == query.status)
    return await fetch_page(
        db_session, statement, query, order_by=[Property.created_at, Property.id], descending=True
    )


async def list_listings(db_session: AsyncSession, query: PageQuery) -> Page[Property]:
    """Return the reserved and marketed properties with their agents, most recently reserved first."""
    statement = (
        select(Assignment)
        .where(IS_VISITABLE)
        .options(joinedload(Assignment.property).joinedload(Property.assigned_agent))
    )
    page = await fetch_page(
        db_session, statement, query, order_by=[Assignment.reserved_at, Assignment.id], descending=True
    )
    return Page([assignment.property for assignment in page.items], page.next_cursor)
