"""Limits of a flight. src/constants/limits.ts holds the same values for the app."""

from datetime import timedelta

MIN_RADIUS_M = 50
MAX_RADIUS_M = 5_000

MIN_HEIGHT_M = 1
MAX_HEIGHT_M = 120

MAX_FLIGHT_DURATION = timedelta(hours=12)
# Shorter than the period for which ingestion expands schedules into inactive intervals.
MAX_START_LEAD_TIME = timedelta(days=90)
# A start that is at most this far in the past means now.
START_TOLERANCE = timedelta(minutes=5)

# Vertex counts exclude the position that closes a ring.
MIN_POLYGON_VERTEX_COUNT = 3
MAX_POLYGON_VERTEX_COUNT = 100
# Rounding gives collinear vertices a small non-zero area.
MIN_POLYGON_AREA_M2 = 1
# The longer side of the bounding box.
MAX_POLYGON_EXTENT_M = 20_000
