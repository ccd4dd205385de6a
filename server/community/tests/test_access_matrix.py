"""Every endpoint as anonymous, owner, other member, suspended member and moderator."""

import re

import pytest
from rest_framework.test import APIClient

from community.tests.helpers import (
    add_reports,
    create_media_id,
    get_case_id,
    send_action,
    send_post,
    send_reply,
)
from community.urls import urlpatterns
from tests.factories import MemberFactory, create_client

ROLES = ["anonymous", "owner", "other_member", "suspended", "moderator"]
EXPECTED_STATUSES = {
    "GET /posts": [401, 200, 200, 200, 200],
    "POST /posts": [401, 201, 201, 403, 201],
    "GET /posts/{post_id}": [401, 200, 200, 200, 200],
    "DELETE /posts/{post_id}": [401, 204, 403, 403, 403],
    "PUT /posts/{post_id}/heart": [401, 204, 204, 403, 204],
    "DELETE /posts/{post_id}/heart": [401, 204, 204, 204, 204],
    "PUT /posts/{post_id}/read": [401, 204, 404, 404, 404],
    "GET /posts/{post_id}/replies": [401, 200, 200, 200, 200],
    "POST /posts/{post_id}/replies": [401, 201, 201, 403, 201],
    "GET /replies/{reply_id}": [401, 200, 200, 200, 200],
    "DELETE /replies/{reply_id}": [401, 204, 403, 403, 403],
    "POST /media/{media_id}/covers": [401, 201, 404, 403, 404],
    "GET /blocks": [401, 200, 200, 200, 200],
    "POST /blocks": [401, 400, 201, 201, 201],
    "DELETE /blocks/{blocked_id}": [401, 204, 204, 204, 204],
    "POST /reports": [401, 400, 201, 403, 201],
    "GET /notices": [401, 200, 200, 200, 200],
    "DELETE /notices/{case_id}": [401, 204, 404, 404, 404],
    "GET /moderation/cases": [401, 403, 403, 403, 200],
    "POST /moderation/cases/{case_id}/actions": [401, 403, 403, 403, 201],
    "GET /moderation/actions": [401, 403, 403, 403, 200],
    "POST /moderation/actions/{action_id}/revert": [401, 403, 403, 403, 200],
}


@pytest.fixture
def path_ids(member, member_client, moderator_client, post):
    """The ids of resources that `member` owns or is the subject of."""
    hidden_post = send_post(member_client).json()
    add_reports(hidden_post)
    add_reports(post)
    return {
        "post_id": post["id"],
        "reply_id": send_reply(member_client, post).json()["id"],
        "media_id": create_media_id(member),
        "blocked_id": str(member.id),
        "case_id": get_case_id(post),
        "action_id": send_action(moderator_client, hidden_post, "hide").json()["id"],
    }


def create_role_client(role, owner):
    if role == "anonymous":
        return APIClient()
    if role == "owner":
        return create_client(owner)
    return create_client(
        MemberFactory(suspended=role == "suspended", is_moderator=role == "moderator")
    )


def get_request_body(endpoint, path_ids):
    return {
        "POST /posts": {"category": "wins", "text": "Hello"},
        "POST /posts/{post_id}/replies": {"text": "Hello"},
        "POST /media/{media_id}/covers": {"regions": [{"x": 0, "y": 0, "width": 9, "height": 9}]},
        "POST /blocks": {"blockedId": path_ids["blocked_id"]},
        "POST /reports": {"targetType": "post", "targetId": path_ids["post_id"], "reason": "spam"},
        "POST /moderation/cases/{case_id}/actions": {"kind": "hide"},
    }.get(endpoint)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("endpoint", EXPECTED_STATUSES)
def test_endpoint_returns_expected_status_for_role(endpoint, role, member, path_ids):
    method, path = endpoint.split()
    send_request = getattr(create_role_client(role, member), method.lower())

    response = send_request(path.format(**path_ids), get_request_body(endpoint, path_ids))

    assert response.status_code == EXPECTED_STATUSES[endpoint][ROLES.index(role)]


def test_matrix_lists_every_community_endpoint():
    endpoints = {
        f"{method.upper()} /" + re.sub(r"<\w+:(\w+)>", r"{\1}", str(url.pattern))
        for url in urlpatterns
        for method in ["get", "post", "put", "patch", "delete"]
        if hasattr(url.callback.view_class, method)
    }

    assert endpoints == set(EXPECTED_STATUSES)
