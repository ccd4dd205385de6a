"""The contract between a room analyser and its callers."""

from dataclasses import dataclass
from enum import StrEnum
from typing import IO, Protocol

GRID_SIZE = 10

CoverageGrid = tuple[tuple[float, ...], ...]


class RetakeReason(StrEnum):
    DARK = "dark"
    BLURRED = "blurred"
    NOT_A_ROOM = "not_a_room"


class UnreadablePhotoError(Exception):
    """The file is not an image, is truncated or exceeds the pixel limit."""


@dataclass(frozen=True)
class RoomAnalysis:
    """The rating of one photo.

    Attributes:
        severity: 1 (clear) to 5 (severe).
        clutter_coverage: Fraction of the photo that shows clutter, in [0, 1], borders excluded.
        coverage_grid: The same fraction for each of GRID_SIZE x GRID_SIZE equal cells of the
            upright photo, indexed [row][column] from the top left.
        retake_reason: Why the rating is unreliable, or None. The other fields are always set.
    """

    severity: int
    clutter_coverage: float
    coverage_grid: CoverageGrid
    retake_reason: RetakeReason | None


class RoomAnalyser(Protocol):
    def analyse_photo(self, photo_file: IO[bytes]) -> RoomAnalysis:
        """Rate the encoded image in photo_file, or raise UnreadablePhotoError."""
        ...
