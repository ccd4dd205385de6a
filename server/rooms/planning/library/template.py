from dataclasses import dataclass


@dataclass(frozen=True)
class StepTemplate:
    """A step that covers one small area. `text` also serves as a Goal title."""

    text: str
    minutes: int
    detail: str
    # Replaces `detail` under limited mobility, in steps that involve bending or carrying.
    seated_detail: str | None = None


# Alternatives for one section of a plan, in the order in which a room is offered them.
StepOptions = tuple[StepTemplate, ...]
