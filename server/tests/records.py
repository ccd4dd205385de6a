"""A valid example of every record type, and helpers that call `POST /sync`."""

import json

TIMESTAMP = "2026-03-01T10:00:00.000Z"
DATE = "2026-03-01"

EXAMPLE_FIELDS = {
    "profile": {
        "id": "profile",
        "displayName": "Ada",
        "timezone": "Europe/London",
        "reminderTime": "20:00",
        "createdAt": TIMESTAMP,
    },
    "pet": {"id": "pet", "name": "Biscuit", "species": "dog", "accessories": ["scarf"]},
    "preferences": {"id": "preferences", "blurFaces": False, "supportCountry": "GB"},
    "guidelinesAcceptance": {"id": "guidelines", "acceptedAt": TIMESTAMP},
    "goal": {
        "title": "Clear one chair",
        "date": DATE,
        "roomId": "room-1",
        "scheduleId": None,
        "planStepId": None,
        "createdAt": TIMESTAMP,
    },
    "goalSchedule": {
        "title": "Open the post",
        "roomId": None,
        "weekdays": [0, 6],
        "startDate": DATE,
        "createdAt": TIMESTAMP,
    },
    "xpAward": {
        "id": "goal:goal-1",
        "sourceType": "goal",
        "sourceId": "goal-1",
        "xpAmount": 10,
        "activityDate": DATE,
        "createdAt": TIMESTAMP,
    },
    "userBadge": {"earnedAt": TIMESTAMP},
    "accessoryUnlock": {"unlockedAt": TIMESTAMP},
    "tipRead": {"readAt": TIMESTAMP},
    "safetyCheck": {"checkedAt": TIMESTAMP},
    "journalEntry": {
        "exerciseId": "kept-just-in-case",
        "mood": 4,
        "answers": {"situation": "Sorting jars", "evidence_for": "I used one last year"},
        "text": "A calm afternoon.",
        "entryDate": DATE,
        "createdAt": TIMESTAMP,
    },
    "sortingSession": {
        "planStepId": None,
        "distressBefore": 70,
        "distressAfter": 30,
        "keepCount": 1,
        "giveAwayCount": 2,
        "recycleCount": 3,
        "discardCount": 4,
        "undecidedCount": 5,
        "durationSeconds": 600,
        "entryDate": DATE,
        "createdAt": TIMESTAMP,
    },
    "acquiringPause": {
        "itemName": "A teapot",
        "urgeBefore": 80,
        "urgeAfter": 20,
        "answers": {"where_it_would_live": "On the full shelf"},
        "choice": "left",
        "entryDate": DATE,
        "createdAt": TIMESTAMP,
    },
    "focusPreset": {
        "name": "Rainy day",
        "sounds": [{"soundId": "rain", "volume": 0.5}],
        "timerMinutes": 25,
        "sceneId": "window",
        "createdAt": TIMESTAMP,
    },
    "room": {"name": "Kitchen", "planPreferences": {"sessionMinutes": 10}, "createdAt": TIMESTAMP},
    "roomPhoto": {
        "roomId": "room-1",
        "kind": "before",
        "mediaId": None,
        "width": 64,
        "height": 48,
        "takenAt": TIMESTAMP,
        "analysisStatus": "done",
        "analysisAttemptId": None,
        "analysisErrorCode": None,
        "severity": 4,
        "severitySource": "analyser",
        "summary": "A full room.",
        "startRegion": {"x": 0.0, "y": 0.5, "width": 0.5, "height": 0.5},
        "retakeReason": None,
        "isPlanRequested": False,
        "suggestedSteps": [
            {
                "order": 1,
                "text": "Test the alarm",
                "detail": "Press it.",
                "estMinutes": 5,
                "area": "left",
            }
        ],
    },
    "plan": {"roomId": "room-1", "sourcePhotoId": None, "status": "active", "createdAt": TIMESTAMP},
    "planStep": {
        "planId": "plan-1",
        "order": 1,
        "text": "Test the alarm",
        "detail": "Press it.",
        "estMinutes": 5,
        "area": "left",
        "isSkipped": False,
        "isEdited": False,
    },
}


def build_record(type_name, **fields):
    return {"id": f"{type_name}-1", "updatedAt": TIMESTAMP, **EXAMPLE_FIELDS[type_name], **fields}


def post_json(client, path, body):
    """Post `body` with JSON escapes, which can also represent a lone surrogate."""
    return client.post(path, json.dumps(body), content_type="application/json")


def post_sync(client, **fields):
    body = {"cursor": 0, "syncEpoch": None, "records": {}, "tombstones": [], "snapshot": None}
    return post_json(client, "/sync", body | fields)


def push_record(client, type_name, **fields):
    return post_sync(client, records={type_name: [build_record(type_name, **fields)]}).json()


def push_tombstone(client, type_name, deleted_at, record_id=None):
    record_id = record_id or build_record(type_name)["id"]
    tombstone = {"type": type_name, "id": record_id, "deletedAt": deleted_at}
    return post_sync(client, tombstones=[tombstone]).json()


def push_every_record_type(client):
    records = {type_name: [build_record(type_name)] for type_name in EXAMPLE_FIELDS}
    return post_sync(client, records=records).json()


def pull_records(client, type_name):
    return post_sync(client).json()["records"].get(type_name, [])


def continue_sync(client, previous_page, **fields):
    position = {"cursor": previous_page["cursor"], "syncEpoch": previous_page["syncEpoch"]}
    return post_sync(client, **position | fields).json()
