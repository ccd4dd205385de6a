"""The rows of the evaluation table."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import combinations
from statistics import fmean

from sklearn.metrics import roc_auc_score

from training.cross_validation import GRADED_CATEGORIES, PhotoResult, Rating
from training.dataset import Category
from training.variants import RETAKE_TRANSFORMS, STABILITY_TRANSFORMS, STRESS_TRANSFORMS


@dataclass(frozen=True)
class Metric:
    name: str
    value: float
    value_format: str = ".1%"
    minimum: float | None = None
    maximum: float | None = None

    def format_row(self) -> str:
        return f"| {self.name} | {self.value:{self.value_format}} | {self.format_target()} |"

    def format_target(self) -> str:
        if self.minimum is not None:
            target = f"{self.minimum:{self.value_format}} or more"
            is_met = self.value >= self.minimum
        elif self.maximum is not None:
            target = f"{self.maximum:{self.value_format}} or less"
            is_met = self.value <= self.maximum
        else:
            return ""
        return f"{target}: {'met' if is_met else 'MISSED'}"


def select_ratings(results: list[PhotoResult], *categories: Category) -> list[Rating]:
    return [result.rating for result in results if result.photo.category in categories]


def calculate_agreement(ratings: Iterable[Rating], tolerance: int) -> float:
    return fmean(abs(rating.severity - rating.expected_severity) <= tolerance for rating in ratings)


def measure_accuracy(results: list[PhotoResult]) -> Iterator[Metric]:
    graded_ratings = select_ratings(results, *GRADED_CATEGORIES)
    tidy_ratings = select_ratings(results, Category.TIDY)
    cluttered_ratings = select_ratings(results, Category.CLUTTERED)
    hard_negative_ratings = select_ratings(results, Category.HARD_NEGATIVE)
    listing_ratings = select_ratings(results, Category.LISTING)
    is_cluttered = [rating.expected_severity > 1 for rating in graded_ratings]
    score_auc = roc_auc_score(is_cluttered, [rating.severity_score for rating in graded_ratings])
    coverage_auc = roc_auc_score(
        is_cluttered, [rating.clutter_coverage for rating in graded_ratings]
    )

    yield Metric(
        "Tidy against cluttered, AUC of the severity score", score_auc, ".3f", minimum=0.98
    )
    yield Metric("Tidy against cluttered, AUC of the coverage", coverage_auc, ".3f", minimum=0.98)
    yield Metric(
        "Within one level of the label", calculate_agreement(graded_ratings, 1), minimum=0.95
    )
    yield Metric("Equal to the label", calculate_agreement(graded_ratings, 0), minimum=0.55)
    yield Metric(
        "Equal to the label, cluttered rooms only", calculate_agreement(cluttered_ratings, 0)
    )
    yield Metric("Tidy rooms rated 1", calculate_agreement(tidy_ratings, 0), minimum=0.8)
    yield Metric("Listing photos rated 1", calculate_agreement(listing_ratings, 0))
    yield Metric(
        "Busy but tidy rooms rated 3 or more",
        fmean(rating.severity >= 3 for rating in hard_negative_ratings),
        maximum=0.02,
    )
    yield Metric(
        "Rooms labelled 2 or 3 that are rated 4 or 5",
        fmean(rating.severity >= 4 for rating in cluttered_ratings if rating.expected_severity < 4),
    )


def calculate_differences(results: Iterable[PhotoResult], variant_name: str) -> list[int]:
    return [
        abs(result.variant_ratings[variant_name].severity - result.rating.severity)
        for result in results
        if result.variant_ratings
    ]


def measure_stability(results: list[PhotoResult]) -> Iterator[Metric]:
    for name in STABILITY_TRANSFORMS | STRESS_TRANSFORMS:
        yield Metric(
            f"Same rating after {name}",
            fmean(difference == 0 for difference in calculate_differences(results, name)),
            minimum=0.9 if name in STABILITY_TRANSFORMS else None,
        )
    cluttered_results = [
        result for result in results if result.photo.category is Category.CLUTTERED
    ]
    yield Metric(
        "Same rating after the worst of the first four, cluttered rooms only",
        min(
            calculate_differences(cluttered_results, name).count(0) for name in STABILITY_TRANSFORMS
        )
        / len(cluttered_results),
    )
    yield Metric(
        "Largest change after the first four, in levels",
        max(max(calculate_differences(results, name)) for name in STABILITY_TRANSFORMS),
        ".0f",
        maximum=1,
    )


def measure_composites(series: list[list[Rating]]) -> Iterator[Metric]:
    piled_ratings = [
        rating for steps in series for rating in steps if rating.expected_severity >= 3
    ]
    yield Metric(
        "Composites of levels 3 to 5, within one level", calculate_agreement(piled_ratings, 1)
    )
    yield Metric("Composites of levels 3 to 5, exact", calculate_agreement(piled_ratings, 0))
    yield Metric(
        "Pairs from a nine-step composite series in the correct order",
        fmean(
            (first.severity_score < second.severity_score)
            == (first.expected_score < second.expected_score)
            for steps in series
            for first, second in combinations(steps, 2)
        ),
    )


def measure_retakes(results: list[PhotoResult]) -> Iterator[Metric]:
    room_ratings = select_ratings(results, *set(Category) - {Category.NON_ROOM})
    non_room_ratings = select_ratings(results, Category.NON_ROOM)
    groups = {"room photos": room_ratings, "images that are not rooms": non_room_ratings}
    for name in RETAKE_TRANSFORMS:
        groups[f"{name} copies"] = [
            result.variant_ratings[name] for result in results if result.variant_ratings
        ]
    for name, ratings in groups.items():
        retake_rate = fmean(rating.retake_reason is not None for rating in ratings)
        yield Metric(f"Retake suggested for {name}", retake_rate)
