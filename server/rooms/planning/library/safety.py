"""Steps for alarms, exits, paths and heat sources."""

from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.preferences import RoomType

ALARM_STEPS: StepOptions = (
    StepTemplate(
        "Test the nearest smoke alarm",
        3,
        "Press its button from the floor, using a broom handle. If it is silent, missing or "
        "out of reach, your fire service can advise you.",
        seated_detail="Ask someone to press its button while you listen from this room. If it is "
        "silent or missing, your fire service can advise you.",
    ),
    StepTemplate(
        "Keep a torch and your keys near the door",
        5,
        "Choose one spot at waist height. Close your eyes and check that your hand could find "
        "them in the dark.",
    ),
    StepTemplate(
        "Check that you can hear the smoke alarm from here",
        3,
        "Test it from the floor with a broom handle, as you might once a month. If it sounds "
        "faint, put a battery on your shopping list.",
        seated_detail="Ask someone to test it while you sit where you usually do. If it sounds "
        "faint, put a battery on your shopping list.",
    ),
)

EXIT_STEPS: StepOptions = (
    StepTemplate(
        "Let the door open all the way",
        10,
        "Work only where the door swings. Move what is there to one steady, low spot. Nothing has "
        "to leave today.",
        seated_detail="Set a firm chair by the door and move only light things from where it "
        "swings. Save anything heavy for a helper.",
    ),
    StepTemplate(
        "Make a standing space inside the door",
        10,
        "Aim for the size of a doormat. Pick up one thing at a time and decide: keep, pass on or "
        "recycle.",
        seated_detail="Aim for the size of a doormat. Sit beside it, lift light things with a "
        "grabber, and decide on each in your lap.",
    ),
    StepTemplate(
        "Make room to reach one window",
        15,
        "Choose the easiest window. Free its handle and a place to stand, so you have fresh air "
        "and a way to call for help.",
        seated_detail="Choose the easiest window. Move only what you can reach without "
        "stretching, until you can get to its handle.",
    ),
)

BLOCKED_EXIT_STEP = StepTemplate(
    "Free the tightest spot on your way out",
    15,
    "Follow your route from here to the outside door. Where a door sticks or you have to turn "
    "sideways, move light things until you can walk straight through.",
    seated_detail="Find the tightest spot between here and the outside door. Sit and move light "
    "things until you, and any aid you use, can pass.",
)

PATH_DESTINATIONS = {
    RoomType.LIVING_ROOM: "your seat",
    RoomType.BEDROOM: "the bed",
    RoomType.KITCHEN: "the cooker",
    RoomType.BATHROOM: "the toilet",
    RoomType.DINING_ROOM: "the table",
    RoomType.HALLWAY: "the front door",
    RoomType.OFFICE: "your desk",
    RoomType.STORAGE: "what you use most",
    RoomType.OTHER: "the middle of the room",
}

LATER_PATH_STEPS: StepOptions = (
    StepTemplate(
        "Widen your path to shoulder width",
        15,
        "Choose one side and one stride of it. Decide on the things that brush your legs as you "
        "pass, starting with the easiest.",
        seated_detail="Choose one short stretch and sit beside it. Decide on the light things "
        "that catch you, or your aid, as you pass.",
    ),
    StepTemplate(
        "Take slippery things off your path",
        10,
        "Look only for paper, plastic bags, fabric and cables underfoot. Gather them in one box "
        "and sort it sitting down.",
        seated_detail="Use a grabber for paper, plastic bags and fabric underfoot. Gather them in "
        "one box and sort it on your lap.",
    ),
)

PATH_STEPS: dict[str, StepOptions] = {
    room_type: (
        StepTemplate(
            f"Start a path towards {destination}",
            15,
            "Take three bags: keep, pass on and recycle. Work from the lowest edge, top things "
            "first, until both feet stand on floor. Leave any pile that wobbles.",
            seated_detail="Sit on a firm chair with three bags: keep, pass on and recycle. Take "
            "light things from the lowest edge. Leave any pile that wobbles.",
        ),
        *LATER_PATH_STEPS,
    )
    for room_type, destination in PATH_DESTINATIONS.items()
}

PATH_EXTENSION_STEPS: StepOptions = (
    StepTemplate(
        "Carry the path one step further",
        15,
        "Keep going the same way, with the same three bags. Take from the top, never from the "
        "middle of a pile.",
        seated_detail="Move your chair to the end of the path and keep going the same way. Sort "
        "only what is within easy reach.",
    ),
    StepTemplate(
        "Make a place to turn round",
        15,
        "At the end of your path, free a circle about as wide as an open umbrella. It will be "
        "your sorting spot from now on.",
        seated_detail="At the end of your path, sit and free enough floor to turn safely. It will "
        "be your sorting spot from now on.",
    ),
)

HEATER_STEPS: StepOptions = (
    StepTemplate(
        "Give any heater or fire a metre of space",
        15,
        "Switch it off and let it cool. Move paper and fabric first, then work outwards to one "
        "long stride all round. Check that nothing is close before it goes on again.",
        seated_detail="Switch it off and let it cool. From a chair, move paper and fabric first. "
        "Leave heavy things for a helper, and check that nothing is close before it goes on again.",
    ),
    StepTemplate(
        "Uncover one socket or extension lead",
        10,
        "Move whatever rests on the plugs and cables, so they stay cool. Switch off anything you "
        "aren't using.",
        seated_detail="Use a grabber to lift light things off the plugs and cables, so they stay "
        "cool. Ask a helper about any you can't reach.",
    ),
)

COOKER_STEPS: StepOptions = (
    StepTemplate(
        "Free the top of the cooker",
        10,
        "Check that it is off and cool. Move everything from the hob, then any paper, cloth or "
        "packaging within a metre of it. Save cooking for when it has that space.",
        seated_detail="Check that it is off and cool. From a chair, move paper, cloth and "
        "packaging off the hob and away from it. Save cooking for when it has a metre of space.",
    ),
    StepTemplate(
        "Check inside the oven and grill",
        10,
        "With the cooker off and cool, take out anything stored there that isn't ovenware, and "
        "check that the door opens fully.",
        seated_detail="With the cooker off and cool, sit beside it and take out any light things "
        "that aren't ovenware. Leave heavy pans for a helper.",
    ),
)
