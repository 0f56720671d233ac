"""The client of the operator's SMTP relay. Blocking: call it from a thread."""

import smtplib
import ssl
from email.message import EmailMessage

from email_validator import validate_email

from doorfolio.config import get_settings
from doorfolio.models.mail import QueuedMail


def encode_recipient(recipient: str) -> str:
    """Convert a non-ASCII domain to Punycode, which a relay accepts without the SMTPUTF8 extension."""
    return validate_email(recipient, test_environment=True).ascii_email or recipient


def build_message(mail: QueuedMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = encode_recipient(mail.recipient)
    message["Subject"] = mail.subject
    message["Date"] = mail.created_at
    # The same on every attempt, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{mail.id}@{message['From'].addresses[0].domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="quoted-printable")
    return message


def send_to_relay(mail: QueuedMail) -> None:
    settings = get_settings()
    with smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=settings.smtp_timeout_seconds) as smtp:
        if settings.smtp_starttls:
            # Without a context, smtplib does not verify the certificate.
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(build_message(mail, settings.mail_from))
