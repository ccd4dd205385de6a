from unittest.mock import Mock

import pytest
import redis
from django import db


def test_health_returns_200_without_a_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("name", "unreachable_service"),
    [
        ("connection", Mock(cursor=Mock(side_effect=db.OperationalError))),
        ("cache", Mock(get=Mock(side_effect=redis.ConnectionError))),
    ],
)
def test_health_returns_503_when_a_service_is_unreachable(
    anonymous_client, monkeypatch, name, unreachable_service
):
    monkeypatch.setattr(f"core.health.{name}", unreachable_service)

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
