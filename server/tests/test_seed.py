import pytest
from django.apps import apps
from django.core.management import call_command

from accounts.models import User
from tests.factories import create_client
from tests.records import post_sync

pytestmark = pytest.mark.django_db


def count_rows():
    return {model: model._default_manager.count() for model in apps.get_models()}


def test_sync_pulls_the_seeded_history():
    call_command("seed_database")

    client = create_client(User.objects.get(email="member@sunpatch.test"))

    assert {"profile", "xpAward", "journalEntry", "roomPhoto"} <= set(
        post_sync(client).json()["records"]
    )


def test_account_that_signed_in_before_the_seed_is_seeded():
    user = User.objects.create(email="moderator@sunpatch.test")

    call_command("seed_database")

    user.refresh_from_db()
    assert (user.is_moderator, user.profile.display_name) == (True, "Robin")


def test_seeding_again_adds_no_rows():
    call_command("seed_database")
    expected_counts = count_rows()

    call_command("seed_database")

    assert count_rows() == expected_counts
