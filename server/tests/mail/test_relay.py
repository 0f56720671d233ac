import ssl
from smtplib import SMTPAuthenticationError
from uuid import uuid4

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.mail_sink import MailRecorder
from doorfolio.clock import get_current_time
from doorfolio.mail.relay import send_to_relay
from doorfolio.models.mail import QueuedMail
from tests.support.live_server import find_free_port

MAIL = QueuedMail(
    id=uuid4(), recipient="aino@example.com", subject="Subject", body="Body", created_at=get_current_time()
)


def authenticate_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"doorfolio", b"relay password"), handled=False)


@pytest.fixture
def tls_relay(override_settings, monkeypatch, tmp_path):
    """A relay that requires STARTTLS and a login, with a certificate that this process trusts."""
    certificate_authority = trustme.CA()
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)

    controller = Controller(
        MailRecorder(),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    )
    override_settings(
        smtp_port=controller.port,
        smtp_starttls=True,
        smtp_username="doorfolio",
        smtp_password=SecretStr("relay password"),
    )
    controller.start()
    yield controller.handler
    controller.stop()


def test_mail_is_sent_after_starttls_and_login(tls_relay):
    send_to_relay(MAIL)

    assert [mail.to for mail in tls_relay.messages] == [MAIL.recipient]


def test_wrong_password_fails_the_delivery(tls_relay, override_settings):
    override_settings(smtp_password=SecretStr("wrong password"))

    with pytest.raises(SMTPAuthenticationError):
        send_to_relay(MAIL)


def test_untrusted_certificate_fails_the_delivery(tls_relay, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_to_relay(MAIL)
