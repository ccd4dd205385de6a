"""Steps that restore the basic function of each room type, for severity 3 to 5."""

from rooms.planning.library.template import StepOptions, StepTemplate
from rooms.planning.preferences import RoomType

ESSENTIAL_STEPS: dict[str, StepOptions] = {
    RoomType.LIVING_ROOM: (
        StepTemplate(
            "Free one seat for yourself",
            15,
            "Choose the seat nearest your path. Sort what is on it from the top down, make room "
            "for your feet, then sit there for a minute.",
            seated_detail="Choose the seat that is easiest to get up from. Take light things off "
            "it one at a time, resting as you need. Leave the floor for a helper.",
        ),
        StepTemplate(
            "Make a safe spot beside your seat",
            10,
            "Free a space the size of a tray for your phone, a drink and any medicines, so they "
            "are always within reach.",
        ),
        StepTemplate(
            "Reach one lamp or light switch",
            10,
            "Move what stands between your path and the light you use most. Good light makes "
            "every later step safer.",
        ),
    ),
    RoomType.BEDROOM: (
        StepTemplate(
            "Make room on one side of the bed",
            15,
            "Begin at the pillow and work down as far as time allows. Put what you keep in a box, "
            "away from your path.",
        ),
        StepTemplate(
            "Free the floor where you get out of bed",
            10,
            "Make room for both feet and one step towards the door, so that getting up at night "
            "is safe.",
            seated_detail="Sit on the bed and use a grabber to make room for both feet, so that "
            "getting up at night is safe.",
        ),
        StepTemplate(
            "Put night-time things within reach of the bed",
            10,
            "Free one small spot for a lamp, your phone, your glasses and any medicines. "
            "Everything else there can live further away.",
        ),
    ),
    RoomType.KITCHEN: (
        StepTemplate(
            "Make room to use the sink",
            15,
            "Free the tap and one side of the basin. Wash just what you need for your next meal, "
            "and leave anything sharp or broken where it is.",
        ),
        StepTemplate(
            "Let the fridge door open fully",
            10,
            "Work only where the door swings. What is inside can wait for another day.",
            seated_detail="Sit beside the fridge and move light things from where the door "
            "swings. What is inside can wait for another day.",
        ),
        StepTemplate(
            "Give the kettle and toaster some space",
            10,
            "Unplug them first. Move anything that could catch or melt, then free enough worktop "
            "to set down a hot drink.",
        ),
    ),
    RoomType.BATHROOM: (
        StepTemplate(
            "Free the floor around the toilet",
            10,
            "Make room to stand, turn and sit with nothing underfoot. Move towels and packets "
            "first, as they slide most easily.",
            seated_detail="From a steady seat, use a grabber to move towels and packets, until "
            "you can turn and reach any rail with nothing underfoot.",
        ),
        StepTemplate(
            "Put the medicines you take now in one place",
            10,
            "Use one small box that is easy to reach. Bag any you no longer take, ready to return "
            "to a pharmacy.",
        ),
        StepTemplate(
            "Make room to step into the bath or shower",
            15,
            "Begin at the end where you get in. Keep the things you wash with this week, and sort "
            "the rest one armful at a time.",
            seated_detail="Sit at the end where you get in. Keep the things you wash with this "
            "week, and sort what else you can reach.",
        ),
    ),
    RoomType.DINING_ROOM: (
        StepTemplate(
            "Free one chair and one place at the table",
            15,
            "Choose the place nearest your path. Sort a space the size of a table mat, then put a "
            "mat there to hold it.",
        ),
        StepTemplate(
            "Make room to pull one chair out",
            10,
            "Work on the floor just behind it, until you can sit down and stand up without "
            "stepping on anything.",
            seated_detail="Sit nearby and use a grabber on the floor just behind it, until the "
            "chair moves freely.",
        ),
    ),
    RoomType.HALLWAY: (
        StepTemplate(
            "Free three stairs, or one stride of hallway",
            15,
            "If there are stairs, begin at the bottom and keep your feet on the floor. Leave the "
            "whole width free, and any handrail too.",
            seated_detail="Sit on a firm chair and move what you can reach, starting beside any "
            "handrail. Leave higher stairs for a helper.",
        ),
        StepTemplate(
            "Make the way to the bathroom safe at night",
            15,
            "Follow the route you take in the dark. Move whatever your feet would meet, and check "
            "that you can reach the light switch.",
            seated_detail="Follow the route you take in the dark, resting as you need. Use a "
            "grabber on whatever would catch your feet or your aid.",
        ),
    ),
    RoomType.OFFICE: (
        StepTemplate(
            "Free your chair and a notebook's worth of desk",
            15,
            "Put papers in one box without reading them. If something looks urgent, lay it on top.",
        ),
        StepTemplate(
            "Give your equipment room to stay cool",
            10,
            "Move paper and fabric away from lamps, chargers and the vents of any computer or "
            "printer.",
        ),
        StepTemplate(
            "Gather the documents you can't replace",
            15,
            "Start one bright folder for things like your passport and certificates. Look in one "
            "likely place today, and add others as they turn up.",
        ),
    ),
    RoomType.STORAGE: (
        StepTemplate(
            "Make room to reach the thing you need most here",
            15,
            "If there is a fuse box, boiler or stopcock, choose that. Move only light things that "
            "are below shoulder height.",
            seated_detail="If there is a fuse box, boiler or stopcock, choose that. Move the light "
            "things you can reach from a chair, and point out the rest to a helper.",
        ),
        StepTemplate(
            "Sort one box at the front",
            15,
            "Choose one that has nothing resting on it. Write what stays on the outside, with "
            "today's date.",
            seated_detail="Sit beside one that has nothing resting on it, and take out a handful "
            "at a time without lifting the box. Write what stays on the outside.",
        ),
    ),
    RoomType.OTHER: (
        StepTemplate(
            "Make one place to sit and sort",
            15,
            "Free one chair near your path, with room for your feet. Deciding is easier when you "
            "are comfortable.",
        ),
        StepTemplate(
            "Put everyday essentials in one place",
            10,
            "Choose a tray or a small box for keys, glasses, your charger and any medicines. Keep "
            "it where you can always reach it.",
        ),
    ),
}
