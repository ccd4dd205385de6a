import json

from community.export import export_community_data
from community.purge import purge_member_content
from community.tests.helpers import (
    create_media_id,
    get_post,
    send_block,
    send_reply,
    send_report,
)
from uploads.models import Media


def test_export_holds_only_what_member_created(member, other_member, other_client, post, reply):
    other_client.put(f"/posts/{post['id']}/heart")
    send_report(other_client, post)
    send_block(other_client, member)

    export = export_community_data(other_member)

    row_counts = {name: len(rows) for name, rows in export.items()}
    assert row_counts == {"posts": 0, "replies": 1, "blocks": 1, "hearts": 1, "reports": 1}


def test_export_omits_text_of_post_by_another_member(other_member, other_client, post, reply):
    other_client.put(f"/posts/{post['id']}/heart")
    send_report(other_client, post)

    assert post["text"] not in json.dumps(export_community_data(other_member))


def test_purge_corrects_counts_on_other_posts(
    member_client, other_member, other_client, post, reply
):
    other_client.put(f"/posts/{post['id']}/heart")
    send_reply(other_client, post)
    send_reply(member_client, post)

    purge_member_content(other_member)

    updated_post = get_post(member_client, post)
    assert (updated_post["heartCount"], updated_post["replyCount"]) == (0, 1)


def test_purge_deletes_photos_of_replies_to_purged_posts(member, other_member, other_client, post):
    send_reply(other_client, post, mediaId=create_media_id(other_member))

    purge_member_content(member)

    assert not Media.objects.exists()
