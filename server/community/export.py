"""The community part of a member's data export."""

from accounts.models import User
from community.models import Block, ContentState, Heart, Post, Reply, Report
from community.representations import (
    select_block_rows,
    select_post_rows,
    select_reply_rows,
    serialize_block,
    serialize_post,
    serialize_reply,
)
from core.timestamps import format_timestamp


def export_community_data(user: User) -> dict[str, list[dict[str, object]]]:
    posts = Post.objects.filter(author=user).exclude(state=ContentState.DELETED)
    replies = Reply.objects.filter(author=user).exclude(state=ContentState.DELETED)
    blocks = Block.objects.filter(blocker=user, blocked__is_deleted=False)
    post_rows = select_post_rows(posts.order_by("created_at"), user)
    reply_rows = select_reply_rows(replies.order_by("created_at"))
    return {
        "posts": [serialize_post(row, user) for row in post_rows],
        "replies": [serialize_reply(row, user) for row in reply_rows],
        "blocks": [serialize_block(row) for row in select_block_rows(blocks)],
        "hearts": [
            {"postId": str(heart.post_id), "createdAt": format_timestamp(heart.created_at)}
            for heart in Heart.objects.filter(user=user)
        ],
        "reports": [
            {
                "targetType": report.case.target_type,
                "targetId": str(report.case.target_id),
                "reason": report.reason,
                "createdAt": format_timestamp(report.created_at),
            }
            for report in Report.objects.filter(reporter=user).select_related("case")
        ],
    }
