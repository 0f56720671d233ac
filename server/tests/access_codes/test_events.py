from datetime import timedelta

import pytest

from doorfolio.access_codes.lock_sync import wait_for_lock_sync_tasks
from doorfolio.access_codes.revocation import revoke_expired_codes
from doorfolio.events.publisher import Event, EventType
from tests.support.access_codes import issue_code, read_current_code, request_code
from tests.support.recorders import record_events
from tests.support.visits import patch_visit


@pytest.fixture
def code_event(visit):
    return Event(type=EventType.ACCESS_CODE_CHANGED, id=visit.id, agent_id=visit.agent_id)


async def test_first_code_publishes_an_event(agent_client, visit, code_event):
    async with record_events() as events:
        await issue_code(agent_client, visit)

    assert events == [code_event]


async def test_refresh_publishes_an_event(agent_client, visit, issued_code, code_event):
    async with record_events() as events:
        await issue_code(agent_client, visit)

    assert events == [code_event]


async def test_confirmed_window_change_publishes_an_event(agent_client, visit, issued_code, code_event):
    async with record_events() as events:
        await patch_visit(agent_client, visit, durationMin=45)
        await wait_for_lock_sync_tasks()

    assert code_event in events


async def test_revocation_publishes_an_event_before_the_lock_confirms(
    agent_client, visit, issued_code, lock_service, code_event
):
    async with lock_service.fail_requests(), record_events() as events:
        await agent_client.delete(f"/visits/{visit.id}")

    assert code_event in events


async def test_expiry_before_the_confirmed_valid_to_publishes_an_event(
    agent_client, visit, issued_code, lock_service, time_machine, code_event
):
    async with lock_service.fail_requests():
        await patch_visit(agent_client, visit, durationMin=15)
    time_machine.move_to(visit.start + timedelta(minutes=30))

    async with record_events() as events:
        await revoke_expired_codes()

    assert events == [code_event]


async def test_expiry_at_the_confirmed_valid_to_publishes_no_event(issued_code, time_machine):
    time_machine.move_to(issued_code["validTo"])

    async with record_events() as events:
        await revoke_expired_codes()

    assert events == []


async def test_read_publishes_no_event(agent_client, visit, issued_code):
    async with record_events() as events:
        await read_current_code(agent_client, visit)

    assert events == []


async def test_failed_request_publishes_no_event(agent_client, visit, lock_service):
    async with record_events() as events, lock_service.fail_requests():
        await request_code(agent_client, visit)

    assert events == []
