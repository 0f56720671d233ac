import asyncio
from datetime import timedelta

import pytest

from doorfolio.access_codes import lock_sync
from doorfolio.access_codes.lock_sync import RETRY_DELAY, claim_due_code_ids, retry_lock_syncs
from doorfolio.access_codes.revocation import revoke_agent_codes, revoke_expired_codes
from doorfolio.database import open_db_session
from doorfolio.models.access_code import AccessCode, RevocationReason
from tests.factories.accounts import create_auth_headers
from tests.factories.rows import select_rows
from tests.factories.visits import create_access_code, get_time_from_now
from tests.support.visits import patch_visit
from tests.support.waiting import wait_until


async def create_unconfirmed_revocation(visit, **overrides):
    now = get_time_from_now()
    values = {"revoked_at": now, "revocation_reason": RevocationReason.REPLACED, "lock_sync_due_at": now}
    return await create_access_code(visit, **values | overrides)


async def are_all_changes_confirmed():
    return not any(code.lock_sync_pending for code in await select_rows(AccessCode))


async def test_cancel_is_answered_while_the_lock_service_hangs(
    agent_client, visit, issued_code, lock_service
):
    async with lock_service.hold_request(patch_visit(agent_client, visit, status="cancelled")) as request:
        response = await request
        running_task_count = len(lock_sync.running_sync_tasks)

    assert (response.status_code, running_task_count) == (200, 1)


async def test_rolled_back_revocation_is_not_sent(agent, issued_code, lock_service):
    async with open_db_session() as db_session:
        await revoke_agent_codes(db_session, agent.id, RevocationReason.AGENT_SUSPENDED)
        await db_session.rollback()

    assert await lock_service.accepts_code(issued_code["code"])


async def test_job_retries_a_revocation_after_each_failure(
    agent_client, visit, issued_code, lock_service, time_machine
):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, status="cancelled")
        await retry_lock_syncs()
    time_machine.move_to(get_time_from_now(seconds=1) + RETRY_DELAY)

    await retry_lock_syncs()

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_revocation_survives_a_restart_while_the_lock_service_is_down(
    agent, visit, issued_code, lock_service, start_server
):
    await lock_service.set_behavior("fail")
    server = await start_server()
    async with server.build_client(await create_auth_headers(agent)) as client:
        await patch_visit(client, visit, status="cancelled")
    await server.stop()

    await start_server()
    await lock_service.set_behavior("normal")
    await wait_until(are_all_changes_confirmed, timeout_seconds=60)

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_job_sends_more_than_one_batch(visit, monkeypatch):
    monkeypatch.setattr(lock_sync, "RETRY_BATCH_SIZE", 2)
    for _ in range(5):
        await create_unconfirmed_revocation(visit)

    await retry_lock_syncs()

    assert await are_all_changes_confirmed()


async def test_concurrent_workers_claim_a_change_once(visit):
    code = await create_unconfirmed_revocation(visit)

    claims = await asyncio.gather(claim_due_code_ids(), claim_due_code_ids())

    assert sorted(claims) == [[], [code.id]]


@pytest.mark.parametrize("outdated_column", ["valid_to", "confirmed_valid_to"])
async def test_code_that_can_still_open_the_lock_is_claimed_before_an_expired_one(visit, outdated_column):
    earlier_time = get_time_from_now(minutes=-1)
    expired_code = await create_unconfirmed_revocation(
        visit, valid_to=earlier_time, confirmed_valid_to=earlier_time, lock_sync_due_at=earlier_time
    )
    unexpired_code = await create_unconfirmed_revocation(visit, **{outdated_column: earlier_time})

    code_ids = await claim_due_code_ids()

    assert code_ids == [unexpired_code.id, expired_code.id]


async def test_expired_code_is_deleted_from_the_lock(visit, issued_code, lock_service, time_machine):
    time_machine.move_to(issued_code["validTo"])

    await revoke_expired_codes()
    await retry_lock_syncs()

    assert not await lock_service.accepts_code(issued_code["code"], at=visit.start)


async def test_expiry_job_keeps_a_code_until_valid_to(visit, issued_code, lock_service, time_machine):
    time_machine.move_to(visit.end + timedelta(minutes=14))

    await revoke_expired_codes()
    await retry_lock_syncs()

    assert await lock_service.accepts_code(issued_code["code"])
