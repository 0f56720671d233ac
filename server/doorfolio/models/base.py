from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from doorfolio.clock import get_current_time

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True), Decimal: Numeric(12, 2)},
    )


def build_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Map `enum_class` to the PostgreSQL enum type `name`, storing member values instead of member names."""
    return Enum(enum_class, name=name, values_callable=lambda members: [member.value for member in members])
