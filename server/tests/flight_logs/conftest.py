from tests.plans.conftest import approved_plan, approver, owner, pilot, submitted_plan  # noqa: F401
