"""State changes of an assignment, with their effects on the property, its visits and the payout lines."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.agents.locking import select_agent_for_update
from doorfolio.assignments import rules
from doorfolio.assignments.queries import SELECT_ASSIGNMENTS
from doorfolio.assignments.schemas import AssignmentUpdate
from doorfolio.clock import get_current_time
from doorfolio.errors import NotFoundError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.assignment import IS_VISITABLE, VISITABLE_STATES, Assignment, AssignmentState
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.models.property import PropertyStatus
from doorfolio.notifications.service import create_notification
from doorfolio.payouts import generation
from doorfolio.properties.locking import select_property_for_update
from doorfolio.properties.service import publish_property_changed
from doorfolio.visits.service import cancel_property_visits

NOTIFICATION_KINDS = {
    AssignmentState.MARKETING: NotificationKind.ASSIGNMENT_MARKETING,
    AssignmentState.LEASED: NotificationKind.ASSIGNMENT_LEASED,
    AssignmentState.ENDED: NotificationKind.ASSIGNMENT_ENDED,
}


async def update_assignment(
    db_session: AsyncSession, assignment_id: UUID, body: AssignmentUpdate
) -> Assignment:
    assignment = await select_assignment_for_update(db_session, assignment_id)
    if rules.is_already_applied(assignment, body):
        return assignment
    rules.validate_transition(assignment, body)

    if body.state is AssignmentState.LEASED:
        assignment.lease = rules.build_lease(body, assignment.property.currency)
        await generation.create_initial_lines(db_session, assignment.lease)
    elif body.state is AssignmentState.ENDED and assignment.lease is not None:
        end_date = rules.resolve_lease_end(assignment.lease, body.lease_end)
        await generation.end_lease(db_session, assignment.lease, end_date)

    if body.state not in VISITABLE_STATES:
        await cancel_visits(db_session, assignment)

    await apply_state(db_session, assignment, body.state)
    await create_notification(db_session, build_notification(assignment, NOTIFICATION_KINDS[body.state]))
    return assignment


async def end_unleased_assignments(db_session: AsyncSession, agent_id: UUID) -> None:
    """Withdraw the agent's reserved and marketed properties. Leases stay, because they still earn."""
    await select_agent_for_update(db_session, agent_id)
    assignment_ids = await db_session.scalars(
        select(Assignment.id).where(Assignment.agent_id == agent_id, IS_VISITABLE)
    )
    for assignment_id in assignment_ids:
        await update_assignment(db_session, assignment_id, AssignmentUpdate(state=AssignmentState.ENDED))


async def select_assignment_for_update(db_session: AsyncSession, assignment_id: UUID) -> Assignment:
    """Lock the agent, the property and the assignment, in the lock order, and reload all three."""
    assignment = await db_session.get(Assignment, assignment_id)
    if assignment is None:
        raise NotFoundError(f"assignment_id={assignment_id} does not exist")
    await select_agent_for_update(db_session, assignment.agent_id)
    await select_property_for_update(db_session, assignment.property_id)
    statement = (
        SELECT_ASSIGNMENTS.where(Assignment.id == assignment_id)
        .with_for_update(of=Assignment, key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await db_session.scalars(statement)).one()


async def apply_state(db_session: AsyncSession, assignment: Assignment, state: AssignmentState) -> None:
    property_ = assignment.property
    # Published first, because ending the assignment removes the recipient from the property.
    await publish_property_changed(db_session, property_)
    await publish_agent_event(db_session, assignment.agent_id, EventType.ASSIGNMENT_CHANGED, assignment.id)

    assignment.state = state
    if state is AssignmentState.ENDED:
        assignment.ended_at = get_current_time()
        property_.status = PropertyStatus.OFFLINE
        property_.assigned_agent_id = None
    else:
        property_.status = PropertyStatus(state)
    await db_session.flush()


async def cancel_visits(db_session: AsyncSession, assignment: Assignment) -> None:
    """Cancel the property's visits, revoke its codes, and tell the agent which prospects to call."""
    cancelled_visits = await cancel_property_visits(db_session, assignment.property_id)
    if cancelled_visits:
        notification = build_notification(assignment, NotificationKind.VISITS_CANCELLED)
        notification.prospect_names = [visit.prospect_name for visit in cancelled_visits]
        await create_notification(db_session, notification)


def build_notification(assignment: Assignment, kind: NotificationKind) -> Notification:
    return Notification(
        agent_id=assignment.agent_id,
        kind=kind,
        property_id=assignment.property_id,
        address_line=assignment.property.address_line,
    )
