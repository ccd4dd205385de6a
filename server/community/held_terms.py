"""Abusive terms that hold a post or reply for review."""

import re
import unicodedata

from django.conf import settings

# Each term addresses another person. Words that members use about themselves are absent,
# because holding a post about distress would delay its replies.
DEFAULT_HELD_TERMS = [
    "kill yourself",
    "kys",
    "go die",
    "hope you die",
    "you disgust me",
    "you are disgusting",
    "you're disgusting",
    "you are pathetic",
    "you're pathetic",
    "filthy pig",
    "fuck you",
    "fuck off",
    "cunt",
    "retard",
]

# Accents, and invisible characters such as the zero-width space.
IGNORED_UNICODE_CATEGORIES = {"Mn", "Cf"}
APOSTROPHES = "'’"


def normalise_words(text: str) -> str:
    """Return the case-folded, unaccented words of `text`, separated by single spaces."""
    characters = [
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if unicodedata.category(character) not in IGNORED_UNICODE_CATEGORIES
        and character not in APOSTROPHES
    ]
    return " ".join(re.findall(r"[^\W_]+", "".join(characters)))


def contains_held_term(text: str) -> bool:
    configured_terms = settings.COMMUNITY_HELD_TERMS
    terms = DEFAULT_HELD_TERMS if configured_terms is None else configured_terms
    padded_text = f" {normalise_words(text)} "
    return any(f" {term} " in padded_text for term in map(normalise_words, terms) if term)
