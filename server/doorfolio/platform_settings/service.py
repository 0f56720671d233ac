from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models.property import IS_NOT_OFFLINE, Property


async def list_served_cities(db_session: AsyncSession) -> list[str]:
    # A loose index scan: the recursion reads one row per city, where DISTINCT would read every property.
    first_city = (
        select(Property.city_key, Property.city).where(IS_NOT_OFFLINE).order_by(Property.city_key).limit(1)
    )
    cities = first_city.cte(recursive=True)
    next_city = first_city.where(Property.city_key > cities.c.city_key).lateral()
    cities = cities.union_all(select(next_city).select_from(cities).join(next_city, true()))
    return list(await db_session.scalars(select(cities.c.city).order_by(cities.c.city_key)))
