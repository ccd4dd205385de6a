import pytest
from django.utils import timezone

from rooms.models import AnalysisAttempt
from rooms.tasks import ORPHANED_ATTEMPT_LIFETIME, delete_orphaned_attempts
from tests.records import push_record, push_tombstone
from uploads.models import Media
from uploads.tests.requests import upload_file

DELETED_AT = "2026-03-02T10:00:00.000Z"


@pytest.fixture
def synced_photo(member_client, media):
    push_record(member_client, "room", id="room-1")
    push_record(member_client, "roomPhoto", id="photo-1", roomId="room-1", mediaId=str(media.id))


def create_old_attempt(media):
    AnalysisAttempt.objects.create(
        media=media, created_at=timezone.now() - ORPHANED_ATTEMPT_LIFETIME
    )


def test_deleting_a_room_deletes_the_files_of_its_photos(
    member_client, synced_photo, media_directory, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        push_tombstone(member_client, "room", DELETED_AT, "room-1")

    assert list(media_directory.rglob("*.jpg")) == []


def test_deleting_a_photo_deletes_its_analysis(member_client, media, synced_photo):
    AnalysisAttempt.objects.create(media=media)

    push_tombstone(member_client, "roomPhoto", DELETED_AT, "photo-1")

    assert not AnalysisAttempt.objects.exists()


def test_deleting_a_photo_deletes_an_upload_whose_media_id_never_synced(member_client):
    assert upload_file(member_client, roomPhotoId="photo-1").status_code == 201

    push_tombstone(member_client, "roomPhoto", DELETED_AT, "photo-1")

    assert not Media.objects.exists()


def test_deleting_a_room_deletes_an_upload_whose_media_id_never_synced(member_client):
    push_record(member_client, "room", id="room-1")
    push_record(member_client, "roomPhoto", id="photo-1", roomId="room-1", mediaId=None)
    assert upload_file(member_client, roomPhotoId="photo-1").status_code == 201

    push_tombstone(member_client, "room", DELETED_AT, "room-1")

    assert not Media.objects.exists()


def test_upload_that_finishes_after_the_tombstone_leaves_no_file(
    member_client, media_directory, django_capture_on_commit_callbacks
):
    push_tombstone(member_client, "roomPhoto", DELETED_AT, "photo-1")

    with django_capture_on_commit_callbacks(execute=True):
        response = upload_file(member_client, roomPhotoId="photo-1")

    assert response.json()["code"] == "photo_deleted"
    assert list(media_directory.rglob("*.jpg")) == []


def test_tombstone_of_another_member_keeps_the_upload(member_client, other_client):
    upload_file(member_client, roomPhotoId="photo-1")

    push_tombstone(other_client, "roomPhoto", DELETED_AT, "photo-1")

    assert Media.objects.exists()


def test_community_upload_with_a_room_photo_id_returns_400(member_client):
    response = upload_file(member_client, purpose="community", roomPhotoId="photo-1")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["roomPhotoId"])


def test_old_attempt_without_a_photo_is_deleted(media):
    create_old_attempt(media)

    delete_orphaned_attempts()

    assert not AnalysisAttempt.objects.exists()


def test_old_attempt_with_a_photo_is_kept(media, synced_photo):
    create_old_attempt(media)

    delete_orphaned_attempts()

    assert AnalysisAttempt.objects.exists()
