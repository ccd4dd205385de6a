import numpy as np
from PIL import ImageFilter

from rooms.analysis.interface import RetakeReason
from rooms.analysis.preprocessing import IMAGE_SIZE
from rooms.analysis.quality import find_retake_reason
from rooms.analysis.tests.images import draw_room

ROOM_IMAGE = draw_room().resize((IMAGE_SIZE, IMAGE_SIZE))
ROOM_PIXELS = np.asarray(ROOM_IMAGE)


def test_dim_room_needs_no_retake():
    assert find_retake_reason(ROOM_PIXELS // 3, is_room=True) is None


def test_very_dark_room_is_dark():
    assert find_retake_reason(ROOM_PIXELS // 10, is_room=True) is RetakeReason.DARK


def test_horizontal_motion_blur_is_blurred():
    pixels = np.asarray(ROOM_IMAGE.filter(ImageFilter.BoxBlur((10, 0))))

    assert find_retake_reason(pixels, is_room=True) is RetakeReason.BLURRED


def test_sharp_image_of_another_subject_is_not_a_room():
    assert find_retake_reason(ROOM_PIXELS, is_room=False) is RetakeReason.NOT_A_ROOM


def test_dark_takes_precedence_over_not_a_room():
    assert find_retake_reason(ROOM_PIXELS // 10, is_room=False) is RetakeReason.DARK
