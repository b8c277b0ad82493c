"""Writes of many rows in one statement. The ORM builds an object and a statement for each row."""

from collections.abc import Mapping, Sequence
from enum import Enum
from itertools import product

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, cast, column, func, insert, literal, types, update
from sqlalchemy.orm import class_mapper
from sqlalchemy.orm.attributes import instance_state, set_committed_value
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

ColumnValues = Mapping[str, object]


async def insert_rows(
    session: AsyncSession, table: type[SQLModel], rows: Sequence[ColumnValues]
) -> None:
    """All `rows` must have the same keys. Column defaults are not applied."""
    if rows:
        source = build_source_table(table, rows).select()
        await session.exec(insert(table).from_select(list(rows[0]), source, include_defaults=False))


async def flush_rows(session: AsyncSession, rows: Sequence[SQLModel]) -> None:
    """Write the modified columns of `rows`, which must be locked and have the primary key `id`.

    Other modified rows of `session` stay unflushed.
    """
    if not rows:
        return
    table = type(rows[0])
    columns = class_mapper(table).columns
    unmodified_names = set(columns.keys())
    for row in rows:
        unmodified_names = instance_state(row).unmodified_intersection(unmodified_names)
    names = sorted(set(columns.keys()) - unmodified_names)
    if not names:
        return
    values = [{name: getattr(row, name) for name in ("id", *names)} for row in rows]
    source = build_source_table(table, values)
    with session.no_autoflush:
        await session.exec(
            update(table)
            .where(columns.id == source.c.id)
            .values({name: source.c[name] for name in names})
            .execution_options(synchronize_session=False)
        )
    for row, row_values in zip(rows, values, strict=True):
        for name in names:
            set_committed_value(row, name, row_values[name])


def build_source_table(table: type[SQLModel], rows: Sequence[ColumnValues]) -> TableValuedAlias:
    """Bind `rows` as one JSON document, because psycopg escapes array elements in Python."""
    columns = [column(name, class_mapper(table).columns[name].type) for name in rows[0]]
    # An enum column stores the member's name, whereas JSON would have its value.
    enum_names = [source.name for source in columns if isinstance(source.type, types.Enum)]
    records = [dict(row) for row in rows]
    for record, name in product(records, enum_names):
        if isinstance(value := record[name], Enum):
            record[name] = value.name
    document = cast(literal(to_json(records).decode()), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)
