"""Runs MediaPipe's full-range BlazeFace model on one square window of an image."""

import math
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from ai_edge_litert.interpreter import Interpreter
from cv2.typing import MatLike

INPUT_SIZE = 192
ANCHOR_STRIDE = 4
ANCHORS_PER_ROW = INPUT_SIZE // ANCHOR_STRIDE


@dataclass(frozen=True)
class Square:
    """A square in image pixels, rotated clockwise about its centre by `roll_degrees`."""

    centre_x: float
    centre_y: float
    size: float
    roll_degrees: float = 0


@dataclass(frozen=True)
class Detection:
    square: Square
    score: float


class ImagePyramid:
    """Halved copies of an image, so that sampling a large window does not alias."""

    def __init__(self, pixels: MatLike) -> None:
        self.levels = [pixels]
        while max(self.levels[-1].shape[:2]) > INPUT_SIZE:
            self.levels.append(cv2.pyrDown(self.levels[-1]))

    def sample_window(self, window: Square) -> MatLike:
        level_index = math.floor(math.log2(window.size / INPUT_SIZE))
        level_index = min(max(level_index, 0), len(self.levels) - 1)
        return cv2.warpAffine(
            self.levels[level_index],
            get_input_to_image_matrix(window) / 2**level_index,
            (INPUT_SIZE, INPUT_SIZE),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        )


def get_input_to_image_matrix(window: Square) -> MatLike:
    """Return the affine matrix that maps network input coordinates to image coordinates."""
    input_centre = INPUT_SIZE / 2
    matrix = cv2.getRotationMatrix2D(
        (input_centre, input_centre), -window.roll_degrees, window.size / INPUT_SIZE
    )
    matrix[0, 2] += window.centre_x - input_centre
    matrix[1, 2] += window.centre_y - input_centre
    return matrix


class FaceNetwork:
    """Not thread-safe: the interpreter holds the input and the activations."""

    def __init__(self, model_path: Path) -> None:
        self.interpreter = Interpreter(model_path=str(model_path), num_threads=1)
        self.interpreter.allocate_tensors()
        self.input_index = self.interpreter.get_input_details()[0]["index"]
        self.output_indexes = [output["index"] for output in self.interpreter.get_output_details()]

    def detect_in_window(
        self, pyramid: ImagePyramid, window: Square, *, min_score: float
    ) -> list[Detection]:
        input_pixels = pyramid.sample_window(window).astype(np.float32) / 127.5 - 1
        self.interpreter.set_tensor(self.input_index, input_pixels[np.newaxis])
        self.interpreter.invoke()
        regressions, logits = map(self.interpreter.get_tensor, self.output_indexes)
        scores = 1 / (1 + np.exp(-np.clip(logits.ravel(), -30, 30)))
        matrix = get_input_to_image_matrix(window)

        detections = []
        for anchor_index in np.flatnonzero(scores >= min_score):
            row, column = divmod(int(anchor_index), ANCHORS_PER_ROW)
            offset, extent, right_eye, left_eye = regressions[0, anchor_index, :8].reshape(4, 2)
            input_x = (column + 0.5) * ANCHOR_STRIDE + offset[0]
            input_y = (row + 0.5) * ANCHOR_STRIDE + offset[1]
            centre_x, centre_y = matrix @ np.array([input_x, input_y, 1])
            eye_delta_x, eye_delta_y = left_eye - right_eye
            square = Square(
                centre_x=float(centre_x),
                centre_y=float(centre_y),
                size=max(float(extent.max()), 1) * window.size / INPUT_SIZE,
                roll_degrees=window.roll_degrees
                + math.degrees(math.atan2(eye_delta_y, eye_delta_x)),
            )
            detections.append(Detection(square, float(scores[anchor_index])))
        return detections
