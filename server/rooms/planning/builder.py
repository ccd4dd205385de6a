"""Builds a plan from a severity, the member's preferences and, optionally, a coverage grid."""

from dataclasses import dataclass

from rooms.planning.layout import (
    CoverageGrid,
    Region,
    describe_region,
    find_fullest_side,
    find_start_region,
)
from rooms.planning.library import general, safety
from rooms.planning.library.contents import CONTENTS_STEPS
from rooms.planning.library.essentials import ESSENTIAL_STEPS
from rooms.planning.library.surfaces import SURFACE_STEPS
from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.library.uses import INTENDED_USE_STEPS
from rooms.planning.preferences import PlanPreferences, RoomType, infer_room_type
from rooms.planning.summary import build_summary

MAX_CONTENTS_STEP_COUNT = 3
# Steps from these options take place in the start region. A plan has at most one of them.
START_REGION_OPTIONS = (safety.PATH_STEPS, general.PILE_STEPS, general.SCATTERED_STEPS)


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
    completed_plan_count: int = 0,
) -> SuggestedPlan:
    """`completed_plan_count` rotates each position's options, so that the next plan differs."""
    room_type = preferences.room_type or infer_room_type(room_name)
    start_region = find_start_region(coverage_grid) if coverage_grid and severity > 1 else None
    start_area = describe_region(start_region) if start_region else None
    fullest_side = find_fullest_side(coverage_grid) if coverage_grid else None
    outline = [
        *list_access_options(severity, preferences),
        *list_heat_options(severity, room_type, preferences),
        *list_sorting_options(severity, room_type, preferences),
        *list_final_options(severity, preferences),
    ]
    steps = [
        build_step(
            template=options[completed_plan_count % len(options)],
            order=order,
            area=start_area if options in START_REGION_OPTIONS else None,
            preferences=preferences,
        )
        for order, options in enumerate(outline, start=1)
    ]
    summary = build_summary(severity=severity, fullest_side=fullest_side)
    return SuggestedPlan(severity, summary, start_region, steps)


def list_access_options(severity: int, preferences: PlanPreferences) -> list[StepOptions]:
    outline = []
    if severity >= 3 or preferences.is_exit_blocked or preferences.is_heat_source_blocked:
        outline.append(safety.ALARM_STEPS)
    if severity >= 4 or preferences.is_exit_blocked:
        outline.append(safety.EXIT_STEPS)
    if preferences.is_exit_blocked:
        outline.append(safety.BLOCKED_EXIT_STEPS)
    if severity == 3:
        outline.append(general.PILE_STEPS)
    if severity >= 4:
        outline.append(safety.PATH_STEPS)
    if severity == 5:
        outline.append(safety.PATH_EXTENSION_STEPS)
    return outline


def list_heat_options(
    severity: int, room_type: str, preferences: PlanPreferences
) -> list[StepOptions]:
    if room_type == RoomType.KITCHEN:
        return [safety.COOKER_STEPS] if severity >= 3 or preferences.is_heat_source_blocked else []
    return [safety.HEATER_STEPS] if severity == 5 or preferences.is_heat_source_blocked else []


def list_sorting_options(
    severity: int, room_type: str, preferences: PlanPreferences
) -> list[StepOptions]:
    outline = []
    surface_steps = SURFACE_STEPS[room_type]
    # Below severity 5, the cooker step already restores a kitchen's essential function.
    if severity == 5 or (severity >= 3 and room_type != RoomType.KITCHEN):
        outline.append(ESSENTIAL_STEPS[room_type])
    if severity == 2:
        outline.append(general.SCATTERED_STEPS)
    if severity <= 3:
        outline.append(surface_steps)
    if severity == 2:
        outline.append((*surface_steps[1:], surface_steps[0]))
    distinct_contents = list(dict.fromkeys(preferences.contents))
    outline.extend(CONTENTS_STEPS[kind] for kind in distinct_contents[:MAX_CONTENTS_STEP_COUNT])
    return outline


def list_final_options(severity: int, preferences: PlanPreferences) -> list[StepOptions]:
    outline = []
    if severity >= 3:
        outline.append(general.REMOVAL_STEPS)
    if preferences.intended_use is not None:
        outline.append(INTENDED_USE_STEPS[preferences.intended_use])
    if severity <= 2:
        outline.append(general.HABIT_STEPS)
    if severity == 1:
        outline.append(general.UPKEEP_STEPS)
    return outline


def build_step(
    *, template: StepTemplate, order: int, area: str | None, preferences: PlanPreferences
) -> SuggestedStep:
    detail = template.detail
    if preferences.has_limited_mobility and template.seated_detail is not None:
        detail = template.seated_detail
    est_minutes = min(template.minutes, preferences.session_minutes or template.minutes)
    if est_minutes < template.minutes:
        detail += f" Stop after {est_minutes} minutes: however far you get counts."
    return SuggestedStep(order, template.text, detail, est_minutes, area)
