"""Steps for one surface, shelf or drawer of each room type."""

from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.preferences import RoomType

SURFACE_STEPS: dict[str, StepOptions] = {
    RoomType.LIVING_ROOM: (
        StepTemplate(
            "Reset the table nearest your seat",
            10,
            "Take cups back to the kitchen and gather any post in one place. Keep out only what "
            "you use while sitting there.",
        ),
        StepTemplate(
            "Give remotes and chargers one home",
            5,
            "Use a bowl or basket that you already have, and put it within reach of your seat.",
        ),
        StepTemplate(
            "Choose what stays on one shelf",
            15,
            "Put back your favourites first, with a little space round each. Then decide on what "
            "is left over.",
        ),
    ),
    RoomType.BEDROOM: (
        StepTemplate(
            "Reset your bedside",
            5,
            "Keep a lamp, a drink, any medicines and the one thing you are reading. Find the rest "
            "a home away from the bed.",
        ),
        StepTemplate(
            "Give worn-once clothes one place",
            10,
            "Choose one hook or one basket. Everything else goes in the wash or back where it "
            "lives.",
        ),
        StepTemplate(
            "Let one drawer close easily",
            15,
            "Take everything out onto the bed. Put back what you reach for most, and decide on "
            "what doesn't fit.",
        ),
    ),
    RoomType.KITCHEN: (
        StepTemplate(
            "Free a chopping board's worth of worktop",
            10,
            "Choose the stretch where you would like to make food. Keep out only what you use "
            "every day.",
        ),
        StepTemplate(
            "Match up tubs and lids",
            10,
            "Pair the ones within reach. Keep as many as you fill in a week, and recycle those "
            "without a partner.",
        ),
        StepTemplate(
            "Choose your everyday mugs and plates",
            10,
            "Put the ones you reach for on the easiest shelf. Then see whether any of the others "
            "could be passed on.",
        ),
    ),
    RoomType.BATHROOM: (
        StepTemplate(
            "Free the edge of the basin",
            5,
            "Keep out what you use morning and night. Recycle any empties, and put spares "
            "together in one place.",
        ),
        StepTemplate(
            "Keep one of each by the bath or shower",
            10,
            "Choose one shampoo and one soap to finish first. The others can wait their turn with "
            "the spares.",
        ),
        StepTemplate(
            "Choose the towels you like using",
            10,
            "Two or three for each person is plenty for most homes. Animal shelters often welcome "
            "the rest.",
        ),
    ),
    RoomType.DINING_ROOM: (
        StepTemplate(
            "Free one end of the table",
            10,
            "Group what is there by where it belongs, then put one group away at a time.",
        ),
        StepTemplate(
            "Give whatever lands on the table its own tray",
            5,
            "Use one tray for post and projects, so that you can lift it off in one go at "
            "mealtimes.",
        ),
        StepTemplate(
            "Sort one shelf or drawer of tableware",
            15,
            "Put back what you used this year. For the rest, ask whether you would enjoy using it "
            "this month.",
        ),
    ),
    RoomType.HALLWAY: (
        StepTemplate(
            "Make a landing spot for keys and post",
            5,
            "Use a bowl and a tray that you already have. Keep a recycling bag beside them for "
            "leaflets and envelopes.",
        ),
        StepTemplate(
            "Keep this week's shoes by the door",
            10,
            "Choose two pairs for yourself and line them up along the wall. The others can live "
            "where you get dressed.",
            seated_detail="Sit down and choose two pairs for yourself, using a grabber. The "
            "others can live where you get dressed.",
        ),
        StepTemplate(
            "Lighten one coat hook",
            5,
            "Leave the coat and bag you use this season. Check the pockets of the others, then "
            "decide where each goes.",
        ),
    ),
    RoomType.OFFICE: (
        StepTemplate(
            "Free the desk in front of your chair",
            10,
            "Sweep your forearm in a half circle: that is the whole area. Keep only the thing you "
            "are working on inside it.",
        ),
        StepTemplate(
            "Set up one tray for things to act on",
            10,
            "Only papers that need a reply or a payment go in. Put the one with the nearest date "
            "on top.",
        ),
        StepTemplate(
            "Sort one pot or drawer of stationery",
            10,
            "Try each pen once. Keep the ones you like writing with, and bag the spares to pass "
            "on.",
        ),
    ),
    RoomType.STORAGE: (
        StepTemplate(
            "Give one shelf a single purpose",
            15,
            "Choose a shelf at waist height and name it, such as tools or decorations. Move on "
            "whatever doesn't match.",
        ),
        StepTemplate(
            "Label three boxes",
            10,
            "Look inside just long enough to name what is there. Write it on the side that faces "
            "you.",
        ),
        StepTemplate(
            "Bring what you use most to the front",
            10,
            "Choose three light things that you come here for, and give them the easiest places "
            "to reach.",
        ),
    ),
    RoomType.OTHER: (
        StepTemplate(
            "Free one small surface",
            10,
            "Choose the one you see first when you come in. Work from left to right, deciding on "
            "each thing once.",
        ),
        StepTemplate(
            "Sort one drawer or shelf",
            15,
            "Put back what you use and what you love. Then decide on what is left over.",
        ),
        StepTemplate(
            "Return five things to other rooms",
            5,
            "Look for things that already have a home somewhere else. No other decisions are "
            "needed today.",
        ),
    ),
}
