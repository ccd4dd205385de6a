import pytest

from training.metrics import Metric


@pytest.mark.parametrize(
    ("target", "expected_text"),
    [
        ({"minimum": 0.5}, "50.0% or more: met"),
        ({"minimum": 0.6}, "60.0% or more: MISSED"),
        ({"maximum": 0.5}, "50.0% or less: met"),
        ({"maximum": 0}, "0.0% or less: MISSED"),
        ({}, ""),
    ],
)
def test_format_target_states_whether_the_value_meets_it(target, expected_text):
    assert Metric("Agreement", 0.5, **target).format_target() == expected_text
