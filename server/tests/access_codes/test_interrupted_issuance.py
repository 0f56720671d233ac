"""A code whose issuance does not finish must not open the lock, even if the lock created it."""

from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from doorfolio.access_codes import lock_client, service
from doorfolio.access_codes.issuance import CodeRequest
from doorfolio.access_codes.revocation import revoke_abandoned_codes
from doorfolio.database import get_engine
from doorfolio.errors import UnauthenticatedError
from doorfolio.models.access_code import AccessCode, RevocationReason
from tests.factories.accounts import create_auth_headers
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import create_access_code, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code, request_code
from tests.support.live_server import find_free_port
from tests.support.visits import patch_visit
from tests.support.waiting import wait_until

DIGITS = "48291357"


@pytest.fixture
async def pending_code(visit, lock_service):
    """A code with DIGITS that the lock has created and no worker has recorded as issued."""
    code = await create_access_code(visit, issued_at=None, confirmed_valid_to=None, idempotency_key=uuid4())
    await lock_service.set_behavior(next_code=DIGITS)
    await lock_client.put_code(code)
    return code


async def test_cancel_during_issuance_refuses_the_request(agent_client, visit, lock_service):
    async with lock_service.hold_request(request_code(agent_client, visit)) as request:
        await patch_visit(agent_client, visit, status="cancelled")

    assert request.result().json()["code"] == "visit_not_scheduled"


async def test_cancel_during_issuance_leaves_no_working_code(agent_client, visit, lock_service):
    async with lock_service.hold_request(request_code(agent_client, visit), next_code=DIGITS):
        await patch_visit(agent_client, visit, status="cancelled")

    assert not await lock_service.accepts_code(DIGITS)


async def test_delete_during_issuance_leaves_no_working_code(agent_client, visit, lock_service):
    async with lock_service.hold_request(request_code(agent_client, visit), next_code=DIGITS) as request:
        await agent_client.delete(f"/visits/{visit.id}")

    assert request.result().status_code == 404
    assert not await lock_service.accepts_code(DIGITS)


async def test_move_during_issuance_leaves_no_working_code(agent_client, visit, lock_service):
    async with lock_service.hold_request(request_code(agent_client, visit), next_code=DIGITS) as request:
        await patch_visit(agent_client, visit, start=get_time_from_now(minutes=12))

    assert request.result().json()["code"] == "access_code_revoked"
    assert not await lock_service.accepts_code(DIGITS)


async def test_session_ended_after_authentication_gets_no_code(agent, visit):
    request = CodeRequest(
        agent.id, session_id=uuid4(), visit_id=visit.id, idempotency_key=None, only_if_none=False
    )

    with pytest.raises(UnauthenticatedError):
        await service.issue_code(request)

    assert await select_rows(AccessCode) == []


async def test_code_that_the_lock_creates_after_the_timeout_is_revoked(
    agent_client, visit, lock_service, override_settings
):
    override_settings(lock_service_timeout_seconds=0.5)
    await lock_service.set_behavior("hang")

    response = await request_code(agent_client, visit)
    await lock_service.set_behavior("normal", next_code=DIGITS)

    assert (response.status_code, response.json()["code"]) == (502, "lock_service_unavailable")
    assert not await lock_service.accepts_code(DIGITS)


async def test_refused_connection_returns_502_and_stores_a_revocation(agent_client, visit, override_settings):
    override_settings(lock_service_url=f"http://127.0.0.1:{find_free_port()}")

    response = await request_code(agent_client, visit)

    [code] = await select_rows(AccessCode)
    assert response.status_code == 502
    assert (code.revocation_reason, code.lock_sync_pending) == (RevocationReason.ISSUANCE_FAILED, True)


@pytest.mark.parametrize("send_request", [request_code, read_current_code])
async def test_no_database_connection_is_held_while_the_lock_service_hangs(
    agent_client, visit, issued_code, lock_service, send_request
):
    async with lock_service.hold_request(send_request(agent_client, visit)):
        connection_count = get_engine().pool.checkedout()

    assert connection_count == 0


async def test_code_of_a_killed_worker_is_revoked(agent, visit, lock_service, start_server, time_machine):
    server = await start_server()
    async with (
        server.build_client(await create_auth_headers(agent)) as client,
        lock_service.hold_request(request_code(client, visit), next_code=DIGITS) as request,
    ):
        server.process.kill()
        await server.process.wait()
    await wait_until(lambda: lock_service.accepts_code(DIGITS))
    time_machine.move_to(get_time_from_now(seconds=30))

    await revoke_abandoned_codes()

    assert isinstance(request.exception(), httpx.TransportError)
    assert not await lock_service.accepts_code(DIGITS)


async def test_recent_pending_code_is_not_abandoned(pending_code, time_machine):
    time_machine.move_to(pending_code.created_at + timedelta(seconds=5), tick=False)

    await revoke_abandoned_codes()

    assert (await reload_row(pending_code)).is_pending


async def test_issued_code_is_never_abandoned(visit, issued_code, lock_service, time_machine):
    time_machine.move_to(visit.start)

    await revoke_abandoned_codes()

    assert await lock_service.accepts_code(issued_code["code"])


async def test_pending_code_is_not_readable(agent_client, visit, pending_code):
    response = await read_current_code(agent_client, visit)

    assert response.status_code == 404


async def test_retry_completes_a_pending_code_without_a_refresh(agent_client, visit, pending_code):
    code = await issue_code(agent_client, visit, id=str(pending_code.idempotency_key))

    assert (code["code"], code["refreshesRemaining"]) == (DIGITS, 3)
