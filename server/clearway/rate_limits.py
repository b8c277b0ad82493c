"""Sliding-window limits, counted from rows in PostgreSQL."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.errors import DomainError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    time_column: Mapped[datetime]


async def enforce_rate_limit(
    session: AsyncSession, limit: RateLimit, condition: ColumnElement[bool], now: datetime
) -> None:
    """Raise if the rows that match `condition` have reached `limit`.

    The caller must hold a lock that serializes the insertion of such rows.
    """
    limiting_time = await session.scalar(
        select(limit.time_column)
        .where(condition, limit.time_column > now - limit.window)
        .order_by(limit.time_column.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if limiting_time is not None:
        retry_after_s = ceil((limiting_time + limit.window - now).total_seconds())
        raise DomainError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} reached max_count={limit.max_count} in window={limit.window}",
            headers={"Retry-After": str(retry_after_s)},
        )
