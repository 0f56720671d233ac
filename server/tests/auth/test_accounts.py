import asyncio
from uuid import uuid4

import pytest

from doorfolio.auth.accounts import confirm_password
from doorfolio.database import open_db_session
from doorfolio.errors import UnauthenticatedError
from tests.factories.accounts import PASSWORD, build_auth_headers, create_account

CREDENTIALS = {"email": "aino@example.com", "password": PASSWORD}


async def test_create_account_returns_a_working_token(client):
    response = await client.post("/auth/accounts", json=CREDENTIALS)

    sessions_response = await client.get(
        "/auth/sessions", headers=build_auth_headers(response.json()["token"])
    )
    assert response.status_code == 201
    assert sessions_response.status_code == 200


async def test_create_account_returns_409_for_another_spelling_of_a_taken_email(client):
    await create_account(email="aino@example.com")

    response = await client.post("/auth/accounts", json=CREDENTIALS | {"email": " Aino@Example.COM "})

    assert response.status_code == 409
    assert response.json()["code"] == "email_taken"


async def test_concurrent_requests_create_one_account(client):
    responses = await asyncio.gather(*(client.post("/auth/accounts", json=CREDENTIALS) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("password", ["x" * 9, "x" * 129])
async def test_create_account_refuses_a_password_of_invalid_length_without_echoing_it(client, password):
    response = await client.post("/auth/accounts", json=CREDENTIALS | {"password": password})

    assert list(response.json()["fieldErrors"]) == ["password"]
    assert password not in response.text


async def test_sign_in_ignores_case_and_spaces_in_the_email(client):
    account = await create_account(email="aino@example.com")

    response = await client.post("/auth/session", json=CREDENTIALS | {"email": "AINO@example.com "})

    assert response.status_code == 201
    assert response.json()["accountId"] == str(account.id)


async def test_sign_in_responds_identically_to_a_wrong_password_and_an_unknown_email(client):
    await create_account(email="aino@example.com")

    wrong_password_response = await client.post("/auth/session", json=CREDENTIALS | {"password": "wrong"})
    unknown_email_response = await client.post(
        "/auth/session", json=CREDENTIALS | {"email": "no@example.com"}
    )

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()
    assert wrong_password_response.json()["code"] == "invalid_credentials"


async def test_password_confirmation_is_401_for_an_account_deleted_after_authentication():
    async with open_db_session() as db_session:
        with pytest.raises(UnauthenticatedError):
            await confirm_password(db_session, uuid4(), PASSWORD)
