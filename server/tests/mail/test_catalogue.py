import re

import pytest

from clearway.mail.catalogue import CATALOGUE, MailTemplate
from clearway.translations import Language


def list_placeholders(language, template):
    return sorted(re.findall(r"{\w+}", CATALOGUE[language][template]["body"]))


@pytest.mark.parametrize("template", MailTemplate)
@pytest.mark.parametrize("language", [Language.FR, Language.DE])
def test_translation_has_english_placeholders(language, template):
    assert list_placeholders(language, template) == list_placeholders(Language.EN, template)
