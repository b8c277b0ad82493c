from tests.plans.conftest import approved_plan, owner, pilot, submitted_plan  # noqa: F401
