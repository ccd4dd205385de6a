"""Derives the start region and the densest side from the analyser's coverage grid."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

# Values from 0 to 1, indexed [row][column] from the top left of the photo.
CoverageGrid = Sequence[Sequence[float]]

SIDES = ("left", "middle", "right")
START_REGION_WIDTH = 0.4
START_REGION_HEIGHT = 0.3
MIN_START_COVERAGE = 0.2
MIN_SIDE_DIFFERENCE = 0.08
# A region whose centre is below this fraction of the photo's height is nearest to the camera.
FRONT_THRESHOLD = 0.7


@dataclass(frozen=True)
class Region:
    """A rectangle in fractions of the photo's width and height."""

    x: float
    y: float
    width: float
    height: float


def find_start_region(grid: CoverageGrid) -> Region | None:
    """Return the covered window nearest to the camera, or None if no window is covered.

    Coverage is weighted by vertical position, because the bottom of a photo shows what the member
    can reach from where they stood, and the top may show a pile that is unsafe to touch.
    """
    row_count, column_count = len(grid), len(grid[0])
    window_rows = round(row_count * START_REGION_HEIGHT)
    window_columns = round(column_count * START_REGION_WIDTH)
    scores: dict[Region, float] = {}
    for top in range(row_count // 3, row_count - window_rows + 1):
        for left in range(column_count - window_columns + 1):
            coverage = calculate_coverage(grid[top : top + window_rows], left, window_columns)
            if coverage >= MIN_START_COVERAGE:
                region = Region(
                    left / column_count, top / row_count, START_REGION_WIDTH, START_REGION_HEIGHT
                )
                scores[region] = coverage * (top + window_rows) ** 2
    return max(scores, key=lambda region: scores[region], default=None)


def find_densest_side(grid: CoverageGrid) -> str | None:
    """Return the entry of `SIDES` with the highest coverage, or None for a near tie."""
    column_count = len(grid[0])
    side_columns = column_count // len(SIDES)
    coverages = {
        "left": calculate_coverage(grid, 0, side_columns),
        "middle": calculate_coverage(grid, side_columns, column_count - 2 * side_columns),
        "right": calculate_coverage(grid, column_count - side_columns, side_columns),
    }
    densest_side, second_side, _ = sorted(SIDES, key=lambda side: coverages[side], reverse=True)
    coverage_difference = coverages[densest_side] - coverages[second_side]
    return densest_side if coverage_difference >= MIN_SIDE_DIFFERENCE else None


def get_region_side(region: Region) -> str:
    """Return the entry of `SIDES` that contains the centre of `region`."""
    return SIDES[int((region.x + region.width / 2) * len(SIDES))]


def describe_region(region: Region) -> str:
    """Return a member-facing position, such as "front left"."""
    side = get_region_side(region)
    is_front = region.y + region.height / 2 >= FRONT_THRESHOLD
    return f"front {side}" if is_front else describe_side(side)


def describe_side(side: str) -> str:
    return "in the middle" if side == "middle" else f"on the {side}"


def calculate_coverage(rows: CoverageGrid, first_column: int, column_count: int) -> float:
    return fmean(value for row in rows for value in row[first_column : first_column + column_count])
