"""Measures face detection on labelled photos, in several sizes, angles and occlusions."""

import json
from collections.abc import Callable
from functools import partial
from pathlib import Path
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand, CommandParser
from PIL import Image, ImageDraw, ImageOps

from community.faces.detection import Box, detect_faces

# A face counts as covered when this fraction of its labelled box is inside detected boxes.
MIN_COVERED_FRACTION = 0.8
OCCLUSION_COLOUR = (90, 120, 160)

Transform = Callable[[Image.Image], Image.Image]


def pad_image(image: Image.Image, *, factor: int) -> Image.Image:
    frame = Image.new(image.mode, (image.width * factor, image.height * factor))
    frame.paste(image, (image.width * 2 // 3, image.height // 2))
    return frame


TRANSFORMS: dict[str, Transform] = {
    "full size": Image.Image.copy,
    "mirrored": ImageOps.mirror,
    "1/4 of the frame": partial(pad_image, factor=2),
    "1/16 of the frame": partial(pad_image, factor=4),
    "rotated 30 degrees": partial(Image.Image.rotate, angle=-30, expand=True),
    "rotated 90 degrees": partial(Image.Image.rotate, angle=-90, expand=True),
}
# (left, top, right, bottom) as fractions of each labelled box.
OCCLUSIONS = {"lower 40% hidden": (0, 0.6, 1, 1), "right 35% hidden": (0.65, 0, 1, 1)}


def occlude_faces(image: Image.Image, faces: list[Box], part: tuple[float, ...]) -> Image.Image:
    result = image.copy()
    left, top, right, bottom = part
    for x, y, width, height in faces:
        corners = (x + left * width, y + top * height, x + right * width, y + bottom * height)
        ImageDraw.Draw(result).rectangle(corners, fill=OCCLUSION_COLOUR)
    return result


def create_mask(size: tuple[int, int], boxes: list[Box]) -> Image.Image:
    mask = Image.new("1", size)
    for x, y, width, height in boxes:
        mask.paste(1, (x, y, x + width, y + height))
    return mask


def count_covered_faces(image: Image.Image, faces: list[Box], transform: Transform) -> int:
    transformed_image = transform(image)
    detected_mask = np.asarray(create_mask(transformed_image.size, detect_faces(transformed_image)))
    face_masks = [np.asarray(transform(create_mask(image.size, [face]))) for face in faces]
    return sum(bool(detected_mask[mask].mean() >= MIN_COVERED_FRACTION) for mask in face_masks)


class Command(BaseCommand):
    help = "Prints how many faces are covered. DIRECTORY holds the photos and boxes.json."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, metavar="DIRECTORY")

    def handle(self, *args: Any, **options: Any) -> None:
        directory = options["directory"]
        photos = [
            (Image.open(directory / file_name).convert("RGB"), [Box(*box) for box in boxes])
            for file_name, boxes in json.loads((directory / "boxes.json").read_text()).items()
        ]
        for name, transform in TRANSFORMS.items():
            self.print_result(name, photos, transform)
        for name, part in OCCLUSIONS.items():
            occluded_photos = [
                (occlude_faces(image, faces, part), faces) for image, faces in photos
            ]
            self.print_result(name, occluded_photos, Image.Image.copy)

    def print_result(
        self, name: str, photos: list[tuple[Image.Image, list[Box]]], transform: Transform
    ) -> None:
        covered_count = sum(count_covered_faces(image, faces, transform) for image, faces in photos)
        self.stdout.write(f"{name}: {covered_count} of {sum(len(faces) for _, faces in photos)}")
