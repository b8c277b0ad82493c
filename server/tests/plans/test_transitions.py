import pytest

from clearway.notifications.rendering import CATALOGUE
from clearway.plans.enums import PlanStatusReason
from clearway.plans.transitions import SOURCE_STATUSES_BY_TARGET
from clearway.translations import Language
from tests.support.factories import create_circle
from tests.support.plan_requests import list_notification_titles, submit_plan


@pytest.mark.parametrize("cause", [*SOURCE_STATUSES_BY_TARGET, *PlanStatusReason])
def test_transition_has_notification_text(cause):
    assert f"plan_{cause.name.lower()}" in CATALOGUE[Language.EN]


async def test_transition_notifies_owners_other_than_actor(owner, pilot):
    await submit_plan(pilot, area=create_circle())

    assert await list_notification_titles(owner) == ["Plan submitted"]
    assert await list_notification_titles(pilot) == []
