import pytest

from tests.records import pull_records, push_record, push_tombstone

DELETED_AT = "2100-01-01T00:00:00.000Z"


@pytest.fixture(autouse=True)
def _exhaust_quota(member_client, monkeypatch):
    monkeypatch.setattr("sync.quota.MAX_RECORD_BYTE_COUNT", 10_000)
    push_record(member_client, "journalEntry", text="a" * 10_000)


def list_rejection_codes(page):
    return [rejection["code"] for rejection in page["rejections"]]


def test_record_is_rejected(member_client):
    assert list_rejection_codes(push_record(member_client, "goal")) == ["quota_exceeded"]


def test_tombstone_of_an_unknown_record_is_rejected(member_client):
    page = push_tombstone(member_client, "goal", DELETED_AT)

    assert list_rejection_codes(page) == ["quota_exceeded"]


def test_record_is_stored_after_a_deletion(member_client):
    push_tombstone(member_client, "journalEntry", DELETED_AT)

    push_record(member_client, "goal")

    assert len(pull_records(member_client, "goal")) == 1
