from typing import IO

from PIL import Image

from community.faces.detection import detect_faces
from core.commands import ImageFileCommand
from core.errors import ApiError
from uploads.images import decode_image


class Command(ImageFileCommand):
    help = 'Prints one JSON line per image file: {"path", "faceBoxes": [[x, y, width, height]]}.'
    decoding_error = ApiError

    def describe_file(self, image_file: IO[bytes]) -> dict[str, object]:
        """Return the boxes in the pixels of the upright, full-size image."""
        image = decode_image(image_file)
        scale = max(Image.open(image_file).size) / max(image.size)
        face_boxes = [[round(value * scale) for value in box] for box in detect_faces(image)]
        return {"faceBoxes": face_boxes}
