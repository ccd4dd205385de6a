import itertools

import pytest

from rooms.planning.builder import build_plan
from rooms.planning.preferences import (
    IntendedUse,
    PlanPreferences,
    RoomContents,
    RoomType,
    infer_room_type,
)

LOWER_LEFT_GRID = [[float(row >= 6 and column < 4) for column in range(10)] for row in range(10)]


def build_steps(severity, room_name="Spare room", completed_plan_count=0, **preferences):
    return build_plan(
        severity=severity,
        room_name=room_name,
        preferences=PlanPreferences(**preferences),
        completed_plan_count=completed_plan_count,
    ).steps


def list_texts(*args, **kwargs):
    return [step.text for step in build_steps(*args, **kwargs)]


@pytest.mark.parametrize("room_type", RoomType.values)
def test_severity_4_without_further_preferences_has_5_steps(room_type):
    assert [step.order for step in build_steps(4, room_type=room_type)] == [1, 2, 3, 4, 5]


def test_severity_5_kitchen_and_severity_2_bedroom_share_no_step():
    assert not set(list_texts(5, "Kitchen")) & set(list_texts(2, "Bedroom"))


def test_steps_are_ordered_by_safety():
    assert list_texts(4, "Bedroom", is_heat_source_blocked=True, intended_use="sleeping") == [
        "Test the nearest smoke alarm",
        "Let the door open all the way",
        "Open a path two steps long",
        "Give any heater or fire a metre of space",
        "Make room on the side of the bed you sleep on",
        "Take one bag all the way out",
        "Get your sleeping place ready for tonight",
    ]


def test_blocked_exit_adds_exit_steps_at_severity_1():
    assert "Free the tightest spot on your way out" in list_texts(1, is_exit_blocked=True)


def test_blocked_heat_source_in_a_kitchen_adds_the_cooker_step():
    assert "Free the top of the cooker" in list_texts(2, "Kitchen", is_heat_source_blocked=True)


def test_contents_add_at_most_3_steps():
    assert len(build_steps(4, contents=RoomContents.values)) == len(build_steps(4)) + 3


def test_session_minutes_caps_est_minutes():
    assert max(step.est_minutes for step in build_steps(5, session_minutes=5)) == 5


def test_limited_mobility_selects_the_seated_detail():
    path_step = build_steps(4, has_limited_mobility=True)[2]

    assert path_step.detail.startswith("Sit on a firm chair")


def test_room_type_preference_overrides_the_room_name():
    assert list_texts(3, "Kitchen", room_type="bedroom") == list_texts(3, "Bedroom")


def test_plan_after_a_completed_plan_has_different_steps():
    assert not set(list_texts(4)) & set(list_texts(4, completed_plan_count=1))


def test_no_plan_repeats_a_step():
    for severity, room_type, intended_use, completed_plan_count in itertools.product(
        range(1, 6), RoomType.values, IntendedUse.values, range(6)
    ):
        texts = list_texts(
            severity,
            completed_plan_count=completed_plan_count,
            room_type=room_type,
            intended_use=intended_use,
            contents=["papers", "papers"],
            is_exit_blocked=True,
            is_heat_source_blocked=True,
        )

        assert len(texts) == len(set(texts))


@pytest.mark.parametrize("severity", [2, 3, 4, 5])
def test_one_step_names_the_start_region(severity):
    plan = build_plan(
        severity=severity,
        room_name="Lounge",
        preferences=PlanPreferences(),
        coverage_grid=LOWER_LEFT_GRID,
    )

    assert [step.area for step in plan.steps if step.area] == ["front left"]


def test_summary_names_the_fullest_side():
    plan = build_plan(
        severity=4, room_name="Lounge", preferences=PlanPreferences(), coverage_grid=LOWER_LEFT_GRID
    )

    assert plan.summary.startswith("This room is holding a lot, mostly on the left.")


@pytest.mark.parametrize(
    ("room_name", "expected_room_type"),
    [
        ("KITCHEN", "kitchen"),
        ("Mum's bedroom", "bedroom"),
        ("Attic bedroom", "bedroom"),
        ("Guest bathroom", "bathroom"),
        ("Bedroom closet", "storage"),
        ("Hall/Stairs", "hallway"),
        ("livingroom", "living_room"),
        ("Garden", "other"),
        ("Кухня", "other"),
    ],
)
def test_infer_room_type(room_name, expected_room_type):
    assert infer_room_type(room_name) == expected_room_type
