"""The community part of a member's data export."""

from django.db.models import Q

from accounts.models import User
from community.models import ContentState, Heart, Report
from community.representations import (
    BLOCK_ROWS,
    REPLY_ROWS,
    select_post_rows,
    serialize_block,
    serialize_post,
    serialize_reply,
)
from core.timestamps import format_timestamp


def export_community_data(user: User) -> dict[str, list[dict[str, object]]]:
    is_own_content = Q(author=user) & ~Q(state=ContentState.DELETED)
    post_rows = select_post_rows(user.id).filter(is_own_content).order_by("created_at")
    reply_rows = REPLY_ROWS.filter(is_own_content).order_by("created_at")
    return {
        "posts": [serialize_post(row, user) for row in post_rows],
        "replies": [serialize_reply(row, user) for row in reply_rows],
        "blocks": [serialize_block(row) for row in BLOCK_ROWS.filter(blocker=user)],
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
