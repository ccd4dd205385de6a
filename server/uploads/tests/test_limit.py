import io
from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_client
from uploads.models import Media
from uploads.tests.requests import upload_file
from uploads.throttles import UploadThrottle


@pytest.fixture(autouse=True)
def _allow_one_upload(monkeypatch):
    monkeypatch.setattr(UploadThrottle, "limit", 1)


def test_upload_above_the_limit_returns_429(member_client):
    responses = [upload_file(member_client), upload_file(member_client)]

    assert [response.status_code for response in responses] == [201, 429]


def test_upload_of_another_member_does_not_count(member_client, other_client):
    upload_file(other_client)

    assert upload_file(member_client).status_code == 201


def test_rejected_upload_does_not_count(member_client):
    upload_file(member_client, io.BytesIO(b"not an image"))

    assert upload_file(member_client).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_upload_limit_holds_under_concurrent_requests(member, monkeypatch):
    monkeypatch.setattr(UploadThrottle, "limit", 3)

    run_concurrently([partial(upload_file, create_client(member)) for _ in range(6)])

    assert Media.objects.count() == 3
