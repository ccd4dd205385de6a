from PIL import Image

from community.faces.detection import Box, detect_faces

# Only this many average colours of a box remain. A Gaussian blur could be partly inverted.
BLUR_GRID_SIZE = (3, 3)


def blur_faces(image: Image.Image) -> tuple[Image.Image, int]:
    """Return a copy of `image` with its faces blurred, and their count."""
    boxes = detect_faces(image)
    return blur_boxes(image, boxes), len(boxes)


def blur_boxes(image: Image.Image, boxes: list[Box]) -> Image.Image:
    """Return a copy of `image` in which the part of each box inside the image is blurred."""
    result = image.copy()
    for box in boxes:
        right = min(box.x + box.width, image.width)
        bottom = min(box.y + box.height, image.height)
        if right > box.x and bottom > box.y:
            region = result.crop((box.x, box.y, right, bottom))
            averages = region.resize(BLUR_GRID_SIZE, Image.Resampling.BOX)
            result.paste(averages.resize(region.size, Image.Resampling.BICUBIC), (box.x, box.y))
    return result
