"""Row locks on properties, which come after the agent in the lock order."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models.property import Property


async def select_property_for_update(db_session: AsyncSession, property_id: UUID) -> Property:
    """Lock the property's row and reload its attributes."""
    property_ = await db_session.get(
        Property, property_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if property_ is None:
        raise NotFoundError(f"property_id={property_id} does not exist")
    return property_
