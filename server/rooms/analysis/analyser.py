from dataclasses import dataclass
from typing import IO

from django.conf import settings

from rooms.analysis.backbone import Backbone
from rooms.analysis.borders import crop_to_content, find_content_box, map_grid_to_photo
from rooms.analysis.checks import BACKBONE_FILE_NAME
from rooms.analysis.head import HEAD_PATH, Head
from rooms.analysis.interface import RoomAnalysis
from rooms.analysis.preprocessing import decode_photo
from rooms.analysis.quality import find_retake_reason


@dataclass(frozen=True)
class ScoredRoomAnalysis(RoomAnalysis):
    """Adds the severity before rounding, which the evaluation uses for ranking."""

    severity_score: float


class ModelRoomAnalyser:
    """Rates photos on the CPU. Create one per process; it is not thread-safe."""

    def __init__(self, head: Head | None = None) -> None:
        self._backbone = load_backbone()
        self._head = head or Head.load_weights(HEAD_PATH)

    def analyse_photo(self, photo_file: IO[bytes]) -> ScoredRoomAnalysis:
        photo_pixels = decode_photo(photo_file)
        content_box = find_content_box(photo_pixels)
        pixels = crop_to_content(photo_pixels, content_box)
        prediction = self._head.predict_rating(self._backbone.extract_features(pixels))
        coverage_grid = map_grid_to_photo(prediction.coverage_grid, content_box)
        return ScoredRoomAnalysis(
            severity=prediction.severity,
            severity_score=prediction.severity_score,
            clutter_coverage=round(float(prediction.coverage_grid.mean()), 4),
            coverage_grid=tuple(tuple(row) for row in coverage_grid.round(3).tolist()),
            retake_reason=find_retake_reason(pixels, is_room=prediction.is_room),
        )


def load_backbone() -> Backbone:
    return Backbone(settings.MODEL_DIRECTORY / BACKBONE_FILE_NAME)
