"""Opening and closing of moderation cases. Callers hold the lock of the case's content."""

from django.utils import timezone

from community.content_state import set_content_state
from community.models import (
    ContentState,
    ModerationCase,
    Post,
    Reply,
    Report,
    ReportReason,
    ReportState,
    get_reference_fields,
)

AUTO_HIDE_REPORT_COUNT = 3


def hold_for_review(content: Post | Reply) -> None:
    ModerationCase.objects.create(
        **get_reference_fields(content),
        author_id=content.author_id,
        has_held_term=True,
        has_author_notice=True,
    )


def open_case(case: ModerationCase, content: Post | Reply) -> None:
    """Put `case` in the queue, and hide visible content that has enough open reports."""
    open_reports = case.reports.filter(state=ReportState.OPEN)
    if not case.is_open:
        case.is_open = True
        case.opened_at = timezone.now()
        case.are_moderators_notified = False
    case.has_unsafe_report = open_reports.filter(reason=ReportReason.UNSAFE).exists()
    case.save()
    # Deletion frees an address, so one person could otherwise report from successive accounts.
    reporter_count = open_reports.filter(reporter__is_deleted=False).count()
    if content.state == ContentState.VISIBLE and reporter_count >= AUTO_HIDE_REPORT_COUNT:
        set_moderated_state(case, content, ContentState.UNDER_REVIEW)


def set_moderated_state(case: ModerationCase, content: Post | Reply, state: str) -> None:
    """Change the state of `content`, and notify its author unless the result is visible."""
    if content.state != state:
        set_content_state(content, state)
        case.has_author_notice = state != ContentState.VISIBLE
        case.save(update_fields=["has_author_notice"])


def close_case_of_deleted_content(content: Post | Reply) -> None:
    cases = ModerationCase.objects.filter(**get_reference_fields(content))
    cases.update(is_open=False, has_author_notice=False)
    Report.objects.filter(case__in=cases, state=ReportState.OPEN).update(state=ReportState.ACTIONED)
