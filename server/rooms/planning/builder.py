"""Builds a plan from a severity, the member's preferences and, optionally, a coverage grid."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass

from rooms.planning.layout import (
    CoverageGrid,
    Region,
    describe_region,
    find_densest_side,
    find_start_region,
)
from rooms.planning.library.template import StepTemplate
from rooms.planning.outline import Section, build_outline
from rooms.planning.preferences import PlanPreferences, infer_room_type
from rooms.planning.summary import build_start_advice, build_summary


@dataclass(frozen=True)
class SuggestedStep:
    order: int
    text: str
    detail: str
    est_minutes: int
    area: str | None


@dataclass(frozen=True)
class SuggestedPlan:
    severity: int
    summary: str
    start_region: Region | None
    steps: list[SuggestedStep]


def build_plan(
    *,
    severity: int,
    room_name: str,
    preferences: PlanPreferences,
    coverage_grid: CoverageGrid | None = None,
    previous_step_texts: Iterable[str] = (),
) -> SuggestedPlan:
    """`previous_step_texts` are the steps that the member has done or skipped in this room."""
    room_type = preferences.room_type or infer_room_type(room_name)
    start_region = densest_side = None
    if coverage_grid and severity > 1:
        start_region = find_start_region(coverage_grid)
        densest_side = find_densest_side(coverage_grid)

    outline = build_outline(severity, room_type, preferences)
    templates = select_templates(outline, Counter(previous_step_texts))
    steps = [
        build_step(
            template=template,
            order=order,
            preferences=preferences,
            region=start_region if section.is_in_start_region else None,
            densest_side=densest_side,
        )
        for order, (section, template) in enumerate(zip(outline, templates, strict=True), start=1)
    ]
    summary = build_summary(severity=severity, densest_side=densest_side)
    return SuggestedPlan(severity, summary, start_region, steps)


def select_templates(outline: list[Section], use_counts: Counter[str]) -> list[StepTemplate]:
    """Return the least used option of each section, without duplicates. The first wins a tie."""
    templates: list[StepTemplate] = []
    for section in outline:
        candidates = (template for template in section.options if template not in templates)
        templates.append(min(candidates, key=lambda template: use_counts[template.text]))
    return templates


def build_step(
    *,
    template: StepTemplate,
    order: int,
    preferences: PlanPreferences,
    region: Region | None,
    densest_side: str | None,
) -> SuggestedStep:
    detail = template.detail
    if preferences.has_limited_mobility and template.seated_detail is not None:
        detail = template.seated_detail
    if region is not None and densest_side is not None:
        detail += f" {build_start_advice(start_region=region, densest_side=densest_side)}"
    est_minutes = min(template.minutes, preferences.session_minutes or template.minutes)
    if est_minutes < template.minutes:
        detail += f" Stop after {est_minutes} minutes: however far you get counts."
    area = describe_region(region) if region else None
    return SuggestedStep(order, template.text, detail, est_minutes, area)
