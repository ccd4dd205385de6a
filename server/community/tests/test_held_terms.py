import pytest

from community.held_terms import contains_held_term
from community.tests.helpers import (
    HELD_TEXT,
    get_post,
    get_result_ids,
    get_results,
    send_action,
    send_post,
    send_reply,
)
from tests.factories import MemberFactory, create_client
from tests.records import push_record


@pytest.mark.parametrize(
    "text",
    [
        "GO DIE",
        "go\n  die!",
        "You’re disgusting",
        "youre disgusting",
        "ｋｙｓ",
        "k\u200bys",
        "gó dié",
    ],
)
def test_term_matches_regardless_of_case_spacing_or_accents(text):
    assert contains_held_term(text)


@pytest.mark.parametrize(
    "text", ["I feel disgusting today", "Fire retardant curtains", "I may go diesel", "My skys"]
)
def test_self_description_and_longer_words_do_not_match(text):
    assert not contains_held_term(text)


def test_setting_replaces_default_terms(settings):
    settings.COMMUNITY_HELD_TERMS = [" Buy Now ", ""]

    assert contains_held_term("buy now")
    assert not contains_held_term(HELD_TEXT)


def test_held_post_is_queued_instead_of_published(member_client, moderator_client):
    post = send_post(member_client, text=HELD_TEXT).json()

    [case] = get_results(moderator_client, "/moderation/cases")
    assert (post["isUnderReview"], case["hasHeldTerm"]) == (True, True)
    assert get_result_ids(moderator_client) == []


def test_held_reply_is_counted_only_after_dismissal(other_client, moderator_client, post):
    reply = send_reply(other_client, post, text=HELD_TEXT).json()
    assert get_post(other_client, post)["replyCount"] == 0

    send_action(moderator_client, reply, "dismiss")

    assert get_post(other_client, post)["replyCount"] == 1


def test_held_term_in_display_name_holds_reply(post):
    client = create_client(MemberFactory(profile__display_name=HELD_TEXT))

    assert send_reply(client, post).json()["isUnderReview"] is True


def test_display_name_cannot_change_to_held_term(member_client):
    [rejection] = push_record(member_client, "profile", displayName=HELD_TEXT)["rejections"]

    assert rejection["message"].startswith("displayName")
