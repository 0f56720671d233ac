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
from doorfolio.events.hub import Resync, event_hub
from doorfolio.events.publisher import EventType
from doorfolio.models.agent import Agent, AgentStatus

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


async def forward_events(token: str, send_message: MessageSender) -> None:
    """Send `ready`, then the events of the session `token`. Ends only by cancellation or an ApiError."""
    agent = await authenticate_agent(token)
    await wait_for_listener()
    with event_hub.subscribe_to_topics(decode_token(token), agent.id, agent.city_key) as queue:
        # The session or the status can have changed before the subscription began.
        agent = await authenticate_agent(token)
        await send_message({"type": "ready"})

        while True:
            event = await queue.get()
            if isinstance(event, Resync):
                agent = await authenticate_agent(token)
                await send_message({"type": "resync"})
                continue
            if event.type is EventType.SESSION_ENDED:
                raise UnauthenticatedError("session has ended")
            if event.type is EventType.AGENT_CHANGED:
                agent = await authenticate_agent(token)
            if event.agent_id == agent.id or agent.status is AgentStatus.ACTIVE:
                await send_message({"type": event.type, "id": str(event.id)})
