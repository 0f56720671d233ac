from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from doorfolio.models.agent import Agent
from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type
from doorfolio.models.property import Property

# The number of assignments that are not ended which one agent can hold.
ASSIGNMENT_LIMIT = 30

RATE_TYPE = Numeric(5, 4)


class AssignmentState(StrEnum):
    RESERVED = auto()
    MARKETING = auto()
    LEASED = auto()
    ENDED = auto()


# The states in which the property has no tenant, so that it can have visits and access codes.
VISITABLE_STATES = (AssignmentState.RESERVED, AssignmentState.MARKETING)
IS_VISITABLE = text("state IN ('reserved', 'marketing')")


class Lease(Base):
    """The terms at confirmation. Later changes to the property or the configured rates leave them intact."""

    __tablename__ = "leases"
    __table_args__ = (
        # Equal dates mean that the lease was ended before it started.
        CheckConstraint("start_date <= end_date", name="dates_ordered"),
        CheckConstraint("monthly_rent > 0", name="monthly_rent_positive"),
        CheckConstraint("signing_rate BETWEEN 0 AND 1 AND monthly_rate BETWEEN 0 AND 1", name="rates_range"),
        CheckConstraint(
            "next_due_date >= start_date AND next_due_date < end_date", name="next_due_date_within_lease"
        ),
    )

    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id"), primary_key=True)
    signed_date: Mapped[date]
    start_date: Mapped[date]
    end_date: Mapped[date]
    monthly_rent: Mapped[Decimal]
    currency: Mapped[str]
    signing_rate: Mapped[Decimal] = mapped_column(RATE_TYPE)
    monthly_rate: Mapped[Decimal] = mapped_column(RATE_TYPE)
    # The start of the first lease month that has no payout line; NULL when every month has one.
    next_due_date: Mapped[date | None] = mapped_column(index=True)

    assignment: Mapped["Assignment"] = relationship(
        lazy="raise_on_sql", innerjoin=True, back_populates="lease"
    )


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        CheckConstraint("(state = 'ended') = (ended_at IS NOT NULL)", name="ended_has_time"),
        Index(
            "uq_assignments_active_property_id",
            "property_id",
            unique=True,
            postgresql_where=text("state <> 'ended'"),
        ),
        Index(None, "agent_id", "reserved_at", "id"),
        Index(None, "property_id", "reserved_at", "id"),
        Index(None, "state", "reserved_at", "id"),
        Index(None, "reserved_at", "id"),
        Index("ix_assignments_visitable_reserved_at_id", "reserved_at", "id", postgresql_where=IS_VISITABLE),
    )

    id: Mapped[UuidPrimaryKey]
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    state: Mapped[AssignmentState] = mapped_column(build_enum_type(AssignmentState, "assignment_state"))
    reserved_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]

    property: Mapped[Property] = relationship(lazy="raise", innerjoin=True)
    agent: Mapped[Agent] = relationship(lazy="raise", innerjoin=True)
    lease: Mapped[Lease | None] = relationship(lazy="raise", back_populates="assignment")
