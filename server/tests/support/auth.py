import re

from tests.factories.accounts import PASSWORD

NEW_PASSWORD = "a brand new password"


async def sign_in(client, account, password=PASSWORD):
    return await client.post("/auth/session", json={"email": account.email, "password": password})


async def request_reset_code(client, email, mailbox):
    """Request a password reset and return the code in the delivered mail."""
    (await client.post("/auth/password-reset-requests", json={"email": email})).raise_for_status()
    return re.search(r"code is (\d{6})", mailbox[-1].body)[1]


async def reset_password(client, email, code):
    return await client.post(
        "/auth/password-resets", json={"email": email, "code": code, "newPassword": NEW_PASSWORD}
    )
