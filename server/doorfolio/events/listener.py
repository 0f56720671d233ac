"""One LISTEN connection per worker, outside the pool, which feeds the event hub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog

from doorfolio.config import get_settings
from doorfolio.database import connect_to_database, get_engine
from doorfolio.events.hub import event_hub
from doorfolio.events.publisher import EVENT_CHANNEL, Event

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 2

logger = structlog.get_logger()


def dispatch_payload(_connection: object, _sender_pid: int, _channel: str, payload: object) -> None:
    event_hub.dispatch_event(Event.model_validate_json(str(payload)))


async def listen_until_disconnected() -> None:
    connection = await connect_to_database()
    try:
        await connection.add_listener(EVENT_CHANNEL, dispatch_payload)
        # PostgreSQL does not keep the events that were published while no connection listened.
        event_hub.broadcast_resync()
        event_hub.listener_connected.set()
        while True:
            # Only a query detects a connection that the network dropped without closing it.
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=get_settings().database_timeout_seconds)
    finally:
        event_hub.listener_connected.clear()
        connection.terminate()


async def listen_for_events() -> None:
    while True:
        try:
            await listen_until_disconnected()
        except Exception as error:
            logger.warning("event_listener_disconnected", error=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        # The pooled connections were probably dropped too, and every socket needs one for its resync.
        await get_engine().dispose()


@asynccontextmanager
async def run_event_listener() -> AsyncIterator[None]:
    listener_task = asyncio.create_task(listen_for_events())
    try:
        yield
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
