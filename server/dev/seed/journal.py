"""Module 1, part of module 2, free entries and results of both practice tools."""

from dev.seed.history import History

# Days ago, exercise id and answers.
EXERCISES = [
    (
        59,
        "hopes-for-my-home",
        {
            "my_hope": "Have my sister round for tea.",
            "how_it_would_be": "Two chairs by the window, and the good cups.",
            "why_it_matters": "We’ve met in cafés for six years.",
        },
    ),
    (
        54,
        "what-keeping-gives-and-costs",
        {
            "what_keeping_gives_me": "I feel ready for anything.",
            "what_keeping_costs_me": "I don’t answer the door.",
            "worry_about_changing": "That I’ll let the wrong thing go.",
            "a_fair_balance": "Keep what I love, and be able to find it.",
        },
    ),
    (
        52,
        "small-steps-can-change-my-home",
        {
            "belief_rating": "30",
            "reason_for_my_rating": "There’s so much of it.",
            "when_small_steps_worked": "I knitted a whole blanket, a row at a time.",
        },
    ),
    (
        45,
        "one-corner-to-begin-with",
        {
            "my_corner": "The armchair by the window.",
            "what_is_there_now": "Magazines, wool and a winter coat.",
            "what_it_will_be_for": "Reading in the morning.",
            "my_first_move": "Hang up the coat after breakfast.",
        },
    ),
    (
        31,
        "my-way-out-at-night",
        {
            "my_route": "Along the landing, then sideways past the boxes.",
            "distress_before": "55",
            "distress_after": "30",
            "what_changed": "The front door opens all the way.",
        },
    ),
    (
        9,
        "when-one-small-change-seems-pointless",
        {
            "situation": "I cleared the worktop, then looked at the table.",
            "thought": "I’ll never get to the end of this.",
            "feeling_before": "75",
            "evidence_for": "The table is as full as it was.",
            "evidence_against": "I thought that about the living room, too.",
            "balanced_thought": "It’s slow, and it’s working.",
            "feeling_after": "40",
        },
    ),
]
# Days ago, mood and text.
FREE_ENTRIES = [
    (60, 2, "Nearly didn’t start. One chair is clear, though."),
    (53, 2, "Found Mum’s recipe tin and had to stop for the day."),
    (43, 3, "Three days in a row. It’s easier with the rain sound on."),
    (38, 4, "Sat in the armchair with a cup of tea. The sun reaches it at about ten."),
    (19, 2, "A hard couple of weeks. Back again today."),
    (13, 5, "I can see the rug! I’d forgotten the pattern."),
    (5, 3, "The kitchen feels big. Starting beside the kettle."),
    (3, 4, "The woman in the charity shop was so pleased with the wool."),
    (1, 5, "Rang Jean and asked her round for Sunday."),
]
# Days ago, distress before, distress after and number of things given away.
SORTING_SESSIONS = [
    (44, 80, 70, 1),
    (37, 70, 55, 3),
    (18, 65, 40, 4),
    (8, 55, 35, 6),
    (2, 45, 20, 7),
]
# Days ago, item name, urge before, urge after and choice.
ACQUIRING_PAUSES = [
    (40, "Blue teapot", 85, 60, "left"),
    (30, "Sock wool", 70, 65, "acquired"),
    (4, "Box of picture frames", 75, 30, "left"),
]


def add_journal(history: History) -> None:
    for days_ago, exercise_id, answers in EXERCISES:
        history.add_record(
            "journalEntry",
            exercise_id,
            days_ago,
            exerciseId=exercise_id,
            mood=3,
            answers=answers,
            text="",
        )
        history.add_award("exercise", exercise_id, days_ago)
        if "balanced_thought" in answers:
            history.add_award("thought_record", exercise_id, days_ago)
    history.add_award("module", "starting-where-you-are", 45)
    for days_ago, mood, text in FREE_ENTRIES:
        history.add_record(
            "journalEntry",
            f"entry-{days_ago}",
            days_ago,
            exerciseId=None,
            mood=mood,
            answers={},
            text=text,
        )
    for item_id in ["smoke-alarms", "exits", "bed"]:
        history.add_record("safetyCheck", item_id, 31, checkedAt=history.get_timestamp(31))
    _add_practice_results(history)


def _add_practice_results(history: History) -> None:
    for days_ago, distress_before, distress_after, give_away_count in SORTING_SESSIONS:
        history.add_record(
            "sortingSession",
            f"session-{days_ago}",
            days_ago,
            planStepId=None,
            distressBefore=distress_before,
            distressAfter=distress_after,
            keepCount=5,
            giveAwayCount=give_away_count,
            recycleCount=4,
            discardCount=1,
            undecidedCount=2,
            durationSeconds=600,
        )
    for days_ago, item_name, urge_before, urge_after, choice in ACQUIRING_PAUSES:
        history.add_record(
            "acquiringPause",
            f"pause-{days_ago}",
            days_ago,
            itemName=item_name,
            urgeBefore=urge_before,
            urgeAfter=urge_after,
            answers={"where_it_would_live": "I’m not sure there’s a place for it."},
            choice=choice,
        )
