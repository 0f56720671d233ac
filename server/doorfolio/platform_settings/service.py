from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.loose_scan import select_first_row_per_key
from doorfolio.models.property import IS_NOT_OFFLINE, Property

SERVED_CITIES = select_first_row_per_key(select(Property.city_key, Property.city).where(IS_NOT_OFFLINE))


async def list_served_cities(db_session: AsyncSession) -> list[str]:
    return list(await db_session.scalars(select(SERVED_CITIES.c.city).order_by(SERVED_CITIES.c.city_key)))
