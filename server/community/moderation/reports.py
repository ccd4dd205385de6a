from uuid import UUID

from django.db import transaction
from django.http import Http404

from accounts.models import User
from community.content_state import lock_content
from community.models import (
    ContentState,
    ModerationCase,
    Report,
    ReportReason,
    ReportState,
    get_reference_fields,
)
from community.moderation.cases import open_case
from core.errors import ApiError

# Content under review can still be on a reporter's screen.
REPORTABLE_STATES = {ContentState.VISIBLE, ContentState.UNDER_REVIEW}


@transaction.atomic
def create_report(*, reporter: User, target_type: str, target_id: UUID, reason: str) -> bool:
    """Report a post or reply. Return False if `reporter` had already reported it.

    A repeated report changes nothing, except that it can escalate an open one to `unsafe`.
    """
    content = lock_content(target_type, target_id)
    if content.state not in REPORTABLE_STATES:
        raise Http404
    if content.author_id == reporter.id:
        raise ApiError("own_content", "You can't report what you wrote, but you can delete it.")

    case, _ = ModerationCase.objects.get_or_create(
        defaults={"author_id": content.author_id}, **get_reference_fields(content)
    )
    report, is_created = Report.objects.get_or_create(
        case=case, reporter=reporter, defaults={"reason": reason}
    )
    if report.state == ReportState.OPEN:
        if reason == ReportReason.UNSAFE:
            report.reason = reason
            report.save(update_fields=["reason"])
        open_case(case, content)
    return is_created
