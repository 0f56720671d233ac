from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey


class Diagnostic(Base):
    __tablename__ = "diagnostics"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "agent_id", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # NULL for a failure reported before registration.
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("agents.id", ondelete="CASCADE"))
    kind: Mapped[str]
    message: Mapped[str]
    app_version: Mapped[str]
    platform: Mapped[str]
    created_at: Mapped[CreationTime]


class UsageEvent(Base):
    __tablename__ = "usage_events"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    occurred_at: Mapped[datetime]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
