"""Field types that accept the spellings in which publishers deviate from the standards."""

import re
from functools import lru_cache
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
JsonObject = dict[str, Any]

# Three digits after the comma are excluded, because "1,500" may be 1.5 or 1500.
DECIMAL_COMMA_NUMBER = re.compile(r"-?\d+,(?:\d{1,2}|\d{4,})")
SEPARATORS = re.compile(r"[\s_-]+")
LANGUAGE_TAG = re.compile(r"(?P<language>[A-Z]{2})(?:_.*)?")
DEFAULT_LANGUAGE = "en"


@lru_cache(maxsize=256)
def normalize_key(key: str) -> str:
    """Return one spelling for `siteURL`, `siteUrl` and `site_url`."""
    return SEPARATORS.sub("", key).lower()


def wrap_in_list(value: object) -> list[Any]:
    return value if isinstance(value, list) else [value]


def get_object(parent: JsonObject, key: str) -> JsonObject:
    value = parent.get(key)
    return value if isinstance(value, dict) else {}


def read_texts(value: object) -> list[str]:
    """Return the non-blank texts of a string, number or `{"text": …}`, or of a list of them."""
    items = (item.get("text") if isinstance(item, dict) else item for item in wrap_in_list(value))
    texts = (
        convert_to_plain_text(str(item)) for item in items if isinstance(item, str | int | float)
    )
    return [text for text in texts if text]


def list_languages(value: object) -> list[str]:
    """Return the two-letter language code of each `{"text": …, "lang": …}` in `value`."""
    languages = (_read_language(item) for item in wrap_in_list(value))
    return [language for language in languages if language]


def select_language(value: object, language: str) -> list[object]:
    """Return the items of `value` that are in `language` or have no language."""
    return [item for item in wrap_in_list(value) if _read_language(item) in (language, None)]


def select_default_language(value: object) -> list[object]:
    """Select English, or the first language if `value` has no English text."""
    languages = list_languages(value)
    is_fallback = languages and DEFAULT_LANGUAGE not in languages
    return select_language(value, languages[0] if is_fallback else DEFAULT_LANGUAGE)


def read_line(value: object) -> str:
    """Return the first text of `value` in the default language on one line, or an empty string."""
    texts = read_texts(select_default_language(value))
    return collapse_whitespace(texts[0]) if texts else ""


def read_code(value: object) -> str:
    """Return an enumerated value in the standard's spelling: "Air traffic" gives AIR_TRAFFIC."""
    return SEPARATORS.sub("_", " ".join(read_texts(value))).upper()


def _read_language(item: object) -> str | None:
    if not isinstance(item, dict) or not read_texts(item):
        return None
    match = LANGUAGE_TAG.fullmatch(read_code(item.get("lang", item.get("language"))))
    return match["language"].lower() if match else None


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


class EurocaeModel(BaseModel):
    """A published object whose keys have passed through `normalize_key`."""

    model_config = ConfigDict(
        alias_generator=normalize_key, loc_by_alias=False, allow_inf_nan=False
    )
