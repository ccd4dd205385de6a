"""The text rules, applied to every string of every record type."""

import copy

import pytest

from sync.registry import RECORD_TYPES
from tests.records import build_record, post_sync, pull_records, push_record

FREE_TEXT_PATHS = [
    ("profile", "displayName"),
    ("pet", "name"),
    ("goal", "title"),
    ("goalSchedule", "title"),
    ("journalEntry", "text"),
    ("journalEntry", "answers", "situation"),
    ("acquiringPause", "itemName"),
    ("acquiringPause", "answers", "where_it_would_live"),
    ("focusPreset", "name"),
    ("room", "name"),
    ("planStep", "text"),
    ("planStep", "detail"),
]
UNUSUAL_TEXTS = ["👩‍👩‍👧 🌱", "\u200fשלום مرحبا", "one\r\ntwo", "<b>&amp;</b>", "'; -- %s {0} \\"]


def list_string_paths(value, path):
    if isinstance(value, str):
        return [path]
    if isinstance(value, list):
        value = dict(enumerate(value))
    if not isinstance(value, dict):
        return []
    return [
        string_path
        for key, child in value.items()
        for string_path in list_string_paths(child, (*path, key))
    ]


def build_record_with_text(path, text, **fields):
    type_name, *parent_keys, last_key = path
    parent = record = copy.deepcopy(build_record(type_name, **fields))
    for key in parent_keys:
        parent = parent[key]
    parent[last_key] = text
    return record


@pytest.mark.parametrize("path", FREE_TEXT_PATHS, ids=".".join)
def test_free_text_is_returned_unchanged(member_client, path):
    for day, text in enumerate(UNUSUAL_TEXTS, start=1):
        record = build_record_with_text(path, text, updatedAt=f"2026-03-0{day}T00:00:00.000Z")

        page = post_sync(member_client, records={path[0]: [record]}).json()

        assert page["records"][path[0]] == [record]


@pytest.mark.parametrize("type_name", RECORD_TYPES)
@pytest.mark.parametrize(
    "text", ["a\x00b", "a\ud83db", "a" * 20_001], ids=["NUL", "lone surrogate", "too long"]
)
def test_unstorable_text_in_any_string_is_rejected_with_its_field_path(
    member_client, type_name, text
):
    paths = list_string_paths(build_record(type_name), (type_name,))
    records = [build_record_with_text(path, text) for path in paths]

    page = post_sync(member_client, records={type_name: records}).json()

    rejected_paths = [rejection["message"].split(":")[0] for rejection in page["rejections"]]
    assert rejected_paths == [".".join(map(str, path[1:])) for path in paths]


@pytest.mark.parametrize(("emoji_count", "rejection_count"), [(80, 0), (81, 1)])
def test_length_limit_counts_code_points(member_client, emoji_count, rejection_count):
    page = push_record(member_client, "goal", title="🌱" * emoji_count)

    assert len(page["rejections"]) == rejection_count


def test_text_is_trimmed_before_its_length_is_checked(member_client):
    push_record(member_client, "goal", title=f"\ufeff\u3000 {'x' * 80}\n")

    assert pull_records(member_client, "goal")[0]["title"] == "x" * 80
