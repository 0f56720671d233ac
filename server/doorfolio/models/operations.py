from datetime import datetime
from typing import Any

from sqlalchemy import JSON, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey


class ApiKey(Base):
    __tablename__ = "api_keys"
    __table_args__ = (Index(None, "name", unique=True, postgresql_where=text("revoked_at IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    revoked_at: Mapped[datetime | None]


class AuditLogEntry(Base):
    """A change made by operations. `actor` is the API key's name, or "cli"."""

    __tablename__ = "audit_log_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    actor: Mapped[str]
    action: Mapped[str]
    payload: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    created_at: Mapped[CreationTime]
