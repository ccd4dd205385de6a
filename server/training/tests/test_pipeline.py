from pathlib import Path
from unittest.mock import Mock

import pytest

from training.dataset import Category, Photo
from training.pipeline import load_samples
from training.tests.factories import create_scene


def create_fold(**scene_options):
    return [Photo(Path("1.jpg"), Category.CLUTTERED, create_scene(**scene_options))]


@pytest.mark.parametrize(
    ("scene_options", "expected_samples"),
    [({}, ["cached"]), ({"grey_level": 10}, ["new"]), ({"severity": 3}, ["new"])],
)
def test_cache_applies_only_to_the_same_photos_and_labels(
    monkeypatch, tmp_path, scene_options, expected_samples
):
    monkeypatch.setattr("training.pipeline.load_backbone", Mock())
    monkeypatch.setattr("training.pipeline.create_samples", Mock(side_effect=[["cached"], ["new"]]))
    load_samples(create_fold(), 0, tmp_path)

    assert load_samples(create_fold(**scene_options), 0, tmp_path) == expected_samples
