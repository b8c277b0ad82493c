"""Field types that accept the spellings in which publishers deviate from ED-269."""

import re
from typing import Annotated, Any, TypeVar

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from clearway.feeds.text import collapse_whitespace, convert_to_plain_text

Item = TypeVar("Item")

# Three digits after the comma are excluded, because "1,500" may be 1.5 or 1500.
DECIMAL_COMMA_NUMBER = re.compile(r"-?\d+,(?:\d{1,2}|\d{4,})")
SEPARATORS = re.compile(r"[\s_-]+")


def normalize_key(key: str) -> str:
    """Return one spelling for `siteURL`, `siteUrl` and `site_url`."""
    return SEPARATORS.sub("", key).lower()


def wrap_in_list(value: object) -> list[Any]:
    return value if isinstance(value, list) else [value]


def read_texts(value: object) -> list[str]:
    """Return the non-blank texts of a string, number or `{"text": …}`, or of a list of them."""
    items = (item.get("text") if isinstance(item, dict) else item for item in wrap_in_list(value))
    texts = (
        convert_to_plain_text(str(item)) for item in items if isinstance(item, str | int | float)
    )
    return [text for text in texts if text]


def read_line(value: object) -> str:
    """Return the first text of `value` on one line, or an empty string."""
    texts = read_texts(value)
    return collapse_whitespace(texts[0]) if texts else ""


def read_code(value: object) -> str:
    """Return an enumerated value in the standard's spelling: "Air traffic" gives AIR_TRAFFIC."""
    return SEPARATORS.sub("_", " ".join(read_texts(value))).upper()


def _prepare_number(value: object) -> object:
    if isinstance(value, bool):
        raise ValueError("a boolean is not a number")
    if isinstance(value, str) and DECIMAL_COMMA_NUMBER.fullmatch(value.strip()):
        return value.replace(",", ".")
    return value


def _discard_invalid_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return None


OneOrMany = Annotated[list[Item], BeforeValidator(wrap_in_list)]
Code = Annotated[Item, BeforeValidator(read_code)]
Number = Annotated[Item, BeforeValidator(_prepare_number)]
OptionalNumber = Annotated[Number[float] | None, WrapValidator(_discard_invalid_value)]


class Ed269Model(BaseModel):
    """An ED-269 object whose keys have passed through `normalize_key`."""

    model_config = ConfigDict(
        alias_generator=normalize_key, loc_by_alias=False, allow_inf_nan=False
    )
