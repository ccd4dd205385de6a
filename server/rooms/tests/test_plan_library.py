import itertools
import re

from rooms.planning.library.contents import CONTENTS_STEPS
from rooms.planning.outline import build_outline
from rooms.planning.preferences import IntendedUse, PlanPreferences, RoomContents, RoomType
from rooms.planning.summary import ENCOURAGEMENTS, OBSERVATIONS

BANNED_WORDS = r"\b(hoarder|junk|mess(y|es)?\b|filth|squalor|dirty|lazy|overdue|just throw)"
HAZARDOUS_WORK = r"\b(climb|ladder|mould|needle|syringe|droppings|evict)"
GOAL_TITLE_MAX_LENGTH = 80

TEMPLATES = {
    template
    for severity, room_type, intended_use, is_exit_blocked in itertools.product(
        range(1, 6), RoomType.values, IntendedUse.values, [False, True]
    )
    for section in build_outline(
        severity,
        room_type,
        PlanPreferences(
            contents=RoomContents.values, intended_use=intended_use, is_exit_blocked=is_exit_blocked
        ),
    )
    for template in section.options
}
PLAN_TEXTS = [
    *(f"{template.text} {template.detail} {template.seated_detail}" for template in TEMPLATES),
    *OBSERVATIONS.values(),
    *ENCOURAGEMENTS.values(),
]


def find_texts(pattern):
    return [text for text in PLAN_TEXTS if re.search(pattern, text, re.IGNORECASE)]


def test_plan_text_has_no_banned_word():
    assert find_texts(BANNED_WORDS) == []


def test_no_step_sets_hazardous_work():
    assert find_texts(HAZARDOUS_WORK) == []


def test_no_step_exceeds_15_minutes():
    assert max(template.minutes for template in TEMPLATES) == 15


def test_each_step_text_fits_a_goal_title():
    assert max(len(template.text) for template in TEMPLATES) <= GOAL_TITLE_MAX_LENGTH


def test_step_texts_are_unique():
    assert len({template.text for template in TEMPLATES}) == len(TEMPLATES)


def test_each_contents_choice_has_steps():
    assert set(CONTENTS_STEPS) == set(RoomContents.values)
