from community.tests.helpers import get_post


def test_repeated_heart_counts_once(other_client, post):
    other_client.put(f"/posts/{post['id']}/heart")
    other_client.put(f"/posts/{post['id']}/heart")

    assert get_post(other_client, post)["heartCount"] == 1


def test_is_hearted_is_true_only_for_the_member_who_hearted(member_client, other_client, post):
    other_client.put(f"/posts/{post['id']}/heart")

    assert get_post(other_client, post)["isHearted"] is True
    assert get_post(member_client, post)["isHearted"] is False


def test_repeated_heart_removal_keeps_other_hearts(member_client, other_client, post):
    heart_path = f"/posts/{post['id']}/heart"
    member_client.put(heart_path)
    other_client.put(heart_path)

    other_client.delete(heart_path)
    other_client.delete(heart_path)

    assert get_post(other_client, post)["heartCount"] == 1
