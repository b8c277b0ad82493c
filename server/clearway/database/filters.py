from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal
from sqlalchemy.orm import Mapped


def build_in_filter(id_column: Mapped[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array, because a statement takes at most 65,535 parameters."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))
