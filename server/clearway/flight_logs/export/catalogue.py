"""The labels and formats of the exports. Each language has one TOML file."""

import tomllib
from importlib.resources import files

from pydantic import BaseModel

from clearway.flight_logs.enums import Deviation
from clearway.mail.catalogue import Language


class ExportTexts(BaseModel):
    csv_delimiter: str
    decimal_separator: str
    date_format: str
    month_names: list[str]
    labels: dict[str, str]
    deviations: dict[Deviation, str]


def _load_texts(language: Language) -> ExportTexts:
    path = files("clearway.flight_logs.export") / "texts" / f"{language}.toml"
    return ExportTexts.model_validate(tomllib.loads(path.read_text("utf-8")))


CATALOGUE = {language: _load_texts(language) for language in Language}
