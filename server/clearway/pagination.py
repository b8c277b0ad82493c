"""Keyset pagination by time and id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from sqlalchemy import Tuple
from sqlalchemy.orm import Mapped
from sqlmodel import func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from clearway.errors import create_field_error
from clearway.fields import UtcTime
from clearway.schemas import ApiModel

ItemT = TypeVar("ItemT")

CURSOR_ADAPTER = TypeAdapter(tuple[UtcTime, UUID])


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=200, description="A page's `nextCursor`.")
    limit: int = Field(default=50, ge=1, le=200)


PageParameters = Annotated[PageQuery, Query()]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: SelectOfScalar[ItemT],
    query: PageQuery,
    *,
    time_column: Mapped[Any],
    id_column: Mapped[UUID],
    is_descending: bool = False,
    is_filter_in_index: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Return the rows after `query.cursor`, and the cursor of the next page if there is one.

    With `is_filter_in_index`, an index-only scan selects the ids first. A plain index scan reads
    each table row before it tests a condition on the index's included columns.
    """
    sort_key = tuple_(time_column, id_column)
    if query.cursor:
        cursor_key = _decode_cursor(query.cursor)
        is_after_cursor = sort_key < cursor_key if is_descending else sort_key > cursor_key
        statement = statement.where(is_after_cursor)
    ordering = [column.desc() if is_descending else column for column in sort_key]
    statement = statement.order_by(*ordering).limit(query.limit + 1)
    if is_filter_in_index:
        page_ids = statement.with_only_columns(id_column)
        statement = select(_get_table(statement)).where(id_column.in_(page_ids)).order_by(*ordering)
    rows = (await session.exec(statement)).all()
    return _split_page(rows, query.limit, sort_key)


async def fetch_counted_page(
    session: AsyncSession,
    statement: SelectOfScalar[ItemT],
    query: PageQuery,
    *,
    time_column: Mapped[Any],
    id_column: Mapped[UUID],
) -> tuple[list[ItemT], str | None, int | None]:
    """For the first page, also return the count of all rows, from the same index-only scan."""
    if query.cursor:
        page = await fetch_page(
            session,
            statement,
            query,
            time_column=time_column,
            id_column=id_column,
            is_filter_in_index=True,
        )
        return *page, None
    sort_key = tuple_(time_column, id_column)
    counted_ids = (
        statement.with_only_columns(id_column.label("id"), func.count().over().label("row_count"))
        .order_by(*sort_key)
        .limit(query.limit + 1)
        .subquery()
    )
    result = await session.exec(
        select(_get_table(statement), counted_ids.c.row_count)
        .join(counted_ids, counted_ids.c.id == id_column)
        .order_by(*sort_key)
    )
    counted_rows = result.all()
    page = _split_page([row for row, _ in counted_rows], query.limit, sort_key)
    return *page, counted_rows[0][1] if counted_rows else 0


def _get_table(statement: SelectOfScalar[ItemT]) -> type[ItemT]:
    table: type[ItemT] = statement.column_descriptions[0]["entity"]
    return table


def _split_page(
    rows: Sequence[ItemT], limit: int, sort_key: Tuple
) -> tuple[list[ItemT], str | None]:
    """A row beyond `limit` shows that there is a next page."""
    if len(rows) <= limit:
        return list(rows), None
    last_time, last_id = (getattr(rows[limit - 1], column.name) for column in sort_key)
    return list(rows[:limit]), encode_cursor(last_time, last_id)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[UtcTime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        detail = f"cursor={cursor!r} is malformed"
        raise create_field_error("cursor", "invalidCursor", detail) from error
