import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.db import connection

from tests.records import build_record, continue_sync, pull_records, push_record

NEW_KEY = Fernet.generate_key().decode()


def read_raw_row(table_name):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT * FROM {table_name}")
        [row] = cursor.fetchall()
    return str(row)


@pytest.mark.parametrize(
    ("type_name", "fields"),
    [
        ("journalEntry", {"text": "a private thought"}),
        ("journalEntry", {"answers": {"thought": "a private thought"}}),
        ("acquiringPause", {"itemName": "a private item"}),
        ("acquiringPause", {"answers": {"reason": "a private thought"}}),
    ],
)
def test_database_row_holds_no_plaintext(member_client, type_name, fields):
    push_record(member_client, type_name, **fields)

    assert "private" not in read_raw_row(f"journal_{type_name.lower()}")


def test_answers_keep_their_keys_and_order(member_client):
    answers = {"thought": "1", "evidence_for": "2", "a": "3"}

    push_record(member_client, "journalEntry", answers=answers)

    assert list(pull_records(member_client, "journalEntry")[0]["answers"]) == list(answers)


def test_entry_is_readable_after_a_new_key_is_prepended(member_client, settings):
    push_record(member_client, "journalEntry")

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    assert pull_records(member_client, "journalEntry") == [build_record("journalEntry")]


@pytest.mark.parametrize("type_name", ["journalEntry", "acquiringPause"])
def test_old_key_is_not_needed_after_rotation(member_client, settings, type_name):
    push_record(member_client, type_name)
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("rotate_encryption_key")
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    assert pull_records(member_client, type_name) == [build_record(type_name)]


def test_rotation_creates_no_sync_revision(member_client):
    page = push_record(member_client, "journalEntry")

    call_command("rotate_encryption_key")

    assert continue_sync(member_client, page)["records"] == {}
