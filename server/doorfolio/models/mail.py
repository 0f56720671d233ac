from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey


class QueuedMail(Base):
    """A mail that the relay has not accepted yet. Delivery deletes it, because `body` can hold a secret."""

    __tablename__ = "mail_outbox"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime] = mapped_column(index=True)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
