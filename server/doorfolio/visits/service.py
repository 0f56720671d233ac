"""Visit writes. The app replays them from a queue, so repeating any of them has no further effect."""

from collections.abc import Sequence, Set
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.access_codes import revocation
from doorfolio.agents.locking import select_active_agent_for_update
from doorfolio.clock import get_current_time
from doorfolio.errors import NotFoundError, ValidationFailedError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.access_code import RevocationReason
from doorfolio.models.visit import DeletedVisit, Visit, VisitStatus
from doorfolio.properties.locking import select_property_for_update
from doorfolio.visits import rules
from doorfolio.visits.errors import (
    PropertyNotVisitableError,
    VersionConflictError,
    VisitOverlapError,
    VisitStartedError,
)
from doorfolio.visits.queries import get_visit, lock_visit, require_visitable_property
from doorfolio.visits.schemas import VisitCreate, VisitUpdate

BLOCKING_STATUSES = (VisitStatus.SCHEDULED, VisitStatus.DONE)
BOOKING_FIELDS = {"property_id", "start", "duration_min"}


async def create_visit(db_session: AsyncSession, agent_id: UUID, body: VisitCreate) -> tuple[Visit, bool]:
    """Return the visit and whether it is new. A replay returns the visit with any later edits."""
    # The row lock serializes this agent's writes, so the overlap check cannot go stale.
    await select_active_agent_for_update(db_session, agent_id)
    if body.id is not None and (replayed_visit := await find_replayed_visit(db_session, agent_id, body.id)):
        return replayed_visit, False

    rules.require_future_start(body.start, rules.compute_effective_time(body.queued_at))
    visit = Visit(
        id=body.id or uuid4(),
        agent_id=agent_id,
        status=VisitStatus.SCHEDULED,
        **body.model_dump(exclude={"id", "queued_at"}),
    )
    await lock_requested_property(db_session, visit.property_id)
    await require_bookable(db_session, visit)

    db_session.add(visit)
    await db_session.flush()
    await publish_visit_changed(db_session, visit)
    return visit, True


async def find_replayed_visit(db_session: AsyncSession, agent_id: UUID, visit_id: UUID) -> Visit | None:
    if await db_session.get(DeletedVisit, (agent_id, visit_id)) is not None:
        raise NotFoundError(f"visit_id={visit_id} was deleted")
    visit = await db_session.get(Visit, visit_id)
    if visit is not None and visit.agent_id != agent_id:
        raise NotFoundError(f"visit_id={visit_id} does not exist")
    return visit


async def update_visit(db_session: AsyncSession, agent_id: UUID, visit_id: UUID, body: VisitUpdate) -> Visit:
    if body.id not in (None, visit_id):
        raise ValidationFailedError({"id": f"must equal visit_id={visit_id}"})

    await select_active_agent_for_update(db_session, agent_id)
    visit = await get_visit(db_session, agent_id, visit_id)
    await lock_requested_property(db_session, body.property_id or visit.property_id)
    await lock_visit(db_session, visit)

    requested_values = body.model_dump(exclude_unset=True, exclude={"id", "expected_version", "queued_at"})
    changes = {name: value for name, value in requested_values.items() if getattr(visit, name) != value}
    if not changes:
        return visit
    rules.require_editable_fields(visit, changes.keys())
    if body.expected_version is not None and body.expected_version != visit.version:
        raise VersionConflictError(f"expected_version={body.expected_version}, but version={visit.version}")

    # Autoflush would send the changes to the table's constraints before they are checked.
    with db_session.no_autoflush:
        for name, value in changes.items():
            setattr(visit, name, value)
        rules.validate_changes(visit, changes.keys(), rules.compute_effective_time(body.queued_at))
        if changes.keys() & BOOKING_FIELDS:
            await require_bookable(db_session, visit)

    await record_change(db_session, visit)
    await update_access_codes(db_session, visit, changes.keys())
    return visit


async def lock_requested_property(db_session: AsyncSession, property_id: UUID) -> None:
    """Keep the property's assignment from changing state until the transaction ends."""
    try:
        await select_property_for_update(db_session, property_id)
    except NotFoundError as error:
        raise PropertyNotVisitableError(error.detail) from error


async def require_bookable(db_session: AsyncSession, visit: Visit) -> None:
    await require_visitable_property(db_session, visit.agent_id, visit.property_id)
    if visit.status not in BLOCKING_STATUSES:
        return
    conflicting_visit_id = await db_session.scalar(
        select(Visit.id)
        .where(
            Visit.agent_id == visit.agent_id,
            Visit.id != visit.id,
            Visit.status.in_(BLOCKING_STATUSES),
            Visit.start < visit.start + timedelta(minutes=visit.duration_min),
            Visit.ends_after(visit.start),
        )
        .order_by(Visit.start)
        .limit(1)
    )
    if conflicting_visit_id is not None:
        raise VisitOverlapError(
            f"visit overlaps visit_id={conflicting_visit_id}", conflicting_visit_id=conflicting_visit_id
        )


async def update_access_codes(db_session: AsyncSession, visit: Visit, changed_fields: Set[str]) -> None:
    if visit.status is VisitStatus.CANCELLED:
        await revocation.revoke_visit_codes(db_session, visit, RevocationReason.VISIT_CANCELLED)
    elif visit.status is VisitStatus.NO_SHOW:
        await revocation.revoke_visit_codes(db_session, visit, RevocationReason.VISIT_NO_SHOW)
    elif "start" in changed_fields or "property_id" in changed_fields:
        await revocation.revoke_visit_codes(db_session, visit, RevocationReason.VISIT_MOVED)
    elif "duration_min" in changed_fields:
        await revocation.move_code_windows(db_session, visit)


async def delete_visit(
    db_session: AsyncSession, agent_id: UUID, visit_id: UUID, queued_at: datetime | None
) -> None:
    await select_active_agent_for_update(db_session, agent_id)
    visit = await get_visit(db_session, agent_id, visit_id)
    await lock_visit(db_session, visit)
    if visit.start <= rules.compute_effective_time(queued_at):
        raise VisitStartedError(f"visit started at {visit.start.isoformat()}")

    await revocation.revoke_visit_codes(db_session, visit, RevocationReason.VISIT_DELETED)
    await db_session.delete(visit)
    db_session.add(DeletedVisit(agent_id=agent_id, visit_id=visit_id))
    await publish_visit_changed(db_session, visit)


async def cancel_property_visits(db_session: AsyncSession, property_id: UUID) -> Sequence[Visit]:
    """Cancel the property's scheduled visits that have not ended, and return them in order of start.

    Also revokes all of the property's codes, including those of ended and done visits.
    """
    await select_property_for_update(db_session, property_id)
    unfinished_visits = (
        select(Visit)
        .where(
            Visit.property_id == property_id,
            Visit.status == VisitStatus.SCHEDULED,
            Visit.ends_after(get_current_time()),
        )
        .order_by(Visit.start)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    visits = (await db_session.scalars(unfinished_visits)).all()
    for visit in visits:
        visit.status = VisitStatus.CANCELLED
        await record_change(db_session, visit)
    await revocation.revoke_property_codes(db_session, property_id, RevocationReason.ASSIGNMENT_CLOSED)
    return visits


async def erase_agent_visits(db_session: AsyncSession, agent_id: UUID) -> None:
    """Revoke the agent's codes and delete their visits. The access log stays."""
    await revocation.revoke_agent_codes(db_session, agent_id, RevocationReason.ACCOUNT_DELETED)
    await db_session.execute(delete(Visit).where(Visit.agent_id == agent_id))
    await db_session.execute(delete(DeletedVisit).where(DeletedVisit.agent_id == agent_id))


async def record_change(db_session: AsyncSession, visit: Visit) -> None:
    visit.version += 1
    visit.updated_at = get_current_time()
    await db_session.flush()
    await publish_visit_changed(db_session, visit)


async def publish_visit_changed(db_session: AsyncSession, visit: Visit) -> None:
    await publish_agent_event(db_session, visit.agent_id, EventType.VISIT_CHANGED, visit.id)
