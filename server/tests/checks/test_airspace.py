import pytest

from clearway.checks.airspace import check_airspace
from clearway.checks.schemas import CheckRequest
from tests.checks.shared_cases import DEFAULTS, SHARED_CASES, build_airspace, get_case_name


@pytest.mark.parametrize("case", SHARED_CASES["checkCases"], ids=get_case_name)
def test_check_airspace_gives_the_shared_result(case):
    flight = CheckRequest.model_validate(DEFAULTS["flight"] | case.get("flight", {}))

    result = check_airspace(build_airspace(case), **dict(flight))

    assert {
        "verdict": result.verdict,
        "unavailableReason": result.unavailable_reason,
        "zoneNames": [zone.name for zone in result.zones],
        "atsCoordination": result.ats_coordination,
        "needsClearance": result.needs_clearance,
    } == DEFAULTS["expected"] | case["expected"]
