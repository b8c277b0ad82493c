"""Messages to every worker, sent with NOTIFY when the transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import JSON, cast, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

BROADCAST_CHANNEL = "broadcasts"
# An id with a user id takes 78 bytes of JSON, and PostgreSQL refuses a payload of 8000 bytes.
MAX_IDS_PER_BROADCAST = 100


def split_ids(ids: Iterable[UUID]) -> list[list[UUID]]:
    """Split `ids` into batches that each fit in one broadcast."""
    id_list = list(ids)
    start_indexes = range(0, len(id_list), MAX_IDS_PER_BROADCAST)
    return [id_list[index : index + MAX_IDS_PER_BROADCAST] for index in start_indexes]


async def publish_broadcasts(session: AsyncSession, broadcasts: Iterable[BaseModel]) -> None:
    payloads = [broadcast.model_dump_json() for broadcast in broadcasts]
    # psycopg would escape each quote of an array element in Python.
    payload = func.json_array_elements_text(cast(payloads, JSON)).column_valued()
    await session.exec(select(func.pg_notify(BROADCAST_CHANNEL, payload)))
