"""Writes the sample Luxembourg as the files that an authority would supply."""

import json
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Any

from dev.server.sample_country.coverage import read_country_outline
from dev.server.sample_country.feed import SampleZone, build_feed, build_record
from dev.server.sample_country.notams import build_bulletin

COUNTRY_CONFIG_PATH = Path(__file__).with_name("country.toml")


def write_sample_country(output_directory: Path, now: datetime) -> Path:
    """Write the configuration, coverage and feeds, and return the configuration's path."""
    output_directory.mkdir(parents=True, exist_ok=True)
    coverage = read_country_outline("Luxembourg")
    (output_directory / "coverage.geojson").write_text(coverage.model_dump_json(), "utf-8")
    (output_directory / "zones.json").write_text(json.dumps(build_feed(now), indent=2), "utf-8")
    (output_directory / "notams.txt").write_text(build_bulletin(now), "utf-8")
    return shutil.copyfile(COUNTRY_CONFIG_PATH, output_directory / "country.toml")


def append_zone(feed_path: Path, zone: SampleZone, now: datetime) -> None:
    with edit_records(feed_path) as records:
        records.append(build_record(zone, now))


@contextmanager
def edit_records(feed_path: Path) -> Iterator[list[dict[str, Any]]]:
    feed = json.loads(feed_path.read_text("utf-8"))
    yield feed["features"]
    # The rename is atomic, so a scheduled ingestion never reads a partial document.
    temporary_path = feed_path.with_suffix(".tmp")
    temporary_path.write_text(json.dumps(feed, indent=2), "utf-8")
    temporary_path.replace(feed_path)
