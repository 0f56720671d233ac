import asyncio
from datetime import timedelta

from doorfolio.auth.accounts import PASSWORD_ATTEMPT_LIMIT
from doorfolio.auth.rate_limits import delete_expired_rate_limit_counters
from doorfolio.clock import get_current_time
from doorfolio.models.rate_limit import RateLimitCounter
from tests.factories.accounts import create_account
from tests.factories.rows import select_rows
from tests.support.auth import sign_in


async def test_sign_in_returns_429_with_retry_after_over_the_address_limit(client, override_settings):
    override_settings(auth_requests_per_minute=1)
    await sign_in(client, await create_account())

    response = await sign_in(client, await create_account())

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 60


async def test_address_limit_resets_after_a_minute(client, override_settings, time_machine):
    override_settings(auth_requests_per_minute=1)
    account = await create_account()
    await sign_in(client, account)
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    response = await sign_in(client, account)

    assert response.status_code == 201


async def test_address_limit_is_shared_by_all_workers(start_server):
    server = await start_server(worker_count=2, AUTH_REQUESTS_PER_MINUTE="5")
    account = await create_account()

    async with server.build_client() as client:
        responses = await asyncio.gather(*(sign_in(client, account) for _ in range(30)))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [429] * 25


async def test_repeated_wrong_passwords_block_the_email(client):
    account = await create_account()
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_attempts):
        await sign_in(client, account, "wrong")

    response = await sign_in(client, account)

    assert response.status_code == 429


async def test_correct_password_clears_the_failed_attempts(client):
    account = await create_account()
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_attempts - 1):
        await sign_in(client, account, "wrong")
    await sign_in(client, account)

    response = await sign_in(client, account)

    assert response.status_code == 201


async def test_cleanup_job_deletes_only_expired_counters(client, time_machine):
    account = await create_account()
    await sign_in(client, account, "wrong")
    time_machine.move_to(get_current_time() + timedelta(minutes=2))

    await delete_expired_rate_limit_counters()

    key_hashes = [counter.key_hash for counter in await select_rows(RateLimitCounter)]
    assert key_hashes == [PASSWORD_ATTEMPT_LIMIT.hash_key(account.email)]
