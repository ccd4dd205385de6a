from community.tests.helpers import (
    add_reports,
    get_case_id,
    get_post,
    get_replies,
    get_result_ids,
    get_results,
    send_action,
    send_report,
)
from privacy.deletion import request_deletion


def test_acceptance_check_10_three_reporters_move_post_from_feed_to_queue(
    other_client, moderator_client, post
):
    add_reports(post, 3)

    [case] = get_results(moderator_client, "/moderation/cases")
    assert get_result_ids(other_client) == []
    assert case["targetId"] == post["id"]


def test_repeated_reports_by_two_members_do_not_hide_post(other_client, post):
    for client in add_reports(post, 2):
        send_report(client, post, "spam")

    assert get_result_ids(other_client) == [post["id"]]


def test_three_reporters_hide_reply(member_client, post, reply):
    add_reports(reply, 3)

    assert get_replies(member_client, post) == []


def test_hidden_reply_is_not_counted(member_client, post, reply):
    add_reports(reply, 3)

    assert get_post(member_client, post)["replyCount"] == 0


def test_same_reporters_cannot_hide_post_after_dismissal(moderator_client, post):
    clients = add_reports(post, 3)
    send_action(moderator_client, post, "dismiss")

    for client in clients:
        send_report(client, post)

    assert get_result_ids(moderator_client) == [post["id"]]
    assert get_results(moderator_client, "/moderation/cases") == []


def test_new_reporters_can_hide_post_after_dismissal(moderator_client, post):
    add_reports(post, 3)
    send_action(moderator_client, post, "dismiss")

    add_reports(post, 3)

    assert get_result_ids(moderator_client) == []


def test_author_gets_no_notice_while_reported_post_is_visible(member_client, post):
    add_reports(post, 2)

    assert get_results(member_client, "/notices") == []


def test_only_author_gets_notice_when_post_is_hidden(member_client, other_client, post):
    add_reports(post, 3)

    [notice] = get_results(member_client, "/notices")
    assert (notice["targetId"], notice["contentState"]) == (post["id"], "under_review")
    assert get_results(other_client, "/notices") == []


def test_dismissed_notice_is_not_listed(member_client, post):
    add_reports(post, 3)

    member_client.delete(f"/notices/{get_case_id(post)}")

    assert get_results(member_client, "/notices") == []


def test_deleting_reported_post_removes_it_from_queue(member_client, moderator_client, post):
    add_reports(post)

    member_client.delete(f"/posts/{post['id']}")

    assert get_results(moderator_client, "/moderation/cases") == []


def test_report_by_deleted_account_does_not_count_towards_auto_hide(
    other_member, other_client, moderator_client, post
):
    send_report(other_client, post)
    request_deletion(other_member)

    add_reports(post, 2)

    assert get_result_ids(moderator_client) == [post["id"]]


def test_repeated_report_escalates_reason_to_unsafe(other_client, moderator_client, post):
    send_report(other_client, post, "other")

    send_report(other_client, post, "unsafe")

    [case] = get_results(moderator_client, "/moderation/cases")
    assert case["reportCounts"] == [{"reason": "unsafe", "count": 1}]


def test_reported_reply_stays_in_queue_after_its_post_is_deleted(
    member_client, moderator_client, post, reply
):
    send_report(member_client, reply)

    member_client.delete(f"/posts/{post['id']}")

    [case] = get_results(moderator_client, "/moderation/cases")
    assert case["text"] == reply["text"]
