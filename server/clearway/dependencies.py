"""Values that live as long as a request."""

from collections.abc import AsyncIterator
from datetime import date, datetime
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from clearway.context import ContextDependency


async def _open_session(context: ContextDependency) -> AsyncIterator[AsyncSession]:
    async with context.database.create_session() as session:
        yield session


async def _get_now(context: ContextDependency) -> datetime:
    return context.gateways.clock.now()


# The function scope returns the connection to the pool before a response is streamed.
SessionDependency = Annotated[AsyncSession, Depends(_open_session, scope="function")]
NowDependency = Annotated[datetime, Depends(_get_now)]


async def _get_today(context: ContextDependency, now: NowDependency) -> date:
    return now.astimezone(context.country_config.time_zone).date()


TodayDependency = Annotated[date, Depends(_get_today)]
