from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Dialect, Text, TypeDecorator, cast, type_coerce
from sqlalchemy.dialects.postgresql import JSONB

from clearway.schemas import STORED_VALUE_CONTEXT


class PydanticJson(TypeDecorator[object]):
    """A JSONB column of Pydantic values. Assign a new value: mutations are not tracked."""

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[Any]) -> None:
        super().__init__(none_as_null=True)
        self.adapter = adapter

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def column_expression(self, column: ColumnElement[object]) -> ColumnElement[object]:
        """Select the JSON text, which Pydantic validates without intermediate Python objects."""
        return type_coerce(cast(column, Text), self)

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        if value is None:
            return None
        return self.adapter.validate_json(value, context=STORED_VALUE_CONTEXT)
