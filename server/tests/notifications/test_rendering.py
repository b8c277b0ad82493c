import re
from uuid import uuid4

import pytest

from clearway.notifications.categories import CATEGORIES_BY_TEMPLATE
from clearway.notifications.enums import NotificationKind, NotificationTargetType
from clearway.notifications.models import NotificationRow
from clearway.notifications.rendering import CATALOGUE, render_notification
from clearway.translations import Language
from tests.support.clock import NOW
from tests.support.notifications import TARGET_ID


def render_template(template, purpose="Survey"):
    notification = NotificationRow(
        user_id=uuid4(),
        kind=NotificationKind.PLAN_STATUS,
        template=template,
        parameters={"purpose": purpose, "note": "Too high", "reason": "Helicopter inbound"},
        target_type=NotificationTargetType.PLAN,
        target_id=TARGET_ID,
        sent_at=NOW,
    )
    return render_notification(notification, Language.EN)


def get_placeholders_by_template(language):
    return {
        template: set(re.findall(r"{(\w+)", texts["body"]))
        for template, texts in CATALOGUE[language].items()
    }


@pytest.mark.parametrize("language", Language)
def test_no_title_has_placeholder(language):
    assert [texts for texts in CATALOGUE[language].values() if "{" in texts["title"]] == []


@pytest.mark.parametrize("language", Language)
def test_no_title_exceeds_35_characters(language):
    assert [texts for texts in CATALOGUE[language].values() if len(texts["title"]) > 35] == []


@pytest.mark.parametrize("language", Language)
def test_no_body_has_line_break(language):
    assert [texts for texts in CATALOGUE[language].values() if "\n" in texts["body"]] == []


@pytest.mark.parametrize("language", [Language.FR, Language.DE])
def test_translation_has_english_placeholders(language):
    assert get_placeholders_by_template(language) == get_placeholders_by_template(Language.EN)


def test_every_template_has_category():
    assert CATEGORIES_BY_TEMPLATE.keys() == CATALOGUE[Language.EN].keys()


@pytest.mark.parametrize(
    ("template", "expected_category"),
    [
        ("plan_approved", "approval"),
        ("plan_zones_changed", "attention"),
        ("plan_rejected", "rejection"),
        ("clearance_granted", "approval"),
        ("clearance_refused", "rejection"),
        ("landing_authority", "landingOrder"),
    ],
)
def test_category_reports_outcome(template, expected_category):
    assert render_template(template).category == expected_category


def test_long_purpose_is_truncated():
    notification = render_template("plan_rejected", purpose="x" * 41)

    assert notification.body == f"“{'x' * 39}…”: Too high"
