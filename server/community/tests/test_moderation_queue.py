import pytest
from django.core.management import CommandError, call_command

from community.tasks import notify_moderators
from community.tests.helpers import add_reports, get_results, send_post, send_report
from tests.factories import MemberFactory, create_client

QUEUE_PATH = "/moderation/cases"


def test_queue_groups_reports_by_target(moderator_client, post):
    add_reports(post, 2, "spam")
    add_reports(post, 1, "unkind")

    [case] = get_results(moderator_client, QUEUE_PATH)

    expected_counts = [{"reason": "spam", "count": 2}, {"reason": "unkind", "count": 1}]
    assert case["reportCounts"] == expected_counts


def test_queue_pages_list_unsafe_first_then_oldest(member_client, moderator_client, monkeypatch):
    monkeypatch.setattr("community.pagination.PAGE_SIZE", 2)
    for index, reason in enumerate(["spam", "unsafe", "spam", "unsafe", "unsafe", "other"]):
        add_reports(send_post(member_client, text=str(index)).json(), reason=reason)

    texts, path = [], QUEUE_PATH
    while path:
        page = moderator_client.get(path).json()
        texts += [case["text"] for case in page["results"]]
        path = page["next"]

    assert texts == ["1", "3", "4", "0", "2", "5"]


def test_reported_reply_is_shown_with_its_post(moderator_client, post, reply):
    add_reports(reply)

    [case] = get_results(moderator_client, QUEUE_PATH)

    assert (case["text"], case["parentPostText"]) == (reply["text"], post["text"])


def test_queue_does_not_identify_reporter(other_member, other_client, moderator_client, post):
    send_report(other_client, post)

    body = moderator_client.get(QUEUE_PATH).text

    assert str(other_member.id) not in body
    assert f'"{other_member.profile.display_name}"' not in body


def test_queue_omits_own_content_of_moderator(moderator_client):
    add_reports(send_post(moderator_client).json())

    assert get_results(moderator_client, QUEUE_PATH) == []


def test_suspended_moderator_cannot_open_queue(db):
    client = create_client(MemberFactory(is_moderator=True, suspended=True))

    assert client.get(QUEUE_PATH).status_code == 403


def test_queue_takes_three_queries(moderator_client, post, reply, django_assert_num_queries):
    add_reports(post, 2)
    add_reports(reply, 2)

    with django_assert_num_queries(3):
        moderator_client.get(QUEUE_PATH)


def test_moderator_gets_one_email_per_new_case(moderator, post, mailoutbox):
    add_reports(post)

    notify_moderators()
    notify_moderators()

    assert [message.to for message in mailoutbox] == [[moderator.email]]


def test_email_contains_no_content_or_author(member, moderator, post, mailoutbox):
    add_reports(post)

    notify_moderators()

    assert post["text"] not in mailoutbox[0].body
    assert member.profile.display_name not in mailoutbox[0].body


def test_moderator_gets_no_email_about_own_content(moderator_client, mailoutbox):
    add_reports(send_post(moderator_client).json())

    notify_moderators()

    assert mailoutbox == []


def test_role_command_grants_access(member, member_client):
    call_command("moderator_role", "grant", f" {member.email.upper()} ")

    assert member_client.get(QUEUE_PATH).status_code == 200


def test_role_command_revokes_access(moderator, moderator_client):
    call_command("moderator_role", "revoke", moderator.email)

    assert moderator_client.get(QUEUE_PATH).status_code == 403


def test_role_command_names_unknown_address(db):
    with pytest.raises(CommandError, match=r"nobody@example\.com"):
        call_command("moderator_role", "grant", "nobody@example.com")
