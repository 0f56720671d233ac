from contextlib import suppress
from datetime import datetime, timedelta
from unittest.mock import Mock

from doorfolio.access_codes import lock_client
from doorfolio.access_codes.errors import LockServiceUnavailableError
from doorfolio.access_codes.lock_sync import retry_lock_syncs, send_window, wait_for_lock_sync_tasks
from doorfolio.models.access_code import AccessCode
from tests.factories.rows import select_rows
from tests.factories.visits import create_visit
from tests.support.access_codes import issue_code, read_current_code
from tests.support.visits import patch_visit


async def test_extension_moves_valid_to_and_keeps_the_digits_and_the_count(
    agent_client, assignment, lock_service, time_machine
):
    visit = await create_visit(assignment, start=datetime.fromisoformat("2027-06-15T10:00+02:00"))
    time_machine.move_to(visit.start)
    code = await issue_code(agent_client, visit)
    time_machine.shift(timedelta(minutes=20))

    await patch_visit(agent_client, visit, durationMin=45)

    assert (await read_current_code(agent_client, visit)).json() == code | {"validTo": "2027-06-15T09:00:00Z"}


async def test_lock_accepts_the_code_in_the_extended_window(agent_client, visit, issued_code, lock_service):
    await patch_visit(agent_client, visit, durationMin=45)

    assert await lock_service.accepts_code(issued_code["code"], at=visit.start + timedelta(minutes=59))


async def test_lock_refuses_the_code_after_the_shortened_window(
    agent_client, visit, issued_code, lock_service
):
    await patch_visit(agent_client, visit, durationMin=15)

    assert not await lock_service.accepts_code(issued_code["code"], at=visit.start + timedelta(minutes=30))


async def test_extension_does_not_restore_an_expired_code(
    agent_client, visit, issued_code, lock_service, time_machine
):
    time_machine.move_to(issued_code["validTo"])

    response = await patch_visit(agent_client, visit, durationMin=120)

    assert response.status_code == 200
    assert not await lock_service.accepts_code(issued_code["code"])


async def test_read_confirms_a_pending_window_before_showing_it(
    agent_client, visit, issued_code, lock_service
):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, durationMin=45)

    code = (await read_current_code(agent_client, visit)).json()

    assert datetime.fromisoformat(code["validTo"]) == visit.start + timedelta(minutes=60)
    assert await lock_service.accepts_code(code["code"], at=visit.start + timedelta(minutes=59))


async def test_job_retries_a_failed_window_change(agent_client, visit, issued_code, lock_service):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, durationMin=45)

    await retry_lock_syncs()

    assert await lock_service.accepts_code(issued_code["code"], at=visit.start + timedelta(minutes=59))


async def test_revocation_supersedes_a_pending_window_change(agent_client, visit, issued_code, lock_service):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, durationMin=45)
        await patch_visit(agent_client, visit, status="cancelled")

    await retry_lock_syncs()

    assert not await lock_service.accepts_code(issued_code["code"])


async def test_window_shortened_during_issuance_reaches_the_lock(agent_client, visit, lock_service):
    async with lock_service.hold_request(issue_code(agent_client, visit)) as request:
        await patch_visit(agent_client, visit, durationMin=15)

    digits = request.result()["code"]
    assert await lock_service.accepts_code(digits, at=visit.start + timedelta(minutes=29))
    assert not await lock_service.accepts_code(digits, at=visit.start + timedelta(minutes=30))


async def test_outdated_window_that_arrives_last_is_corrected(agent_client, visit, issued_code, lock_service):
    [outdated_code] = await select_rows(AccessCode)
    await patch_visit(agent_client, visit, durationMin=15)
    await wait_for_lock_sync_tasks()

    await send_window(outdated_code)

    assert not await lock_service.accepts_code(issued_code["code"], at=visit.start + timedelta(minutes=30))


async def test_outdated_window_whose_reply_is_lost_is_corrected(
    agent_client, visit, issued_code, lock_service, monkeypatch
):
    [outdated_code] = await select_rows(AccessCode)
    await patch_visit(agent_client, visit, durationMin=15)
    await wait_for_lock_sync_tasks()
    monkeypatch.setattr(
        lock_client, "parse_digits", Mock(side_effect=LockServiceUnavailableError("no reply"))
    )

    with suppress(LockServiceUnavailableError):
        await send_window(outdated_code)

    assert not await lock_service.accepts_code(issued_code["code"], at=visit.start + timedelta(minutes=30))
