"""The values that the Portfolio's filters offer. Each comes from a few index lookups, in any size of city."""

from sqlalchemy import and_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.loose_scan import select_first_row_per_key
from doorfolio.models.agent import Agent
from doorfolio.models.property import IS_AVAILABLE, Property
from doorfolio.properties.schemas import PropertyFilterOptions

IS_IN_PORTFOLIO = and_(IS_AVAILABLE, Property.city_key == bindparam("city_key"))
# A district with several spellings takes that of its oldest listing.
DISTRICTS = select_first_row_per_key(
    select(Property.district_key, Property.district).where(IS_IN_PORTFOLIO), Property.published_at
)
ROOMS = select_first_row_per_key(select(Property.rooms).where(IS_IN_PORTFOLIO))
HAS_ONE_CURRENCY = func.min(Property.currency) == func.max(Property.currency)

SELECT_DISTRICTS = select(DISTRICTS.c.district).order_by(DISTRICTS.c.district_key)
SELECT_ROOMS = select(ROOMS.c.rooms).order_by(ROOMS.c.rooms)
SELECT_FILTER_OPTIONS = select(
    func.array(SELECT_DISTRICTS.scalar_subquery()).label("districts"),
    func.array(SELECT_ROOMS.scalar_subquery()).label("rooms"),
    func.min(Property.rent).label("rent_min"),
    func.max(Property.rent).label("rent_max"),
    case((HAS_ONE_CURRENCY, func.min(Property.currency))).label("currency"),
).where(IS_IN_PORTFOLIO)


async def get_filter_options(db_session: AsyncSession, agent: Agent) -> PropertyFilterOptions:
    result = await db_session.execute(SELECT_FILTER_OPTIONS, {"city_key": agent.city_key})
    return PropertyFilterOptions.model_validate(result.one())
