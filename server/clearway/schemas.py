"""Base class of the API's request and response schemas."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# The validation context of a value that was validated before it was stored.
STORED_VALUE_CONTEXT = object()


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
