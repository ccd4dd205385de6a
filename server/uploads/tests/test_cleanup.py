from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from django.core.files.storage import FileSystemStorage
from django.utils import timezone

from community.models import Attachment, Post
from tests.factories import create_test_media
from tests.records import push_record
from uploads.models import Media
from uploads.tasks import delete_unattached_media, retry_file_deletions
from uploads.tests.requests import upload_file


def run_cleanup_after(day_count):
    Media.objects.update(created_at=timezone.now() - timedelta(days=day_count))
    delete_unattached_media()


@pytest.mark.parametrize(("day_count", "is_kept"), [(6, True), (8, False)])
def test_unattached_upload_is_kept_for_seven_days(member, day_count, is_kept):
    create_test_media(member)

    run_cleanup_after(day_count)

    assert Media.objects.exists() is is_kept


def test_file_of_an_interrupted_upload_expires(
    member_client, monkeypatch, media_directory, django_capture_on_commit_callbacks
):
    monkeypatch.setattr("uploads.services.create_thumbnail", Mock(side_effect=MemoryError))
    with pytest.raises(MemoryError):
        upload_file(member_client)

    with django_capture_on_commit_callbacks(execute=True):
        run_cleanup_after(8)

    assert list(media_directory.rglob("*.jpg")) == []


def test_upload_of_a_room_photo_is_kept(member, member_client):
    push_record(member_client, "roomPhoto", mediaId=str(create_test_media(member).id))

    run_cleanup_after(8)

    assert Media.objects.exists()


def test_upload_of_a_post_is_kept(member):
    post = Post.objects.create(author=member, category="wins", text="A post")
    Attachment.objects.create(post=post, media=create_test_media(member, "community"))

    run_cleanup_after(8)

    assert Media.objects.exists()


def test_files_are_deleted_after_a_storage_failure(
    member, media_directory, django_capture_on_commit_callbacks
):
    media = create_test_media(member)
    with (
        patch.object(FileSystemStorage, "delete", side_effect=OSError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        media.delete()

    retry_file_deletions()

    assert list(media_directory.rglob("*.jpg")) == []
