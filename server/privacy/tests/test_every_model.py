"""Walks every installed model, so that neither the export nor the purge can miss a new one."""

import pytest
from django.apps import apps

from accounts.models import LoginCode, User
from community import models as community
from privacy.tests.archives import download_archive, read_json
from privacy.tests.purging import run_purge_after_delay
from rooms.models import AnalysisAttempt
from sync.registry import RECORD_TYPES
from tests.factories import UserFactory, create_test_media
from tests.records import push_every_record_type

# The JSON document that holds each model's rows, and the key within it.
EXPORT_LOCATIONS = {
    "accounts.User": ("account", "email"),
    "accounts.AuthToken": ("account", "devices"),
    "uploads.Media": ("photos", 0),
    "community.Post": ("community", "posts"),
    "community.Attachment": ("community", "posts"),
    "community.Reply": ("community", "replies"),
    "community.Heart": ("community", "hearts"),
    "community.Block": ("community", "blocks"),
    "community.Report": ("community", "reports"),
    **{item.model._meta.label: (name, 0) for name, item in RECORD_TYPES.items()},
}
UNEXPORTED_MODEL_REASONS = {
    "accounts.LoginCode": "A short-lived secret",
    "accounts.DeletedAccountToken": "Exists only after deletion",
    "privacy.DeletionRequest": "Exists only after deletion",
    "uploads.FileDeletion": "Exists only after deletion",
    "sync.RecordVersion": "An index of the exported records",
    "rooms.AnalysisAttempt": "Its result is in the exported RoomPhoto",
    "community.ModerationCase": "The moderators' record; reporters stay anonymous",
    "community.ModerationAction": "The moderators' record",
}


def list_labels_of_models_with_rows():
    return {model._meta.label for model in apps.get_models() if model._default_manager.exists()}


@pytest.fixture
def blocked_user(db):
    return UserFactory()


@pytest.fixture(autouse=True)
def _create_a_row_of_every_model(member, member_client, blocked_user):
    push_every_record_type(member_client)
    LoginCode.objects.create(email=member.email)
    AnalysisAttempt.objects.create(media=create_test_media(member))
    post = community.Post.objects.create(author=member, category="wins", text="A post")
    community.Attachment.objects.create(post=post, media=create_test_media(member, "community"))
    community.Reply.objects.create(author=member, post=post, text="A reply")
    community.Heart.objects.create(post=post, user=member)
    community.Post.objects.update(reply_count=1, heart_count=1)
    community.Block.objects.create(blocker=member, blocked=blocked_user)
    case = community.ModerationCase.objects.create(post=post, author=member)
    community.Report.objects.create(case=case, reporter=member, reason="spam")
    community.ModerationAction.objects.create(
        case=case, author=member, kind="dismiss", moderator=member
    )


def test_fixture_has_a_row_of_every_model():
    all_labels = {model._meta.label for model in apps.get_models()}

    empty_labels = all_labels - list_labels_of_models_with_rows()

    assert empty_labels == {
        "accounts.DeletedAccountToken",
        "privacy.DeletionRequest",
        "uploads.FileDeletion",
    }


def test_every_model_is_exported_or_has_a_reason_not_to_be(member_client):
    archive = download_archive(member_client)

    exported_labels = {
        label for label, (name, key) in EXPORT_LOCATIONS.items() if read_json(archive, name)[key]
    }

    all_labels = {model._meta.label for model in apps.get_models()}
    assert all_labels - exported_labels == set(UNEXPORTED_MODEL_REASONS)


def test_purge_leaves_only_the_deletion_request_and_token_digests(
    member_client, blocked_user, django_capture_on_commit_callbacks
):
    member_client.delete("/account")

    with django_capture_on_commit_callbacks(execute=True):
        run_purge_after_delay()

    assert list(User.objects.all()) == [blocked_user]
    assert list_labels_of_models_with_rows() == {
        "accounts.User",
        "accounts.DeletedAccountToken",
        "privacy.DeletionRequest",
    }
