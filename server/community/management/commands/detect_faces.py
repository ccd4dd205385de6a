import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from PIL import Image

from community.faces.detection import detect_faces
from core.errors import ApiError
from uploads.images import decode_image


def detect_faces_in_file(path: Path) -> list[list[int]]:
    """Return `[x, y, width, height]` boxes in the pixels of the upright, full-size image."""
    with path.open("rb") as file:
        image = decode_image(file)
        scale = max(Image.open(file).size) / max(image.size)
    return [[round(value * scale) for value in box] for box in detect_faces(image)]


class Command(BaseCommand):
    help = 'Prints one JSON line per image file: {"path", "faceBoxes": [[x, y, width, height]]}.'

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", metavar="PATH")

    def handle(self, *args: Any, **options: Any) -> None:
        failure_count = 0
        for path in options["paths"]:
            try:
                face_boxes = detect_faces_in_file(Path(path))
            except (OSError, ApiError) as error:
                failure_count += 1
                self.stderr.write(f"{path}: {error}")
            else:
                self.stdout.write(json.dumps({"path": path, "faceBoxes": face_boxes}))
        if failure_count:
            raise CommandError(f"{failure_count} of {len(options['paths'])} files were unreadable.")
