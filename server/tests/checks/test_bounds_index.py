import pytest

from clearway.checks.bounds_index import BoundsIndex

SMALL_BOX = (-0.15, 49.95, 0.1, 50.05)
OVERSIZED_BOX = (0.05, 30, 40, 60)


@pytest.mark.parametrize(
    ("bounds", "expected_indices"),
    [
        pytest.param((-0.14, 50, -0.13, 50.01), {0}, id="negative cell"),
        pytest.param((-0.19, 50, -0.16, 50.01), set(), id="same cell without contact"),
        pytest.param((0.1, 50.05, 0.2, 50.1), {0, 1}, id="touching corner"),
        pytest.param((20, 40, 20.1, 40.1), {1}, id="inside oversized box"),
        pytest.param((-1e15, -90, 0, 90), {0}, id="oversized query"),
    ],
)
def test_query_returns_touching_boxes(bounds, expected_indices):
    assert BoundsIndex([SMALL_BOX, OVERSIZED_BOX]).find_indices(bounds) == expected_indices
