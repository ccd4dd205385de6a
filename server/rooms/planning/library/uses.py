"""Steps for each value of `PlanPreferences.intended_use`."""

from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.preferences import IntendedUse

INTENDED_USE_STEPS: dict[str, StepOptions] = {
    IntendedUse.SLEEPING: (
        StepTemplate(
            "Get your sleeping place ready for tonight",
            10,
            "Put on a fresh pillowcase, and move one thing you would rather not see when you "
            "wake. This space is just for rest now.",
        ),
        StepTemplate(
            "Make the view from your pillow restful",
            10,
            "Notice where your eyes land first. Sort that one small spot, and leave something "
            "there that you like to look at.",
        ),
    ),
    IntendedUse.COOKING: (
        StepTemplate(
            "Set out what you need for one simple meal",
            10,
            "Find one pan, one board and one spoon, and give them a home together. Cook only once "
            "the cooker has a metre of space.",
        ),
        StepTemplate(
            "Make a spot for tea and breakfast",
            10,
            "Put a mug, a bowl and what goes in them side by side, with nothing touching the "
            "kettle or toaster.",
        ),
    ),
    IntendedUse.EATING: (
        StepTemplate(
            "Lay one place and eat there",
            10,
            "A plate, a glass and somewhere to sit are enough. Lay it again afterwards, so that "
            "the space stays yours.",
        ),
        StepTemplate(
            "Make room for a second place",
            15,
            "Work outwards from the place you already use, one table mat's worth.",
        ),
    ),
    IntendedUse.WASHING: (
        StepTemplate(
            "Set out what you need for a comfortable wash",
            10,
            "Give one towel a hook, and put soap and a change of clothes within easy reach.",
        ),
        StepTemplate(
            "Make one place for laundry",
            10,
            "Choose one basket or bag, and keep it clear of where you step with wet feet.",
        ),
    ),
    IntendedUse.RELAXING: (
        StepTemplate(
            "Make one corner for doing nothing",
            10,
            "Free an arm's length round your favourite seat. Add something soft, then spend a few "
            "minutes there.",
        ),
        StepTemplate(
            "Let more daylight in",
            10,
            "Move what keeps one curtain or blind from opening, reaching only as far as is "
            "comfortable.",
        ),
    ),
    IntendedUse.VISITORS: (
        StepTemplate(
            "Make a seat for one visitor",
            15,
            "Think of who you would like to see in it. They need a chair and somewhere to put a "
            "cup, and the rest of the room can wait.",
        ),
        StepTemplate(
            "See the room from your visitor's seat",
            10,
            "Sit there and choose one small spot to sort. Then think about a day for a short "
            "visit.",
        ),
    ),
    IntendedUse.WORKING: (
        StepTemplate(
            "Set up a place for one task",
            10,
            "Make room for a notebook or a laptop, and a light. Do one small piece of work there, "
            "then leave it ready for next time.",
        ),
        StepTemplate(
            "Put your working things within reach",
            10,
            "Choose the five things you use most, and give each a place that you can reach from "
            "your chair.",
        ),
    ),
    IntendedUse.HOBBIES: (
        StepTemplate(
            "Make a tray's worth of room for your hobby",
            10,
            "Set out only what one sitting needs. Use any time that is left to enjoy it.",
        ),
        StepTemplate(
            "Give your current project a place to rest",
            10,
            "Choose one box or shelf where it can wait between sittings, so that your work space "
            "stays free.",
        ),
    ),
}
