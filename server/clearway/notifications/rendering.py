"""The text of every notification. Each language has one TOML file with a table per template."""

from datetime import date
from importlib.resources import files

from clearway.notifications.models import NotificationRow
from clearway.notifications.schemas import Notification
from clearway.translations import Language, load_catalogue

MAX_EXCERPT_LENGTH = 240
CATALOGUE = load_catalogue(files("clearway.notifications") / "texts")


def render_notification(notification: NotificationRow, language: Language) -> Notification:
    """Insert the parameters into the body only, because the title is also an email header."""
    texts = CATALOGUE[language][notification.template]
    parameters = _localize_parameters(notification.parameters, language)
    return Notification(
        **notification.model_dump(),
        title=texts["title"],
        body=texts["body"].format_map(_parse_parameters(parameters)),
    )


def _localize_parameters(parameters: dict[str, str], language: Language) -> dict[str, str]:
    """In French, for example, a parameter `fr:zone_name` replaces `zone_name`."""
    return {name: parameters.get(f"{language}:{name}", value) for name, value in parameters.items()}


def _parse_parameters(parameters: dict[str, str]) -> dict[str, str | date]:
    """A parameter named `*_date` is an ISO date, which each language's template formats."""
    return {
        name: date.fromisoformat(value) if name.endswith("_date") else value
        for name, value in parameters.items()
    }


def create_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
