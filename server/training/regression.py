"""Ridge regression from second moments, so that a fold's rows are read once for all splits."""

import numpy as np

from rooms.analysis.arrays import FloatArray

RIDGE_PENALTY = 0.012
CONSISTENCY_PENALTY = 5


def calculate_moments(features: FloatArray, targets: FloatArray, weights: FloatArray) -> FloatArray:
    """Return the weighted mean outer product of the rows [features, 1, targets]."""
    rows = np.concatenate([features, np.ones((len(features), 1)), targets], 1, dtype=np.float32)
    rows *= np.sqrt(weights / weights.sum())[:, None]
    return np.asarray(rows.T @ rows)


def solve_ridge(moments: FloatArray, perturbations: FloatArray) -> FloatArray:
    """Return one row of weights per target, with the bias last.

    Each row of perturbations is a change of the features that is penalised for changing the output.
    """
    perturbation_count, feature_count = perturbations.shape
    perturbation_moments = perturbations.T @ perturbations / perturbation_count
    penalty = RIDGE_PENALTY * np.eye(feature_count) + CONSISTENCY_PENALTY * perturbation_moments
    input_moments, target_moments = np.hsplit(moments[: feature_count + 1], [feature_count + 1])
    weights = np.linalg.solve(input_moments + np.pad(penalty, (0, 1)), target_moments)
    return np.asarray(weights.T, dtype=np.float32)
