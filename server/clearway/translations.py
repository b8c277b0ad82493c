"""The languages of the texts that the server writes for users."""

import tomllib
from enum import StrEnum
from importlib.resources.abc import Traversable
from typing import Any


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"


def load_catalogue(directory: Traversable) -> dict[Language, dict[str, Any]]:
    """`directory` has one TOML file per language."""
    return {
        language: tomllib.loads((directory / f"{language}.toml").read_text("utf-8"))
        for language in Language
    }
