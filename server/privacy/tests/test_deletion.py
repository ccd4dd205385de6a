from unittest.mock import Mock

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.core.management import call_command

from accounts.sessions import create_session
from privacy.models import DeletionRequest
from privacy.tests.purging import run_purge_after_delay
from tests.factories import MemberFactory, create_client, create_test_media
from tests.records import post_sync, push_every_record_type


def test_token_of_a_second_device_fails_with_account_deleted(member, member_client):
    second_client = create_client(member)

    member_client.delete("/account")

    response = post_sync(second_client)
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_token_still_fails_with_account_deleted_after_the_purge(member_client):
    member_client.delete("/account")

    run_purge_after_delay()

    assert post_sync(member_client).json()["code"] == "account_deleted"


def test_acceptance_check_12_signing_in_again_starts_a_new_account(member, member_client):
    member_client.delete("/account")

    session = create_session(member.email)

    assert session.is_new
    assert session.user_id != member.id


@pytest.mark.django_db
def test_suspended_member_can_delete_the_account():
    assert create_client(MemberFactory(suspended=True)).delete("/account").status_code == 204


def test_purge_deletes_every_file_including_one_without_a_row(
    member, member_client, media_directory
):
    create_test_media(member)
    default_storage.save(f"{member.id}/rolled-back.jpg", ContentFile(b"jpeg"))
    member_client.delete("/account")

    run_purge_after_delay()

    assert list(media_directory.iterdir()) == []


def test_purge_marks_the_request_done(member_client):
    member_client.delete("/account")

    run_purge_after_delay()

    assert DeletionRequest.objects.get().state == "done"


def test_request_stays_pending_when_storage_fails(member, member_client, monkeypatch):
    create_test_media(member)
    member_client.delete("/account")
    monkeypatch.setattr(FileSystemStorage, "delete", Mock(side_effect=OSError))

    run_purge_after_delay()

    assert DeletionRequest.objects.get().state == "pending"


def test_purge_keeps_the_records_of_other_members(member_client, other_client):
    expected_records = push_every_record_type(other_client)["records"]
    member_client.delete("/account")

    run_purge_after_delay()

    assert post_sync(other_client).json()["records"] == expected_records


def test_purge_keeps_the_files_of_other_members(member_client, other_member, other_client):
    media = create_test_media(other_member)
    member_client.delete("/account")

    run_purge_after_delay()

    assert other_client.get(media.url).status_code == 200


def test_delete_accounts_command_deletes_by_user_id(member, member_client):
    call_command("delete_accounts", str(member.id))

    assert post_sync(member_client).json()["code"] == "account_deleted"
