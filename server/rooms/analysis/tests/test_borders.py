import numpy as np
import pytest

from rooms.analysis.borders import ContentBox, find_content_box, map_grid_to_photo


@pytest.mark.parametrize("border_level", [0, 255])
def test_content_box_excludes_borders_and_blended_rows(border_level):
    pixels = np.full((320, 320, 3), border_level, dtype=np.uint8)
    pixels[60:260, 10:300] = 128

    assert find_content_box(pixels) == ContentBox(left=12, top=62, right=298, bottom=258)


@pytest.mark.parametrize("grey_level", [0, 128, 255])
def test_content_box_of_uniform_image_is_the_whole_image(grey_level):
    pixels = np.full((320, 320, 3), grey_level, dtype=np.uint8)

    assert find_content_box(pixels) == ContentBox(left=0, top=0, right=320, bottom=320)


def test_map_grid_to_photo_sets_border_cells_to_zero():
    content_box = ContentBox(left=0, top=64, right=320, bottom=240)

    grid = map_grid_to_photo(np.ones((10, 10)), content_box)

    assert grid[:, 0].tolist() == [0, 0, 1, 1, 1, 1, 1, 0.5, 0, 0]
