"""The trained layers that turn backbone features into a rating."""

from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Self

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from rooms.analysis.arrays import FloatArray
from rooms.analysis.interface import GRID_SIZE

HEAD_PATH = Path(__file__).with_name("head.npz")

# A steep slope makes the rating follow the extent of the clutter, not the head's confidence,
# which is lower for unfamiliar rooms.
SIGMOID_SLOPE = 16


@dataclass(frozen=True)
class Prediction:
    severity_score: float
    coverage_grid: FloatArray
    is_room: bool

    @property
    def severity(self) -> int:
        return round_severity(self.severity_score)


@dataclass(frozen=True)
class Head:
    """Four linear classifiers, each with its bias last, and the severity added per pile height.

    Attributes:
        clutter_weights: Whether a cell shows clutter, scattered or piled.
        pile_weights: Whether a cell shows a pile.
        untidy_weights: Whether the whole photo has severity 2 or more.
        room_weights: Whether the whole photo shows a room.
        height_weights: One non-negative weight per value of measure_pile_heights.
    """

    clutter_weights: FloatArray
    pile_weights: FloatArray
    untidy_weights: FloatArray
    room_weights: FloatArray
    height_weights: FloatArray

    @classmethod
    def load_weights(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            return cls(**arrays)

    def save_weights(self, path: Path) -> None:
        np.savez(path, **asdict(self))

    def predict_rating(self, features: FloatArray) -> Prediction:
        mean_features = features.mean(axis=(0, 1), dtype=np.float32)
        untidy_probability = predict_probabilities(mean_features, self.untidy_weights)
        pile_heights = measure_pile_heights(predict_probabilities(features, self.pile_weights))
        return Prediction(
            severity_score=float(1 + untidy_probability + pile_heights @ self.height_weights),
            coverage_grid=predict_probabilities(features, self.clutter_weights),
            is_room=bool(predict_probabilities(mean_features, self.room_weights) >= 0.5),
        )


def round_severity(severity_score: float) -> int:
    return min(round(severity_score), 5)


def calculate_scores(features: FloatArray, weights: FloatArray) -> FloatArray:
    return np.asarray(features @ weights[:-1] + weights[-1])


def apply_sigmoid(scores: FloatArray) -> FloatArray:
    return np.asarray((1 + np.tanh(SIGMOID_SLOPE * scores / 2)) / 2)


def predict_probabilities(features: FloatArray, weights: FloatArray) -> FloatArray:
    return apply_sigmoid(calculate_scores(features, weights))


def measure_pile_heights(pile_grid: FloatArray) -> FloatArray:
    """Return the fraction of columns with an unbroken pile of 1, 2, ..., GRID_SIZE cells."""
    return np.array(
        [
            sliding_window_view(pile_grid, height, axis=0).min(axis=-1).max(axis=0).mean()
            for height in range(1, GRID_SIZE + 1)
        ]
    )
