"""Sunrise, sunset and civil twilight, by the equations of NOAA's solar calculator."""

from datetime import UTC, date, datetime, time, timedelta
from math import acos, asin, cos, degrees, radians, sin, tan
from typing import NamedTuple

from clearway.feeds.records import SunEvent
from clearway.geojson import Position

J2000_EPOCH = datetime(2000, 1, 1, 12, tzinfo=UTC)
JULIAN_CENTURY = timedelta(days=36_525)
ROTATION_PER_DEGREE = timedelta(minutes=4)
# Refraction and the sun's radius put its center 0.833° below the horizon at sunrise and sunset.
ALTITUDES_DEG_BY_EVENT = {
    SunEvent.CIVIL_DAWN: -6.0,
    SunEvent.SUNRISE: -0.833,
    SunEvent.SUNSET: -0.833,
    SunEvent.CIVIL_DUSK: -6.0,
}
MORNING_EVENTS = (SunEvent.CIVIL_DAWN, SunEvent.SUNRISE)
# Each iteration uses the sun's coordinates at the preceding estimate, starting from noon.
ITERATION_COUNT = 2


class SunCoordinates(NamedTuple):
    declination_rad: float
    equation_of_time_rad: float


def compute_mean_solar_noon(day: date, position: Position) -> datetime:
    return datetime.combine(day, time(12), UTC) - position[0] * ROTATION_PER_DEGREE


def compute_event_time(event: SunEvent, day: date, position: Position) -> datetime | None:
    """Return the UTC time of `event` on the solar `day`, or None in polar day or polar night."""
    noon = compute_mean_solar_noon(day, position)
    latitude = radians(position[1])
    altitude = radians(ALTITUDES_DEG_BY_EVENT[event])
    direction = -1 if event in MORNING_EVENTS else 1
    event_time = noon
    for _ in range(ITERATION_COUNT):
        declination, equation_of_time = _compute_sun_coordinates(event_time)
        hour_angle_cosine = (sin(altitude) - sin(latitude) * sin(declination)) / (
            cos(latitude) * cos(declination)
        )
        if abs(hour_angle_cosine) > 1:
            return None
        hour_angle = direction * acos(hour_angle_cosine)
        event_time = noon + degrees(hour_angle - equation_of_time) * ROTATION_PER_DEGREE
    return event_time


def _compute_sun_coordinates(instant: datetime) -> SunCoordinates:
    """Omit NOAA's quadratic and cubic terms, which stay under 0.001° in this century."""
    centuries = (instant - J2000_EPOCH) / JULIAN_CENTURY
    mean_longitude = radians(280.46646 + 36000.76983 * centuries)
    mean_anomaly = radians(357.52911 + 35999.05029 * centuries)
    eccentricity = 0.016708634 - 0.000042037 * centuries
    lunar_node = radians(125.04 - 1934.136 * centuries)
    obliquity = radians(23.439291 - 0.0130042 * centuries + 0.00256 * cos(lunar_node))
    equation_of_center_deg = (
        (1.914602 - 0.004817 * centuries) * sin(mean_anomaly)
        + (0.019993 - 0.000101 * centuries) * sin(2 * mean_anomaly)
        + 0.000289 * sin(3 * mean_anomaly)
    )
    apparent_longitude = mean_longitude + radians(
        equation_of_center_deg - 0.00569 - 0.00478 * sin(lunar_node)
    )
    obliquity_factor = tan(obliquity / 2) ** 2
    equation_of_time = (
        obliquity_factor * sin(2 * mean_longitude)
        - 2 * eccentricity * sin(mean_anomaly)
        + 4 * eccentricity * obliquity_factor * sin(mean_anomaly) * cos(2 * mean_longitude)
        - 0.5 * obliquity_factor**2 * sin(4 * mean_longitude)
        - 1.25 * eccentricity**2 * sin(2 * mean_anomaly)
    )
    return SunCoordinates(asin(sin(obliquity) * sin(apparent_longitude)), equation_of_time)
