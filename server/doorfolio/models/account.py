from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]


class AccountSession(Base):
    """One signed-in device. Deleting the row invalidates its token."""

    __tablename__ = "sessions"
    __table_args__ = (Index(None, "account_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    device_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime] = mapped_column(index=True)


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
