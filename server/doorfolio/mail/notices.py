from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.config import get_settings
from doorfolio.mail.service import queue_mail


async def queue_notice(db_session: AsyncSession, recipient: str, subject: str, *paragraphs: str) -> None:
    """Queue a mail to an account holder, signed with the operations contact."""
    settings = get_settings()
    signature = f"Doorfolio operations\n{settings.operations_email}\n{settings.operations_phone}"
    await queue_mail(db_session, recipient, subject, "\n\n".join([*paragraphs, signature]))
