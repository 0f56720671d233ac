"""Failures injected into a running server. Its clients retry as the app's queue does."""

import asyncio
import os
import re
import signal
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import httpx
import pytest

from doorfolio.database import get_engine
from doorfolio.models.visit import Visit
from tests.factories.accounts import create_agent, create_auth_headers
from tests.factories.properties import create_assignment
from tests.factories.rows import select_rows
from tests.factories.visits import build_visit_payload, create_visit, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code, request_code
from tests.support.databases import drop_connections
from tests.support.visits import post_visit
from tests.support.waiting import wait_until

WRITER_COUNT = 4
MIN_VISIT_COUNT = 3
# Twice DATABASE_POOL_SIZE.
HANGING_REQUEST_COUNT = 10


class VisitWriter:
    """Creates and edits one visit after another, and retries each write until it is acknowledged."""

    def __init__(self, assignment, headers):
        self.assignment = assignment
        self.headers = headers
        self.visit_ids = []
        self.failure_count = 0

    async def write_visits(self, server, stop_event):
        async with server.build_client(self.headers) as client:
            while not stop_event.is_set():
                visit_id = uuid4()
                start = get_time_from_now(days=1, hours=len(self.visit_ids))
                payload = build_visit_payload(self.assignment, id=visit_id, start=start)
                edit = {"notes": "Edited", "expectedVersion": 1}
                await self.send_until_acknowledged(client, "POST", "/visits", payload)
                await self.send_until_acknowledged(client, "PATCH", f"/visits/{visit_id}", edit)
                self.visit_ids.append(visit_id)

    async def send_until_acknowledged(self, client, method, path, payload):
        async def attempt_write():
            with suppress(httpx.TransportError):
                response = await client.request(method, path, json=payload)
                if response.status_code != 503:
                    return response.raise_for_status()
            self.failure_count += 1
            return None

        await wait_until(attempt_write)


@pytest.fixture
async def writers():
    agents = [await create_agent() for _ in range(WRITER_COUNT)]
    return [VisitWriter(await create_assignment(agent), await create_auth_headers(agent)) for agent in agents]


async def wait_for_progress(writers):
    expected_counts = {writer: len(writer.visit_ids) + MIN_VISIT_COUNT for writer in writers}

    async def have_all_progressed():
        return all(len(writer.visit_ids) >= count for writer, count in expected_counts.items())

    await wait_until(have_all_progressed)


@asynccontextmanager
async def run_writers(writers, server):
    """Keep `writers` running from before the block until each has written again after it."""
    stop_event = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        for writer in writers:
            task_group.create_task(writer.write_visits(server, stop_event))
        await wait_for_progress(writers)
        yield
        await wait_for_progress(writers)
        stop_event.set()


async def assert_each_write_applied_once(writers):
    stored_visits = {visit.id: (visit.version, visit.notes) for visit in await select_rows(Visit)}
    assert sum(writer.failure_count for writer in writers) > 0
    assert stored_visits == {visit_id: (2, "Edited") for writer in writers for visit_id in writer.visit_ids}


async def test_each_write_is_applied_once_when_the_worker_is_killed(start_server, writers):
    server = await start_server()

    async with run_writers(writers, server):
        server.process.kill()
        await server.process.wait()
        await server.start(worker_count=1, environment={})

    await assert_each_write_applied_once(writers)


async def test_killed_workers_are_replaced(start_server):
    server = await start_server(worker_count=2)
    first_pid, second_pid = re.findall(r"Started server process \[(\d+)\]", server.log_path.read_text())

    os.kill(int(first_pid), signal.SIGKILL)
    os.kill(int(second_pid), signal.SIGKILL)
    async with server.build_client() as client:
        response = await client.get("/health")

    assert response.status_code == 200


async def test_each_write_is_applied_once_when_every_connection_is_dropped(
    start_server, writers, database_url
):
    server = await start_server()
    # Otherwise the test's own pooled connections would be dropped too.
    await get_engine().dispose()

    async with run_writers(writers, server):
        for _ in range(3):
            await drop_connections(database_url)
            await wait_for_progress(writers)

    await assert_each_write_applied_once(writers)


async def test_other_routes_answer_while_the_lock_service_hangs(
    start_server, agent, assignment, lock_service
):
    server = await start_server(LOCK_SERVICE_TIMEOUT_SECONDS="60")
    visit = await create_visit(assignment, start=get_time_from_now(minutes=10))
    async with (
        server.build_client(await create_auth_headers(agent)) as client,
        asyncio.TaskGroup() as task_group,
    ):
        await issue_code(client, visit)
        await lock_service.set_behavior("hang")
        code_reads = [
            task_group.create_task(read_current_code(client, visit)) for _ in range(HANGING_REQUEST_COUNT)
        ]
        await lock_service.wait_for_held_requests(HANGING_REQUEST_COUNT)

        response = await post_visit(client, assignment)

        assert response.status_code == 201
        assert not any(code_read.done() for code_read in code_reads)
        await lock_service.set_behavior("normal")


async def test_retry_after_a_lock_service_timeout_gets_a_code_without_a_refresh(
    agent_client, assignment, lock_service, override_settings
):
    visit = await create_visit(assignment, start=get_time_from_now(minutes=10))
    idempotency_key = str(uuid4())
    override_settings(lock_service_timeout_seconds=0.5)
    await lock_service.set_behavior("hang")
    failed_response = await request_code(agent_client, visit, id=idempotency_key)
    override_settings(lock_service_timeout_seconds=60)
    await lock_service.set_behavior("normal")

    code = await issue_code(agent_client, visit, id=idempotency_key)

    assert failed_response.status_code == 502
    assert code["refreshesRemaining"] == 3
    assert await lock_service.accepts_code(code["code"])
