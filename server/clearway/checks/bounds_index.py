from collections import defaultdict
from collections.abc import Sequence
from itertools import product
from math import floor

from clearway.checks.indexed_polygon import Bounds

# The largest circle of a check is 0.09° high, so a query reads only a few cells.
CELL_SIZE_DEG = 0.1
MAX_CELL_COUNT = 2_500

Cell = tuple[int, int]
Entry = tuple[int, float, float, float, float]


class BoundsIndex:
    """A uniform grid of bounding boxes.

    Shapely's STRtree takes only geometries, and creating one costs more than a query here.
    """

    def __init__(self, bounds_list: Sequence[Bounds]) -> None:
        self._entries: list[Entry] = [(index, *bounds) for index, bounds in enumerate(bounds_list)]
        self._entries_by_cell: dict[Cell, list[Entry]] = defaultdict(list)
        self._oversized_entries: list[Entry] = []
        for entry, bounds in zip(self._entries, bounds_list, strict=True):
            if cells := list_cells(bounds):
                for cell in cells:
                    self._entries_by_cell[cell].append(entry)
            else:
                self._oversized_entries.append(entry)

    def find_indices(self, bounds: Sequence[float]) -> set[int]:
        """Return the indices in `bounds_list` of the boxes that touch `bounds`."""
        west, south, east, north = bounds
        entry_lists = [self._entries]
        if cells := list_cells(bounds):
            entry_lists = [self._entries_by_cell.get(cell, []) for cell in cells]
            entry_lists.append(self._oversized_entries)
        return {
            index
            for entries in entry_lists
            for index, min_x, min_y, max_x, max_y in entries
            if min_y <= north and max_y >= south and min_x <= east and max_x >= west
        }


def list_cells(bounds: Sequence[float], max_count: int = MAX_CELL_COUNT) -> list[Cell] | None:
    """Return None if `bounds` covers more than `max_count` cells."""
    west, south, east, north = bounds
    first_column, last_column = floor(west / CELL_SIZE_DEG), floor(east / CELL_SIZE_DEG)
    first_row, last_row = floor(south / CELL_SIZE_DEG), floor(north / CELL_SIZE_DEG)
    if (last_column - first_column + 1) * (last_row - first_row + 1) > max_count:
        return None
    return list(product(range(first_column, last_column + 1), range(first_row, last_row + 1)))
