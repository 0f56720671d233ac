from doorfolio.auth.tokens import encode_token
from tests.factories.accounts import build_auth_headers, create_session
from tests.factories.rows import reload_row
from tests.factories.visits import create_access_code, create_visit


async def test_revoked_session_is_signed_out(client, agent, agent_client):
    other_session = await create_session(agent.account_id)

    await agent_client.delete(f"/auth/sessions/{other_session.id}")

    response = await client.get("/agents/me", headers=build_auth_headers(encode_token(other_session.id)))
    assert response.status_code == 401


async def test_revoking_another_session_revokes_access_codes(agent, agent_client, assignment):
    other_session = await create_session(agent.account_id)
    access_code = await create_access_code(await create_visit(assignment))

    await agent_client.delete(f"/auth/sessions/{other_session.id}")

    assert (await reload_row(access_code)).revocation_reason == "session_ended"


async def test_signing_out_keeps_access_codes(agent_client, assignment):
    access_code = await create_access_code(await create_visit(assignment))

    await agent_client.delete("/auth/session")

    assert (await reload_row(access_code)).revoked_at is None
