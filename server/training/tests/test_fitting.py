import numpy as np
import pytest

from rooms.analysis.head import Head
from training.fitting import fit_head, prepare_fold
from training.regression import calculate_moments, solve_ridge
from training.samples import Sample, SampleKind

PILE_ROW_COUNTS = {1: 0, 2: 0, 3: 3, 4: 5, 5: 8}


def create_sample(severity, rng, kind=SampleKind.ROOM):
    """Return a sample whose four feature channels are its targets plus noise."""
    channels = np.zeros((10, 10, 4))
    channels[10 - PILE_ROW_COUNTS[severity] :, :, :2] = 1
    channels[9, :, 0] = severity > 1
    channels[..., 2] = severity > 1
    channels[..., 3] = kind is SampleKind.ROOM
    features = channels + rng.normal(0, 0.2, channels.shape)
    return Sample(kind, severity, features, channels[..., :2], perturbation=np.zeros(4))


@pytest.fixture(scope="module")
def head():
    rng = np.random.default_rng(0)
    folds = []
    for _ in range(3):
        samples = [create_sample(severity, rng) for severity in [1, 2, 3, 4, 5] * 20]
        samples += [create_sample(1, rng, SampleKind.NON_ROOM) for _ in range(10)]
        folds.append(prepare_fold(samples))
    return fit_head(folds)


@pytest.mark.parametrize("severity", PILE_ROW_COUNTS)
def test_fitted_head_predicts_severity_of_unseen_sample(head, severity):
    sample = create_sample(severity, np.random.default_rng(1))

    assert head.predict_rating(sample.features).severity == severity


def test_fitted_head_detects_non_room(head):
    sample = create_sample(1, np.random.default_rng(1), SampleKind.NON_ROOM)

    assert not head.predict_rating(sample.features).is_room


def test_saved_head_loads_with_equal_weights(head, tmp_path):
    head.save_weights(tmp_path / "head.npz")

    np.testing.assert_equal(vars(Head.load_weights(tmp_path / "head.npz")), vars(head))


def test_solve_ridge_prefers_the_feature_that_perturbations_leave_unchanged():
    targets = np.array([[0.0], [1.0]])
    moments = calculate_moments(np.hstack([targets, targets]), targets, weights=np.ones(2))

    [weights] = solve_ridge(moments, perturbations=np.array([[0.0, 1.0]]))

    assert weights[:2] == pytest.approx([1, 0], abs=0.1)
