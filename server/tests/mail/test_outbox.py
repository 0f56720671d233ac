import asyncio
from contextlib import suppress

import pytest
from aiosmtpd.controller import Controller

from dev.mail_sink import MailRecorder, ReceivedMail
from doorfolio.database import get_engine, open_db_session
from doorfolio.mail.service import claim_due_mail, delete_expired_mail, queue_mail, send_queued_mail
from doorfolio.models.mail import QueuedMail
from tests.factories.accounts import REGISTRATION, build_auth_headers, create_account, create_token
from tests.factories.rows import select_rows
from tests.factories.visits import get_time_from_now
from tests.support.live_server import find_free_port

RECIPIENT = "aino@example.com"
UNKNOWN_RECIPIENT = "unknown@example.com"


class RelayHandler(MailRecorder):
    is_available = True

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        envelope.mail_from = address
        return "250 OK" if self.is_available else "421 Service not available"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_RECIPIENT:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture
def relay(override_settings):
    controller = Controller(
        RelayHandler(), hostname="127.0.0.1", port=find_free_port(), enable_SMTPUTF8=False
    )
    controller.start()
    override_settings(smtp_port=controller.port)
    yield controller.handler
    controller.stop()


@pytest.fixture
async def unanswered_connections(override_settings, monkeypatch):
    """A queue of the connections to a relay that accepts them and never replies."""
    connections = asyncio.Queue()
    port = find_free_port()
    server = await asyncio.start_server(
        lambda reader, writer: connections.put_nowait(writer), "127.0.0.1", port
    )
    override_settings(smtp_port=port)
    monkeypatch.setenv("SMTP_PORT", str(port))
    yield connections
    server.close()


async def commit_mail(recipient=RECIPIENT, subject="Subject", body="Body\n"):
    async with open_db_session() as db_session:
        await queue_mail(db_session, recipient, subject, body)


async def test_relay_receives_non_ascii_text_unchanged(relay):
    await commit_mail(subject="Hyvää päivää", body="Hei Väinö,\n\n.\n€32.13\n")

    await send_queued_mail()

    assert relay.messages == [
        ReceivedMail(to=RECIPIENT, subject="Hyvää päivää", body="Hei Väinö,\n\n.\n€32.13\n")
    ]


async def test_non_ascii_domain_is_sent_as_punycode(relay):
    await commit_mail("aino@välitys.example.com")

    await send_queued_mail()

    assert [mail.to for mail in relay.messages] == ["aino@xn--vlitys-bua.example.com"]


async def test_sent_mail_is_deleted(relay):
    await commit_mail()

    await send_queued_mail()

    assert await select_rows(QueuedMail) == []


async def test_mail_of_a_rolled_back_transaction_is_not_sent(relay):
    with suppress(RuntimeError):
        async with open_db_session() as db_session:
            await queue_mail(db_session, RECIPIENT, "Subject", "Body")
            raise RuntimeError

    await send_queued_mail()

    assert relay.messages == []


async def test_concurrent_runs_send_each_mail_once(relay):
    subjects = [f"Subject {index}" for index in range(6)]
    for subject in subjects:
        await commit_mail(subject=subject)

    await asyncio.gather(send_queued_mail(), send_queued_mail())

    assert sorted(mail.subject for mail in relay.messages) == subjects


async def test_mail_is_sent_after_a_relay_outage(relay, time_machine):
    await commit_mail()
    relay.is_available = False
    await send_queued_mail()
    relay.is_available = True
    time_machine.move_to(get_time_from_now(minutes=1))

    await send_queued_mail()

    assert [mail.to for mail in relay.messages] == [RECIPIENT]


async def test_mail_claimed_by_a_terminated_worker_is_sent_after_the_claim_timeout(relay, time_machine):
    await commit_mail()
    await claim_due_mail()
    time_machine.move_to(get_time_from_now(minutes=6))

    await send_queued_mail()

    assert [mail.to for mail in relay.messages] == [RECIPIENT]


@pytest.mark.parametrize("refused_recipient", [UNKNOWN_RECIPIENT, "väinö@example.com"])
async def test_refused_recipient_does_not_delay_later_mail(relay, refused_recipient):
    await commit_mail(refused_recipient)
    await commit_mail(RECIPIENT)

    await send_queued_mail()

    assert [mail.to for mail in relay.messages] == [RECIPIENT]


async def test_mail_stays_queued_when_the_relay_lacks_required_starttls(relay, override_settings):
    override_settings(smtp_starttls=True)
    await commit_mail()

    await send_queued_mail()

    assert relay.messages == []
    assert len(await select_rows(QueuedMail)) == 1


async def test_hanging_relay_holds_no_database_connection(unanswered_connections):
    await commit_mail()

    delivery_task = asyncio.create_task(send_queued_mail())
    relay_connection = await asyncio.wait_for(unanswered_connections.get(), timeout=60)
    checked_out_count = get_engine().pool.checkedout()
    relay_connection.close()
    await delivery_task

    assert checked_out_count == 0


async def test_mail_is_sent_once_after_a_relay_timeout(
    unanswered_connections, override_settings, request, time_machine
):
    await commit_mail()
    override_settings(smtp_timeout_seconds=0.2)
    await send_queued_mail()
    override_settings(smtp_timeout_seconds=60)
    relay = request.getfixturevalue("relay")
    time_machine.move_to(get_time_from_now(minutes=1))

    await send_queued_mail()

    assert [mail.to for mail in relay.messages] == [RECIPIENT]


async def test_request_succeeds_while_the_relay_hangs(unanswered_connections, start_server):
    server = await start_server(SMTP_TIMEOUT_SECONDS="600")
    headers = build_auth_headers(await create_token((await create_account()).id))

    async with server.build_client(headers) as client:
        response = await client.post("/agents", json=REGISTRATION)
    (await asyncio.wait_for(unanswered_connections.get(), timeout=60)).close()

    assert response.status_code == 201


@pytest.mark.parametrize(("age_days", "expected_count"), [(2, 1), (4, 0)])
async def test_undelivered_mail_is_deleted_after_three_days(time_machine, age_days, expected_count):
    await commit_mail()
    time_machine.move_to(get_time_from_now(days=age_days))

    await delete_expired_mail()

    assert len(await select_rows(QueuedMail)) == expected_count
