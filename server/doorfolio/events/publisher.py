"""Publishes events with NOTIFY, which PostgreSQL delivers only if the caller's transaction commits."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "doorfolio_events"


class EventType(StrEnum):
    AGENT_CHANGED = auto()
    PROPERTY_CHANGED = auto()
    ASSIGNMENT_CHANGED = auto()
    VISIT_CHANGED = auto()
    ACCESS_CODE_CHANGED = auto()
    PAYOUT_CHANGED = auto()
    NOTIFICATION_CREATED = auto()
    # Notifications of the agent `id` were read or deleted.
    NOTIFICATIONS_CHANGED = auto()
    # Internal: closes the sockets of the session `id` and is never sent to a client.
    SESSION_ENDED = auto()


class Event(BaseModel):
    """The NOTIFY payload. `id` identifies the changed record; `agent_id` or `city_key` selects recipients."""

    type: EventType
    id: UUID
    agent_id: UUID | None = None
    city_key: str | None = None


async def publish_event(db_session: AsyncSession, event: Event) -> None:
    await db_session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json(exclude_none=True))))


async def publish_agent_event(
    db_session: AsyncSession, agent_id: UUID, event_type: EventType, record_id: UUID
) -> None:
    await publish_event(db_session, Event(type=event_type, id=record_id, agent_id=agent_id))


async def publish_city_event(
    db_session: AsyncSession, city_key: str, event_type: EventType, record_id: UUID
) -> None:
    await publish_event(db_session, Event(type=event_type, id=record_id, city_key=city_key))


async def publish_session_ended(db_session: AsyncSession, session_id: UUID) -> None:
    await publish_event(db_session, Event(type=EventType.SESSION_ENDED, id=session_id))
