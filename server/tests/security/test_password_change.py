from tests.factories.accounts import PASSWORD, create_auth_headers
from tests.support.auth import NEW_PASSWORD, request_reset_code, reset_password, sign_in

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


async def test_new_password_signs_in(client, agent, agent_client):
    await agent_client.put("/auth/password", json=PASSWORD_CHANGE)

    assert (await sign_in(client, agent.account, NEW_PASSWORD)).status_code == 201


async def test_wrong_current_password_returns_403(agent_client):
    response = await agent_client.put("/auth/password", json=PASSWORD_CHANGE | {"currentPassword": "wrong"})

    assert (response.status_code, response.json()["code"]) == (403, "invalid_password")


async def test_change_ends_every_session_except_the_callers(client, agent, agent_client):
    other_headers = await create_auth_headers(agent)

    await agent_client.put("/auth/password", json=PASSWORD_CHANGE)

    assert (await agent_client.get("/agents/me")).status_code == 200
    assert (await client.get("/agents/me", headers=other_headers)).status_code == 401


async def test_change_invalidates_a_pending_reset_code(client, agent, agent_client, mailbox):
    reset_code = await request_reset_code(client, agent.email, mailbox)

    await agent_client.put("/auth/password", json=PASSWORD_CHANGE)

    assert (await reset_password(client, agent.email, reset_code)).status_code == 422


async def test_change_sends_a_notice(agent, agent_client, mailbox):
    await agent_client.put("/auth/password", json=PASSWORD_CHANGE)

    assert [(mail.to, mail.subject) for mail in mailbox] == [(agent.email, "Your password was changed")]
