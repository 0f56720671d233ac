import asyncio

from doorfolio.events import service
from doorfolio.events.listener import run_event_listener
from tests.factories.accounts import create_token


async def receive_messages(token, message_count):
    messages = asyncio.Queue()
    async with asyncio.timeout(60), run_event_listener(), asyncio.TaskGroup() as task_group:
        sender_task = task_group.create_task(service.forward_events(token, messages.put))
        received_messages = [await messages.get() for _ in range(message_count)]
        sender_task.cancel()
    return received_messages


async def test_idle_session_receives_heartbeats(agent, monkeypatch):
    monkeypatch.setattr(service, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    token = await create_token(agent.account_id)

    messages = await receive_messages(token, message_count=3)

    assert messages == [{"type": "ready"}, {"type": "heartbeat"}, {"type": "heartbeat"}]
