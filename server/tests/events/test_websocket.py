import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from doorfolio.auth.sessions import delete_expired_sessions
from doorfolio.database import get_engine, open_db_session
from doorfolio.events.publisher import Event, EventType, publish_agent_event, publish_events
from doorfolio.models.account import AccountSession
from doorfolio.models.agent import Agent
from doorfolio.models.notification import Notification
from doorfolio.notifications.reminders import synchronize_visit_reminders
from tests.factories.accounts import build_auth_headers, create_account, create_agent, create_token
from tests.factories.rows import select_rows
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.databases import drop_connections
from tests.support.live_server import LiveServer, find_free_port

RECEIVE_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
async def workers(environment, tmp_path_factory):
    """Two workers on separate ports, so that a test chooses the worker of each socket."""
    log_directory = tmp_path_factory.mktemp("logs")
    servers = [LiveServer(log_directory / f"{index}.log", find_free_port()) for index in range(2)]
    async with AsyncExitStack() as stack:
        for server in servers:
            stack.push_async_callback(server.stop)
        await asyncio.gather(*(server.start(worker_count=1, environment={}) for server in servers))
        yield servers


@pytest.fixture
async def open_socket(workers):
    async with AsyncExitStack() as stack:

        async def open_worker_socket(worker_index=0):
            url = f"ws://127.0.0.1:{workers[worker_index].port}/events"
            return await stack.enter_async_context(connect(url, proxy=None))

        yield open_worker_socket


@pytest.fixture
def subscribe_agent(open_socket):
    async def open_ready_socket(agent, token=None, worker_index=0):
        socket = await open_socket(worker_index)
        await socket.send(json.dumps({"token": token or await create_token(agent.account_id)}))
        assert await receive_message(socket) == {"type": "ready"}
        return socket

    return open_ready_socket


async def receive_message(socket):
    """Return the next message that is not a heartbeat."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            message = json.loads(await socket.recv())
            if message["type"] != "heartbeat":
                return message


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(socket)
    return closure.value.rcvd.code


async def commit_event(event_type, **recipient):
    """Publish an event and return the message that its recipients are expected to get."""
    event = Event(type=event_type, id=uuid4(), **recipient)
    async with open_db_session() as db_session:
        await publish_events(db_session, [event])
    return {"type": event_type, "id": str(event.id)}


async def commit_status(agent, status):
    async with open_db_session() as db_session:
        await db_session.execute(update(Agent).where(Agent.id == agent.id).values(status=status))
        await publish_agent_event(db_session, agent.id, EventType.AGENT_CHANGED, agent.id)
    return {"type": "agent_changed", "id": str(agent.id)}


async def test_event_reaches_the_agent_on_both_workers(subscribe_agent, agent):
    sockets = [await subscribe_agent(agent, worker_index=index) for index in range(2)]

    expected_message = await commit_event("visit_changed", agent_id=agent.id)

    assert [await receive_message(socket) for socket in sockets] == [expected_message] * 2


async def test_agent_does_not_receive_events_of_another_agent(subscribe_agent, agent):
    socket = await subscribe_agent(agent)

    await commit_event("visit_changed", agent_id=(await create_agent()).id)
    own_message = await commit_event("visit_changed", agent_id=agent.id)

    assert await receive_message(socket) == own_message


async def test_partner_receives_property_events_of_their_city_only(subscribe_agent, agent):
    socket = await subscribe_agent(agent)

    await commit_event("property_changed", city_key="tampere")
    own_city_message = await commit_event("property_changed", city_key=agent.city_key)

    assert await receive_message(socket) == own_city_message


async def test_applicant_receives_status_changes_but_no_property_events(subscribe_agent):
    applicant = await create_agent(status="applied")
    socket = await subscribe_agent(applicant)

    await commit_event("property_changed", city_key=applicant.city_key)
    status_message = await commit_status(applicant, "evaluating")

    assert await receive_message(socket) == status_message


async def test_activation_starts_property_events_on_an_open_socket(subscribe_agent):
    trainee = await create_agent(status="training")
    socket = await subscribe_agent(trainee)

    status_message = await commit_status(trainee, "active")
    property_message = await commit_event("property_changed", city_key=trainee.city_key)

    assert await receive_message(socket) == status_message
    assert await receive_message(socket) == property_message


async def test_suspension_stops_property_events_on_an_open_socket(subscribe_agent, agent):
    socket = await subscribe_agent(agent)

    status_message = await commit_status(agent, "suspended")
    await commit_event("property_changed", city_key=agent.city_key)
    own_message = await commit_event("access_code_changed", agent_id=agent.id)

    assert await receive_message(socket) == status_message
    assert await receive_message(socket) == own_message


async def test_sign_out_closes_the_socket_with_4401(subscribe_agent, agent, client):
    token = await create_token(agent.account_id)
    socket = await subscribe_agent(agent, token)

    await client.delete("/auth/session", headers=build_auth_headers(token))

    assert await receive_close_code(socket) == 4401


async def test_session_expiry_closes_the_socket_with_4401(subscribe_agent, agent):
    socket = await subscribe_agent(agent)
    async with open_db_session() as db_session:
        await db_session.execute(update(AccountSession).values(last_used_at=get_time_from_now(days=-31)))

    await delete_expired_sessions()

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_session(subscribe_agent, agent, agent_client):
    socket = await subscribe_agent(agent)

    await agent_client.delete("/auth/session")
    expected_message = await commit_event("visit_changed", agent_id=agent.id)

    assert await receive_message(socket) == expected_message


@pytest.mark.parametrize("first_message", ['{"token": "wrong"}', '{"token": 1}', "{}", "text", b"binary"])
async def test_first_message_without_a_valid_token_closes_with_4401(open_socket, first_message):
    socket = await open_socket()

    await socket.send(first_message)

    assert await receive_close_code(socket) == 4401


async def test_account_without_an_agent_closes_with_4403(open_socket):
    token = await create_token((await create_account()).id)
    socket = await open_socket()

    await socket.send(json.dumps({"token": token}))

    assert await receive_close_code(socket) == 4403


async def test_missing_first_message_closes_with_4408(open_socket):
    socket = await open_socket()

    assert await receive_close_code(socket) == 4408


async def test_listener_sends_resync_and_resumes_after_a_dropped_connection(
    subscribe_agent, agent, database_url
):
    sockets = [await subscribe_agent(agent, worker_index=index) for index in range(2)]
    await get_engine().dispose()

    await drop_connections(database_url)
    first_messages = [await receive_message(socket) for socket in sockets]
    later_message = await commit_event("visit_changed", agent_id=agent.id)

    assert first_messages == [{"type": "resync"}] * 2
    assert [await receive_message(socket) for socket in sockets] == [later_message] * 2


async def test_resync_closes_a_socket_whose_session_ended_without_an_event(
    subscribe_agent, agent, database_url
):
    sockets = [await subscribe_agent(agent, worker_index=index) for index in range(2)]
    async with open_db_session() as db_session:
        await db_session.execute(delete(AccountSession))
    await get_engine().dispose()

    await drop_connections(database_url)

    assert [await receive_close_code(socket) for socket in sockets] == [4401] * 2


async def test_due_reminder_is_sent_as_an_event(subscribe_agent, agent, assignment):
    socket = await subscribe_agent(agent)
    await create_visit(assignment, start=get_time_from_now(minutes=20))

    await synchronize_visit_reminders()

    message = await receive_message(socket)
    [reminder] = await select_rows(Notification)
    assert message == {"type": "notification_created", "id": str(reminder.id)}


async def test_oversized_message_closes_with_1009(open_socket):
    socket = await open_socket()

    await socket.send("x" * 4097)

    assert await receive_close_code(socket) == 1009


async def test_offer_of_compression_is_declined(open_socket):
    socket = await open_socket()

    assert "permessage-deflate" in socket.request.headers["Sec-WebSocket-Extensions"]
    assert "Sec-WebSocket-Extensions" not in socket.response.headers
