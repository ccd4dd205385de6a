"""Member-facing descriptions of a photo. They name areas only, never objects."""

from rooms.planning.layout import Region, describe_side, get_region_side

OBSERVATIONS = {
    1: "This room has plenty of space to use and enjoy",
    2: "There are some things out and about",
    3: "Things have gathered in a few places",
    4: "This room is holding a lot",
    5: "This room is very full",
}

ENCOURAGEMENTS = {
    1: "A few small habits will keep it that way.",
    2: "A few short sessions will make a difference you can see.",
    3: "One patch at a time will give you room back.",
    4: "A safe way through is a kind place to begin.",
    5: "Looking at it took courage. Safety comes first, and you needn't do it alone.",
}


def build_summary(*, severity: int, densest_side: str | None) -> str:
    observation = OBSERVATIONS[severity]
    if densest_side is not None:
        observation += f", mostly {describe_side(densest_side)}"
    return f"{observation}. {ENCOURAGEMENTS[severity]}"


def build_start_advice(*, start_region: Region, densest_side: str) -> str:
    if get_region_side(start_region) == densest_side:
        return "Most has gathered around here, so each bit you free will show."
    return f"The fuller part {describe_side(densest_side)} can wait for another day."
