import pytest

from clearway.notifications.rendering import CATALOGUE
from clearway.translations import Language


@pytest.mark.parametrize("language", Language)
def test_no_title_has_placeholder(language):
    assert [texts for texts in CATALOGUE[language].values() if "{" in texts["title"]] == []
