"""Creation and deletion of posts and replies."""

from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.access import exclude_blocked_authors
from community.content_state import apply_visibility_change, lock_content, set_content_state
from community.held_terms import contains_held_term
from community.models import (
    Attachment,
    Block,
    Content,
    ContentState,
    Post,
    Reply,
    get_reference_fields,
)
from community.moderation.cases import close_case_of_deleted_content, hold_for_review
from core.errors import ApiError
from profiles.models import Profile
from uploads.models import Media, MediaPurpose


@transaction.atomic
def create_post(
    *, author: User, content_id: UUID, category: str, text: str, media_ids: list[UUID]
) -> bool:
    """Create a post. Return False if `author` had already created one with `content_id`."""
    if _is_retry(Post, content_id, author=author):
        return False
    _publish_content(
        Post(id=content_id, author=author, category=category, text=text, media_ids=media_ids)
    )
    return True


@transaction.atomic
def create_reply(
    *, author: User, content_id: UUID, post_id: UUID, text: str, media_id: UUID | None
) -> bool:
    """Create a reply. Return False if `author` had already created one with `content_id`."""
    if _is_retry(Reply, content_id, author=author, post_id=post_id):
        return False
    posts = exclude_blocked_authors(Post.objects.filter(state=ContentState.VISIBLE), author)
    post = get_object_or_404(posts, pk=post_id)
    if Block.objects.filter(blocker_id=post.author_id, blocked=author).exists():
        # The message does not reveal the block.
        raise ApiError("replies_closed", "This post isn't open for replies.", status_code=403)
    media_ids = [media_id] if media_id else []
    _publish_content(Reply(id=content_id, author=author, post=post, text=text, media_ids=media_ids))
    return True


@transaction.atomic
def delete_content(*, user: User, target_type: str, target_id: UUID) -> None:
    """Erase the text and photos of a post or reply that `user` wrote."""
    content = lock_content(target_type, target_id)
    if content.author_id != user.id:
        if content.state != ContentState.VISIBLE:
            raise Http404
        raise ApiError("not_author", "You can only delete what you wrote.", status_code=403)
    Media.objects.filter(pk__in=content.media_ids).delete()
    content.text = ""
    content.media_ids = []
    content.save(update_fields=["text", "media_ids"])
    set_content_state(content, ContentState.DELETED)
    close_case_of_deleted_content(content)
    if isinstance(content, Post):
        _delete_replies(content)


@transaction.atomic
def delete_unpublished_media(*, owner: User, media_id: UUID) -> None:
    """Delete `media_id` if it is a community upload of `owner` that no post or reply holds."""
    for media in lock_unattached_media(owner, [media_id]):
        media.delete()


def lock_unattached_media(owner: User, media_ids: list[UUID]) -> list[Media]:
    """Lock and return those of `media_ids` that are unpublished community uploads of `owner`."""
    uploads = Media.objects.filter(pk__in=media_ids, owner=owner, purpose=MediaPurpose.COMMUNITY)
    locked_ids = list(uploads.select_for_update().values_list("pk", flat=True))
    # Only a second query sees an Attachment that was committed during the wait for the lock.
    return list(Media.objects.filter(pk__in=locked_ids, attachment=None))


def _delete_replies(post: Post) -> None:
    """Erase the replies of a deleted `post`, which their authors can no longer open to delete.

    Replies with a moderation case remain for the moderators. `authored_reply_count` is unchanged.
    """
    # `skip_locked` prevents a deadlock with a transaction that locks a reply and then `post`.
    replies = post.replies.filter(moderationcase=None).select_for_update(
        of=["self"], skip_locked=True
    )
    reply_ids = list(replies.values_list("pk", flat=True))
    Media.objects.filter(attachment__reply__in=reply_ids).delete()
    Reply.objects.filter(pk__in=reply_ids).update(text="", media_ids=[], state=ContentState.DELETED)


def _is_retry(model: type[Content], content_id: UUID, **expected_fields: object) -> bool:
    existing_rows = model.objects.filter(pk=content_id)
    if not existing_rows.exists():
        return False
    if existing_rows.filter(**expected_fields).exclude(state=ContentState.DELETED).exists():
        return True
    raise ApiError("id_conflict", "That couldn't be shared. Please try again.", status_code=409)


def _publish_content(content: Post | Reply) -> None:
    profile = Profile.objects.filter(user=content.author).first()
    if profile is None:
        raise ApiError("profile_required", "Choose a display name first.", status_code=403)
    uploads = lock_unattached_media(content.author, content.media_ids)
    if len(uploads) != len(content.media_ids):
        raise ApiError("media_unavailable", "A photo needs to be uploaded again.")

    is_held = contains_held_term(content.text) or contains_held_term(profile.display_name)
    content.state = ContentState.UNDER_REVIEW if is_held else ContentState.VISIBLE
    content.save(force_insert=True)
    Attachment.objects.bulk_create(
        Attachment(media=media, **get_reference_fields(content)) for media in uploads
    )
    if is_held:
        hold_for_review(content)
    else:
        apply_visibility_change(content, is_visible=True)
