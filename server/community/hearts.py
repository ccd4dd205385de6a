from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from community.access import exclude_blocked_authors
from community.models import ContentState, Heart, Post


@transaction.atomic
def set_heart(*, user: User, post_id: UUID, is_hearted: bool) -> None:
    """Add or remove the heart of `user` on a visible post. Repeating a call changes nothing."""
    posts = exclude_blocked_authors(Post.objects.filter(state=ContentState.VISIBLE), user)
    post = get_object_or_404(posts.select_for_update(no_key=True), pk=post_id)
    if is_hearted:
        _, is_created = Heart.objects.get_or_create(post=post, user=user)
        post.heart_count += int(is_created)
    else:
        deleted_count, _ = Heart.objects.filter(post=post, user=user).delete()
        post.heart_count -= deleted_count
    post.save(update_fields=["heart_count"])
