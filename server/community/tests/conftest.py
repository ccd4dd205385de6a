import pytest

from community.tests.helpers import send_post, send_reply


@pytest.fixture
def post(member_client):
    """A post by `member`."""
    return send_post(member_client).json()


@pytest.fixture
def reply(other_client, post):
    """A reply by `other_member` to `post`."""
    return send_reply(other_client, post).json()
