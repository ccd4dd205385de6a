from functools import cached_property
from typing import IO

from core.commands import ImageFileCommand
from rooms.analysis.analyser import ModelRoomAnalyser
from rooms.analysis.interface import UnreadablePhotoError


class Command(ImageFileCommand):
    help = 'Prints one JSON line per image file: {"path", "severity", "clutterCoverage"}.'
    decoding_error = UnreadablePhotoError

    @cached_property
    def analyser(self) -> ModelRoomAnalyser:
        return ModelRoomAnalyser()

    def describe_file(self, image_file: IO[bytes]) -> dict[str, object]:
        analysis = self.analyser.analyse_photo(image_file)
        return {"severity": analysis.severity, "clutterCoverage": analysis.clutter_coverage}
