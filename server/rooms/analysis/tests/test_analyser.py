import numpy as np
import pytest
from PIL import Image, ImageFilter, ImageOps

from rooms.analysis.analyser import ModelRoomAnalyser
from rooms.analysis.interface import RetakeReason
from rooms.analysis.tests.images import draw_piled_room, draw_room
from training.augmentation import encode_jpeg
from training.variants import STABILITY_TRANSFORMS


@pytest.fixture(scope="module")
def analyse_image():
    analyser = ModelRoomAnalyser()
    return lambda image: analyser.analyse_photo(encode_jpeg(image))


def test_clear_room_has_severity_1(analyse_image):
    assert analyse_image(draw_room()).severity == 1


@pytest.mark.parametrize(("pile_height", "expected_severity"), [(0.3, 3), (0.5, 4), (0.85, 5)])
def test_severity_follows_pile_height(analyse_image, pile_height, expected_severity):
    assert analyse_image(draw_piled_room(pile_height)).severity == expected_severity


@pytest.mark.parametrize("pile_height", [0.3, 0.5, 0.85])
def test_clutter_coverage_approximates_piled_area(analyse_image, pile_height):
    analysis = analyse_image(draw_piled_room(pile_height))

    assert analysis.clutter_coverage == pytest.approx(pile_height, abs=0.1)


def test_coverage_grid_locates_pile_in_lower_left_corner(analyse_image):
    analysis = analyse_image(draw_piled_room(pile_height=0.4, pile_width=0.4))

    quadrant_means = np.reshape(analysis.coverage_grid, (2, 5, 2, 5)).mean(axis=(1, 3))
    assert (quadrant_means > 0.3).tolist() == [[False, False], [True, False]]


@pytest.mark.parametrize("transform_name", STABILITY_TRANSFORMS)
def test_severity_is_unchanged_by_transform(analyse_image, transform_name):
    image = draw_piled_room(pile_height=0.5)

    analysis = analyse_image(STABILITY_TRANSFORMS[transform_name](image))

    assert analysis.severity == analyse_image(image).severity


@pytest.mark.parametrize("border_colour", ["black", "white"])
def test_severity_is_unchanged_by_screenshot_borders(analyse_image, border_colour):
    image = draw_piled_room(pile_height=0.5)

    analysis = analyse_image(ImageOps.expand(image, (0, 400), border_colour))

    assert analysis.severity == analyse_image(image).severity


def test_room_piled_to_the_ceiling_has_no_retake_reason(analyse_image):
    assert analyse_image(draw_piled_room(pile_height=1)).retake_reason is None


def test_blurred_photo_has_retake_reason(analyse_image):
    image = draw_piled_room(pile_height=0.5).filter(ImageFilter.GaussianBlur(8))

    assert analyse_image(image).retake_reason is RetakeReason.BLURRED


@pytest.mark.parametrize("colour", ["black", "white"])
def test_uniform_image_has_severity_1(analyse_image, colour):
    assert analyse_image(Image.new("RGB", (1, 1), colour)).severity == 1
