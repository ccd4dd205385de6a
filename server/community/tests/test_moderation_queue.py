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


def test_queue_runs_three_queries(moderator_client, post, reply, django_assert_num_queries):
    add_reports(post, 2)
    add_reports(reply, 2)

    with django_assert_num_queries(3):
        moderator_client.get(QUEUE_PATH)
