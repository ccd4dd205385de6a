import pytest
from django.core.management import CommandError, call_command


def test_role_command_grants_access(member, member_client):
    call_command("moderator_role", "grant", f" {member.email.upper()} ")

    assert member_client.get("/moderation/cases").status_code == 200


def test_role_command_revokes_access(moderator, moderator_client):
    call_command("moderator_role", "revoke", moderator.email)

    assert moderator_client.get("/moderation/cases").status_code == 403


def test_role_command_names_unknown_address(db):
    with pytest.raises(CommandError, match=r"nobody@example\.com"):
        call_command("moderator_role", "grant", "nobody@example.com")
