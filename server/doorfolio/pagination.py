"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from doorfolio.errors import ValidationFailedError
from doorfolio.fields import Amount, CalendarDate, Omittable, Timestamp, constrain_text
from doorfolio.schemas import CamelCaseModel, ResponseModel

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]
SelectT = TypeVar("SelectT", bound=AnySelect)
SortColumns = Sequence[InstrumentedAttribute[Any]]

# A cursor is client input, so its values get the same bounds as request fields.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    datetime: TypeAdapter(Timestamp),
    date: TypeAdapter(CalendarDate),
    Decimal: TypeAdapter(Amount),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    str: TypeAdapter(Annotated[str, constrain_text(max_length=200)]),
}


class PageQuery(CamelCaseModel):
    """Query parameters of a list route: `query: Annotated[PageQuery, Query()]`. Subclasses add filters."""

    cursor: Omittable[Annotated[str, Field(max_length=500)]] = None
    limit: int = Field(default=20, ge=1, le=200)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


RowPage = Page[dict[str, Any]]


class PageResponse(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(row: object, columns: SortColumns) -> str:
    return base64.urlsafe_b64encode(to_json([getattr(row, column.key) for column in columns])).decode()


def decode_cursor(cursor: str, columns: SortColumns) -> tuple[Any, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(columns, values, strict=True)
        )
    except (TypeError, ValueError) as error:
        raise ValidationFailedError({"cursor": "is not a nextCursor of this list"}) from error


def restrict_to_page(
    statement: SelectT, query: PageQuery, order_by: SortColumns, descending: bool
) -> SelectT:
    """Select one row more than the page holds, which shows whether a next page exists."""
    if query.cursor is not None:
        sort_key = tuple_(*order_by)
        cursor_key = decode_cursor(query.cursor, order_by)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)

    ordering = [column.desc() if descending else column.asc() for column in order_by]
    return statement.order_by(*ordering).limit(query.limit + 1)


def build_page(rows: Sequence[ItemT], query: PageQuery, order_by: SortColumns) -> Page[ItemT]:
    items = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return Page(items, encode_cursor(items[-1], order_by) if has_next_page else None)


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[ItemT],
    query: PageQuery,
    *,
    order_by: SortColumns,
    descending: bool,
) -> Page[ItemT]:
    """Run `statement` for one page. `order_by` must end in a unique column and match an index."""
    result = await db_session.scalars(restrict_to_page(statement, query, order_by, descending))
    return build_page(result.all(), query, order_by)


async def fetch_row_page(
    db_session: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    *,
    order_by: SortColumns,
    descending: bool,
) -> RowPage:
    """Like `fetch_page`, but return dicts, which cost less to load and validate than model instances."""
    connection = await db_session.connection()
    result = await connection.execute(restrict_to_page(statement, query, order_by, descending))
    column_names = list(map(str, result.keys()))
    page = build_page(result.all(), query, order_by)
    return Page([dict(zip(column_names, row, strict=True)) for row in page.items], page.next_cursor)
