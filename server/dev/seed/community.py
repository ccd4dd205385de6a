"""Demo members, posts and reports for the development database."""

import uuid
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from community.hearts import set_heart
from community.models import Post, Reply
from community.moderation.reports import create_report
from community.publishing import create_post, create_reply
from dev.seed.accounts import create_onboarded_history
from dev.seed.images import load_room_image
from uploads.models import MediaPurpose
from uploads.services import create_media


@transaction.atomic
def seed_community(*, member: User, moderator: User) -> None:
    """Create the demo content, unless an earlier run has."""
    if User.objects.filter(email="joan@sunpatch.test").exists():
        return
    joan = _create_member("Joan", species="plant", level=12, stage="adult")
    dennis = _create_member("Dennis", species="dog", level=7, stage="young")
    priya = _create_member("Priya", species="cat", level=4, stage="baby")
    spammer = _create_member("Clearances", species="dog", level=1, stage="egg")

    spam_post = _add_post(
        spammer, "advice", 3000, "Whole houses emptied in a day. Ask for a quote!"
    )
    for reporter in [joan, dennis, priya]:
        create_report(reporter=reporter, target_type="post", target_id=spam_post.id, reason="spam")

    post = _add_post(
        priya,
        "encouragement",
        1700,
        "If all you did today was open this app, that counts. I had three weeks like that, "
        "and then one morning I sorted a drawer.",
    )
    _add_hearts(post, [joan, dennis, member, moderator])

    post = _add_post(member, "wins", 420, "The kitchen table has room for breakfast again.")
    _add_hearts(post, [joan, priya])
    _add_reply(post, joan, "Enjoy that first cup of tea there. You've earned it.")

    post = _add_post(
        dennis,
        "advice",
        75,
        "How do you decide about cards from people you miss? I keep putting them back.",
    )
    _add_hearts(post, [priya, moderator])
    _add_reply(post, priya, "I kept the ones with a real message in their handwriting.")
    _add_reply(post, moderator, "Putting them back is allowed. They can wait until you're ready.")

    post = _add_post(
        joan,
        "wins",
        25,
        "I sat on my own sofa tonight. It took five weeks of ten-minute steps.",
        photo_severities=(4, 1),
    )
    _add_hearts(post, [dennis, priya, member, moderator])
    _add_reply(post, dennis, "Look at that floor! This has made my evening.")


def _create_member(name: str, *, species: str, level: int, stage: str) -> User:
    user = User.objects.create(
        email=f"{name.lower()}@sunpatch.test", progress_snapshot={"level": level, "stage": stage}
    )
    create_onboarded_history(user, name, pet_name="Sunny", species=species).save_records()
    return user


def _add_post(
    author: User, category: str, minutes_ago: int, text: str, photo_severities: tuple[int, ...] = ()
) -> Post:
    post_id = uuid.uuid4()
    media_ids = [
        create_media(owner=author, purpose=MediaPurpose.COMMUNITY, image=image).id
        for image in map(load_room_image, photo_severities)
    ]
    create_post(
        author=author, content_id=post_id, category=category, text=text, media_ids=media_ids
    )
    Post.objects.filter(pk=post_id).update(
        created_at=timezone.now() - timedelta(minutes=minutes_ago)
    )
    return Post.objects.get(pk=post_id)


def _add_reply(post: Post, author: User, text: str) -> None:
    reply_id = uuid.uuid4()
    create_reply(author=author, content_id=reply_id, post_id=post.id, text=text, media_id=None)
    delay = timedelta(minutes=10 * post.replies.count())
    Reply.objects.filter(pk=reply_id).update(created_at=post.created_at + delay)


def _add_hearts(post: Post, users: list[User]) -> None:
    for user in users:
        set_heart(user=user, post_id=post.id, is_hearted=True)
