from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Computed, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type

MIN_DURATION_MIN = 15
MAX_DURATION_MIN = 120


class VisitStatus(StrEnum):
    SCHEDULED = auto()
    DONE = auto()
    NO_SHOW = auto()
    CANCELLED = auto()


class VisitOutcome(StrEnum):
    INTERESTED = auto()
    NOT_INTERESTED = auto()
    APPLICATION = auto()


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (
        CheckConstraint(
            f"duration_min BETWEEN {MIN_DURATION_MIN} AND {MAX_DURATION_MIN}", name="duration_range"
        ),
        CheckConstraint("(status = 'done') = (outcome IS NOT NULL)", name="done_has_outcome"),
        ExcludeConstraint(
            ("agent_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("status IN ('scheduled', 'done')"),
            name="ex_visits_agent_overlap",
        ),
        Index(None, "agent_id", "start", "id"),
        Index(None, "property_id", "start", "id"),
        Index(None, "start", "id"),
        Index(None, "outcome", "start", "id", postgresql_where=text("outcome IS NOT NULL")),
    )
    # Makes an UPDATE return the recomputed `end`.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[UuidPrimaryKey]
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"))
    start: Mapped[datetime]
    duration_min: Mapped[int]
    # A generated column must be immutable, which addition is only on a timestamp without time zone.
    end: Mapped[datetime] = mapped_column(
        Computed(
            "timezone('UTC', timezone('UTC', start) + make_interval(mins => duration_min))", persisted=True
        )
    )
    prospect_name: Mapped[str]
    prospect_phone: Mapped[str]
    notes: Mapped[str | None]
    status: Mapped[VisitStatus] = mapped_column(
        build_enum_type(VisitStatus, "visit_status"), default=VisitStatus.SCHEDULED
    )
    outcome: Mapped[VisitOutcome | None] = mapped_column(build_enum_type(VisitOutcome, "visit_outcome"))
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[CreationTime]

    @classmethod
    def ends_after(cls, time: datetime) -> ColumnElement[bool]:
        """Build the condition `end > time`, with the implied bound on `start` that the indexes need."""
        return (cls.end > time) & (cls.start > time - timedelta(minutes=MAX_DURATION_MIN))


class DeletedVisit(Base):
    """A tombstone, which keeps a replayed create request from restoring a deleted visit."""

    __tablename__ = "deleted_visits"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("agents.id"), primary_key=True)
    visit_id: Mapped[UUID] = mapped_column(primary_key=True)
