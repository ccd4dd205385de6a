"""The member's optional answers about a room."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import TextChoices

SESSION_MINUTES_CHOICES = (5, 10, 15)


class RoomType(TextChoices):
    LIVING_ROOM = "living_room"
    BEDROOM = "bedroom"
    KITCHEN = "kitchen"
    BATHROOM = "bathroom"
    DINING_ROOM = "dining_room"
    HALLWAY = "hallway"
    OFFICE = "office"
    STORAGE = "storage"
    OTHER = "other"


class RoomContents(TextChoices):
    PAPERS = "papers"
    CLOTHES = "clothes"
    BOOKS = "books"
    PACKAGING = "packaging"
    FOOD = "food"
    PURCHASES = "purchases"
    HOBBY_SUPPLIES = "hobby_supplies"
    GADGETS = "gadgets"
    KEEPSAKES = "keepsakes"


class IntendedUse(TextChoices):
    SLEEPING = "sleeping"
    COOKING = "cooking"
    EATING = "eating"
    WASHING = "washing"
    RELAXING = "relaxing"
    VISITORS = "visitors"
    WORKING = "working"
    HOBBIES = "hobbies"


@dataclass(frozen=True)
class PlanPreferences:
    room_type: str | None = None
    contents: Sequence[str] = ()
    session_minutes: int | None = None
    has_limited_mobility: bool = False
    is_exit_blocked: bool = False
    is_heat_source_blocked: bool = False
    intended_use: str | None = None


# The first match wins: "Bedroom closet" is storage, and "Attic bedroom" is a bedroom.
ROOM_NAME_PATTERNS = (
    (RoomType.STORAGE, r"closet|cupboard|wardrobe|pantry"),
    (RoomType.BATHROOM, r"bath|shower|toilet|loo|wc|en[ -]?suite|wash"),
    (RoomType.KITCHEN, r"kitchen(ette)?"),
    (RoomType.BEDROOM, r"bed|guest|nursery"),
    (RoomType.LIVING_ROOM, r"living|lounge|sitting|front room|family|den|snug"),
    (RoomType.DINING_ROOM, r"dining"),
    (RoomType.HALLWAY, r"hall(way)?|stair(s|case|way)?|landing|porch|entry(way)?|corridor"),
    (RoomType.OFFICE, r"office|study|craft|work"),
    (RoomType.STORAGE, r"garage|shed|loft|attic|basement|cellar|stor(e|age)|box|utility"),
)


def infer_room_type(room_name: str) -> RoomType:
    """Return the type that `room_name` suggests, or `RoomType.OTHER`."""
    for room_type, pattern in ROOM_NAME_PATTERNS:
        if re.search(rf"\b({pattern})(room)?\d*\b", room_name, re.IGNORECASE):
            return room_type
    return RoomType.OTHER
