from dataclasses import replace
from unittest.mock import Mock

import pytest
from django.db import connection
from django.db.models import F
from kombu.exceptions import OperationalError

from dev.fake_analyser import FakeRoomAnalyser
from rooms.analysis.interface import RetakeReason, UnreadablePhotoError
from rooms.attempts import AnalysisThrottle
from rooms.models import ANALYSIS_TIMEOUT, REQUEUE_DELAY, AnalysisAttempt
from rooms.tasks import run_analysis_attempt
from tests.factories import create_test_media

FAKE_ANALYSIS = FakeRoomAnalyser().analyse_photo(None)


@pytest.fixture
def request_analysis(member_client, room, media):
    return lambda **body: member_client.post("/rooms/room-1/analyse", {"mediaId": media.id, **body})


@pytest.fixture
def analyse_photo(monkeypatch):
    mock = Mock(return_value=FAKE_ANALYSIS)
    monkeypatch.setattr(FakeRoomAnalyser, "analyse_photo", mock)
    return mock


@pytest.fixture
def queue_task(monkeypatch):
    """Replaces the broker with one that has no worker."""
    mock = Mock()
    monkeypatch.setattr(run_analysis_attempt, "delay", mock)
    monkeypatch.setattr("rooms.attempts.MAX_WAIT_SECONDS", 0)
    return mock


def expire_attempts():
    AnalysisAttempt.objects.update(created_at=F("created_at") - ANALYSIS_TIMEOUT)


def test_request_with_only_a_media_id_returns_severity_4_and_5_steps(request_analysis):
    body = request_analysis().json()

    assert body["severity"] == 4
    assert [step["order"] for step in body["steps"]] == [1, 2, 3, 4, 5]


def test_result_has_a_start_region(request_analysis):
    start_region = request_analysis().json()["startRegion"]

    assert start_region == {"x": 0, "y": 0.7, "width": 0.4, "height": 0.3}


def test_dark_photo_gets_a_rating_and_a_retake_reason(request_analysis, analyse_photo):
    analyse_photo.return_value = replace(FAKE_ANALYSIS, retake_reason=RetakeReason.DARK)

    body = request_analysis().json()

    assert (body["severity"], body["retakeReason"]) == (4, "dark")


def test_repeated_request_returns_the_same_result(request_analysis):
    assert request_analysis().json() == request_analysis().json()


def test_repeated_request_runs_the_analyser_once(request_analysis, analyse_photo):
    request_analysis()
    request_analysis()

    assert analyse_photo.call_count == 1


def test_unfinished_attempt_returns_202(request_analysis, queue_task):
    response = request_analysis()

    assert (response.status_code, response.json()) == (202, {"status": "pending"})


def test_repeated_request_returns_the_result_once_the_worker_finishes(request_analysis, queue_task):
    request_analysis()

    run_analysis_attempt(*queue_task.call_args.args)

    assert request_analysis().status_code == 200


@pytest.mark.parametrize("severity", [0, 6, 2.5])
def test_severity_outside_1_to_5_fails_the_attempt(request_analysis, analyse_photo, severity):
    analyse_photo.return_value = replace(FAKE_ANALYSIS, severity=severity)

    response = request_analysis()

    assert (response.status_code, response.json()["code"]) == (502, "analysis_failed")


def test_new_attempt_id_retries_a_failed_analysis(request_analysis, analyse_photo):
    analyse_photo.side_effect = [UnreadablePhotoError(), FAKE_ANALYSIS]

    status_codes = [
        request_analysis(attemptId=attempt_id).status_code for attempt_id in ("a", "a", "b")
    ]

    assert status_codes == [502, 502, 200]


def test_attempt_lost_by_a_killed_worker_times_out(request_analysis, queue_task):
    request_analysis()
    expire_attempts()

    response = request_analysis()

    assert (response.status_code, response.json()["code"]) == (504, "analysis_timeout")


def test_repeated_request_queues_a_stalled_attempt_again(request_analysis, queue_task):
    request_analysis()
    AnalysisAttempt.objects.update(created_at=F("created_at") - REQUEUE_DELAY)

    request_analysis()

    assert queue_task.call_count == 2


def test_redelivered_task_skips_an_expired_attempt(request_analysis, queue_task, analyse_photo):
    request_analysis()
    expire_attempts()

    run_analysis_attempt(*queue_task.call_args.args)

    analyse_photo.assert_not_called()


def test_request_after_a_broker_outage_queues_the_task(request_analysis, queue_task):
    queue_task.side_effect = [OperationalError(), None]

    status_codes = [request_analysis().status_code, request_analysis().status_code]

    assert status_codes == [503, 202]
    assert queue_task.call_count == 2


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_while_waiting(request_analysis, queue_task, monkeypatch):
    connections_during_sleep = []

    def run_worker(seconds):
        connections_during_sleep.append(connection.connection)
        run_analysis_attempt(*queue_task.call_args.args)

    monkeypatch.setattr("rooms.attempts.MAX_WAIT_SECONDS", 60)
    monkeypatch.setattr("time.sleep", run_worker)

    request_analysis()

    assert connections_during_sleep == [None]


@pytest.mark.parametrize(("attempt_id", "expected_status"), [("first", 200), ("second", 429)])
def test_limit_applies_only_to_a_new_attempt(
    request_analysis, monkeypatch, attempt_id, expected_status
):
    monkeypatch.setattr(AnalysisThrottle, "limit", 1)
    request_analysis(attemptId="first")

    assert request_analysis(attemptId=attempt_id).status_code == expected_status


def test_media_of_another_member_returns_404(request_analysis, other_member):
    response = request_analysis(mediaId=create_test_media(other_member).id)

    assert (response.status_code, response.json()["code"]) == (404, "media_not_found")


def test_room_of_another_member_returns_404(room, other_member, other_client):
    body = {"mediaId": create_test_media(other_member).id}

    response = other_client.post("/rooms/room-1/analyse", body)

    assert (response.status_code, response.json()["code"]) == (404, "room_not_found")


def test_request_without_a_token_returns_401(anonymous_client):
    assert anonymous_client.post("/rooms/room-1/analyse", {}).status_code == 401
