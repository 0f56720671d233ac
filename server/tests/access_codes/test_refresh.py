import asyncio
from uuid import uuid4

from doorfolio.models.access_code import AccessCode
from tests.factories.rows import select_rows
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import issue_code, read_current_code, request_code
from tests.support.visits import patch_visit


async def spend_all_refreshes(client, visit):
    """Issue the first code and three refreshes, and return the last code."""
    return [await issue_code(client, visit) for _ in range(4)][-1]


async def test_refresh_replaces_the_previous_code(agent_client, visit, issued_code, lock_service):
    new_code = await issue_code(agent_client, visit)

    assert await lock_service.accepts_code(new_code["code"])
    assert not await lock_service.accepts_code(issued_code["code"])


async def test_each_refresh_lowers_the_remaining_count(agent_client, visit):
    codes = [await issue_code(agent_client, visit) for _ in range(4)]

    assert [code["refreshesRemaining"] for code in codes] == [3, 2, 1, 0]


async def test_fifth_request_returns_429_and_keeps_the_current_code(agent_client, visit):
    last_code = await spend_all_refreshes(agent_client, visit)

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["code"]) == (429, "refresh_limit_reached")
    assert (await read_current_code(agent_client, visit)).json() == last_code


async def test_failed_refresh_keeps_the_code_and_the_count(agent_client, visit, issued_code, lock_service):
    await lock_service.set_behavior("fail")

    response = await request_code(agent_client, visit)
    await lock_service.set_behavior("normal")

    assert (response.status_code, response.json()["code"]) == (502, "lock_service_unavailable")
    assert (await read_current_code(agent_client, visit)).json() == issued_code


async def test_code_after_a_revocation_spends_no_refresh(agent_client, visit, issued_code):
    await patch_visit(agent_client, visit, start=get_time_from_now(minutes=12))

    code = await issue_code(agent_client, visit)

    assert code["refreshesRemaining"] == 3


async def test_code_after_a_revocation_is_issued_with_no_refresh_left(agent_client, visit):
    await spend_all_refreshes(agent_client, visit)
    await patch_visit(agent_client, visit, start=get_time_from_now(minutes=12))

    response = await request_code(agent_client, visit)

    assert (response.status_code, response.json()["refreshesRemaining"]) == (201, 0)


async def test_retry_with_the_same_id_returns_the_same_code(agent_client, visit):
    request_id = str(uuid4())
    first_code = await issue_code(agent_client, visit, id=request_id)

    code = await issue_code(agent_client, visit, id=request_id)

    assert code == first_code


async def test_retry_of_a_failed_request_issues_a_working_code(agent_client, visit, lock_service):
    request_id = str(uuid4())
    await lock_service.set_behavior("fail")
    await request_code(agent_client, visit, id=request_id)
    await lock_service.set_behavior("normal")

    code = await issue_code(agent_client, visit, id=request_id)

    assert await lock_service.accepts_code(code["code"])


async def test_retry_of_a_replaced_code_returns_the_replacement(agent_client, visit):
    request_id = str(uuid4())
    await issue_code(agent_client, visit, id=request_id)
    replacement = await issue_code(agent_client, visit)

    code = await issue_code(agent_client, visit, id=request_id)

    assert code == replacement


async def test_id_of_another_visits_code_does_not_return_that_code(agent_client, assignment, issued_code):
    other_visit = await create_visit(assignment, start=get_time_from_now(minutes=-25))

    code = await issue_code(agent_client, other_visit, id=issued_code["id"])

    assert code["visitId"] == str(other_visit.id)
    assert code["code"] != issued_code["code"]


async def test_only_if_none_returns_the_existing_code(agent_client, visit, issued_code):
    code = await issue_code(agent_client, visit, id=str(uuid4()), onlyIfNone=True)

    assert code == issued_code


async def test_concurrent_only_if_none_requests_share_one_code(agent_client, visit, lock_service):
    await lock_service.set_behavior("hang")

    requests = asyncio.gather(
        *(issue_code(agent_client, visit, id=str(uuid4()), onlyIfNone=True) for _ in range(2))
    )
    await lock_service.wait_for_held_requests(2)
    await lock_service.set_behavior("normal")
    first_code, second_code = await requests

    assert first_code == second_code
    assert first_code["refreshesRemaining"] == 3


async def test_concurrent_retries_spend_one_refresh(agent_client, visit, issued_code):
    request_id = str(uuid4())

    codes = await asyncio.gather(*(issue_code(agent_client, visit, id=request_id) for _ in range(5)))

    assert {(code["id"], code["refreshesRemaining"]) for code in codes} == {(request_id, 2)}


async def test_ten_concurrent_requests_issue_four_codes(agent_client, visit):
    responses = await asyncio.gather(*(request_code(agent_client, visit) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] * 4 + [429] * 6
    assert len(await select_rows(AccessCode)) == 4


async def test_ten_concurrent_requests_leave_one_working_code(agent_client, visit, lock_service):
    responses = await asyncio.gather(*(request_code(agent_client, visit) for _ in range(10)))

    issued_digits = [response.json()["code"] for response in responses if response.is_success]
    accepted_digits = [digits for digits in issued_digits if await lock_service.accepts_code(digits)]
    assert accepted_digits == [(await read_current_code(agent_client, visit)).json()["code"]]
