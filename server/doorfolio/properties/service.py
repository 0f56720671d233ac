from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes.revocation import revoke_property_codes
from doorfolio.clock import get_current_date, get_current_time
from doorfolio.errors import InvalidTransitionError
from doorfolio.events.publisher import EventType, publish_agent_event, publish_city_event
from doorfolio.models.access_code import RevocationReason
from doorfolio.models.assignment import Assignment, Lease
from doorfolio.models.property import Property, PropertyStatus
from doorfolio.properties.locking import select_property_for_update
from doorfolio.properties.schemas import PropertyCreate, PropertyUpdate

# Every other status mirrors the state of an assignment.
UNASSIGNED_STATUSES = {PropertyStatus.AVAILABLE, PropertyStatus.OFFLINE}


async def create_property(db_session: AsyncSession, body: PropertyCreate) -> Property:
    property_ = Property(**body.model_dump())
    db_session.add(property_)
    await record_property_change(db_session, property_)
    return property_


async def update_property(db_session: AsyncSession, property_id: UUID, body: PropertyUpdate) -> Property:
    property_ = await select_property_for_update(db_session, property_id)
    requested_values = body.model_dump(exclude_unset=True)
    changes = {name: value for name, value in requested_values.items() if getattr(property_, name) != value}
    if not changes:
        return property_

    if "status" in changes and {property_.status, body.status} != UNASSIGNED_STATUSES:
        raise InvalidTransitionError(f"status={property_.status} cannot be set to status={body.status}")
    if changes.get("status") is PropertyStatus.AVAILABLE:
        await require_vacancy(db_session, property_id)
        changes["published_at"] = get_current_time()
    if "lock_id" in changes:
        await revoke_property_codes(db_session, property_id, RevocationReason.LOCK_CHANGED)

    # A new city or status changes the recipients, and the previous ones must drop the property.
    await publish_property_changed(db_session, property_)
    for name, value in changes.items():
        setattr(property_, name, value)
    await record_property_change(db_session, property_)
    return property_


async def require_vacancy(db_session: AsyncSession, property_id: UUID) -> None:
    """An assignment can end with a future lease end. Until that date, no agent may get a code."""
    lease_end = await db_session.scalar(
        select(func.max(Lease.end_date))
        .join(Lease.assignment)
        .where(Assignment.property_id == property_id, Lease.start_date < Lease.end_date)
    )
    if lease_end is not None and lease_end > get_current_date():
        raise InvalidTransitionError(f"status=available cannot be set before leaseEnd={lease_end}")


async def record_property_change(db_session: AsyncSession, property_: Property) -> None:
    # The flush sets the id and updated_at that the event and the response carry.
    await db_session.flush()
    await publish_property_changed(db_session, property_)


async def publish_property_changed(db_session: AsyncSession, property_: Property) -> None:
    """Notify the agents who see `property_`. PostgreSQL merges identical events of one transaction."""
    event_type = EventType.PROPERTY_CHANGED
    if property_.status is PropertyStatus.AVAILABLE:
        await publish_city_event(db_session, property_.city_key, event_type, property_.id)
    elif property_.assigned_agent_id is not None:
        await publish_agent_event(db_session, property_.assigned_agent_id, event_type, property_.id)
