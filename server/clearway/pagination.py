"""Keyset pagination by time and id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from sqlalchemy.orm import Mapped
from sqlmodel import tuple_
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
) -> tuple[list[ItemT], str | None]:
    """Return the rows after `query.cursor`, and the cursor of the next page if there is one."""
    sort_key = tuple_(time_column, id_column)
    if query.cursor:
        cursor_key = _decode_cursor(query.cursor)
        is_after_cursor = sort_key < cursor_key if is_descending else sort_key > cursor_key
        statement = statement.where(is_after_cursor)
    ordering = [column.desc() if is_descending else column for column in sort_key]
    rows = list(await session.exec(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    last_time, last_id = (getattr(rows[query.limit - 1], column.name) for column in sort_key)
    return rows[: query.limit], encode_cursor(last_time, last_id)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((time, row_id))).decode()


def _decode_cursor(cursor: str) -> tuple[UtcTime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        detail = f"cursor={cursor!r} is malformed"
        raise create_field_error("cursor", "invalidCursor", detail) from error
