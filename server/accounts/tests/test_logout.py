import pytest

from tests.factories import create_client
from tests.records import post_sync


@pytest.mark.parametrize(
    ("body", "expected_statuses"),
    [
        (None, [401, 200, 200]),
        ({"scope": "current"}, [401, 200, 200]),
        ({"scope": "others"}, [200, 401, 200]),
    ],
)
def test_logout_revokes_only_the_tokens_in_scope(
    member, member_client, other_client, body, expected_statuses
):
    clients = [member_client, create_client(member), other_client]

    member_client.post("/auth/logout", body)

    assert [post_sync(client).status_code for client in clients] == expected_statuses


def test_revoked_token_gives_invalid_token(member_client):
    member_client.post("/auth/logout")

    assert post_sync(member_client).json()["code"] == "invalid_token"
