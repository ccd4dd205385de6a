import pytest

from rooms.models import AnalysisAttempt
from tests.factories import create_test_media
from tests.records import push_record

ALARM_STEP_TEXT = "Test the nearest smoke alarm"
COVERED_GRID = [[1.0] * 10] * 10


@pytest.fixture
def request_plan(member_client, room):
    return lambda **body: member_client.post("/rooms/room-1/plans", {"severity": 3, **body})


def create_done_attempt(media):
    AnalysisAttempt.objects.create(
        media=media, status="done", severity=5, coverage_grid=COVERED_GRID
    )


def push_alarm_step(client, **fields):
    push_record(client, "plan", id="plan-1", roomId="room-1")
    push_record(client, "planStep", id="step-1", planId="plan-1", text=ALARM_STEP_TEXT, **fields)


def list_step_texts(response):
    return [step["text"] for step in response.json()["steps"]]


def get_max_minutes(response):
    return max(step["estMinutes"] for step in response.json()["steps"])


def test_plan_without_media_has_steps(request_plan):
    assert len(request_plan().json()["steps"]) == 5


def test_plan_without_media_has_no_start_region(request_plan):
    assert request_plan().json()["startRegion"] is None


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


def test_done_step_is_not_suggested_again(request_plan, member_client):
    push_alarm_step(member_client)
    push_record(
        member_client,
        "xpAward",
        id="plan_step:step-1",
        sourceType="plan_step",
        sourceId="step-1",
        xpAmount=5,
    )

    assert ALARM_STEP_TEXT not in list_step_texts(request_plan())


def test_skipped_step_is_not_suggested_again(request_plan, member_client):
    push_alarm_step(member_client, isSkipped=True)

    assert ALARM_STEP_TEXT not in list_step_texts(request_plan())


def test_remaining_step_is_suggested_again(request_plan, member_client):
    push_alarm_step(member_client)

    assert ALARM_STEP_TEXT in list_step_texts(request_plan())


def test_step_of_another_member_does_not_affect_the_plan(request_plan, other_client):
    push_alarm_step(other_client, isSkipped=True)

    assert ALARM_STEP_TEXT in list_step_texts(request_plan())


@pytest.mark.parametrize("severity", [0, 6, "high", None])
def test_invalid_severity_returns_400(request_plan, severity):
    response = request_plan(severity=severity)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["severity"])
