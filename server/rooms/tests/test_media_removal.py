import pytest
from django.utils import timezone

from rooms.models import AnalysisAttempt
from rooms.tasks import ORPHANED_ATTEMPT_LIFETIME, delete_orphaned_attempts
from tests.records import push_record, push_tombstone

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


def test_old_attempt_without_a_photo_is_deleted(media):
    create_old_attempt(media)

    delete_orphaned_attempts()

    assert not AnalysisAttempt.objects.exists()


def test_old_attempt_with_a_photo_is_kept(media, synced_photo):
    create_old_attempt(media)

    delete_orphaned_attempts()

    assert AnalysisAttempt.objects.exists()
