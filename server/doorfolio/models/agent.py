from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from doorfolio.models.account import Account
from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type
from doorfolio.text import build_city_key

MAX_REMINDER_LEAD_MINUTES = 24 * 60


class AgentStatus(StrEnum):
    APPLIED = auto()
    EVALUATING = auto()
    TRAINING = auto()
    ACTIVE = auto()
    SUSPENDED = auto()
    REJECTED = auto()


AGENT_STATUS_TYPE = build_enum_type(AgentStatus, "agent_status")


class AgentStatusChange(Base):
    __tablename__ = "agent_status_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id", ondelete="CASCADE"), index=True)
    status: Mapped[AgentStatus] = mapped_column(AGENT_STATUS_TYPE)
    changed_at: Mapped[CreationTime]


class Agent(Base):
    __tablename__ = "agents"
    __table_args__ = (
        CheckConstraint("experience_years BETWEEN 0 AND 60", name="experience_years_range"),
        CheckConstraint(
            "(status = 'rejected') = (rejection_reason IS NOT NULL)", name="rejection_has_reason"
        ),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # NULL after account deletion: the row stays for the leases, payout lines and access log that refer to it.
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
    )
    full_name: Mapped[str]
    phone: Mapped[str]
    public_email: Mapped[str | None]
    city: Mapped[str]
    city_key: Mapped[str]
    experience_years: Mapped[int]
    licence_no: Mapped[str | None]
    status: Mapped[AgentStatus] = mapped_column(AGENT_STATUS_TYPE)
    rejection_reason: Mapped[str | None]
    activation_requested_at: Mapped[datetime | None]
    payout_holder: Mapped[str | None]
    iban: Mapped[str | None]
    notify_visit_reminders: Mapped[bool] = mapped_column(default=True)
    reminder_lead_minutes: Mapped[int] = mapped_column(default=30)
    notify_property_updates: Mapped[bool] = mapped_column(default=True)
    notify_payouts: Mapped[bool] = mapped_column(default=True)
    usage_data_enabled: Mapped[bool] = mapped_column(default=True)
    # Registration requires consent, so this is also the time of consent.
    created_at: Mapped[CreationTime]

    account: Mapped[Account | None] = relationship(lazy="raise")
    status_history: Mapped[list[AgentStatusChange]] = relationship(
        lazy="raise", order_by=AgentStatusChange.id
    )

    @validates("city")
    def update_city_key(self, _attribute_name: str, city: str) -> str:
        self.city_key = build_city_key(city)
        return city

    @property
    def email(self) -> str:
        """The sign-in address. Requires `account` to be loaded."""
        if self.account is None:
            raise ValueError(f"agent_id={self.id} has no account")
        return self.account.email

    @property
    def has_payout_account(self) -> bool:
        return self.payout_holder is not None and self.iban is not None

    @property
    def notification_preferences(self) -> dict[str, bool | int]:
        return {
            "visit_reminders": self.notify_visit_reminders,
            "reminder_lead_minutes": self.reminder_lead_minutes,
            "property_updates": self.notify_property_updates,
            "payouts": self.notify_payouts,
        }
