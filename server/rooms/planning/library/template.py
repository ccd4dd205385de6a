from dataclasses import dataclass


@dataclass(frozen=True)
class StepTemplate:
    """A step that covers one small area. `text` also serves as a Goal title."""

    text: str
    minutes: int
    detail: str
    # Replaces `detail` under limited mobility, in steps that involve bending or carrying.
    seated_detail: str | None = None


# Alternatives for one position in a plan. Successive plans of a room take them in order.
StepOptions = tuple[StepTemplate, ...]
