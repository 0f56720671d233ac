"""Publishes events with NOTIFY, which PostgreSQL delivers only if the caller's transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "doorfolio_events"
NOTIFY_PAYLOADS = select(func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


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


async def publish_events(db_session: AsyncSession, events: Iterable[Event]) -> None:
    payloads = [event.model_dump_json(exclude_none=True) for event in events]
    if payloads:
        await db_session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})


async def publish_agent_events(
    db_session: AsyncSession, event_type: EventType, agent_and_record_ids: Iterable[tuple[UUID, UUID]]
) -> None:
    events = [
        Event(type=event_type, id=record_id, agent_id=agent_id)
        for agent_id, record_id in agent_and_record_ids
    ]
    await publish_events(db_session, events)


async def publish_agent_event(
    db_session: AsyncSession, agent_id: UUID, event_type: EventType, record_id: UUID
) -> None:
    await publish_agent_events(db_session, event_type, [(agent_id, record_id)])


async def publish_city_event(
    db_session: AsyncSession, city_key: str, event_type: EventType, record_id: UUID
) -> None:
    await publish_events(db_session, [Event(type=event_type, id=record_id, city_key=city_key)])


async def publish_session_ended(db_session: AsyncSession, session_id: UUID) -> None:
    await publish_events(db_session, [Event(type=EventType.SESSION_ENDED, id=session_id)])
