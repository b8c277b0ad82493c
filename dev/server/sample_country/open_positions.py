from clearway.checks.airspace import Airspace
from clearway.checks.geometry import CircleShape
from clearway.errors import DomainError, ErrorCode
from clearway.geojson import Position

RESERVED_RADIUS_M = 500

# A grid over the north of the sample country, where no sample plan lies. Both steps exceed twice
# RESERVED_RADIUS_M.
GRID_POSITIONS = [
    (round(5.75 + column_index * 0.015, 3), round(49.8 + row_index * 0.01, 2))
    for row_index in range(38)
    for column_index in range(50)
]


class OpenPositionPool:
    """Returns each grid position at most once."""

    def __init__(self) -> None:
        self._remaining_positions = iter(GRID_POSITIONS)

    def reserve_position(self, airspace: Airspace) -> Position:
        """Return a position that has coverage and no zone within RESERVED_RADIUS_M."""
        for position in self._remaining_positions:
            circle = CircleShape(position, RESERVED_RADIUS_M)
            if airspace.covers_shape(circle) and not airspace.find_candidate_volumes(circle):
                return position
        raise DomainError(ErrorCode.NOT_FOUND, "no open position remains; restart the server")
