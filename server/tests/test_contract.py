"""Schemathesis: no generated request gets a 5xx or a response outside `openapi.yaml`.

The run is deterministic. Set CONTRACT_EXAMPLE_COUNT for a longer one.
"""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction

from accounts.tokens import create_token
from community.models import ModerationAction, ModerationCase, Post
from tests.factories import create_test_media
from tests.records import push_record

CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
CONFIG = {
    "suppress-health-check": ["all"],
    "generation": {
        "deterministic": True,
        "mode": "all",
        "max-examples": int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "20")),
        "with-security-parameters": False,
    },
    # This phase makes thousands of boundary cases for /sync alone.
    "phases": {"coverage": {"enabled": "CONTRACT_EXAMPLE_COUNT" in os.environ}},
    "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIRECTORY / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)
# Requests go to this in-process application, not to a socket.
schema.app = WSGIHandler()


@pytest.fixture(autouse=True)
def _run_requests_in_the_test_transaction(monkeypatch, existing_ids):
    """Runs after `existing_ids`, whose test client reconnects these signals."""
    monkeypatch.setattr(transaction, "on_commit", lambda callback, **options: callback())
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture
def existing_ids(moderator, moderator_client, member):
    """An existing row for each id parameter, so that requests get past the 404 check."""
    push_record(moderator_client, "guidelinesAcceptance")
    push_record(moderator_client, "room", id="kitchen")
    post = Post.objects.create(author=member, category="wins", text="A post")
    reply = moderator_client.post(f"/posts/{post.id}/replies", {"text": "A reply"}).json()
    case = ModerationCase.objects.create(post=post, author=member)
    action = ModerationAction.objects.create(
        case=case,
        author=member,
        kind="dismiss",
        moderator=moderator,
        previous_content_state="visible",
    )
    return {
        "roomId": "kitchen",
        "mediaId": str(create_test_media(moderator).id),
        "blockedId": str(member.id),
        "postId": str(post.id),
        "targetId": str(post.id),
        "replyId": reply["id"],
        "caseId": case.id,
        "actionId": action.id,
    }


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
@schema.parametrize()
def test_operation_conforms_to_the_schema(case, moderator, existing_ids):
    for parameters in [case.path_parameters, case.body]:
        if isinstance(parameters, dict):
            parameters.update(
                {name: existing_ids[name] for name in parameters.keys() & existing_ids}
            )

    with transaction.atomic():
        case.call_and_validate(headers={"Authorization": f"Bearer {create_token(moderator)}"})
        # Each example starts from the same rows.
        transaction.set_rollback(True)
