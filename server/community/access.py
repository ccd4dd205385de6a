"""Read authorisation of posts, replies and their photos."""

from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Expression, Q, QuerySet

from accounts.models import User
from community.models import (
    Attachment,
    Block,
    Content,
    ContentState,
    ModerationCase,
    Post,
    Reply,
    get_reference_fields,
)

ContentQuerySet = TypeVar("ContentQuerySet", bound=QuerySet[Content, Any])


def can_moderate(user: User) -> bool:
    return user.is_moderator and not user.suspended


def select_blocked_ids(viewer_id: UUID | Expression) -> QuerySet[Block, Any]:
    return Block.objects.filter(blocker_id=viewer_id).values("blocked_id")


def exclude_blocked_authors(queryset: ContentQuerySet, viewer: User) -> ContentQuerySet:
    return queryset.exclude(author_id__in=select_blocked_ids(viewer.id))


def filter_readable(queryset: ContentQuerySet, viewer: User) -> ContentQuerySet:
    """Keep visible content, and the hidden content that `viewer` wrote."""
    is_own = Q(author=viewer) & ~Q(state=ContentState.DELETED)
    return exclude_blocked_authors(queryset, viewer).filter(Q(state=ContentState.VISIBLE) | is_own)


def is_public(content: Post | Reply) -> bool:
    """Return whether `content`, and the post that a reply belongs to, are visible."""
    if isinstance(content, Reply) and content.post.state != ContentState.VISIBLE:
        return False
    return content.state == ContentState.VISIBLE


def can_read_media(*, user: User, media_id: UUID) -> bool:
    """Return whether `user` may read a photo that another member owns."""
    attachments = Attachment.objects.select_related("post", "reply__post")
    attachment = attachments.filter(media_id=media_id).first()
    if attachment is None:
        return False
    if is_public(attachment.content):
        return True
    cases = ModerationCase.objects.filter(**get_reference_fields(attachment.content))
    return can_moderate(user) and cases.exists()
