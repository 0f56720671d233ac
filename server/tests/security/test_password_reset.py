import asyncio

import pytest

from doorfolio.auth.accounts import PASSWORD_ATTEMPT_LIMIT
from doorfolio.models.account import PasswordResetCode
from doorfolio.security.password_reset import (
    MAX_FAILED_ATTEMPTS,
    RESET_REQUEST_LIMIT,
    delete_expired_reset_codes,
)
from tests.factories.accounts import PASSWORD, build_auth_headers, create_account
from tests.factories.rows import reload_row, select_rows
from tests.factories.visits import create_access_code, create_visit, get_time_from_now
from tests.support.auth import NEW_PASSWORD, request_reset_code, reset_password, sign_in


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


@pytest.fixture
async def reset_code(client, agent, mailbox):
    return await request_reset_code(client, agent.email, mailbox)


async def test_mailed_code_replaces_the_password(client, agent, reset_code):
    await reset_password(client, agent.email, reset_code)

    assert (await sign_in(client, agent.account, NEW_PASSWORD)).status_code == 201
    assert (await sign_in(client, agent.account, PASSWORD)).status_code == 401


async def test_reset_starts_a_session(client, agent, reset_code):
    token = (await reset_password(client, agent.email, reset_code)).json()["token"]

    response = await client.get("/agents/me", headers=build_auth_headers(token))

    assert response.json()["id"] == str(agent.id)


async def test_code_can_be_pasted_with_spaces(client, agent, reset_code):
    response = await reset_password(client, agent.email, f" {reset_code[:3]}\u00a0{reset_code[3:]}\n")

    assert response.status_code == 201


async def test_reset_ends_existing_sessions(client, agent, agent_client, reset_code):
    await reset_password(client, agent.email, reset_code)

    assert (await agent_client.get("/agents/me")).status_code == 401


async def test_reset_revokes_access_codes(client, agent, assignment, reset_code):
    access_code = await create_access_code(await create_visit(assignment))

    await reset_password(client, agent.email, reset_code)

    assert (await reload_row(access_code)).revocation_reason == "password_changed"


async def test_reset_lifts_a_block_after_wrong_passwords(client, agent, reset_code):
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_attempts):
        await sign_in(client, agent.account, "wrong")

    await reset_password(client, agent.email, reset_code)

    assert (await sign_in(client, agent.account, NEW_PASSWORD)).status_code == 201


async def test_code_works_once_even_for_concurrent_requests(client, agent, reset_code):
    responses = await asyncio.gather(*(reset_password(client, agent.email, reset_code) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_code_expires_after_15_minutes(client, agent, reset_code, time_machine):
    time_machine.move_to(get_time_from_now(minutes=15, seconds=1))

    response = await reset_password(client, agent.email, reset_code)

    assert response.json()["code"] == "invalid_reset_code"


@pytest.mark.parametrize(
    ("attempt_count", "expected_status"), [(MAX_FAILED_ATTEMPTS - 1, 201), (MAX_FAILED_ATTEMPTS, 422)]
)
async def test_code_allows_few_wrong_attempts(client, agent, reset_code, attempt_count, expected_status):
    wrong_code = build_wrong_code(reset_code)
    await asyncio.gather(*(reset_password(client, agent.email, wrong_code) for _ in range(attempt_count)))

    response = await reset_password(client, agent.email, reset_code)

    assert response.status_code == expected_status


async def test_new_code_works_after_the_previous_one_is_exhausted(client, agent, mailbox, reset_code):
    for _ in range(MAX_FAILED_ATTEMPTS):
        await reset_password(client, agent.email, build_wrong_code(reset_code))
    new_code = await request_reset_code(client, agent.email, mailbox)

    response = await reset_password(client, agent.email, new_code)

    assert response.status_code == 201


async def test_code_does_not_reset_another_account(client, reset_code):
    other_account = await create_account()

    response = await reset_password(client, other_account.email, reset_code)

    assert response.json()["code"] == "invalid_reset_code"


async def test_request_for_an_unknown_email_succeeds_without_a_mail(client, mailbox):
    response = await client.post("/auth/password-reset-requests", json={"email": "nobody@example.com"})

    assert response.status_code == 204
    assert mailbox == []


async def test_reset_responds_identically_to_a_wrong_code_and_an_unknown_email(client, agent, reset_code):
    wrong_code_response = await reset_password(client, agent.email, build_wrong_code(reset_code))
    unknown_email_response = await reset_password(client, "nobody@example.com", reset_code)

    assert wrong_code_response.json() == unknown_email_response.json()


@pytest.mark.parametrize("email", ["aino@example.com", "nobody@example.com"])
async def test_requests_are_limited_per_email_whether_or_not_it_has_an_account(client, email):
    await create_account(email="aino@example.com")
    for _ in range(RESET_REQUEST_LIMIT.max_attempts):
        await client.post("/auth/password-reset-requests", json={"email": email})

    response = await client.post("/auth/password-reset-requests", json={"email": email})

    assert response.status_code == 429


@pytest.mark.usefixtures("reset_code")
@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 1), (16, 0)])
async def test_cleanup_job_deletes_only_expired_codes(time_machine, age_minutes, expected_count):
    time_machine.move_to(get_time_from_now(minutes=age_minutes))

    await delete_expired_reset_codes()

    assert len(await select_rows(PasswordResetCode)) == expected_count
