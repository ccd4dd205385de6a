from statistics import fmean
from typing import IO

from rooms.analysis.interface import GRID_SIZE, RoomAnalysis

ROW_COVERAGES = (0.0, 0.0, 0.0, 0.0, 0.5, 0.9, 0.9, 0.9, 0.9, 0.9)


class FakeRoomAnalyser:
    """Returns severity 4, with clutter in the lower half, without reading photo_file."""

    def analyse_photo(self, photo_file: IO[bytes]) -> RoomAnalysis:
        return RoomAnalysis(
            severity=4,
            clutter_coverage=fmean(ROW_COVERAGES),
            coverage_grid=tuple((coverage,) * GRID_SIZE for coverage in ROW_COVERAGES),
            retake_reason=None,
        )
