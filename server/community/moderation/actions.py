"""Moderators' actions and their reversal.

Hide and dismiss are decisions: they resolve the open reports and close the case. Suspend affects
only the author, so the content still needs a decision and each can be reverted on its own.
"""

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from community.content_state import lock_content
from community.models import (
    ActionKind,
    ContentState,
    ModerationAction,
    ModerationCase,
    Post,
    Reply,
    ReportState,
)
from community.moderation.cases import open_case, set_moderated_state
from core.errors import ApiError

CONTENT_AND_REPORT_STATES_BY_DECISION: dict[str, tuple[str, str]] = {
    ActionKind.HIDE: (ContentState.HIDDEN, ReportState.ACTIONED),
    ActionKind.DISMISS: (ContentState.VISIBLE, ReportState.DISMISSED),
}


@transaction.atomic
def apply_action(*, moderator: User, case_id: int, kind: str) -> ModerationAction:
    case = get_object_or_404(ModerationCase, pk=case_id)
    action = ModerationAction(case=case, author_id=case.author_id, kind=kind, moderator=moderator)
    _reject_own_content(action, moderator)
    if kind == ActionKind.SUSPEND:
        _apply_suspension(action, case)
    else:
        _apply_decision(action, case)
    return action


@transaction.atomic
def revert_action(*, moderator: User, action_id: int) -> ModerationAction:
    """Undo an action and log who did. Repeating a call changes nothing."""
    action = get_object_or_404(ModerationAction.objects.select_for_update(), pk=action_id)
    _reject_own_content(action, moderator)
    if action.reverted_at is not None:
        return action
    if action.kind == ActionKind.SUSPEND:
        User.objects.filter(pk=action.author_id).update(suspended=False)
    else:
        _revert_decision(action)
    action.reverted_by = moderator
    action.reverted_at = timezone.now()
    action.save()
    return action


def _reject_own_content(action: ModerationAction, moderator: User) -> None:
    if action.author_id == moderator.id:
        raise ApiError(
            "own_content", "Another moderator needs to review what you wrote.", status_code=403
        )


def _lock_case_content(case: ModerationCase) -> Post | Reply:
    content = lock_content(case.target_type, case.target_id)
    case.refresh_from_db()
    return content


def _apply_suspension(action: ModerationAction, case: ModerationCase) -> None:
    author = lock_user(case.author)
    if author.suspended:
        raise ApiError("already_suspended", "This member is already suspended.", status_code=409)
    author.suspended = True
    author.save(update_fields=["suspended"])
    action.previous_content_state = case.content.state
    action.save()


def _apply_decision(action: ModerationAction, case: ModerationCase) -> None:
    content = _lock_case_content(case)
    if not case.is_open:
        raise ApiError("case_closed", "This has already been dealt with.", status_code=409)
    action.previous_content_state = content.state
    action.save()

    content_state, report_state = CONTENT_AND_REPORT_STATES_BY_DECISION[action.kind]
    case.reports.filter(state=ReportState.OPEN).update(state=report_state, resolving_action=action)
    case.is_open = False
    case.save(update_fields=["is_open"])
    set_moderated_state(case, content, content_state)


def _revert_decision(action: ModerationAction) -> None:
    case = action.case
    if case is None or (content := _lock_case_content(case)).state == ContentState.DELETED:
        raise ApiError("content_deleted", "This has since been deleted.", status_code=409)
    active_decisions = case.actions.filter(reverted_at=None).exclude(kind=ActionKind.SUSPEND)
    if active_decisions.filter(pk__gt=action.pk).exists():
        raise ApiError(
            "action_superseded", "Undo the later decision on this first.", status_code=409
        )

    action.resolved_reports.update(state=ReportState.OPEN, resolving_action=None)
    set_moderated_state(case, content, action.previous_content_state)
    open_case(case, content)
