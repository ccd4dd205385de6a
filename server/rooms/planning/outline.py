"""Decides which sections a plan has, in order of safety. Each section becomes one step."""

from dataclasses import dataclass
from itertools import chain

from rooms.planning.library import general, safety
from rooms.planning.library.contents import CONTENTS_STEPS
from rooms.planning.library.essentials import ESSENTIAL_STEPS
from rooms.planning.library.surfaces import SURFACE_STEPS
from rooms.planning.library.template import StepOptions
from rooms.planning.library.uses import INTENDED_USE_STEPS
from rooms.planning.preferences import PlanPreferences, RoomType

# A higher severity has more safety steps, so fewer contents steps keep its plan short.
MAX_CONTENTS_STEP_COUNT_BY_SEVERITY = {1: 3, 2: 2, 3: 2, 4: 2, 5: 1}


@dataclass(frozen=True)
class Section:
    options: StepOptions
    is_in_start_region: bool = False


def build_outline(severity: int, room_type: str, preferences: PlanPreferences) -> list[Section]:
    return [
        *list_access_sections(severity, room_type, preferences),
        *list_heat_sections(severity, room_type, preferences),
        *list_room_sections(severity, room_type),
        *list_contents_sections(severity, preferences),
        *list_final_sections(severity, preferences),
    ]


def list_access_sections(
    severity: int, room_type: str, preferences: PlanPreferences
) -> list[Section]:
    sections = []
    if severity >= 3 or preferences.is_exit_blocked or preferences.is_heat_source_blocked:
        sections.append(Section(safety.ALARM_STEPS))
    if severity >= 4:
        sections.append(Section(safety.EXIT_STEPS))
    # A reported hazard has no alternative: its step recurs until the member clears the answer.
    if preferences.is_exit_blocked:
        sections.append(Section((safety.BLOCKED_EXIT_STEP,)))
    if severity >= 4:
        sections.append(Section(safety.PATH_STEPS[room_type], is_in_start_region=True))
    if severity == 5 and not preferences.is_exit_blocked:
        sections.append(Section(safety.PATH_EXTENSION_STEPS))
    return sections


def list_heat_sections(
    severity: int, room_type: str, preferences: PlanPreferences
) -> list[Section]:
    is_kitchen = room_type == RoomType.KITCHEN
    options = safety.COOKER_STEPS if is_kitchen else safety.HEATER_STEPS
    if preferences.is_heat_source_blocked:
        # The first option is the one that frees a metre around the heat source.
        return [Section(options[:1])]
    return [Section(options)] if severity >= (3 if is_kitchen else 5) else []


def list_room_sections(severity: int, room_type: str) -> list[Section]:
    sections = []
    surface_section = Section(SURFACE_STEPS[room_type])
    # Below severity 5, the cooker step already restores a kitchen's essential function.
    if severity == 5 or (severity >= 3 and room_type != RoomType.KITCHEN):
        sections.append(Section(ESSENTIAL_STEPS[room_type]))
    if severity == 3:
        sections.append(Section(general.PILE_STEPS, is_in_start_region=True))
    if severity == 2:
        sections += [Section(general.SCATTERED_STEPS, is_in_start_region=True), surface_section]
    if severity <= 3:
        sections.append(surface_section)
    return sections


def list_contents_sections(severity: int, preferences: PlanPreferences) -> list[Section]:
    steps_by_kind = [
        steps for kind, steps in CONTENTS_STEPS.items() if kind in preferences.contents
    ]
    # Interleaving gives every kind its first step before any kind gets its second.
    options = tuple(chain.from_iterable(zip(*steps_by_kind, strict=True)))
    step_count = min(len(steps_by_kind), MAX_CONTENTS_STEP_COUNT_BY_SEVERITY[severity])
    return [Section(options)] * step_count


def list_final_sections(severity: int, preferences: PlanPreferences) -> list[Section]:
    sections = []
    if severity >= 3:
        sections.append(Section(general.REMOVAL_STEPS))
    if preferences.intended_use is not None:
        sections.append(Section(INTENDED_USE_STEPS[preferences.intended_use]))
    if severity <= 2:
        sections.append(Section(general.HABIT_STEPS))
    if severity == 1:
        sections.append(Section(general.UPKEEP_STEPS))
    return sections
