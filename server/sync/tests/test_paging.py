from functools import partial

import pytest
from django.core.management import call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.concurrency import run_concurrently
from tests.factories import create_client
from tests.records import build_record, continue_sync, post_sync, push_record


def push_goals(client, goal_count):
    goals = [build_record("goal", id=f"goal-{index}") for index in range(goal_count)]
    return post_sync(client, records={"goal": goals}).json()


def delete_goals(client, goal_count):
    tombstones = [
        {"type": "goal", "id": f"goal-{index}", "deletedAt": "2026-03-02T00:00:00.000Z"}
        for index in range(goal_count)
    ]
    return post_sync(client, tombstones=tombstones).json()


def list_goal_ids(page):
    return [goal["id"] for goal in page["records"].get("goal", [])]


def count_queries(function, *args):
    with CaptureQueriesContext(connection) as queries:
        function(*args)
    return len(queries)


def test_pull_returns_only_changes_after_the_cursor(member_client):
    page = push_record(member_client, "goal", id="first")
    push_record(member_client, "goal", id="second")

    assert list_goal_ids(continue_sync(member_client, page)) == ["second"]


def test_pages_deliver_every_record_once(member_client, monkeypatch):
    monkeypatch.setattr("sync.pull.MAX_PAGE_COUNT", 2)
    pages = [push_goals(member_client, 5)]

    while pages[-1]["hasMore"]:
        pages.append(continue_sync(member_client, pages[-1]))

    expected_ids = [["goal-0", "goal-1"], ["goal-2", "goal-3"], ["goal-4"]]
    assert [sorted(list_goal_ids(page)) for page in pages] == expected_ids


def test_page_of_long_entries_stays_near_one_megabyte(member_client):
    entries = [
        build_record("journalEntry", id=str(index), text="x" * 20_000) for index in range(90)
    ]

    response = post_sync(member_client, records={"journalEntry": entries})

    assert response.json()["hasMore"] is True
    assert len(response.content) < 1_100_000


def test_sync_without_changes_runs_only_the_authentication_query(member_client):
    page = push_goals(member_client, 50)

    assert count_queries(continue_sync, member_client, page) == 1


def test_push_query_count_does_not_depend_on_the_record_count(member_client, other_client):
    assert count_queries(push_goals, member_client, 500) == count_queries(
        push_goals, other_client, 1
    )


def test_deletion_query_count_does_not_depend_on_the_record_count(member_client, other_client):
    push_goals(member_client, 500)
    push_goals(other_client, 1)

    assert count_queries(delete_goals, member_client, 500) == count_queries(
        delete_goals, other_client, 1
    )


def test_restore_page_runs_two_queries_plus_one_per_record_type(member_client):
    push_goals(member_client, 500)
    push_record(member_client, "journalEntry")

    assert count_queries(post_sync, member_client) == 4


def test_rotated_epoch_restarts_the_pull(member_client):
    page = push_goals(member_client, 1)
    call_command("rotate_sync_epoch")

    next_page = continue_sync(member_client, page)

    assert next_page["syncEpoch"] != page["syncEpoch"]
    assert list_goal_ids(next_page) == ["goal-0"]


def test_cursor_ahead_of_the_server_rotates_the_epoch(member_client):
    page = push_goals(member_client, 1)

    next_page = continue_sync(member_client, page, cursor=page["cursor"] + 1)

    assert next_page["syncEpoch"] != page["syncEpoch"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_writers_skip_no_record(member):
    def push_and_collect_ids(client, client_index):
        page, pulled_ids = {"cursor": 0, "syncEpoch": None}, []
        for index in range(10):
            goal = build_record("goal", id=f"{client_index}-{index}")
            page = continue_sync(client, page, records={"goal": [goal]})
            pulled_ids += list_goal_ids(page)
        return page, pulled_ids

    results = run_concurrently(
        [partial(push_and_collect_ids, create_client(member), index) for index in range(4)]
    )

    for page, pulled_ids in results:
        final_page = continue_sync(create_client(member), page)
        assert len({*pulled_ids, *list_goal_ids(final_page)}) == 40
