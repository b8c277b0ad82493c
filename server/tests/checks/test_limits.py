from datetime import timedelta

from clearway.checks import limits
from tests.checks.shared_cases import SHARED_CASES

MILLISECOND = timedelta(milliseconds=1)


def test_limits_equal_the_shared_values():
    values = vars(limits) | {
        "MAX_FLIGHT_DURATION_MS": limits.MAX_FLIGHT_DURATION / MILLISECOND,
        "MAX_START_LEAD_TIME_MS": limits.MAX_START_LEAD_TIME / MILLISECOND,
    }

    assert {name: values[name] for name in SHARED_CASES["limits"]} == SHARED_CASES["limits"]
