import json
from contextlib import asynccontextmanager

from sqlalchemy import text

from doorfolio.database import open_db_session
from tests.factories.accounts import (
    PASSWORD,
    PAYOUT_ACCOUNT,
    build_auth_headers,
    create_auth_headers,
    create_token,
)
from tests.factories.visits import create_visit, get_time_from_now
from tests.support.access_codes import request_code
from tests.support.auth import sign_in

IBAN = "NL92TEST0000123456"
PAYOUT_ACCOUNT_CHANGE = PAYOUT_ACCOUNT | {"iban": IBAN, "currentPassword": PASSWORD}
DIGITS = "48291357"


@asynccontextmanager
async def add_check_constraint(table_name, condition):
    """Turn a write that violates `condition` into an unhandled exception whose message quotes the row."""
    async with open_db_session() as db_session:
        await db_session.execute(
            text(f"ALTER TABLE {table_name} ADD CONSTRAINT injected_failure CHECK ({condition}) NOT VALID")
        )
    try:
        yield
    finally:
        async with open_db_session() as db_session:
            await db_session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT injected_failure"))


async def read_complete_log(server):
    await server.stop()
    return server.log_path.read_text()


async def read_request_records(server, response):
    records = map(json.loads, (await read_complete_log(server)).splitlines())
    return [record for record in records if record.get("request_id") == response.headers["X-Request-Id"]]


async def test_request_is_logged_as_json_with_its_id(start_server):
    server = await start_server()

    async with server.build_client() as client:
        response = await client.get("/health")

    [record] = await read_request_records(server, response)
    assert (record["method"], record["path"], record["status"]) == ("GET", "/health", 200)


async def test_unhandled_exception_is_logged_with_the_id_of_its_response(start_server, agent):
    server = await start_server()
    headers = await create_auth_headers(agent)

    async with server.build_client(headers) as client, add_check_constraint("agents", "iban IS NULL"):
        response = await client.patch("/agents/me", json=PAYOUT_ACCOUNT_CHANGE)

    request_record, exception_record = await read_request_records(server, response)
    assert request_record["status"] == 500
    assert "injected_failure" in exception_record["exception"]


async def test_successful_requests_log_no_password_token_or_iban(start_server, agent):
    server = await start_server(LOG_LEVEL="DEBUG")

    async with server.build_client() as client:
        token = (await sign_in(client, agent.account)).json()["token"]
        response = await client.patch(
            "/agents/me", json=PAYOUT_ACCOUNT_CHANGE, headers=build_auth_headers(token)
        )

    log = await read_complete_log(server)
    assert response.raise_for_status().headers["X-Request-Id"] in log
    assert [secret for secret in (PASSWORD, token, IBAN) if secret in log] == []


async def test_unhandled_exception_logs_no_password_token_or_iban(start_server, agent):
    server = await start_server(LOG_LEVEL="DEBUG")
    token = await create_token(agent.account_id)

    async with (
        server.build_client(build_auth_headers(token)) as client,
        add_check_constraint("agents", "iban IS NULL"),
    ):
        await client.patch("/agents/me", json=PAYOUT_ACCOUNT_CHANGE)

    log = await read_complete_log(server)
    assert "injected_failure" in log
    assert [secret for secret in (PASSWORD, token, IBAN) if secret in log] == []


async def test_unhandled_exception_logs_no_access_code(start_server, agent, assignment, lock_service):
    server = await start_server(LOG_LEVEL="DEBUG")
    headers = await create_auth_headers(agent)
    visit = await create_visit(assignment, start=get_time_from_now(minutes=10))
    await lock_service.set_behavior(next_code=DIGITS)

    async with (
        server.build_client(headers) as client,
        add_check_constraint("access_codes", "issued_at IS NULL"),
    ):
        await request_code(client, visit)

    log = await read_complete_log(server)
    assert "injected_failure" in log
    assert DIGITS not in log
