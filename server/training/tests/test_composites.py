import numpy as np
import pytest

from training.composites import Compositor
from training.dataset import CLEAR, PILED, SCATTERED
from training.tests.factories import create_scene


@pytest.fixture
def compositor():
    piled_scene = create_scene(grey_level=40, mask_class=PILED, severity=4)
    return Compositor([create_scene(grey_level=120), piled_scene], np.random.default_rng(0))


def test_severity_rises_with_pile_height(compositor):
    scenes = [compositor.add_piles(create_scene(), height) for height in (0.2, 0.55, 0.9)]

    assert scenes[0].severity < scenes[1].severity < scenes[2].severity


def test_scattered_items_are_not_labelled_as_piles(compositor):
    assert compositor.add_scattered_items(create_scene()).mask.max() == SCATTERED


def test_control_patches_are_labelled_clear(compositor):
    scene = compositor.add_tidy_patches(create_scene())

    assert set(scene.mask[scene.pixels[..., 0] == 120]) == {CLEAR}


def test_compositing_does_not_modify_the_background(compositor):
    background = create_scene()

    compositor.add_piles(background, pile_height=0.5)

    np.testing.assert_equal(vars(background), vars(create_scene()))
