from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorfolio.models.agent import Agent
from doorfolio.models.assignment import RATE_TYPE, Lease
from doorfolio.models.base import Base, UuidPrimaryKey, build_enum_type


class PayoutKind(StrEnum):
    SIGNING = auto()
    MONTHLY = auto()


class PayoutStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    PAID = auto()


class PayoutLine(Base):
    __tablename__ = "payout_lines"
    __table_args__ = (
        CheckConstraint("amount = round(base_rent * rate, 2)", name="amount_matches_formula"),
        CheckConstraint("period = to_char(due_date, 'YYYY-MM')", name="period_matches_due_date"),
        CheckConstraint("(status = 'paid') = (paid_at IS NOT NULL)", name="paid_has_time"),
        UniqueConstraint("assignment_id", "kind", "period"),
        Index(
            "uq_payout_lines_signing_assignment_id",
            "assignment_id",
            unique=True,
            postgresql_where=text("kind = 'signing'"),
        ),
        Index(None, "agent_id", "period", "due_date", "id"),
        Index(None, "status", "period", "due_date", "id"),
        Index(None, "period", "due_date", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("leases.assignment_id"))
    kind: Mapped[PayoutKind] = mapped_column(build_enum_type(PayoutKind, "payout_kind"))
    period: Mapped[str]
    # The day on which the line was earned: the lease's signed_date, or the start of a lease month.
    due_date: Mapped[date]
    base_rent: Mapped[Decimal]
    rate: Mapped[Decimal] = mapped_column(RATE_TYPE)
    amount: Mapped[Decimal]
    currency: Mapped[str]
    status: Mapped[PayoutStatus] = mapped_column(
        build_enum_type(PayoutStatus, "payout_status"), default=PayoutStatus.PENDING
    )
    paid_at: Mapped[datetime | None]

    agent: Mapped[Agent] = relationship(lazy="raise", innerjoin=True)
    lease: Mapped[Lease] = relationship(lazy="raise", innerjoin=True)
