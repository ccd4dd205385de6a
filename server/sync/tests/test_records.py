import pytest

from sync.registry import RECORD_TYPES
from tests.records import (
    TIMESTAMP,
    build_record,
    post_sync,
    pull_records,
    push_record,
    push_tombstone,
)

SNAPSHOT = {
    "totalXp": 120,
    "currentStreak": 2,
    "longestStreak": 5,
    "lastActiveDate": "2026-03-01",
    "level": 2,
    "stage": "egg",
}


@pytest.mark.parametrize("type_name", RECORD_TYPES)
def test_pulled_record_equals_the_pushed_record(member_client, type_name):
    push_record(member_client, type_name)

    assert pull_records(member_client, type_name) == [build_record(type_name)]


def test_members_with_the_same_record_id_are_isolated(member_client, other_client):
    push_record(member_client, "goal", title="Mine")

    push_record(other_client, "goal", title="Theirs", updatedAt="2026-03-02T00:00:00.000Z")
    push_tombstone(other_client, "goal", "2026-03-03T00:00:00.000Z")

    assert pull_records(member_client, "goal") == [build_record("goal", title="Mine")]


def test_timestamps_are_returned_in_utc_with_millisecond_precision(member_client):
    push_record(member_client, "goal", updatedAt="2026-03-01T11:00:00.123456+01:00")

    assert pull_records(member_client, "goal")[0]["updatedAt"] == "2026-03-01T10:00:00.123Z"


def test_rejected_record_blocks_no_other(member_client):
    goals = [build_record("goal", id="invalid", title=""), build_record("goal", id="valid")]

    page = post_sync(member_client, records={"goal": goals}).json()

    assert [rejection["id"] for rejection in page["rejections"]] == ["invalid"]
    assert [goal["id"] for goal in page["records"]["goal"]] == ["valid"]


@pytest.mark.parametrize(
    ("type_name", "field", "value"),
    [
        ("goal", "id", "has space"),
        ("goal", "title", "x" * 81),
        ("goal", "date", "2026-02-30"),
        ("goal", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("goalSchedule", "weekdays", [7]),
        ("goalSchedule", "weekdays", [1] * 8),
        ("pet", "accessories", ["scarf"] * 51),
        ("profile", "id", "second-profile"),
        ("xpAward", "xpAmount", 2**40),
        ("journalEntry", "mood", 6),
        ("journalEntry", "answers", {"nul\x00": "text"}),
        ("journalEntry", "answers", dict.fromkeys(map(str, range(51)), "text")),
        ("sortingSession", "distressAfter", 101),
        ("focusPreset", "timerMinutes", 4),
        ("focusPreset", "sounds", [{"soundId": "rain", "volume": "nan"}]),
        ("focusPreset", "sounds", [{"soundId": "rain", "volume": 1}] * 4),
    ],
)
def test_rejection_names_the_invalid_field(member_client, type_name, field, value):
    [rejection] = push_record(member_client, type_name, **{field: value})["rejections"]

    assert rejection["message"].startswith(field)


@pytest.mark.parametrize(
    ("type_name", "field"), [("goalSchedule", "weekdays"), ("pet", "accessories")]
)
def test_oversized_array_is_rejected_before_its_items_are_validated(
    member_client, type_name, field
):
    [rejection] = push_record(member_client, type_name, **{field: [None] * 1000})["rejections"]

    assert rejection["message"].startswith(f"{field}: Ensure this field has no more than")


def test_record_of_an_unknown_type_is_rejected(member_client):
    page = post_sync(member_client, records={"future": [{"id": "1"}]}).json()

    assert page["rejections"][0]["code"] == "unknown_type"


@pytest.mark.parametrize("type_name", ["profile", "pet"])
def test_profile_and_pet_cannot_be_deleted(member_client, type_name):
    page = push_tombstone(member_client, type_name, TIMESTAMP)

    assert page["rejections"][0]["code"] == "not_deletable"


@pytest.mark.parametrize("records", [[], {"goal": {}}, {"goal": [1]}, {"goal": [{"id": 1}]}])
def test_sync_returns_400_for_records_that_cannot_be_identified(member_client, records):
    assert post_sync(member_client, records=records).status_code == 400


def test_sync_returns_400_for_more_than_500_changes(member_client):
    response = post_sync(member_client, records={"goal": [build_record("goal")] * 501})

    assert response.status_code == 400
    assert "at most 500" in response.json()["message"]


def test_sync_cannot_change_the_account_status(member, member_client):
    member.suspended = True
    member.save()

    push_record(member_client, "profile", isModerator=True, suspended=False)

    expected_status = {"isModerator": False, "suspended": True, "authoredReplyCount": 0}
    assert post_sync(member_client).json()["account"] == expected_status


def test_snapshot_is_stored(member, member_client):
    post_sync(member_client, snapshot=SNAPSHOT)

    member.refresh_from_db()
    assert member.progress_snapshot == SNAPSHOT


def test_unchanged_snapshot_is_not_written_again(member_client, django_assert_num_queries):
    post_sync(member_client, snapshot=SNAPSHOT)

    with django_assert_num_queries(1):
        post_sync(member_client, snapshot=SNAPSHOT)
