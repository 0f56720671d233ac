import pytest

from tests.factories.accounts import PASSWORD, PAYOUT_ACCOUNT, create_agent, create_auth_headers
from tests.factories.rows import reload_row


async def test_update_changes_only_the_given_fields(agent_client):
    original_agent = (await agent_client.get("/agents/me")).json()

    await agent_client.patch("/agents/me", json={"phone": "+44 (0)20 7946 0123"})

    assert (await agent_client.get("/agents/me")).json() == original_agent | {"phone": "+442079460123"}


@pytest.mark.parametrize("value", [None, ""])
async def test_public_email_can_be_cleared(client, value):
    agent = await create_agent(public_email="aino@example.com")

    await client.patch("/agents/me", json={"publicEmail": value}, headers=await create_auth_headers(agent))

    assert (await reload_row(agent)).public_email is None


async def test_omitted_notification_preferences_keep_their_values(agent_client):
    response = await agent_client.patch("/agents/me", json={"notificationPreferences": {"payouts": False}})

    assert response.json()["notificationPreferences"] == {
        "visitReminders": True,
        "reminderLeadMinutes": 30,
        "propertyUpdates": True,
        "payouts": False,
    }


async def test_suspended_agent_can_update_the_profile(client):
    headers = await create_auth_headers(await create_agent(status="suspended"))

    response = await client.patch("/agents/me", json={"phone": "+12025550143"}, headers=headers)

    assert response.status_code == 200


async def test_payout_account_is_saved_with_the_current_password(agent_client, agent):
    response = await agent_client.patch("/agents/me", json=PAYOUT_ACCOUNT | {"currentPassword": PASSWORD})

    assert response.json()["hasPayoutAccount"] is True
    assert (await reload_row(agent)).iban == "NL92TEST0000123456"


@pytest.mark.parametrize("password_field", [{}, {"currentPassword": "wrong password"}])
async def test_payout_account_is_refused_without_the_current_password(agent_client, agent, password_field):
    response = await agent_client.patch("/agents/me", json=PAYOUT_ACCOUNT | password_field)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_password")
    assert (await reload_row(agent)).iban is None


@pytest.mark.parametrize(
    ("field", "value"), [("iban", "NL92TEST0000123457"), ("phone", None), ("status", "active")]
)
async def test_update_names_the_invalid_field(agent_client, field, value):
    response = await agent_client.patch("/agents/me", json={field: value, "currentPassword": PASSWORD})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]
