"""A transactional outbox: a mail is sent only if its transaction commits, and then at least once."""

from datetime import timedelta
from smtplib import SMTPDataError, SMTPNotSupportedError, SMTPRecipientsRefused

import structlog
from anyio import CapacityLimiter, to_thread
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.clock import get_current_time
from doorfolio.database import open_db_session
from doorfolio.mail.relay import send_to_relay
from doorfolio.models.mail import QueuedMail

# If a worker dies during delivery, its mail becomes due again after this time.
CLAIM_TIMEOUT = timedelta(minutes=5)
RETRY_DELAY_STEP = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=10)
MAX_MAIL_AGE = timedelta(days=3)

# Bounds the number of threads that a hanging relay can occupy.
delivery_limiter = CapacityLimiter(2)

logger = structlog.get_logger()


async def queue_mail(db_session: AsyncSession, recipient: str, subject: str, body: str) -> None:
    """Queue a plain-text mail. A route sends it at once by depending on `send_mail_after_commit`."""
    db_session.add(QueuedMail(recipient=recipient, subject=subject, body=body))
    await db_session.flush()


async def send_queued_mail() -> None:
    """Send every due mail. No database connection is held during an SMTP call."""
    async with delivery_limiter:
        while mail := await claim_due_mail():
            try:
                await to_thread.run_sync(send_to_relay, mail)
            # smtplib raises SMTPNotSupportedError for a non-ASCII recipient if the relay lacks SMTPUTF8.
            except (SMTPRecipientsRefused, SMTPDataError, SMTPNotSupportedError) as error:
                await schedule_retry(mail, error)
            except OSError as error:
                # The relay itself failed, so the remaining mail waits for the next run.
                await schedule_retry(mail, error)
                return
            else:
                await delete_mail(mail)


async def claim_due_mail() -> QueuedMail | None:
    now = get_current_time()
    async with open_db_session() as db_session:
        mail = await db_session.scalar(
            select(QueuedMail)
            .where(QueuedMail.next_attempt_at <= now)
            .order_by(QueuedMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is not None:
            mail.attempt_count += 1
            mail.next_attempt_at = now + CLAIM_TIMEOUT
    return mail


async def schedule_retry(mail: QueuedMail, error: OSError) -> None:
    # Only the error's type is logged, because its message can quote the recipient.
    logger.warning(
        "mail_delivery_failed",
        mail_id=str(mail.id),
        attempt_count=mail.attempt_count,
        error=type(error).__name__,
    )
    next_attempt_at = get_current_time() + min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
    async with open_db_session() as db_session:
        await db_session.execute(
            update(QueuedMail).where(QueuedMail.id == mail.id).values(next_attempt_at=next_attempt_at)
        )


async def delete_mail(mail: QueuedMail) -> None:
    async with open_db_session() as db_session:
        await db_session.execute(delete(QueuedMail).where(QueuedMail.id == mail.id))


async def delete_expired_mail() -> None:
    statement = delete(QueuedMail).where(QueuedMail.created_at <= get_current_time() - MAX_MAIL_AGE)
    async with open_db_session() as db_session:
        for mail_id in await db_session.scalars(statement.returning(QueuedMail.id)):
            logger.error("mail_expired_undelivered", mail_id=str(mail_id))
