import itertools

import pytest

from rooms.models import MAX_STEP_DETAIL_LENGTH
from rooms.planning.builder import build_plan
from rooms.planning.preferences import (
    IntendedUse,
    PlanPreferences,
    RoomType,
    infer_room_type,
)

LOWER_LEFT_GRID = [[float(row >= 6 and column < 4) for column in range(10)] for row in range(10)]
UPPER_RIGHT_AND_LOWER_LEFT_GRID = [
    [float(column < 4 if row >= 7 else column >= 7) for column in range(10)] for row in range(10)
]


def build_steps(
    severity, room_name="Spare room", coverage_grid=None, previous_step_texts=(), **preferences
):
    return build_plan(
        severity=severity,
        room_name=room_name,
        preferences=PlanPreferences(**preferences),
        coverage_grid=coverage_grid,
        previous_step_texts=previous_step_texts,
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
        "Start a path towards the bed",
        "Give any heater or fire a metre of space",
        "Make room on one side of the bed",
        "Send one bag on its way",
        "Get your sleeping place ready for tonight",
    ]


def test_blocked_exit_adds_an_exit_step_at_severity_1():
    assert "Free the tightest spot on your way out" in list_texts(1, is_exit_blocked=True)


def test_blocked_heat_source_in_a_kitchen_adds_the_cooker_step():
    assert "Free the top of the cooker" in list_texts(2, "Kitchen", is_heat_source_blocked=True)


def test_blocked_heat_source_precedes_sorting_at_severity_3():
    texts = list_texts(3, is_heat_source_blocked=True)

    assert texts[:2] == ["Test the nearest smoke alarm", "Give any heater or fire a metre of space"]


def test_easier_contents_precede_keepsakes():
    texts = list_texts(3, contents=["keepsakes", "packaging"])

    assert texts.index("Flatten five empty boxes") < texts.index(
        "Start a box for what matters most"
    )


def test_contents_omitted_from_one_plan_appear_in_the_next():
    contents = ["packaging", "clothes"]
    first_texts = list_texts(5, contents=contents)

    second_texts = list_texts(5, contents=contents, previous_step_texts=first_texts)

    assert "Decide on ten pieces of clothing" in set(second_texts) - set(first_texts)


def test_session_minutes_caps_est_minutes():
    assert max(step.est_minutes for step in build_steps(5, session_minutes=5)) == 5


def test_limited_mobility_selects_the_seated_detail():
    path_step = build_steps(4, has_limited_mobility=True)[2]

    assert path_step.detail.startswith("Sit on a firm chair")


def test_room_type_preference_overrides_the_room_name():
    assert list_texts(3, "Kitchen", room_type="bedroom") == list_texts(3, "Bedroom")


def test_consecutive_plans_share_no_step():
    first_texts = list_texts(4)

    assert not set(first_texts) & set(list_texts(4, previous_step_texts=first_texts))


def test_plan_at_a_lower_severity_does_not_advance_the_safety_steps():
    assert list_texts(4, previous_step_texts=list_texts(2)) == list_texts(4)


@pytest.mark.parametrize(
    ("room_name", "hazard", "expected_text"),
    [
        ("Lounge", "is_exit_blocked", "Free the tightest spot on your way out"),
        ("Lounge", "is_heat_source_blocked", "Give any heater or fire a metre of space"),
        ("Kitchen", "is_heat_source_blocked", "Free the top of the cooker"),
    ],
)
def test_step_for_a_reported_hazard_recurs(room_name, hazard, expected_text):
    texts = list_texts(4, room_name, previous_step_texts=[expected_text], **{hazard: True})

    assert expected_text in texts


@pytest.fixture(scope="module")
def plans_with_all_preferences():
    """The steps of four consecutive plans for each severity, room type and combination of flags."""
    plans = []
    for severity, room_type, has_limited_mobility, is_exit_blocked in itertools.product(
        range(1, 6), RoomType.values, [False, True], [False, True]
    ):
        previous_step_texts = []
        for intended_use in IntendedUse.values[:4]:
            steps = build_steps(
                severity,
                coverage_grid=LOWER_LEFT_GRID,
                previous_step_texts=previous_step_texts,
                room_type=room_type,
                intended_use=intended_use,
                contents=["papers", "papers", "clothes", "books"],
                session_minutes=10,
                has_limited_mobility=has_limited_mobility,
                is_exit_blocked=is_exit_blocked,
                is_heat_source_blocked=True,
            )
            previous_step_texts += [step.text for step in steps]
            plans.append(steps)
    return plans


def test_no_plan_repeats_a_step(plans_with_all_preferences):
    for steps in plans_with_all_preferences:
        assert len({step.text for step in steps}) == len(steps)


def test_no_plan_exceeds_10_steps(plans_with_all_preferences):
    assert max(len(steps) for steps in plans_with_all_preferences) == 10


def test_each_detail_fits_a_plan_step_record(plans_with_all_preferences):
    detail_lengths = [len(step.detail) for steps in plans_with_all_preferences for step in steps]

    assert max(detail_lengths) <= MAX_STEP_DETAIL_LENGTH


@pytest.mark.parametrize("severity", [2, 3, 4, 5])
def test_one_step_names_the_start_region(severity):
    steps = build_steps(severity, coverage_grid=LOWER_LEFT_GRID)

    assert [step.area for step in steps if step.area] == ["front left"]


def test_start_step_defers_the_densest_side_when_it_is_elsewhere():
    path_step = build_steps(4, coverage_grid=UPPER_RIGHT_AND_LOWER_LEFT_GRID)[2]

    assert path_step.detail.endswith("The fuller part on the right can wait for another day.")


def test_summary_names_the_densest_side():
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
def test_room_type_is_inferred_from_the_room_name(room_name, expected_room_type):
    assert infer_room_type(room_name) == expected_room_type
