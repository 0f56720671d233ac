from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from doorfolio.clock import get_current_time
from doorfolio.models.agent import Agent
from doorfolio.models.base import Base, CreationTime, UuidPrimaryKey, build_enum_type
from doorfolio.text import build_city_key

PHOTO_LIMIT = 30

# A literal, because the cached plan of a prepared statement cannot match a partial index to a parameter.
IS_AVAILABLE = text("status = 'available'")
IS_NOT_OFFLINE = text("status <> 'offline'")


class PropertyStatus(StrEnum):
    AVAILABLE = auto()
    RESERVED = auto()
    MARKETING = auto()
    LEASED = auto()
    OFFLINE = auto()


class Property(Base):
    __tablename__ = "properties"
    __table_args__ = (
        CheckConstraint(
            "(status IN ('available', 'offline')) = (assigned_agent_id IS NULL)", name="status_matches_agent"
        ),
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates_range"),
        CheckConstraint("rooms >= 0 AND area_sqm > 0", name="size_range"),
        CheckConstraint("rent > 0 AND deposit >= 0", name="amounts_range"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_format"),
        CheckConstraint(f"cardinality(photo_ids) <= {PHOTO_LIMIT}", name="photo_limit"),
        Index(None, "city_key", "published_at", "id", postgresql_where=IS_AVAILABLE),
        Index(None, "city_key", "rent", "id", postgresql_where=IS_AVAILABLE),
        Index(None, "city_key", "district_key", "published_at", "id", postgresql_where=IS_AVAILABLE),
        Index(None, "city_key", "rooms", "rent", "id", postgresql_where=IS_AVAILABLE),
        Index(None, "city_key", "currency", postgresql_where=IS_AVAILABLE),
        # Covers the Portfolio's count and filter options, which then read no table rows.
        Index(
            None,
            "city_key",
            "district_key",
            "rooms",
            "rent",
            postgresql_include=["district", "currency"],
            postgresql_where=IS_AVAILABLE,
        ),
        Index("ix_properties_served_city_key", "city_key", postgresql_where=IS_NOT_OFFLINE),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    address_line: Mapped[str]
    district: Mapped[str]
    district_key: Mapped[str]
    city: Mapped[str]
    city_key: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    rooms: Mapped[int]
    area_sqm: Mapped[float]
    rent: Mapped[Decimal]
    deposit: Mapped[Decimal]
    currency: Mapped[str]
    # In display order. An array instead of a table keeps a page of properties to one query.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid, dimensions=1), default=list)
    amenities: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1), default=list)
    description: Mapped[str]
    availability_notes: Mapped[str | None]
    status: Mapped[PropertyStatus] = mapped_column(build_enum_type(PropertyStatus, "property_status"))
    assigned_agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("agents.id"), index=True)
    lock_id: Mapped[str | None]
    lock_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # Reset whenever the property becomes available, so that a relisted property sorts as new.
    published_at: Mapped[CreationTime]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)

    assigned_agent: Mapped[Agent | None] = relationship(lazy="raise")

    @validates("city")
    def update_city_key(self, _attribute_name: str, city: str) -> str:
        self.city_key = build_city_key(city)
        return city

    @validates("district")
    def update_district_key(self, _attribute_name: str, district: str) -> str:
        self.district_key = build_city_key(district)
        return district
