"""Fixtures that every app's tests share."""

import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from tests.factories import MemberFactory, create_client


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _clear_cache():
    cache.clear()


@pytest.fixture
def member(db):
    return MemberFactory()


@pytest.fixture
def other_member(db):
    return MemberFactory()


@pytest.fixture
def moderator(db):
    return MemberFactory(is_moderator=True)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def other_client(other_member):
    return create_client(other_member)


@pytest.fixture
def moderator_client(moderator):
    return create_client(moderator)
