import pytest

from community.tests.helpers import (
    add_reports,
    get_result_ids,
    get_results,
    send_action,
    send_post,
    send_revert,
)
from privacy.deletion import purge_account
from tests.factories import MemberFactory, create_client


@pytest.mark.parametrize("list_path", ["/posts", "/moderation/cases"])
def test_hide_removes_post_from_list(moderator_client, post, list_path):
    add_reports(post)

    send_action(moderator_client, post, "hide")

    assert get_results(moderator_client, list_path) == []


def test_dismiss_restores_post(moderator_client, post):
    add_reports(post, 3)

    send_action(moderator_client, post, "dismiss")

    assert get_result_ids(moderator_client) == [post["id"]]


def test_dismiss_removes_notice(member_client, moderator_client, post):
    add_reports(post, 3)

    send_action(moderator_client, post, "dismiss")

    assert get_results(member_client, "/notices") == []


def test_suspend_stops_author_from_posting(member_client, moderator_client, post):
    add_reports(post)

    send_action(moderator_client, post, "suspend")

    assert send_post(member_client).json()["code"] == "suspended"


def test_suspend_leaves_case_open_for_a_decision(moderator_client, post):
    add_reports(post)

    send_action(moderator_client, post, "suspend")

    [case] = get_results(moderator_client, "/moderation/cases")
    assert case["isAuthorSuspended"] is True


def test_second_decision_on_closed_case_returns_409(moderator_client, post):
    add_reports(post)
    send_action(moderator_client, post, "hide")

    assert send_action(moderator_client, post, "dismiss").status_code == 409


def test_moderator_cannot_moderate_own_content(moderator_client):
    post = send_post(moderator_client).json()
    add_reports(post)

    assert send_action(moderator_client, post, "dismiss").status_code == 403


def test_moderator_cannot_revert_decision_on_own_content(moderator_client):
    post = send_post(moderator_client).json()
    add_reports(post)
    action = send_action(create_client(MemberFactory(is_moderator=True)), post, "hide").json()

    assert send_revert(moderator_client, action).status_code == 403


def test_reverting_hide_restores_post(moderator_client, post):
    add_reports(post)

    send_revert(moderator_client, send_action(moderator_client, post, "hide").json())

    assert get_result_ids(moderator_client) == [post["id"]]


def test_reverting_hide_reopens_reports(moderator_client, post):
    add_reports(post)

    send_revert(moderator_client, send_action(moderator_client, post, "hide").json())

    [case] = get_results(moderator_client, "/moderation/cases")
    assert case["reportCounts"] == [{"reason": "unkind", "count": 1}]


def test_reverting_dismiss_puts_post_back_under_review(moderator_client, post):
    add_reports(post, 3)

    send_revert(moderator_client, send_action(moderator_client, post, "dismiss").json())

    [case] = get_results(moderator_client, "/moderation/cases")
    assert case["contentState"] == "under_review"


def test_reverting_suspend_lets_author_post(member_client, moderator_client, post):
    add_reports(post)

    send_revert(moderator_client, send_action(moderator_client, post, "suspend").json())

    assert send_post(member_client).status_code == 201


def test_repeated_revert_does_not_lift_later_suspension(member_client, moderator_client, post):
    add_reports(post)
    first_action = send_action(moderator_client, post, "suspend").json()
    send_revert(moderator_client, first_action)
    send_action(moderator_client, post, "suspend")

    send_revert(moderator_client, first_action)

    assert send_post(member_client).status_code == 403


def test_superseded_decision_cannot_be_reverted(moderator_client, post):
    add_reports(post)
    first_action = send_action(moderator_client, post, "dismiss").json()
    add_reports(post)
    send_action(moderator_client, post, "hide")

    assert send_revert(moderator_client, first_action).json()["code"] == "action_superseded"


def test_revert_does_not_restore_post_that_author_deleted(member_client, moderator_client, post):
    add_reports(post)
    action = send_action(moderator_client, post, "hide").json()
    member_client.delete(f"/posts/{post['id']}")

    assert send_revert(moderator_client, action).json()["code"] == "content_deleted"


def test_log_names_who_acted_and_who_reverted(moderator, moderator_client, post):
    add_reports(post)
    action = send_action(moderator_client, post, "hide").json()
    second_moderator = MemberFactory(is_moderator=True, profile__display_name="Ada")
    send_revert(create_client(second_moderator), action)

    [entry] = get_results(moderator_client, "/moderation/actions")

    assert entry["moderatorName"] == moderator.profile.display_name
    assert entry["revertedByName"] == "Ada"


def test_author_can_be_suspended_after_a_decision(member_client, moderator_client, post):
    add_reports(post)
    send_action(moderator_client, post, "hide")

    send_action(moderator_client, post, "suspend")

    assert send_post(member_client).status_code == 403


def test_suspension_for_a_reply_can_be_reverted_after_its_post_is_purged(
    member, other_client, moderator_client, reply
):
    add_reports(reply)
    send_action(moderator_client, reply, "suspend")
    purge_account(member.id)

    [action] = get_results(moderator_client, "/moderation/actions")
    send_revert(moderator_client, action)

    assert send_post(other_client).status_code == 201


def test_decision_on_a_purged_reply_cannot_be_reverted(member, moderator_client, reply):
    add_reports(reply)
    action = send_action(moderator_client, reply, "hide").json()
    purge_account(member.id)

    assert send_revert(moderator_client, action).json()["code"] == "content_deleted"
