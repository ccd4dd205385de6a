import uuid
from typing import ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from uploads.models import Media


class Category(models.TextChoices):
    WINS = "wins"
    ADVICE = "advice"
    ENCOURAGEMENT = "encouragement"


class ContentState(models.TextChoices):
    VISIBLE = "visible"
    # Hidden by a held term or by reports, until a moderator decides on it.
    UNDER_REVIEW = "under_review"
    HIDDEN = "hidden"
    # The row keeps no text or photos. It remains so that the daily limits count it.
    DELETED = "deleted"


class TargetType(models.TextChoices):
    POST = "post"
    REPLY = "reply"


class Content(models.Model):
    """The columns that a Post and a Reply share."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Each subclass indexes (author, created_at).
    author = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    text = models.TextField()
    # The ordered ids of the Attachment rows, so that a list needs no second query.
    media_ids = ArrayField(models.UUIDField(), default=list)
    state = models.CharField(max_length=16, choices=ContentState, default=ContentState.VISIBLE)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True


class Post(Content):
    category = models.CharField(max_length=16, choices=Category)
    # Counts visible replies only.
    reply_count = models.PositiveIntegerField(default=0)
    heart_count = models.PositiveIntegerField(default=0)
    # True from another member's reply until the author next opens the post.
    has_unread_replies = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="post_feed", fields=["created_at"], condition=Q(state=ContentState.VISIBLE)
            ),
            models.Index(
                name="post_category_feed",
                fields=["category", "created_at"],
                condition=Q(state=ContentState.VISIBLE),
            ),
            models.Index(name="post_author", fields=["author", "created_at"]),
        ]


class Reply(Content):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="replies", db_index=False)

    class Meta:
        indexes = [
            models.Index(name="reply_post", fields=["post", "created_at"]),
            models.Index(name="reply_author", fields=["author", "created_at"]),
        ]


class ContentReference(models.Model):
    """Refers to `reply` when that is set, and otherwise to `post`."""

    post = models.ForeignKey(Post, on_delete=models.CASCADE)
    reply = models.ForeignKey(Reply, on_delete=models.CASCADE, null=True)

    class Meta:
        abstract = True

    @property
    def content(self) -> Post | Reply:
        return self.reply or self.post

    @property
    def target_type(self) -> str:
        return TargetType.REPLY if self.reply_id else TargetType.POST

    @property
    def target_id(self) -> uuid.UUID:
        return self.reply_id or self.post_id


def get_reference_fields(content: Post | Reply) -> dict[str, uuid.UUID | None]:
    """Return the ContentReference column values that refer to `content`."""
    if isinstance(content, Reply):
        return {"post_id": content.post_id, "reply_id": content.id}
    return {"post_id": content.id, "reply_id": None}


class Attachment(ContentReference):
    media = models.OneToOneField(Media, on_delete=models.CASCADE, related_name="attachment")


class Heart(models.Model):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="hearts", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="heart_unique", fields=["post", "user"])]


class Block(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="received_blocks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="block_not_self", condition=~Q(blocker=F("blocked"))),
        ]


class ModerationCase(ContentReference):
    """Groups the reports and moderation actions of one post or reply."""

    author = models.ForeignKey(User, on_delete=models.CASCADE)
    is_open = models.BooleanField(default=True)
    opened_at = models.DateTimeField(default=timezone.now)
    has_held_term = models.BooleanField(default=False)
    has_unsafe_report = models.BooleanField(default=False)
    are_moderators_notified = models.BooleanField(default=False)
    # True from the moment that the content is hidden until the author dismisses the notice.
    has_author_notice = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="case_unique_post", fields=["post"], condition=Q(reply=None)
            ),
            models.UniqueConstraint(name="case_unique_reply", fields=["reply"]),
        ]
        indexes = [
            models.Index(
                name="case_queue",
                fields=["-has_unsafe_report", "opened_at"],
                condition=Q(is_open=True),
            )
        ]


class ActionKind(models.TextChoices):
    HIDE = "hide"
    DISMISS = "dismiss"
    SUSPEND = "suspend"


class ModerationAction(models.Model):
    """One entry of the moderation log."""

    # Null after a reply is purged with its post. A suspension must remain reversible then.
    case = models.ForeignKey(
        ModerationCase, on_delete=models.SET_NULL, null=True, related_name="actions"
    )
    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=ActionKind)
    moderator = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    previous_content_state = models.CharField(max_length=16, choices=ContentState)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    reverted_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    reverted_at = models.DateTimeField(null=True)


class ReportReason(models.TextChoices):
    UNKIND = "unkind"
    UNSAFE = "unsafe"
    SPAM = "spam"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(models.Model):
    case = models.ForeignKey(
        ModerationCase, on_delete=models.CASCADE, related_name="reports", db_index=False
    )
    # Null after the reporter's account is purged; the report itself still needs a decision.
    reporter = models.ForeignKey(User, on_delete=models.SET_NULL, null=True)
    reason = models.CharField(max_length=16, choices=ReportReason)
    state = models.CharField(max_length=16, choices=ReportState, default=ReportState.OPEN)
    resolving_action = models.ForeignKey(
        ModerationAction, on_delete=models.SET_NULL, null=True, related_name="resolved_reports"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        # A dismissed report keeps its row, so the same reporters cannot hide the content again.
        constraints = [models.UniqueConstraint(name="report_unique", fields=["case", "reporter"])]
