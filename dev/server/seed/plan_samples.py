"""The fictional plans of the test logins. Their areas refer to the sample country's zones."""

from datetime import time, timedelta

from clearway.checks.area import CircleArea, PolygonArea
from clearway.checks.enums import Category
from clearway.geojson import Position
from clearway.plans.enums import PlanStatus
from dev.server.seed.models import SamplePlan, SampleWindow
from dev.server.seed.samples import INDIVIDUAL, MINI_DRONE, ORG_PILOT, ORGANIZATION, SURVEY_DRONE


def _create_circle(center: Position, radius_m: int) -> CircleArea:
    return CircleArea(type="Circle", center=center, radius_m=radius_m)


def _create_polygon(*vertices: Position) -> PolygonArea:
    return PolygonArea(type="Polygon", coordinates=[[*vertices, vertices[0]]])


# The two overlapping plans share this window, so they are always seeded together.
OVERLAP_WINDOW = SampleWindow(0, time(14, 45), time(16, 15))

ORGANIZATION_PLANS = (
    SamplePlan(
        purpose="Facade survey",
        status=PlanStatus.APPROVED,
        window=OVERLAP_WINDOW,
        area=_create_circle((6.093, 49.618), 200),
        max_height_m=80,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
        submission_age=timedelta(hours=3),
        decision_note="Keep to the west side of the hospital, and land if a helicopter approaches.",
        messages=(
            "Will an observer watch the helipad during the flight?",
            "Yes, from the west car park, in radio contact with me.",
            "Thank you. Please call the heliport desk before you take off.",
        ),
    ),
    SamplePlan(
        purpose="Bridge inspection",
        status=PlanStatus.APPROVED,
        window=SampleWindow(2, time(9), time(11)),
        area=_create_circle((6.155, 49.572), 250),
        max_height_m=60,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
    ),
    SamplePlan(
        purpose="Quarry mapping",
        status=PlanStatus.APPROVED,
        window=SampleWindow(3, time(10, 30), time(13)),
        area=_create_polygon((6.004, 49.733), (6.007, 49.738), (6.016, 49.737), (6.014, 49.731)),
        max_height_m=110,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
    ),
    SamplePlan(
        purpose="Solar farm thermals",
        status=PlanStatus.APPROVED,
        window=SampleWindow(5, time(12), time(14)),
        area=_create_circle((6.262, 49.718), 350),
        max_height_m=45,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
    ),
    SamplePlan(
        purpose="Site progress photos",
        status=PlanStatus.APPROVED,
        window=SampleWindow(6, time(15), time(15, 45)),
        area=_create_circle((6.05, 49.61), 150),
        max_height_m=50,
        pilot=ORGANIZATION.owner,
        drone=MINI_DRONE,
    ),
    SamplePlan(
        purpose="Approach lighting check",
        status=PlanStatus.SUBMITTED,
        window=SampleWindow(1, time(17), time(18)),
        area=_create_circle((6.254, 49.6425), 200),
        max_height_m=30,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
        category=Category.SPECIFIC,
        notes="Ordered by airport maintenance. We can land within a minute of the tower’s call.",
        submission_age=timedelta(minutes=52),
    ),
    SamplePlan(
        purpose="Tram line mapping",
        status=PlanStatus.SUBMITTED,
        window=SampleWindow(4, time(8), time(12)),
        area=_create_polygon((6.139, 49.62), (6.148, 49.624), (6.149, 49.623), (6.14, 49.619)),
        max_height_m=70,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
        notes="The camera points straight down at the tracks.",
        submission_age=timedelta(minutes=6),
    ),
    SamplePlan(
        purpose="Water tower inspection",
        status=PlanStatus.DRAFT,
        window=SampleWindow(8, time(10), time(11)),
        area=_create_circle((6.075, 49.565), 100),
        max_height_m=70,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
    ),
    SamplePlan(
        purpose="Mast inspection",
        status=PlanStatus.COMPLETED,
        window=SampleWindow(-2, time(11), time(12)),
        area=_create_circle((6.275, 49.56), 100),
        max_height_m=50,
        pilot=ORG_PILOT,
        drone=MINI_DRONE,
    ),
    SamplePlan(
        purpose="Old mine survey",
        status=PlanStatus.REJECTED,
        window=SampleWindow(-4, time(9, 30), time(11)),
        area=_create_circle((5.87, 49.544), 300),
        max_height_m=60,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
        decision_note="Only research flights are approved in this nature reserve.",
    ),
    SamplePlan(
        purpose="Vineyard mapping",
        status=PlanStatus.CANCELLED,
        window=SampleWindow(-7, time(13), time(15)),
        area=_create_circle((6.31, 49.575), 400),
        max_height_m=90,
        pilot=ORG_PILOT,
        drone=SURVEY_DRONE,
    ),
)

INDIVIDUAL_PLANS = (
    SamplePlan(
        purpose="Roof inspection",
        status=PlanStatus.SUBMITTED,
        window=OVERLAP_WINDOW,
        area=_create_circle((6.095, 49.6195), 150),
        max_height_m=90,
        pilot=INDIVIDUAL.owner,
        drone=MINI_DRONE,
        submission_age=timedelta(minutes=18),
    ),
    SamplePlan(
        purpose="Farmhouse photos",
        status=PlanStatus.APPROVED,
        window=SampleWindow(1, time(10), time(11)),
        area=_create_circle((6.0, 49.65), 150),
        max_height_m=40,
        pilot=INDIVIDUAL.owner,
        drone=MINI_DRONE,
    ),
    SamplePlan(
        purpose="Valley panorama",
        status=PlanStatus.COMPLETED,
        window=SampleWindow(-3, time(15), time(15, 45)),
        area=_create_circle((6.04, 49.7), 300),
        max_height_m=100,
        pilot=INDIVIDUAL.owner,
        drone=MINI_DRONE,
    ),
)

PLANS_BY_OWNER_EMAIL = {
    ORGANIZATION.owner.email: ORGANIZATION_PLANS,
    INDIVIDUAL.owner.email: INDIVIDUAL_PLANS,
}
