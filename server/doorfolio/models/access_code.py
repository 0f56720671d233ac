from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type


class RevocationReason(StrEnum):
    EXPIRED = auto()
    REPLACED = auto()
    ISSUANCE_FAILED = auto()
    MISSING_FROM_LOCK = auto()
    VISIT_CANCELLED = auto()
    VISIT_NO_SHOW = auto()
    VISIT_MOVED = auto()
    VISIT_DELETED = auto()
    ASSIGNMENT_CLOSED = auto()
    LOCK_CHANGED = auto()
    AGENT_SUSPENDED = auto()
    PASSWORD_CHANGED = auto()
    SESSION_ENDED = auto()
    ACCOUNT_DELETED = auto()


class AccessCode(Base):
    """One code on one lock, without its digits. Rows are never deleted: they are the access log.

    A row is pending, then issued once the lock service confirms it, then revoked. A pending row can be
    revoked too, and revocation is final.
    """

    __tablename__ = "access_codes"
    __table_args__ = (
        CheckConstraint("valid_from < valid_to", name="window_order"),
        CheckConstraint("issued_at IS NULL OR confirmed_valid_to IS NOT NULL", name="issued_is_confirmed"),
        CheckConstraint("(revoked_at IS NULL) = (revocation_reason IS NULL)", name="revocation_has_reason"),
        CheckConstraint("visit_id IS NOT NULL OR revoked_at IS NOT NULL", name="unrevoked_has_visit"),
        Index(
            "uq_access_codes_issued_visit_id",
            "visit_id",
            unique=True,
            postgresql_where=text("issued_at IS NOT NULL AND revoked_at IS NULL"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "valid_to", postgresql_where=text("revoked_at IS NULL")),
        Index(
            "ix_access_codes_lock_sync_pending",
            "created_at",
            "id",
            postgresql_where=text("lock_sync_due_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id", ondelete="SET NULL"), index=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), index=True)
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    lock_id: Mapped[str]
    lock_name: Mapped[str | None]
    idempotency_key: Mapped[UUID | None]
    is_refresh: Mapped[bool] = mapped_column(default=False)

    valid_from: Mapped[datetime]
    # `valid_to` follows the visit at once; `confirmed_valid_to` is the last value that the lock confirmed.
    valid_to: Mapped[datetime]
    confirmed_valid_to: Mapped[datetime | None]

    created_at: Mapped[CreationTime]
    issued_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    revocation_reason: Mapped[RevocationReason | None] = mapped_column(
        build_enum_type(RevocationReason, "revocation_reason")
    )

    # When to send the unconfirmed revocation or window change next. NULL if there is none.
    lock_sync_due_at: Mapped[datetime | None]
    # Increases with each change, so that a reply to an earlier change cannot confirm a later one.
    lock_sync_version: Mapped[int] = mapped_column(default=0)

    @property
    def is_pending(self) -> bool:
        return self.issued_at is None and self.revoked_at is None

    @property
    def lock_sync_pending(self) -> bool:
        return self.lock_sync_due_at is not None

    def is_working(self, now: datetime) -> bool:
        return self.issued_at is not None and self.revoked_at is None and now < self.valid_to
