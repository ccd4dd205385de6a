"""One room with a completed plan and an after photo, and one with an active plan."""

from core.serializers import serialize_instance
from dev.seed.history import History
from dev.seed.images import load_room_image
from rooms.planning.builder import build_plan
from rooms.planning.preferences import PlanPreferences
from rooms.planning.summary import build_summary
from rooms.serializers import SuggestedStepSerializer
from uploads.models import MediaPurpose
from uploads.services import create_media


def add_rooms(history: History) -> None:
    history.add_record("room", "living-room", 57, name="Living room", planPreferences={})
    _add_photo(history, "living-room", 57, kind="before", severity=4)
    _add_photo(history, "living-room", 33, kind="progress", severity=3)
    _add_photo(history, "living-room", 13, kind="after", severity=1)
    step_ids = _add_plan(history, "living-room", 57, severity=4, status="completed")
    for index, step_id in enumerate(step_ids):
        history.add_award("plan_step", step_id, 54 - 4 * index)

    history.add_record("room", "kitchen", 5, name="Kitchen", planPreferences={})
    _add_photo(history, "kitchen", 5, kind="before", severity=3)
    step_ids = _add_plan(history, "kitchen", 5, severity=3, status="active")
    for step_id in step_ids[:2]:
        history.add_award("plan_step", step_id, 3)


def _add_photo(history: History, room_id: str, days_ago: int, *, kind: str, severity: int) -> None:
    image = load_room_image(severity)
    media = create_media(owner=history.user, purpose=MediaPurpose.ROOM, image=image)
    history.add_record(
        "roomPhoto",
        f"{room_id}-{kind}",
        days_ago,
        roomId=room_id,
        kind=kind,
        mediaId=str(media.id),
        width=media.width,
        height=media.height,
        takenAt=history.get_timestamp(days_ago),
        analysisStatus="done",
        analysisAttemptId=None,
        analysisErrorCode=None,
        severity=severity,
        severitySource="member",
        summary=build_summary(severity=severity, densest_side=None),
        startRegion=None,
        retakeReason=None,
        isPlanRequested=False,
        suggestedSteps=[],
    )


def _add_plan(
    history: History, room_id: str, days_ago: int, *, severity: int, status: str
) -> list[str]:
    """Add a plan with its steps, and return the steps' ids."""
    plan_id = f"{room_id}-plan"
    history.add_record(
        "plan", plan_id, days_ago, roomId=room_id, sourcePhotoId=f"{room_id}-before", status=status
    )
    plan = build_plan(severity=severity, room_name=room_id, preferences=PlanPreferences())
    steps_by_id = {f"{plan_id}-{step.order}": step for step in plan.steps}
    for step_id, step in steps_by_id.items():
        history.add_record(
            "planStep",
            step_id,
            days_ago,
            planId=plan_id,
            isSkipped=False,
            isEdited=False,
            **serialize_instance(SuggestedStepSerializer, step),
        )
    return list(steps_by_id)
