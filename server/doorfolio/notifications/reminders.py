"""Keeps one reminder per visit and start. Both statements read an index range of upcoming starts only."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, literal, select
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.events.publisher import EventType, publish_agent_events
from doorfolio.models.agent import MAX_REMINDER_LEAD_MINUTES, Agent, AgentStatus
from doorfolio.models.notification import IS_VISIT_REMINDER, Notification, NotificationKind
from doorfolio.models.property import Property
from doorfolio.models.visit import Visit, VisitStatus
from doorfolio.notifications.service import publish_notifications_changed


async def synchronize_visit_reminders() -> None:
    now = get_current_time()
    # Separate transactions, so that a worker waiting on an insert holds no lock from its delete.
    async with open_db_session() as db_session:
        await delete_outdated_reminders(db_session, now)
    async with open_db_session() as db_session:
        await create_due_reminders(db_session, now)


async def delete_outdated_reminders(db_session: AsyncSession, now: datetime) -> None:
    """Delete each upcoming reminder whose visit has since been edited, cancelled or deleted."""
    matches_visit = exists().where(
        Visit.start > now,
        Visit.id == Notification.visit_id,
        Visit.start == Notification.start,
        Visit.property_id == Notification.property_id,
        Visit.prospect_name == Notification.prospect_names[1],
        Visit.status != VisitStatus.CANCELLED,
    )
    agent_ids = await db_session.scalars(
        delete(Notification)
        .where(IS_VISIT_REMINDER, Notification.start > now, ~matches_visit)
        .returning(Notification.agent_id)
    )
    for agent_id in set(agent_ids):
        await publish_notifications_changed(db_session, agent_id)


async def create_due_reminders(db_session: AsyncSession, now: datetime) -> None:
    has_reminder = exists().where(
        IS_VISIT_REMINDER,
        Notification.start > now,
        Notification.start == Visit.start,
        Notification.visit_id == Visit.id,
    )
    minutes_until_start = func.extract("epoch", Visit.start - now) / 60
    due_reminders = (
        select(
            func.gen_random_uuid().label("id"),
            literal(NotificationKind.VISIT_REMINDER, Notification.kind.type).label("kind"),
            Visit.id.label("visit_id"),
            Visit.agent_id,
            Visit.start,
            Visit.property_id,
            Property.address_line,
            array([Visit.prospect_name]).label("prospect_names"),
        )
        .join_from(Visit, Agent)
        .join_from(Visit, Property)
        .where(
            Visit.start > now,
            Visit.start <= now + timedelta(minutes=MAX_REMINDER_LEAD_MINUTES),
            minutes_until_start <= Agent.reminder_lead_minutes,
            Visit.status == VisitStatus.SCHEDULED,
            Agent.status == AgentStatus.ACTIVE,
            Agent.notify_visit_reminders,
            ~has_reminder,
        )
        # Concurrent workers insert in the same order, so they cannot deadlock on the unique index.
        .order_by(Visit.start, Visit.id)
    )
    created_reminders = await db_session.execute(
        insert(Notification)
        .from_select(due_reminders.selected_columns.keys(), due_reminders)
        .on_conflict_do_nothing()
        .returning(Notification.agent_id, Notification.id)
    )
    await publish_agent_events(db_session, EventType.NOTIFICATION_CREATED, created_reminders.all())
