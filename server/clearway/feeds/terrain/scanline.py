"""Finds the raster cells that a polygon touches. Coordinates are fractional columns and rows."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

# Keeps the cells that a geometry touches only along their edge, whatever the rounding error.
EDGE_TOLERANCE_CELLS = 1e-6
# The top, the center line and the bottom of a row.
ROW_OFFSETS = np.array([[-EDGE_TOLERANCE_CELLS], [0.5], [1 + EDGE_TOLERANCE_CELLS]])
# Avoids a division by zero.
HORIZONTAL_EDGE_HEIGHT_CELLS = 1e-100

Coordinates = NDArray[np.float64]
Indices = NDArray[np.int64]


def find_cell_spans(rings: Sequence[Coordinates], row_count: int, column_count: int) -> list[slice]:
    """Return disjoint slices of the cells in row-major order.

    A touched cell either touches an edge, or lies between two crossings of its row's center line.
    """
    edges = np.concatenate([np.hstack([ring[:-1], ring[1:]]) for ring in rings])
    edge_indices, rows = _pair_edges_with_rows(edges, row_count)
    x1, y1, x2, y2 = edges[edge_indices].T
    heights = np.where(y1 == y2, HORIZONTAL_EDGE_HEIGHT_CELLS, y2 - y1)
    top_x, center_x, bottom_x = x1 + ((rows + ROW_OFFSETS - y1) / heights).clip(0, 1) * (x2 - x1)

    crossings = np.flatnonzero((y1 > rows + 0.5) != (y2 > rows + 0.5))
    crossings = crossings[np.lexsort((center_x[crossings], rows[crossings]))]
    entries, exits = crossings[::2], crossings[1::2]

    left_x, right_x = np.minimum(top_x, bottom_x), np.maximum(top_x, bottom_x)
    right_x[entries] = np.maximum(right_x[entries], center_x[exits])
    start_columns, end_columns = _find_cell_ranges(left_x, right_x)
    row_starts = rows * column_count
    return _merge_spans(
        row_starts + start_columns, row_starts + np.minimum(end_columns, column_count)
    )


def _merge_spans(starts: Indices, ends: Indices) -> list[slice]:
    starts, ends = np.sort(starts), np.sort(ends)
    has_gap = starts[1:] > ends[:-1]
    merged_starts = [starts[0], *starts[1:][has_gap].tolist()]
    merged_ends = [*ends[:-1][has_gap].tolist(), ends[-1]]
    return list(map(slice, merged_starts, merged_ends))


def _pair_edges_with_rows(edges: Coordinates, row_count: int) -> tuple[Indices, Indices]:
    """Return an edge index and a row for each row that each edge touches."""
    _, y1, _, y2 = edges.T
    start_rows, end_rows = _find_cell_ranges(np.minimum(y1, y2), np.maximum(y1, y2))
    pair_counts = np.minimum(end_rows, row_count) - start_rows
    edge_indices = np.arange(len(edges)).repeat(pair_counts)
    first_pair_indices = pair_counts.cumsum() - pair_counts
    row_offsets = np.arange(len(edge_indices)) - first_pair_indices[edge_indices]
    return edge_indices, start_rows[edge_indices] + row_offsets


def _find_cell_ranges(starts: Coordinates, ends: Coordinates) -> tuple[Indices, Indices]:
    start_indices = np.floor(starts - EDGE_TOLERANCE_CELLS).astype(np.int64)
    end_indices = np.floor(ends + EDGE_TOLERANCE_CELLS).astype(np.int64) + 1
    return np.maximum(start_indices, 0), end_indices
