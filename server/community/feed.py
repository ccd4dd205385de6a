"""Pages of the feed. Building and planning its query would take longer than running it."""

from datetime import UTC, datetime
from functools import cache
from uuid import UUID

from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination

from community.access import select_blocked_ids
from community.models import ContentState, Post
from community.pagination import PAGE_SIZE
from community.representations import Row, select_post_rows
from core.prepared_query import Parameter, PreparedQuery

FEED_ORDER = ("-created_at", "-id")


def fetch_feed_page(
    *, viewer_id: UUID, cursor: str | None, category: str | None, is_own_only: bool
) -> tuple[list[Row], str | None]:
    """Return the posts after `cursor`, newest first, and the cursor of the next page."""
    created_at, post_id = _parse_cursor(cursor)
    query = _prepare_feed_query(category=category, is_own_only=is_own_only)
    rows = query.fetch_rows(viewer_id=viewer_id, created_at=created_at, post_id=post_id)
    page_rows = rows[:PAGE_SIZE]
    return page_rows, _format_cursor(page_rows[-1]) if len(rows) > PAGE_SIZE else None


@cache
def _prepare_feed_query(*, category: str | None, is_own_only: bool) -> PreparedQuery:
    viewer_id, created_at, post_id = map(Parameter, ["viewer_id", "created_at", "post_id"])
    posts = Post.objects.all()
    if is_own_only:
        posts = posts.filter(author_id=viewer_id).exclude(state=ContentState.DELETED)
    else:
        posts = posts.filter(state=ContentState.VISIBLE)
        posts = posts.exclude(author_id__in=select_blocked_ids(viewer_id))
    if category:
        posts = posts.filter(category=category)
    posts = posts.filter(created_at__lte=created_at).exclude(created_at=created_at, id__gte=post_id)
    # With the joins before the limit, PostgreSQL would allocate a cache for all possible authors.
    page_ids = posts.order_by(*FEED_ORDER).values("id")[: PAGE_SIZE + 1]
    return PreparedQuery(select_post_rows(viewer_id).filter(id__in=page_ids).order_by(*FEED_ORDER))


def _format_cursor(row: Row) -> str:
    return f"{row['created_at'].isoformat()}_{row['id']}"


def _parse_cursor(cursor: str | None) -> tuple[datetime, UUID]:
    if not cursor:
        return datetime.max.replace(tzinfo=UTC), UUID(int=0)
    created_at, _, post_id = cursor.partition("_")
    try:
        return datetime.fromisoformat(created_at), UUID(post_id)
    except ValueError as error:
        raise NotFound(CursorPagination.invalid_cursor_message) from error
