import asyncio

import pytest

from tests.factories.accounts import REGISTRATION, build_auth_headers, create_account, create_token


@pytest.fixture
async def account():
    return await create_account()


@pytest.fixture
async def headers(account):
    return build_auth_headers(await create_token(account.id))


async def test_get_current_agent_returns_404_before_registration(client, headers):
    response = await client.get("/agents/me", headers=headers)

    assert response.status_code == 404


async def test_registration_creates_an_applied_agent(client, account, headers):
    response = await client.post("/agents", json=REGISTRATION, headers=headers)

    agent = response.json()
    assert response.status_code == 201
    assert (agent["status"], agent["authUid"], agent["email"]) == ("applied", str(account.id), account.email)
    assert [change["status"] for change in agent["statusHistory"]] == ["applied"]


async def test_get_current_agent_returns_the_registered_agent(client, headers):
    registration_response = await client.post("/agents", json=REGISTRATION, headers=headers)

    response = await client.get("/agents/me", headers=headers)

    assert response.json() == registration_response.json()


async def test_blank_licence_number_is_stored_as_null(client, headers):
    response = await client.post("/agents", json=REGISTRATION | {"licenceNo": " "}, headers=headers)

    assert response.json()["licenceNo"] is None


async def test_double_submission_creates_one_agent(client, headers):
    responses = await asyncio.gather(
        *(client.post("/agents", json=REGISTRATION, headers=headers) for _ in range(2))
    )

    assert {(response.status_code, response.json().get("code")) for response in responses} == {
        (201, None),
        (409, "agent_exists"),
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", "  "),
        ("phone", "040 123 4567"),
        ("city", None),
        ("experienceYears", -1),
        ("experienceYears", 61),
        ("experienceYears", 1.5),
        ("experienceYears", True),
        ("consent", False),
        ("status", "active"),
    ],
)
async def test_registration_names_the_invalid_field(client, headers, field, value):
    response = await client.post("/agents", json=REGISTRATION | {field: value}, headers=headers)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]
