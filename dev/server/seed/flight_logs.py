"""A year of flights for the active sample operators, with more of them in summer."""

from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import uuid4

from sqlmodel import select

from clearway.database import count_rows
from clearway.drones.schemas import DroneRequest
from clearway.drones.service import select_visible_drones
from clearway.flight_logs.models import FlightLogRow
from clearway.flight_logs.schemas import FlightLogRequest
from clearway.flight_logs.service import save_log
from clearway.pilots.membership import Member
from clearway.pilots.service import select_visible_pilots
from dev.server.seed.models import SamplePilot
from dev.server.seed.samples import (
    INDIVIDUAL,
    LIDAR_DRONE,
    MINI_DRONE,
    ORG_PILOT,
    ORGANIZATION,
    SURVEY_DRONE,
)
from dev.server.seed.seeder import Seeder


class SampleFlight(NamedTuple):
    purpose: str
    pilot: SamplePilot
    drone: DroneRequest
    typical_duration_min: int
    max_height_m: int


INSPECTOR = ORGANIZATION.pilots[1]
FLIGHTS_BY_OWNER_EMAIL = {
    ORGANIZATION.owner.email: (
        SampleFlight("Façade survey", ORG_PILOT, SURVEY_DRONE, 34, 80),
        SampleFlight("Quarry mapping", ORGANIZATION.owner, SURVEY_DRONE, 36, 115),
        SampleFlight("Mast inspection", ORG_PILOT, MINI_DRONE, 20, 55),
        SampleFlight("Training", ORGANIZATION.owner, MINI_DRONE, 26, 35),
        SampleFlight("Power line corridor", INSPECTOR, LIDAR_DRONE, 44, 90),
        SampleFlight("Solar farm inspection", INSPECTOR, SURVEY_DRONE, 32, 45),
        SampleFlight("Forest inventory", INSPECTOR, LIDAR_DRONE, 46, 118),
    ),
    INDIVIDUAL.owner.email: (
        SampleFlight("Vineyard photos", INDIVIDUAL.owner, MINI_DRONE, 24, 95),
        SampleFlight("Property photos", INDIVIDUAL.owner, MINI_DRONE, 16, 45),
        SampleFlight("Practice", INDIVIDUAL.owner, MINI_DRONE, 20, 30),
    ),
}
FLIGHT_COUNTS_BY_MONTH = (7, 7, 10, 13, 16, 15, 19, 16, 13, 11, 8, 7)
# The probability of each is equal, so most flights have none.
NOTES = ("Light wind, good visibility.", "Gusts near the tree line.", "New propellers.", *[""] * 12)
INCIDENT_INDEX = 2
INCIDENT_NOTES = "Control link lost for 8 s. The drone returned home and landed without damage."


async def seed_missing_flight_logs(seeder: Seeder) -> None:
    for owner_email, flights in FLIGHTS_BY_OWNER_EMAIL.items():
        owner = await seeder.find_member(owner_email)
        if owner is None:
            continue
        stored_logs = select(FlightLogRow).filter_by(operator_id=owner.operator.id)
        if await count_rows(seeder.session, stored_logs) == 0:
            await _seed_year(seeder, owner, flights)


async def _seed_year(seeder: Seeder, owner: Member, flights: tuple[SampleFlight, ...]) -> None:
    session, time_zone = seeder.session, seeder.context.country_config.time_zone
    drones = await session.exec(select_visible_drones(owner))
    drone_ids = {drone.name: drone.id for drone in drones}
    pilots = await session.exec(select_visible_pilots(owner))
    pilot_ids = {pilot.invite_email: pilot.id for pilot in pilots}
    random = Random(0)
    for index, flight_date in enumerate(_list_flight_dates(seeder.today)):
        flight = flights[index] if index < len(flights) else random.choice(flights)
        drone_id = drone_ids.get(flight.drone.name)
        pilot_id = pilot_ids.get(seeder.resolve_email(flight.pilot.email))
        if drone_id is None or pilot_id is None:
            continue
        start_time = time(random.randint(9, 14), random.randrange(60))
        start = datetime.combine(flight_date, start_time, time_zone)
        end = start + timedelta(minutes=flight.typical_duration_min + random.randint(-7, 7))
        request = FlightLogRequest(
            drone_id=drone_id,
            pilot_id=pilot_id,
            actual_start=start,
            actual_end=end,
            max_height_m=flight.max_height_m - random.randrange(12),
            purpose=flight.purpose,
            incident=index == INCIDENT_INDEX,
            notes=INCIDENT_NOTES if index == INCIDENT_INDEX else random.choice(NOTES),
        )
        await save_log(session, owner, uuid4(), request, request.actual_end)


def _list_flight_dates(today: date) -> list[date]:
    """Return the latest date first. A month's flights are spread evenly over its first 28 days."""
    past_dates = (today - timedelta(days=day_count) for day_count in range(1, 366))
    return [past_date for past_date in past_dates if _is_flight_date(past_date)]


def _is_flight_date(candidate: date) -> bool:
    flight_count = FLIGHT_COUNTS_BY_MONTH[candidate.month - 1]
    return candidate.day in {1 + index * 28 // flight_count for index in range(flight_count)}
