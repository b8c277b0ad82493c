"""Writes of many rows in one statement. The ORM builds an object and a statement for each row."""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, TableValuedAlias, cast, func, insert, literal, update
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
        source = _build_source_table(table, rows).select()
        await session.exec(insert(table).from_select(list(rows[0]), source, include_defaults=False))


async def flush_rows(session: AsyncSession, rows: Sequence[SQLModel]) -> None:
    """Write the modified columns of `rows`, which must be locked and have the primary key `id`."""
    if not rows:
        return
    table = type(rows[0])
    columns = class_mapper(table).columns
    unmodified_names = set.intersection(*(instance_state(row).unmodified for row in rows))
    names = sorted(set(columns.keys()) - unmodified_names)
    if not names:
        return
    values = [{name: getattr(row, name) for name in ("id", *names)} for row in rows]
    # This precedes the statement, whose autoflush would otherwise write each row.
    for row, row_values in zip(rows, values, strict=True):
        for name in names:
            set_committed_value(row, name, row_values[name])
    source = _build_source_table(table, values)
    await session.exec(
        update(table)
        .where(columns.id == source.c.id)
        .values({name: source.c[name] for name in names})
        .execution_options(synchronize_session=False)
    )


def _build_source_table(table: type[SQLModel], rows: Sequence[ColumnValues]) -> TableValuedAlias:
    """Bind one array per column, so that the parameter count is independent of the row count."""
    arrays = []
    for name in rows[0]:
        array_type = ARRAY(class_mapper(table).columns[name].type, dimensions=1)
        arrays.append(cast(literal([row[name] for row in rows], array_type), array_type))
    return func.unnest(*arrays).table_valued(*rows[0]).render_derived()
