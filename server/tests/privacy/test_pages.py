from tests.factories.accounts import PASSWORD, create_account
from tests.factories.rows import reload_row


async def test_privacy_page_gives_the_operations_contact(client):
    response = await client.get("/privacy")

    assert "<h1>Privacy notice</h1>" in response.text
    assert "mailto:operations@example.com" in response.text


async def test_deletion_page_says_what_stays(client):
    response = await client.get("/delete-account")

    assert "Leases and payouts stay on record" in response.text


async def test_deletion_form_deletes_the_account(client):
    account = await create_account()

    response = await client.post(
        "/delete-account", data={"email": account.email.upper(), "password": PASSWORD}
    )

    assert "Your account is deleted" in response.text
    assert await reload_row(account) is None


async def test_deletion_is_confirmed_by_mail(client, mailbox):
    account = await create_account()

    await client.post("/delete-account", data={"email": account.email, "password": PASSWORD})

    assert [(mail.to, mail.subject) for mail in mailbox] == [
        (account.email, "Your Doorfolio account was deleted")
    ]


async def test_deletion_form_refuses_a_wrong_password(client):
    account = await create_account()

    response = await client.post("/delete-account", data={"email": account.email, "password": "wrong"})

    assert "don't match an account" in response.text
    assert await reload_row(account) is not None


async def test_deletion_form_keeps_the_typed_email_as_text(client):
    response = await client.post("/delete-account", data={"email": '"><script>', "password": "wrong"})

    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


async def test_deletion_form_is_rate_limited(client, override_settings):
    override_settings(auth_requests_per_minute=1)
    account = await create_account()
    await client.post("/delete-account", data={"email": account.email, "password": "wrong"})

    response = await client.post("/delete-account", data={"email": account.email, "password": PASSWORD})

    assert response.status_code == 429
    assert "Too many attempts" in response.text
