"""State transitions of posts and replies, with the counters and events that follow from them."""

from uuid import UUID

from django.db.models import F
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.events import publish_visibility_event
from community.models import ContentState, Post, Reply, TargetType


def lock_content(target_type: str, target_id: UUID) -> Post | Reply:
    """Lock a post or reply until the transaction ends, or raise Http404."""
    if target_type == TargetType.REPLY:
        return get_object_or_404(Reply.objects.select_for_update(no_key=True), pk=target_id)
    return get_object_or_404(Post.objects.select_for_update(no_key=True), pk=target_id)


def set_content_state(content: Post | Reply, state: str) -> None:
    """Save `state`. The caller must hold `lock_content`."""
    was_visible = content.state == ContentState.VISIBLE
    is_visible = state == ContentState.VISIBLE
    content.state = state
    content.save(update_fields=["state"])
    if is_visible != was_visible:
        apply_visibility_change(content, is_visible=is_visible)


def apply_visibility_change(content: Post | Reply, *, is_visible: bool) -> None:
    if isinstance(content, Reply):
        _update_reply_counters(content, increment=1 if is_visible else -1)
    publish_visibility_event(content, is_visible=is_visible)


def _update_reply_counters(reply: Reply, *, increment: int) -> None:
    post_changes: dict[str, object] = {"reply_count": F("reply_count") + increment}
    if reply.author_id != reply.post.author_id:
        # The user row is locked before the post row, as in the throttles, to prevent a deadlock.
        User.objects.filter(pk=reply.author_id).update(
            authored_reply_count=F("authored_reply_count") + increment
        )
        if increment > 0:
            post_changes["has_unread_replies"] = True
    Post.objects.filter(pk=reply.post_id).update(**post_changes)
