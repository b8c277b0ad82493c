"""The text of every notification. Each language has one TOML file with a table per template."""

from datetime import date
from importlib.resources import files

from clearway.notifications.categories import CATEGORIES_BY_TEMPLATE
from clearway.notifications.models import NotificationRow
from clearway.notifications.schemas import Notification
from clearway.translations import Language, load_catalogue

MAX_EXCERPT_LENGTH = 240
# A longer purpose would displace the reason that follows it on a lock screen.
MAX_PURPOSE_LENGTH = 40
CATALOGUE = load_catalogue(files("clearway.notifications") / "texts")


def render_notification(notification: NotificationRow, language: Language) -> Notification:
    """Insert the parameters into the body only, because the title is also an email header."""
    texts = CATALOGUE[language][notification.template]
    parameters = _localize_parameters(notification.parameters, language)
    if "purpose" in parameters:
        parameters["purpose"] = create_excerpt(parameters["purpose"], MAX_PURPOSE_LENGTH)
    return Notification(
        **notification.model_dump(),
        category=CATEGORIES_BY_TEMPLATE[notification.template],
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


def create_excerpt(text: str, max_length: int = MAX_EXCERPT_LENGTH) -> str:
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1]}…"
