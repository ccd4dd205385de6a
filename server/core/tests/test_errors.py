from unittest.mock import Mock

import pytest
from django import db

from tests.records import post_sync


@pytest.mark.parametrize(
    ("body", "expected_cause"),
    [
        (b"{", "not valid UTF-8 JSON"),
        (b'{"cursor": NaN}', "not valid UTF-8 JSON"),
        (b'"\xff"', "not valid UTF-8 JSON"),
        (b"1" * 100_000, "not valid UTF-8 JSON"),
        (b"[" * 17 + b"]" * 17, "nesting"),
        (b"[" * 100_000, "nesting"),
    ],
    ids=["truncated", "NaN", "not UTF-8", "long integer", "17 levels", "100,000 levels"],
)
def test_unparsable_body_returns_400_with_the_cause(member_client, body, expected_cause):
    response = member_client.post("/sync", body, content_type="application/json")

    assert response.status_code == 400
    assert expected_cause in response.json()["message"]


@pytest.mark.parametrize("body", ["null", "[]", '"text"', "1"])
def test_body_that_is_not_an_object_is_a_validation_error(member_client, body):
    response = member_client.post("/sync", body, content_type="application/json")

    assert (response.json()["code"], list(response.json()["fields"])) == (
        "validation_error",
        ["body"],
    )


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [
        ("/missing", (404, "not_found")),
        ("/auth/verify", (405, "method_not_allowed")),
        ("/sync", (401, "not_authenticated")),
    ],
)
def test_framework_errors_have_the_shared_body(anonymous_client, path, expected_error):
    response = anonymous_client.get(path)

    assert (response.status_code, response.json()["code"]) == expected_error


def test_unexpected_exception_has_the_shared_body(member_client, monkeypatch):
    monkeypatch.setattr("sync.views.sync_records", Mock(side_effect=RuntimeError))
    member_client.raise_request_exception = False

    response = post_sync(member_client)

    assert (response.status_code, response.json()["code"]) == (500, "server_error")


def test_connection_error_outside_drf_returns_503(client, monkeypatch):
    send_login_code = Mock(side_effect=db.OperationalError)
    monkeypatch.setattr("privacy.deletion_page.send_login_code", send_login_code)
    client.raise_request_exception = False

    response = client.post("/delete-account", {"email": "robin@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
