"""Runs the real model on a drawn face, because no evaluation photo may be redistributed."""

import io
import json

import pytest
from django.core.management import CommandError, call_command
from PIL import Image, ImageDraw, ImageFilter

from community.faces.blurring import blur_faces
from community.faces.detection import FaceDetectionError, detect_faces

BACKGROUND = (150, 170, 190)
EYE_CENTRES = [(80, 95), (120, 95)]


def draw_face():
    image = Image.new("RGB", (200, 200), BACKGROUND)
    draw = ImageDraw.Draw(image)
    draw.ellipse((42, 18, 158, 140), fill=(60, 40, 30))
    draw.rectangle((80, 150, 120, 200), fill=(190, 140, 115))
    draw.ellipse((52, 42, 148, 172), fill=(222, 172, 142))
    for x, y in EYE_CENTRES:
        draw.ellipse((x - 14, y - 10, x + 14, y + 8), fill=(185, 135, 112))
        draw.ellipse((x - 10, y - 4, x + 10, y + 4), fill=(235, 230, 225))
        draw.ellipse((x - 5, y - 5, x + 5, y + 5), fill=(35, 25, 20))
        draw.line((x - 12, y - 13, x + 12, y - 13), fill=(70, 45, 35), width=4)
    draw.ellipse((90, 117, 110, 125), fill=(165, 110, 92))
    draw.ellipse((83, 137, 117, 148), fill=(165, 80, 80))
    return image.filter(ImageFilter.GaussianBlur(1.5))


def create_scene(face, size=(800, 600), centre=(500, 300)):
    scene = Image.new("RGB", size, BACKGROUND)
    scene.paste(face, (centre[0] - face.width // 2, centre[1] - face.height // 2))
    return scene


def contains_point(box, point):
    x, y, width, height = box
    return x < point[0] < x + width and y < point[1] < y + height


@pytest.mark.parametrize(("size", "angle"), [(500, 0), (60, 0), (200, 40), (200, 90)])
def test_face_is_detected_at_size_and_angle(size, angle):
    face = draw_face().rotate(angle, fillcolor=BACKGROUND).resize((size, size))

    boxes = detect_faces(create_scene(face))

    assert any(contains_point(box, (500, 300)) for box in boxes)


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (2048, 1)])
def test_blank_image_has_no_faces(size):
    assert detect_faces(Image.new("RGB", size, BACKGROUND)) == []


def test_blurring_returns_face_count():
    _, face_count = blur_faces(draw_face())

    assert face_count == 1


def test_blurring_removes_dark_pixels_of_eyes():
    blurred_image, _ = blur_faces(draw_face())

    assert all(blurred_image.convert("L").getpixel(centre) > 100 for centre in EYE_CENTRES)


def test_missing_model_file_raises_face_detection_error(settings, tmp_path):
    settings.MODEL_DIRECTORY = tmp_path

    with pytest.raises(FaceDetectionError, match=r"face_detection_full_range\.tflite"):
        detect_faces(draw_face())


def test_command_reports_boxes_in_pixels_of_full_size_file(tmp_path):
    path = tmp_path / "large.jpg"
    create_scene(draw_face().resize((600, 600)), (4096, 2048), centre=(3500, 1500)).save(path)
    output = io.StringIO()

    call_command("detect_faces", path, stdout=output)

    assert any(
        contains_point(box, (3500, 1500)) for box in json.loads(output.getvalue())["faceBoxes"]
    )


def test_command_names_unreadable_file(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.jpg"):
        call_command("detect_faces", tmp_path / "absent.jpg")
