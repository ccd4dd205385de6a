"""Fit the analyser's head to all photos and overwrite rooms/analysis/head.npz."""

from rooms.analysis.head import HEAD_PATH
from training.dataset import load_photos, split_into_folds
from training.fitting import fit_head
from training.pipeline import configure_process, parse_arguments, prepare_folds


def main() -> None:
    arguments = parse_arguments(__doc__)
    configure_process()
    photo_folds = split_into_folds(load_photos(arguments.data_directory))
    fit_head(prepare_folds(photo_folds, arguments.cache_directory)).save_weights(HEAD_PATH)
    print(f"Wrote {HEAD_PATH}")


if __name__ == "__main__":
    main()
