from tests.plans.conftest import owner, requested_plan, uncleared_plan  # noqa: F401
