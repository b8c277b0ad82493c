"""Writes the sample Luxembourg as the files that an authority would supply."""

import json
import shutil
from datetime import datetime
from pathlib import Path

from dev.server.sample_country.coverage import read_country_outline
from dev.server.sample_country.feed import build_feed

COUNTRY_CONFIG_PATH = Path(__file__).with_name("country.toml")


def write_sample_country(output_directory: Path, now: datetime) -> Path:
    """Write the configuration, coverage and feed, and return the configuration's path."""
    output_directory.mkdir(parents=True, exist_ok=True)
    coverage = read_country_outline("Luxembourg")
    (output_directory / "coverage.geojson").write_text(coverage.model_dump_json(), "utf-8")
    (output_directory / "zones.json").write_text(json.dumps(build_feed(now), indent=2), "utf-8")
    return shutil.copyfile(COUNTRY_CONFIG_PATH, output_directory / "country.toml")
