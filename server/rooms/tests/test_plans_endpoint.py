import pytest

from rooms.models import AnalysisAttempt, Plan
from tests.factories import create_test_media

COVERED_GRID = [[1.0] * 10] * 10


@pytest.fixture
def request_plan(member_client, room):
    return lambda **body: member_client.post("/rooms/room-1/plans", {"severity": 3, **body})


def create_done_attempt(media):
    AnalysisAttempt.objects.create(
        media=media, status="done", severity=5, coverage_grid=COVERED_GRID
    )


def get_max_minutes(response):
    return max(step["estMinutes"] for step in response.json()["steps"])


def test_plan_without_media_has_steps_and_no_start_region(request_plan):
    body = request_plan().json()

    assert (len(body["steps"]), body["startRegion"]) == (5, None)


def test_analysed_media_supplies_the_start_region(request_plan, media):
    create_done_attempt(media)

    assert request_plan(mediaId=media.id).json()["startRegion"] is not None


def test_analysis_of_another_member_is_ignored(request_plan, other_member):
    other_media = create_test_media(other_member)
    create_done_attempt(other_media)

    assert request_plan(mediaId=other_media.id).json()["startRegion"] is None


def test_stored_preferences_apply_by_default(request_plan, room):
    room.plan_preferences = {"session_minutes": 5}
    room.save()

    assert get_max_minutes(request_plan()) == 5


def test_request_preferences_replace_stored_preferences(request_plan, room):
    room.plan_preferences = {"session_minutes": 5}
    room.save()

    assert get_max_minutes(request_plan(preferences={"sessionMinutes": 10})) == 10


def test_completed_plan_changes_the_next_plan(request_plan, member, room):
    first_steps = request_plan().json()["steps"]
    Plan.objects.create(
        user=member,
        record_id="plan-1",
        room_id=room.record_id,
        status="completed",
        created_at=room.created_at,
        updated_at=room.created_at,
    )

    assert request_plan().json()["steps"] != first_steps


@pytest.mark.parametrize("severity", [0, 6, "high", None])
def test_invalid_severity_returns_400(request_plan, severity):
    response = request_plan(severity=severity)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["severity"])
