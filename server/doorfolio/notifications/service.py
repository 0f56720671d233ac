from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.errors import NotFoundError
from doorfolio.events.publisher import EventType, publish_agent_event
from doorfolio.models.agent import Agent
from doorfolio.models.notification import Notification, NotificationKind
from doorfolio.pagination import Page, PageQuery, fetch_page

NOTIFICATION_RETENTION = timedelta(days=90)


def is_kind_enabled(agent: Agent, kind: NotificationKind) -> bool:
    match kind:
        case NotificationKind.VISITS_CANCELLED:
            # It has no preference: unless the agent calls them, prospects arrive at a locked door.
            return True
        case NotificationKind.VISIT_REMINDER:
            return agent.notify_visit_reminders
        case (
            NotificationKind.ASSIGNMENT_MARKETING
            | NotificationKind.ASSIGNMENT_LEASED
            | NotificationKind.ASSIGNMENT_ENDED
        ):
            return agent.notify_property_updates
        case NotificationKind.PAYOUT_APPROVED | NotificationKind.PAYOUT_PAID:
            return agent.notify_payouts


async def create_notification(db_session: AsyncSession, notification: Notification) -> None:
    """Store and publish `notification`, unless its agent has disabled the kind or deleted their account."""
    agent = await db_session.get_one(Agent, notification.agent_id)
    if agent.account_id is None or not is_kind_enabled(agent, notification.kind):
        return
    db_session.add(notification)
    await db_session.flush()
    await publish_agent_event(db_session, agent.id, EventType.NOTIFICATION_CREATED, notification.id)


async def list_notifications(
    db_session: AsyncSession, agent_id: UUID, query: PageQuery
) -> Page[Notification]:
    statement = select(Notification).where(Notification.agent_id == agent_id)
    return await fetch_page(
        db_session, statement, query, order_by=[Notification.created_at, Notification.id], descending=True
    )


async def count_unread_notifications(db_session: AsyncSession, agent_id: UUID) -> int:
    statement = select(func.count()).where(Notification.agent_id == agent_id, Notification.read_at.is_(None))
    return (await db_session.execute(statement)).scalar_one()


async def mark_notification_read(db_session: AsyncSession, agent_id: UUID, notification_id: UUID) -> None:
    notification = await db_session.scalar(
        select(Notification)
        .where(Notification.id == notification_id, Notification.agent_id == agent_id)
        .with_for_update(key_share=True)
    )
    if notification is None:
        raise NotFoundError(f"notification_id={notification_id} does not exist")
    if notification.read_at is None:
        notification.read_at = get_current_time()
        await publish_notifications_changed(db_session, agent_id)


async def mark_all_notifications_read(db_session: AsyncSession, agent_id: UUID) -> None:
    await db_session.execute(
        update(Notification)
        .where(Notification.agent_id == agent_id, Notification.read_at.is_(None))
        .values(read_at=get_current_time())
    )
    await publish_notifications_changed(db_session, agent_id)


async def publish_notifications_changed(db_session: AsyncSession, agent_id: UUID) -> None:
    await publish_agent_event(db_session, agent_id, EventType.NOTIFICATIONS_CHANGED, agent_id)


async def delete_expired_notifications() -> None:
    cutoff_time = get_current_time() - NOTIFICATION_RETENTION
    async with open_db_session() as db_session:
        await db_session.execute(delete(Notification).where(Notification.created_at <= cutoff_time))
