"""Fills in the dates of notams.txt, where `{+2 21:00}` is a local time two days from today."""

import re
from datetime import UTC, datetime, time
from pathlib import Path

from dev.server.sample_country.feed import RelativeTime, resolve_relative_time

NOTAMS_PATH = Path(__file__).with_name("notams.txt")
RELATIVE_TIME = re.compile(r"\{([+-]\d+) (\d\d:\d\d)\}")


def build_bulletin(now: datetime) -> str:
    def format_time(match: re.Match[str]) -> str:
        relative_time = RelativeTime(day=int(match[1]), time=time.fromisoformat(match[2]))
        return f"{resolve_relative_time(relative_time, now).astimezone(UTC):%y%m%d%H%M}"

    template = NOTAMS_PATH.read_text("utf-8")
    return RELATIVE_TIME.sub(format_time, template).replace("{year}", f"{now:%y}")
