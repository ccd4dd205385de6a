from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from core.timestamps import format_timestamp
from journal.models import JournalEntry
from tests.records import (
    build_record,
    continue_sync,
    post_sync,
    pull_records,
    push_record,
    push_tombstone,
)

AT_0900 = "2026-03-01T09:00:00.000Z"
AT_1000 = "2026-03-01T10:00:00.000Z"
AT_1100 = "2026-03-01T11:00:00.000Z"
FAR_FUTURE = "2999-01-01T00:00:00.000Z"


def pull_titles(client):
    return [goal["title"] for goal in pull_records(client, "goal")]


def build_timestamp(offset_seconds):
    return format_timestamp(timezone.now() + timedelta(seconds=offset_seconds))


@pytest.mark.parametrize(
    ("pushed_at", "expected_title"), [(AT_0900, "Stored"), (AT_1000, "Stored"), (AT_1100, "Pushed")]
)
def test_only_a_newer_edit_replaces_the_stored_record(member_client, pushed_at, expected_title):
    push_record(member_client, "goal", title="Stored", updatedAt=AT_1000)

    push_record(member_client, "goal", title="Pushed", updatedAt=pushed_at)

    assert pull_titles(member_client) == [expected_title]


@pytest.mark.parametrize("order_pushes", [list, reversed])
@pytest.mark.parametrize(
    ("deleted_at", "edited_at", "expected_texts"),
    [(AT_1000, AT_1100, ["Edited on B"]), (AT_1100, AT_1000, [])],
)
def test_regression_case_7_newer_of_deletion_and_edit_wins_in_either_sync_order(
    member_client, order_pushes, deleted_at, edited_at, expected_texts
):
    push_record(member_client, "journalEntry", updatedAt=AT_0900)
    pushes = [
        partial(push_tombstone, deleted_at=deleted_at),
        partial(push_record, text="Edited on B", updatedAt=edited_at),
    ]

    for push_change in order_pushes(pushes):
        push_change(member_client, "journalEntry")

    texts = [entry["text"] for entry in pull_records(member_client, "journalEntry")]
    assert texts == expected_texts


def test_superseded_push_returns_the_stored_record(member_client):
    page = push_record(member_client, "goal", updatedAt=AT_1100)

    next_page = continue_sync(member_client, page, records={"goal": [build_record("goal")]})

    assert (next_page["records"], next_page["rejections"]) == (page["records"], [])


def test_superseded_push_returns_the_stored_tombstone(member_client):
    page = push_tombstone(member_client, "goal", AT_1100)

    next_page = continue_sync(member_client, page, records={"goal": [build_record("goal")]})

    assert next_page["tombstones"] == [{"type": "goal", "id": "goal-1", "deletedAt": AT_1100}]


def test_newest_of_several_versions_in_one_push_wins(member_client):
    goals = [
        build_record("goal", title=timestamp, updatedAt=timestamp)
        for timestamp in [AT_1000, AT_1100, AT_0900]
    ]

    post_sync(member_client, records={"goal": goals})

    assert pull_titles(member_client) == [AT_1100]


def test_deletion_removes_the_row_and_its_text(member_client):
    push_record(member_client, "journalEntry")

    push_tombstone(member_client, "journalEntry", AT_1100)

    assert not JournalEntry.objects.exists()


@pytest.mark.parametrize("updated_at", [AT_1000, FAR_FUTURE])
def test_repeated_push_changes_nothing(member_client, updated_at):
    page = push_record(member_client, "goal", updatedAt=updated_at)

    repeated_page = push_record(member_client, "goal", updatedAt=updated_at)

    assert (repeated_page["cursor"], repeated_page["records"]) == (page["cursor"], page["records"])


def test_future_timestamp_is_clamped_to_the_server_time(member_client):
    page = push_record(member_client, "goal", updatedAt=FAR_FUTURE)

    assert build_timestamp(-60) < page["records"]["goal"][0]["updatedAt"] <= page["serverTime"]


def test_clamped_edit_replaces_a_stored_record_that_is_slightly_ahead(member_client):
    push_record(member_client, "goal", title="Stored", updatedAt=build_timestamp(50))

    push_record(member_client, "goal", title="Clamped", updatedAt=FAR_FUTURE)

    assert pull_titles(member_client) == ["Clamped"]


def test_repeat_of_a_clamped_push_does_not_replace_a_later_edit(member_client):
    push_record(member_client, "goal", title="Clamped", updatedAt=FAR_FUTURE)
    push_record(member_client, "goal", title="Later", updatedAt=build_timestamp(1))

    push_record(member_client, "goal", title="Clamped", updatedAt=FAR_FUTURE)

    assert pull_titles(member_client) == ["Later"]
