import csv

import pytest

from rooms.analysis.preprocessing import IMAGE_SIZE
from training.dataset import LABELS_PATH, Category, load_photos, parse_mask, split_into_folds
from training.tests.factories import create_photo


def test_every_label_covers_the_whole_image():
    rows = csv.DictReader(LABELS_PATH.read_text().splitlines())

    assert {parse_mask(row["cells"]).shape for row in rows} == {(IMAGE_SIZE, IMAGE_SIZE)}


@pytest.mark.parametrize(
    ("category", "related_stems"),
    [
        (Category.CLUTTERED, {"21", "69"}),
        (Category.LISTING, {"3_bathroom", "3_bedroom", "3_kitchen"}),
        (Category.LISTING, {"9_bedroom", "21_bedroom"}),
    ],
)
def test_related_photos_share_a_fold(category, related_stems):
    photos = [create_photo(category, stem) for stem in [*related_stems, *range(100, 104)]]

    folds = split_into_folds(photos)

    assert related_stems in [{photo.path.stem for photo in fold} for fold in folds]


def test_load_photos_names_an_empty_directory(tmp_path):
    with pytest.raises(FileNotFoundError, match="rooms/tidy"):
        load_photos(tmp_path)
