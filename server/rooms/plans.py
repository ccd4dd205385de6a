"""Connects the plan builder to a member's stored records."""

from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, Value
from django.db.models.functions import Concat

from accounts.models import User
from progress.models import XpAward, XpSourceType
from rooms.models import AnalysisAttempt, Plan, PlanStep, Room
from rooms.planning.builder import SuggestedPlan, build_plan
from rooms.planning.layout import CoverageGrid
from rooms.planning.preferences import PlanPreferences


def suggest_plan(
    *,
    room: Room,
    severity: int,
    coverage_grid: CoverageGrid | None,
    preferences: dict[str, Any] | None,
) -> SuggestedPlan:
    """Build a plan for `room`. With `preferences` None, the room's stored preferences apply."""
    preference_values = room.plan_preferences if preferences is None else preferences
    return build_plan(
        severity=severity,
        room_name=room.name,
        preferences=PlanPreferences(**preference_values),
        coverage_grid=coverage_grid,
        previous_step_texts=list_previous_step_texts(room),
    )


def list_previous_step_texts(room: Room) -> list[str]:
    """Return the text of each step that is done or skipped, in every plan of `room`."""
    plans = Plan.objects.filter(user_id=room.user_id, room_id=room.record_id)
    steps = PlanStep.objects.filter(user_id=room.user_id, plan_id__in=plans.values("record_id"))
    award_id = Concat(Value(f"{XpSourceType.PLAN_STEP}:"), OuterRef("record_id"))
    is_done = Exists(XpAward.objects.filter(user_id=room.user_id, record_id=award_id))
    return list(steps.filter(Q(is_skipped=True) | is_done).values_list("text", flat=True))


def find_coverage_grid(*, user: User, media_id: UUID) -> CoverageGrid | None:
    """Return the grid of an analysis of `media_id`, or None if `user` has none."""
    attempt = AnalysisAttempt.objects.filter(
        media_id=media_id, media__owner=user, status=AnalysisAttempt.Status.DONE
    ).last()
    return attempt.coverage_grid if attempt else None
