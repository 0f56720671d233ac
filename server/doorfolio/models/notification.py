from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type

# A literal, because the cached plan of a prepared statement cannot match a partial index to a parameter.
IS_VISIT_REMINDER = text("kind = 'visit_reminder'")


class NotificationKind(StrEnum):
    VISIT_REMINDER = auto()
    VISITS_CANCELLED = auto()
    ASSIGNMENT_MARKETING = auto()
    ASSIGNMENT_LEASED = auto()
    ASSIGNMENT_ENDED = auto()
    PAYOUT_APPROVED = auto()
    PAYOUT_PAID = auto()


class Notification(Base):
    """The values from which the app words a notification. They never include a code or a phone number."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "agent_id", "created_at", "id"),
        Index("ix_notifications_unread_agent_id", "agent_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "uq_notifications_reminder_start_visit_id",
            "start",
            "visit_id",
            unique=True,
            postgresql_where=IS_VISIT_REMINDER,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind] = mapped_column(build_enum_type(NotificationKind, "notification_kind"))
    created_at: Mapped[CreationTime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]

    # A snapshot of the subject. It has no foreign keys, because the history outlives a deleted visit.
    property_id: Mapped[UUID | None]
    address_line: Mapped[str | None]
    visit_id: Mapped[UUID | None]
    start: Mapped[datetime | None]
    prospect_names: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1), default=list)
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    period: Mapped[str | None]
