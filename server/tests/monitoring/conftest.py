from tests.plans.conftest import approver, owner, requested_plan, uncleared_plan  # noqa: F401
