"""Steps that suit every room type."""

from rooms.planning.library.template import StepOptions, StepTemplate

PILE_STEPS: StepOptions = (
    StepTemplate(
        "Sort one low pile near where you walk",
        15,
        "Take three bags: keep, pass on and recycle. Work from the top and decide on each thing "
        "once. Keeping is a real decision too.",
        seated_detail="Sit beside it with three bags: keep, pass on and recycle. Bring a handful "
        "to your lap and decide on each thing once.",
    ),
    StepTemplate(
        "Win back a doormat's worth of floor",
        15,
        "Lay a towel over the things next to it, so you see only this patch. Sort until the floor "
        "shows, then stop.",
        seated_detail="Sit beside the patch and lift light things with a grabber. Sort them on a "
        "tray until the floor shows, then stop.",
    ),
    StepTemplate(
        "Empty one bag or box from the floor",
        15,
        "Choose the one you step round most often. Start with the easy decisions, and allow "
        "yourself three things to decide later.",
        seated_detail="Choose the one most in your way and take out a handful at a time. Allow "
        "yourself three things to decide later.",
    ),
)

SCATTERED_STEPS: StepOptions = (
    StepTemplate(
        "Gather loose things from one patch",
        10,
        "Fill a basket from one patch of floor. Then make one trip round your home, putting "
        "each thing where it lives.",
        seated_detail="Sit beside the patch and use a grabber to fill a small basket. "
        "Return things one at a time as you go past their homes.",
    ),
    StepTemplate(
        "Find homes for five wandering things",
        10,
        "For each, ask where you would look for it first. That is its home. If that place is "
        "full, choose what matters most there.",
    ),
    StepTemplate(
        "Put one kind of thing together",
        10,
        "Pick something that turns up all over the room, such as pens or cups. Gather them, then "
        "choose how many you would like to keep here.",
    ),
)

REMOVAL_STEPS: StepOptions = (
    StepTemplate(
        "Send one bag on its way",
        5,
        "Take your recycling or pass-on bag right out of your home, even if it is half full. You "
        "have already decided, so there is no need to look inside again.",
        seated_detail="Tie up one light bag that you have already decided on, and agree a day for "
        "someone to take it out. Then enjoy the space.",
    ),
    StepTemplate(
        "Give the things you kept a home",
        10,
        "Take five things from your keep bag to where you would look for them first. Leave the "
        "floor you have freed just as it is.",
        seated_detail="Choose where five things from your keep bag will live. Take one along each "
        "time you are going that way.",
    ),
    StepTemplate(
        "Arrange for one bag to be passed on",
        5,
        "Pick one place that takes donations and one day this week, and write it down. Good "
        "enough is better than the perfect new owner.",
    ),
)

HABIT_STEPS: StepOptions = (
    StepTemplate(
        "Try a five-minute evening reset",
        5,
        "Tie it to something you already do, like boiling the kettle. Put back what came out "
        "today, and stop when the time is up.",
    ),
    StepTemplate(
        "Choose one surface to keep free",
        5,
        "Put one thing you love on it. Whenever something else lands there, move it on the same "
        "day.",
    ),
    StepTemplate(
        "Make a spot for things on their way out",
        5,
        "Hang one bag near the door, clear of where you walk. When it is full, it goes with you "
        "on your next trip.",
    ),
)

UPKEEP_STEPS: StepOptions = (
    StepTemplate(
        "Notice what works in this room",
        3,
        "Sit here for a moment and name one thing that keeps it easy to use. Could another room "
        "borrow the idea?",
    ),
    StepTemplate(
        "Agree a one in, one out rule for this room",
        3,
        "Pick the kind of thing that arrives most often. When a new one comes in, choose one to "
        "pass on.",
    ),
)
