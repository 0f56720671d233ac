from doorfolio.models.mail import QueuedMail
from tests.factories.accounts import (
    PASSWORD,
    PAYOUT_ACCOUNT,
    REGISTRATION,
    build_auth_headers,
    create_account,
    create_agent,
    create_token,
)
from tests.factories.rows import select_rows


async def test_registration_sends_a_confirmation(client, mailbox):
    account = await create_account()

    await client.post(
        "/agents", json=REGISTRATION, headers=build_auth_headers(await create_token(account.id))
    )

    assert [(mail.to, mail.subject) for mail in mailbox] == [(account.email, "We received your application")]


async def test_rejection_mail_gives_the_reason(operations_client, mailbox):
    agent = await create_agent(status="applied")

    await operations_client.patch(
        f"/operations/agents/{agent.id}", json={"status": "rejected", "rejectionReason": "Licence expired"}
    )

    [mail] = mailbox
    assert mail.to == agent.email
    assert "Licence expired" in mail.body


async def test_payout_account_mail_shows_only_the_end_of_the_iban(agent_client, mailbox):
    await agent_client.patch("/agents/me", json=PAYOUT_ACCOUNT | {"currentPassword": PASSWORD})

    [mail] = mailbox
    assert "ending in 3456" in mail.body
    assert "NL92" not in mail.body


async def test_saving_the_same_payout_account_sends_no_second_mail(agent_client, mailbox):
    await agent_client.patch("/agents/me", json=PAYOUT_ACCOUNT | {"currentPassword": PASSWORD})

    await agent_client.patch("/agents/me", json=PAYOUT_ACCOUNT | {"currentPassword": PASSWORD})

    assert len(mailbox) == 1


async def test_status_change_succeeds_and_keeps_its_mail_while_the_relay_is_down(operations_client):
    agent = await create_agent(status="applied")

    response = await operations_client.patch(f"/operations/agents/{agent.id}", json={"status": "evaluating"})

    assert response.status_code == 200
    assert [mail.recipient for mail in await select_rows(QueuedMail)] == [agent.email]
