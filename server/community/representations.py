"""Builds the JSON of posts, replies and blocks from `values()` rows.

The feed is the most frequent read. Model instances and DRF serializers would cost several times
more than its query, so `community.serializers` only describes these responses.
"""

from typing import Any
from uuid import UUID

from django.db.models import Expression, OuterRef, QuerySet
from django.db.models.fields.json import KeyTextTransform

from accounts.models import User
from community.models import Block, ContentState, Heart, Post, Reply
from core.timestamps import format_timestamp

DELETED_MEMBER_NAME = "Deleted member"
MEMBER_COLUMNS = [
    "is_deleted",
    "profile__display_name",
    "pet__species",
    "pet__accessories",
]
CONTENT_COLUMNS = [
    "id",
    "author_id",
    "text",
    "media_ids",
    "state",
    "created_at",
    *(f"author__{column}" for column in MEMBER_COLUMNS),
]
# Selected as text, so that Python parses no JSON.
AUTHOR_STAGE = KeyTextTransform("stage", "author__progress_snapshot")

Row = dict[str, Any]

# Built once, because resolving these columns and joins takes as long as running the query.
POST_ROWS: QuerySet[Post, Row] = Post.objects.values(
    *CONTENT_COLUMNS,
    "category",
    "reply_count",
    "heart_count",
    "has_unread_replies",
    pet_stage=AUTHOR_STAGE,
)
REPLY_ROWS: QuerySet[Reply, Row] = Reply.objects.values(
    *CONTENT_COLUMNS, "post_id", pet_stage=AUTHOR_STAGE
)
BLOCK_ROWS: QuerySet[Block, Row] = Block.objects.filter(blocked__is_deleted=False).values(
    "blocked_id",
    "created_at",
    *(f"blocked__{column}" for column in MEMBER_COLUMNS),
    pet_stage=KeyTextTransform("stage", "blocked__progress_snapshot"),
)


def select_post_rows(viewer_id: UUID | Expression) -> QuerySet[Post, Row]:
    # A scalar subquery costs one index lookup per row. For EXISTS, PostgreSQL would instead
    # hash every heart that the viewer has ever given.
    hearts = Heart.objects.filter(post_id=OuterRef("pk"), user_id=viewer_id)
    return POST_ROWS.annotate(heart_id=hearts.values("pk"))


def serialize_post(row: Row, viewer: User) -> dict[str, object]:
    return {
        **_serialize_content(row, viewer),
        "category": row["category"],
        "mediaIds": _get_media_ids(row),
        "replyCount": row["reply_count"],
        "heartCount": row["heart_count"],
        "isHearted": row["heart_id"] is not None,
        "hasUnreadReplies": row["has_unread_replies"]
        and row["reply_count"] > 0
        and row["author_id"] == viewer.id,
    }


def serialize_reply(row: Row, viewer: User) -> dict[str, object]:
    media_ids = _get_media_ids(row)
    return {
        **_serialize_content(row, viewer),
        "postId": str(row["post_id"]),
        "mediaId": media_ids[0] if media_ids else None,
    }


def serialize_block(row: Row) -> dict[str, object]:
    return {
        "blockedId": str(row["blocked_id"]),
        "displayName": row["blocked__profile__display_name"],
        "pet": _serialize_pet(row, relation="blocked"),
    }


def _serialize_content(row: Row, viewer: User) -> dict[str, object]:
    return {
        "id": str(row["id"]),
        **_serialize_author(row),
        "isOwn": row["author_id"] == viewer.id,
        "text": row["text"],
        "status": "visible" if row["state"] == ContentState.VISIBLE else "hidden",
        "isUnderReview": row["state"] == ContentState.UNDER_REVIEW,
        "createdAt": format_timestamp(row["created_at"]),
    }


def _serialize_author(row: Row) -> dict[str, object]:
    if row["author__is_deleted"]:
        return {"authorId": None, "authorName": DELETED_MEMBER_NAME, "authorPet": None}
    return {
        "authorId": str(row["author_id"]),
        "authorName": row["author__profile__display_name"],
        "authorPet": _serialize_pet(row, relation="author"),
    }


def _serialize_pet(row: Row, *, relation: str) -> dict[str, object] | None:
    species = row[f"{relation}__pet__species"]
    if species is None:
        return None
    return {
        "species": species,
        "stage": row["pet_stage"] or "egg",
        "accessories": row[f"{relation}__pet__accessories"],
    }


def _get_media_ids(row: Row) -> list[str]:
    return [] if row["author__is_deleted"] else [str(media_id) for media_id in row["media_ids"]]
