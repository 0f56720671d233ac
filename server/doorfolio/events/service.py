"""Decides which events one session receives."""

import asyncio
from collections.abc import Awaitable, Callable

from anyio import CapacityLimiter

from doorfolio.auth.dependencies import require_agent
from doorfolio.auth.sessions import authenticate_token
from doorfolio.auth.tokens import decode_token
from doorfolio.config import get_settings
from doorfolio.database import open_db_session
from doorfolio.errors import DatabaseUnavailableError, UnauthenticatedError
from doorfolio.events.hub import EventQueue, Resync, event_hub
from doorfolio.events.publisher import Event, EventType
from doorfolio.models.agent import Agent, AgentStatus

# JavaScript cannot observe the protocol's pings, so the app needs messages to detect a half-open connection.
HEARTBEAT_INTERVAL_SECONDS = 20

MessageSender = Callable[[dict[str, str]], Awaitable[None]]

# After a restart or a resync every socket authenticates at once. The limiter leaves the pool to requests.
authentication_limiter = CapacityLimiter(2)


async def authenticate_agent(token: str) -> Agent:
    async with authentication_limiter, open_db_session() as db_session:
        return await require_agent(await authenticate_token(db_session, token))


async def wait_for_listener() -> None:
    try:
        async with asyncio.timeout(get_settings().database_timeout_seconds):
            await event_hub.listener_connected.wait()
    except TimeoutError as error:
        raise DatabaseUnavailableError("event listener is not connected") from error


async def wait_for_event(queue: EventQueue, agent: Agent) -> Event | Resync | None:
    """Return the next event that `agent` may receive, or None after HEARTBEAT_INTERVAL_SECONDS."""
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            while True:
                event = await queue.get()
                is_city_event = isinstance(event, Event) and event.city_key is not None
                if agent.status is AgentStatus.ACTIVE or not is_city_event:
                    return event
    except TimeoutError:
        return None


async def forward_events(token: str, send_message: MessageSender) -> None:
    """Send `ready`, then the events of the session `token`. Ends only by cancellation or an ApiError."""
    agent = await authenticate_agent(token)
    await wait_for_listener()
    with event_hub.subscribe_to_topics(decode_token(token), agent.id, agent.city_key) as queue:
        # The session or the status can have changed before the subscription began.
        agent = await authenticate_agent(token)
        await send_message({"type": "ready"})

        while True:
            event = await wait_for_event(queue, agent)
            if event is None:
                await send_message({"type": "heartbeat"})
                continue
            if isinstance(event, Resync):
                agent = await authenticate_agent(token)
                await send_message({"type": "resync"})
                continue
            if event.type is EventType.SESSION_ENDED:
                raise UnauthenticatedError("session has ended")
            if event.type is EventType.AGENT_CHANGED:
                agent = await authenticate_agent(token)
            await send_message({"type": event.type, "id": str(event.id)})
