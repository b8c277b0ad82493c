"""The text of every email. Each language has one TOML file with a table per template."""

from enum import StrEnum, auto
from importlib.resources import files

from clearway.gateways.mail import Mail
from clearway.translations import Language, load_catalogue


class MailTemplate(StrEnum):
    SIGN_IN_CODE = auto()
    INVITATION = auto()


CATALOGUE = load_catalogue(files("clearway.mail"))


def render_mail(
    template: MailTemplate, recipient: str, language: Language, **values: object
) -> Mail:
    """Insert `values` into the plain-text body only, so that users' text reaches no header."""
    texts = CATALOGUE[language][template]
    return Mail(recipient=recipient, subject=texts["subject"], body=texts["body"].format(**values))


def render_notification_mail(recipient: str, language: Language, *, title: str, body: str) -> Mail:
    footer = CATALOGUE[language]["notification"]["footer"]
    return Mail(recipient=recipient, subject=title, body=f"{body}\n\n{footer}")
