from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from doorfolio.auth.dependencies import AGENT_ERROR_RESPONSES, ActiveAgent
from doorfolio.database import DbSession
from doorfolio.error_responses import describe_errors
from doorfolio.errors import NotFoundError
from doorfolio.properties import queries
from doorfolio.properties.filter_options import get_filter_options
from doorfolio.properties.schemas import (
    PortfolioFilters,
    PortfolioQuery,
    PropertyCount,
    PropertyFilterOptions,
    PropertyList,
    PropertyResponse,
)

router = APIRouter(prefix="/properties", tags=["properties"], responses=AGENT_ERROR_RESPONSES)


@router.get("")
async def list_properties(
    db_session: DbSession, agent: ActiveAgent, query: Annotated[PortfolioQuery, Query()]
) -> PropertyList:
    """The Portfolio: the available properties in the agent's city."""
    return PropertyList.model_validate(await queries.list_portfolio(db_session, agent, query))


@router.get("/count")
async def count_properties(
    db_session: DbSession, agent: ActiveAgent, filters: Annotated[PortfolioFilters, Query()]
) -> PropertyCount:
    return PropertyCount(count=await queries.count_portfolio(db_session, agent, filters))


@router.get("/filter-options")
async def get_property_filter_options(db_session: DbSession, agent: ActiveAgent) -> PropertyFilterOptions:
    return await get_filter_options(db_session, agent)


@router.get("/{property_id}", responses=describe_errors(NotFoundError))
async def get_property(db_session: DbSession, agent: ActiveAgent, property_id: UUID) -> PropertyResponse:
    """A property that is in the agent's Portfolio, or for which the agent has an assignment."""
    property_ = await queries.get_readable_property(db_session, agent, property_id)
    response = PropertyResponse.model_validate(property_)
    response.redact_other_agent(agent.id)
    return response
