import numpy as np
import pytest

from rooms.analysis.head import HEAD_PATH, Head, measure_pile_heights, round_severity


def test_pile_heights_count_columns_up_to_the_pile_height():
    pile_grid = np.zeros((10, 10))
    pile_grid[7:, :5] = 1

    assert measure_pile_heights(pile_grid).tolist() == [0.5] * 3 + [0] * 7


def test_pile_heights_do_not_join_separate_piles():
    pile_grid = np.zeros((10, 10))
    pile_grid[::2] = 1

    assert measure_pile_heights(pile_grid).tolist() == [1] + [0] * 9


def test_tall_pile_scores_higher_than_flat_pile_of_equal_area():
    flat_grid = np.zeros((10, 10))
    flat_grid[7:] = 1
    tall_grid = np.zeros((10, 10))
    tall_grid[4:, :5] = 1
    weights = Head.load_weights(HEAD_PATH).height_weights

    assert measure_pile_heights(tall_grid) @ weights > measure_pile_heights(flat_grid) @ weights


@pytest.mark.parametrize(("score", "expected_severity"), [(1, 1), (1.6, 2), (3.4, 3), (5.9, 5)])
def test_round_severity_returns_nearest_level(score, expected_severity):
    assert round_severity(score) == expected_severity
