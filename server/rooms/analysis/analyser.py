from typing import IO

from django.conf import settings

from rooms.analysis.backbone import Backbone
from rooms.analysis.checks import BACKBONE_FILE_NAME
from rooms.analysis.head import HEAD_PATH, Head
from rooms.analysis.interface import RoomAnalysis
from rooms.analysis.preprocessing import decode_photo
from rooms.analysis.quality import find_retake_reason


def load_backbone() -> Backbone:
    return Backbone(settings.MODEL_DIRECTORY / BACKBONE_FILE_NAME)


class ModelRoomAnalyser:
    """Rates photos on this machine's CPU. Create one per process; it is not thread-safe."""

    def __init__(self) -> None:
        self._backbone = load_backbone()
        self._head = Head.load_weights(HEAD_PATH)

    def analyse_photo(self, photo_file: IO[bytes]) -> RoomAnalysis:
        pixels = decode_photo(photo_file)
        prediction = self._head.predict_rating(self._backbone.extract_features(pixels))
        coverage_grid = prediction.coverage_grid.astype(float)
        return RoomAnalysis(
            severity=prediction.severity,
            clutter_coverage=round(float(coverage_grid.mean()), 4),
            coverage_grid=tuple(tuple(row) for row in coverage_grid.round(3).tolist()),
            retake_reason=find_retake_reason(pixels, is_room=prediction.is_room),
        )
