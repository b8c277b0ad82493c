"""The labels and formats of the exports. Each language has one TOML file."""

from importlib.resources import files

from pydantic import BaseModel

from clearway.flight_logs.enums import Deviation
from clearway.translations import load_catalogue


class ExportTexts(BaseModel):
    csv_delimiter: str
    decimal_separator: str
    date_format: str
    month_names: list[str]
    labels: dict[str, str]
    deviations: dict[Deviation, str]


CATALOGUE = {
    language: ExportTexts.model_validate(texts)
    for language, texts in load_catalogue(files("clearway.flight_logs.export") / "texts").items()
}
