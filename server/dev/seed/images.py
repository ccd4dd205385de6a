"""The drawn rooms that the seed stores as photos."""

from django.conf import settings
from PIL import Image

from uploads.images import decode_image

IMAGE_DIRECTORY = settings.BASE_DIRECTORY.parent / "dev" / "pictures"
IMAGE_NAMES_BY_SEVERITY = {4: "room-full.jpg", 3: "room-halfway.jpg", 1: "room-clear.jpg"}


def load_room_image(severity: int) -> Image.Image:
    with (IMAGE_DIRECTORY / IMAGE_NAMES_BY_SEVERITY[severity]).open("rb") as file:
        return decode_image(file)
