import pytest
from django.utils import timezone

from rooms.models import Room
from tests.factories import create_test_media


@pytest.fixture
def room(member):
    now = timezone.now()
    return Room.objects.create(
        user=member, record_id="room-1", name="Bedroom", created_at=now, updated_at=now
    )


@pytest.fixture
def media(member):
    return create_test_media(member)
