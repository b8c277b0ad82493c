import pytest

from clearway.mail.catalogue import Language
from clearway.notifications.rendering import CATALOGUE


@pytest.mark.parametrize("language", Language)
def test_no_title_has_placeholder(language):
    assert [texts for texts in CATALOGUE[language].values() if "{" in texts["title"]] == []
