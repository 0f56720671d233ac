import jwt
import pytest
from sqlalchemy import event

from doorfolio.auth.sessions import authenticate_token, delete_expired_sessions
from doorfolio.database import open_db_session
from tests.factories.accounts import PASSWORD, build_auth_headers, create_session, create_token
from tests.factories.rows import reload_row
from tests.factories.visits import get_time_from_now


async def test_sign_out_invalidates_the_token(agent_client):
    await agent_client.delete("/auth/session")

    response = await agent_client.get("/agents/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_refused(client, agent):
    session = await create_session(agent.account_id)
    token = jwt.encode(
        {"sid": str(session.id)}, jwt.Key.load("another-secret-of-at-least-32-characters", "HS256")
    )

    response = await client.get("/agents/me", headers=build_auth_headers(token))

    assert response.status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(29, 200), (30, 401)])
async def test_session_expires_after_30_days_without_use(client, agent, idle_days, expected_status):
    token = await create_token(agent.account_id, last_used_at=get_time_from_now(days=-idle_days))

    response = await client.get("/agents/me", headers=build_auth_headers(token))

    assert response.status_code == expected_status


async def test_use_extends_the_session(client, agent, time_machine):
    headers = build_auth_headers(
        await create_token(agent.account_id, last_used_at=get_time_from_now(days=-29))
    )
    await client.get("/agents/me", headers=headers)
    time_machine.move_to(get_time_from_now(days=29))

    response = await client.get("/agents/me", headers=headers)

    assert response.status_code == 200


async def test_authenticating_a_recently_used_session_runs_one_statement(agent):
    token = await create_token(agent.account_id, last_used_at=get_time_from_now(minutes=-1))
    executions = []

    async with open_db_session() as db_session:
        event.listen(db_session.sync_session, "do_orm_execute", lambda state: executions.append(state))
        caller = await authenticate_token(db_session, token)

    assert caller.agent.id == agent.id
    assert len(executions) == 1


async def test_session_list_names_devices_and_marks_the_current_one(client, agent, agent_client):
    await client.post(
        "/auth/session", json={"email": agent.email, "password": PASSWORD, "deviceName": "Pixel 9"}
    )

    response = await agent_client.get("/auth/sessions")

    devices = [(item["deviceName"], item["isCurrent"]) for item in response.json()["items"]]
    assert devices == [("Pixel 9", False), (None, True)]


async def test_cleanup_job_deletes_only_expired_sessions(agent):
    expired_session = await create_session(agent.account_id, last_used_at=get_time_from_now(days=-30))
    valid_session = await create_session(agent.account_id, last_used_at=get_time_from_now(days=-29))

    await delete_expired_sessions()

    assert await reload_row(expired_session) is None
    assert await reload_row(valid_session) is not None
