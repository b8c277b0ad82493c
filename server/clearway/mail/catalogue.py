"""The text of every email. Each language has one TOML file with a table per template."""

import tomllib
from enum import StrEnum, auto
from importlib.resources import files

from clearway.gateways.mail import Mail


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"


class MailTemplate(StrEnum):
    SIGN_IN_CODE = auto()
    INVITATION = auto()


CATALOGUE = {
    language: tomllib.loads((files("clearway.mail") / f"{language}.toml").read_text("utf-8"))
    for language in Language
}


def render_mail(
    template: MailTemplate, recipient: str, language: Language, **values: object
) -> Mail:
    """Insert `values` into the plain-text body only, so that users' text reaches no header."""
    texts = CATALOGUE[language][template]
    return Mail(recipient=recipient, subject=texts["subject"], body=texts["body"].format(**values))
