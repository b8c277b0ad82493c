"""The text of every notification. Each language has one TOML file with a table per template."""

import tomllib
from datetime import date
from importlib.resources import files

from clearway.mail.catalogue import Language
from clearway.notifications.models import NotificationRow
from clearway.notifications.schemas import Notification

MAX_EXCERPT_LENGTH = 240
TEXT_DIRECTORY = files("clearway.notifications") / "texts"

CATALOGUE = {
    language: tomllib.loads((TEXT_DIRECTORY / f"{language}.toml").read_text("utf-8"))
    for language in Language
}


def render_notification(notification: NotificationRow, language: Language) -> Notification:
    """Insert the parameters into the body only, because the title is also an email header."""
    texts = CATALOGUE[language][notification.template]
    return Notification(
        **notification.model_dump(),
        title=texts["title"],
        body=texts["body"].format_map(_parse_parameters(notification.parameters)),
    )


def _parse_parameters(parameters: dict[str, str]) -> dict[str, str | date]:
    """A parameter named `*_date` is an ISO date, which each language's template formats."""
    return {
        name: date.fromisoformat(value) if name.endswith("_date") else value
        for name, value in parameters.items()
    }


def create_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
