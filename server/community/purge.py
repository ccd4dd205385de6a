"""Prepares the community's rows for the deletion of a member's User row."""

from django.db import transaction
from django.db.models import Count, F

from accounts.models import User
from community.models import ContentState, Heart, Post, Reply
from uploads.models import Media


@transaction.atomic
def purge_member_content(user: User) -> None:
    """Delete the content of `user`, and correct what a cascade alone would leave wrong."""
    Post.objects.filter(hearts__user=user).update(heart_count=F("heart_count") - 1)
    Heart.objects.filter(user=user).delete()

    visible_replies = Reply.objects.filter(author=user, state=ContentState.VISIBLE)
    for post_id, reply_count in visible_replies.values_list("post_id").annotate(Count("pk")):
        Post.objects.filter(pk=post_id).update(reply_count=F("reply_count") - reply_count)
    Reply.objects.filter(author=user).delete()

    # Includes the photos of other members' replies, which are deleted with the post.
    Media.objects.filter(attachment__post__author=user).delete()
    Post.objects.filter(author=user).delete()
