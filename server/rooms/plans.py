"""Connects the plan builder to a member's stored records."""

from typing import Any
from uuid import UUID

from accounts.models import User
from rooms.models import AnalysisAttempt, Plan, Room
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
    completed_plans = Plan.objects.filter(
        user_id=room.user_id, room_id=room.record_id, status=Plan.Status.COMPLETED
    )
    preference_values = room.plan_preferences if preferences is None else preferences
    return build_plan(
        severity=severity,
        room_name=room.name,
        preferences=PlanPreferences(**preference_values),
        coverage_grid=coverage_grid,
        completed_plan_count=completed_plans.count(),
    )


def find_coverage_grid(*, user: User, media_id: UUID) -> CoverageGrid | None:
    """Return the grid of an analysis of `media_id`, or None if `user` has none."""
    attempt = AnalysisAttempt.objects.filter(
        media_id=media_id, media__owner=user, status=AnalysisAttempt.Status.DONE
    ).last()
    return attempt.coverage_grid if attempt else None
