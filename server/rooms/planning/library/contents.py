"""Steps for each value of `PlanPreferences.contents`."""

from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.preferences import RoomContents

# Ordered from the easiest decisions to the hardest. Every kind has the same number of steps.
CONTENTS_STEPS: dict[str, StepOptions] = {
    RoomContents.PACKAGING: (
        StepTemplate(
            "Flatten five empty boxes",
            10,
            "Empty packaging gives back the most room for the fewest decisions. Keep two strong "
            "boxes for sorting, and recycle the others.",
            seated_detail="Flatten small boxes on your lap, and leave large ones for a helper. "
            "Empty packaging gives back the most room for the fewest decisions.",
        ),
        StepTemplate(
            "Fill one bag with the bags you will reuse",
            10,
            "That one bag is your supply. The ones that don't fit can carry donations or go to "
            "recycling.",
        ),
    ),
    RoomContents.FOOD: (
        StepTemplate(
            "Check the dates on one shelf or bag of food",
            10,
            "Handle sealed tins and packets only. Put the nearest dates at the front, and let go "
            "of any that are past their use-by date.",
        ),
        StepTemplate(
            "Plan two meals from what you have",
            10,
            "Put the tins and packets for them together. Note what you have plenty of, and take "
            "the note when you shop.",
        ),
    ),
    RoomContents.PURCHASES: (
        StepTemplate(
            "Open three bags or parcels",
            15,
            "For each thing, choose: use it this week, return it or give it away. The money is "
            "spent either way, so choose what helps you now.",
        ),
        StepTemplate(
            "Put names on things you bought as gifts",
            10,
            "Write who each is for and when you will give it. Anything without a name can be "
            "passed on now.",
        ),
    ),
    RoomContents.GADGETS: (
        StepTemplate(
            "Match up five cables or spare parts",
            10,
            "Keep each with the thing it belongs to. Put those without a match in a bag for "
            "electrical recycling.",
        ),
        StepTemplate(
            "Decide on one thing that is waiting for repair",
            10,
            "Either choose a day to mend it, or let a repair group or recycling centre take it "
            "from here.",
        ),
    ),
    RoomContents.CLOTHES: (
        StepTemplate(
            "Decide on ten pieces of clothing",
            15,
            "Ask of each: does it fit, and would I choose it this month? Yes goes to the wash or "
            "the wardrobe, and no goes in a bag to pass on.",
        ),
        StepTemplate(
            "Choose a week of favourite clothes",
            15,
            "Give them the easiest drawer or rail, so that getting dressed never depends on the "
            "rest.",
        ),
    ),
    RoomContents.BOOKS: (
        StepTemplate(
            "Go through one armful of books or magazines",
            15,
            "Decide by the cover, without opening them. Keep those you would start this month, "
            "and remember that a library can hold the others for you.",
        ),
        StepTemplate(
            "Choose how much shelf your reading gets",
            10,
            "Fill that space with your favourites first. Pick three that didn't make it in for "
            "someone else to enjoy.",
        ),
    ),
    RoomContents.HOBBY_SUPPLIES: (
        StepTemplate(
            "Gather one project into one box",
            15,
            "Choose the project you most want to do next. Collect only its pieces, from the "
            "places you can already reach.",
        ),
        StepTemplate(
            "Decide on one paused project",
            10,
            "Ask whether you would start it today. If so, pick a date. If not, a school or a club "
            "may be glad of the materials.",
        ),
    ),
    RoomContents.PAPERS: (
        StepTemplate(
            "Sort a stack of paper as thick as your thumb",
            15,
            "Make three groups: act on, keep and recycle. Read only the sender and the date. "
            "Anything to act on goes in one bright folder.",
        ),
        StepTemplate(
            "Take out envelopes and leaflets only",
            10,
            "Go through one stack without reading the letters. Empty envelopes, adverts and old "
            "menus can go straight to recycling.",
        ),
    ),
    RoomContents.KEEPSAKES: (
        StepTemplate(
            "Start a box for what matters most",
            10,
            "Choose three treasures and put them somewhere safe. Nothing has to go today: things "
            "with memories are easier after some practice.",
        ),
        StepTemplate(
            "Tell the story of one keepsake",
            10,
            "Take its photo and write two lines in your journal. Then decide whether to display "
            "it, store it or pass it on.",
        ),
    ),
}
