from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, literal
from sqlalchemy.orm import Mapped


def build_in_filter(id_column: Mapped[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Bind `ids` as one array, because a statement takes at most 65,535 parameters."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def build_parameter_filter(id_column: Mapped[UUID], parameter_name: str) -> ColumnElement[bool]:
    """For a statement that is built once, and receives its list of ids at each execution."""
    return id_column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))
