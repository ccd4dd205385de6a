"""Finds faces in two stages: a multi-scale scan for candidates, then a score of crops of each."""

import math
import threading
from collections.abc import Iterator
from dataclasses import replace
from functools import cache
from itertools import product
from typing import NamedTuple

import cv2
import numpy as np
from django.conf import settings
from PIL import Image

from community.faces.network import Detection, FaceNetwork, ImagePyramid, Square

MODEL_FILE_NAME = "face_detection_full_range.tflite"

# The model finds faces from about 7% of its window, and up to about 45 degrees from upright.
# Each key is a window size as a fraction of the image's long edge.
ROLL_DEGREES_BY_WINDOW_SCALE = {1.0: (0, 90, 270), 0.44: (0, 90, 270), 0.2: (0,)}
WINDOW_OVERLAP = 0.21
MIN_CANDIDATE_SCORE = 0.3
MAX_CANDIDATE_OVERLAP = 0.3
MIN_FACE_SIZE_PIXELS = 7
MIN_CONFIRMED_SCORE = 0.52
# The model's box spans eyebrows to chin. The margin adds the forehead, ears and jaw.
HEAD_SCALE = 1.6


class FaceDetectionError(Exception):
    """The face model could not be loaded or run."""


class Box(NamedTuple):
    x: int
    y: int
    width: int
    height: int


_load_network = cache(FaceNetwork)
_network_lock = threading.Lock()


def detect_faces(image: Image.Image) -> list[Box]:
    """Return a box around each face in an RGB `image`, or raise FaceDetectionError."""
    model_path = settings.MODEL_DIRECTORY / MODEL_FILE_NAME
    pyramid = ImagePyramid(np.asarray(image))
    try:
        with _network_lock:
            network = _load_network(model_path)
            faces = [
                candidate.square
                for candidate in _find_candidates(network, pyramid, image.size)
                if _score_candidate(network, pyramid, candidate) >= MIN_CONFIRMED_SCORE
            ]
    except (ValueError, RuntimeError) as error:
        raise FaceDetectionError(f"Face detection with {model_path} failed: {error}") from error
    boxes = [get_head_box(face, image.size) for face in faces]
    return [box for box in boxes if box.width > 0 and box.height > 0]


def generate_scan_windows(image_size: tuple[int, int]) -> Iterator[Square]:
    for scale, roll_angles in ROLL_DEGREES_BY_WINDOW_SCALE.items():
        window_size = scale * max(image_size)
        x_centres, y_centres = (_get_window_centres(length, window_size) for length in image_size)
        for centre_x, centre_y, roll_degrees in product(x_centres, y_centres, roll_angles):
            yield Square(centre_x, centre_y, window_size, roll_degrees)


def get_head_box(face: Square, image_size: tuple[int, int]) -> Box:
    radius = face.size * HEAD_SCALE / 2
    left = max(round(face.centre_x - radius), 0)
    top = max(round(face.centre_y - radius), 0)
    right = min(round(face.centre_x + radius), image_size[0])
    bottom = min(round(face.centre_y + radius), image_size[1])
    return Box(left, top, right - left, bottom - top)


def _get_window_centres(length: int, window_size: float) -> list[float]:
    if length <= window_size:
        return [length / 2]
    stride_count = math.ceil((length - window_size) / (window_size * (1 - WINDOW_OVERLAP)))
    stride = (length - window_size) / stride_count
    return [window_size / 2 + index * stride for index in range(stride_count + 1)]


def _find_candidates(
    network: FaceNetwork, pyramid: ImagePyramid, image_size: tuple[int, int]
) -> list[Detection]:
    detections = [
        detection
        for window in generate_scan_windows(image_size)
        for detection in network.detect_in_window(pyramid, window, min_score=MIN_CANDIDATE_SCORE)
        if detection.square.size >= MIN_FACE_SIZE_PIXELS
    ]
    kept_indexes = cv2.dnn.NMSBoxes(
        [_get_rectangle(detection.square) for detection in detections],
        [detection.score for detection in detections],
        score_threshold=0,
        nms_threshold=MAX_CANDIDATE_OVERLAP,
    )
    return [detections[index] for index in kept_indexes]


def _score_candidate(network: FaceNetwork, pyramid: ImagePyramid, candidate: Detection) -> float:
    """Average the scan's score with the best score in two crops of `candidate`."""
    face = candidate.square
    # The second crop ignores the estimated roll, which is unreliable for a partly hidden face.
    windows = [replace(face, size=face.size * 5), replace(face, size=face.size * 4, roll_degrees=0)]
    crop_scores = [
        detection.score
        for window in windows
        for detection in network.detect_in_window(pyramid, window, min_score=MIN_CANDIDATE_SCORE)
        if _is_same_face(detection.square, face)
    ]
    return (candidate.score + max(crop_scores, default=0)) / 2


def _is_same_face(first: Square, second: Square) -> bool:
    distance = math.hypot(first.centre_x - second.centre_x, first.centre_y - second.centre_y)
    return distance < second.size / 2 and 0.5 < first.size / second.size < 2


def _get_rectangle(square: Square) -> tuple[float, float, float, float]:
    radius = square.size / 2
    return square.centre_x - radius, square.centre_y - radius, square.size, square.size
