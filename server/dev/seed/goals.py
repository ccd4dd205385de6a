"""Two months of goals and challenges, with gaps, ending in a five-day streak."""

from itertools import cycle

from dev.seed.history import History

# Each streak's first and last day, in days ago.
STREAKS = [(60, 59), (57, 57), (54, 52), (45, 37), (33, 30), (19, 18), (15, 13), (9, 8), (5, 1)]
ACTIVE_DAYS_AGO = [days_ago for first, last in STREAKS for days_ago in range(first, last - 1, -1)]
GOALS = [
    ("Clear the seat of one chair", "living-room"),
    ("Take one bag to the recycling", None),
    ("Sort five magazines", "living-room"),
    ("Make room beside the kettle", "kitchen"),
    ("Choose three books to pass on", "living-room"),
    ("Hang up two coats", None),
    ("Check the dates in one cupboard", "kitchen"),
    ("Drop a box at the charity shop", None),
    ("Ten minutes with the sewing basket", None),
]


def add_goals(history: History) -> None:
    for days_ago, (title, room_id) in zip(ACTIVE_DAYS_AGO, cycle(GOALS)):
        goal_id = f"goal-{days_ago}"
        _add_goal(history, goal_id, days_ago, title=title, room_id=room_id)
        history.add_award("goal", goal_id, days_ago)
    for days_ago in ACTIVE_DAYS_AGO[::3]:
        history.add_award("challenge", history.get_date(days_ago), days_ago)

    _add_goal(history, "goal-today", 0, title="Sort one kitchen drawer", room_id="kitchen")
    history.add_record(
        "goalSchedule",
        "open-the-post",
        0,
        title="Open today’s post",
        roomId=None,
        weekdays=list(range(7)),
        startDate=history.get_date(0),
    )


def add_rewards(history: History) -> None:
    for badge_id, days_ago in [
        ("first-step", 60),
        ("7-day-streak", 39),
        ("room-turned-around", 13),
    ]:
        history.add_record(
            "userBadge", badge_id, days_ago, earnedAt=history.get_timestamp(days_ago)
        )
    history.add_record("accessoryUnlock", "scarf", 37, unlockedAt=history.get_timestamp(37))


def _add_goal(
    history: History, goal_id: str, days_ago: int, *, title: str, room_id: str | None
) -> None:
    history.add_record(
        "goal",
        goal_id,
        days_ago,
        title=title,
        date=history.get_date(days_ago),
        roomId=room_id,
        scheduleId=None,
        planStepId=None,
    )
