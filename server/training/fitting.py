"""Fits a Head to the samples of several folds."""

from dataclasses import dataclass

import numpy as np
from sklearn.linear_model import Ridge

from rooms.analysis.arrays import FloatArray
from rooms.analysis.head import Head, apply_sigmoid, calculate_scores, measure_pile_heights
from rooms.analysis.interface import GRID_SIZE
from training.regression import calculate_moments, solve_ridge
from training.samples import Sample, SampleKind

CLUTTERED_PHOTO_WEIGHT = 2.5
NON_ROOM_WEIGHT = 5

# Composites separate easily from tidy rooms, so photos set the boundary of severities 1 and 2.
UNTIDY_COMPOSITE_WEIGHT = 0.3

HEIGHT_PENALTY = 10


@dataclass(frozen=True)
class TrainingFold:
    room_samples: list[Sample]
    perturbations: FloatArray
    cell_moments: FloatArray
    untidy_moments: FloatArray
    room_moments: FloatArray


def prepare_fold(samples: list[Sample]) -> TrainingFold:
    room_samples = [sample for sample in samples if sample.kind is not SampleKind.NON_ROOM]
    weights = get_sample_weights(room_samples)
    is_composite = [sample.kind is SampleKind.COMPOSITE for sample in room_samples]
    is_untidy = [sample.severity > 1 for sample in room_samples]
    is_room = [sample.kind is not SampleKind.NON_ROOM for sample in samples]
    return TrainingFold(
        room_samples=room_samples,
        perturbations=np.array(
            [sample.perturbation for sample in samples if sample.perturbation is not None]
        ),
        cell_moments=calculate_cell_moments(room_samples, weights),
        untidy_moments=calculate_photo_moments(
            room_samples, is_untidy, np.where(is_composite, UNTIDY_COMPOSITE_WEIGHT, weights)
        ),
        room_moments=calculate_photo_moments(
            samples, is_room, np.where(is_room, 1.0, NON_ROOM_WEIGHT)
        ),
    )


def get_sample_weights(samples: list[Sample]) -> FloatArray:
    is_cluttered = [sample.kind is SampleKind.ROOM and sample.severity > 1 for sample in samples]
    return np.where(is_cluttered, CLUTTERED_PHOTO_WEIGHT, 1)


def calculate_cell_moments(samples: list[Sample], weights: FloatArray) -> FloatArray:
    cell_count = GRID_SIZE**2
    return calculate_moments(
        np.concatenate([sample.features.reshape(cell_count, -1) for sample in samples]),
        np.concatenate([sample.cell_targets.reshape(cell_count, -1) for sample in samples]),
        weights.repeat(cell_count),
    )


def calculate_photo_moments(
    samples: list[Sample], targets: list[bool], weights: FloatArray
) -> FloatArray:
    features = np.array([sample.features.mean(axis=(0, 1), dtype=float) for sample in samples])
    return calculate_moments(features, np.array(targets, dtype=float)[:, None], weights)


def fit_head(folds: list[TrainingFold]) -> Head:
    """Fit every weight and threshold from folds alone."""
    samples = [sample for fold in folds for sample in fold.room_samples]
    cell_scores = predict_out_of_fold(folds)
    clutter_threshold, pile_threshold = fit_cell_thresholds(samples, cell_scores)
    pile_grids = apply_sigmoid(cell_scores[..., 1] - pile_threshold)

    clutter_weights, pile_weights = fit_cell_weights(folds)
    [untidy_weights] = fit_weights(folds, [fold.untidy_moments for fold in folds])
    [room_weights] = fit_weights(folds, [fold.room_moments for fold in folds])
    return Head(
        clutter_weights=subtract_threshold(clutter_weights, clutter_threshold),
        pile_weights=subtract_threshold(pile_weights, pile_threshold),
        untidy_weights=subtract_threshold(untidy_weights, 0.5),
        room_weights=subtract_threshold(room_weights, 0.5),
        height_weights=fit_height_weights(samples, pile_grids),
    )


def fit_weights(folds: list[TrainingFold], fold_moments: list[FloatArray]) -> FloatArray:
    perturbations = np.concatenate([fold.perturbations for fold in folds])
    return solve_ridge(np.mean(fold_moments, axis=0), perturbations)


def fit_cell_weights(folds: list[TrainingFold]) -> FloatArray:
    return fit_weights(folds, [fold.cell_moments for fold in folds])


def exclude_fold(folds: list[TrainingFold], excluded_fold: TrainingFold) -> list[TrainingFold]:
    return [fold for fold in folds if fold is not excluded_fold]


def predict_out_of_fold(folds: list[TrainingFold]) -> FloatArray:
    """Score each fold's cells with the other folds' weights, as unseen photos are scored."""
    cell_scores = []
    for fold in folds:
        weights = fit_cell_weights(exclude_fold(folds, fold))
        cell_scores += [
            calculate_scores(sample.features, weights.T) for sample in fold.room_samples
        ]
    return np.array(cell_scores)


def fit_cell_thresholds(samples: list[Sample], cell_scores: FloatArray) -> list[float]:
    """Return the thresholds that mark as many cells of the photos as their labels do."""
    is_photo = [sample.kind is SampleKind.ROOM for sample in samples]
    photo_scores = cell_scores[is_photo]
    photo_targets = np.array([sample.cell_targets for sample in samples])[is_photo]
    return [
        float(np.quantile(scores, 1 - targets.mean()))
        for scores, targets in zip(photo_scores.T, photo_targets.T, strict=True)
    ]


def fit_height_weights(samples: list[Sample], pile_grids: FloatArray) -> FloatArray:
    """Fit the severity above 2. Non-negative weights ensure that a larger pile never lowers it."""
    regression = Ridge(HEIGHT_PENALTY, fit_intercept=False, positive=True)
    regression.fit(
        [measure_pile_heights(pile_grid) for pile_grid in pile_grids],
        [max(sample.severity - 2, 0) for sample in samples],
        sample_weight=get_sample_weights(samples),
    )
    return np.asarray(regression.coef_)


def subtract_threshold(weights: FloatArray, threshold: float) -> FloatArray:
    return np.append(weights[:-1], weights[-1] - threshold)
