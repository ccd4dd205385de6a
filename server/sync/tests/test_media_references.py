import uuid

import pytest

from tests.factories import create_test_media
from tests.records import pull_records, push_record, push_tombstone
from uploads.models import Media

DELETED_AT = "2026-03-02T00:00:00.000Z"


@pytest.fixture
def media_id(member):
    return str(create_test_media(member).id)


def test_photo_can_refer_to_an_own_room_upload(member_client, media_id):
    push_record(member_client, "roomPhoto", mediaId=media_id)

    assert pull_records(member_client, "roomPhoto")[0]["mediaId"] == media_id


def test_photo_cannot_refer_to_the_upload_of_another_member(other_client, media_id):
    page = push_record(other_client, "roomPhoto", mediaId=media_id)

    assert page["rejections"][0]["code"] == "invalid_media"


def test_photo_cannot_refer_to_a_community_upload(member, member_client):
    media = create_test_media(member, purpose="community")

    page = push_record(member_client, "roomPhoto", mediaId=str(media.id))

    assert page["rejections"][0]["code"] == "invalid_media"


def test_photo_whose_upload_was_deleted_is_stored_without_it(member_client):
    push_record(member_client, "roomPhoto", mediaId=str(uuid.uuid4()))

    assert pull_records(member_client, "roomPhoto")[0]["mediaId"] is None


def test_deleting_a_photo_deletes_its_files(
    member_client, media_id, media_directory, django_capture_on_commit_callbacks
):
    push_record(member_client, "roomPhoto", mediaId=media_id)

    with django_capture_on_commit_callbacks(execute=True):
        push_tombstone(member_client, "roomPhoto", DELETED_AT)

    assert list(media_directory.rglob("*.jpg")) == []


def test_upload_is_kept_while_another_photo_refers_to_it(member_client, media_id):
    push_record(member_client, "roomPhoto", mediaId=media_id)
    push_record(member_client, "roomPhoto", id="copy", mediaId=media_id)

    push_tombstone(member_client, "roomPhoto", DELETED_AT)

    assert Media.objects.filter(id=media_id).exists()
